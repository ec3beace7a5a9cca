import type { KeyboardEvent, TouchEvent } from 'react';
import type { Role } from 'react-native';

interface Options {
  role: Role;
  isDisabled: boolean;
  pressOnTouchEnd?: boolean;
  handlePress: () => unknown;
}

/** Whether `event` ends the last touch on its target, inside that target and not during a scroll. */
function isCompletedTap(event: TouchEvent) {
  const touch = event.changedTouches[0];
  if (!touch || !event.cancelable || event.targetTouches.length > 0) return false;
  return event.currentTarget.contains(document.elementFromPoint(touch.clientX, touch.clientY));
}

/** Returns the DOM props that `Touchable` adds to react-native-web's `Pressable`. */
export function getWebPressProps({
  role,
  isDisabled,
  pressOnTouchEnd,
  handlePress,
}: Options): object {
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || event.repeat) return;
    event.preventDefault();
    handlePress();
  }

  function handleTouchEnd(event: TouchEvent) {
    if (!isCompletedTap(event)) return;
    // Suppresses the `click` that would call `handlePress` a second time.
    event.preventDefault();
    handlePress();
  }

  return {
    disabled: isDisabled || undefined,
    // A disabled button receives no `click`, but it does receive pointer events.
    onPointerUp: isDisabled ? handlePress : undefined,
    // Pressable handles Space only for the `button` role.
    onKeyDown: role === 'button' ? undefined : handleKeyDown,
    onTouchEnd: pressOnTouchEnd && !isDisabled ? handleTouchEnd : undefined,
  };
}
