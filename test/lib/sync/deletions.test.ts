import { beforeEach, expect, test } from 'vitest';
import { done, newTeam } from '@/test/support/device';
import { apart, elapse, fakeWorld, firstMatchOn } from '@/test/support/fakeWorld';
import { createRedrawEdit, organize } from '@/test/support/tournaments';

let phone, tablet, id;

beforeEach(async () => {
  const world = fakeWorld();
  [phone, tablet] = [await world.device(), await world.device()];
  id = await phone.startMatch();
  await phone.play(id, 'A');
  await elapse();
});

test('a deleted match does not come back, whatever was edited meanwhile', async () => {
  await apart([tablet, phone], async () => {
    await done(phone.matches.remove(id));
    await phone.restart();
    await done(tablet.matches.edit(id, { remarks: 'Late' }));
  });
  await tablet.restart();
  await elapse();
  expect([phone.matchIds(), tablet.matchIds()]).toEqual([[], []]);
  expect(phone.status()).toMatchObject({ phase: 'synced', pendingRecords: 0 });
});

test('a deleted team stays deleted after an edit elsewhere', async () => {
  const team = newTeam();
  await phone.teams.save(team);
  await elapse();
  await apart([phone, tablet], async () => {
    await done(phone.teams.remove(team.id));
    await done(tablet.teams.save({ ...team, name: 'Renamed' }));
  });
  expect([phone.team(team.id), tablet.team(team.id)]).toEqual([undefined, undefined]);
});

test('unsent events outlive a deletion as a match of their own, undos and all', async () => {
  await apart([phone, tablet], async () => {
    await done(phone.matches.remove(id));
    await tablet.play(id, 'BB');
    await done(tablet.matches.press(id, { type: 'undo' }));
  });
  const [kept, ...others] = phone.matchIds();
  expect([kept === id, others, tablet.matchIds()]).toEqual([false, [], [kept]]);
  expect(await phone.score(kept)).toBe('1–1');
});

test('a tournament takes its matches with it, but for those with unsent events', async () => {
  const { tournament } = organize('roundRobin', 6, { courts: 3 });
  await done(phone.matches.remove(id));
  await phone.tournaments.create(tournament);
  const [synced, continued] = [
    await phone.startMatch(firstMatchOn(tournament, 1)),
    await phone.startMatch(firstMatchOn(tournament, 2)),
  ];
  await elapse();
  expect(await phone.matches.remove(synced)).toEqual({ ok: false, error: 'forbidden' });

  await apart([phone, tablet], async () => {
    await done(phone.tournaments.remove(tournament.id));
    expect(phone.matchIds()).toEqual([]);
    await tablet.play(continued, 'AA');
    await tablet.play(await tablet.startMatch(firstMatchOn(tournament, 3)), 'B');
  });
  const scores = await Promise.all(phone.matchIds().map(phone.score));
  expect([scores.sort(), tablet.tournament(tournament.id)]).toEqual([['0–1', '2–0'], undefined]);
});

test('a match that the server will not delete comes back', async () => {
  phone.api.refusing = (call) => call === 'remove' && 'forbidden';
  await done(phone.matches.remove(id));
  await elapse();
  expect([await phone.score(id), phone.status().phase]).toEqual(['1–0', 'synced']);
});

test("a discarded schedule's match stays deleted when the new schedule is slow to go up", async () => {
  const { tournament } = organize('roundRobin', 4);
  await phone.tournaments.create(tournament);
  const played = await phone.startMatch(firstMatchOn(tournament, 1));
  await elapse();
  await apart([phone], async () => {
    await done(phone.tournaments.dispatch(tournament.id, [createRedrawEdit(tournament, [played])]));
    await done(phone.matches.remove(played));
    phone.api.mishap = (call) => call === 'put' && 'lost';
  });
  phone.api.mishap = undefined;
  await elapse(5000);
  expect([phone.matchIds(), tablet.matchIds()]).toEqual([[id], [id]]);
});

test('a full device can delete a match to make room', async () => {
  phone.storage.capacity = phone.storage.size();
  await done(phone.matches.remove(id));
  await elapse();
  expect(tablet.matchIds()).toEqual([]);
});
