import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import type { Translate } from '@/lib/i18n/translate';
import { useWords } from '@/lib/i18n/useWords';
import { goBack } from './Header';
import { confirm } from './overlays';

export const confirmDiscard = (t: Translate) =>
  confirm({
    title: t('unsaved.title'),
    message: t('unsaved.message'),
    confirmLabel: t('unsaved.discard'),
    cancelLabel: t('unsaved.keep'),
    destructive: true,
  });

/**
 * Asks before a screen with unsaved edits is left.
 * Returns the way to leave unasked, once they are saved: `leave(goBack)`.
 */
export function useLeaveGuard(dirty: boolean) {
  const { t } = useWords();
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const guard = new AbortController();
    const { signal } = guard;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // The router obeys the browser's Back without asking screens, so it is turned into the app's.
    window.navigation?.addEventListener(
      'navigate',
      (event) => {
        const backwards =
          event.navigationType === 'traverse' &&
          event.destination.index < (window.navigation.currentEntry?.index ?? 0);
        if (!backwards || !event.userInitiated || !event.cancelable || !navigation.isFocused())
          return;
        event.preventDefault();
        goBack();
      },
      { signal },
    );
    return () => guard.abort();
  }, [dirty, navigation]);

  return (navigate: () => void) => {
    released.current = true;
    navigate();
  };
}
