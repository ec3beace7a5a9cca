import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { MAX_RECEIPTS_PER_PULL } from '@/core/schemas/sync';
import { generateSchedule } from '@/core/tournament/generate';
import { done, newTeam } from '@/test/support/device';
import { apart, elapse, fakeWorld, firstMatchOn } from '@/test/support/fakeWorld';
import { organize } from '@/test/support/tournaments';

let world, phone, team, tournament, matchId, restoreBackup;

const getServerEvents = (id = matchId) => world.ask('download', id, 0).events;
const getServerTeams = () => world.ask('changes', 0).teams.map(({ record }) => record);

async function editTeam(device, fields) {
  await done(device.teams.save({ ...device.team(team.id), ...fields }));
  await elapse();
}

/** Runs `write` while every pull of `phone` fails, then takes `phone` offline. */
async function writeWithoutPull(write) {
  phone.api.mishap = (call) => call === 'changes' && 'lost';
  await write();
  await elapse();
  phone.setOnline(false);
  phone.api.mishap = undefined;
}

beforeEach(async () => {
  world = fakeWorld();
  phone = await world.device();
  team = newTeam();
  ({ tournament } = organize('roundRobin', 4));
  await phone.teams.save(team);
  await phone.tournaments.save(tournament);
  matchId = await phone.startMatch();
  await elapse();
  restoreBackup = world.server.backUp('ana');
});

test('events and matches newer than the backup are uploaded again', async () => {
  await phone.play(matchId, 'AAB');
  const laterMatchId = await phone.startMatch();
  await elapse();
  await apart([phone], restoreBackup);
  expect([getServerEvents().length, getServerEvents(laterMatchId).length]).toEqual([4, 1]);
  expect(phone.status().phase).toBe('synced');
});

test('a schedule generated after the backup replaces the restored one', async () => {
  const { schedule } = await done(
    phone.tournaments.update(tournament.id, (current) => generateSchedule(current, randomUUID())),
  );
  await elapse();
  await apart([phone], restoreBackup);
  expect(world.ask('changes', 0).tournaments[0].record.schedule.id).toBe(schedule.id);
});

test('a player removed after the backup stays removed', async () => {
  await editTeam(phone, { players: team.players.slice(1) });
  await apart([phone], restoreBackup);
  expect(getServerTeams()[0].players).toEqual(team.players.slice(1));
});

test('a team deleted after the backup is deleted again', async () => {
  await done(phone.teams.remove(team.id));
  await elapse();
  await phone.restart();
  await apart([phone], restoreBackup);
  expect([getServerTeams(), phone.team(team.id)]).toEqual([[], undefined]);
});

test('a device that missed the deletion of a match makes no copy of it', async () => {
  const tablet = await world.device();
  await editTeam(phone, { name: 'Renamed' });
  tablet.setOnline(false);
  await done(phone.matches.remove(matchId));
  await elapse();
  await apart([phone, tablet], restoreBackup);
  expect([phone.matchIds(), tablet.matchIds()]).toEqual([[], []]);
});

test.each(['first', 'last'])('the newer of two lost versions wins if sent %s', async (order) => {
  const tablet = await world.device();
  await editTeam(phone, { name: 'Version 2' });
  await editTeam(phone, { name: 'Version 3' });
  tablet.setOnline(false);
  await editTeam(phone, { name: 'Version 4' });
  await apart(order === 'first' ? [phone, tablet] : [tablet, phone], restoreBackup);
  expect([phone.team(team.id).name, tablet.team(team.id).name]).toEqual(['Version 4', 'Version 4']);
});

test('an edit made after the restore is kept if the record lost nothing', async () => {
  await phone.play(matchId, 'AAB');
  await elapse();
  await apart([phone], async () => {
    restoreBackup();
    await editTeam(await world.device(), { players: [] });
  });
  expect([getServerTeams()[0].players, phone.team(team.id).players]).toEqual([[], []]);
});

test('a restore is detected after another device has made more writes than were lost', async () => {
  await phone.play(matchId, 'AAB');
  await elapse();
  await apart([phone], async () => {
    restoreBackup();
    const tablet = await world.device();
    for (let index = 0; index < 8; index++) await tablet.teams.save(newTeam());
    await elapse();
  });
  expect([getServerEvents().length, phone.teams.state.getState().own.size]).toEqual([4, 9]);
});

test('an event acknowledged after the last pull is uploaded again', async () => {
  await writeWithoutPull(() => phone.play(matchId, 'A'));
  await phone.restart();
  await apart([phone], restoreBackup);
  expect(getServerEvents()).toHaveLength(2);
});

test('a record acknowledged after the last pull is uploaded again', async () => {
  await writeWithoutPull(() => editTeam(phone, { name: 'Renamed' }));
  await apart([phone], restoreBackup);
  expect(getServerTeams()[0].name).toBe('Renamed');
});

test('an acknowledgement from the restored server does not hide a lost one', async () => {
  await writeWithoutPull(() => phone.play(matchId, 'A'));
  await phone.play(matchId, 'B');
  await apart([phone], restoreBackup);
  expect(getServerEvents()).toHaveLength(3);
});

test('receipts beyond the limit of one pull are verified too', async () => {
  await writeWithoutPull(async () => {
    for (let index = 0; index < MAX_RECEIPTS_PER_PULL; index++) {
      await editTeam(phone, { name: `Name ${index}` });
    }
    restoreBackup = world.server.backUp('ana');
    await phone.play(matchId, 'A');
  });
  await apart([phone], restoreBackup);
  expect(getServerEvents()).toHaveLength(2);
});

test('a restore that lost nothing causes no upload', async () => {
  phone.api.calls.length = 0;
  await apart([phone], restoreBackup);
  expect(new Set(phone.api.calls)).toEqual(new Set(['changes']));
});

test('a volunteer whose pass was lost uploads the match again under a new pass', async () => {
  const volunteer = await world.device(null);
  async function joinCourt() {
    const { secret } = world.ask('makePass', tournament.id, 1);
    await done(volunteer.passes.join(secret));
  }
  await joinCourt();
  const fixtureMatchId = await volunteer.startMatch(firstMatchOn(tournament, 1));
  await volunteer.play(fixtureMatchId, 'AB');
  await elapse();
  await apart([volunteer], async () => {
    phone.setOnline(false);
    restoreBackup();
    world.ask('revokePass', tournament.id, 1);
  });
  await joinCourt();
  expect(getServerEvents(fixtureMatchId)).toHaveLength(3);
});
