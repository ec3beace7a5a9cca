import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useScope } from '@/components/tournament/scope';
import { Button, Card, ListRow, Loading, Notice, Screen, Text } from '@/components/ui';
import type { CourtPass } from '@/core/schemas/account';
import type { Court } from '@/core/schemas/tournament';
import { getFailureText } from '@/lib/i18n/failureWords';
import { formatDateTime } from '@/lib/i18n/format';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import type { AppResult } from '@/lib/errors';
import { useStores } from '@/store/StoresProvider';
import { PassSheet } from './PassSheet';

/** The organizer's list of courts, each with its pass. */
export function PassesScreen() {
  const { t, language } = useWords();
  const { passes } = useStores();
  const { id, name, courts, timeZone } = useScope().tournament;
  const [listed, setListed] = useState<AppResult<CourtPass[]>>();
  const [shown, setShown] = useState<Court>();

  const reload = useCallback(() => void passes.listPasses(id).then(setListed), [passes, id]);
  useFocusEffect(reload);

  function close() {
    setShown(undefined);
    reload();
  }

  const problem = listed && !listed.ok && getFailureText(t, listed.error);
  const footer = (
    <Button
      variant="primary"
      icon="print-outline"
      label={t('pass.print')}
      disabledReason={problem}
      onPress={() => router.push(`/report/passes/${id}`)}
    />
  );

  return (
    <Screen title={t('pass.title')} subtitle={name} footer={footer}>
      <Text tone="muted">{t('pass.explanation')}</Text>
      {!listed && <Loading />}
      {!!problem && (
        <Notice kind="warning" message={problem}>
          <Button label={t('common.retry')} onPress={reload} />
        </Notice>
      )}
      {listed?.ok &&
        courts.map((court) => {
          const pass = listed.value.find((each) => each.court === court.number);
          return (
            <Card key={court.number}>
              <ListRow
                icon="qr-code-outline"
                title={getCourtLabel(t, court)}
                subtitle={
                  pass
                    ? t('pass.active', { date: formatDateTime(language, pass.expiresAt, timeZone) })
                    : t('pass.none')
                }
                onPress={() => setShown(court)}
              />
            </Card>
          );
        })}
      {shown && <PassSheet tournamentId={id} court={shown} onClose={close} />}
    </Screen>
  );
}
