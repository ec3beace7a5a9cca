import { once } from 'node:events';
import { immutableJSONPatch } from 'immutable-json-patch';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

export const soon = (read) => expect.poll(read, { timeout: 20_000, interval: 10 });

/** A socket on a feed that has had its first message. It keeps all that it hears. */
export async function watch(serverUrl, feed) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/live/${feed}`);
  const spectator = { socket, messages: [], state: undefined, details: undefined };
  socket.on('message', (data) => {
    const message = JSON.parse(String(data));
    if (message.type === 'clock') return;
    spectator.messages.push(message);
    if (message.type === 'event') return;
    spectator.state = message.state;
    spectator.details = message.patch
      ? immutableJSONPatch(spectator.details, message.patch)
      : message.details;
  });
  onTestFinished(() => socket.terminate());
  await once(socket, 'message');
  return spectator;
}
