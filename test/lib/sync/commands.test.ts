import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { done, newTeam } from '@/test/support/device';
import { apart, elapse, fakeWorld } from '@/test/support/fakeWorld';
import { createRuleSet } from '@/test/support/uploads';

let world, phone, tablet, team;

function readOnBoth(read) {
  expect(read(tablet)).toEqual(read(phone));
  return read(phone);
}

const getPlayers = (device) => device.team(team.id).players;
const listNames = (device) => getPlayers(device).map(({ name }) => name);
const getEntry = (device) => device.teams.state.getState().all.get(team.id);
const savePlayers = (device, players) =>
  done(device.teams.save({ ...device.team(team.id), players }));

function editPlayer(device, index, fields) {
  const players = getPlayers(device);
  return savePlayers(device, players.with(index, { ...players[index], ...fields }));
}

beforeEach(async () => {
  world = fakeWorld();
  [phone, tablet] = [await world.device(), await world.device()];
  team = newTeam();
  await phone.teams.save(team);
  await elapse();
});

test('edits of different players both stand, through a restart', async () => {
  await apart([phone, tablet], async () => {
    await editPlayer(phone, 0, { name: 'Anna' });
    await editPlayer(tablet, 1, { name: 'Beata' });
    await tablet.restart();
  });
  expect(readOnBoth(listNames)).toEqual(['Anna', 'Beata']);
});

test('of two edits of one field, the last to sync stands whatever the clocks say', async () => {
  await apart([tablet, phone], async () => {
    await editPlayer(phone, 0, { name: 'Synced last' });
    await editPlayer(tablet, 0, { name: 'Edited last' });
  });
  expect(readOnBoth(listNames)).toEqual(['Synced last', 'Bea']);
});

test('two devices that each pick a captain end with one', async () => {
  await apart([phone, tablet], async () => {
    await editPlayer(phone, 0, { role: 'captain' });
    await editPlayer(tablet, 1, { role: 'captain' });
  });
  expect(readOnBoth(getPlayers).map(({ role }) => role)).toEqual(['player', 'captain']);
});

test('a command whose reply was lost is not applied twice', async () => {
  phone.api.mishap = () => 'replyLost';
  await editPlayer(phone, 0, { name: 'First' });
  await elapse();
  await editPlayer(tablet, 0, { name: 'Second' });
  await elapse();
  phone.api.mishap = undefined;
  await elapse(10_000);
  expect(readOnBoth(listNames)).toEqual(['Second', 'Bea']);
});

test('an edit that is reverted after its reply was lost stays reverted', async () => {
  phone.api.mishap = () => 'replyLost';
  await editPlayer(phone, 0, { name: 'Typo' });
  await elapse();
  await editPlayer(phone, 0, { name: 'Ana' });
  phone.api.mishap = undefined;
  await elapse(10_000);
  expect(readOnBoth(listNames)).toEqual(['Ana', 'Bea']);
});

test('an edit made during an upload is kept', async () => {
  phone.api.slow = () => 1000;
  await editPlayer(phone, 0, { name: 'Anna' });
  await elapse(1500);
  await editPlayer(phone, 1, { name: 'Beata' });
  await elapse(10_000);
  expect(readOnBoth(listNames)).toEqual(['Anna', 'Beata']);
});

test('a device uses one queue for all its edits of a record', async () => {
  for (const name of ['One', 'Two', 'Three']) {
    await editPlayer(phone, 0, { name });
    await elapse();
    await phone.restart();
  }
  expect(Object.keys(tablet.team(team.id).commandQueues)).toHaveLength(1);
});

describe("an editor's save", () => {
  test('keeps a change that was synced while the editor was open', async () => {
    await editPlayer(tablet, 1, { name: 'Beata' });
    await elapse();
    await done(phone.teams.save({ ...team, name: 'Renamed' }, team));
    expect([phone.team(team.id).name, listNames(phone)]).toEqual(['Renamed', ['Ana', 'Beata']]);
  });

  test('adds back only the edited one of two players removed meanwhile', async () => {
    await savePlayers(tablet, []);
    await elapse();
    const players = team.players.with(0, { ...team.players[0], name: 'Anna' });
    await done(phone.teams.save({ ...team, players }, team));
    expect(listNames(phone)).toEqual(['Anna']);
  });
});

describe('an edit of a player that another device removed', () => {
  beforeEach(() =>
    apart([phone, tablet], async () => {
      await savePlayers(phone, team.players.slice(1));
      await editPlayer(tablet, 0, { name: 'Anna' });
      await editPlayer(tablet, 1, { name: 'Beata' });
    }),
  );

  test('is dropped alone', () => {
    expect(readOnBoth(listNames)).toEqual(['Beata']);
  });

  test('is listed for its author only, through a restart', async () => {
    await tablet.restart();
    expect(getEntry(tablet).dropped).toMatchObject([{ violation: 'playerRemoved' }]);
    expect(getEntry(phone).dropped).toEqual([]);
  });

  test('is forgotten once dismissed', async () => {
    await done(tablet.droppedCommands.dismiss({ entity: 'team', id: team.id }));
    expect(getEntry(await tablet.restart()).dropped).toEqual([]);
  });
});

test('two devices that start one match keep the details of both', async () => {
  const id = randomUUID();
  await apart([phone, tablet], async () => {
    await phone.startMatch({ id, referee: 'Ana' });
    await tablet.startMatch({ id, court: 'Centre' });
  });
  const record = readOnBoth((device) => device.match(id).record);
  expect(record).toMatchObject({ referee: 'Ana', court: 'Centre' });
});

test('successive edits of one field queue one command', async () => {
  const id = await phone.startMatch();
  await elapse();
  phone.setOnline(false);
  for (const remarks of ['W', 'Wet', 'Wet floor']) await done(phone.matches.edit(id, { remarks }));
  expect(phone.match(id).queue.commands).toMatchObject([{ command: { value: 'Wet floor' } }]);
});

describe('a rule set', () => {
  const ruleSet = createRuleSet();
  const listRuleSets = (device) =>
    [...device.ruleSets.state.getState().own.values()].map(({ record }) => record);

  test('keeps the name from one device and the format from another', async () => {
    const format = { ...ruleSet.format, pointsPerSet: 15 };
    await done(phone.ruleSets.save(ruleSet));
    await elapse();
    await apart([phone, tablet], async () => {
      await done(phone.ruleSets.save({ ...ruleSet, name: 'Juniors' }));
      await done(tablet.ruleSets.save({ ...ruleSet, format }));
    });
    expect(readOnBoth(listRuleSets)).toMatchObject([{ name: 'Juniors', format }]);
  });

  test('is deleted on every device', async () => {
    await done(phone.ruleSets.save(ruleSet));
    await elapse();
    await done(tablet.ruleSets.remove(ruleSet.id));
    await elapse();
    expect(readOnBoth(listRuleSets)).toEqual([]);
  });

  test("joins the account with a guest's other records", async () => {
    const guest = await world.device(null);
    await done(guest.ruleSets.save(ruleSet));
    await done(guest.account.signIn());
    await done(guest.account.attachGuestData());
    await elapse();
    expect(listRuleSets(tablet)).toMatchObject([{ id: ruleSet.id }]);
  });
});
