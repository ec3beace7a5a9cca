import { router } from 'expo-router';
import { useWords } from '@/lib/i18n/useWords';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** The whole screen, for an address or a record that is not there. */
export function NotFound() {
  const { t } = useWords();
  return (
    <Screen title={t('notFound.title')}>
      <EmptyState
        icon="compass-outline"
        title={t('notFound.heading')}
        message={t('notFound.message')}
      >
        <Button
          variant="primary"
          label={t('common.goHome')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
