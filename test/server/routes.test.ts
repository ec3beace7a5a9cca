import { describe, expect } from 'vitest';
import { accountRoutes } from '@/server/routes/accounts';
import { passRoutes } from '@/server/routes/passes';
import { recordRoutes } from '@/server/routes/records';
import { syncRoutes } from '@/server/routes/sync';
import { accepted, apiAt, PROTOCOL_HEADERS } from '@/test/support/api';
import { BAD_INPUT_CHECKS } from '@/test/support/badInput';
import { CALLS, rowsOf } from '@/test/support/calls';
import { test } from './fixtures';

test('the tables of calls leave out no route', ({ server }) => {
  const routes = [accountRoutes, passRoutes, recordRoutes, syncRoutes]
    .flatMap((routesFor) => routesFor(server.context).stack)
    .map(({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path}`);
  expect(BAD_INPUT_CHECKS.map(([name]) => name)).toEqual(expect.arrayContaining(routes));
});

describe.for(Object.entries(CALLS))('%s', ([route, callFor]) => {
  test('serves its caller', async ({ club }) => {
    const { api } = route === 'GET /pass' ? club.pass : club;
    expect((await api(...callFor(club))).status).toBeOneOf([200, 204]);
  });

  test('gives 401 with no token, or a wrong or revoked one', async ({ server, club }) => {
    await accepted(club.api('DELETE', `/tournaments/${club.tournament.id}/passes/1`));
    await accepted(club.api('POST', '/auth/signout'));
    const before = await rowsOf(server.database, club);
    for (const token of [undefined, 'wrong', club.token, club.pass.secret]) {
      expect(await apiAt(server.url, token)(...callFor(club))).toMatchObject({
        status: 401,
        body: { error: { code: 'unauthorized' } },
      });
    }
    expect(await rowsOf(server.database, club)).toEqual(before);
  });

  test('lets another account neither read, change nor take over the record', async ({
    server,
    club,
  }) => {
    await accepted(club.api(...CALLS['POST /matches/:id/publish'](club)));
    await accepted(club.api(...CALLS['POST /tournaments/:id/publish'](club)));
    const before = await rowsOf(server.database, club);
    const [method, path, sent] = callFor(club);
    const { status, body } = await (await server.signIn()).api(method, path, sent);

    if (sent && 'record' in sent) {
      // The id names a new record of its own, with no log and no link.
      expect(body).toMatchObject({ record: sent.record, version: sent.baseVersion + 1 });
      expect(body.summary ?? body.publication?.slug ?? null).toBeNull();
    } else if (route === 'GET /sync/changes') {
      expect(body).toMatchObject({ teams: [], matches: [], tournaments: [] });
    } else {
      expect(status).toBeOneOf([204, 403, 404]);
    }
    expect(await rowsOf(server.database, club)).toEqual(before);
  });

  if (!['GET /pass', 'GET /sync/changes'].includes(route)) {
    test("refuses a pass for the organizer's own business", async ({ server, club }) => {
      const before = await rowsOf(server.database, club);
      expect((await club.pass.api(...callFor(club))).status).toBe(403);
      expect(await rowsOf(server.database, club)).toEqual(before);
    });
  }

  if (/^PUT .*:id$|^POST .*(publish|events)$/.test(route)) {
    test('names what is wrong with a body, and stores nothing', async ({ server, club }) => {
      const before = await rowsOf(server.database, club);
      const [method, path, valid] = callFor(club);
      const [field] = Object.keys(valid);
      for (const [body, status, cause, type = 'application/json'] of [
        ['{"cut": ', 400, 'JSON'],
        [JSON.stringify({ ...valid, [field]: 7 }), 400, `${field}: `],
        [JSON.stringify(valid), 400, 'application/json', 'text/plain'],
        [JSON.stringify(valid), 400, 'charset', 'application/json; charset=koi8-r'],
        [JSON.stringify({ ...valid, padding: 'x'.repeat(4_000_000) }), 413, 'limit of'],
      ]) {
        const headers = {
          ...PROTOCOL_HEADERS,
          authorization: `Bearer ${club.token}`,
          'content-type': type,
        };
        const response = await fetch(server.url + path, { method, headers, body });
        expect([response.status, (await response.json()).error.message]).toEqual([
          status,
          expect.stringContaining(cause),
        ]);
      }
      expect(await rowsOf(server.database, club)).toEqual(before);
    });
  }
});
