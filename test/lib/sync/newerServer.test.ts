import { beforeEach, expect, test } from 'vitest';
import { PROTOCOL_VERSION } from '@/core/schemas/protocol';
import { done, newTeam } from '@/test/support/device';
import { apart, elapse, fakeWorld } from '@/test/support/fakeWorld';

let world, phone;

beforeEach(async () => {
  world = fakeWorld();
  phone = await world.device();
});

/** Syncs two teams, the first with a colour that this release cannot parse. */
async function syncUnreadableTeam() {
  const teams = [newTeam('Unreadable'), newTeam('Readable')];
  const { answer } = world.server;
  await apart([phone], () => {
    for (const team of teams) world.ask('put', 'team', team, 0);
    world.server.answer = (...request) => {
      const reply = answer(...request);
      if (reply.teams?.length) reply.teams[0].record.colour = 'striped';
      return reply;
    };
  });
  world.server.answer = answer;
  return teams;
}

/** Restarts `phone` as after an update from a release with a lower protocol version. */
async function restartAfterUpdate() {
  const { values } = phone.storage;
  const key = [...values.keys()].find((each) => each.endsWith('/cursor'));
  values.set(key, values.get(key).replace(`"protocol":${PROTOCOL_VERSION}`, '"protocol":1'));
  await phone.restart({ online: true });
  await elapse();
}

test('one unreadable record does not fail its page', async () => {
  const [, readable] = await syncUnreadableTeam();
  expect(phone.team(readable.id)).toEqual(readable);
});

test('an unreadable record asks for an update, through a restart', async () => {
  await syncUnreadableTeam();
  expect((await phone.restart()).status().blocker).toBe('updateRequired');
});

test('the updated app fetches the record that it skipped', async () => {
  const [skipped] = await syncUnreadableTeam();
  await restartAfterUpdate();
  expect([phone.team(skipped.id), phone.status().blocker]).toEqual([skipped, null]);
});

test('the updated app pulls before it uploads an edit of a record stored by the old one', async () => {
  const team = newTeam();
  await done(phone.teams.save(team));
  await elapse();
  phone.setOnline(false);
  await done(phone.teams.save({ ...team, name: 'Renamed' }));
  phone.api.calls.length = 0;
  await restartAfterUpdate();
  expect(phone.api.calls.slice(0, 2)).toEqual(['changes', 'put']);
});

test('an app too old for a PUT keeps its queue and still uploads events', async () => {
  phone.api.refusing = (call, entity) => call === 'put' && entity === 'team' && 'updateRequired';
  await done(phone.teams.save(newTeam()));
  await phone.play(await phone.startMatch(), 'AB');
  await elapse();
  expect(phone.status()).toMatchObject({
    blocker: 'updateRequired',
    pendingRecords: 1,
    pendingEvents: 0,
  });
});
