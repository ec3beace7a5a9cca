import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { accepted, apiAt } from '@/test/support/api';
import { start } from '@/test/support/table';
import { putRecord, uploadMatch } from '@/test/support/uploads';
import { test as base } from './fixtures';

/** `oldApi` names no protocol version, like the first release. */
const test = base.extend('oldApi', ({ server, club }) => apiAt(server.url, club.token, {}));

test('an old app can upload a match and its events', async ({ club, oldApi }) => {
  const { log } = start().play('AB');
  const { id } = await uploadMatch(oldApi, log);
  expect((await accepted(club.api('GET', `/matches/${id}`))).events).toEqual(log);
});

test("an old app's PUT of a team strips no new field", async ({ club: { api, team }, oldApi }) => {
  const extended = {
    ...team,
    commandQueues: { [randomUUID()]: 3 },
    players: team.players.map((player) => ({ ...player, licence: 'L-1' })),
  };
  await accepted(putRecord(api, 'teams', extended, 1));
  const { record } = await accepted(putRecord(oldApi, 'teams', { ...team, name: 'Renamed' }, 2));
  expect(record).toEqual({ ...extended, name: 'Renamed' });
});

test("an old app's PUT of a match strips no new field", async ({ club, oldApi }) => {
  const { record } = club.friendly;
  const extended = { ...record, commandQueues: { [randomUUID()]: 3 } };
  await accepted(putRecord(club.api, 'matches', extended, 1));
  const reply = await accepted(putRecord(oldApi, 'matches', { ...record, court: '2' }, 2));
  expect(reply.record).toEqual({ ...extended, court: '2' });
});

test("an old app's PUT of a tournament is refused with a code that it knows", async ({
  club,
  oldApi,
}) => {
  expect(await putRecord(oldApi, 'tournaments', club.tournament, 1)).toMatchObject({
    status: 426,
    body: { error: { code: 'invalid', message: expect.stringContaining('Update the app') } },
  });
});

test('an old app is not sent the deletion of a rule set', async ({ club, oldApi }) => {
  await accepted(club.api('DELETE', `/rule-sets/${club.ruleSet.id}`));
  expect((await accepted(oldApi('GET', '/sync/changes'))).deleted).toEqual([]);
});

test('an old app is told of a restore if it has seen a change of an earlier epoch', async ({
  oldApi,
}) => {
  const { epoch, cursor } = await accepted(oldApi('GET', '/sync/changes'));
  const isRestored = async (verify) =>
    (await accepted(oldApi('GET', `/sync/changes?verify=${verify}`))).restored;
  expect([await isRestored(`0,${cursor}`), await isRestored(epoch - 1)]).toEqual([false, true]);
});
