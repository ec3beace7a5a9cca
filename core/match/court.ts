import type { Side } from './sides';
import type { Court, MatchState } from './state';

export const POSITION_NAMES = ['I', 'II', 'III', 'IV', 'V', 'VI'] as const;

export interface CourtPlace {
  /** Who stands there. */
  player: number;
  /** Whose place it is in the rotation: someone else while a libero is on. */
  regular: number;
  serves: boolean;
}

const wrap = (index: number, length: number) => ((index % length) + length) % length;

export const servingSlot = ({ turn, slots }: Court) => wrap(turn, slots.length);

/** II, III and IV are the front row. */
export function isBackRow({ turn, slots }: Court, slot: number): boolean {
  const position = wrap(slot - turn, slots.length);
  return position === 0 || position > 3;
}

export const regularIn = (court: Court, slot: number) => court.slots[slot] as number;

const standingIn = (court: Court, slot: number) =>
  court.actingLibero?.slot === slot ? court.actingLibero.player : regularIn(court, slot);

/** The shirt number of the next server, while a set is in play. Null in a score-only match. */
export function serverOf(state: MatchState): number | null {
  const court = state.courts[state.serving];
  return court.slots.length === 0 ? null : standingIn(court, servingSlot(court));
}

/** Positions I to VI indoors; the declared service order on beach and snow. */
export function placesOf(state: MatchState, side: Side): CourtPlace[] {
  const court = state.courts[side];
  return court.slots.map((_, index) => {
    const slot = state.format.rotates ? wrap(index + court.turn, court.slots.length) : index;
    return {
      player: standingIn(court, slot),
      regular: regularIn(court, slot),
      serves: state.phase === 'playing' && state.serving === side && slot === servingSlot(court),
    };
  });
}
