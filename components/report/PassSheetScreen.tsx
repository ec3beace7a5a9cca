import { useEffect, useState } from 'react';
import { Button, EmptyState, Loading, Screen } from '@/components/ui';
import { ok } from '@/core/result';
import type { Tournament } from '@/core/schemas/tournament';
import { passLink } from '@/lib/account/passLink';
import { getFailureText } from '@/lib/i18n/failureWords';
import { useWords } from '@/lib/i18n/useWords';
import { passSheet, type PrintedPass } from '@/lib/report/tournament/passSheet';
import { type AppResult } from '@/lib/errors';
import type { Stores } from '@/store/openStores';
import { useStores } from '@/store/StoresProvider';
import { ReportScreen } from './ReportScreen';

/** A court keeps the pass that it has, so printing again spoils no card. */
async function everyPass({ passes, serverUrl }: Stores, { id, courts }: Tournament) {
  const printed: PrintedPass[] = [];
  for (const court of courts) {
    const made = await passes.createPass(id, court.number);
    if (!made.ok) return made;
    const { secret, expiresAt } = made.value;
    printed.push({ court, expiresAt, link: passLink(serverUrl, secret) });
  }
  return ok(printed);
}

export function PassSheetScreen({ tournament }: { tournament: Tournament }) {
  const words = useWords();
  const { t } = words;
  const stores = useStores();
  const [passes, setPasses] = useState<AppResult<PrintedPass[]> | null>(null);
  const title = t('report.passes');

  useEffect(() => {
    if (!passes) void everyPass(stores, tournament).then(setPasses);
  }, [passes, stores, tournament]);

  if (passes?.ok) {
    return <ReportScreen title={title} report={passSheet(words, tournament, passes.value)} />;
  }
  return (
    <Screen title={title}>
      {passes ? (
        <EmptyState
          icon="qr-code-outline"
          title={t('report.noPasses')}
          message={getFailureText(t, passes.error)}
        >
          <Button variant="primary" label={t('common.retry')} onPress={() => setPasses(null)} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
