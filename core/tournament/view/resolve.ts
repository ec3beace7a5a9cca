import type { Tournament } from '@/core/schemas/tournament';
import { compareByTimeAndCourt } from './queries';
import { getProgress, resolveDivision } from './resolveDivision';
import type { SummaryLookup, TournamentView } from './types';

export const NO_SUMMARIES: SummaryLookup = () => undefined;

/** Derives everything from the fixtures and their matches' summaries. It never throws. */
export function resolveTournament(
  { divisions, isDrawn }: Pick<Tournament, 'divisions' | 'isDrawn'>,
  getSummary: SummaryLookup,
): TournamentView {
  const resolved = divisions.map((division) => resolveDivision(division, isDrawn, getSummary));
  const fixtures = resolved.flatMap((division) => division.fixtures).sort(compareByTimeAndCourt);
  return {
    ...getProgress(fixtures, isDrawn),
    divisions: resolved.map(({ view }) => view),
    fixtures,
    tables: resolved.flatMap(({ tables }) => tables),
  };
}
