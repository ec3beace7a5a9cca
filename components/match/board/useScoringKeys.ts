import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

type Command = 'left' | 'right' | 'leftTimeout' | 'rightTimeout' | 'undo' | 'history';

/** Letters are also taken by their place, for a keyboard that has no Latin ones. */
function commandOf({
  key,
  code,
  shiftKey,
  ctrlKey,
  metaKey,
  altKey,
}: KeyboardEvent): Command | null {
  const letter = /^[a-z]$/i.test(key) ? key.toUpperCase() : code.replace('Key', '');
  if (letter === 'Z' || key === 'Backspace') return shiftKey || altKey ? null : 'undo';
  if (ctrlKey || metaKey || altKey) return null;
  if (key === 'ArrowLeft') return shiftKey ? 'leftTimeout' : 'left';
  if (key === 'ArrowRight') return shiftKey ? 'rightTimeout' : 'right';
  return letter === 'H' ? 'history' : null;
}

/** Scoring from a browser's keyboard, while nothing covers the scoreboard. A held key counts once. */
export function useScoringKeys(commands: Partial<Record<Command, () => unknown>>) {
  const isFocused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.repeat || document.querySelector('[aria-modal]')) return;
    const command = commandOf(event);
    const run = command && commands[command];
    if (!run) return;
    event.preventDefault();
    run();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return;
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [isFocused]);
}
