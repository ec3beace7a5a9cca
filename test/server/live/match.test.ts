import { once } from 'node:events';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { LANGUAGES } from '@/lib/i18n/languages';
import { translatorFor } from '@/lib/i18n/catalogues';
import { createTranslator } from '@/lib/i18n/translate';
import { pageStrings } from '@/server/pages/pageStrings';
import { apiAt } from '@/test/support/api';
import { publish, publishMatch, Scorer } from '@/test/support/published';
import { startTestServer } from '@/test/support/server';
import { fiveSetMatch, start, Table } from '@/test/support/table';
import { blankMatchRecord, pushEvents, putRecord } from '@/test/support/uploads';
import { connectSpectator, soon } from './spectator';

let server, api, get;
beforeAll(async () => {
  server = await startTestServer();
  ({ api } = await server.signIn());
  get = (path) => apiAt(server.url)('GET', path);
});
afterAll(() => server.close());

test('a point arrives as its event and the state that it led to', async () => {
  const { scorer, slug } = await publishMatch(api, start().play('AA'));
  const spectator = await connectSpectator(server.url, slug);
  await scorer.send((table) => table.play('B'));

  await soon(() => spectator.messages.length).toBe(3);
  const { deviceId, ...event } = scorer.table.log.at(-1);
  expect(spectator.messages[1]).toEqual({ type: 'event', event });
  expect(spectator.messages[2].state).toMatchObject({
    set: 1,
    scores: [2, 1],
    setsWon: [0, 0],
    server: 'B',
    rotations: [scorer.table.court('A'), scorer.table.court('B')],
    timeoutsUsed: [0, 0],
    subsUsed: [0, 0],
  });
});

test('the patches of a whole match, with undos and a correction, add up to what a poll gives', async () => {
  const opening = start('indoor', { liberos: [13, 14] });
  const { log } = fiveSetMatch(opening).undo(3);
  const corrected = new Table(log).correct({
    kind: 'cancelPoints',
    team: 'A',
    count: 2,
    pointToOpponent: true,
  });
  const { slug } = await publishMatch(api, opening);
  const spectator = await connectSpectator(server.url, slug);
  for (const event of corrected.log.slice(1)) await pushEvents(api, [event]);

  const { state, details } = (await get(`/live/${slug}`)).body;
  expect(state.scores.join('–')).toBe(corrected.score);
  await soon(() => spectator.details).toEqual(details);
  expect(spectator.state).toEqual(state);
});

test('a match published before play starts by itself, and a reset takes it back', async () => {
  const table = start();
  const scorer = new Scorer(api, new Table([], undefined, table.matchId));
  await putRecord(api, 'matches', blankMatchRecord({ id: table.matchId }));
  const slug = await publish(api, scorer.path);
  const spectator = await connectSpectator(server.url, slug);
  expect((await get(`/m/${slug}`)).body).toContain('>Not started yet<');

  await scorer.send(() => table);
  await soon(() => spectator.state?.scores).toEqual([0, 0]);
  await scorer.send(() => table.correct({ kind: 'reset' }));
  await soon(() => spectator.state).toBeNull();
});

test.each(LANGUAGES)(
  'a page speaks the browser’s language as the app does: %s',
  async (language) => {
    const headers = { 'accept-language': `zu, ${language}-CH;q=0.9, en;q=0.1` };
    const html = await (await fetch(`${server.url}/m/unknown`, { headers })).text();
    const [inApp, onPage] = [
      translatorFor(language),
      createTranslator(language, (key) => pageStrings(language)[key]),
    ];
    expect(html).toContain(`<html lang="${language}"`);
    expect(html).toContain(inApp('spectator.unavailable'));
    for (const count of [1, 2, 5, 21, 22])
      expect(onPage('heat.target', { count })).toBe(inApp('heat.target', { count }));
  },
);

test('the referee is on one server and the spectator on another', async () => {
  const other = await startTestServer({ database: server.database });
  onTestFinished(other.close);
  const { scorer, slug } = await publishMatch(api, start());
  const spectator = await connectSpectator(other.url, slug);

  await scorer.send((table) => table.play('AAB'));
  await soon(() => spectator.state.scores).toEqual([2, 1]);
  await api('DELETE', `${scorer.path}/publish`);
  await soon(() => spectator.messages.at(-1)).toEqual({ type: 'unavailable' });
});

test('a change whose notification was missed arrives once the listener is back', async () => {
  const own = await startTestServer();
  onTestFinished(own.close);
  const { slug } = await publishMatch((await own.signIn()).api, start());
  const spectator = await connectSpectator(own.url, slug);

  await own.database.query("update matches set court = 'Centre court'");
  await own.database.cutConnections();
  await soon(() => spectator.details.court).toBe('Centre court');
});

test('with the database down a page says that it is stale, and recovers', async () => {
  const own = await startTestServer();
  onTestFinished(own.close);
  const { slug } = await publishMatch((await own.signIn()).api, start());
  const open = () => apiAt(own.url)('GET', `/m/${slug}`);

  await own.database.setDown(true);
  expect(await open()).toMatchObject({
    status: 503,
    body: expect.stringContaining('>No connection.'),
  });
  await own.database.setDown(false);
  await soon(async () => (await open()).status).toBe(200);
});

describe('a feed that was open before a database outage', () => {
  let ownServer, spectator, getPollStatus;
  beforeEach(async () => {
    ownServer = await startTestServer();
    onTestFinished(ownServer.close);
    const { slug } = await publishMatch((await ownServer.signIn()).api, start());
    spectator = await connectSpectator(ownServer.url, slug);
    getPollStatus = async () => (await apiAt(ownServer.url)('GET', `/live/${slug}`)).status;
    await ownServer.database.setDown(true);
  });

  test('closes its sockets', async () => {
    await soon(() => spectator.socket.readyState).toBe(spectator.socket.CLOSED);
  });

  test('answers polls with 503 until the database is back', async () => {
    await soon(getPollStatus).toBe(503);
    await ownServer.database.setDown(false);
    await soon(getPollStatus).toBe(200);
  });
});

test('a timeout ends by the server’s clock, though the scorer’s is wrong and its upload late', async () => {
  const { scorer, slug } = await publishMatch(api, start().play('A'));
  const spectator = await connectSpectator(server.url, slug);
  const pointArrived = Date.now();
  const [point, timeout] = scorer.table.timeout('B').log.slice(-2);
  await new Promise((resolve) => setTimeout(resolve, 300));
  await pushEvents(api, [
    { ...timeout, createdAt: new Date(Date.parse(point.createdAt) + 1).toISOString() },
  ]);

  await soon(() => spectator.state.pause).toMatchObject({
    kind: 'timeout',
    team: 'B',
    seconds: 30,
  });
  expect(spectator.state.pause.endsAt).toBeLessThanOrEqual(pointArrived + 30_001);
  expect(spectator.state.pause.endsAt).toBeGreaterThan(pointArrived);
});

test.each([
  ['an event', (event) => JSON.stringify({ type: 'event', event })],
  ['a greeting', () => JSON.stringify({ type: 'hello', token: 'x' })],
  ['a long message', () => 'x'.repeat(100_000)],
])('a spectator who sends %s is closed, and stores nothing', async (_, messageWith) => {
  const { scorer, slug } = await publishMatch(api, start());
  const [writer, bystander] = [
    await connectSpectator(server.url, slug),
    await connectSpectator(server.url, slug),
  ];
  writer.socket.send(messageWith(scorer.table.play('A').log.at(-1)));
  await once(writer.socket, 'close');

  expect((await api('GET', scorer.path)).body.events).toHaveLength(1);
  await scorer.send((table) => table.play('B'));
  await soon(() => bystander.state.scores).toEqual([0, 1]);
});

test('an address typed in capitals opens its page', async () => {
  const { api } = await server.signIn();
  const { slug } = await publishMatch(api, start());
  for (const path of [`/m/${slug.toUpperCase()}`, `/m/${slug}/tv`.toUpperCase()])
    expect((await api('GET', path)).status, path).toBe(200);
});
