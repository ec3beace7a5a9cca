import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import { MAX_PAYLOAD_LENGTH } from '@/core/schemas/event';
import { prepareCallerLookup } from '../auth/callerLookup';
import type { Context } from '../context';
import { serveDevice, type Device } from './device';

const HEARTBEAT_MS = 20_000;

/** The app's socket: events come up, and word of other devices' writes goes down. */
export function createSyncSocket(context: Context) {
  const identify = prepareCallerLookup(context);
  // A character takes up to three bytes, and the rest is room for the envelope.
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_PAYLOAD_LENGTH * 4 });
  const devices = new Map<WebSocket, Device>();

  const heartbeat = setInterval(
    () => devices.forEach(({ checkPulse }) => checkPulse()),
    HEARTBEAT_MS,
  );

  return {
    upgrade(request: IncomingMessage, stream: Duplex, head: Buffer) {
      server.handleUpgrade(request, stream, head, (socket) => {
        devices.set(socket, serveDevice(context, identify, socket));
        socket.on('close', () => devices.delete(socket));
      });
    },

    close() {
      clearInterval(heartbeat);
      server.close();
      for (const socket of devices.keys()) socket.terminate();
    },
  };
}
