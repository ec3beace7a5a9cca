import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { Action } from '@/core/schemas/action';
import type { Correction } from '@/core/schemas/correction';
import { setClockPaused } from './clockPause';
import { endSetOnTime } from './endings';
import { forfeitIfIncomplete, forfeitSet } from './forfeits';
import { changeLength } from './lengthChange';
import { admitLateLibero, changeLibero } from './libero';
import { addNote } from './notes';
import { declareResult } from './results';
import { renamed, withPlayer } from './roster';
import { giveSanction } from './sanctions';
import { cancelPoints, playRally, swapSides } from './scoring';
import { startSet } from './setStart';
import { changePlayerCount, removeIrreplaceablePlayer } from './shortHanded';
import { bySide, withSide, type Side } from './sides';
import { updated, withCourt, type MatchState } from './state';
import { substitute } from './substitution';

function takeTimeout(state: MatchState, side: Side): Result<MatchState, MatchViolation> {
  const { timeouts } = state.courts[side];
  if (timeouts >= state.format.timeoutsPerSet) return err({ code: 'noTimeoutsLeft' });
  return ok(withCourt(state, side, { timeouts: timeouts + 1 }));
}

/** From here on, so a late player takes back no forfeit. Other corrections reach back: see amend.ts. */
function correctTeams(state: MatchState, correction: Correction): MatchState {
  const { teams } = state;
  if (correction.kind === 'names')
    return updated(state, {
      teams: bySide((side) => renamed(teams[side], correction.teams[side])),
    });
  if (correction.kind !== 'addPlayer') return state;
  const { team, player } = correction;
  const joined = withSide(teams, team, withPlayer(teams[team], player));
  return admitLateLibero(updated(state, { teams: joined }), correction);
}

export const applyForfeits = (result: Result<MatchState, MatchViolation>) =>
  result.ok ? ok(removeIrreplaceablePlayer(forfeitIfIncomplete(result.value))) : result;

/** The one place that decides an action: the next state, or why not. */
export function decide(before: MatchState, action: Action): Result<MatchState, MatchViolation> {
  const state = updated(before, { effects: [] });
  const over = state.phase === 'over' ? err({ code: 'matchOver' }) : null;
  const notInPlay = state.phase === 'beforeSet' ? err({ code: 'betweenSets' }) : over;

  switch (action.type) {
    case 'point':
      return notInPlay ?? playRally(state, action.team);
    case 'timeout':
      return notInPlay ?? takeTimeout(state, action.team);
    case 'sideSwitch':
      return notInPlay ?? ok(swapSides(state));
    case 'substitution':
      return notInPlay ?? applyForfeits(substitute(state, action.team, action.payload));
    case 'libero':
      return notInPlay ?? applyForfeits(changeLibero(state, action));
    case 'shortHanded':
      return notInPlay ?? changePlayerCount(state, action);
    case 'clock':
      return over ?? setClockPaused(state, action.payload.kind === 'pause');
    case 'lengthChange':
      return over ?? changeLength(state, action.payload);
    case 'sanction':
      return over ?? applyForfeits(giveSanction(state, action.team, action.payload));
    case 'note':
      return addNote(state, action.payload);
    case 'matchStart':
      return err({ code: 'alreadyStarted' });
    case 'setStart':
      return over ?? startSet(state, action.payload);
    case 'setEnd':
      if (action.payload.kind === 'incomplete')
        return over ?? ok(forfeitSet(state, action.payload.loser));
      if (state.nextRallyDecidesMatch) return err({ code: 'timeIsUp' });
      return notInPlay ?? ok(endSetOnTime(state));
    case 'result':
      return declareResult(state, action.payload);
    case 'correction':
      if (action.payload.kind !== 'cancelPoints') return ok(correctTeams(state, action.payload));
      return notInPlay ?? cancelPoints(state, action.payload);
  }
}

/** Returns the violation that `action` would cause, or null if it is legal. */
export function checkAction(state: MatchState, action: Action): MatchViolation | null {
  const result = decide(state, action);
  return result.ok ? null : result.error;
}
