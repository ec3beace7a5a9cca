import { getEffectiveEvents } from '@/core/log/effectiveEvents';
import type { CourtSides } from '@/core/schemas/correction';
import type { Match } from '../replay';
import { isSideSwitchDue } from '../setRules';
import { opponentOf, type Side } from '../sides';
import { getLastStartedSet, updated } from '../state';
import { resolveSteps } from './resolveSteps';

/** Returns the team that the scorer's own entries put on the left: the toss, then each Swap. */
function getEnteredLeft({ log, state }: Match, set: number): Side {
  return resolveSteps(getEffectiveEvents(log))
    .steps.filter(
      ({ event, action, isRemoved }) =>
        action.type === 'sideSwitch' && event.set === set && !isRemoved,
    )
    .reduce(opponentOf, state.openings[set]?.left ?? 'A');
}

/** Whether the corrected set passes a score that calls for a side switch beyond `switchedAt`. */
function hasMissedSwitch({ state, history }: Match, switchedAt: number): boolean {
  if (state.phase !== 'playing') return false;
  return history.some(
    ({ set, score, effects }) =>
      set === state.set &&
      effects.some(({ kind }) => kind === 'point') &&
      isSideSwitchDue(updated(state, { score, switchedAt })),
  );
}

/**
 * Returns where the teams stand after a correction. They change sides only if it corrects the toss
 * or a Swap, or makes a switch due that has not been made. Undefined if it removes or restores the
 * start of a set.
 */
export function planCourtSides(before: Match, after: Match): CourtSides | undefined {
  const set = getLastStartedSet(before.state);
  if (set !== getLastStartedSet(after.state)) return undefined;
  const { left, switchedAt, technicalTimeoutTaken } = before.state;
  const isSwitchDue = hasMissedSwitch(after, switchedAt);
  const isEntryCorrected = getEnteredLeft(before, set) !== getEnteredLeft(after, set);
  return {
    set,
    left: isSwitchDue === isEntryCorrected ? left : opponentOf(left),
    switchedAt,
    technicalTimeoutTaken,
    isSwitchDue,
  };
}
