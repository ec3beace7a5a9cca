import { beforeEach, expect, test } from 'vitest';
import { done, newTeam } from '@/test/support/device';
import { apart, DEFAULTED, elapse, fakeWorld, firstMatchOn } from '@/test/support/fakeWorld';
import { createRedrawEdit, organize } from '@/test/support/tournaments';

let world, organizer, volunteer, tournament, fixture;

async function join(device, court) {
  const { secret } = await done(
    organizer.passes.createPass(tournament.id, { kind: 'court', court }),
  );
  await done(device.passes.join(secret));
  await elapse();
  return secret;
}

const removeSelectedPass = ({ passes }) => passes.remove(passes.state.getState().passes[0].secret);

const moveToCourt2 = () =>
  done(
    organizer.tournaments.dispatch(tournament.id, [
      {
        type: 'rescheduleFixture',
        fixtureId: fixture.fixtureId,
        slot: { courtId: tournament.courts[1].id, time: tournament.updatedAt },
      },
    ]),
  );

beforeEach(async () => {
  world = fakeWorld();
  [organizer, volunteer] = [await world.device(), await world.device(null)];
  ({ tournament } = organize('singleElim', 4));
  fixture = firstMatchOn(tournament, 1);
  for (const { id, name } of tournament.divisions[0].teams)
    await organizer.teams.save({ ...newTeam(name), id });
  await organizer.tournaments.create(tournament);
});

test('a volunteer scores through a reload without a signal, and uploads later', async () => {
  const secret = await join(volunteer, 1);
  const { all, own } = volunteer.teams.state.getState();
  expect([all.size, own.size]).toEqual([2, 0]);
  await apart([volunteer], async () => {
    await volunteer.play(await volunteer.startMatch(fixture), 'AA');
    await volunteer.restart();
    await done(volunteer.passes.join(secret));
    await volunteer.play(fixture.id, 'B');
    expect(volunteer.status().pendingEvents).toBe(3);
  });
  expect(await organizer.score(fixture.id)).toBe('2–1');

  await done(removeSelectedPass(volunteer));
  expect([...volunteer.storage.values.keys()]).toEqual(['device/id']);
});

test.each(['', 'guess', 'new\nline'])('the secret %j opens nothing', async (secret) => {
  expect(await volunteer.passes.join(secret)).toEqual({ ok: false, error: 'unauthorized' });
  expect(volunteer.passes.state.getState().passes).toEqual([]);
});

test('points scored under a revoked pass go up under the next one', async () => {
  await join(volunteer, 1);
  await done(organizer.passes.revokePass(tournament.id, { kind: 'court', court: 1 }));
  await volunteer.play(await volunteer.startMatch(fixture), 'AB');
  await elapse();
  expect(volunteer.status()).toMatchObject({ phase: 'paused', pendingEvents: 2 });
  await done(removeSelectedPass(volunteer));
  await join(volunteer, 1);
  expect(await organizer.score(fixture.id)).toBe('1–1');
});

test("points on a moved fixture wait, and go up under its new court's pass", async () => {
  await join(volunteer, 1);
  await apart([volunteer], async () => {
    await volunteer.play(await volunteer.startMatch(fixture), 'BB');
    await moveToCourt2();
    await elapse();
  });
  await elapse(60_000);
  expect(volunteer.status()).toMatchObject({ pendingEvents: 2, uncoveredEvents: 2, attempts: 0 });
  await join(volunteer, 2);
  expect(await organizer.score(fixture.id)).toBe('0–2');
  expect(volunteer.teams.state.getState().all.size).toBe(4);
});

test("a moved fixture's result reaches the volunteer who began it", async () => {
  await join(volunteer, 1);
  await apart([volunteer], async () => {
    await volunteer.play(await volunteer.startMatch(fixture), 'BBB');
    await moveToCourt2();
    await organizer.matches.press(await organizer.startMatch(fixture), DEFAULTED);
    await elapse();
  });
  expect((await volunteer.restart()).match(fixture.id).summary.status).toBe('finished');
});

test("a signed-in volunteer's own matches and the tournament's each go to their owner", async () => {
  const ben = await world.device('ben');
  await join(ben, 1);
  const own = await ben.startMatch();
  await ben.startMatch(fixture);
  await elapse();
  expect(organizer.matchIds()).toEqual([fixture.id]);
  expect([ben.matchIds(), (await world.device('ben')).matchIds()]).toEqual([[own], [own]]);
});

test('organizers can score with their own pass', async () => {
  await join(organizer, 1);
  await organizer.play(await organizer.startMatch(fixture), 'A');
  await elapse();
  await organizer.play(fixture.id, 'A');
  await done(removeSelectedPass(organizer));
  await elapse();
  expect(world.ask('download', fixture.id, 0).events).toEqual(await organizer.log(fixture.id));
});

test("a match of a discarded schedule goes on as the volunteer's own", async () => {
  await join(volunteer, 1);
  await volunteer.play(await volunteer.startMatch(fixture), 'AA');
  await elapse();
  await done(
    organizer.tournaments.dispatch(tournament.id, [createRedrawEdit(tournament, [fixture.id])]),
  );
  await elapse();
  await volunteer.play(fixture.id, 'B');
  expect([volunteer.matchIds(), await volunteer.score(fixture.id)]).toEqual([[fixture.id], '2–1']);
  expect(volunteer.status().pendingEvents).toBe(0);
});

test("unsent points of a deleted tournament stay as the volunteer's own match", async () => {
  await join(volunteer, 1);
  await apart([volunteer], async () => {
    await volunteer.play(await volunteer.startMatch(fixture), 'AA');
    await done(organizer.tournaments.remove(tournament.id));
    await elapse();
  });
  await done(removeSelectedPass(volunteer));
  expect(await Promise.all(volunteer.matchIds().map(volunteer.score))).toEqual(['2–0']);
});

test('a lapsed pass that is valid again works when scanned again', async () => {
  await join(volunteer, 1);
  volunteer.api.refusing = () => 'unauthorized';
  await volunteer.play(await volunteer.startMatch(fixture), 'AA');
  await elapse();
  volunteer.api.refusing = undefined;
  await join(volunteer, 1);
  expect(await organizer.score(fixture.id)).toBe('2–0');
});

test("points under a revoked pass go up when the organizer signs in on the volunteer's phone", async () => {
  await join(volunteer, 1);
  await volunteer.play(await volunteer.startMatch(fixture), 'AA');
  await elapse();
  await done(organizer.passes.revokePass(tournament.id, { kind: 'court', court: 1 }));
  await volunteer.play(fixture.id, 'BBB');
  await done(volunteer.account.signIn());
  await elapse();
  expect([await volunteer.score(fixture.id), await organizer.score(fixture.id)]).toEqual([
    '2–3',
    '2–3',
  ]);
  expect(volunteer.status().pendingEvents).toBe(0);
});

test('a match scored on after leaving its court returns to the tournament, once', async () => {
  await join(volunteer, 1);
  await apart([volunteer], async () => {
    await volunteer.play(await volunteer.startMatch(fixture), 'AA');
    await done(removeSelectedPass(volunteer));
    await volunteer.play(volunteer.matchIds()[0], 'B');
  });
  await join(volunteer, 1);
  expect([await organizer.score(fixture.id), volunteer.matchIds()]).toEqual(['2–1', []]);
});

test("a signed-in volunteer's copy returns to the tournament after every rejoin", async () => {
  const ben = await world.device('ben');
  await join(ben, 1);
  await ben.startMatch(fixture);
  for (const expectedScore of ['1–1', '2–2', '3–3']) {
    await apart([ben], async () => {
      await ben.play(fixture.id, 'A');
      await done(removeSelectedPass(ben));
    });
    await ben.play(ben.matchIds()[0], 'B');
    await join(ben, 1);
    expect([await organizer.score(fixture.id), ben.matchIds()]).toEqual([expectedScore, []]);
  }
});

test('a copy made with an event in flight returns to the tournament', async () => {
  await join(volunteer, 1);
  await volunteer.startMatch(fixture);
  await elapse();
  // The acknowledgement arrives while the pass is being removed from the keychain.
  const { removeItem } = volunteer.storage;
  volunteer.storage.removeItem = (key) => elapse(100).then(() => removeItem(key));
  volunteer.api.slow = () => 10;
  await volunteer.play(fixture.id, 'A');
  await done(removeSelectedPass(volunteer));
  volunteer.api.slow = undefined;

  await volunteer.play(volunteer.matchIds()[0], 'B');
  await join(volunteer, 1);
  expect([await organizer.score(fixture.id), volunteer.matchIds()]).toEqual(['1–1', []]);
});

test('a pass keeps syncing if leaving it fails', async () => {
  await join(volunteer, 1);
  volunteer.storage.removeItem = () => Promise.reject(new Error('The keychain is locked'));
  await apart([volunteer], async () => {
    await volunteer.play(await volunteer.startMatch(fixture), 'A');
    expect(await removeSelectedPass(volunteer)).toEqual({ ok: false, error: 'notSaved' });
  });
  expect([await organizer.score(fixture.id), volunteer.matchIds()]).toEqual(['1–0', []]);
});
