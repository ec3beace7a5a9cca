import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { ActionOf } from '@/core/schemas/action';
import { regularIn, servingSlot } from './court';
import { awaitedReplacement, benchOf, eligibleAmong, whyIneligible } from './eligibility';
import { keepLiberoInBackRow } from './libero';
import { getMinPlayers } from './roster';
import type { Side } from './sides';
import { withCourt, type MatchState } from './state';

/** Replaces the service order of `side` with `slots`, in which `server` holds the current turn. */
function replaceSlots(state: MatchState, side: Side, slots: readonly number[], server: number) {
  const court = state.courts[side];
  const { actingLibero, liberoServesFor, turn } = court;
  const findNewSlot = (oldSlot: number | null) => {
    const slot = oldSlot === null ? -1 : slots.indexOf(regularIn(court, oldSlot));
    return slot < 0 ? null : slot;
  };
  const liberoSlot = findNewSlot(actingLibero?.slot ?? null);
  const next = withCourt(state, side, {
    slots,
    // A negative turn marks a beach or snow team that has not served yet.
    turn: turn < 0 ? turn : slots.indexOf(server),
    actingLibero:
      actingLibero && liberoSlot !== null ? { ...actingLibero, slot: liberoSlot } : null,
    liberoServesFor: findNewSlot(liberoServesFor),
  });
  return keepLiberoInBackRow(next, side);
}

/** `player` takes the last position, and everyone else keeps theirs. */
function enterCourt(
  state: MatchState,
  side: Side,
  player: number,
): Result<MatchState, MatchViolation> {
  const court = state.courts[side];
  const { slots, liberos } = court;
  if (slots.length >= state.format.playersOnCourt) return err({ code: 'courtFull' });
  if (slots.includes(player)) return err({ code: 'alreadyOnCourt', player });
  if (liberos.includes(player)) return err({ code: 'liberoSubstituted', player });
  const violation = whyIneligible(state, side, player);
  if (violation) return err(violation);

  const serverSlot = servingSlot(court);
  const index = state.format.rotates && serverSlot > 0 ? serverSlot : slots.length;
  const extended = [...slots.slice(0, index), player, ...slots.slice(index)];
  return ok(replaceSlots(state, side, extended, regularIn(court, serverSlot)));
}

/** The players after `player` in the service order each move up one position. */
function leaveCourt(
  state: MatchState,
  side: Side,
  player: number,
): Result<MatchState, MatchViolation> {
  const court = state.courts[side];
  const limit = getMinPlayers(state.format);
  if (!court.slots.includes(player)) return err({ code: 'notOnCourt', player });
  if (court.slots.length <= limit) return err({ code: 'belowMinimumPlayers', limit });

  const isServer = regularIn(court, servingSlot(court)) === player;
  const serverSlot = servingSlot({ ...court, turn: court.turn + (isServer ? 1 : 0) });
  const remaining = court.slots.filter((other) => other !== player);
  return ok(replaceSlots(state, side, remaining, regularIn(court, serverSlot)));
}

export const changePlayerCount = (state: MatchState, { team, payload }: ActionOf<'shortHanded'>) =>
  (payload.kind === 'enter' ? enterCourt : leaveCourt)(state, team, payload.player);

/** Takes a banned player off the court if the team has no substitute and may play short-handed. */
export function removeIrreplaceablePlayer(state: MatchState): MatchState {
  const awaited = awaitedReplacement(state);
  if (!awaited) return state;
  const { team, player } = awaited;
  const substitutes = eligibleAmong(state, team, benchOf(state, team));
  if (state.format.subsPerSet !== null && substitutes.length > 0) return state;
  const result = leaveCourt(state, team, player);
  return result.ok ? result.value : state;
}
