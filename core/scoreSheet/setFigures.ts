import { decide } from '@/core/match/decide';
import { getClockDuration } from '@/core/match/duration';
import type { SetRecord } from '@/core/match/setRecord';
import { bySide, type Score, type Side, type Sides } from '@/core/match/sides';
import { updated, type Exchange, type MatchState } from '@/core/match/state';
import type { Lineup, SetOpening } from '@/core/schemas/setup';
import { trackColumns, type ColumnState } from './lineupColumns';
import { hasSwitchedSides, listServiceBoxes, type ServiceBox } from './serviceBoxes';
import type { Stoppage, SubstitutionEntry } from './substitutions';
import { hasEffect, type Transition } from './transitions';

/** One team's panel in one set. */
export interface TeamFigures {
  starters: Lineup['positions'];
  serviceBoxes: ServiceBox[];
  /** The team's totals that a penalty gave it, such as 12 for its twelfth point. */
  penaltyPoints: number[];
  timeouts: Stoppage[];
  substitutions: SubstitutionEntry[];
  liberoReplacements: (Exchange & { score: Score })[];
}

export interface SetFigures extends Pick<
  SetRecord,
  'set' | 'score' | 'winner' | 'startedAt' | 'durationMs'
> {
  /** Null while the set is in play, and if it was not played. */
  endedAt: string | null;
  /** Null for a set that was typed in or awarded without play. */
  play: {
    firstServer: Side;
    /** The team on the scorer's left at the first rally. */
    left: Side;
    teams: Sides<TeamFigures>;
    sideSwitches: { score: Score; isTechnicalTimeout: boolean }[];
    technicalTimeout: Score | null;
  } | null;
}

/** Penalties from the interval give their points at a set's start: one state before each of them. */
function listStatesBeforeOwedPoints({ action, before }: Transition): MatchState[] {
  if (action.type !== 'setStart') return [];
  return before.owedPoints.flatMap((_, count) => {
    const result = decide(
      updated(before, { owedPoints: before.owedPoints.slice(0, count) }),
      action,
    );
    return result.ok ? result.value : [];
  });
}

function listPenaltyPoints(transitions: readonly Transition[], side: Side): number[] {
  let totals: number[] = [];
  for (const { action, effects, score } of transitions) {
    totals = totals.filter((total) => total <= score[side]);
    if (action.type !== 'sanction' && action.type !== 'setStart') continue;
    const awarded = effects.filter((effect) => effect.kind === 'point' && effect.team === side);
    totals.push(...awarded.map((_, index) => score[side] - awarded.length + index + 1));
  }
  return totals;
}

function listLiberoReplacements({ action, effects, score }: Transition, side: Side) {
  const exchanges: Exchange[] = [];
  if (action.type === 'libero' && action.team === side && action.payload.kind === 'replace') {
    exchanges.push(action.payload);
  }
  for (const effect of effects) {
    if (effect.kind !== 'liberoOff' || effect.team !== side) continue;
    exchanges.push({ playerIn: effect.player, playerOut: effect.libero });
  }
  return exchanges.map(({ playerIn, playerOut }) => ({ playerIn, playerOut, score }));
}

const getStoppage = ({ before }: Transition): Stoppage => ({
  score: before.score,
  isAfterSwitch: hasSwitchedSides(before),
});

function listSubstitutions(
  transitions: readonly Transition[],
  side: Side,
  columnStates: readonly ColumnState[],
): SubstitutionEntry[] {
  return transitions.flatMap((transition) => {
    const { action, before } = transition;
    if (action.type !== 'substitution' || action.team !== side) return [];
    const { playerIn, playerOut, exceptional = false } = action.payload;
    const players = columnStates.find(({ state }) => state === before)?.players ?? [];
    const column = players.indexOf(playerOut);
    return { ...getStoppage(transition), playerIn, playerOut, column, isExceptional: exceptional };
  });
}

function getTeamFigures(
  transitions: readonly Transition[],
  states: readonly MatchState[],
  { lineups, firstServer }: SetOpening,
  side: Side,
  finalPoints: number | null,
): TeamFigures {
  const columnStates = trackColumns(states, side);
  const skipsFirstBox = side !== firstServer && !!states[0]?.format.rotates;
  return {
    starters: lineups[side].positions,
    serviceBoxes: listServiceBoxes(columnStates, { side, skipsFirstBox, finalPoints }),
    penaltyPoints: listPenaltyPoints(transitions, side),
    timeouts: transitions
      .filter(({ action }) => action.type === 'timeout' && action.team === side)
      .map(getStoppage),
    substitutions: listSubstitutions(transitions, side, columnStates),
    liberoReplacements: transitions.flatMap((entry) => listLiberoReplacements(entry, side)),
  };
}

/** Derives the boxes of the set `record` from `transitions`, the transitions of that set. */
export function getSetFigures(
  record: SetRecord,
  transitions: readonly Transition[],
  isOver: boolean,
): SetFigures {
  const { set, score, winner, opening, startedAt } = record;
  const lastInPlay = transitions.findLast(({ before }) => before.phase === 'playing');
  const endedAt = isOver && startedAt ? (lastInPlay?.event.createdAt ?? startedAt) : null;
  const durationMs = startedAt && endedAt ? getClockDuration(startedAt, endedAt) : null;
  const outcome = { set, score, winner, startedAt, endedAt, durationMs };
  if (!opening) return { ...outcome, play: null };

  const states = transitions
    .flatMap((transition) => [...listStatesBeforeOwedPoints(transition), transition.after])
    .filter((state) => state.phase === 'playing' && state.set === set);
  const firstRally = transitions.find(({ action }) => action.type === 'point');
  const teams = bySide((side) =>
    getTeamFigures(transitions, states, opening, side, isOver ? score[side] : null),
  );
  const isTechnicalTimeout = (entry: Transition) => hasEffect(entry, 'technicalTimeout');
  const play = {
    firstServer: opening.firstServer,
    left: (firstRally?.before ?? states.at(-1) ?? opening).left,
    teams,
    sideSwitches: transitions
      .filter((entry) => hasEffect(entry, 'sideSwitch'))
      .map((entry) => ({ score: entry.score, isTechnicalTimeout: isTechnicalTimeout(entry) })),
    technicalTimeout: transitions.find(isTechnicalTimeout)?.score ?? null,
  };
  return { ...outcome, play };
}
