import { describe, expect, it } from 'vitest';
import { canEndInDraw } from '@/core/match/draws';
import { PRESETS } from '@/core/match/presets';
import { buildFormatCard } from '@/core/tournament/templates/card';
import { drawQualifiers } from '@/core/tournament/templates/qualifiers';
import { groupBy, inTwos, range } from '@/core/tournament/lists';
import { createSeededRandom } from '@/core/tournament/random';
import { getFittedOptions, getOptionChoices } from '@/core/tournament/templates/options';
import { filterFixtures } from '@/core/tournament/view/queries';
import { areUsualTotals, getFixtureMatchFormat } from '@/core/tournament/matchSetup';
import { createDraft, organize, describeSides } from '@/test/support/tournaments';

const tablesOf = (driver) =>
  driver.view.tables.map(({ lines }) => lines.map(({ team }) => team.name).join(' '));
const placesOf = (driver) => driver.playOut().view.divisions[0].ranking.map(({ place }) => place);
const label = (source) => (source.kind === 'bye' ? '-' : 'ABCD'[source.group] + source.place);
const listOpeningPairs = ({ division }) =>
  division.stages
    .slice(1)
    .flatMap(({ entries: [lines] }) => inTwos(lines))
    .map((sides) => sides.map(label).join(' '))
    .sort();
const drawFirstPlaces = (groupCount, advancing) =>
  drawQualifiers({ stageId: '', groupCount, places: range(advancing).map((index) => index + 1) });

describe('groups', () => {
  it('are filled in a snake', () => {
    const driver = organize('groups', 16);
    expect(tablesOf(driver).slice(0, 2)).toEqual(['T1 T8 T9 T16', 'T2 T7 T10 T15']);
  });

  it('rank across groups by place, then by ratios', () => {
    const driver = organize('groups', 4).record(1, '21-19 19-21 15-10').record(2, '21-19 21-19');
    expect(driver.ranking).toEqual(['1 T2', '2 T1', '3 T4', '4 T3']);
  });
});

describe('a knockout of qualifiers', () => {
  it('gives byes by place, then group, and has higher places meet lower', () => {
    expect(drawFirstPlaces(3, 2).map(label).join(' ')).toBe('A1 - C2 B2 B1 - C1 A2');
    expect(drawFirstPlaces(2, 4).map(label).join(' ')).toBe('A1 B4 B2 A3 B1 A4 A2 B3');
  });

  it.each([2, 3, 5, 6, 7, 12, 51, 128])(
    'spreads %i groups evenly over every part of the draw',
    (groups) => {
      for (let advancing = 1; advancing <= Math.min(9, 256 / groups); advancing++) {
        const field = drawFirstPlaces(groups, advancing);
        for (let size = 2; size <= field.length; size *= 2) {
          const gaps = [...groupBy(field, (_, line) => Math.floor(line / size)).values()].map(
            (part) => {
              const counts = range(groups).map(
                (own) => part.filter(({ group }) => group === own).length,
              );
              return Math.max(...counts) - Math.min(...counts);
            },
          );
          expect(Math.max(...gaps)).toBeLessThanOrEqual(1);
        }
        const byes = inTwos(field)
          .filter(([, other]) => other?.kind === 'bye')
          .map(([{ place, group }]) => (place - 1) * groups + group);
        expect(byes.sort((a, b) => a - b)).toEqual(range(field.length - groups * advancing));
      }
    },
  );
});

describe('single elimination', () => {
  it('ranks eight teams 1, 2, 3, 4, 5, 5, 5, 5 with a match for third place', () => {
    const options = { thirdPlace: true };
    expect(placesOf(organize('singleElim', 8, { options }))).toEqual([1, 2, 3, 4, 5, 5, 5, 5]);
    expect(placesOf(organize('singleElim', 6))).toEqual([1, 2, 3, 3, 5, 5]);
  });

  it('has no match for third place without two played semifinals', () => {
    const driver = organize('singleElim', 3, { options: { thirdPlace: true } });
    expect(driver.view.progress.total).toBe(2);
    expect(getOptionChoices(driver.division).thirdPlace).toBe(false);
  });

  it('keeps seeds 1 and 2 apart until the final', () => {
    expect(organize('singleElim', 8).win('T1', 'T2', 'T3', 'T4', 'T1', 'T2').sides(7)).toBe(
      'T1 v T2',
    );
  });
});

describe('double elimination', () => {
  it.each([3, 5, 8, 13, 32])('takes 2n−2 matches for %i teams', (teams) => {
    expect(organize('doubleElim', teams).view.progress.total).toBe(2 * teams - 2);
  });

  it('shares places between teams that go out in the same round', () => {
    expect(placesOf(organize('doubleElim', 8))).toEqual([1, 2, 3, 4, 5, 5, 7, 7]);
  });

  it.each([
    [8, 3],
    [16, 4],
    [32, 5],
  ])('lets no two of %i teams meet again before losers’ round %i', (teams, earliest) => {
    for (const seed of range(20)) {
      const { fixtures } = organize('doubleElim', teams).playOut(createSeededRandom(seed)).view;
      const early = fixtures
        .filter(
          ({ section, round }) =>
            section === 'winners' || (section === 'losers' && round < earliest),
        )
        .map((fixture) => describeSides(fixture).split(' v ').sort().join());
      expect(new Set(early).size).toBe(early.length);
    }
  });

  it('plays a second final only if the unbeaten team loses the first', () => {
    const toFinal = () =>
      organize('doubleElim', 3, { options: { secondFinal: true } }).win('T2', 'T1', 'T2');
    expect(toFinal().win('T1').match(5).state).toBe('notNeeded');
    expect(toFinal().win('T1').ranking).toEqual(['1 T1', '2 T2', '3 T3']);
    expect(toFinal().win('T2').view).toMatchObject({
      status: 'running',
      progress: { played: 4, total: 5 },
    });
    expect(toFinal().win('T2', 'T1').ranking).toEqual(['1 T1', '2 T2', '3 T3']);
  });
});

describe('crossover', () => {
  it('crosses places in tiers of two, with a bye for a missing opponent', () => {
    expect(listOpeningPairs(organize('crossover', 7))).toEqual(['A1 B2', 'A3 B4', 'B1 A2', 'B3 -']);
    const fourGroups = organize('crossover', 8, { options: { groupCount: 4 } });
    expect(listOpeningPairs(fourGroups)).toEqual(['A1 B2', 'B1 A2', 'C1 D2', 'D1 C2']);
  });

  it.each([4, 5, 7, 10, 13, 16, 19])('gives each of %i teams a place of its own', (teams) => {
    expect(placesOf(organize('crossover', teams))).toEqual(range(teams).map((index) => index + 1));
  });
});

describe('modified pools', () => {
  it('decide a pool of four by its matches, not by ratios', () => {
    const driver = organize('modifiedPool', 8);
    const pool = () => driver.view.fixtures.filter(({ group }) => group === 0);
    expect(pool().slice(0, 2).map(describeSides).sort()).toEqual(['T1 v T8', 'T4 v T5']);
    driver.win('T1', 'T5');
    pool()
      .slice(2)
      .forEach(({ number }) => driver.record(number, '21-0 21-0'));
    expect(tablesOf(driver)[0]).toBe('T1 T5 T8 T4');
  });

  it('have 2 play 3 in a pool of three, and the winner play 1', () => {
    const driver = organize('modifiedPool', 6).win('T5', 'T5');
    const pool = filterFixtures(driver.view.fixtures).filter(({ group }) => group === 0);
    expect(pool.map(describeSides)).toEqual(['T4 v T5', 'T1 v T5']);
    expect(tablesOf(driver)[0]).toBe('T5 T1 T4');
  });

  it('have no first-round rematch, however many pools there are', () => {
    const opening = range(63).flatMap((extra) => inTwos(drawFirstPlaces(2 + extra, 3)));
    expect(opening.filter(([one, other]) => one.group === other.group)).toEqual([]);
  });
});

describe('side-out qualification', () => {
  it('seeds the knockout from each heat’s own ranking', () => {
    const driver = organize('sideOutQualification', 7);
    expect([driver.sides(1), driver.sides(2)]).toEqual(['T1 v T4 v T5', 'T2 v T3 v T6 v T7']);
    driver.record(1, '9-15-9', { ranking: [1, 2, 0] }).record(2, '15-3-8-2');
    expect([driver.sides(3), driver.sides(4)]).toEqual(['T4 v T6', 'T2 v T5']);
    expect(driver.view.tables[0].lines.map(({ pointsWon }) => pointsWon)).toEqual([15, 9, 9]);
  });

  it('runs a heat without a pair that has withdrawn', () => {
    const driver = organize('sideOutQualification', 4).withdraw('T1').record(1, '0-15-4');
    expect(tablesOf(driver)).toEqual(['T3 T4 T2 T1']);
  });
});

describe('a format’s card', () => {
  function buildCard(format, teams, settings?) {
    const draft = createDraft('custom', teams, settings);
    return buildFormatCard(draft, draft.divisions[0], format);
  }

  it('gives the matches, the fewest for a team and the finishing time', () => {
    expect(buildCard('roundRobin', 6).value).toEqual({
      matches: 15,
      heats: 0,
      fewest: 5,
      endsAt: '2027-06-05T13:40:00.000Z',
      secondFinal: false,
      dateCount: 1,
      unplacedCount: 0,
    });
    expect(buildCard('singleElim', 5).value).toMatchObject({ matches: 4, fewest: 1 });
    expect(buildCard('doubleElim', 3).value).toMatchObject({ matches: 4, fewest: 2 });
    expect(buildCard('crossover', 7).value).toMatchObject({ matches: 15, fewest: 3 });
    expect(buildCard('modifiedPool', 8).value).toMatchObject({ matches: 13, fewest: 2 });
  });

  it.each([
    ['modifiedPool', 8, { discipline: 'indoor' }, { code: 'beachOnly' }],
    ['modifiedPool', 5, {}, { code: 'tooFewTeams', count: 6 }],
    ['roundRobin', 101, {}, { code: 'tooManyFixtures', count: 5050, limit: 5000 }],
  ])('says why %s does not fit %i teams with %o', (format, teams, settings, refusal) => {
    expect(buildCard(format, teams, settings).error).toEqual(refusal);
  });
});

it('brings options within what the format allows for the teams', () => {
  const options = { groupCount: 3, advancePerGroup: 9 };
  expect(getFittedOptions(createDraft('crossover', 12, { options }).divisions[0]).groupCount).toBe(
    2,
  );
  expect(getFittedOptions(createDraft('playoffs', 5, { options }).divisions[0])).toMatchObject({
    groupCount: 2,
    advancePerGroup: 2,
  });
});

describe('a match format', () => {
  const stage = { matchFormat: PRESETS.beachSingleSet };
  const listSetsToWin = ({ tournament, view }) =>
    view.fixtures.map((fixture) => getFixtureMatchFormat(tournament, fixture).setsToWin).join('');

  it('can be set for one stage', () => {
    const driver = organize('playoffs', 6, { stage });
    driver.edit({
      type: 'editStage',
      stageId: driver.division.stages[1].id,
      fields: { matchFormat: PRESETS.beach },
    });
    expect(listSetsToWin(driver)).toBe('111111222');
  });

  it('can be set for the last four of a bracket', () => {
    expect(
      listSetsToWin(
        organize('singleElim', 8, { stage: { ...stage, finalsMatchFormat: PRESETS.beach } }),
      ),
    ).toBe('1111222');
  });

  it('allows a draw in groups, and none in the knockout after them', () => {
    const { tournament, view } = organize('playoffs', 6, {
      stage: { matchFormat: { ...PRESETS.beach, fixedSets: 2 } },
    });
    const allowsDraw = (fixture) => canEndInDraw(getFixtureMatchFormat(tournament, fixture));
    expect([view.fixtures[0], view.fixtures.at(-1)].map(allowsDraw)).toEqual([true, false]);
  });
});

it.each([
  [[15, 9, 4], true],
  [[12, 9, 4], false],
  [[15, 15, 4], false],
  [[15, 91, 4], false],
])('totals of %j in a heat to 15 are usual: %s', (totals, usual) => {
  expect(areUsualTotals(totals, 15)).toBe(usual);
});

it('fits the largest schedule in a phone’s 2 MB storage key', () => {
  expect(
    JSON.stringify(organize('roundRobin', 100, { courts: 64, dayCount: 8 }).tournament).length,
  ).toBeLessThan(1_800_000);
});
