import { describe, expect, it } from 'vitest';
import { getPlayDate } from '@/core/tournament/timetable/windows';
import { findOpeningDate, groupByDate, listOverdue } from '@/core/tournament/view/playDates';
import { organize, type TournamentDriver } from '@/test/support/tournaments';

/** One match of 50 minutes at 09:00 on each of 5, 6 and 7 June. */
const createThreeDays = () => organize('roundRobin', 3, { lastStart: '09:00' });

const groupFixtures = ({ tournament, view }: TournamentDriver) =>
  groupByDate(view.fixtures, (time) => getPlayDate(tournament, time));

describe('groupByDate', () => {
  it('puts a fixture that is postponed to no date in a last group', () => {
    const driver = createThreeDays();
    driver.edit({ type: 'rescheduleFixture', fixtureId: driver.match(1).id, slot: null });
    expect(groupFixtures(driver).map(({ date }) => date)).toEqual([
      '2027-06-06',
      '2027-06-07',
      null,
    ]);
  });
});

describe('findOpeningDate', () => {
  it.each([
    ['2027-06-01', '2027-06-05'],
    ['2027-06-06', '2027-06-06'],
    ['2027-07-01', '2027-06-07'],
  ])('on %s returns %s', (today, expected) => {
    expect(findOpeningDate(groupFixtures(createThreeDays()), today)).toBe(expected);
  });

  it('stays on today after its last result', () => {
    const driver = createThreeDays().record(1, '21-10 21-10');
    expect(findOpeningDate(groupFixtures(driver), '2027-06-05')).toBe('2027-06-05');
  });

  it('skips a later date whose matches were played in advance', () => {
    const driver = createThreeDays().record(1, '21-10 21-10');
    expect(findOpeningDate(groupFixtures(driver), '2027-06-01')).toBe('2027-06-06');
  });
});

describe('listOverdue', () => {
  const listNumbers = (driver: TournamentDriver, clockTime: string) =>
    listOverdue(driver.view.fixtures, driver.toInstant(clockTime)).map(({ number }) => number);

  it.each([
    ['11:50', []],
    ['11:51', [1]],
  ])('at %s lists the matches %j', (clockTime, expected) => {
    expect(listNumbers(createThreeDays(), clockTime)).toEqual(expected);
  });

  it('omits a match that is being scored', () => {
    expect(listNumbers(createThreeDays().setClock('13:00').begin(1), '13:05')).toEqual([]);
  });

  it('lists a match that was left open', () => {
    expect(listNumbers(createThreeDays().setClock('09:00').begin(1), '13:05')).toEqual([1]);
  });
});
