import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { newTeam, openDevice, realApi } from '@/test/support/device';
import { createFakeServer } from '@/test/support/fakeServer';

/** What stands between the app and its server, and answers every request in its place. */
async function impostor(status, body = '<html>Welcome to the hotel</html>') {
  const server = createServer((_, response) => response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return realApi(`http://127.0.0.1:${server.address().port}`);
}

test.each([
  [200, undefined],
  [200, '{}'],
  [200, ''],
  [400, undefined],
  [401, undefined],
  [410, undefined],
  [502, undefined],
])("a %i that is not our server's counts as no reply", async (status, body) => {
  const api = (await impostor(status, body)).as('token');
  const team = newTeam();
  const calls = [api.put('team', team, 0), api.remove('team', team.id), api.changes(0)];
  const outcomes = await Promise.allSettled(calls);
  expect(outcomes.map(({ reason }) => reason?.code)).toEqual(calls.map(() => 'unreachable'));
});

test("a hotel's sign-in page acknowledges nothing", async () => {
  const phone = await openDevice({
    api: await impostor(200),
    session: createFakeServer().signIn(),
  });
  onTestFinished(phone.close);
  await phone.play(await phone.startMatch(), 'AABA');
  await phone.sync.syncNow();
  expect(phone.status()).toMatchObject({ phase: 'retrying', pendingEvents: 4, rejected: [] });
  expect(await phone.account.provider()).toEqual({ ok: false, error: 'unreachable' });
});
