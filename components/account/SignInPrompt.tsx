import { router, usePathname } from 'expo-router';
import { Button, Notice } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';

/** `onLeave` lets a sheet close before the sign-in screen opens. */
type Props = { message?: string; onLeave?: () => void };

/** Leads to signing in, and from there back to this screen. */
export function SignInPrompt({ message, onLeave }: Props) {
  const { t } = useWords();
  const returnTo = usePathname();

  function open() {
    onLeave?.();
    router.push({ pathname: '/sign-in', params: { returnTo } });
  }

  return (
    <>
      {!!message && <Notice icon="person-circle" message={message} />}
      <Button variant="primary" icon="log-in-outline" label={t('account.signIn')} onPress={open} />
    </>
  );
}
