import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type PropsWithChildren } from 'react';
import { Button, EmptyState, Screen, Text } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { hideSplashScreen } from '@/lib/splashScreen';
import { Preferences } from './Preferences';

function Crash({ error, retry, children }: PropsWithChildren<ErrorBoundaryProps>) {
  const { t } = useWords();
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <EmptyState icon="bandage-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button variant="primary" label={t('common.retry')} onPress={retry} />
        {children}
        <Text variant="caption" tone="muted" centred selectable numberOfLines={3}>
          {error.message}
        </Text>
      </EmptyState>
    </Screen>
  );
}

/** One screen has failed, and the others still work. */
export function CrashScreen(props: ErrorBoundaryProps) {
  const { t } = useWords();
  return (
    <Crash {...props}>
      <Button
        label={t('common.goHome')}
        onPress={() => (router.canDismiss() ? router.dismissTo('/') : router.replace('/'))}
      />
    </Crash>
  );
}

/** The root layout has failed, and its providers with it. Trying again starts the app afresh. */
export function RootCrashScreen(props: ErrorBoundaryProps) {
  return (
    <Preferences>
      <Crash {...props} />
    </Preferences>
  );
}
