import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../context';
import { publicRoutes } from '../pages/routes';
import { parseFeedRequest } from './feedRequest';
import { createRooms } from './rooms';

const POLICY_VIOLATION = 1008;
const MAX_PAYLOAD_BYTES = 1024;

function refuse(this: WebSocket) {
  this.close(POLICY_VIOLATION, 'Spectators cannot write.');
}

function drop(this: WebSocket) {
  this.terminate();
}

/** All that spectators reach: the pages, the polling fallback and the sockets. */
export function createLive(context: Context) {
  const rooms = createRooms(context);
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_PAYLOAD_BYTES });

  function admit(socket: WebSocket, { url = '', socket: connection }: IncomingMessage) {
    socket.on('error', drop).on('message', refuse);
    const { topic, since } = parseFeedRequest(url);
    rooms.admit(topic, { socket, connection }, since).catch(() => socket.terminate());
  }

  return {
    router: publicRoutes(context, rooms),

    upgrade(request: IncomingMessage, stream: Duplex, head: Buffer) {
      sockets.handleUpgrade(request, stream, head, admit);
    },

    close() {
      sockets.close();
      for (const socket of sockets.clients) socket.terminate();
      rooms.close();
    },
  };
}
