import type { LogAction } from '@/core/log/applyAction';
import type { Desk } from '../desk';

/** Closes the sheet before the press is saved, so that a double tap cannot record it twice. */
export function finish({ close, press }: Desk, pressed: LogAction | LogAction[]) {
  close();
  return press(pressed);
}
