import { describe, expect, it } from 'vitest';
import { inTwos, range } from '@/core/tournament/lists';
import { getDestination, isContest } from '@/core/tournament/view/queries';
import { describeSides, organize } from '@/test/support/tournaments';

const listPlaces = (driver) => driver.playOut().view.divisions[0].ranking.map(({ place }) => place);

const listStageTeams = ({ view }, title) =>
  new Set(
    view.fixtures
      .filter(({ stageLabel }) => stageLabel?.title === title)
      .flatMap(({ sides }) => sides.flatMap(({ team }) => team?.name ?? [])),
  );

describe('gold and silver', () => {
  const playDay = () => organize('playoffs', 16, { options: { knockoutCount: 2 } }).playOut();

  it('take the first two and the last two of each group', () => {
    const driver = playDay();
    const topHalves = driver.view.tables.flatMap(({ lines }) =>
      lines.slice(0, 2).map(({ team }) => team.name),
    );
    expect(listStageTeams(driver, 'gold')).toEqual(new Set(topHalves));
    expect(listStageTeams(driver, 'silver').size).toBe(8);
  });

  it('are ranked in that order', () => {
    const driver = playDay();
    const { ranking } = driver.view.divisions[0];
    expect(new Set(ranking.slice(8).map(({ team }) => team.name))).toEqual(
      listStageTeams(driver, 'silver'),
    );
    expect(ranking.slice(8).map(({ place }) => place)).toEqual([9, 10, 11, 11, 13, 13, 13, 13]);
  });

  it('are named in the tables', () => {
    const [table] = playDay().view.tables;
    expect(table.lines.map((line) => getDestination(table, line).title)).toEqual([
      'gold',
      'gold',
      'silver',
      'silver',
    ]);
  });
});

describe('best thirds', () => {
  it('fill a knockout of three groups up to eight', () => {
    const { fixtures } = organize('playoffs', 12, { options: { bestThirds: true } }).view;
    const opening = fixtures.filter(({ isInBracket, round }) => isInBracket && round === 1);
    expect(
      opening.flatMap(({ sides }) => sides.filter(({ kind }) => kind !== 'place')),
    ).toMatchObject([
      { kind: 'best', place: 3 },
      { kind: 'best', place: 3 },
    ]);
  });

  it('are compared by share of wins where groups differ in size', () => {
    // The higher seed wins every match: the second of a group of two has won none of one, and that of a group of three one of two.
    const driver = organize('playoffs', 7, {
      options: { groupCount: 3, advancePerGroup: 1, bestThirds: true },
    });
    for (const fixture of driver.view.fixtures.filter(({ group }) => group !== undefined)) {
      const [first, second] = describeSides(fixture).split(' v ');
      driver.record(fixture.number, first < second ? '21-9 21-9' : '9-21 9-21');
    }
    expect(
      driver.view.fixtures
        .filter(({ state }) => state === 'ready')
        .map(describeSides)
        .join(),
    ).toContain('T6');
  });
});

it.each([
  [8, 12],
  [16, 32],
])('all places of %i teams take %i matches', (teamCount, matchCount) => {
  const driver = organize('singleElim', teamCount, { options: { allPlaces: true } });
  expect(driver.view.progress.total).toBe(matchCount);
  expect(listPlaces(driver)).toEqual(range(teamCount).map((index) => index + 1));
});

it('keeps the teams of a first group apart in a second group phase', () => {
  const { tables } = organize('playoffs', 16, { options: { secondGroupPhase: true } }).view;
  const describeGroup = ({ letter, pending }) =>
    `${letter}: ${pending.map((side) => side.letter + side.place).join(' ')}`;
  expect(tables.slice(4).map(describeGroup)).toEqual(['E: A1 C1 B2 D2', 'F: B1 D1 A2 C2']);
});

describe('double elimination with semi-finals', () => {
  const pairInOrder = (outcome, from, to) =>
    inTwos(range(to - from + 1).map((index) => outcome + (from + index)))
      .map((pair) => pair.join('-'))
      .join(' ');
  const TOUR_DRAWS = {
    16: `1-16 8-9 5-12 4-13 3-14 6-11 7-10 2-15 ${pairInOrder('W', 1, 12)} L7-L8 L5-L6 L3-L4 L1-L2
      W15-L10 W16-L9 W17-L12 W18-L11 W19-W20 W21-W22 W23-L14 W24-L13 W13-W25 W14-W26 W27-W28`,
    32: `1-32 16-17 9-24 8-25 5-28 12-21 13-20 4-29 3-30 14-19 11-22 6-27 7-26 10-23 15-18 2-31
      ${pairInOrder('W', 1, 16)} ${pairInOrder('L', 1, 16)} ${range(8)
        .map((index) => `W${25 + index}-L${24 - index}`)
        .join(' ')}
      ${pairInOrder('W', 17, 24)} ${pairInOrder('W', 33, 40)} W45-L42 W46-L41 W47-L44 W48-L43
      W41-W42 W43-W44 W49-W50 W51-W52 W55-L54 W56-L53 W53-W57 W54-W58 W59-W60`,
  };
  const organizeTour = (teamCount) =>
    organize('doubleElim', teamCount, { options: { semiFinals: true } });

  // Both draws are written out down to the seeds, so that match numbers play no part.
  function expandNotation(notation) {
    const matches = notation.split(/\s+/);
    const expand = (match) =>
      match
        .split('-')
        .map((side) =>
          /^\d/.test(side) ? `T${side}` : `${side[0]}(${expand(matches[side.slice(1) - 1])})`,
        )
        .sort()
        .join();
    return matches.map(expand).sort();
  }
  function expandFixtures({ fixtures }) {
    const expandSide = (side) =>
      side.team?.name ??
      `${side.kind[0].toUpperCase()}(${expand(fixtures.find(({ id }) => id === side.fixtureId))})`;
    const expand = ({ sides }) => sides.map(expandSide).sort().join();
    return fixtures.filter(isContest).map(expand).sort();
  }

  it.each([16, 32])('of %i teams is the draw of the beach tours', (teamCount) => {
    expect(expandFixtures(organizeTour(teamCount).view)).toEqual(
      expandNotation(TOUR_DRAWS[teamCount]),
    );
  });

  it('gives the places of the beach tours', () => {
    expect([...new Set(listPlaces(organizeTour(32)))]).toEqual([1, 2, 3, 5, 7, 9, 13, 17, 25]);
  });
});

it('passes a bye on when neither team of a knockout match appears', () => {
  const doubleDefault = { ending: 'doubleDefault', status: 'abandoned', ranking: null, sets: [] };
  expect(organize('singleElim', 4).record(1, '0-0', doubleDefault).win('T3').ranking[0]).toBe(
    '1 T3',
  );
});
