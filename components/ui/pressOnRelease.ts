import type { TouchEvent } from 'react';

/** Answers the finger's release itself. A browser's click comes only after its mouse and focus events. */
export const pressOnRelease = (press: () => unknown): object => ({
  onTouchEnd(event: TouchEvent) {
    const touch = event.changedTouches[0];
    if (!touch || !event.cancelable || event.targetTouches.length > 0) return;
    if (!event.currentTarget.contains(document.elementFromPoint(touch.clientX, touch.clientY)))
      return;
    event.preventDefault();
    press();
  },
});
