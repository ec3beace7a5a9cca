import type { MatchSummary } from '@/core/schemas/match';

export type Scores = Pick<MatchSummary, 'kind' | 'status' | 'teams' | 'sets' | 'setsWon'>;

/** A match's main score: `points` while it is live, and `setsWon` after any ending. */
export const selectMatchScore = <T>(isLive: boolean, points: T, setsWon: T): T =>
  isLive ? points : setsWon;

/** Returns one number per team: points in a live match or any heat, otherwise sets won. */
export function getMainScore({ kind, status, teams, sets, setsWon }: Scores): number[] {
  const points = sets[sets.length - 1] ?? teams.map(() => 0);
  return kind === 'match' ? selectMatchScore(status === 'live', points, setsWon) : points;
}
