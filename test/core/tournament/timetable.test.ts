import { formatInTimeZone } from 'date-fns-tz';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { listFixtures } from '@/core/tournament/record';
import { getTournamentEnd } from '@/core/tournament/timetable/windows';
import { groupBy, range, sum } from '@/core/tournament/lists';
import { compareByTimeAndCourt } from '@/core/tournament/view/queries';
import { organize } from '@/test/support/tournaments';

const slotsOf = ({ tournament }) =>
  groupBy(
    listFixtures(tournament)
      .sort(compareByTimeAndCourt)
      .filter(({ time }) => time),
    ({ time }) => time,
  );

function backToBack(driver) {
  const teams = [...slotsOf(driver).values()].map((slot) =>
    slot.flatMap(({ sides }) => sides.map(({ teamId }) => teamId)),
  );
  return sum(
    teams.slice(1).map((slot, before) => slot.filter((id) => teams[before].includes(id)).length),
  );
}

it.each([...range(22).slice(2), 33])(
  'a round-robin of %i takes the fewest slots on any number of courts',
  (teams) => {
    const usable = Math.floor(teams / 2);
    for (const courts of range(usable + 2).slice(1)) {
      const fewest = Math.ceil((teams * (teams - 1)) / 2 / Math.min(courts, usable));
      expect(
        slotsOf(organize('roundRobin', teams, { courts, stage: { matchMinutes: 5 } })).size,
      ).toBe(fewest);
    }
  },
);

it.each([4, 5, 8, 9])(
  'a round-robin of %i has every pair once, and no team twice in a round',
  (teams) => {
    const fixtures = listFixtures(organize('roundRobin', teams).tournament);
    const pairs = fixtures.map(({ sides }) => sides.map(({ teamId }) => teamId).sort());
    expect(new Set(pairs.map(String)).size).toBe((teams * (teams - 1)) / 2);
    expect(
      new Set(pairs.flatMap((pair, at) => pair.map((id) => id + fixtures[at].round))).size,
    ).toBe(pairs.length * 2);
  },
);

it('uses two of three courts for four teams', () => {
  const { fixtures } = organize('roundRobin', 4, { courts: 3 }).view;
  expect(fixtures.map(({ court }) => court)).toEqual([1, 2, 1, 2, 1, 2]);
});

it.each([
  ['roundRobin', 4, 1, 2],
  ['roundRobin', 5, 1, 0],
  ['roundRobin', 6, 1, 0],
  ['roundRobin', 9, 2, 0],
  ['roundRobin', 14, 3, 0],
  ['groups', 8, 2, 0],
  ['groups', 14, 3, 0],
  ['groups', 16, 4, 0],
])('%s with %i teams on %i courts has %i back-to-back matches', (format, teams, courts, count) => {
  expect(backToBack(organize(format, teams, { courts }))).toBe(count);
});

it.each(['singleElim', 'playoffs', 'crossover', 'modifiedPool'])(
  '%s ends with its final, on the first court',
  (format) => {
    for (const teams of [6, 8, 11, 16]) {
      for (const courts of [1, 2, 3, 4]) {
        const driver = organize(format, teams, { courts, options: { thirdPlace: true } });
        expect([...slotsOf(driver).values()].at(-1)[0], `${teams} on ${courts}`).toMatchObject({
          places: [1, 2],
          court: 1,
        });
      }
    }
  },
);

describe.each(['UTC', 'America/Los_Angeles', 'Europe/London', 'Pacific/Auckland'])(
  'on a device in %s',
  (deviceZone) => {
    afterEach(() => void vi.unstubAllEnvs());

    function berlinTimes(settings) {
      vi.stubEnv('TZ', deviceZone);
      const driver = organize('roundRobin', 4, {
        startDate: '2027-03-27',
        stage: { matchMinutes: 60 },
        ...settings,
      });
      return [...slotsOf(driver).keys()].map((time) =>
        formatInTimeZone(time, 'Europe/Berlin', 'd HH:mm x'),
      );
    }

    it('play goes on the next morning at the same local time, in summer time', () => {
      expect(berlinTimes({ lastStart: '10:00' })).toEqual([
        '27 09:00 +01',
        '27 10:00 +01',
        '28 09:00 +02',
      ]);
    });

    it('slots stay an hour apart through the night that the clocks change', () => {
      vi.stubEnv('TZ', deviceZone);
      const driver = organize('roundRobin', 4, {
        startDate: '2027-03-28',
        firstStart: '01:30',
        stage: { matchMinutes: 60 },
      });
      expect([...slotsOf(driver).keys()].map((time) => time.slice(11, 16))).toEqual([
        '00:30',
        '01:30',
        '02:30',
      ]);
    });

    it('a start at a time that the clocks skip moves forward with them', () => {
      expect(berlinTimes({ startDate: '2027-03-28', firstStart: '02:23' })[0]).toBe('28 03:23 +02');
    });

    it('a last start after midnight belongs to the evening before', () => {
      expect(berlinTimes({ firstStart: '23:00', lastStart: '00:30' })).toEqual([
        '27 23:00 +01',
        '28 00:00 +01',
        '28 23:00 +02',
      ]);
    });
  },
);

it('ends at midnight after its last play window or its last fixture, whichever is later', () => {
  const createDriver = (dayCount) => organize('roundRobin', 4, { dayCount });
  const ends = [createDriver(1), createDriver(2), createDriver(1).place(6, '23:30')].map(
    ({ tournament }) => getTournamentEnd(tournament),
  );
  expect(ends).toEqual([
    '2027-06-05T22:00:00.000Z',
    '2027-06-06T22:00:00.000Z',
    '2027-06-06T22:00:00.000Z',
  ]);
});
