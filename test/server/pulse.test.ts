import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';
import { serveDevice } from '@/server/sync/device';

test('a device that answers a ping while its hello is being checked stays connected', async () => {
  const calls = { send: vi.fn(), ping: vi.fn(), pause() {}, resume() {}, terminate: vi.fn() };
  const socket = Object.assign(new EventEmitter(), calls);
  const feed = { follow: () => ({ account() {}, stop() {} }) };
  const device = serveDevice({ feed }, async () => ({ ownerId: 'club' }), socket);

  device.checkPulse();
  socket.emit('message', JSON.stringify({ type: 'hello', token: 't'.repeat(43) }));
  socket.emit('pong');
  await vi.waitFor(() => expect(socket.send).toHaveBeenCalledWith('{"type":"ready"}'));
  device.checkPulse();

  expect(socket.terminate).not.toHaveBeenCalled();
});
