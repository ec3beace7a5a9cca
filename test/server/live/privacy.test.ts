import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { apiAt } from '@/test/support/api';
import { publish, publishMatch, publishTournament, startFixture } from '@/test/support/published';
import { startTestServer } from '@/test/support/server';
import { start } from '@/test/support/table';
import { organize } from '@/test/support/tournaments';
import { pushEvents } from '@/test/support/uploads';
import { connectSpectator, soon } from './spectator';

const UNKNOWN = '0123456789abcdef';

let server, get;
beforeAll(async () => {
  server = await startTestServer();
  get = (path) => apiAt(server.url)('GET', path);
});
afterAll(() => server.close());

const matchPaths = (slug) => [`/m/${slug}`, `/m/${slug}/tv`, `/m/${slug}/overlay`, `/live/${slug}`];
const tournamentPaths = (slug, matchId) => [
  ...['', '/tv', '/court/1/tv', '/court/1/overlay', `/match/${matchId}`].map(
    (end) => `/t/${slug}${end}`,
  ),
  ...['', '/court/1', `/match/${matchId}`].map((end) => `/live/${slug}${end}`),
];
const replies = (paths) =>
  Promise.all(paths.map((path) => get(path).then(({ status, body }) => ({ status, body }))));

/** Every kind of event that holds a name or a device's id. */
async function sendSecrets(scorer) {
  const { deviceId, state } = scorer.table;
  const renamed = ({ name, colour }) => ({
    name,
    colour,
    players: [{ number: 1, name: 'Secret One' }],
  });
  await scorer.send((table) =>
    table
      .correct({
        kind: 'addPlayer',
        team: 'A',
        player: { number: 77, name: 'Secret Late', libero: false },
      })
      .correct({ kind: 'names', teams: { A: renamed(state.teams.A), B: renamed(state.teams.B) } })
      .correct({ kind: 'conflict', fromSeq: 1, seen: { [deviceId]: 3 }, drop: [] }),
  );
  const [point, undo, other] = scorer.table.play('A').undo().play('B').log.slice(-3);
  await pushEvents(scorer.api, [
    { ...point, payload: { note: 'Secret extra' } },
    { ...undo, payload: { ...undo.payload, targetSeq: 'Secret seq' } },
    { ...other, type: 'fromTheFuture', payload: { phone: 'Secret phone' } },
  ]);
}

test('nothing private is in any page or message of a match', async () => {
  const { api, account, token } = await server.signIn();
  const opening = start('indoor', { rosterSize: 8 });
  const { scorer, slug } = await publishMatch(api, opening, {
    referee: 'Secret Referee',
    remarks: 'Secret remark',
  });
  const spectator = await connectSpectator(server.url, slug);
  await scorer.send((table) =>
    table.correct({ kind: 'reset' }).press(opening.match.history[0].action),
  );
  await sendSecrets(scorer);
  await soon(() => spectator.messages.filter(({ event }) => event).length).toBe(7);

  const everything = JSON.stringify([spectator.messages, await replies(matchPaths(slug))]);
  for (const secret of [account.id, account.email, token, opening.deviceId, 'Secret', 'Player 2'])
    expect(everything).not.toContain(secret);

  await publish(api, scorer.path, true);
  await soon(() => spectator.state.servingPlayer.name).toBe('Secret One');
  expect((await get(`/m/${slug}`)).body).toContain('Player 2');
  await publish(api, scorer.path, false);
  await soon(() => JSON.stringify([spectator.state, spectator.details])).not.toMatch(
    /Secret|Player \d/,
  );
});

test('nor of a tournament', async () => {
  const { api, account } = await server.signIn();
  const desk = organize('roundRobin', 4);
  const slug = await publishTournament(api, desk.tournament);
  const { matchId } = desk.match(1);
  const feeds = [slug, `${slug}/court/1`, `${slug}/match/${matchId}`];
  const spectators = await Promise.all(feeds.map((feed) => connectSpectator(server.url, feed)));
  const scorer = await startFixture(api, desk.tournament, desk.match(1));
  await sendSecrets(scorer);
  await soon(() => spectators[2].messages.at(-2)?.event?.type).toBe('undo');

  const heard = spectators.map(({ messages }) => messages);
  const everything = JSON.stringify([heard, await replies(tournamentPaths(slug, matchId))]);
  for (const secret of [account.id, account.email, scorer.table.deviceId, 'Secret'])
    expect(everything).not.toContain(secret);

  await publish(api, `/tournaments/${desk.tournament.id}`, true);
  await soon(() => spectators[2].state.servingPlayer.name).toBe('Secret One');
});

test.each([
  ['unpublishing', (path) => `${path}/publish`],
  ['deleting', (path) => path],
  ['deleting the account', () => '/account'],
])('after %s, a slug is just like an unknown one', async (_, removal) => {
  const [referee, organizer] = [await server.signIn(), await server.signIn()];
  const { scorer, slug } = await publishMatch(referee.api, start());
  const desk = organize('roundRobin', 4);
  const tournamentSlug = await publishTournament(organizer.api, desk.tournament);
  const { matchId } = desk.match(1);
  const paths = [...matchPaths(slug), ...tournamentPaths(tournamentSlug, matchId)];
  const feeds = [slug, tournamentSlug, `${tournamentSlug}/court/1`, UNKNOWN];
  const spectators = await Promise.all(feeds.map((feed) => connectSpectator(server.url, feed)));
  for (const { status } of await replies(paths)) expect(status).toBe(200);

  await referee.api('DELETE', removal(scorer.path));
  await organizer.api('DELETE', removal(`/tournaments/${desk.tournament.id}`));

  const unknown = await replies([...matchPaths(UNKNOWN), ...tournamentPaths(UNKNOWN, matchId)]);
  for (const { status } of unknown) expect(status).toBe(404);
  expect(await replies(paths)).toEqual(unknown);
  for (const { messages } of spectators)
    await soon(() => messages.at(-1)).toEqual({ type: 'unavailable' });
});

test('a match published by itself goes when its tournament is deleted', async () => {
  const { api } = await server.signIn();
  const desk = organize('roundRobin', 4);
  await publishTournament(api, desk.tournament);
  const scorer = await startFixture(api, desk.tournament, desk.match(1));
  const spectator = await connectSpectator(server.url, await publish(api, scorer.path));

  await api('DELETE', `/tournaments/${desk.tournament.id}`);
  await soon(() => spectator.messages.at(-1)).toEqual({ type: 'unavailable' });
});

test('a slug opens only what it published', async () => {
  const { api } = await server.signIn();
  const { tournament } = organize('roundRobin', 4);
  const slug = await publishTournament(api, tournament);
  const outside = await publishMatch(api, start(), {
    tournamentId: tournament.id,
    fixtureId: randomUUID(),
  });
  const { matchId } = outside.scorer.table;

  for (const path of [
    `/t/${slug}/match/${matchId}`,
    `/live/${slug}/match/${matchId}`,
    `/t/${slug}/court/3/tv`,
    `/t/${slug}/court/0/tv`,
    `/m/${slug}`,
    `/t/${outside.slug}`,
    `/live/${outside.slug}/court/1`,
    '/m/%00',
    '/m/%E0%A4%A',
    `/live/${'x'.repeat(3000)}`,
  ])
    expect((await get(path)).status, path).toBe(404);
});
