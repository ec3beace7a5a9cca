import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { migrateDatabase } from '@/server/db/migrate';
import { loadDump } from '@/server/db/restore';
import { accepted } from '@/test/support/api';
import { foundClub } from '@/test/support/club';
import { createTestDatabase } from '@/test/support/database';
import { done, openDevice, realApi } from '@/test/support/device';
import { startTestServer } from '@/test/support/server';
import { putRecord } from '@/test/support/uploads';

const TIMEOUT_MS = 30_000;
const MIGRATIONS_DIRECTORY = 'server/db/migrations';

const directory = await mkdtemp(join(tmpdir(), 'rallybook-'));
const dumpPath = join(directory, 'backup.dump');
const database = await createTestDatabase();
let server, club, phone, slugs, newcomer;

const restoreInto = ({ url }) =>
  migrateDatabase(url, MIGRATIONS_DIRECTORY, (db) => loadDump(db, url, dumpPath));

const publish = async (api, path) =>
  (await accepted(api('POST', `${path}/publish`, { showNames: true }))).slug;

async function waitUntilSynced(device) {
  await device.sync.syncNow();
  await vi.waitFor(() => expect(device.status().phase).toBe('synced'), TIMEOUT_MS);
}

/** Signs `device` in again as `login`, and returns plain calls under that session. */
async function resumeDevice(device, login) {
  const session = await server.signIn(login);
  await waitUntilSynced(await device.restart({ session, online: true }));
  onTestFinished(device.close);
  return session.api;
}

// Takes a backup, makes further writes, and restores the backup into a new database.
beforeAll(async () => {
  server = await startTestServer();
  club = await foundClub(server);
  slugs = { inBackup: await publish(club.api, `/tournaments/${club.tournament.id}`) };
  await promisify(execFile)('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    server.database.url,
  ]);

  slugs.lost = await publish(club.api, `/matches/${club.friendly.record.id}`);
  phone = await openDevice({ api: realApi(server.url), session: await server.signIn(club.login) });
  await waitUntilSynced(phone);
  await phone.play(club.friendly.record.id, 'BB');
  await done(phone.teams.save({ ...club.team, players: [] }));
  await waitUntilSynced(phone);

  const session = await server.signIn();
  newcomer = { ...session, device: await openDevice({ api: realApi(server.url), session }) };
  await newcomer.device.startMatch();
  await waitUntilSynced(newcomer.device);

  for (const device of [phone, newcomer.device]) device.close();
  await server.close();
  await restoreInto(database);
  server = await startTestServer({ database, port: server.port });
});

afterAll(async () => {
  await server.close();
  await Promise.all([database.drop(), rm(directory, { recursive: true })]);
});

test('a session of the backup has ended', async () => {
  expect((await club.api('GET', '/sync/changes')).status).toBe(401);
});

test('a pass of the backup has ended', async () => {
  expect((await club.pass.api('GET', '/pass')).status).toBe(401);
});

test('a page of the backup is closed', async () => {
  expect((await fetch(`${server.url}/t/${slugs.inBackup}`)).status).toBe(404);
});

test("the page's owner is told why, and its names are hidden", async () => {
  const { api } = await server.signIn(club.login);
  const { tournaments } = await accepted(api('GET', '/sync/changes'));
  expect(tournaments[0].publication).toMatchObject({
    published: false,
    showNames: false,
    closedByRestore: true,
    slug: slugs.inBackup,
  });
});

test('a page first published after the backup gets the same slug again', async () => {
  const { api } = await server.signIn(club.login);
  expect(await publish(api, `/matches/${club.friendly.record.id}`)).toBe(slugs.lost);
});

test('a device resends the events that the restore lost', async () => {
  const api = await resumeDevice(phone, club.login);
  const { summary } = await accepted(api('GET', `/matches/${club.friendly.record.id}`));
  expect(summary.sets).toEqual([[2, 3]]);
});

test('a device resends the record edit that the restore lost', async () => {
  const api = await resumeDevice(phone, club.login);
  const { teams } = await accepted(api('GET', '/sync/changes'));
  expect(teams.find(({ record }) => record.id === club.team.id).record.players).toEqual([]);
});

test('a device resends the data of an account that is newer than the backup', async () => {
  const api = await resumeDevice(newcomer.device, newcomer.login);
  expect((await accepted(api('GET', '/sync/changes'))).matches).toMatchObject([
    { summary: { status: 'live' } },
  ]);
});

test('a database that holds data is refused', async () => {
  await expect(restoreInto(database)).rejects.toThrow('must be empty');
});

test("a server's start finishes a restore that was interrupted after the load", async () => {
  const interrupted = await createTestDatabase();
  onTestFinished(interrupted.drop);
  const loadAndFail = async (db) => {
    await loadDump(db, interrupted.url, dumpPath);
    throw new Error('Interrupted');
  };
  await expect(migrateDatabase(interrupted.url, MIGRATIONS_DIRECTORY, loadAndFail)).rejects.toThrow(
    'Interrupted',
  );
  await migrateDatabase(interrupted.url, MIGRATIONS_DIRECTORY);
  expect(await interrupted.query('select from sessions')).toEqual([]);
});

test('a record at the largest version can still be edited', async () => {
  const { api } = await server.signIn();
  const first = await accepted(putRecord(api, 'teams', club.team, 2 ** 31 - 1));
  const second = await accepted(
    putRecord(api, 'teams', { ...club.team, name: 'Second' }, first.version),
  );
  expect(second.record.name).toBe('Second');
});
