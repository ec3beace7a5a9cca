import { onTestFinished, vi } from 'vitest';
import { listFixtures } from '@/core/tournament/record';
import { compareByTimeAndCourt } from '@/core/tournament/view/queries';
import { openDevice } from './device';
import { createFakeApi } from './fakeApi';
import { createFakeServer } from './fakeServer';

export const elapse = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

export const DEFAULTED = { type: 'result', payload: { kind: 'default', loser: 'B' } };

/** What `matches.start` needs for the first fixture on a court. */
export function firstMatchOn(tournament, court) {
  const { id, matchId } = listFixtures(tournament)
    .sort(compareByTimeAndCourt)
    .find((fixture) => fixture.court === court);
  return { id: matchId, tournamentId: tournament.id, fixtureId: id };
}

/** A fake server and devices that reach it, on a clock that moves only with `elapse`. */
export function fakeWorld() {
  vi.useFakeTimers();
  onTestFinished(() => vi.clearAllTimers().useRealTimers());
  const server = createFakeServer();

  /** Signed in as `login`, or a guest's with null. */
  async function device(login = 'ana', { switches, ...options } = {}) {
    const api = createFakeApi(server, switches);
    const session = login ? server.signIn(login) : undefined;
    const browser = server.browserOf(login ?? 'ana');
    const opened = await openDevice({ api, session, browser, ...options });
    await elapse();
    return Object.assign(opened, { api, session });
  }

  /** Asks the server directly, as Ana. */
  const ask = (call, ...values) => server.answer(server.signIn('ana').token, call, ...values);

  return { server, device, ask };
}

/** Runs `work` with the devices offline, then lets them sync one after the other. */
export async function apart(devices, work) {
  for (const device of devices) device.setOnline(false);
  await work();
  for (const device of devices) {
    device.setOnline(true);
    await elapse();
  }
}
