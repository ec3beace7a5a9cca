import { formatInTimeZone } from 'date-fns-tz';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { getTournamentEnd } from '@/core/tournament/timetable/windows';
import { addCourt } from '@/core/tournament/settingsEdits';
import { retimeSchedule } from '@/core/tournament/retime';
import { groupBy, range, sum } from '@/core/tournament/lists';
import { organize } from '@/test/support/tournaments';

const slotsOf = ({ tournament }) =>
  groupBy(
    tournament.schedule.fixtures.filter(({ time }) => time),
    ({ time }) => time,
  );

function backToBack(desk) {
  const teams = [...slotsOf(desk).values()].map((slot) =>
    slot.flatMap(({ sides }) => sides.map(({ teamId }) => teamId)),
  );
  return sum(
    teams.slice(1).map((slot, before) => slot.filter((id) => teams[before].includes(id)).length),
  );
}

it.each([...range(34).slice(2), 64])(
  'a round-robin of %i takes the fewest slots on any number of courts',
  (teams) => {
    const usable = Math.floor(teams / 2);
    for (const courts of range(usable + 2).slice(1)) {
      const fewest = Math.ceil((teams * (teams - 1)) / 2 / Math.min(courts, usable));
      expect(slotsOf(organize('roundRobin', teams, { courts })).size).toBe(fewest);
    }
  },
);

it.each([4, 5, 8, 9])(
  'a round-robin of %i has every pair once, and no team twice in a round',
  (teams) => {
    const { fixtures } = organize('roundRobin', teams).tournament.schedule;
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
        const desk = organize(format, teams, { courts, options: { thirdPlace: true } });
        expect([...slotsOf(desk).values()].at(-1)[0], `${teams} on ${courts}`).toMatchObject({
          places: [1, 2],
          court: 1,
        });
      }
    }
  },
);

it('packs the same fixtures afresh when a court is added, and keeps their results', () => {
  const desk = organize('roundRobin', 8).win('T1');
  desk.edit((tournament, view) => retimeSchedule(addCourt(tournament), view));
  expect(slotsOf(desk).size).toBe(10);
  expect(desk.view.progress).toEqual({ played: 1, total: 28 });
});

it.each([
  'roundRobin',
  'playoffs',
  'singleElim',
  'doubleElim',
  'swiss',
  'crossover',
  'modifiedPool',
])('leaves played and live matches in place when a court is added during a %s', (format) => {
  const desk = organize(format, 10).record(1, '21-9 21-9').record(2, '21-9 21-9').begin(3);
  const begun = () => [1, 2, 3].map((number) => desk.match(number));
  const before = begun();
  const { total } = desk.view.progress;
  desk.edit((tournament, view) => retimeSchedule(addCourt(tournament), view));
  expect(begun()).toEqual(before);
  expect(desk.match(4).time > desk.match(3).time).toBe(true);
  expect(findClashes(desk.tournament, desk.view).size).toBe(0);
  expect(desk.view.progress.total).toBe(total);
});

describe.each(['UTC', 'America/Los_Angeles', 'Europe/London', 'Pacific/Auckland'])(
  'on a device in %s',
  (deviceZone) => {
    afterEach(() => void vi.unstubAllEnvs());

    function berlinTimes(settings) {
      vi.stubEnv('TZ', deviceZone);
      const desk = organize('roundRobin', 4, {
        startDate: '2027-03-27',
        matchMinutes: 60,
        ...settings,
      });
      return [...slotsOf(desk).keys()].map((time) =>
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
      const desk = organize('roundRobin', 4, {
        startDate: '2027-03-28',
        startTime: '01:30',
        matchMinutes: 60,
      });
      expect([...slotsOf(desk).keys()].map((time) => time.slice(11, 16))).toEqual([
        '00:30',
        '01:30',
        '02:30',
      ]);
    });

    it('a last start after midnight belongs to the evening before', () => {
      expect(berlinTimes({ startTime: '23:00', lastStart: '00:30' })).toEqual([
        '27 23:00 +01',
        '28 00:00 +01',
        '28 23:00 +02',
      ]);
    });
  },
);

it('ends at midnight after its end date or its last fixture, whichever is later', () => {
  const endOf = (settings) => getTournamentEnd(organize('roundRobin', 4, settings).tournament);
  expect(endOf({})).toBe('2027-06-05T22:00:00.000Z');
  expect(endOf({ endDate: '2027-06-06' })).toBe('2027-06-06T22:00:00.000Z');
  expect(endOf({ endDate: '2027-06-06', lastStart: '09:00' })).toBe('2027-06-07T22:00:00.000Z');
});
