import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { expect, onTestFinished } from 'vitest';
import { localSettings } from '@/dev/backend';
import { write } from '@/server/db/write';
import { webAppRoutes } from '@/server/routes/webApp';
import { readSettings } from '@/server/settings';
import { apiAt } from '@/test/support/api';
import { CALLS } from '@/test/support/calls';
import { foundClub, savedTeam } from '@/test/support/club';
import { createTestDatabase } from '@/test/support/database';
import { startTestServer } from '@/test/support/server';
import { greetedSocket } from '@/test/support/syncSocket';
import { pushEvents, putRecord } from '@/test/support/uploads';
import { startServer, test } from './fixtures';

const SETTINGS = {
  ...localSettings('postgres://127.0.0.1/rallybook', 4000),
  OIDC_ISSUER: 'https://id.example.test',
  OIDC_CLIENT_ID: 'id',
  OIDC_CLIENT_SECRET: 'secret',
  OIDC_LABEL: 'Club login',
};

test.for([
  ['DATABASE_URL', ''],
  ['PUBLIC_URL', 'scores.example.test'],
  ['PUBLIC_URL', 'https://example.test/scores'],
  ['OIDC_CLIENT_SECRET', undefined],
  ['PASS_KEY', 'short'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['EXTRA_REDIRECTS', 'anywhere'],
  ['ANDROID_PACKAGE', 'without.a.fingerprint'],
])('%s=%s is refused by name', ([name, value]) => {
  expect(() => readSettings({ ...SETTINGS, [name]: value })).toThrow(new RegExp(`^${name}[^;]+$`));
});

test('a public address may end in a slash', () => {
  expect(readSettings({ ...SETTINGS, PUBLIC_URL: 'https://Example.test/' }).PUBLIC_URL).toBe(
    'https://example.test',
  );
});

test('servers that start together migrate one empty database', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  for (const server of await Promise.all([1, 2, 3].map(() => startTestServer({ database })))) {
    expect((await apiAt(server.url)('GET', '/health')).status).toBe(200);
    await server.close();
  }
});

test('without its database it answers 503, and recovers by itself', async () => {
  const server = await startServer();
  const club = await foundClub(server);
  const socket = await greetedSocket(server.url, (await server.signIn()).token);

  await server.database.setDown(true);
  for (const call of [
    ['GET', '/health'],
    ...Object.values(CALLS).map((callFor) => callFor(club)),
  ]) {
    expect(await club.api(...call)).toMatchObject({
      status: 503,
      body: { error: { code: 'unavailable' } },
    });
  }
  await server.database.setDown(false);
  // Writes may have gone unheard, so the listener's return sends every device to fetch.
  expect(await socket.next()).toEqual({ type: 'changed' });
  expect((await club.api(...CALLS['POST /sync/events'](club))).status).toBe(200);
});

test('connections cut in the middle of writes lose and double nothing', async () => {
  const server = await startServer();
  const { api, friendly } = await foundClub(server);
  const { log, matchId } = friendly.table.playTo(20, 20);
  let writing = true;
  async function insist(call) {
    const { status } = await call();
    expect(status).toBeOneOf([200, 503]);
    if (status === 503) await insist(call);
  }
  async function writeAll() {
    for (const event of log) {
      const team = savedTeam();
      await Promise.all([
        insist(() => pushEvents(api, [event])),
        insist(() => putRecord(api, 'teams', team)),
      ]);
    }
  }
  async function keepCutting() {
    for (let cuts = 0; writing && cuts < 40; cuts++) await server.database.cutConnections();
  }
  await Promise.all([writeAll().finally(() => (writing = false)), keepCutting()]);

  await insist(() => api('GET', '/health'));
  const stored = await server.database.query(
    'select id from events where match_id = $1 order by seq',
    [matchId],
  );
  expect(stored).toEqual(log.map(({ id }) => ({ id })));
  expect(
    await server.database.query('select distinct count(*)::int from players group by team_id'),
  ).toEqual([{ count: 2 }]);
});

test.for([
  { proxies: '0', statuses: [200, 200, 429, 429] },
  { proxies: '1', statuses: [200, 200, 429, 200] },
])(
  'the rate limit counts each address, behind $proxies proxies',
  async ({ proxies, statuses }, { server }) => {
    const settings = { REQUESTS_PER_MINUTE: '2', TRUSTED_PROXIES: proxies };
    const { url } = await startServer({ database: server.database, settings });
    for (const [index, client] of ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2'].entries()) {
      const response = await fetch(`${url}/auth/provider`, {
        headers: { 'x-forwarded-for': client },
      });
      expect(response.status).toBe(statuses[index]);
    }
  },
);

test('only a server on https tells browsers to insist on it', async ({ server }) => {
  const { port } = await startServer({
    database: server.database,
    settings: { PUBLIC_URL: 'https://127.0.0.1' },
  });
  const plain = (await apiAt(server.url)('HEAD', '/')).headers;
  const secure = (await apiAt(`http://127.0.0.1:${port}`)('HEAD', '/')).headers;
  expect(plain.get('content-security-policy')).toContain("script-src 'self';");
  expect(plain.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(plain.get('referrer-policy')).toBe('no-referrer');
  expect([plain, secure].map((headers) => headers.has('strict-transport-security'))).toEqual([
    false,
    true,
  ]);
});

test('the web app is compressed, cached by name, and opens at any screen', async ({ server }) => {
  const folder = mkdtempSync(join(tmpdir(), 'rallybook-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const bundle = `entry-${'0f'.repeat(16)}.js`;
  writeFileSync(join(folder, 'index.html'), 'the app');
  writeFileSync(join(folder, bundle), ';'.repeat(5000));
  writeFileSync(join(folder, `${bundle}.br`), brotliCompressSync('precompressed'));
  const { url } = await startServer({ database: server.database, webApp: webAppRoutes(folder) });
  const api = apiAt(url);

  for (const path of ['/app/', '/app/match/7']) {
    const { body, headers } = await api('GET', path);
    expect([body, headers.get('cache-control')]).toEqual(['the app', 'no-cache']);
  }
  const response = await fetch(`${url}/app/${bundle}`, {
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(await response.text()).toBe('precompressed');
  expect((await api('GET', '/app/older-bundle.js')).status).toBe(404);
});

test("once the phone apps are named, it vouches for their opening a pass's link", async ({
  server,
}) => {
  const settings = {
    APPLE_APP_ID: 'ABCDE12345.test.example',
    ANDROID_PACKAGE: 'test.example',
    ANDROID_FINGERPRINTS: Array(32).fill('0F').join(':'),
  };
  const { url } = await startServer({ database: server.database, settings });
  for (const [path, expected] of [
    ['/.well-known/apple-app-site-association', settings.APPLE_APP_ID],
    ['/.well-known/assetlinks.json', settings.ANDROID_FINGERPRINTS],
  ]) {
    expect((await apiAt(server.url)('GET', path)).status).toBe(404);
    expect(JSON.stringify((await apiAt(url)('GET', path)).body)).toContain(expected);
  }
});

test('stopping drops sockets, and lets a write in hand finish', async ({ server, club }) => {
  const stopping = await startTestServer({ database: server.database });
  const socket = await greetedSocket(stopping.url, club.token);
  const blocked = () =>
    server.database.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );

  // Another write to the account holds the push up until the server has begun to stop.
  const [push, stopped] = await write(
    server.context,
    { kind: 'access', ownerId: club.account.id },
    async () => {
      const call = apiAt(stopping.url, club.token)(...CALLS['POST /sync/events'](club));
      await expect.poll(blocked, { timeout: 10_000 }).toHaveLength(1);
      return [call, stopping.close()];
    },
  );
  expect((await push).status).toBe(200);
  await Promise.all([stopped, socket.closed]);
});
