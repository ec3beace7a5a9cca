import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Loading, NotFound, Screen } from '@/components/ui';
import type { MatchLog } from '@/core/schemas/event';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchLog } from '@/store/matchHooks';
import { MatchTimeProvider } from './MatchTimeProvider';

type Props = { id: string; children: (log: MatchLog) => ReactNode };

/** A screen that needs a match's log, or else what stands in its way. */
export function WithLog(props: Props) {
  return (
    <MatchTimeProvider id={props.id}>
      <LogLoader {...props} />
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
