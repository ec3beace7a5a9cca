import type { Press } from '@/core/log/press';
import type { Desk } from '../desk';

/** Closes the sheet before the press is saved, so that a double tap cannot record it twice. */
export function finish({ close, press }: Desk, pressed: Press) {
  close();
  return press(pressed);
}
