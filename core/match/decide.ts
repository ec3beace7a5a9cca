import { isRefusal, type Refusal } from '@/core/log/refusal';
import type { Action, Correction } from '@/core/schemas/action';
import { endSetOnTime, forfeitIfIncomplete, forfeitSet } from './endings';
import { admitLateLibero, changeLibero } from './libero';
import { declareResult } from './results';
import { renamed, withPlayer } from './roster';
import { giveSanction } from './sanctions';
import { cancelPoints, playRally, swapSides } from './scoring';
import { startSet } from './setStart';
import { bySide, withSide, type Side } from './sides';
import { updated, withCourt, type MatchState } from './state';
import { substitute } from './substitution';

function takeTimeout(state: MatchState, side: Side): MatchState | Refusal {
  const { timeouts } = state.courts[side];
  if (timeouts >= state.format.timeoutsPerSet) return { refused: 'noTimeoutsLeft' };
  return withCourt(state, side, { timeouts: timeouts + 1 });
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

const countingPlayers = (outcome: MatchState | Refusal) =>
  isRefusal(outcome) ? outcome : forfeitIfIncomplete(outcome);

/** The one place that decides an action: the next state, or why not. */
export function decide(before: MatchState, action: Action): MatchState | Refusal {
  const state = updated(before, { effects: [] });
  const over: Refusal | null = state.phase === 'over' ? { refused: 'matchOver' } : null;
  const notInPlay: Refusal | null = state.phase === 'beforeSet' ? { refused: 'betweenSets' } : over;

  switch (action.type) {
    case 'point':
      return notInPlay ?? playRally(state, action.team);
    case 'timeout':
      return notInPlay ?? takeTimeout(state, action.team);
    case 'sideSwitch':
      return notInPlay ?? swapSides(state);
    case 'substitution':
      return notInPlay ?? countingPlayers(substitute(state, action.team, action.payload));
    case 'libero':
      return notInPlay ?? countingPlayers(changeLibero(state, action));
    case 'sanction':
      return over ?? countingPlayers(giveSanction(state, action.team, action.payload));
    case 'matchStart':
      return { refused: 'alreadyStarted' };
    case 'setStart':
      return over ?? startSet(state, action.payload);
    case 'setEnd':
      if (action.payload.kind === 'time') return notInPlay ?? endSetOnTime(state);
      return over ?? forfeitSet(state, action.payload.loser);
    case 'result':
      return declareResult(state, action.payload);
    case 'correction':
      if (action.payload.kind !== 'cancelPoints') return correctTeams(state, action.payload);
      return notInPlay ?? cancelPoints(state, action.payload);
  }
}

/** What a button asks: why it is disabled, or null. */
export function refusalOf(state: MatchState, action: Action): Refusal | null {
  const outcome = decide(state, action);
  return isRefusal(outcome) ? outcome : null;
}
