import { router } from 'expo-router';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Button, Notice } from '@/components/ui';
import type { ErrorCode } from '@/lib/errors';
import { getFailureText } from '@/lib/i18n/failureWords';
import { useWords } from '@/lib/i18n/useWords';

type Props = { error: ErrorCode; tournamentId: string; onRetry: () => void };

/** Why the organizer's passes could not be listed or made, with the way on. */
export function PassFailureNotice({ error, tournamentId, onRetry }: Props) {
  const { t } = useWords();
  if (error === 'unauthorized') return <SignInPrompt message={t('sync.paused.account')} />;
  // The server forbids an owner a pass only once the tournament is over.
  if (error === 'forbidden') {
    return (
      <Notice kind="warning" message={t('pass.tournamentOver')}>
        <Button
          label={t('editor.edit')}
          onPress={() => router.navigate(`/tournament/${tournamentId}/edit`)}
        />
      </Notice>
    );
  }
  return (
    <Notice kind="warning" message={getFailureText(t, error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
