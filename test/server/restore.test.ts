import { expect, onTestFinished, vi } from 'vitest';
import { findPostgres, runSql } from '@/dev/postgres';
import { accepted } from '@/test/support/api';
import { createTestDatabase } from '@/test/support/database';
import { done, newTeam, openDevice, realApi } from '@/test/support/device';
import { startTestServer } from '@/test/support/server';
import { putRecord } from '@/test/support/uploads';
import { test } from './fixtures';

const TIMEOUT_MS = 30_000;

/** Replaces the database `target` with a copy of `source`, which must have no connections. */
async function copyDatabase(source, target) {
  const getName = ({ url }) => new URL(url).pathname.slice(1);
  await target.drop();
  await runSql(
    await findPostgres(),
    `create database ${getName(target)} template ${getName(source)}`,
  );
}

/** A server and a synced device with one team and one match, just after a backup. */
async function startWithBackup() {
  const [database, backup] = [await createTestDatabase(), await createTestDatabase()];
  let server = await startTestServer({ database });
  const [api, session] = [realApi(server.url), await server.signIn()];
  const phone = await openDevice({ api, session });
  onTestFinished(async () => {
    phone.close();
    await server.close();
    await Promise.all([database.drop(), backup.drop()]);
  });

  async function copyWhileStopped(source, target) {
    phone.setOnline(false);
    await server.close();
    await copyDatabase(source, target);
    server = await startTestServer({ database, port: server.port });
  }

  async function syncPhone() {
    phone.setOnline(true);
    await phone.sync.syncNow();
    await vi.waitFor(() => expect(phone.status().phase).toBe('synced'), TIMEOUT_MS);
  }

  const team = newTeam();
  await done(phone.teams.save(team));
  const matchId = await phone.startMatch();
  await syncPhone();
  await copyWhileStopped(database, backup);
  await syncPhone();
  async function restoreBackup() {
    await copyWhileStopped(backup, database);
    await database.query('update accounts set epoch = epoch + 1');
  }
  return { caller: api.as(session.token), phone, team, matchId, syncPhone, restoreBackup };
}

/** Loses three events and a team edit in a restore, adds 12 teams, and then syncs the device. */
async function syncAfterRestoreAndNewWrites() {
  const { caller, phone, team, matchId, syncPhone, restoreBackup } = await startWithBackup();
  await phone.play(matchId, 'AAB');
  await done(phone.teams.save({ ...team, players: [] }));
  await syncPhone();

  await restoreBackup();
  for (let index = 0; index < 12; index++) await caller.put('team', newTeam(), 0);
  await syncPhone();
  return { caller, phone, team, matchId };
}

test('a device resends the events that a restore lost', async () => {
  const { caller, matchId } = await syncAfterRestoreAndNewWrites();
  expect((await caller.download(matchId, 0)).events).toHaveLength(4);
});

test('a device resends the record edit that a restore lost', async () => {
  const { caller, team } = await syncAfterRestoreAndNewWrites();
  const { teams } = await caller.changes(0);
  expect(teams.find(({ record }) => record.id === team.id).record.players).toEqual([]);
});

test('a device downloads every write made after a restore', async () => {
  const { phone } = await syncAfterRestoreAndNewWrites();
  expect(phone.teams.state.getState().own.size).toBe(13);
});

test('a record at the largest version can still be edited', async ({ club: { api, team } }) => {
  const first = await accepted(putRecord(api, 'teams', { ...team, name: 'First' }, 2 ** 31 - 1));
  const second = await accepted(
    putRecord(api, 'teams', { ...team, name: 'Second' }, first.version),
  );
  expect(second.record.name).toBe('Second');
});
