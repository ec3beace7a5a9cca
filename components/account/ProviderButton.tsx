import { Button, Column, Notice } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useSignInProvider } from '@/store/accountHooks';

export function ProviderButton({ onPress }: { onPress: () => void }) {
  const { t } = useWords();
  const provider = useSignInProvider();
  const { status } = provider;
  const obstacle =
    status !== 'ready' && status !== 'checking' && t(`account.cannotSignIn.${status}`);

  return (
    <Column>
      {!!obstacle && (
        <Notice kind="warning" message={obstacle}>
          {status === 'unreachable' && (
            <Button label={t('common.retry')} onPress={provider.retry} />
          )}
        </Notice>
      )}
      <Button
        variant="primary"
        icon="log-in-outline"
        label={
          status === 'ready'
            ? t('account.continueWith', { provider: provider.label })
            : t('account.signIn')
        }
        busy={status === 'checking'}
        disabledReason={obstacle}
        onPress={onPress}
      />
    </Column>
  );
}
