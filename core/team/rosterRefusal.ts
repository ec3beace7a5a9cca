import type { Refusal } from '@/core/log/refusal';
import { firstRepeated } from '@/core/match/roster';
import { MAX_ROSTER } from '@/core/schemas/team';

/** Why a roster cannot take the court, as can happen once two devices' edits of it are merged. */
export function rosterRefusal(players: readonly { number: number }[]): Refusal | null {
  const player = firstRepeated(players.map(({ number }) => number));
  if (player !== undefined) return { refused: 'numberTaken', player };
  return players.length > MAX_ROSTER ? { refused: 'rosterFull', limit: MAX_ROSTER } : null;
}
