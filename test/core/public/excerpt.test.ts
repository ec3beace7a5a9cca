import { expect, test } from 'vitest';
import { pinSelection, selectExcerpt } from '@/core/public/excerpt';
import { extendScheduleWindow, MAX_FIXTURE_COUNT } from '@/core/public/scheduleWindow';
import { toPublicTournament } from '@/core/public/view';
import { NOW, organize, START_DATE } from '@/test/support/tournaments';
import { organizeWeekend } from '@/test/support/weekend';

const SCHEDULE = { panel: 'schedule' };

const getTournament = ({ tournament, view }) => toPublicTournament(tournament, view);
const getExcerpt = (driver, selection) => selectExcerpt(getTournament(driver), selection);
const listNumbers = ({ fixtures }) => fixtures.map(({ number }) => number);

/** 780 matches in one list, because most do not fit the one date. */
const organizeLongList = () => organize('roundRobin', 40, { dayCount: 1 });

/** Extends the schedule in `direction` until its end. Returns every excerpt on the way. */
function pageThrough(tournament, range, direction) {
  const excerpt = selectExcerpt(tournament, { ...SCHEDULE, ...range });
  const { start, end, total } = excerpt.schedule;
  if (direction === 'later' ? end === total : start === 0) return [excerpt];
  const next = extendScheduleWindow(excerpt.schedule, direction);
  return [excerpt, ...pageThrough(tournament, next.range, direction)];
}

test.each([
  ['later', 0],
  ['earlier', 780],
])('paging %s reaches every fixture', (direction, start) => {
  const excerpts = pageThrough(getTournament(organizeLongList()), { start }, direction);
  expect(new Set(excerpts.flatMap(listNumbers)).size).toBe(780);
});

test('a window grows to MAX_FIXTURE_COUNT and then restarts with the next page', () => {
  const windows = pageThrough(getTournament(organizeLongList()), {}, 'later').map(
    ({ schedule }) => [schedule.start, schedule.end],
  );
  expect(windows.slice(7, 9)).toEqual([
    [0, MAX_FIXTURE_COUNT],
    [MAX_FIXTURE_COUNT, MAX_FIXTURE_COUNT + 72],
  ]);
});

test('a long list opens at its first unsettled fixture', () => {
  const driver = organizeLongList().record(1, '21-9 21-9');
  expect(getExcerpt(driver, SCHEDULE).fixtures[0].number).toBe(2);
});

test('a pinned list keeps its first fixture when that match ends', () => {
  const driver = organizeLongList();
  const selection = pinSelection(getTournament(driver), SCHEDULE, Date.parse(NOW));
  expect(selection).toEqual({ ...SCHEDULE, date: START_DATE, start: 0 });
  expect(getExcerpt(driver.record(1, '21-9 21-9'), selection).fixtures[0].number).toBe(1);
});

test('a team’s schedule has all of its matches', () => {
  const driver = organizeLongList();
  const { fixtures } = getExcerpt(driver, { ...SCHEDULE, team: driver.team('T40').id });
  expect(fixtures).toHaveLength(39);
});

test('an unknown team or division selects nothing', () => {
  const driver = organize('roundRobin', 4);
  const excerpt = getExcerpt(driver, { ...SCHEDULE, team: 'removed', division: 'removed' });
  expect(excerpt).toMatchObject({ followed: null, schedule: { total: 6 } });
});

test('a tab without content shows the schedule', () => {
  const excerpt = getExcerpt(organize('roundRobin', 4), { panel: 'bracket' });
  expect(excerpt).toMatchObject({ tabs: ['schedule', 'standings'], schedule: { total: 6 } });
});

test('a division’s excerpt has its own tables, and names every division', () => {
  const driver = organizeWeekend();
  const division = driver.tournament.divisions[1].id;
  const { standings, divisions } = getExcerpt(driver, { panel: 'standings', division });
  expect(standings.map(({ table }) => table.divisionId)).toEqual([division, division]);
  expect(divisions).toEqual(driver.view.divisions);
});

test('a court shows its live match even if that is outside the window', () => {
  const excerpt = getExcerpt(organizeLongList().begin(3), { ...SCHEDULE, start: 500 });
  expect(excerpt.courtFixtures[0].fixture).toMatchObject({ number: 3, state: 'live' });
});
