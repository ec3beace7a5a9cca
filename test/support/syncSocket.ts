import { on, once } from 'node:events';
import { WebSocket } from 'ws';
import type { MatchEvent } from '@/core/schemas/event';
import { PROTOCOL_VERSION } from '@/core/schemas/protocol';
import { serverMessageSchema, type ServerMessage } from '@/core/schemas/sync';

/** The app's side of /sync/socket, with nothing sent yet. */
export async function openSyncSocket(serverUrl: string) {
  const socket = new WebSocket(`${serverUrl}/sync/socket`);
  const messages = on(socket, 'message', { close: ['close'] });
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  async function next(): Promise<ServerMessage> {
    const { done, value } = await messages.next();
    if (done) throw new Error('The socket closed');
    return serverMessageSchema.parse(JSON.parse(String(value[0])));
  }

  /** The next message other than `changed`. */
  async function answer(): Promise<ServerMessage> {
    const message = await next();
    return message.type === 'changed' ? answer() : message;
  }

  const send = (message: unknown) =>
    socket.send(typeof message === 'string' ? message : JSON.stringify(message));

  function ask(message: unknown) {
    send(message);
    return answer();
  }

  return {
    send,
    next,
    answer,
    ask,
    closed,
    hello: (token: string) => ask({ type: 'hello', token, protocol: PROTOCOL_VERSION }),
    sendEvent: (event: MatchEvent | undefined) => ask({ type: 'event', event }),
    close: () => socket.terminate(),
  };
}

export async function greetedSocket(serverUrl: string, token: string) {
  const socket = await openSyncSocket(serverUrl);
  const greeting = await socket.hello(token);
  if (greeting.type !== 'ready') throw new Error(`Not let in: ${JSON.stringify(greeting)}`);
  return socket;
}
