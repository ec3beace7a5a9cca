import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(look: () => void) {
  const watchers = [
    Keyboard.addListener('keyboardDidShow', look),
    Keyboard.addListener('keyboardDidHide', look),
  ];
  return () => watchers.forEach((watcher) => watcher.remove());
}

export const useIsKeyboardUp = () =>
  useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
