import fc from 'fast-check';
import { v4 } from 'uuid';
import { expect, test } from 'vitest';
import { openConflict, settleConflict } from '@/core/log/conflict';
import { RESET } from '@/core/log/applyAction';
import { createSeededRandom } from '@/core/tournament/random';
import { newTeam, point } from '@/test/support/device';
import { elapse, fakeWorld } from '@/test/support/fakeWorld';
import { setupFor } from '@/test/support/table';

const HOUR = 3_600_000;
const STEPS = 150;
const START = { type: 'matchStart', payload: setupFor('beach') };
const MISHAPS = ['lost', 'replyLost', 'repeated', ...Array(7)];

async function simulate(seed) {
  const random = createSeededRandom(seed);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const newId = () => v4({ random: Uint8Array.from({ length: 16 }, () => random() * 256) });
  const world = fakeWorld();
  const team = newTeam('Harbour City', []);
  world.ask('put', 'team', team, 0);

  const devices = [];
  for (const offset of [-HOUR, 0, HOUR]) {
    const switches = { slow: () => random() ** 3 * 3000, mishap: () => pick(MISHAPS) };
    devices.push(await world.device('ana', { switches, newId, now: () => Date.now() + offset }));
  }

  /** What each scorer was shown, less what someone deleted after the server or they had it. */
  const shown = new Map();
  const players = [];
  const note = (log, from) => log.slice(from).forEach((event) => shown.set(event.id, event));
  const excuse = (log) => log.forEach(({ id }) => shown.delete(id));
  const logOn = (device, id) => device.matches.logs.getState().all.get(id)?.events;
  const { answer } = world.server;
  world.server.answer = (token, call, ...values) => {
    const isThere = () =>
      world.ask('changes', 0, Infinity).matches.some(({ record }) => record.id === values[1]);
    if (call === 'remove' && isThere()) excuse(world.ask('download', values[1], 0).events);
    return answer(token, call, ...values);
  };

  const pressing = (choose) => async (device, id) => {
    const pressed = id && choose(logOn(device, id));
    const outcome = pressed && (await device.matches.press(id, pressed));
    if (outcome?.ok) note(outcome.value, -[pressed].flat().length);
  };

  const moves = [
    [30, pressing(() => point(pick(['A', 'B'])))],
    [4, pressing(() => ({ type: 'undo' }))],
    [2, pressing(() => ({ type: 'result', payload: { kind: 'abandoned' } }))],
    [1, pressing(() => pick([RESET, [RESET, START]]))],
    [
      4,
      pressing(
        (log) => openConflict(log) && settleConflict(openConflict(log), [pick(log).deviceId]),
      ),
    ],
    [
      3,
      async (device) => {
        const outcome = await device.matches.start({}, START);
        if (outcome.ok) note(logOn(device, outcome.value), 0);
      },
    ],
    [
      1,
      async (device, id) => {
        if (!id) return;
        excuse(logOn(device, id));
        await device.matches.remove(id);
      },
    ],
    [2, (device, id) => id && device.matches.edit(id, { remarks: newId() })],
    [
      4,
      async (device) => {
        const [mine, player] = [
          device.team(team.id),
          { id: newId(), number: 1, name: '', role: 'player' },
        ];
        const outcome =
          mine && (await device.teams.save({ ...mine, players: [...mine.players, player] }));
        if (outcome?.ok) players.push(player.id);
      },
    ],
    [6, (device) => device.setOnline(random() < 0.7)],
    [2, (device) => device.restart()],
    // The app dies within its next few writes, whatever they are for.
    [3, (device) => (device.storage.writesLeft = Math.floor(random() * 6))],
  ].flatMap(([weight, move]) => Array(weight).fill(move));

  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices);
    if (device.storage.writesLeft <= 0) await device.restart();
    await pick(moves)(device, pick([...device.matches.logs.getState().all.keys()]));
    await elapse(1 + random() * 2000);
  }

  for (const device of devices) {
    Object.assign(device.api, { mishap: undefined, slow: undefined });
    if (device.storage.writesLeft < Infinity) await device.restart();
    device.setOnline(true);
  }
  await elapse(130_000);

  const { matches, teams } = world.ask('changes', 0, Infinity);
  const logs = matches.map(({ record }) => world.ask('download', record.id, 0).events);
  const stored = logs.flat().map(({ id }) => id);
  expect(stored).toHaveLength(new Set(stored).size);
  expect([...shown.values()].filter(({ id }) => !stored.includes(id))).toEqual([]);
  expect(teams[0].record.players.map(({ id }) => id).sort()).toEqual(players.sort());

  for (const device of devices) {
    expect(device.status()).toMatchObject({ phase: 'synced', rejected: [] });
    expect(device.team(team.id)).toEqual(teams[0].record);
    expect(device.matchIds().sort()).toEqual(matches.map(({ record }) => record.id).sort());
    for (const [index, entry] of matches.entries()) {
      expect(device.match(entry.record.id)).toMatchObject(entry);
      expect(await device.log(entry.record.id)).toEqual(logs[index]);
    }
    device.close();
  }
}

test('three devices converge through a bad network, crashes and clocks an hour apart', () =>
  fc.assert(fc.asyncProperty(fc.noShrink(fc.noBias(fc.nat())), simulate), {
    numRuns: Number(process.env.SIMULATIONS ?? 15),
  }));
