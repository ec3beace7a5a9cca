import { rawTimeZones } from '@vvo/tzdb';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { tournamentSchema } from '@/core/schemas/tournament';
import { buildFormatCard } from '@/core/tournament/templates/card';
import { getDayInZone } from '@/core/tournament/clock';
import { formatTime } from '@/lib/i18n/format';
import { createDraft, organize, TournamentDriver } from '@/test/support/tournaments';

const INSTANT = '2027-06-05T21:30:00.000Z';

beforeAll(() => void vi.stubEnv('TZ', 'UTC'));
afterAll(() => void vi.unstubAllEnvs());

it('keeps timeZoneGroups.json in sync with @vvo/tzdb', async () => {
  const groups = rawTimeZones.flatMap(({ group }) => (group.length > 1 ? group.join(' ') : []));
  await expect(`${JSON.stringify(groups, null, 2)}\n`).toMatchFileSnapshot(
    '../../../core/tournament/timeZoneGroups.json',
  );
});

describe('a time zone that Intl supports only under another name', () => {
  const timeZone = 'Europe/Kyiv';

  beforeAll(() => {
    const { DateTimeFormat } = Intl;
    const spy = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
      if (options?.timeZone === timeZone) throw new RangeError(`Invalid time zone: ${timeZone}`);
      return new DateTimeFormat(locale, options);
    });
    return () => spy.mockRestore();
  });

  it('formats times in that zone', () => {
    expect(formatTime('en', INSTANT, timeZone)).toBe('00:30');
  });

  it('gives the calendar day in that zone', () => {
    expect(getDayInZone(INSTANT, timeZone)).toBe('2027-06-06');
  });

  it('schedules fixtures at the correct instants', () => {
    expect(organize('roundRobin', 4, { timeZone }).match(1).time).toBe('2027-06-05T06:00:00.000Z');
  });

  it('passes validation', () => {
    const draft = createDraft('roundRobin', 4, { timeZone });
    expect(tournamentSchema.parse(draft).timeZone).toBe(timeZone);
  });
});

describe('a time zone that Intl supports under no name', () => {
  const timeZone = 'Europe/Atlantis';
  const expected = { ok: false, error: { code: 'unknownTimeZone' } };

  it('formats times in the device time zone, and names that zone', () => {
    expect(formatTime('en', INSTANT, timeZone)).toBe('21:30 UTC');
  });

  it('gives the calendar day in the device time zone', () => {
    expect(getDayInZone(INSTANT, timeZone)).toBe('2027-06-05');
  });

  it('refuses to generate a schedule', () => {
    const draft = createDraft('roundRobin', 4, { timeZone });
    expect(new TournamentDriver(draft).tryEdits({ type: 'generateSchedule' })).toEqual(expected);
  });

  it('refuses to build a format card', () => {
    const draft = createDraft('roundRobin', 4, { timeZone });
    expect(buildFormatCard(draft, draft.divisions[0], 'roundRobin')).toEqual(expected);
  });

  it('refuses to plan a schedule again', () => {
    const { tournament } = organize('roundRobin', 4);
    expect(
      new TournamentDriver({ ...tournament, timeZone }).tryEdits({ type: 'closeGaps' }),
    ).toEqual(expected);
  });
});
