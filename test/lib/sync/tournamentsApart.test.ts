import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { getClockTime } from '@/core/tournament/clock';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { filterFixtures } from '@/core/tournament/view/queries';
import { done } from '@/test/support/device';
import { apart, elapse, fakeWorld } from '@/test/support/fakeWorld';
import { asOrganizer } from '@/test/support/organizerDevice';
import { createBadge, NOW, organize, START_DATE } from '@/test/support/tournaments';

/** Two devices of one account that both hold the tournament of `driver`. */
async function openOrganizers({ tournament }) {
  const world = fakeWorld();
  vi.setSystemTime(NOW);
  const devices = [await world.device(), await world.device()];
  await done(devices[0].tournaments.create(tournament));
  await elapse();
  return devices.map((device) => asOrganizer(device, tournament.id));
}

const addTeam = ({ division }, team) => ({
  type: 'addTeams',
  divisionId: division.id,
  teams: [team],
});

const placeMatch = (driver, number, clockTime, court) => ({
  type: 'placeFixtures',
  placements: [
    {
      fixtureId: driver.match(number).id,
      slot: { courtId: driver.court(court).id, time: driver.toInstant(clockTime) },
      isPinned: true,
    },
  ],
});

describe.each(['A', 'B'])('two devices edit apart, and %s syncs first', (first) => {
  /** Each work is an edit, or a function of the organizer. Returns what both devices end with. */
  async function workApart(driver, ...works) {
    const organizers = await openOrganizers(driver);
    const devices = organizers.map(({ device }) => device);
    await apart(first === 'A' ? devices : [...devices].reverse(), async () => {
      for (const [index, work] of works.entries()) {
        await (typeof work === 'function'
          ? work(organizers[index])
          : done(organizers[index].dispatch(work)));
      }
    });
    await elapse(10_000);
    const [a, b] = organizers;
    expect(b.getRecord()).toEqual(a.getRecord());
    expect(b.getView()).toEqual(a.getView());
    const notices = organizers.flatMap((organizer) =>
      organizer.listDropped().map(({ violation }) => violation.code),
    );
    return { record: a.getRecord(), view: a.getView(), notices };
  }

  test('results stand beside an added team, which gets its fixtures', async () => {
    const driver = organize('roundRobin', 4);
    const team = createBadge('Late');
    const { view } = await workApart(
      driver,
      (a) => done(a.dispatch(addTeam(driver, team), { type: 'generateSchedule' })),
      async (b) => {
        for (const number of [1, 2]) await done(b.typeResult(driver.match(number)));
        await done(b.startScoring(driver.match(3)));
      },
    );
    expect(view.progress).toEqual({ played: 2, total: 10 });
    expect(view.fixtures.filter(({ state }) => state === 'live')).toHaveLength(1);
    expect(filterFixtures(view.fixtures, { teamId: team.id })).toHaveLength(4);
  });

  test('two added teams both get their fixtures', async () => {
    const driver = organize('roundRobin', 4);
    const { view } = await workApart(
      driver,
      addTeam(driver, createBadge('Gulls')),
      addTeam(driver, createBadge('Terns')),
    );
    expect([view.progress.total, view.tables[0].lines.length]).toEqual([15, 6]);
  });

  test('two added courts both stay, with numbers of their own', async () => {
    const addCourt = (name) => ({
      type: 'addCourt',
      court: { id: randomUUID(), name, address: '' },
    });
    const { courts } = (
      await workApart(organize('roundRobin', 4), addCourt('North'), addCourt('Pier'))
    ).record;
    expect(courts.map(({ name }) => name).sort()).toEqual(['', '', 'North', 'Pier']);
    expect(courts.map(({ number }) => number)).toEqual([1, 2, 3, 4]);
  });

  test('a team is replaced once, and the other device is told', async () => {
    const driver = organize('roundRobin', 4);
    const replace = () => ({
      type: 'replaceTeam',
      teamId: driver.team('T4').id,
      replacement: createBadge('Reserves'),
    });
    const { view, notices } = await workApart(driver, replace(), replace());
    expect(view.tables[0].lines.map(({ team }) => team.name)).toEqual([
      'T1',
      'T2',
      'T3',
      'Reserves',
    ]);
    expect(notices).toEqual(['teamGone']);
  });

  test('a moved match keeps its afternoon beside a delay', async () => {
    const driver = organize('roundRobin', 4);
    const { view } = await workApart(driver, placeMatch(driver, 1, '15:00', 1), {
      type: 'runLate',
      date: START_DATE,
      minutes: 15,
    });
    expect(getClockTime(view.fixtures.at(-1).time, 'Europe/Berlin')).toBe(
      first === 'A' ? '15:15' : '15:00',
    );
  });

  test('a lock and a new format give one of the two, and a notice', async () => {
    const driver = organize('roundRobin', 4);
    const { record, view, notices } = await workApart(
      driver,
      { type: 'lockSchedule', formats: ['roundRobin'] },
      { type: 'setFormat', divisionId: driver.division.id, format: 'singleElim' },
    );
    expect([record.isLocked, view.divisions[0].format, view.progress.total, notices]).toEqual(
      first === 'A'
        ? [true, 'roundRobin', 6, ['locked']]
        : [false, 'singleElim', 3, ['drawChanged']],
    );
  });

  test('a match that is moved to a removed court ends on an open one', async () => {
    const driver = organize('roundRobin', 4, { courts: 3 });
    const { record, view, notices } = await workApart(
      driver,
      { type: 'removeCourt', courtId: driver.court(3).id },
      placeMatch(driver, 1, '09:00', 3),
    );
    expect(new Set(view.fixtures.map(({ court }) => court))).toEqual(new Set([1, 2]));
    expect(findClashes(record, view).size).toBe(0);
    expect(notices).toEqual(first === 'A' ? ['courtClosed'] : []);
  });
});

test('a match that is moved and then scored without a signal keeps its move', async () => {
  const driver = organize('roundRobin', 4, { courts: 3 });
  const [a, b] = await openOrganizers(driver);
  await apart([b.device, a.device], async () => {
    await done(b.dispatch({ type: 'editDetails', fields: { name: 'Cup' } }));
    await done(a.dispatch(placeMatch(driver, 1, '09:00', 3)));
    await done(a.typeResult(driver.match(1)));
    await a.device.restart();
  });
  await elapse(10_000);
  expect(b.getView().fixtures.find(({ number }) => number === 1)).toMatchObject({
    court: 3,
    state: 'finished',
  });
});
