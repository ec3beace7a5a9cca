import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Loading, NotFound, Screen, TeamNamesContext } from '@/components/ui';
import type { MatchLog } from '@/core/schemas/event';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchLog, useMatchTeamNames } from '@/store/matchHooks';
import { MatchTimeProvider } from './MatchTimeProvider';

type Props = { id: string; children: (log: MatchLog) => ReactNode };

/** A screen that needs a match's log, or else what stands in its way. */
export function WithLog(props: Props) {
  const teamNames = useMatchTeamNames(props.id);
  return (
    <MatchTimeProvider id={props.id}>
      <TeamNamesContext value={teamNames}>
        <LogLoader {...props} />
      </TeamNamesContext>
    </MatchTimeProvider>
  );
}

function LogLoader({ id, children }: Props) {
  const { t } = useWords();
  const opened = useMatchLog(id);
  if (opened.status === 'ready') return children(opened.log);
  if (opened.status === 'missing') {
    return opened.keptAs ? <Redirect href={`/match/${opened.keptAs}`} /> : <NotFound />;
  }
  return (
    <Screen title={t('match.title')}>
      {opened.status === 'needsConnection' ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('match.notHere')}
          message={t('match.notHereHint')}
        >
          <Button variant="primary" label={t('common.retry')} onPress={opened.retry} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
