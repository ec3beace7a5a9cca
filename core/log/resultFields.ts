import type { MatchSummary } from '@/core/schemas/match';

export type ResultFields = Pick<MatchSummary, 'ending' | 'sets' | 'ranking'> & {
  teamIds: string[];
};

/** What standings and brackets read of `summary`. Null until the match has ended. */
export function getResultFields(summary: MatchSummary | null): ResultFields | null {
  if (!summary?.ending) return null;
  const { ending, sets, ranking, teams } = summary;
  return { ending, sets, ranking, teamIds: teams.map(({ id }) => id) };
}
