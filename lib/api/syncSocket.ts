import ReconnectingWebSocket from 'partysocket/ws';
import { PROTOCOL_VERSION } from '@/core/schemas/protocol';
import { serverMessageSchema, type AppMessage } from '@/core/schemas/sync';
import { parseJson } from '@/lib/storage/json';
import type { SocketHandlers, SyncSocket } from './syncApi';

// partysocket copies each message into a MessageEvent, which React Native does not make global.
// Only listeners get the copy, and `onmessage` gets the original.
Object.assign(globalThis, { MessageEvent: globalThis.MessageEvent ?? Event });

export function openSyncSocket(
  address: string,
  token: string,
  { onMessage, onDown }: SocketHandlers,
  WebSocket?: unknown,
): SyncSocket {
  const socket = new ReconnectingWebSocket(`${address.replace(/^http/, 'ws')}/sync/socket`, null, {
    WebSocket,
    // Spread out, so that a restarted server does not get every device back at once.
    minReconnectionDelay: 500 + Math.random() * 1000,
    maxReconnectionDelay: 30_000,
    reconnectionDelayGrowFactor: 2,
    // The sync queue covers what the socket misses.
    maxEnqueuedMessages: 0,
  });
  const say = (message: AppMessage) => void socket.send(JSON.stringify(message));

  socket.onopen = () => say({ type: 'hello', token, protocol: PROTOCOL_VERSION });
  socket.onclose = onDown;
  socket.onmessage = ({ data }) => {
    const message = parseJson(String(data), serverMessageSchema);
    if (message) onMessage(message);
  };

  return { send: (event) => say({ type: 'event', event }), close: () => socket.close() };
}
