import type { MatchSummary } from '@/core/schemas/match';
import type { Tournament } from '@/core/schemas/tournament';
import { getTakenMatchIds } from '../record';
import { recordsSides } from './outcome';
import { hasBegun, isContest } from './queries';
import type { FixtureView, TournamentView } from './types';

export interface UnattachedMatch {
  matchId: string;
  summary: MatchSummary;
  /** The fixtures to which `attachMatch` can attach it. */
  fixtures: FixtureView[];
}

export const canAttachMatch = (fixture: FixtureView, summary: MatchSummary) =>
  isContest(fixture) &&
  !hasBegun(fixture) &&
  fixture.kind === summary.kind &&
  recordsSides(fixture.sides, summary);

/**
 * The matches that were scored for a fixture that has since gone, and that the organizer has not
 * discarded. `summaries` holds those of all the tournament's matches, by match id.
 */
export function listUnattachedMatches(
  tournament: Tournament,
  view: TournamentView,
  summaries: ReadonlyMap<string, MatchSummary>,
): UnattachedMatch[] {
  const takenIds = getTakenMatchIds(tournament);
  return [...summaries]
    .filter(([matchId]) => !takenIds.has(matchId))
    .map(([matchId, summary]) => ({
      matchId,
      summary,
      fixtures: view.fixtures.filter((fixture) => canAttachMatch(fixture, summary)),
    }));
}
