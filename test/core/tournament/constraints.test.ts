import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TOURNAMENT_FORMATS } from '@/core/schemas/tournament';
import { groupBy } from '@/core/tournament/lists';
import { createSeededRandom } from '@/core/tournament/random';
import { getTableKey, toTeamSource } from '@/core/tournament/sources';
import { filterFixtures } from '@/core/tournament/view/queries';
import { findBrokenRule } from '@/scripts/check/timetableFault';
import { anyOptions } from '@/test/support/anyEdit';
import {
  addDraftDivision,
  createDraft,
  describeSides,
  drawDraft,
  organize,
  START_DATE,
} from '@/test/support/tournaments';

const listTeamStarts = (driver, name) =>
  filterFixtures(driver.view.fixtures, { teamId: driver.team(name).id }).map(({ number }) =>
    driver.getStart(number),
  );

const organizeTwoDivisions = (settings) =>
  drawDraft(
    addDraftDivision(createDraft('playoffs', 16, { courts: 4, ...settings }), 'W', {
      format: 'playoffs',
      teamCount: 12,
    }),
  );

describe('two divisions', () => {
  it('share the courts in one timetable, also with matches of different lengths', () => {
    const driver = organizeTwoDivisions();
    driver.edit({
      type: 'editStage',
      stageId: driver.division.stages[0].id,
      fields: { matchMinutes: 35 },
    });
    expect(findBrokenRule(driver.tournament)).toBeNull();
  });

  it('can each be kept to some courts', () => {
    const driver = organizeTwoDivisions();
    driver.edit({
      type: 'editDivision',
      divisionId: driver.division.id,
      fields: { courtIds: [driver.court(3).id, driver.court(4).id] },
    });
    const courts = driver.view.fixtures
      .filter(({ divisionId }) => divisionId === driver.division.id)
      .map(({ court }) => court);
    expect(new Set(courts)).toEqual(new Set([3, 4]));
  });

  it('can keep each group on one court', () => {
    const { fixtures } = organizeTwoDivisions({ planning: { groupsKeepCourts: true } }).view;
    const groups = [
      ...groupBy(
        fixtures.filter(({ leg }) => leg),
        getTableKey,
      ).values(),
    ];
    expect(groups.map((group) => new Set(group.map(({ court }) => court)).size)).toEqual([
      1, 1, 1, 1, 1, 1, 1,
    ]);
  });

  it('are ranked apart', () => {
    expect(
      organizeTwoDivisions()
        .playOut()
        .view.divisions.map(({ ranking }) => ranking.length),
    ).toEqual([16, 12]);
  });
});

it('starts nothing in a break, and only on the courts that a window opens', () => {
  const driver = organize('roundRobin', 4);
  const windows = [
    { date: START_DATE, firstStart: '11:00', lastStart: '12:00', courtIds: null },
    { date: START_DATE, firstStart: '13:30', lastStart: '18:00', courtIds: [driver.court(2).id] },
  ];
  driver.edit({ type: 'setWindows', windows });
  expect(
    driver.view.fixtures.map(({ number, court }) => `${driver.getStart(number)} ${court}`),
  ).toEqual(['11:00 1', '11:00 2', '11:50 1', '11:50 2', '13:30 2', '14:20 2']);
});

it('keeps a team off court while it is unavailable, on the window’s grid', () => {
  const driver = organize('roundRobin', 4);
  driver.edit({
    type: 'editTeam',
    teamId: driver.team('T1').id,
    fields: { unavailable: [{ date: null, from: null, until: '10:00' }] },
  });
  expect(listTeamStarts(driver, 'T1')).toEqual(['10:40', '11:30', '12:20']);
});

it('plays all the matches of a team before it has to leave', () => {
  const driver = organize('roundRobin', 6);
  driver.edit({
    type: 'editTeam',
    teamId: driver.team('T3').id,
    fields: { unavailable: [{ date: null, from: '13:10', until: null }] },
  });
  driver.edit({ type: 'setWindows', windows: driver.tournament.windows.slice(0, 1) });
  expect(listTeamStarts(driver, 'T3')).toEqual(['09:00', '09:50', '10:40', '11:30', '12:20']);
});

it.each(['roundRobin', 'singleElim'])(
  'leaves the least rest between the rounds of a %s',
  (format) => {
    expect(organize(format, 4, { planning: { restMinutes: 20 } }).getStart(3)).toBe('10:40');
  },
);

describe('duty', () => {
  const planning = { hasDuty: true };
  const describeDuty = ({ duty }) =>
    duty?.team?.name ?? (duty ? `${duty.kind} ${duty.number}` : null);

  it.each([
    [3, '1-3 (2), 2-3 (1), 1-2 (3)'],
    [4, '1-3 (2), 2-4 (1), 1-4 (3), 2-3 (1), 3-4 (2), 1-2 (4)'],
    [5, '2-5 (3), 1-4 (2), 3-5 (1), 2-4 (5), 1-3 (4), 4-5 (1), 2-3 (4), 1-5 (2), 3-4 (5), 1-2 (3)'],
  ])('follows the usual order for %i teams on one court', (teamCount, expected) => {
    const { fixtures } = organize('roundRobin', teamCount, { courts: 1, planning }).view;
    const order = fixtures.map(
      (fixture) =>
        `${describeSides(fixture).split(' v ').sort().join('-')} (${describeDuty(fixture)})`,
    );
    expect(order.join(', ').replaceAll('T', '')).toBe(expected);
  });

  it('is shared evenly', () => {
    const { fixtures } = organize('roundRobin', 9, { planning }).view;
    expect([...groupBy(fixtures, describeDuty).values()].map(({ length }) => length)).toEqual(
      Array(9).fill(4),
    );
  });

  it('falls to the loser of the court’s previous match in a knockout', () => {
    const { fixtures } = organize('singleElim', 8, { courts: 1, planning }).view;
    expect(fixtures.slice(1).map(describeDuty)).toEqual(
      [1, 2, 3, 4, 5, 6].map((number) => `loser ${number}`),
    );
  });

  it('stays empty if nobody is idle', () => {
    expect(
      new Set(organize('roundRobin', 4, { planning }).view.fixtures.map(describeDuty)),
    ).toEqual(new Set([null]));
  });

  it('never delays a fixture', () => {
    const listTimes = (settings) =>
      organizeTwoDivisions(settings).view.fixtures.map(({ time }) => time);
    expect(listTimes({ planning })).toEqual(listTimes());
  });

  it('that the organizer chose survives planning', () => {
    const driver = organize('roundRobin', 6, { courts: 1, planning }).win('T1');
    const { id: fixtureId, duty, sides } = driver.match(2);
    const team = driver.division.teams.find(
      ({ id }) => ![duty, ...sides].some((side) => side.team.id === id),
    );
    driver.edit({ type: 'setDuty', fixtureId, duty: toTeamSource(team.id) }).runLate(10);
    expect(describeDuty(driver.match(2))).toBe(team.name);
  });

  it('never falls to a team that plays, referees or is unavailable at that time, whatever the results', () => {
    const anyFormat = fc.constantFrom(
      ...TOURNAMENT_FORMATS.filter((format) => format !== 'custom'),
    );
    const anySettings = fc.record({
      courts: fc.integer({ min: 1, max: 5 }),
      options: anyOptions,
      planning: fc.record({ hasDuty: fc.constant(true), groupsKeepCourts: fc.boolean() }),
    });
    fc.assert(
      fc.property(
        anyFormat,
        fc.integer({ min: 6, max: 18 }),
        anySettings,
        fc.nat(),
        (format, teamCount, settings, seed) => {
          const driver = organize(format, teamCount, settings);
          const unavailable = [{ date: START_DATE, from: '12:20', until: '14:00' }];
          driver.edit({ type: 'editTeam', teamId: driver.team('T2').id, fields: { unavailable } });
          const played = driver
            .playOut(createSeededRandom(seed))
            .view.fixtures.filter(({ state }) => state === 'finished');
          const engagements = played.flatMap(({ sides, duty, time }) =>
            [...sides, duty ?? []].flat().map(({ team }) => `${team.name} ${time}`),
          );
          expect(engagements.length).toBe(new Set(engagements).size);
          const ownDuties = played
            .filter((fixture) => describeDuty(fixture) === 'T2')
            .map(({ time }) => time);
          expect(
            ownDuties.filter(
              (time) => driver.toInstant('12:20') <= time && time < driver.toInstant('14:00'),
            ),
          ).toEqual([]);
        },
      ),
      { numRuns: 60 },
    );
  });
});
