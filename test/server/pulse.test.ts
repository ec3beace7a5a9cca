import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';
import { serveDevice } from '@/server/sync/device';

const HELLO = JSON.stringify({ type: 'hello', token: 't'.repeat(43) });

function connectDevice() {
  const calls = { send: vi.fn(), ping: vi.fn(), pause() {}, resume() {}, terminate: vi.fn() };
  const socket = Object.assign(new EventEmitter(), calls);
  const feed = { follow: () => ({ account() {}, stop() {} }) };
  return { socket, device: serveDevice({ feed }, async () => ({ ownerId: 'club' }), socket) };
}

const waitForReady = (socket) =>
  vi.waitFor(() => expect(socket.send).toHaveBeenCalledWith('{"type":"ready"}'));

test('a device that answers a ping while its hello is being checked stays connected', async () => {
  const { socket, device } = connectDevice();
  device.checkPulse();
  socket.emit('message', HELLO);
  socket.emit('pong');
  await waitForReady(socket);
  device.checkPulse();

  expect(socket.terminate).not.toHaveBeenCalled();
});

test('an authenticated socket is terminated once it misses a ping', async () => {
  const { socket, device } = connectDevice();
  socket.emit('message', HELLO);
  await waitForReady(socket);
  device.checkPulse();
  socket.emit('pong');
  device.checkPulse();
  expect(socket.terminate).not.toHaveBeenCalled();

  device.checkPulse();
  expect(socket.terminate).toHaveBeenCalledOnce();
});

test('a socket that never sends hello is terminated although it answers pings', () => {
  const { socket, device } = connectDevice();
  device.checkPulse();
  socket.emit('pong');
  device.checkPulse();

  expect(socket.terminate).toHaveBeenCalledOnce();
});
