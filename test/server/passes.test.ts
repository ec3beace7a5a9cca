import { expect } from 'vitest';
import { passSchema, passScopeSchema } from '@/core/schemas/pass';
import { mapFixtures } from '@/core/tournament/record';
import { createWindow } from '@/core/tournament/timetable/windows';
import { accepted, apiAt } from '@/test/support/api';
import { foundClub } from '@/test/support/club';
import { greetedSocket } from '@/test/support/syncSocket';
import { createRedrawEdit, editDraft, organize } from '@/test/support/tournaments';
import { pushEvents, putRecord } from '@/test/support/uploads';
import { startServer, test } from './fixtures';
import { ALLOWED, attemptMatchCalls, pullChanges, REFUSED } from './passAttempts';

const teamNames = ({ teams }) => teams.map(({ record }) => record.name).sort();
const passesPath = ({ tournament }) => `/tournaments/${tournament.id}/passes`;
const editTournament = ({ api, tournament }, changes) =>
  accepted(putRecord(api, 'tournaments', { ...tournament, ...changes }, 1));

test('a pass scores its own court and no other', async ({ server, club }) => {
  expect(await attemptMatchCalls(server, club.pass.secret, club.onCourt1)).toEqual(ALLOWED);
  expect(await attemptMatchCalls(server, club.pass.secret, club.onCourt2)).toEqual(REFUSED);
  expect(await attemptMatchCalls(server, club.pass.secret, club.friendly)).toEqual(REFUSED);
});

test("nor the same court of the organizer's other tournament", async ({ server, club }) => {
  const other = organize('singleElim', 4, { startDate: '2099-06-06' });
  await accepted(putRecord(club.api, 'tournaments', other.tournament));
  const { secret } = await accepted(club.api('PUT', `${passesPath(other)}/1`));
  expect(await attemptMatchCalls(server, secret, club.onCourt1)).toEqual(REFUSED);
  expect(await pullChanges({ api: apiAt(server.url, secret) })).toMatchObject({
    tournaments: [{ record: { id: other.tournament.id } }],
    matches: [],
    teams: [],
  });
});

test('nor a match of a discarded schedule', async ({ server, club }) => {
  const redrawn = editDraft(club.tournament, createRedrawEdit(club.tournament));
  const discards = [club.onCourt1.record.id, club.onCourt2.record.id];
  await accepted(putRecord(club.api, 'tournaments', redrawn, 1, discards));
  expect(await attemptMatchCalls(server, club.pass.secret, club.onCourt1)).toEqual(REFUSED);
  expect((await pullChanges(club.pass)).matches).toEqual([]);
});

test('it cannot take a match out of its fixture', async ({ club }) => {
  for (const change of [
    { tournamentId: null },
    { fixtureId: null },
    { fixtureId: club.onCourt2.record.fixtureId },
  ]) {
    expect(
      (await putRecord(club.pass.api, 'matches', { ...club.onCourt1.record, ...change }, 1)).status,
    ).toBe(403);
  }
});

test("it reads other courts' summaries, but not their remarks or any hidden link", async ({
  club,
}) => {
  const { api, onCourt1, onCourt2, tournament } = club;
  const slugs = [];
  for (const path of [`/matches/${onCourt1.record.id}`, `/tournaments/${tournament.id}`]) {
    await accepted(api('POST', `${path}/publish`));
    slugs.push((await accepted(api('DELETE', `${path}/publish`))).slug);
  }
  const changes = await pullChanges(club.pass);
  const entryOf = ({ record }) => changes.matches.find((entry) => entry.record.id === record.id);

  expect(changes.matches).toHaveLength(2);
  expect(entryOf(onCourt1).record).toEqual(onCourt1.record);
  expect(entryOf(onCourt2)).toMatchObject({
    record: { referee: '', remarks: '' },
    summary: { status: 'live' },
  });
  expect(JSON.stringify(changes)).not.toMatch(new RegExp(slugs.join('|')));
});

test('it gets a roster once that team is due on its court', async ({ club }) => {
  const first = await pullChanges(club.pass);
  expect(teamNames(first)).toEqual(['T1', 'T4']);

  const playing = club.onCourt2.table.play('A');
  await accepted(pushEvents(club.api, playing.log));
  const afterPoint = await pullChanges(club.pass, first.cursor);
  expect(afterPoint).toMatchObject({
    tournaments: [],
    teams: [],
    matches: [{ summary: { sets: [[1, 0]] } }],
  });

  await accepted(pushEvents(club.api, playing.winSets('AA').log));
  expect(teamNames(await pullChanges(club.pass, afterPoint.cursor))).toEqual(['T2']);
});

test('it follows fixtures that move between courts', async ({ server, club }) => {
  const { cursor } = await pullChanges(club.pass);
  const moved = mapFixtures(club.tournament, (fixture) => ({
    ...fixture,
    court: 3 - fixture.court,
  }));
  await accepted(
    putRecord(club.api, 'tournaments', moved, 1, [
      club.onCourt1.record.id,
      club.onCourt2.record.id,
    ]),
  );

  expect((await pullChanges(club.pass, cursor)).matches).toMatchObject([
    { record: club.onCourt2.record, version: 1 },
  ]);
  expect(await attemptMatchCalls(server, club.pass.secret, club.onCourt1)).toEqual(REFUSED);
  expect(await attemptMatchCalls(server, club.pass.secret, club.onCourt2)).toEqual(ALLOWED);
});

test('the organizer sees the same pass on any device, until it is revoked', async ({
  server,
  club,
}) => {
  const { api } = await server.signIn(club.login);
  const { secret } = club.pass;
  expect(await accepted(api('GET', passesPath(club)))).toMatchObject([{ court: 1, secret }]);
  expect(await accepted(api('PUT', `${passesPath(club)}/1`))).toMatchObject({ secret });

  await accepted(api('DELETE', `${passesPath(club)}/1`));
  expect(await accepted(api('GET', passesPath(club)))).toEqual([]);
  expect((await accepted(api('PUT', `${passesPath(club)}/1`))).secret).not.toBe(secret);
  expect((await club.pass.api('GET', '/pass')).status).toBe(401);
});

test('the stored half of a secret opens nothing', async ({ server, club }) => {
  const [id] = club.pass.secret.split('.');
  for (const token of [id, `${id}.`, `${id}.${'A'.repeat(22)}`]) {
    expect((await apiAt(server.url, token)('GET', '/pass')).status).toBe(401);
  }
});

test('a pass goes with its court', async ({ club }) => {
  await editTournament(club, { courts: club.tournament.courts.slice(1) });
  expect((await club.pass.api('GET', '/pass')).status).toBe(401);
  expect((await club.api('PUT', `${passesPath(club)}/1`)).status).toBe(404);
});

test("a pass expires two days after the tournament's last day, wherever that moves", async () => {
  let now = Date.parse('2099-06-08T21:59:59Z');
  const server = await startServer({ now: () => now });
  const club = await foundClub(server);
  const socket = await greetedSocket(server.url, club.pass.secret);
  expect(await accepted(club.pass.api('GET', '/pass'))).toEqual({
    kind: 'court',
    tournamentId: club.tournament.id,
    court: 1,
    expiresAt: '2099-06-08T22:00:00.000Z',
  });

  now += 1000;
  expect((await club.pass.api('GET', '/pass')).status).toBe(401);
  expect((await socket.sendEvent(club.onCourt1.table.play('A').log.at(-1))).error.code).toBe(
    'unauthorized',
  );
  expect((await club.api('PUT', `${passesPath(club)}/2`)).status).toBe(403);

  await editTournament(club, { windows: [...club.tournament.windows, createWindow('2099-06-07')] });
  expect((await club.pass.api('GET', '/pass')).status).toBe(200);
});

test('a pass has a valid expiry when a fixture is on the last valid day', async ({ club }) => {
  const time = '2999-12-31T23:00:00.000Z';
  await editTournament(
    club,
    mapFixtures(club.tournament, (fixture) =>
      fixture.number === 3 ? { ...fixture, time } : fixture,
    ),
  );

  expect(await accepted(club.pass.api('GET', '/pass'))).toEqual(
    expect.schemaMatching(passScopeSchema),
  );
  expect(await accepted(club.api('GET', passesPath(club)))).toEqual([
    expect.schemaMatching(passSchema),
  ]);
});
