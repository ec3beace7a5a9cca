import type { MatchViolation } from '@/core/log/violation';
import { getMinPlayers, shirtNumbers } from './roster';
import { SIDES, withSide, type Side } from './sides';
import { updated, type Ban, type MatchState } from './state';

/** An expulsion lasts for its set, every other ban for the match. */
const banOn = (state: MatchState, side: Side, player: number) =>
  state.bans[side].find(
    (ban) => ban.player === player && (ban.reason !== 'expelled' || ban.set === state.set),
  );

export const withBan = (
  state: MatchState,
  side: Side,
  player: number,
  reason: Ban['reason'],
): MatchState =>
  updated(state, {
    bans: withSide(state.bans, side, [...state.bans[side], { player, reason, set: state.set }]),
  });

export const whyNotListed = (
  state: MatchState,
  side: Side,
  player: number,
): MatchViolation | null =>
  state.teams[side].players.some(({ number }) => number === player)
    ? null
    : { code: 'notOnRoster', player };

/** Why this player cannot take the court in this set, if so. */
export function whyIneligible(
  state: MatchState,
  side: Side,
  player: number,
): MatchViolation | null {
  const ban = banOn(state, side, player);
  return ban ? { code: ban.reason, player } : whyNotListed(state, side, player);
}

export const eligibleAmong = (state: MatchState, side: Side, players: readonly number[]) =>
  players.filter((player) => !banOn(state, side, player));

/** The roster less its liberos. */
export const regularsOf = (state: MatchState, side: Side) =>
  shirtNumbers(state.teams[side]).filter((player) => !state.courts[side].liberos.includes(player));

/** Regular players outside the rotation, banned ones too, so that a picker can say why not. */
export const benchOf = (state: MatchState, side: Side) =>
  regularsOf(state, side).filter((player) => !state.courts[side].slots.includes(player));

/** An expelled or disqualified player who must be replaced before the next rally. */
export function awaitedReplacement(state: MatchState): { team: Side; player: number } | null {
  if (state.phase !== 'playing') return null;
  for (const team of SIDES) {
    if (state.bans[team].length === 0) continue;
    const player = state.courts[team].slots.find((number) => banOn(state, team, number));
    if (player !== undefined) return { team, player };
  }
  return null;
}

/** Without substitutions, only those who took the court can play on. */
export function isIncomplete(state: MatchState, side: Side): boolean {
  if (state.bans[side].length === 0) return false;
  const { format, phase, teams, courts } = state;
  const { slots } = courts[side];
  const liberosMayStart = phase === 'beforeSet' && format.liberosEachSet;
  const roster = liberosMayStart ? shirtNumbers(teams[side]) : regularsOf(state, side);
  const squad = format.subsPerSet === null && slots.length > 0 ? slots : roster;
  return eligibleAmong(state, side, squad).length < getMinPlayers(format);
}
