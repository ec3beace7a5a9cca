import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getClockTime, getDayInZone, getWeekday } from '@/core/tournament/clock';
import { range, sum } from '@/core/tournament/lists';
import { suggestSlots } from '@/core/tournament/timetable/freeSlots';
import { filterFixtures, isUnplaced } from '@/core/tournament/view/queries';
import { createDraft, describeSides, drawDraft, editDraft } from '@/test/support/tournaments';

const ZONE = 'Europe/Berlin';
const TUESDAYS = {
  firstDate: '2027-01-04',
  lastDate: '2027-12-31',
  weekdays: [2],
  skippedDates: [],
  firstStart: '19:00',
  lastStart: '19:50',
  usesHomeHalls: false,
};

function createSeasonDraft(
  teamCount,
  { format = 'roundRobin', legs = 2, courts = Math.ceil(teamCount / 4), ...season } = {},
) {
  return editDraft(createDraft(format, teamCount, { courts, options: { legs, groupCount: 1 } }), {
    type: 'setSeason',
    season: { ...TUESDAYS, ...season },
  });
}

const organizeSeason = (...draft) => drawDraft(createSeasonDraft(...draft));
const getDate = ({ time }) => getDayInZone(time, ZONE);
const listDates = ({ view }) => [...new Set(view.fixtures.map(getDate))];

const listTeamFixtures = ({ division, view }) =>
  division.teams.map(({ id }) => ({ id, fixtures: filterFixtures(view.fixtures, { teamId: id }) }));

/** For each team, as 'HAHHA' in order of play. */
const listVenues = (driver) =>
  listTeamFixtures(driver).map(({ id, fixtures }) =>
    fixtures.map(({ sides }) => (sides[0].team.id === id ? 'H' : 'A')).join(''),
  );

const countBreaks = (venues) =>
  sum(venues.map((sequence) => sequence.match(/H(?=H)|A(?=A)/g)?.length ?? 0));
const getSpread = (counts) => Math.max(...counts) - Math.min(...counts);

describe.each(range(21).slice(3))('a season of %i teams', (teamCount) => {
  const isEven = teamCount % 2 === 0;
  const seasons = new Map();
  const getSeason = (legs) =>
    seasons.get(legs) ??
    seasons.set(legs, organizeSeason(teamCount, { legs, lastDate: '2028-03-31' })).get(legs);

  it('has every pairing once a leg', () => {
    const pairings = getSeason(3).view.fixtures.map(
      (fixture) => `${fixture.leg} ${describeSides(fixture).split(' v ').sort()}`,
    );
    expect([pairings.length, new Set(pairings).size]).toEqual(
      Array(2).fill((3 * teamCount * (teamCount - 1)) / 2),
    );
  });

  it('gives home counts that differ by one at most', () => {
    const spreads = [1, 2, 3].map((legs) =>
      getSpread(listVenues(getSeason(legs)).map((sequence) => sequence.split('H').length)),
    );
    expect(Math.max(...spreads)).toBeLessThanOrEqual(1);
  });

  it('has the fewest breaks', () => {
    const expected = isEven ? [teamCount - 2, 3 * teamCount - 6] : [0, teamCount];
    expect([1, 2].map((legs) => countBreaks(listVenues(getSeason(legs))))).toEqual(expected);
  });

  it.runIf(teamCount > 4)('gives no team three home or away matches in a row', () => {
    expect(listVenues(getSeason(3)).filter((sequence) => /HHH|AAA/.test(sequence))).toEqual([]);
  });

  it('gives late starts that differ by two at most', () => {
    const lateCounts = listTeamFixtures(getSeason(2)).map(
      ({ fixtures }) => fixtures.filter(({ time }) => time.includes(':50:')).length,
    );
    expect(getSpread(lateCounts)).toBeLessThanOrEqual(2);
  });
});

it('skips holidays, and keeps its time of day across a clock change', () => {
  const driver = organizeSeason(8, { skippedDates: ['2027-02-09', '2027-03-30'] });
  const dates = listDates(driver);
  expect([dates.length, dates.at(-1), dates.includes('2027-02-09')]).toEqual([
    14,
    '2027-04-20',
    false,
  ]);
  expect(new Set(driver.view.fixtures.map(({ time }) => getClockTime(time, ZONE)))).toEqual(
    new Set(['19:00', '19:50']),
  );
});

it('lets a team play twice a date if the organizer allows it', () => {
  const driver = organizeSeason(4, { courts: 2 });
  const dateCounts = [
    listDates(driver).length,
    listDates(driver.edit({ type: 'editPlanning', fields: { matchesPerDate: 2 } })).length,
  ];
  expect(dateCounts).toEqual([6, 3]);
});

it('plays each round of its playoffs on a date of its own', () => {
  expect(listDates(organizeSeason(4, { format: 'playoffs', legs: 1, courts: 4 }))).toHaveLength(5);
});

describe('with home halls', () => {
  function organizeHalls() {
    const draft = createSeasonDraft(6, { usesHomeHalls: true });
    const edits = draft.divisions[0].teams.flatMap(({ id, name }, index) => {
      const court = { id: randomUUID(), name: `${name} hall`, address: '' };
      const home = { courtId: court.id, weekday: 1 + (index % 3), time: `${18 + (index % 2)}:30` };
      return [
        { type: 'addCourt', court },
        { type: 'editTeam', teamId: id, fields: { home } },
      ];
    });
    return drawDraft(editDraft(draft, ...edits));
  }

  it('each match is at its home team’s court, weekday and time', () => {
    const driver = organizeHalls();
    for (const fixture of driver.view.fixtures) {
      const place = {
        courtId: driver.court(fixture.court).id,
        weekday: getWeekday(getDate(fixture)),
        time: getClockTime(fixture.time, ZONE),
      };
      expect(place).toEqual(driver.team(fixture.sides[0].team.name).home);
    }
  });

  it('a round is a week', () => {
    const { fixtures } = organizeHalls().view;
    const getWeek = ({ time }) =>
      Math.ceil((Date.parse(time) - Date.parse(TUESDAYS.firstDate)) / (7 * 86_400_000));
    expect(fixtures.map(getWeek)).toEqual(fixtures.map(({ round }) => round));
  });
});

describe('a postponement', () => {
  it('is offered the first evenings on which both teams are free', () => {
    const driver = organizeSeason(4, { legs: 1, courts: 2 });
    const fixture = driver.match(1);
    const slots = suggestSlots(driver.tournament, driver.view, fixture, {
      after: driver.toInstant('23:00', '2027-01-05'),
      count: 3,
    });
    expect(slots.map((slot) => `${getDate(slot)} ${getClockTime(slot.time, ZONE)}`)).toEqual([
      '2027-01-26 19:00',
      '2027-01-26 19:50',
      '2027-02-02 19:00',
    ]);
  });

  it('to no date is not undone by planning', () => {
    const driver = organizeSeason(4);
    driver.edit(
      { type: 'rescheduleFixture', fixtureId: driver.match(1).id, slot: null },
      { type: 'closeGaps' },
    );
    expect(driver.view.fixtures.filter(isUnplaced).map(({ number }) => number)).toEqual([1]);
  });

  it('of a whole evening keeps its times of day on the new date', () => {
    const driver = organizeSeason(4).edit({
      type: 'postponeDate',
      date: '2027-01-05',
      toDate: '2027-04-08',
    });
    expect(
      [1, 2].map((number) => `${getDate(driver.match(number))} ${driver.getStart(number)}`),
    ).toEqual(['2027-04-08 19:00', '2027-04-08 19:50']);
  });
});
