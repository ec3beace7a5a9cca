import { randomBytes, randomUUID } from 'node:crypto';
import WebSocket from 'ws';
import type { LogAction } from '@/core/log/applyAction';
import type { Side } from '@/core/match/sides';
import type { Session } from '@/core/schemas/account';
import type { MatchLog } from '@/core/schemas/event';
import type { Team } from '@/core/schemas/team';
import { createHttpApi } from '@/lib/api/httpApi';
import type { SyncApi } from '@/lib/api/syncApi';
import type { Result } from '@/core/result';
import type { MatchDetails } from '@/store/matchStore';
import { openStores } from '@/store/openStores';
import type { Dependencies } from '@/store/dependencies';
import { createFakeStorage } from './fakeStorage';
import { setupFor, Table } from './table';

interface Options extends Partial<
  Pick<Dependencies, 'now' | 'newId' | 'browser' | 'takeOverTabs'>
> {
  api?: SyncApi;
  /** Signed in from the start. */
  session?: Session;
  online?: boolean;
  /** What is on the device already. */
  values?: Map<string, string>;
}

export const realApi = (serverUrl: string) => createHttpApi(serverUrl, WebSocket);

/** The value of an action that has to succeed. */
export async function done<T>(action: Promise<Result<T, unknown>>): Promise<T> {
  const outcome = await action;
  if (!outcome.ok) throw new Error(JSON.stringify(outcome));
  return outcome.value;
}

export const point = (team: Side): LogAction => ({ type: 'point', team });

/** The presses that would write this log, which must hold no undo or correction. */
export const pressesOf = (log: MatchLog) =>
  log.map(({ type, team, payload }) => ({ type, team, payload }) as LogAction);

export const newTeam = (name = 'Harbour City', playerNames = ['Ana', 'Bea']): Team => ({
  id: randomUUID(),
  name,
  code: 'HAR',
  colour: '#1F66E0',
  players: playerNames.map((player, number) => ({
    id: randomUUID(),
    number,
    name: player,
    role: 'player',
  })),
  updatedAt: new Date().toISOString(),
});

/** No two actions of a test share a millisecond, as none of a person's do. */
let lastTime = 0;

async function launch({ api, session, online = true, values, ...parts }: Options) {
  const storage = createFakeStorage(values);
  if (session) storage.values.set('session', JSON.stringify(session));
  let reportConnection: ((online: boolean) => void) | undefined;

  const stores = await openStores({
    storage,
    secrets: storage,
    browser: { redirect: () => 'rallybook://sign-in', open: async () => null },
    now: () => (lastTime = Math.max(Date.now(), lastTime + 1)),
    newId: randomUUID,
    randomBytes,
    server: api && {
      api,
      watchConnection(report) {
        reportConnection = report;
        report(online);
        return () => (reportConnection = undefined);
      },
    },
    ...parts,
  });
  const { matches, teams, tournaments, sync } = stores;
  const log = async (id: string) => (await done(matches.open(id))).events;

  return {
    ...stores,
    storage,
    log,
    score: async (id: string) => new Table(await log(id)).score,
    match: (id: string) => matches.state.getState().all.get(id),
    matchIds: () => [...matches.state.getState().own.keys()],
    team: (id: string) => teams.state.getState().all.get(id)?.record,
    tournament: (id: string) => tournaments.state.getState().all.get(id)?.record,
    status: () => [...sync.state.getState().passes.values()][0] ?? sync.state.getState().account,
    setOnline: (isOnline: boolean) => reportConnection?.(isOnline),

    startMatch: (details: MatchDetails = {}, setup = setupFor()) =>
      done(matches.start(details, { type: 'matchStart', payload: setup })),

    /** Each letter is the winner of one rally. */
    async play(id: string, winners: string) {
      for (const team of winners) await done(matches.press(id, point(team as Side)));
    },
  };
}

export type Device = Awaited<ReturnType<typeof launch>> & {
  /** Kills the app where it stands, and launches it again on what had been written. */
  restart(options?: Options): Promise<Device>;
};

/** The app without its screens: the real stores and sync, on storage in memory. */
export async function openDevice(options: Options = {}): Promise<Device> {
  const device: Device = {
    ...(await launch(options)),
    async restart(changes) {
      device.storage.writesLeft = 0;
      device.close();
      const [{ values }, { online }] = [device.storage, device.sync.state.getState()];
      const next = await launch({ ...options, session: undefined, values, online, ...changes });
      return Object.assign(device, next);
    },
  };
  return device;
}
