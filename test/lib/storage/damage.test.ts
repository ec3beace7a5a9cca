import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { done, newTeam, openDevice } from '@/test/support/device';
import { elapse, fakeWorld } from '@/test/support/fakeWorld';

const unreadableOn = (device) => device.device.state.getState().unreadableCount;

describe.each([
  ['cut short', (text) => text.slice(0, -9)],
  ['of the wrong shape', (text) => text.replace('"id"', '"key"')],
  ['of a later format', (text) => text.replace('"format":2', '"format":3')],
])('a record %s', (_, spoil) => {
  async function damage(device, keyEnd) {
    const { values } = device.storage;
    const key = [...values.keys()].find((each) => each.endsWith(keyEnd));
    const spoiled = spoil(values.get(key));
    values.set(key, spoiled);
    await device.restart();
    return spoiled;
  }

  test('is set aside and never overwritten, and everything else opens', async () => {
    const [phone, team] = [await openDevice(), newTeam()];
    await phone.teams.save(team);
    const id = await phone.startMatch();
    const spoiled = await damage(phone, `team/${team.id}`);
    expect([phone.team(team.id), unreadableOn(phone), phone.matchIds()]).toEqual([
      undefined,
      1,
      [id],
    ]);

    await done(phone.teams.save(team));
    expect(unreadableOn(await phone.restart())).toBe(1);
    expect([...phone.storage.values.values()]).toContain(spoiled);

    await done(phone.device.discardUnreadable());
    expect([unreadableOn(await phone.restart()), phone.team(team.id).name]).toEqual([0, team.name]);
  });

  test("is rebuilt from the log if it is a match's list entry", async () => {
    const phone = await openDevice();
    const id = await phone.startMatch({ court: 'Centre' });
    await phone.play(id, 'AAB');
    await damage(phone, `match/${id}`);
    expect(phone.match(id)).toMatchObject({
      record: { court: 'Centre' },
      summary: { sets: [[2, 1]] },
    });
  });

  test("leaves a guest's match missing if it is the log", async () => {
    const phone = await openDevice();
    const [id, other] = [await phone.startMatch(), await phone.startMatch()];
    await damage(phone, `log/${id}`);
    expect(await phone.matches.open(id)).toEqual({ ok: false, error: 'notFound' });
    expect([await phone.score(other), unreadableOn(phone)]).toEqual(['0–0', 1]);
  });

  test('is still fetched again after a launch without a signal', async () => {
    const phone = await fakeWorld().device();
    const id = await phone.startMatch();
    await done(phone.publishing.publish('match', id));
    await elapse();
    phone.setOnline(false);
    await damage(phone, `match/${id}`);
    await phone.restart({ online: true });
    await elapse();
    expect(phone.match(id).publication.published).toBe(true);
  });

  test('leaves device and server the same if it is the list of deletions', async () => {
    const phone = await fakeWorld().device();
    const id = await phone.startMatch();
    await elapse();
    phone.setOnline(false);
    await phone.matches.remove(id);
    await damage(phone, 'deletions');
    phone.setOnline(true);
    await elapse();
    expect(phone.matchIds()).toEqual([id]);
  });

  test('comes back from the server for an account', async () => {
    const [phone, team] = [await fakeWorld().device(), newTeam()];
    await phone.teams.save(team);
    const id = await phone.startMatch();
    await phone.play(id, 'AB');
    await elapse();
    await damage(phone, `log/${id}`);
    await damage(phone, `team/${team.id}`);
    await elapse();
    expect([phone.team(team.id).name, await phone.score(id)]).toEqual([team.name, '1–1']);
  });
});

test('an event of an unknown type is kept through sync, storage and later presses', async () => {
  const world = fakeWorld();
  const phone = await world.device();
  const id = await phone.startMatch();
  const [first] = await phone.log(id);
  const unknown = { ...first, id: randomUUID(), seq: 2, type: 'challenge', payload: { a: [null] } };
  await elapse();
  world.ask('push', { matchId: id, events: [unknown] });
  await elapse();
  await phone.play(id, 'A');
  await phone.restart({ online: false });
  expect(await phone.log(id)).toContainEqual(unknown);
  expect(await phone.score(id)).toBe('1–0');
});

describe('deleting an account', () => {
  /** Saves a team on `device`, truncates its stored value and restarts. */
  async function storeUnreadableTeam(device, team) {
    await done(device.teams.save(team));
    await elapse();
    const { values } = device.storage;
    const key = [...values.keys()].find((each) => each.endsWith(`team/${team.id}`));
    values.set(key, values.get(key).slice(0, -1));
    await device.restart();
    await elapse();
  }

  test('erases its unreadable records', async () => {
    const phone = await fakeWorld().device();
    await storeUnreadableTeam(phone, newTeam());
    await done(phone.account.deleteAccount());
    expect([[...phone.storage.values.keys()], unreadableOn(phone)]).toEqual([['device/id'], 0]);
  });

  test("keeps the guest's unreadable records", async () => {
    const phone = await fakeWorld().device(null);
    await storeUnreadableTeam(phone, newTeam());
    await done(phone.account.signIn());
    await done(phone.account.deleteAccount());
    expect(unreadableOn(await phone.restart())).toBe(1);
  });
});
