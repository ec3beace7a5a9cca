import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import { benchOf, whyIneligible, withBan } from './eligibility';
import type { Side } from './sides';
import { withCourt, type Court, type Exchange, type MatchState } from './state';

/** What holds for every substitution, exceptional ones too. */
function checkPlayers(
  state: MatchState,
  side: Side,
  { playerIn, playerOut }: Exchange,
): MatchViolation | null {
  const { slots, liberos } = state.courts[side];
  const libero = [playerIn, playerOut].find((player) => liberos.includes(player));
  if (libero !== undefined) return { code: 'liberoSubstituted', player: libero };
  if (slots.includes(playerIn)) return { code: 'alreadyOnCourt', player: playerIn };
  if (!slots.includes(playerOut)) return { code: 'notOnCourt', player: playerOut };
  return whyIneligible(state, side, playerIn);
}

function checkPairing(
  made: readonly Exchange[],
  { playerIn, playerOut }: Exchange,
): MatchViolation | null {
  const entryOf = (player: number) => made.find((exchange) => exchange.playerIn === player);
  const exitOf = (player: number) => made.find((exchange) => exchange.playerOut === player);
  if (entryOf(playerIn)) return { code: 'alreadySubstitutedIn', player: playerIn };

  const substitute = exitOf(playerIn)?.playerIn;
  if (substitute === playerOut) return null;
  if (substitute !== undefined)
    return { code: 'returnsOnlyFor', player: playerIn, other: substitute };

  if (exitOf(playerOut)) return { code: 'alreadyLeft', player: playerOut };
  const entry = entryOf(playerOut);
  return entry ? { code: 'leavesOnlyFor', player: playerOut, other: entry.playerOut } : null;
}

function checkReentry(
  { replacedBy, slots }: Court,
  { playerIn, playerOut }: Exchange,
): MatchViolation | null {
  const other = replacedBy[playerIn];
  if (other === undefined || other === playerOut || !slots.includes(other)) return null;
  return { code: 'returnsOnlyFor', player: playerIn, other };
}

function recordReplacement({ replacedBy }: Court, { playerIn, playerOut }: Exchange) {
  const next = { ...replacedBy, [playerOut]: playerIn };
  for (const [player, holder] of Object.entries(replacedBy)) {
    if (holder === playerOut) next[Number(player)] = playerIn;
  }
  return next;
}

/** Why a team can make no ordinary substitution in this set, whoever the players. */
export function checkSubstitutionLimit(
  { format, courts }: MatchState,
  side: Side,
): MatchViolation | null {
  if (format.subsPerSet === null) return { code: 'noSubstitutions' };
  return courts[side].substitutions.length < format.subsPerSet
    ? null
    : { code: 'substitutionLimit' };
}

const checkLegal = (state: MatchState, side: Side, exchange: Exchange) =>
  checkPlayers(state, side, exchange) ??
  checkSubstitutionLimit(state, side) ??
  (state.format.pairedSubs ? checkPairing(state.courts[side].substitutions, exchange) : null) ??
  (state.format.reentryKeepsPosition ? checkReentry(state.courts[side], exchange) : null);

/** Where there are none, an injured or banned player may leave by an exceptional substitution. */
export const legalSubstitutes = (state: MatchState, side: Side, playerOut: number) =>
  benchOf(state, side).filter((playerIn) => !checkLegal(state, side, { playerIn, playerOut }));

function checkExceptional(
  state: MatchState,
  side: Side,
  exchange: Exchange,
): MatchViolation | null {
  const [player] = legalSubstitutes(state, side, exchange.playerOut);
  return (
    checkPlayers(state, side, exchange) ??
    (player === undefined ? null : { code: 'legalSubstitutionExists', player })
  );
}

export function substitute(
  state: MatchState,
  side: Side,
  exchange: Exchange & { exceptional?: boolean },
): Result<MatchState, MatchViolation> {
  if (state.format.subsPerSet === null) return err({ code: 'noSubstitutions' });
  const { playerIn, playerOut, exceptional } = exchange;
  const violation = (exceptional ? checkExceptional : checkLegal)(state, side, exchange);
  if (violation) return err(violation);

  const court = state.courts[side];
  const slots = court.slots.map((player) => (player === playerOut ? playerIn : player));
  const next = withCourt(state, side, { slots, replacedBy: recordReplacement(court, exchange) });
  return ok(
    exceptional
      ? withBan(next, side, playerOut, 'outForMatch')
      : withCourt(next, side, { substitutions: [...court.substitutions, exchange] }),
  );
}
