import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Button, EmptyState, Loading, Screen } from '@/components/ui';
import { getFailureText } from '@/lib/i18n/failureWords';
import type { Translate } from '@/lib/i18n/translate';
import { useWords } from '@/lib/i18n/useWords';
import type { ErrorCode } from '@/lib/errors';
import { useStores } from '@/store/StoresProvider';

function getJoinErrorText(t: Translate, error: ErrorCode) {
  if (error === 'unauthorized') return t('pass.invalid');
  return error === 'quotaExceeded' ? t('pass.tooMany') : getFailureText(t, error);
}

/** Takes up the pass of a scanned link, then drops its secret from the address. */
export function JoinPass({ secret }: { secret: string }) {
  const { t } = useWords();
  const { passes } = useStores();
  const [error, setError] = useState<ErrorCode>();

  useEffect(() => {
    if (error) return;
    void passes
      .join(secret)
      .then((joined) => (joined.ok ? router.replace('/pass') : setError(joined.error)));
  }, [passes, secret, error]);

  return (
    <Screen title={t('pass.any')}>
      {error ? (
        <EmptyState
          icon="ticket-outline"
          title={t('pass.notJoined')}
          message={getJoinErrorText(t, error)}
        >
          <Button label={t('common.retry')} onPress={() => setError(undefined)} />
          <Button
            variant="quiet"
            label={t('common.goHome')}
            onPress={() => router.dismissTo('/')}
          />
        </EmptyState>
      ) : (
        <Loading label={t('pass.joining')} />
      )}
    </Screen>
  );
}
