import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { PassFailureNotice } from '@/components/pass/PassFailureNotice';
import { EmptyState, Loading, Screen } from '@/components/ui';
import type { Pass, PassKind } from '@/core/schemas/pass';
import type { Tournament } from '@/core/schemas/tournament';
import { isInactiveTarget, listPassTargets } from '@/core/tournament/passTargets';
import { useWords } from '@/lib/i18n/useWords';
import { passSheet } from '@/lib/report/tournament/passSheet';
import type { AppResult } from '@/lib/errors';
import { useStores } from '@/store/StoresProvider';
import { ReportScreen } from './ReportScreen';

/** The printed passes of one `kind`, without closed courts and withdrawn teams. */
export function PassSheetScreen({ tournament, kind }: { tournament: Tournament; kind: PassKind }) {
  const words = useWords();
  const { t } = words;
  const { passes, serverUrl } = useStores();
  const [created, setCreated] = useState<AppResult<Pass[]>>();
  const title = t('pass.title');

  const loadPasses = useCallback(() => {
    const targets = listPassTargets(tournament).filter(
      (target) => target.kind === kind && !isInactiveTarget(tournament, target),
    );
    void passes.createPasses(tournament.id, targets).then(setCreated);
  }, [passes, tournament, kind]);
  useFocusEffect(loadPasses);

  if (created?.ok) {
    const report = passSheet(words, tournament, created.value, serverUrl);
    return <ReportScreen title={title} report={report} />;
  }
  return (
    <Screen title={title}>
      {created ? (
        <EmptyState icon="qr-code-outline" title={t('report.noPasses')}>
          <PassFailureNotice
            error={created.error}
            tournamentId={tournament.id}
            onRetry={loadPasses}
          />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
