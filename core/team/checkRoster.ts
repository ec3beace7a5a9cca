import type { MatchViolation } from '@/core/log/violation';
import { firstRepeated } from '@/core/match/roster';
import { MAX_ROSTER } from '@/core/schemas/team';

/** Why a roster cannot take the court, as can happen once two devices' edits of it are merged. */
export function checkRoster(players: readonly { number: number }[]): MatchViolation | null {
  const player = firstRepeated(players.map(({ number }) => number));
  if (player !== undefined) return { code: 'numberTaken', player };
  return players.length > MAX_ROSTER ? { code: 'rosterFull', limit: MAX_ROSTER } : null;
}
