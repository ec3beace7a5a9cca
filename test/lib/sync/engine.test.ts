import { beforeEach, expect, test } from 'vitest';
import { openConflict, settleConflict } from '@/core/log/conflict';
import { RESET } from '@/core/log/applyAction';
import { done, newTeam, pressesOf } from '@/test/support/device';
import { apart, DEFAULTED, elapse, fakeWorld } from '@/test/support/fakeWorld';
import { fiveSetMatch } from '@/test/support/table';

let world, phone, id;
const onServer = (matchId = id) => world.ask('download', matchId, 0).events;
const count = (call) => phone.api.calls.filter((made) => made === call).length;

beforeEach(async () => {
  world = fakeWorld();
  phone = await world.device();
  id = await phone.startMatch();
  await elapse();
  phone.api.calls.length = 0;
});

test('four points offline show 4, outlive a restart, and go up on reconnecting', async () => {
  phone.setOnline(false);
  await phone.play(id, 'AABA');
  await phone.restart();
  expect(phone.status()).toMatchObject({ phase: 'offline', pendingEvents: 4 });
  expect(phone.api.calls).toEqual([]);
  phone.setOnline(true);
  await elapse();
  expect(phone.status()).toMatchObject({ phase: 'synced', pendingEvents: 0 });
  expect(onServer()).toEqual(await phone.log(id));
});

test('a backlog of a whole match goes up in one request', async () => {
  const { log } = fiveSetMatch();
  await apart([phone], async () => (id = await done(phone.matches.start({}, pressesOf(log)))));
  expect([count('push'), count('download'), onServer().length]).toEqual([1, 0, log.length]);
});

test('a point goes over the socket, and the other device shows it unasked', async () => {
  const tablet = await world.device();
  await phone.play(id, 'A');
  await elapse();
  expect([count('socket'), count('push')]).toEqual([1, 0]);
  expect(tablet.match(id).summary.sets).toEqual([[1, 0]]);
});

test('the queue covers a point that the socket loses', async () => {
  phone.api.mishap = (call) => call === 'socket' && 'lost';
  await phone.play(id, 'A');
  await elapse(1000);
  expect(phone.status().pendingEvents).toBe(1);
  await elapse(1000);
  expect([phone.status().pendingEvents, onServer().length]).toEqual([0, 2]);
});

test('a device without a socket hears of a point within five seconds', async () => {
  const tablet = await world.device('ana', { switches: { socketsBlocked: true } });
  await phone.play(id, 'B');
  await elapse(5000);
  expect(await tablet.score(id)).toBe('0–1');
});

test('scoring does not wait for a slow server', async () => {
  phone.api.slow = () => 10_000;
  await phone.play(id, 'AAB');
  expect([await phone.score(id), onServer().length]).toEqual(['2–1', 1]);
  await elapse(60_000);
  expect([phone.status().pendingEvents, onServer().length]).toEqual([0, 4]);
});

test.each([
  ['silent', { offline: true }],
  ['failing', { refusing: () => 'internal' }],
])('a %s server is tried after growing delays, and each attempt counted', async (_, switches) => {
  await apart([phone], async () => {
    await phone.play(id, 'AB');
    Object.assign(phone.api, switches);
  });
  const seconds = [];
  for (let second = 1; second <= 200; second++) {
    const before = count('push');
    await elapse(1000);
    if (count('push') > before) seconds.push(second);
  }
  expect(seconds).toEqual([1, 3, 7, 15, 31, 63, 123, 183]);
  expect(phone.status()).toMatchObject({ phase: 'retrying', attempts: 9, pendingEvents: 2 });
  Object.assign(phone.api, { offline: false, refusing: undefined });
  await elapse(60_000);
  expect(phone.status()).toMatchObject({ phase: 'synced', attempts: 0, pendingEvents: 0 });
});

test('a silent server is not asked once for every waiting item', async () => {
  await apart([phone], async () => {
    for (let team = 0; team < 30; team++) await phone.teams.save(newTeam());
    phone.api.offline = true;
  });
  await elapse(60_000);
  expect(phone.api.calls.length).toBeLessThan(15);
});

test('an invalid record is set aside and named, and the rest goes up', async () => {
  const [bad, good] = [newTeam('Bad'), newTeam('Good')];
  phone.api.refusing = (call, _, record) => call === 'put' && record.name === 'Bad' && 'invalid';
  await apart([phone], () => Promise.all([phone.teams.save(bad), phone.teams.save(good)]));
  await phone.restart();
  await elapse(120_000);
  expect(phone.status().rejected).toEqual([{ entity: 'team', id: bad.id, name: 'Bad' }]);
  expect([count('put'), world.ask('changes', 0).teams.length]).toEqual([2, 1]);

  await phone.teams.save({ ...bad, name: 'Mended' });
  await elapse();
  expect([phone.status().rejected, world.ask('changes', 0).teams.length]).toEqual([[], 2]);
});

test('a record that is set aside counts as unsent', async () => {
  expect(phone.status().hasUnsent).toBe(false);
  phone.api.refusing = (call) => call === 'put' && 'invalid';
  await phone.teams.save(newTeam());
  await elapse();
  expect(phone.status()).toMatchObject({ pendingRecords: 0, hasUnsent: true });
});

test('of a refused batch only the invalid event is set aside, and it can be offered again', async () => {
  phone.api.refusing = (_, request) => request.events?.some(({ seq }) => seq === 4) && 'invalid';
  await apart([phone], () => phone.play(id, 'AABABBA'));
  expect(onServer().map(({ seq }) => seq)).toEqual([1, 2, 3, 5, 6, 7, 8]);
  expect(phone.status()).toMatchObject({ pendingEvents: 0, rejected: [{ id }] });
  expect(await phone.score(id)).toBe('4–3');

  phone.api.refusing = undefined;
  await phone.sync.retryRejected();
  expect([onServer().length, phone.status().rejected]).toEqual([8, []]);
});

test.each(['internal', 'forbidden', 'unreachable', 'rateLimited'])(
  'records that keep meeting %s stay queued and hold up no points',
  async (problem) => {
    phone.api.refusing = (call) => call === 'put' && problem;
    await apart([phone], async () => {
      for (const name of ['One', 'Two', 'Three']) await phone.teams.save(newTeam(name));
      await phone.play(id, 'AA');
    });
    await elapse(5000);
    expect(phone.status()).toMatchObject({ pendingEvents: 0, pendingRecords: 3, rejected: [] });
  },
);

test('two devices that scored apart get one log, and one choice settles both', async () => {
  const tablet = await world.device();
  await apart([phone, tablet], async () => {
    await phone.play(id, 'AA');
    await tablet.play(id, 'B');
  });
  expect(await tablet.log(id)).toEqual(await phone.log(id));
  expect(phone.match(id).summary.inConflict).toBe(true);

  const { deviceId } = tablet.device.state.getState();
  await done(
    tablet.matches.press(id, settleConflict(openConflict(await tablet.log(id)), [deviceId])),
  );
  await elapse();
  expect(phone.match(id).summary).toMatchObject({ inConflict: false, sets: [[0, 1]] });
});

test('an unfinished log comes at once, and a finished one when it is first opened', async () => {
  const finished = await phone.startMatch();
  await phone.matches.press(finished, DEFAULTED);
  await elapse();
  const tablet = await world.device();
  tablet.setOnline(false);
  await tablet.play(id, 'A');
  expect(tablet.match(finished).summary.status).toBe('finished');
  expect(await tablet.matches.open(finished)).toEqual({ ok: false, error: 'unreachable' });
  expect(await tablet.matches.press(finished, RESET)).toMatchObject({ error: 'unreachable' });

  tablet.setOnline(true);
  expect(await tablet.log(finished)).toHaveLength(2);
  await tablet.restart();
  await phone.matches.press(finished, RESET);
  await elapse();
  tablet.setOnline(false);
  expect([tablet.match(finished).summary, (await tablet.log(finished)).length]).toEqual([null, 3]);
});

test('a new device gets every page, and a sync with nothing new writes nothing', async () => {
  for (let team = 0; team < 45; team++) await phone.teams.save(newTeam());
  await elapse();
  const tablet = await world.device();
  expect(tablet.teams.state.getState().own.size).toBe(45);
  tablet.storage.written.length = tablet.api.calls.length = 0;
  await tablet.sync.syncNow();
  expect([tablet.storage.written, tablet.api.calls]).toEqual([[], ['changes']]);
});

test('a full device gives up logs that the server holds, rather than a point', async () => {
  const old = await done(phone.matches.start({}, pressesOf(fiveSetMatch().log)));
  await elapse();
  await phone.restart({ online: false });
  phone.storage.capacity = phone.storage.size();
  await phone.play(id, 'AAB');
  expect(phone.match(old).summary.status).toBe('finished');
  await phone.restart({ online: true });
  expect(await phone.log(old)).toEqual(onServer(old));
});

test('a synced point costs one write before it is shown, and one after', async () => {
  const { written } = phone.storage;
  phone.matches.putOnScreen(id);
  await elapse();
  phone.api.slow = () => 10;
  written.length = 0;
  await phone.play(id, 'A');
  expect(written).toHaveLength(1);
  await elapse(120_000);
  expect([written.length, onServer().length]).toEqual([2, 2]);
});

test('with a hanging server, pending events count as delayed within three seconds', async () => {
  phone.api.slow = () => 60_000;
  await phone.play(id, 'A');
  await elapse(1500);
  await phone.play(id, 'A');
  expect(phone.status().isDelayed).toBe(false);
  await elapse(1500);
  expect(phone.status()).toMatchObject({ isDelayed: true, pendingEvents: 2 });
});

test('Sync now uploads although the device is reported to be offline', async () => {
  phone.setOnline(false);
  await phone.play(id, 'A');
  await done(phone.sync.forceSync());
  expect([onServer().length, phone.status().phase]).toEqual([2, 'synced']);
});

test('Sync now without a server reports that, and stays offline', async () => {
  phone.setOnline(false);
  phone.api.offline = true;
  expect(await phone.sync.forceSync()).toEqual({ ok: false, error: 'unreachable' });
  expect(phone.status().phase).toBe('offline');
});
