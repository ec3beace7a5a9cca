import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { findRemedies, listOverflow } from '@/core/tournament/commands/remedies';
import { groupBy } from '@/core/tournament/lists';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { listFreeCourts } from '@/core/tournament/timetable/freeSlots';
import { createWindow, setFirstStart } from '@/core/tournament/timetable/windows';
import { isUnplayed } from '@/core/tournament/view/queries';
import { describeSides, organize, START_DATE } from '@/test/support/tournaments';

const SCORE = '21-9 21-9';
const CLOSE_GAPS = { type: 'closeGaps' };

const listUnplayed = ({ view }) => view.fixtures.filter(isUnplayed);
const listStarts = (driver) => listUnplayed(driver).map(({ number }) => driver.getStart(number));
const listSlotSizes = (driver) =>
  [...groupBy(listUnplayed(driver), ({ time }) => time).values()].map(({ length }) => length);
const getNumbers = ({ view }) =>
  Object.fromEntries(view.fixtures.map((fixture) => [describeSides(fixture), fixture.number]));
const closeCourt = (driver, number) =>
  driver.edit({ type: 'closeCourt', courtId: driver.court(number).id });
const addCourt = (driver) =>
  driver.edit({ type: 'addCourt', court: { id: randomUUID(), name: '', address: '' } });
const lock = (driver) => driver.edit({ type: 'lockSchedule', formats: [driver.division.format] });

describe('running late', () => {
  it('shifts what is unplayed, also in a locked schedule', () => {
    const driver = lock(organize('singleElim', 4)).win('T1').begin(2).runLate(15);
    expect([1, 2, 3].map((number) => driver.getStart(number))).toEqual(['09:00', '09:00', '10:05']);
  });

  it('shifts only that day', () => {
    const driver = organize('roundRobin', 4, { lastStart: '10:00' }).runLate(20);
    expect(listStarts(driver)).toEqual(['09:20', '09:20', '10:10', '10:10', '09:00', '09:00']);
  });

  it('can start from a time', () => {
    const driver = organize('roundRobin', 3);
    driver.edit({
      type: 'runLate',
      date: START_DATE,
      minutes: 20,
      from: driver.toInstant('09:30'),
    });
    expect(listStarts(driver)).toEqual(['09:00', '10:10', '11:00']);
  });

  it('on one court postpones the other courts only as far as their teams need', () => {
    const driver = organize('singleElim', 4);
    driver.edit({ type: 'runLate', date: START_DATE, minutes: 10, courtId: driver.court(2).id });
    expect(listStarts(driver)).toEqual(['09:00', '09:10', '10:00']);
  });

  it('also shifts a match that was placed by hand', () => {
    expect(organize('singleElim', 4).place(3, '15:00').runLate(15).getStart(3)).toBe('15:15');
  });

  it('is followed by the matches of a team whose withdrawal is taken back', () => {
    const expected = organize('roundRobin', 6).runLate(20);
    const driver = organize('roundRobin', 6).withdraw('T3').runLate(20).reinstate('T3');
    expect(listStarts(driver)).toEqual(listStarts(expected));
    expect(driver.clashes).toEqual([]);
  });

  it('is kept when a court is closed', () => {
    const driver = organize('roundRobin', 10, { courts: 3 });
    driver
      .record(1, SCORE)
      .record(2, SCORE)
      .record(3, SCORE)
      .runLate(20)
      .setClock('10:10')
      .begin(4, 5, 6);
    expect(listStarts(closeCourt(driver, 3))[0]).toBe('11:00');
    expect(driver.clashes).toEqual([]);
  });

  it('is kept when the gaps are closed', () => {
    expect(listStarts(organize('roundRobin', 3).runLate(20).edit(CLOSE_GAPS))).toEqual([
      '09:20',
      '10:10',
      '11:00',
    ]);
  });
});

describe('closing the first of three courts', () => {
  const playFirstMatch = () => organize('roundRobin', 8, { courts: 3 }).record(1, SCORE);

  it('leaves its played match there, and moves the rest', () => {
    const { fixtures } = closeCourt(playFirstMatch().place(28, '19:00', 1), 1).view;
    expect(fixtures.filter(({ court }) => court === 1).map(({ number }) => number)).toEqual([1]);
  });

  it('moves no match earlier', () => {
    const driver = playFirstMatch();
    const { moved } = driver.preview({ type: 'closeCourt', courtId: driver.court(1).id }).changes;
    expect(moved.length).toBeGreaterThan(0);
    expect(moved.filter(({ before, after }) => after.time < before.time)).toEqual([]);
  });

  it('is what removing it does, once it has been played on', () => {
    const driver = playFirstMatch();
    expect(
      driver.edit({ type: 'removeCourt', courtId: driver.court(1).id }).court(1).isClosed,
    ).toBe(true);
  });
});

it('refuses to close the last open court', () => {
  expect(() => closeCourt(organize('roundRobin', 4, { courts: 1 }), 1)).toThrow('noCourts');
});

it('never gives a new court the number of a removed one', () => {
  const driver = organize('roundRobin', 4);
  addCourt(driver.edit({ type: 'removeCourt', courtId: driver.court(2).id }));
  expect(driver.tournament.courts.map(({ number }) => number)).toEqual([1, 3]);
});

describe.each([
  ['a withdrawal', (driver) => driver.withdraw('T8')],
  ['an early no-show', (driver) => driver.record(10, '21-0 21-0', { ending: 'default' })],
])('after %s', (_, disrupt) => {
  const disruptDay = () =>
    disrupt(
      organize('roundRobin', 8, { courts: 3 }).record(1, SCORE).record(2, SCORE).record(3, SCORE),
    );

  it.each([
    ['closing the gaps', 3, (driver) => driver.edit(CLOSE_GAPS)],
    ['closing a court', 2, (driver) => closeCourt(driver, 2)],
  ])('%s leaves no court idle and changes no number', (_, courtCount, replan) => {
    const driver = disruptDay();
    const expectedNumbers = getNumbers(driver);
    replan(driver);
    expect(listSlotSizes(driver)).toHaveLength(Math.ceil(listUnplayed(driver).length / courtCount));
    expect(getNumbers(driver)).toEqual(expectedNumbers);
  });
});

describe('closing the gaps', () => {
  it('moves nothing into the past', () => {
    const driver = organize('singleElim', 4, { courts: 1 }).win('T1').withdraw('T3');
    const starts = ['10:05', '09:45'].map((time) =>
      driver.setClock(time).edit(CLOSE_GAPS).getStart(3),
    );
    expect(starts).toEqual(['10:40', '09:50']);
  });

  it('leaves a match that was placed by hand', () => {
    expect(organize('singleElim', 4).place(3, '15:00').edit(CLOSE_GAPS).getStart(3)).toBe('15:00');
  });

  it('uses a court that was added during play', () => {
    const driver = addCourt(organize('roundRobin', 8).win('T1'));
    expect([listSlotSizes(driver).length, listSlotSizes(driver.edit(CLOSE_GAPS)).length]).toEqual([
      14, 10,
    ]);
  });

  it('is not held up by a match that was played in advance', () => {
    expect(listStarts(organize('roundRobin', 6).record(15, SCORE).edit(CLOSE_GAPS))[0]).toBe(
      '09:00',
    );
  });

  it('moves no match onto a court whose live match started late', () => {
    const driver = organize('singleElim', 4, { courts: 1 })
      .setClock('09:20')
      .begin(1)
      .withdraw('T3');
    expect(listStarts(driver.edit(CLOSE_GAPS))[0]).toBe('10:40');
  });

  it.each([
    'roundRobin',
    'playoffs',
    'singleElim',
    'doubleElim',
    'swiss',
    'crossover',
    'modifiedPool',
  ])('leaves the played and live matches of a %s in place', (format) => {
    const driver = organize(format, 10).record(1, SCORE).record(2, SCORE).begin(3);
    const listBegun = () => [1, 2, 3].map((number) => driver.match(number));
    const expected = listBegun();
    addCourt(driver).edit(CLOSE_GAPS);
    expect(listBegun()).toEqual(expected);
    expect(driver.clashes).toEqual([]);
  });
});

describe('a start at 20:30 with the default last start', () => {
  const startLate = () =>
    organize('roundRobin', 6, {
      dayCount: 1,
      courts: 3,
      ...setFirstStart(createWindow(START_DATE), '20:30'),
    });

  it('plans nothing into the night', () => {
    const driver = startLate();
    expect([...new Set(listStarts(driver))]).toEqual(['20:30', '21:20', null]);
    expect(listOverflow(driver.view.fixtures)).toHaveLength(9);
  });

  it('says what would help', () => {
    const driver = startLate();
    expect(findRemedies(driver.tournament, driver.context)).toMatchObject([
      { kind: 'laterLastStart', lastStart: '23:50' },
      { kind: 'moreDates', lastDate: '2027-06-07' },
    ]);
  });
});

it('offers only remedies that make every fixture fit', () => {
  const driver = organize('roundRobin', 8, { dayCount: 1, lastStart: '18:00' });
  const remedies = findRemedies(driver.tournament, driver.context);
  expect(remedies.map(({ kind }) => kind)).toEqual([
    'laterLastStart',
    'moreDates',
    'moreCourts',
    'shorterMatches',
  ]);
  expect(
    remedies.flatMap(({ edits }) => listOverflow(driver.preview(...edits).view.fixtures)),
  ).toEqual([]);
});

describe('a clash', () => {
  const listClashes = (driver, number) =>
    findClashes(driver.tournament, driver.view).get(driver.match(number).id);

  it('shows on both fixtures that share a court, until one is over', () => {
    const driver = organize('singleElim', 4).place(2, '09:00', 1);
    expect(driver.clashes).toEqual([
      { kind: 'court', number: 1 },
      { kind: 'court', number: 2 },
    ]);
    expect(driver.win('T1').clashes).toEqual([]);
  });

  it('names a team whose matches overlap', () => {
    expect(listClashes(organize('roundRobin', 3).place(2, '09:49', 2), 2)).toEqual([
      { kind: 'team', team: 'T1', number: 1 },
    ]);
  });

  it('names a team that lacks its rest', () => {
    const driver = organize('roundRobin', 3, { planning: { restMinutes: 20 } }).place(2, '10:00');
    expect(listClashes(driver, 2)).toMatchObject([{ kind: 'rest', number: 1 }]);
  });

  it('names the source that a fixture would precede', () => {
    expect(listClashes(organize('singleElim', 3).place(2, '07:00'), 2)).toEqual([
      { kind: 'order', number: 1 },
    ]);
  });
});

describe('a locked schedule', () => {
  const createLocked = () => lock(organize('singleElim', 4, { courts: 3 }));

  it('refuses a move in the planner', () => {
    expect(() => createLocked().place(1, '09:00', 3)).toThrow('locked');
  });

  it('refuses another format', () => {
    const driver = createLocked();
    expect(
      driver.tryEdits({ type: 'setFormat', divisionId: driver.division.id, format: 'roundRobin' })
        .error,
    ).toEqual({ code: 'locked' });
  });

  it('takes an added match', () => {
    expect(createLocked().setOptions({ thirdPlace: true }).view.progress.total).toBe(4);
  });

  it('lets a match move to a free court', () => {
    const driver = createLocked().begin(1);
    const fixture = driver.match(2);
    const [{ id: courtId }] = listFreeCourts(driver.tournament, driver.view, fixture);
    expect(
      driver
        .edit({
          type: 'rescheduleFixture',
          fixtureId: fixture.id,
          slot: { courtId, time: fixture.time },
        })
        .match(2).court,
    ).toBe(3);
  });
});

it('refuses to lock a schedule whose format has changed meanwhile', () => {
  expect(
    organize('singleElim', 4).tryEdits({ type: 'lockSchedule', formats: ['roundRobin'] }).error,
  ).toEqual({ code: 'drawChanged' });
});
