import type { MatchViolation } from '@/core/log/violation';
import type { Lineup, SetOpening } from '@/core/schemas/setup';
import { eligibleAmong, regularsOf, whyIneligible } from './eligibility';
import { firstRepeated, getMinPlayers } from './roster';
import { changesSidesBetweenSets } from './setRules';
import { bySide, opponentOf, SIDES, type Side } from './sides';
import { updated, type MatchState } from './state';

const currentLiberos = (state: MatchState, side: Side) =>
  eligibleAmong(state, side, state.courts[side].liberos).slice(-state.format.maxLiberos);

/** Those who are liberos in the coming set whether or not its lineup names them. */
export const lastingLiberos = (state: MatchState, side: Side) =>
  state.phase === 'beforeSet' && !state.format.liberosEachSet && lastOpening(state)
    ? currentLiberos(state, side)
    : [];

/** For editing a lineup of the past. Bans and liberos since do not bind it: replay judges those. */
export const withoutHindsight = (state: MatchState) =>
  updated(state, { phase: 'playing', bans: { A: [], B: [] } });

function checkPlayerCount({ format }: MatchState, count: number): MatchViolation | null {
  const limit = getMinPlayers(format);
  if (count >= limit && count <= format.playersOnCourt) return null;
  return limit < format.playersOnCourt
    ? { code: 'tooFewPlayers', limit }
    : { code: 'lineupIncomplete' };
}

function checkSamePlayers(
  state: MatchState,
  side: Side,
  positions: readonly number[],
): MatchViolation | null {
  const { format, phase, openings } = state;
  if (!format.samePlayersEverySet || phase !== 'beforeSet') return null;
  const earlier = Object.values(openings).flatMap(({ lineups }) => lineups[side].positions);
  const player = [...new Set([...earlier, ...positions])][format.playersOnCourt];
  return player === undefined ? null : { code: 'samePlayersEverySet', player };
}

export function checkLineup(
  state: MatchState,
  side: Side,
  { positions, liberos }: Lineup,
): MatchViolation | null {
  const { maxLiberos } = state.format;
  const violation =
    checkPlayerCount(state, positions.length) ?? checkSamePlayers(state, side, positions);
  if (violation) return violation;
  if (liberos.length > maxLiberos) return { code: 'tooManyLiberos', limit: maxLiberos };
  const everyone = [...positions, ...liberos];
  const repeated = firstRepeated(everyone);
  if (repeated !== undefined) return { code: 'listedTwice', player: repeated };
  const dropped = lastingLiberos(state, side).filter((player) => !liberos.includes(player));
  const displaced = dropped.find(
    (player) => positions.includes(player) || liberos.length + dropped.length > maxLiberos,
  );
  if (displaced !== undefined) return { code: 'staysLibero', player: displaced };
  return everyone.map((player) => whyIneligible(state, side, player)).find(Boolean) ?? null;
}

/** II moves to I, and I to the last position. */
export const rotated = <T>(positions: readonly T[]): T[] => [
  ...positions.slice(1),
  ...positions.slice(0, 1),
];

function lastOpening({ openings, set: current }: MatchState) {
  for (let set = current - 1; set > 0; set--) {
    const opening = openings[set];
    if (opening) return { set, ...opening };
  }
  return null;
}

/** The lineup last handed in, with a gap for each player who may no longer play. */
export function previousLineup(state: MatchState, side: Side) {
  const last = lastOpening(state);
  if (!last) return null;
  const available = eligibleAmong(state, side, regularsOf(state, side));
  const positions = last.lineups[side].positions.map((player) =>
    available.includes(player) ? player : null,
  );
  return { set: last.set, positions };
}

/** Whether `side` has no lineup to reuse: none at all, one with a gap, or one of another size. */
export function needsNewLineup(state: MatchState, side: Side): boolean {
  const positions = previousLineup(state, side)?.positions;
  return (
    !positions || positions.includes(null) || positions.length !== state.courts[side].slots.length
  );
}

export const needsNewLineups = (state: MatchState) =>
  !state.format.scoreOnly && SIDES.some((side) => needsNewLineup(state, side));

function likelyLineup(state: MatchState, side: Side): Lineup {
  const { playersOnCourt } = state.format;
  const kept =
    previousLineup(state, side)?.positions ?? Array<number | null>(playersOnCourt).fill(null);
  const spare = eligibleAmong(state, side, regularsOf(state, side)).filter(
    (player) => !kept.includes(player),
  );
  return {
    positions: kept.flatMap((player) => player ?? spare.splice(0, 1)),
    liberos: currentLiberos(state, side),
  };
}

/** Full lineups, first server and sides for the coming set, as the rules or habit suggest. */
export function likelyOpening(state: MatchState): SetOpening {
  const lineups = bySide((side) => likelyLineup(state, side));
  const last = lastOpening(state);
  if (!last) return { lineups, firstServer: 'A', left: 'A' };
  const alternate = (side: Side) => ((state.set - last.set) % 2 === 1 ? opponentOf(side) : side);
  return {
    lineups,
    firstServer: alternate(last.firstServer),
    left: changesSidesBetweenSets(state.format) ? alternate(state.left) : state.left,
  };
}
