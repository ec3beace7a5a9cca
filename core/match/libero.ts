import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { ActionOf } from '@/core/schemas/action';
import type { CorrectionOf } from '@/core/schemas/correction';
import { isBackRow, regularIn, servingSlot } from './court';
import { eligibleAmong, whyIneligible, withBan } from './eligibility';
import type { Side } from './sides';
import { withCourt, withEffect, type Ban, type Exchange, type MatchState } from './state';

/** The replaced player comes back. With `changedAt` null, the other libero may come on at once. */
function takeLiberoOff(state: MatchState, team: Side, changedAt: number | null): MatchState {
  const court = state.courts[team];
  if (!court.actingLibero) return state;
  const { player: libero, slot } = court.actingLibero;
  return withEffect(withCourt(state, team, { actingLibero: null, liberoChangedAt: changedAt }), {
    kind: 'liberoOff',
    team,
    libero,
    player: regularIn(court, slot),
  });
}

export function keepLiberoInBackRow(state: MatchState, side: Side): MatchState {
  const court = state.courts[side];
  const mustLeave = court.actingLibero && !isBackRow(court, court.actingLibero.slot);
  return mustLeave ? takeLiberoOff(state, side, state.rallies) : state;
}

/** A libero's first serve fixes the one rotation in which a libero serves in this set. */
export function noteLiberoServe(state: MatchState): MatchState {
  const court = state.courts[state.serving];
  const slot = servingSlot(court);
  return court.actingLibero?.slot === slot
    ? withCourt(state, state.serving, { liberoServesFor: slot })
    : state;
}

/** Bans a player. A libero on court leaves at once; anyone else awaits a substitution. */
export function sendOff(
  state: MatchState,
  side: Side,
  player: number,
  reason: Ban['reason'],
): MatchState {
  const banned = withBan(state, side, player, reason);
  return state.courts[side].actingLibero?.player === player
    ? takeLiberoOff(banned, side, null)
    : banned;
}

/** Who could come on for this player by a libero replacement. Each may still be refused, with the reason. */
export function liberoPartners(state: MatchState, side: Side, playerOut: number): number[] {
  const court = state.courts[side];
  const others = court.liberos.filter((libero) => libero !== playerOut);
  return court.actingLibero?.player === playerOut
    ? [regularIn(court, court.actingLibero.slot), ...others]
    : others;
}

function checkPartner(
  state: MatchState,
  side: Side,
  slot: number,
  { playerIn, playerOut }: Exchange,
): MatchViolation | null {
  const court = state.courts[side];
  const acting = court.actingLibero;
  if (slot < 0) return { code: 'notOnCourt', player: playerOut };
  if (!isBackRow(court, slot)) return { code: 'liberoBackRowOnly' };
  if (acting && acting.player !== playerOut)
    return { code: 'liberoOnCourt', player: acting.player };
  if (liberoPartners(state, side, playerOut).includes(playerIn))
    return whyIneligible(state, side, playerIn);
  return acting
    ? { code: 'liberoLeavesFor', player: regularIn(court, slot) }
    : { code: 'notLibero', player: playerIn };
}

function checkMoment(
  state: MatchState,
  side: Side,
  slot: number,
  liberoEnters: boolean,
): MatchViolation | null {
  const court = state.courts[side];
  if (liberoEnters && state.serving === side && slot === servingSlot(court)) {
    if (!state.format.liberoServes) return { code: 'liberoCannotServe' };
    if ((court.liberoServesFor ?? slot) !== slot) return { code: 'liberoServesElsewhere' };
    // A libero whom the rotation has just taken off goes straight to serve, without sitting out.
    if (!court.actingLibero) return null;
  }
  return court.liberoChangedAt === state.rallies ? { code: 'liberoNeedsRally' } : null;
}

function replace(
  state: MatchState,
  side: Side,
  exchange: Exchange,
): Result<MatchState, MatchViolation> {
  const { actingLibero, slots, liberos } = state.courts[side];
  const { playerIn, playerOut } = exchange;
  const slot = actingLibero?.player === playerOut ? actingLibero.slot : slots.indexOf(playerOut);
  const liberoEnters = liberos.includes(playerIn);
  const violation =
    checkPartner(state, side, slot, exchange) ?? checkMoment(state, side, slot, liberoEnters);
  if (violation) return err(violation);
  return ok(
    withCourt(state, side, {
      actingLibero: liberoEnters ? { player: playerIn, slot } : null,
      liberoChangedAt: state.rallies,
    }),
  );
}

/** Only a team that had a libero in this match and is left without one. */
export function mayNameLibero(state: MatchState, side: Side): boolean {
  const hadOne = Object.values(state.openings).some(
    ({ lineups }) => lineups[side].liberos.length > 0,
  );
  return hadOne && eligibleAmong(state, side, state.courts[side].liberos).length === 0;
}

function designate(
  state: MatchState,
  side: Side,
  player: number,
): Result<MatchState, MatchViolation> {
  const { slots, liberos } = state.courts[side];
  if (!mayNameLibero(state, side)) return err({ code: 'cannotNameLibero' });
  if (slots.includes(player)) return err({ code: 'alreadyOnCourt', player });
  const violation = whyIneligible(state, side, player);
  return violation ? err(violation) : ok(withCourt(state, side, { liberos: [...liberos, player] }));
}

/** A libero added to the roster during play acts at once, if the team has room for one. */
export function admitLateLibero(
  state: MatchState,
  { team, player }: CorrectionOf<'addPlayer'>,
): MatchState {
  const { slots, liberos } = state.courts[team];
  const hasRoom = eligibleAmong(state, team, liberos).length < state.format.maxLiberos;
  if (!player.libero || !hasRoom || [...slots, ...liberos].includes(player.number)) return state;
  return withCourt(state, team, { liberos: [...liberos, player.number] });
}

function retire(state: MatchState, side: Side, player: number): Result<MatchState, MatchViolation> {
  if (!state.courts[side].liberos.includes(player)) return err({ code: 'notLibero', player });
  const violation = whyIneligible(state, side, player);
  return violation ? err(violation) : ok(sendOff(state, side, player, 'outForMatch'));
}

export function changeLibero(
  state: MatchState,
  { team, payload }: ActionOf<'libero'>,
): Result<MatchState, MatchViolation> {
  if (payload.kind === 'replace') return replace(state, team, payload);
  return (payload.kind === 'injury' ? retire : designate)(state, team, payload.player);
}
