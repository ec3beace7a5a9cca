import type { MatchSummary } from '@/core/schemas/match';

export type Scores = Pick<MatchSummary, 'kind' | 'status' | 'teams' | 'sets' | 'setsWon'>;

/** Returns one number per team: points in a live match or any heat, otherwise sets won. */
export function getMainScore({ kind, status, teams, sets, setsWon }: Scores): number[] {
  if (kind === 'match' && status !== 'live') return setsWon;
  return sets.at(-1) ?? teams.map(() => 0);
}
