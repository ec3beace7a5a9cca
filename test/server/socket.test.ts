import { expect } from 'vitest';
import { accepted, apiAt } from '@/test/support/api';
import { CALLS } from '@/test/support/calls';
import { greetedSocket, openSyncSocket } from '@/test/support/syncSocket';
import { pushEvents } from '@/test/support/uploads';
import { startServer, test } from './fixtures';

const nextPoint = ({ table }) => table.play('A').log.at(-1);
const refusal = (code, eventId = null) => ({ type: 'refused', eventId, error: { code } });

test('an event is confirmed once stored, and its sender is not told to fetch it', async ({
  server,
  club,
}) => {
  const socket = await greetedSocket(server.url, club.token);
  const { log, matchId } = club.friendly.table.play('ABABABABAB');
  const sent = log.slice(-10);
  for (const event of sent) socket.send({ type: 'event', event });
  for (const { id } of sent) {
    expect(await socket.next()).toEqual({
      type: 'stored',
      reply: { matchId, stored: [id], change: expect.any(Number), merged: null },
    });
  }
  expect((await accepted(club.api('GET', `/matches/${matchId}`))).events).toEqual(log);
});

test('other devices and passes hear of it, on any server', async ({ server, club }) => {
  const second = await startServer({ database: server.database });
  const listeners = await Promise.all(
    [server, second].flatMap(({ url }) => [
      greetedSocket(url, club.token),
      greetedSocket(url, club.pass.secret),
    ]),
  );
  await accepted(pushEvents(club.api, [nextPoint(club.onCourt1)]));
  for (const socket of listeners) expect(await socket.next()).toEqual({ type: 'changed' });
});

test('nobody hears of a write that they cannot read', async ({ server, club }) => {
  for (const token of [(await server.signIn()).token, club.pass.secret]) {
    const socket = await greetedSocket(server.url, token);
    await accepted(club.api(...CALLS['PUT /matches/:id'](club)));
    socket.send({ type: 'hello', token });
    expect(await socket.next()).toEqual({ type: 'ready' });
  }
});

test.for(['the same', 'another'])(
  "a point does not tell another court's pass on %s server to pull",
  async (serverName, { server, club }) => {
    const { url } =
      serverName === 'another' ? await startServer({ database: server.database }) : server;
    const socket = await greetedSocket(url, club.pass.secret);
    const ownerSocket = await greetedSocket(url, club.token);
    await accepted(pushEvents(club.api, [nextPoint(club.onCourt2)]));
    expect(await ownerSocket.next()).toEqual({ type: 'changed' });
    // A pull waits for the same snapshot as the socket's check of the point.
    await accepted(apiAt(url, club.pass.secret)('GET', '/sync/changes'));
    socket.send({ type: 'hello', token: club.pass.secret });
    expect(await socket.next()).toEqual({ type: 'ready' });
  },
);

test("a result tells another court's pass to pull", async ({ server, club }) => {
  const socket = await greetedSocket(server.url, club.pass.secret);
  await accepted(pushEvents(club.api, club.onCourt2.table.winSets('AA').log));
  expect(await socket.next()).toEqual({ type: 'changed' });
});

test('with no hello, or a wrong token, it is refused and closed', async ({ server, club }) => {
  const event = nextPoint(club.friendly);
  const [silent, wrong] = [await openSyncSocket(server.url), await openSyncSocket(server.url)];
  expect(await silent.sendEvent(event)).toMatchObject(refusal('unauthorized', event.id));
  expect(await wrong.hello('wrong')).toMatchObject(refusal('unauthorized'));
  expect([await silent.closed, await wrong.closed]).toEqual([1008, 1008]);
});

test("another account's match is not found", async ({ server, club }) => {
  const socket = await greetedSocket(server.url, (await server.signIn()).token);
  const event = nextPoint(club.friendly);
  expect(await socket.sendEvent(event)).toMatchObject(refusal('notFound', event.id));
});

test.for([
  ['POST /auth/signout', ({ token }) => token],
  ['DELETE /account', ({ token }) => token, 'accountDeleted'],
  ['DELETE /tournaments/:id/passes/:target', ({ pass }) => pass.secret],
])(
  '%s closes a socket that is open on another server',
  async ([route, tokenOf, code = 'unauthorized'], { server, club }) => {
    const { url } = await startServer({ database: server.database });
    const socket = await greetedSocket(url, tokenOf(club));
    await accepted(club.api(...CALLS[route](club)));
    expect(await socket.answer()).toMatchObject(refusal(code));
    expect(await socket.closed).toBe(1008);
  },
);

test('a revocation holds even if word of it never arrives', async ({ server, club }) => {
  const socket = await greetedSocket(server.url, club.pass.secret);
  await server.database.query('delete from passes where owner_id = $1', [club.account.id]);
  const event = nextPoint(club.onCourt1);
  expect(await socket.sendEvent(event)).toMatchObject(refusal('unauthorized', event.id));
});

test('a malformed message is named and the socket goes on; an oversized one ends it', async ({
  server,
  club,
}) => {
  const socket = await greetedSocket(server.url, club.token);
  const event = nextPoint(club.friendly);
  expect(await socket.ask('{')).toMatchObject(refusal('invalid'));
  expect(await socket.sendEvent({ ...event, seq: 0 })).toMatchObject({
    eventId: event.id,
    error: { message: expect.stringContaining('event.seq') },
  });
  expect((await socket.sendEvent(event)).type).toBe('stored');
  socket.send('x'.repeat(200_000));
  expect(await socket.closed).toBe(1009);
});
