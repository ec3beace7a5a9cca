import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket, WebSocketServer } from 'ws';
import { freePort, LOOPBACK } from '@/dev/ports';
import type { Rig } from './rig';

type Weather = 'clear' | 'stormy' | 'hotel';

const MISHAPS = ['lost', 'replyLost', 'replyTorn', 'repeated', 'late'] as const;
const LONGEST_DELAY_MS = 2500;
const HOTEL_PAGE = '<!doctype html><title>Hotel Wi-Fi</title><h1>Sign in to go online</h1>';

/** A network on loopback between devices and the rig's server. */
export async function startProxy({ server, below, afterwards }: Rig) {
  let weather: Weather = 'clear';
  /** In a storm, each mishap befalls one in `rarity`. */
  const nextMishap = (rarity: number) => weather === 'stormy' && MISHAPS[below(rarity)];
  const delay = () => sleep(below(LONGEST_DELAY_MS));

  async function deliver({ method, url, headers }: IncomingMessage, body: Buffer) {
    const target = { host: LOOPBACK, port: server.port, method, path: url, headers };
    const reply = await new Promise<IncomingMessage>((resolve, reject) =>
      request(target, resolve).on('error', reject).end(body),
    );
    return { status: reply.statusCode ?? 502, headers: reply.headers, body: await buffer(reply) };
  }

  async function carry(incoming: IncomingMessage, response: ServerResponse) {
    const body = await buffer(incoming);
    if (weather === 'hotel') return response.setHeader('Content-Type', 'text/html').end(HOTEL_PAGE);
    const mishap = nextMishap(10);
    if (mishap === 'lost') return response.destroy();
    if (mishap === 'late') await delay();
    // The copy comes after later requests have overtaken it.
    if (mishap === 'repeated')
      delay()
        .then(() => deliver(incoming, body))
        .catch(() => {});
    const reply = await deliver(incoming, body);
    if (mishap === 'replyLost') return response.destroy();
    if (mishap === 'late') await delay();
    response.writeHead(reply.status, reply.headers);
    if (mishap !== 'replyTorn') return response.end(reply.body);
    response.write(reply.body.subarray(0, reply.body.length / 2), () => response.destroy());
  }

  /** A socket keeps its order, and loses a message only by breaking. */
  function relay(from: WebSocket, to: WebSocket, opened: Promise<unknown>, repeats: boolean) {
    let passed = opened;
    from.on('error', () => to.terminate()).on('close', () => to.terminate());
    from.on('message', (data) => {
      const mishap = nextMishap(15);
      passed = passed.then(async () => {
        if (mishap === 'lost') return from.terminate();
        if (mishap === 'late') await delay();
        if (from.readyState !== from.OPEN) return;
        to.send(String(data));
        if (mishap === 'repeated' && repeats) to.send(String(data));
      });
    });
  }

  const sockets = new WebSocketServer({ noServer: true });
  const cutSockets = () => sockets.clients.forEach((socket) => socket.terminate());
  const http = createServer((incoming, response) => {
    carry(incoming, response).catch(() => response.destroy());
  });
  http.on('upgrade', (incoming, stream, head) => {
    stream.on('error', () => stream.destroy());
    if (weather === 'hotel') {
      return stream.end(`HTTP/1.1 200 OK\r\nContent-Type: text/html\r\n\r\n${HOTEL_PAGE}`);
    }
    sockets.handleUpgrade(incoming, stream, head, (near) => {
      const far = new WebSocket(server.url + incoming.url);
      const opened = new Promise((resolve) => far.once('open', resolve));
      relay(near, far, opened, true);
      relay(far, near, opened, false);
    });
  });

  const port = await freePort();
  await once(http.listen(port, LOOPBACK), 'listening');
  afterwards(() => {
    cutSockets();
    http.close().closeAllConnections();
  });

  return {
    url: `http://${LOOPBACK}:${port}`,
    turn(next: Weather) {
      weather = next;
      if (next !== 'clear') cutSockets();
    },
  };
}
