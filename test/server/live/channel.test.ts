import { PassThrough } from 'node:stream';
import { expect, onTestFinished, test, vi } from 'vitest';
import { publicPlay } from '@/core/public/play';
import { publicView } from '@/core/public/view';
import { Channel } from '@/server/live/channel';
import { start } from '@/test/support/table';
import { blankMatchRecord } from '@/test/support/uploads';

const viewOf = ({ log }) =>
  publicView({ kind: 'match', record: blankMatchRecord() }, {}, publicPlay(log, false, Date.parse));

function watchedChannel(table) {
  const channel = new Channel();
  channel.show(viewOf(table), []);
  const sockets = [0, 1].map(() => ({ bufferedAmount: 0, send: vi.fn(), terminate: vi.fn() }));
  for (const socket of sockets) channel.join({ socket, connection: new PassThrough() });
  vi.clearAllMocks();
  return { channel, sockets };
}

test('all spectators are sent the very same bytes', () => {
  const table = start();
  const { channel, sockets } = watchedChannel(table);
  channel.show(viewOf(table.play('A')), []);
  expect(sockets[0].send.mock.lastCall[0]).toBe(sockets[1].send.mock.lastCall[0]);
});

test('a spectator who cannot keep up is dropped, and the others go on', () => {
  const table = start();
  const { channel, sockets } = watchedChannel(table);
  const [slow, quick] = sockets;
  slow.bufferedAmount = 200_000;
  channel.show(viewOf(table.play('A')), []);

  expect(slow.terminate).toHaveBeenCalled();
  expect(slow.send).not.toHaveBeenCalled();
  expect(quick.terminate).not.toHaveBeenCalled();
  expect(quick.send).toHaveBeenCalledOnce();
});

test('a view that has not changed is not sent, and silence is broken by the clock', () => {
  const table = start();
  const { channel, sockets } = watchedChannel(table);
  channel.show(viewOf(table), []);
  channel.beatIfSilentFor(Infinity);
  expect(sockets[0].send).not.toHaveBeenCalled();

  channel.beatIfSilentFor(0);
  expect(JSON.parse(sockets[0].send.mock.lastCall[0]).type).toBe('clock');
});

test('a version is forgotten 30 seconds after it was replaced', () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const table = start();
  const { channel } = watchedChannel(table);
  const { version } = channel.getView();
  channel.show(viewOf(table.play('A')), []);
  expect(channel.encodeChangesSince(version)).not.toBeNull();

  vi.advanceTimersByTime(30_001);
  expect(channel.encodeChangesSince(version)).toBeNull();
});

test('no patch spans a time when the view was unavailable', () => {
  const table = start();
  const { channel } = watchedChannel(table);
  const { version } = channel.getView();
  for (const view of [viewOf(table.play('A')), null, viewOf(table.play('AB'))])
    channel.show(view, []);
  expect(channel.encodeChangesSince(version)).toBeNull();
});
