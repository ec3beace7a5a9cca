import type { Entrant, Schedule } from '@/core/schemas/tournament';
import { dependentsOf } from './dependencies';
import { matchIdOf } from './ids';
import { knownTeams, listedFixtures } from './queries';
import type { FixtureView, SummaryLookup } from './types';

/**
 * The teams that withdrew with one of `groupFixtures` unplayed. The winner of a walkover that has
 * also withdrawn is included, unless play continued between the two withdrawals.
 */
export function findRetiredTeamIds(
  schedule: Schedule,
  groupFixtures: FixtureView[],
  getSummary: SummaryLookup,
): string[] {
  /** Whether a group match of `winner` or a knockout match started between the two withdrawals. */
  function hasPlayContinued(loser: Entrant, winner: Entrant): boolean {
    const [from, to] = [loser.withdrawnAt ?? '', winner.withdrawnAt ?? ''];
    const ownIds = listedFixtures(groupFixtures, { teamId: winner.id }).map(({ id }) => id);
    return [...ownIds, ...dependentsOf(schedule.fixtures, ownIds)]
      .flatMap((fixtureId) => getSummary(matchIdOf(fixtureId)) ?? [])
      .some(({ startedAt }) => from <= startedAt && startedAt <= to);
  }

  const retiredIds = new Set<string>();
  for (const { score, sides, winner: winnerIndex } of groupFixtures) {
    if (score?.ending !== 'withdrawal') continue;
    const [winner, loser] = winnerIndex === 0 ? knownTeams(sides) : knownTeams(sides).reverse();
    if (!winner || !loser) continue;
    retiredIds.add(loser.id);
    if (winner.withdrawnAt && !hasPlayContinued(loser, winner)) retiredIds.add(winner.id);
  }
  return [...retiredIds];
}
