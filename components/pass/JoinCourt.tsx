import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Button, EmptyState, Loading, Screen } from '@/components/ui';
import { getFailureText } from '@/lib/i18n/failureWords';
import { useWords } from '@/lib/i18n/useWords';
import type { ErrorCode } from '@/lib/errors';
import { useStores } from '@/store/StoresProvider';

/** Takes up the pass of a scanned link, then drops its secret from the address. */
export function JoinCourt({ secret }: { secret: string }) {
  const { t } = useWords();
  const { passes } = useStores();
  const [problem, setProblem] = useState<ErrorCode>();

  useEffect(() => {
    if (problem) return;
    void passes
      .join(secret)
      .then((joined) => (joined.ok ? router.replace('/pass') : setProblem(joined.error)));
  }, [passes, secret, problem]);

  return (
    <Screen title={t('pass.single')}>
      {problem ? (
        <EmptyState
          icon="ticket-outline"
          title={t('pass.notOpened')}
          message={problem === 'unauthorized' ? t('pass.invalid') : getFailureText(t, problem)}
        >
          <Button label={t('common.retry')} onPress={() => setProblem(undefined)} />
        </EmptyState>
      ) : (
        <Loading label={t('pass.opening')} />
      )}
    </Screen>
  );
}
