import { router } from 'expo-router';
import { EmptyState, ListRow, Loading, Notice, Screen } from '@/components/ui';
import type { ErrorCode } from '@/lib/errors';
import { getFailureText } from '@/lib/i18n/failureWords';
import type { TextKey, Translate } from '@/lib/i18n/translate';
import { useWords } from '@/lib/i18n/useWords';
import { useSyncStatus } from '@/store/syncHooks';
import { AfterSignIn } from './AfterSignIn';
import { ProviderButton } from './ProviderButton';
import { useSignIn } from './useSignIn';

const BENEFITS = [
  ['sync', 'cloud-done-outline'],
  ['tournaments', 'trophy-outline'],
  ['publish', 'qr-code-outline'],
] as const;

const SIGN_IN_ERROR_TEXTS: Partial<Record<ErrorCode, TextKey>> = {
  unauthorized: 'account.refused',
  notFound: 'account.signInExpired',
  unavailable: 'account.providerUnavailable',
};

function getSignInErrorText(t: Translate, code: ErrorCode) {
  const textKey = SIGN_IN_ERROR_TEXTS[code];
  return textKey ? t(textKey) : getFailureText(t, code);
}

export function SignInScreen() {
  const { t } = useWords();
  const { outcome, isWaiting, begin } = useSignIn();
  const sync = useSyncStatus('account');

  if (isWaiting) {
    return (
      <Screen title={t('account.signIn')} onBack={() => router.dismissTo('/')}>
        <Loading label={t('account.signingIn')} />
      </Screen>
    );
  }
  if (outcome?.ok) return <AfterSignIn returnTo={outcome.value.returnTo} />;
  if (sync && sync.phase !== 'paused') return <AfterSignIn />;

  const problem = outcome?.error;
  return (
    <Screen title={t('account.signIn')} footer={<ProviderButton onPress={begin} />}>
      {problem && problem !== 'cancelled' && (
        <Notice kind="error" message={getSignInErrorText(t, problem)} />
      )}
      <EmptyState title={t('account.heading')} message={t('account.optional')}>
        {BENEFITS.map(([benefit, icon]) => (
          <ListRow key={benefit} icon={icon} title={t(`account.benefits.${benefit}`)} />
        ))}
      </EmptyState>
    </Screen>
  );
}
