import type { Fixture, Source } from '@/core/schemas/fixture';
import type { Stage } from '@/core/schemas/stage';
import { getFixtureKey } from '../ids';
import { range } from '../lists';
import { getSourceKey } from '../sources';
import { listTablePlaces } from '../standings/finalRanking';
import { filterFixtures, listKnownTeams } from '../view/queries';
import type { TeamView } from '../view/types';
import { listCircleRounds, listHomeAndAwayRounds } from './circleMethod';
import type { Pairing } from './fixtureBuilder';
import { listGroupAdditions } from './lateEntries';
import { buildRankedTable } from './tables';
import type { GroupResults, StageModule } from './types';

/** Each leg repeats the rounds of the one before, with home and away reversed. */
function listPairings({ options }: Stage, entries: Source[], group: number): Pairing[] {
  const rounds = options.alternatesHome
    ? listHomeAndAwayRounds(entries)
    : listCircleRounds(entries);
  return range(options.legs ?? 1).flatMap((legIndex) =>
    rounds.flatMap((pairs, roundIndex) =>
      pairs.map((sides) => ({
        group,
        leg: legIndex + 1,
        round: legIndex * rounds.length + roundIndex + 1,
        sides: legIndex % 2 === 0 ? sides : [...sides].reverse(),
      })),
    ),
  );
}

/**
 * Keeps the round and the home team of each pairing that `existing` has. Any other pairing takes the
 * first round of its leg in which neither side plays, and reverses the home team of its previous leg.
 */
function continuePairings(pairings: Pairing[], existing: Fixture[]): Pairing[] {
  const owedKeys = new Set(pairings.map(getFixtureKey));
  const continued: Pairing[] = existing.filter((fixture) =>
    owedKeys.delete(getFixtureKey(fixture)),
  );
  if (owedKeys.size === 0) return continued;

  const listSideRounds = ({ sides, round }: Pick<Pairing, 'sides' | 'round'>) =>
    sides.map((side) => `${getSourceKey(side)}/${round}`);
  const continuedByKey = new Map(continued.map((pairing) => [getFixtureKey(pairing), pairing]));
  const takenRounds = new Set(continued.flatMap(listSideRounds));

  for (const pairing of pairings.filter((each) => owedKeys.has(getFixtureKey(each)))) {
    const { leg = 1 } = pairing;
    const previousLeg = continuedByKey.get(getFixtureKey({ ...pairing, leg: leg - 1 }));
    const sides = previousLeg ? [...previousLeg.sides].reverse() : pairing.sides;
    let round = continued.find((other) => other.leg === leg)?.round ?? pairing.round;
    while (listSideRounds({ sides, round }).some((key) => takenRounds.has(key))) round++;
    for (const key of listSideRounds({ sides, round })) takenRounds.add(key);
    const added = { ...pairing, sides, round };
    continued.push(added);
    continuedByKey.set(getFixtureKey(added), added);
  }
  return continued.sort((a, b) => a.round - b.round);
}

/**
 * The teams that withdrew with a group match unplayed. The winner of a walkover that has also
 * withdrawn is included, unless play continued between the two withdrawals.
 */
function findRetiredTeamIds({ fixtures, listLaterStarts }: GroupResults): string[] {
  /** Whether a group match of `winner` or a match of a later stage started between the withdrawals. */
  function hasPlayContinued(loser: TeamView, winner: TeamView): boolean {
    const [from, to] = [loser.withdrawnAt ?? '', winner.withdrawnAt ?? ''];
    const ownStarts = filterFixtures(fixtures, { teamId: winner.id }).flatMap(
      ({ score }) => score?.startedAt ?? [],
    );
    return [...ownStarts, ...listLaterStarts()].some(
      (startedAt) => from <= startedAt && startedAt <= to,
    );
  }

  const retiredIds = new Set<string>();
  for (const { score, sides, winner: winnerIndex } of fixtures) {
    if (score?.ending !== 'withdrawal') continue;
    const [winner, loser] =
      winnerIndex === 0 ? listKnownTeams(sides) : listKnownTeams(sides).reverse();
    if (!winner || !loser) continue;
    retiredIds.add(loser.id);
    if (winner.withdrawnAt && !hasPlayContinued(loser, winner)) retiredIds.add(winner.id);
  }
  return [...retiredIds];
}

export const roundRobin: StageModule = {
  contestKind: 'match',
  allowsDraws: true,
  usesRankingRule: true,
  pairing: 'drawn',
  minGroupSize: 2,
  draw(builder, stage, { isReseeded }) {
    stage.entries.forEach((entries, group) => {
      const pairings = listPairings(stage, entries, group);
      const existing = isReseeded
        ? []
        : stage.fixtures.filter((fixture) => fixture.group === group);
      (existing.length > 0 ? continuePairings(pairings, existing) : pairings).forEach(
        builder.addFixture,
      );
    });
  },
  countFixtures: ({ entries, options: { legs = 1 } }) =>
    entries.reduce((count, { length }) => count + (legs * length * (length - 1)) / 2, 0),
  listLateEntries: (stage, entry) => listGroupAdditions(stage, entry),
  buildTable: (group) => ({
    kind: group.stage.entries.length > 1 ? 'group' : 'league',
    retired: findRetiredTeamIds(group),
    ...buildRankedTable(group),
  }),
  listFinalPlaces: listTablePlaces,
  getRoundName: ({ round }, { entries }, letter) =>
    entries.length > 1 ? { kind: 'group', letter } : { kind: 'round', round },
};
