import type { MatchViolation } from '@/core/log/violation';
import type { Action, ActionOf } from '@/core/schemas/action';
import type { Correction, CorrectionOf } from '@/core/schemas/correction';
import type { MatchEvent } from '@/core/schemas/event';
import { MAX_ROSTER } from '@/core/schemas/team';
import { shirtNumbers, withPlayer } from './roster';
import { bySide, type Side } from './sides';

/** An event and what it is taken to say. */
export interface Step {
  event: MatchEvent;
  action: Action;
  /** What a later correction did to it. A struck event stays in the history and counts for nothing. */
  mark: 'corrected' | 'struck' | null;
}

type StartStep = Step & { action: ActionOf<'matchStart'> };

const isStart = (step: Step): step is StartStep => step.action.type === 'matchStart';

function rewrite(
  earlier: Step[],
  target: Step,
  action: Action,
  strike: readonly string[] = [],
): null {
  target.action = action;
  target.mark = 'corrected';
  for (const step of earlier) if (strike.includes(step.event.id)) step.mark = 'struck';
  return null;
}

const latePlayers = (steps: Step[], side: Side) =>
  steps.flatMap(({ action }) =>
    action.type === 'correction' &&
    action.payload.kind === 'addPlayer' &&
    action.payload.team === side
      ? [action.payload.player]
      : [],
  );

function correctOpening(
  earlier: Step[],
  start: StartStep,
  { set, opening, strike }: CorrectionOf<'opening'>,
): MatchViolation | null {
  const setup = start.action.payload;
  const target =
    set === 1 && setup.opening
      ? start
      : earlier.find(({ event }) => event.type === 'setStart' && event.set === set);
  if (!target) return { code: 'nothingToCorrect' };

  // Someone added later who was in this lineup was not late after all, only left off the roster.
  setup.teams = bySide((side) => {
    const { positions, liberos } = opening.lineups[side];
    return latePlayers(earlier.slice(earlier.indexOf(target)), side)
      .filter(({ number }) => [...positions, ...liberos].includes(number))
      .reduce(withPlayer, setup.teams[side]);
  });
  const action: Action =
    target === start
      ? { type: 'matchStart', payload: { ...setup, opening } }
      : { type: 'setStart', payload: opening };
  return rewrite(earlier, target, action, strike);
}

function correctRally(
  earlier: Step[],
  { targetId, winner, strike }: CorrectionOf<'rally'>,
): MatchViolation | null {
  const target = earlier.find(({ event }) => event.id === targetId);
  if (target?.action.type !== 'point') return { code: 'nothingToCorrect' };
  if (earlier.some(({ event }) => event.type === 'setStart' && event.set > target.event.set)) {
    return { code: 'notCurrentSet' };
  }
  return rewrite(earlier, target, { type: 'point', team: winner }, strike);
}

function checkLatePlayer(
  earlier: Step[],
  start: StartStep,
  { team, player }: CorrectionOf<'addPlayer'>,
): MatchViolation | null {
  const roster = latePlayers(earlier, team).reduce(withPlayer, start.action.payload.teams[team]);
  if (shirtNumbers(roster).includes(player.number))
    return { code: 'numberTaken', player: player.number };
  return roster.players.length < MAX_ROSTER ? null : { code: 'rosterFull', limit: MAX_ROSTER };
}

/** Applies a correction to the steps before it, in place: they are replay's own copies. */
export function amend(steps: readonly Step[], correction: Correction): MatchViolation | null {
  const earlier = steps.filter(({ mark }) => mark !== 'struck');
  const start = earlier.find(isStart);
  if (!start) return { code: 'notStarted' };

  switch (correction.kind) {
    case 'opening':
      return correctOpening(earlier, start, correction);
    case 'rally':
      return correctRally(earlier, correction);
    case 'addPlayer':
      return checkLatePlayer(earlier, start, correction);
    default:
      return null;
  }
}
