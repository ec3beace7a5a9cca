import { once } from 'node:events';
import { get } from 'node:http';
import { connect } from 'node:net';
import { describe, expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { LOOPBACK } from '@/dev/ports';
import { greetedSocket } from '@/test/support/syncSocket';
import { startServer, test } from './fixtures';

const FEED_PATH = '/live/unknown';

/** Resolves with the socket and the HTTP response to its upgrade request. */
function requestUpgrade(url, headers = {}) {
  const socket = new WebSocket(url, { headers });
  onTestFinished(() => socket.terminate());
  return new Promise((resolve, reject) => {
    const resolveResponse = (response) =>
      resolve({ socket, status: response.statusCode, headers: response.headers });
    socket.on('upgrade', resolveResponse).on('error', reject);
    socket.on('unexpected-response', (_request, response) => resolveResponse(response));
  });
}

test('an upgrade on an unknown path gets 404', async ({ server }) => {
  expect((await requestUpgrade(`${server.url}/health`)).status).toBe(404);
});

test('an upgrade pipelined behind a pending request closes only its connection', async ({
  server,
}) => {
  const connection = connect(server.port, LOOPBACK).resume();
  connection.write(
    'GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n' +
      `GET ${FEED_PATH} HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n`,
  );
  await once(connection, 'close');
  expect((await requestUpgrade(server.url + FEED_PATH)).status).toBe(101);
});

describe('the rate limit of upgrades', () => {
  const settings = { REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES: '1' };

  test.for([FEED_PATH, '/sync/socket'])('applies to %s', async (path, { server }) => {
    const { url } = await startServer({ database: server.database, settings });
    expect((await requestUpgrade(url + path)).status).toBe(101);
    const { status, headers } = await requestUpgrade(url + path);
    expect(status).toBe(429);
    expect(headers).toHaveProperty('retry-after');
  });

  test('counts each address behind a proxy separately', async ({ server }) => {
    const { url } = await startServer({ database: server.database, settings });
    for (const address of ['192.0.2.1', '192.0.2.2']) {
      const { status } = await requestUpgrade(url + FEED_PATH, { 'x-forwarded-for': address });
      expect(status).toBe(101);
    }
  });

  test('counts spectators and referees separately', async ({ server }) => {
    const { url } = await startServer({ database: server.database, settings });
    await requestUpgrade(url + FEED_PATH);
    expect((await requestUpgrade(`${url}/sync/socket`)).status).toBe(101);
  });
});

describe('when spectators hold all unreserved connections', () => {
  async function startFullServer({ database }) {
    const { url } = await startServer({ database, settings: { MAX_CONNECTIONS: '20' } });
    const sockets = [];
    while (sockets.length < 16) {
      const { socket, status } = await requestUpgrade(url + FEED_PATH);
      expect(status).toBe(101);
      sockets.push(socket);
    }
    return { url, sockets };
  }

  test('another spectator’s upgrade gets 503', async ({ server }) => {
    const { url } = await startFullServer(server);
    expect((await requestUpgrade(url + FEED_PATH)).status).toBe(503);
  });

  test('a referee connects and scores, however many more spectators try', async ({
    server,
    club,
  }) => {
    const { url } = await startFullServer(server);
    for (let attempt = 0; attempt < 20; attempt++) await requestUpgrade(url + FEED_PATH);
    const socket = await greetedSocket(url, club.token);
    const reply = await socket.sendEvent(club.friendly.table.play('A').log.at(-1));
    expect(reply.type).toBe('stored');
  });

  test('a poll is answered without keep-alive', async ({ server }) => {
    const { url } = await startFullServer(server);
    const [response] = await once(get(url + FEED_PATH), 'response');
    expect(response.resume().headers).toMatchObject({
      connection: 'close',
      'x-server-time': expect.any(String),
    });
  });

  test('a closed socket frees its connection', async ({ server }) => {
    const { url, sockets } = await startFullServer(server);
    sockets[0].terminate();
    await expect.poll(async () => (await requestUpgrade(url + FEED_PATH)).status).toBe(101);
  });
});
