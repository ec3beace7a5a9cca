import { describe, expect, it } from 'vitest';
import type { PlayWindow } from '@/core/schemas/calendar';
import {
  createSeason,
  findDailyHours,
  getDateRange,
  insertBreak,
  setFirstDate,
  setLastDate,
} from '@/core/tournament/draft/calendar';
import { createDraft, editDraft, unwrap } from '@/test/support/tournaments';

const LUNCH = { date: null, from: '12:30', until: '13:30' };

const saturday = createDraft('playoffs', 8, { dayCount: 1 });
const weekend = createDraft('playoffs', 8, { dayCount: 2 });

const describeWindows = (windows: PlayWindow[]) =>
  windows.map(({ date, firstStart, lastStart }) => `${date.slice(5)} ${firstStart}-${lastStart}`);

describe('the date range', () => {
  it.each([
    ['moves a single day', saturday, '2027-06-01', '2027-06-01'],
    ['keeps the last of several days', weekend, '2027-06-04', '2027-06-06'],
    ['moves several days once it passes the last', weekend, '2027-06-12', '2027-06-13'],
  ])('a new first date %s', (_, draft, firstDate, lastDate) => {
    expect(getDateRange(unwrap(setFirstDate(draft, firstDate)))).toEqual({ firstDate, lastDate });
  });

  it('repeats a break on an added day', () => {
    const draft = { ...saturday, windows: insertBreak(saturday, LUNCH) };
    expect(describeWindows(unwrap(setLastDate(draft, '2027-06-06')).windows.slice(2))).toEqual([
      '06-06 09:00-11:40',
      '06-06 13:30-20:00',
    ]);
  });

  it('drops the days after an earlier last date', () => {
    expect(unwrap(setLastDate(weekend, '2027-06-05')).windows).toEqual(saturday.windows);
  });

  it('rejects a range with more days than there can be windows', () => {
    expect(setLastDate(saturday, '2099-01-01')).toMatchObject({
      error: { code: 'tooManyWindows' },
    });
  });
});

describe('a break', () => {
  it('leaves time for a match of the longest stage to end', () => {
    const stageId = saturday.divisions[0].stages[1].id;
    const draft = editDraft(saturday, { type: 'editStage', stageId, fields: { matchMinutes: 70 } });
    expect(describeWindows(insertBreak(draft, LUNCH))).toEqual([
      '06-05 09:00-11:20',
      '06-05 13:30-20:00',
    ]);
  });

  it('applies only to its date', () => {
    expect(describeWindows(insertBreak(weekend, { ...LUNCH, date: '2027-06-06' }))).toEqual([
      '06-05 09:00-20:00',
      '06-06 09:00-11:40',
      '06-06 13:30-20:00',
    ]);
  });

  it('delays the first start if no match fits before it', () => {
    expect(describeWindows(insertBreak(saturday, { ...LUNCH, from: '09:30' }))).toEqual([
      '06-05 13:30-20:00',
    ]);
  });

  it('keeps the end of a window that runs past midnight', () => {
    const night = createDraft('playoffs', 8, {
      dayCount: 1,
      firstStart: '18:00',
      lastStart: '02:00',
    });
    expect(
      describeWindows(insertBreak(night, { date: null, from: '21:00', until: '22:00' })),
    ).toEqual(['06-05 18:00-20:10', '06-05 22:00-02:00']);
  });
});

describe('the daily hours', () => {
  it('are those of identical days', () => {
    expect(findDailyHours(weekend.windows)).toEqual({ firstStart: '09:00', lastStart: '20:00' });
  });

  it('are undefined once a day has a break', () => {
    expect(findDailyHours(insertBreak(weekend, LUNCH))).toBeUndefined();
  });
});

describe('a new season', () => {
  it('plays on the evenings of the first date’s weekday', () => {
    expect(createSeason(saturday)).toMatchObject({
      weekdays: [6],
      firstStart: '19:00',
      lastDate: '2027-09-25',
    });
  });

  it('keeps the dates and hours that the organizer has entered', () => {
    const draft = createDraft('playoffs', 8, { dayCount: 30, firstStart: '18:00' });
    expect(createSeason(draft)).toMatchObject({ firstStart: '18:00', lastDate: '2027-07-04' });
  });
});
