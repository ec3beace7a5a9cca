import type { Fixture, Source } from '@/core/schemas/fixture';
import type { Stage } from '@/core/schemas/stage';
import { groupBy, inTwos, range } from '../lists';
import { BYE, isBye } from '../sources';
import { listTablePlaces } from '../standings/finalRanking';
import type { MatchResult } from '../standings/tally';
import { isSettled, isWalkover, listKnownTeams } from '../view/queries';
import { getPosition, type Pairing } from './fixtureBuilder';
import { listGroupAdditions } from './lateEntries';
import { buildRankedTable } from './tables';
import type { GroupResults, StageModule } from './types';

export const UNPAIRED: Source = { kind: 'unpaired' };

const isPaired = ({ sides }: Fixture) => sides.some(({ kind }) => kind === 'team');

export const getLastPairedRound = ({ fixtures }: Stage) => fixtures.findLast(isPaired)?.round ?? 0;

/** The pairings of `round`. An element of `pairs` with one source is the bye. */
export const listRoundPairings = (round: number, pairs: Source[][]): Pairing[] =>
  pairs.map(([first = BYE, second = BYE], index) => {
    const heading = { group: 0, round };
    return { ...heading, position: getPosition(heading, index), sides: [first, second] };
  });

/** The top half meets the bottom half, and the last seed of an odd count has the bye. */
function listOpeningPairs(seeds: Source[]): Source[][] {
  const half = Math.floor(seeds.length / 2);
  const paired = seeds.slice(0, half).flatMap((seed, index) => [seed, seeds[half + index] ?? BYE]);
  return inTwos([...paired, ...seeds.slice(half * 2)]);
}

const listByeResults = ({ stage, fixtures }: GroupResults): MatchResult[] =>
  fixtures
    .filter(({ state }) => state === 'bye')
    .map(({ sides }) => ({
      teams: listKnownTeams(sides),
      sets: [],
      setsWon: [],
      setsToWin: stage.matchFormat.setsToWin,
      fixedSets: stage.matchFormat.fixedSets,
      ranking: [0],
      ending: null,
    }));

/** The teams that withdrew without taking part in the last round. */
function findRetiredTeamIds({ teams, fixtures }: GroupResults): string[] {
  const finishers = fixtures
    .filter((fixture) => fixture.round === fixtures.at(-1)?.round)
    .flatMap((fixture) =>
      listKnownTeams(
        fixture.sides.filter((_, index) => !isWalkover(fixture) || index === fixture.winner),
      ),
    );
  return teams.filter((team) => team.withdrawnAt && !finishers.includes(team)).map(({ id }) => id);
}

/** Every round has its courts and times from the start, and gets its teams when the last is over. */
export const swiss: StageModule = {
  contestKind: 'match',
  allowsDraws: true,
  usesRankingRule: true,
  pairing: 'byRound',

  draw(builder, { entries: [seeds = []], fixtures, options }, { isReseeded, activeTeamCount }) {
    const pairedRounds = groupBy(isReseeded ? [] : fixtures.filter(isPaired), ({ round }) => round);
    const unpairedPairs = inTwos(range(activeTeamCount).map(() => UNPAIRED));
    for (let round = 1; round <= (options.roundCount ?? 1); round++) {
      const pairs = round === 1 ? listOpeningPairs(seeds) : unpairedPairs;
      (pairedRounds.get(round) ?? listRoundPairings(round, pairs)).forEach(builder.addFixture);
    }
  },

  /** A late team meets the team with the bye while that round is open, or else joins the next. */
  listLateEntries(stage, entry, fixtures) {
    const round = getLastPairedRound(stage);
    const isRoundOpen = fixtures.some((fixture) => fixture.round === round && !isSettled(fixture));
    const bye = stage.fixtures.find(
      (each) => each.round === round && isPaired(each) && each.sides.some(isBye),
    );
    const withOpponent = stage.fixtures.map((fixture) =>
      isRoundOpen && fixture === bye
        ? { ...fixture, sides: fixture.sides.map((side) => (isBye(side) ? entry : side)) }
        : fixture,
    );
    return listGroupAdditions({ ...stage, fixtures: withOpponent }, entry);
  },

  buildTable: (group) => ({
    kind: 'swiss',
    retired: findRetiredTeamIds(group),
    ...buildRankedTable(group, listByeResults(group)),
  }),
  listFinalPlaces: listTablePlaces,
  getRoundName: ({ round }) => ({ kind: 'round', round }),
};
