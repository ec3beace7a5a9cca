import { describe, expect, test, vi } from 'vitest';
import { RESET } from '@/core/log/applyAction';
import { summarize } from '@/core/log/summary';
import { done, newTeam, openDevice, point, pressesOf } from '@/test/support/device';
import { DEFAULTED, elapse, fakeWorld } from '@/test/support/fakeWorld';
import { fiveSetMatch, setupFor, start } from '@/test/support/table';

const NOT_SAVED = { ok: false, error: 'notSaved' };

async function liveMatch() {
  const phone = await openDevice();
  return { phone, id: await phone.startMatch() };
}

test('a press is shown only once it is written', async () => {
  const { phone, id } = await liveMatch();
  const shownWhileWriting = [];
  phone.storage.gate = async () =>
    shownWhileWriting.push(phone.matches.logs.getState().all.get(id).events.length);
  await phone.play(id, 'A');
  expect([shownWhileWriting, await phone.score(id)]).toEqual([[1], '1–0']);
});

test('ten quick taps are ten events, in order', async () => {
  const { phone, id } = await liveMatch();
  let delay = 10;
  phone.storage.gate = () => new Promise((resolve) => setTimeout(resolve, delay--));
  await Promise.all([...'AABABBBAAA'].map((team) => phone.matches.press(id, point(team))));
  await phone.restart();
  expect((await phone.log(id)).map(({ team }) => team).join('')).toBe('AABABBBAAA');
});

test('a failed write leaves the score as it was and says so', async () => {
  const { phone, id } = await liveMatch();
  phone.storage.capacity = phone.storage.size();
  expect(await phone.matches.press(id, point('A'))).toEqual(NOT_SAVED);
  expect(await phone.matches.start({}, pressesOf(start().log))).toEqual(NOT_SAVED);
  expect([await phone.score(id), phone.matchIds()]).toEqual(['0–0', [id]]);
  phone.storage.capacity = Infinity;
  await phone.play(id, 'B');
  expect(await (await phone.restart()).score(id)).toBe('0–1');
});

test('of several presses, a refused one saves none', async () => {
  const { phone, id } = await liveMatch();
  const outcome = await phone.matches.press(id, Array(3).fill({ type: 'timeout', team: 'A' }));
  expect(outcome).toMatchObject({ error: { code: 'noTimeoutsLeft' } });
  expect(await phone.log(id)).toHaveLength(1);
});

test('what could not be read back is not stored', async () => {
  const { phone, id } = await liveMatch();
  const invalid = { ok: false, error: 'invalid' };
  expect(await phone.matches.edit(id, { court: 'x'.repeat(61) })).toEqual(invalid);
  expect(await phone.teams.save(newTeam(' '))).toEqual(invalid);
  expect((await phone.restart()).device.state.getState().unreadableCount).toBe(0);
});

test('starting a match again keeps the details that are not given', async () => {
  const { phone, id } = await liveMatch();
  await done(phone.matches.edit(id, { remarks: 'Wet floor', court: '1' }));
  await done(phone.matches.start({ id, court: '2' }, [RESET, ...pressesOf(start().log)]));
  expect(phone.match(id).record).toMatchObject({ remarks: 'Wet floor', court: '2' });
});

test('a team in an unfinished match cannot be deleted', async () => {
  const [phone, setup] = [await openDevice(), setupFor()];
  const team = { ...newTeam(), id: setup.teams.A.id };
  await phone.teams.save(team);
  const id = await phone.startMatch({}, setup);
  expect(await phone.teams.remove(team.id)).toEqual({ ok: false, error: 'forbidden' });
  await phone.matches.press(id, DEFAULTED);
  await done(phone.teams.remove(team.id));
  expect((await phone.restart()).team(team.id)).toBeUndefined();
});

test('a five-set match with two rosters of 40 takes under 30 KB', async () => {
  const phone = await openDevice();
  const { log } = fiveSetMatch(start('indoor', { rosterSize: 40, liberos: [13, 14] }));
  const times = log.map(({ createdAt }) => Date.parse(createdAt));
  await phone.restart({ now: () => times.shift() ?? Date.now() });
  await done(phone.matches.start({}, pressesOf(log)));
  expect(phone.storage.size()).toBeLessThan(30_000);
});

test('launch reads only the logs of open matches', async () => {
  const { phone, id } = await liveMatch();
  await phone.matches.press(await phone.startMatch(), DEFAULTED);
  await phone.play(id, 'AAB');
  await phone.restart();
  expect(phone.storage.read.filter((key) => key.includes('/log/'))).toEqual([`guest/log/${id}`]);
  expect(phone.match(id).summary.sets).toEqual([[2, 1]]);
});

describe('the match on screen', () => {
  test('is there again after a cold start, until it is left', async () => {
    const { phone, id } = await liveMatch();
    const { deviceId } = phone.device.state.getState();
    phone.matches.putOnScreen(id);
    await phone.play(id, 'A');
    await phone.restart();
    expect(phone.device.state.getState()).toMatchObject({ deviceId, matchToResume: id });
    phone.matches.putOnScreen(id)();
    await phone.log(id);
    expect((await phone.restart()).device.state.getState().matchToResume).toBeNull();
  });

  test('changes the lists when it ends or is left, not at every point', async () => {
    const { phone, id } = await liveMatch();
    const leave = phone.matches.putOnScreen(id);
    const listChanged = vi.fn();
    phone.matches.state.subscribe(listChanged);
    await phone.play(id, 'AAB');
    expect(listChanged).not.toHaveBeenCalled();
    await phone.matches.press(id, { type: 'result', payload: { kind: 'abandoned' } });
    expect(phone.match(id).summary.status).toBe('abandoned');
    await phone.matches.press(id, { type: 'undo' });
    await phone.play(id, 'B');
    leave();
    await phone.log(id);
    expect(phone.match(id).summary.sets).toEqual([[2, 2]]);
  });
});

test.each([
  ['a guest', null],
  ['an account', 'ana'],
])('a kill at any write loses and doubles nothing that %s was shown', async (_, login) => {
  const setup = setupFor('beach', {
    format: { setsToWin: 1, pointsPerSet: 2, decidingSetPoints: 2 },
  });
  const presses = [point('A'), point('A'), { type: 'undo' }, point('B'), point('A'), point('A')];
  for (let writes = 0, survived = false; !survived; writes++) {
    const world = fakeWorld();
    const phone = await world.device(login);
    phone.storage.writesLeft = writes;
    const { value: id } = await phone.matches.start({}, { type: 'matchStart', payload: setup });
    for (const pressed of id ? presses : []) {
      await phone.matches.press(id, pressed);
      await elapse();
    }
    const shown = phone.matches.logs.getState().all.get(id)?.events;
    survived = phone.storage.writesLeft >= 0;

    await phone.restart();
    await elapse();
    expect(phone.matchIds()).toEqual(id ? [id] : []);
    if (!id) continue;
    expect(phone.match(id).summary).toEqual(summarize(shown));
    expect(await phone.log(id)).toEqual(shown);
    if (login) expect(world.ask('download', id, 0).events).toEqual(shown);
    if (survived)
      expect(phone.match(id)).toMatchObject({ open: false, summary: { eventCount: 7 } });
  }
});
