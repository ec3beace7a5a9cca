import type { Action } from '@/core/schemas/action';
import type { MatchEvent } from '@/core/schemas/event';
import type { Side } from '../sides';

/** An action as the corrections after it leave it. `resolveSteps` creates and mutates steps. */
export interface Step {
  /** For a changed or inserted step, a derived event that is not in the log. */
  event: MatchEvent;
  action: Action;
  edit?: 'corrected' | 'inserted';
  /** The scorer removed it, or reversed the correction that it is or that inserted it. */
  isRemoved?: boolean;
  /** A correction of another step made it illegal. A later correction can restore it. */
  isStruck?: boolean;
  /** A rotation fault cancelled the point that this rally gives to this team. */
  cancelledFor?: Side;
  /** Set on a sanction that stands despite a correction: the last set in which it takes effect. */
  upheldThroughSet?: number;
  /** The steps placed directly after this one. The last element comes first in the history. */
  followers?: Step[];
}

/** A `struck` entry stays in the history and has no effect. A `cancelled` rally scores no point. */
export type Mark = 'corrected' | 'inserted' | 'cancelled' | 'struck' | null;

export function getMark({ action, edit, isRemoved, isStruck, cancelledFor }: Step): Mark {
  if (isRemoved || isStruck) return 'struck';
  return action.type === 'point' && action.team === cancelledFor ? 'cancelled' : (edit ?? null);
}

export const isCounted = (step: Step) => getMark(step) !== 'struck';

/** Returns a copy of `event` whose type, team and payload are those of `action`. */
export const deriveEvent = (event: MatchEvent, action: Action): MatchEvent => ({
  ...event,
  team: null,
  payload: {},
  ...action,
});
