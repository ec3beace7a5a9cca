import { beforeEach, describe, expect, test } from 'vitest';
import { done, newTeam } from '@/test/support/device';
import { PAGE_SIZE } from '@/test/support/fakeAccount';
import { apart, elapse, fakeWorld, firstMatchOn } from '@/test/support/fakeWorld';
import { createRedrawEdit, organize } from '@/test/support/tournaments';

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
  await phone.tournaments.create(tournament);
  matchId = await phone.startMatch();
  await elapse();
  restoreBackup = world.server.backUp('ana');
});

test('events newer than the backup are uploaded again', async () => {
  await phone.play(matchId, 'AAB');
  await elapse();
  await apart([phone], restoreBackup);
  expect(getServerEvents()).toHaveLength(4);
});

test('a match newer than the backup is uploaded again', async () => {
  const laterMatchId = await phone.startMatch();
  await elapse();
  await apart([phone], restoreBackup);
  expect(getServerEvents(laterMatchId)).toHaveLength(1);
});

test('the sync phase returns to synced after a restore', async () => {
  await phone.play(matchId, 'AAB');
  await phone.startMatch();
  await elapse();
  await apart([phone], restoreBackup);
  expect(phone.status().phase).toBe('synced');
});

test('a schedule generated after the backup replaces the restored one', async () => {
  const { divisions } = await done(
    phone.tournaments.dispatch(tournament.id, [createRedrawEdit(tournament)]),
  );
  await elapse();
  await apart([phone], restoreBackup);
  expect(world.ask('changes', 0).tournaments[0].record.divisions).toEqual(divisions);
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

test('a missed deletion on a later page of changes makes no copy either', async () => {
  const tablet = await world.device();
  tablet.api.mishap = (call) => call === 'changes' && 'lost';
  for (let index = 0; index < PAGE_SIZE; index++) await phone.teams.save(newTeam());
  await elapse();
  await done(phone.matches.remove(matchId));
  await elapse();
  restoreBackup = world.server.backUp('ana');
  await editTeam(tablet, { name: 'Renamed' });
  await apart([tablet], () => {
    tablet.api.mishap = undefined;
    restoreBackup();
  });
  expect(tablet.matchIds()).toEqual([]);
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

describe('after another device has made more writes than were lost', () => {
  beforeEach(async () => {
    await phone.play(matchId, 'AAB');
    await elapse();
    await apart([phone], async () => {
      restoreBackup();
      const tablet = await world.device();
      for (let index = 0; index < 8; index++) await tablet.teams.save(newTeam());
      await elapse();
    });
  });

  test('the lost events are uploaded again', () => {
    expect(getServerEvents()).toHaveLength(4);
  });

  test('all of those writes are downloaded', () => {
    expect(phone.teams.state.getState().own.size).toBe(9);
  });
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

test('a restore is detected by a device that also has an unreadable record', async () => {
  await phone.play(matchId, 'AAB');
  await phone.sync.syncNow();
  await elapse();
  await apart([phone], async () => {
    restoreBackup();
    const teamKey = [...phone.storage.values.keys()].find((key) => key.includes('/team/'));
    phone.storage.values.set(teamKey, '{');
    await phone.restart();
  });
  expect(getServerEvents()).toHaveLength(4);
});

test('a device uploads again only once for each restore', async () => {
  await apart([phone], restoreBackup);
  phone.api.calls.length = 0;
  await phone.restart();
  await elapse();
  expect(new Set(phone.api.calls)).toEqual(new Set(['changes']));
});

test('a page published after the backup is reported as closed by the restore', async () => {
  await done(phone.publishing.publish('match', matchId));
  await apart([phone], restoreBackup);
  expect(phone.match(matchId).publication).toMatchObject({
    published: false,
    closedByRestore: true,
  });
});

describe('a volunteer', () => {
  let volunteer;

  beforeEach(async () => {
    volunteer = await world.device(null);
  });

  async function joinCourt(court) {
    const { secret } = world.ask('makePass', tournament.id, { kind: 'court', court });
    await done(volunteer.passes.join(secret));
    await elapse();
  }

  /** Scores two points in the first match of court 1, and returns the match's id. */
  async function scoreFirstMatch(scheduledTournament = tournament) {
    const fixtureMatchId = await volunteer.startMatch(firstMatchOn(scheduledTournament, 1));
    await volunteer.play(fixtureMatchId, 'AB');
    await elapse();
    return fixtureMatchId;
  }

  test('uploads a lost match again under a new pass', async () => {
    await joinCourt(1);
    const fixtureMatchId = await scoreFirstMatch();
    await apart([volunteer], async () => {
      phone.setOnline(false);
      restoreBackup();
      world.ask('revokePass', tournament.id, { kind: 'court', court: 1 });
    });
    await joinCourt(1);
    expect(getServerEvents(fixtureMatchId)).toHaveLength(3);
  });

  test('uploads a match of a lost schedule after the organizer has resent it', async () => {
    await joinCourt(1);
    restoreBackup = world.server.backUp('ana');
    const regenerated = await done(
      phone.tournaments.dispatch(tournament.id, [createRedrawEdit(tournament)]),
    );
    await elapse();
    phone.setOnline(false);
    const fixtureMatchId = await scoreFirstMatch(regenerated);
    await apart([volunteer, phone], restoreBackup);
    await elapse(120_000);
    expect(getServerEvents(fixtureMatchId)).toHaveLength(3);
  });

  test('uploads a lost match of an earlier court after returning to that court', async () => {
    await joinCourt(1);
    world.ask('makePass', tournament.id, { kind: 'court', court: 2 });
    restoreBackup = world.server.backUp('ana');
    phone.setOnline(false);
    const fixtureMatchId = await scoreFirstMatch();
    await joinCourt(2);
    await apart([volunteer], restoreBackup);
    await joinCourt(1);
    expect(getServerEvents(fixtureMatchId)).toHaveLength(3);
  });
});
