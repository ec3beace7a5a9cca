import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { expect } from 'vitest';
import { freePort } from '@/dev/ports';
import { createLogger } from '@/server/logger';
import { accepted, apiAt } from '@/test/support/api';
import { CALLS, rowsOf } from '@/test/support/calls';
import { foundClub } from '@/test/support/club';
import { visitProvider } from '@/test/support/signIn';
import { startServer, test } from './fixtures';

const redeem = ({ url }, { returned, verifier }) =>
  apiAt(url)('POST', '/auth/session', { code: returned.code, verifier });

test('one login is one account, and signing out ends only that session', async ({ server }) => {
  const [phone, tablet] = [await server.signIn('ada'), await server.signIn('ada')];
  expect(phone.account).toEqual({ id: tablet.account.id, name: 'ada', email: 'ada@example.test' });
  await accepted(phone.api('POST', '/auth/signout'));
  expect((await phone.api('GET', '/sync/changes')).status).toBe(401);
  expect((await tablet.api('GET', '/sync/changes')).status).toBe(200);
});

test('a sign-in begun on one server ends on another', async ({ server }) => {
  const { PUBLIC_URL, OIDC_ISSUER, OIDC_CLIENT_SECRET } = server.context.settings;
  const { port } = await startServer({
    database: server.database,
    settings: { PUBLIC_URL, OIDC_ISSUER, OIDC_CLIENT_SECRET },
  });
  const visit = await visitProvider(server.url, 'ada', (url) =>
    url.pathname === '/auth/callback' ? Object.assign(new URL(url), { port }) : url,
  );
  expect(visit.returned.state).toBe(visit.sentState);
  expect((await redeem(server, visit)).status).toBe(200);
});

test('a code works once, and only with its verifier', async ({ server }) => {
  const [used, overheard] = [
    await visitProvider(server.url, 'ada'),
    await visitProvider(server.url, 'ada'),
  ];
  const twice = await Promise.all([redeem(server, used), redeem(server, used)]);
  expect(twice.map(({ status }) => status).sort()).toEqual([200, 401]);
  expect((await redeem(server, { ...overheard, verifier: used.verifier })).status).toBe(401);
});

test('codes and sessions expire', async ({ server }) => {
  let now = Date.now();
  const later = await startServer({ database: server.database, now: () => now });
  const [visit, { api }] = [await visitProvider(later.url, 'ada'), await later.signIn()];
  now += 3 * millisecondsInMinute;
  expect((await redeem(later, visit)).status).toBe(401);
  now += 89 * millisecondsInDay;
  expect((await api('GET', '/sync/changes')).status).toBe(200);
  now += millisecondsInDay;
  expect((await api('GET', '/sync/changes')).status).toBe(401);
});

test('a refusal at the provider comes back to the app', async ({ server }) => {
  const { returned, sentState } = await visitProvider(server.url, '');
  expect(returned).toEqual({ state: sentState, error: 'access_denied' });
});

test('so does a provider that is down', async ({ server }) => {
  const settings = { OIDC_ISSUER: `http://127.0.0.1:${await freePort()}`, LOG_LEVEL: 'silent' };
  const { url } = await startServer({ database: server.database, settings });
  expect((await visitProvider(url, 'ada')).returned.error).toBe('temporarily_unavailable');
});

test('a sign-in that took over 15 minutes returns as expired', async ({ server }) => {
  let now = Date.now();
  const { url } = await startServer({ database: server.database, now: () => now });
  const { returned } = await visitProvider(url, 'ada', (step) => {
    if (step.pathname === '/auth/callback') now += 16 * millisecondsInMinute;
    return step;
  });
  expect(returned.error).toBe('expired');
});

test('a code goes only to a listed address', async ({ server }) => {
  const statusFor = async (redirect) => {
    const query = new URLSearchParams({
      redirect,
      challenge: 'c'.repeat(43),
      state: 's'.repeat(16),
    });
    return (await apiAt(server.url)('GET', `/auth/start?${query}`)).status;
  };
  expect(await statusFor(`${server.url}/app/sign-in`)).toBe(302);
  for (const other of [
    'https://example.test/app/sign-in',
    `${server.url}/app/sign-in/more`,
    'rallybook://sign-in.example.test',
  ]) {
    expect(await statusFor(other)).toBe(400);
  }
});

test("deleting an account removes all its rows, and nobody else's", async ({ server, club }) => {
  const other = await foundClub(server);
  const before = await rowsOf(server.database, other);
  await accepted(club.api('DELETE', '/account'));
  expect(await rowsOf(server.database, club)).toEqual([]);
  expect(await rowsOf(server.database, other)).toEqual(before);
  expect((await club.pass.api('GET', '/pass')).status).toBe(401);
});

test('no secret is stored or logged, nor the parameters of a failed query', async () => {
  let log = '';
  const server = await startServer({
    logger: createLogger('debug', { write: (line) => (log += line) }),
  });
  const club = await foundClub(server);
  await club.pass.api('GET', '/sync/changes?since=1');
  await server.database.query(`alter table matches add check (remarks <> 'Rewritten')`);
  const failed = await club.api(...CALLS['PUT /matches/:id'](club));

  expect(failed.status).toBe(500);
  expect(log).toContain('"path":"/auth/callback"');
  expect(log).toContain('violates check constraint');
  expect(log + JSON.stringify(failed.body)).not.toMatch(/code=|state=|since=|Rewritten|@example/);
  const stored = JSON.stringify(await rowsOf(server.database, club));
  for (const secret of [club.token, club.pass.secret.split('.')[1]])
    expect(log + stored).not.toContain(secret);
});
