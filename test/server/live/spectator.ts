import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { applyLiveMessage } from '@/web/applyLiveMessage';

export const soon = (read) => expect.poll(read, { timeout: 20_000, interval: 10 });

/** Opens a socket on `feed` and waits for its first message. Records all messages but `clock`. */
export async function connectSpectator(serverUrl, feed, initialView = null) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/live/${feed}`);
  const spectator = { socket, messages: [], state: undefined, details: undefined };
  let view = initialView;
  socket.on('message', (data) => {
    const message = JSON.parse(String(data));
    if (message.type !== 'clock') spectator.messages.push(message);
    view = applyLiveMessage(view, message);
    spectator.state = view?.state;
    spectator.details = view?.details;
  });
  onTestFinished(() => socket.terminate());
  await once(socket, 'message');
  return spectator;
}
