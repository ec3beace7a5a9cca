import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { resolveTournament } from '@/core/tournament/view/resolve';
import { apiAt } from '@/test/support/api';
import { createTestDatabase } from '@/test/support/database';
import { done, openDevice, realApi } from '@/test/support/device';
import { applyMigrations, insertRows } from '@/test/support/migrations';
import { startTestServer } from '@/test/support/server';
import { describeView } from './describeView';
import sample from './installation.json';

// The sample is a database, an organizer's phone and a volunteer's phone. Matches 3 and 4 stand at
// 1–1 on the server. Offline, the phones scored them on to 3–1 and 1–4, and the organizer ran late.

let database, server;

async function openPhone(values, online = true) {
  const phone = await openDevice({
    values: new Map(Object.entries(values)),
    api: realApi(server.url),
    online,
  });
  onTestFinished(phone.close);
  return phone;
}

const fetchPublicView = async () =>
  (await apiAt(server.url)('GET', `/live/${sample.slug}`)).body.details;
const fetchScore = async (number) =>
  (await fetchPublicView()).fixtures.find((fixture) => fixture.number === number).score.sets[0];
const listTournamentNames = (phone) =>
  [...phone.tournaments.state.getState().own.values()].map(({ record }) => record.name);

beforeEach(async () => {
  database = await createTestDatabase();
  await applyMigrations(database.url, 1);
  await insertRows(database, sample.tables);
  await database.query(`update sessions set expires_at = now() + interval '1 day'`);
  server = await startTestServer({ database });
});

afterEach(async () => {
  await server.close();
  await database.drop();
});

test('the public link shows the same fixtures and tables', async () => {
  expect(describeView(await fetchPublicView())).toEqual(sample.published);
});

test('the organizer’s phone shows the same fixtures and tables without a signal', async () => {
  const phone = await openPhone(sample.organizer, false);
  const view = resolveTournament(
    phone.tournament(sample.tournamentId),
    (id) => phone.match(id)?.summary,
  );
  expect(describeView(view)).toEqual(sample.onPhone);
});

test('the organizer’s unsent edit and points reach the server', async () => {
  await openPhone(sample.organizer);
  await expect.poll(async () => describeView(await fetchPublicView())).toEqual(sample.onPhone);
  await expect.poll(() => fetchScore(3)).toEqual([3, 1]);
});

test('the volunteer’s unsent points reach the server under the stored pass', async () => {
  await openPhone(sample.volunteer);
  await expect.poll(() => fetchScore(4)).toEqual([1, 4]);
});

test('the unsent edit is kept as a copy if the server has moved on', async () => {
  const tablet = await openPhone({ session: sample.organizer.session });
  await expect.poll(() => tablet.tournament(sample.tournamentId)).toBeDefined();
  await done(
    tablet.tournaments.dispatch(sample.tournamentId, [
      { type: 'editDetails', fields: { name: 'Renamed' } },
    ]),
  );
  await expect.poll(async () => (await fetchPublicView()).name).toBe('Renamed');

  const phone = await openPhone(sample.organizer);
  await expect.poll(() => listTournamentNames(tablet)).toEqual(['Renamed', 'Harbour Open (2)']);
  expect(phone.tournaments.state.getState().all.get(sample.tournamentId).dropped).toHaveLength(1);
});
