import { beforeEach, expect, test } from 'vitest';
import { openConflict, settleConflict } from '@/core/log/conflict';
import { createSetupWithoutPlay } from '@/core/tournament/matchSetup';
import { MAX_HELD_PASSES } from '@/store/passStore';
import { done } from '@/test/support/device';
import { apart, DEFAULTED, elapse, fakeWorld } from '@/test/support/fakeWorld';
import { organize } from '@/test/support/tournaments';

// In `cup`, match 1 is T1 against T4 on court 1, and match 2 is T2 against T3 on court 2.
let world, organizer, captain, cup;

const COURT_2 = { kind: 'court', court: 2 };

const getTeamTarget = (driver, name) => ({ kind: 'team', teamId: driver.team(name).id });
const listHeldKinds = (device) => device.passes.state.getState().passes.map(({ kind }) => kind);
const getEnding = (driver, number) =>
  organizer.match(driver.match(number).matchId)?.summary?.ending;

async function createCup(teamCount = 4) {
  const driver = organize('singleElim', teamCount);
  await done(organizer.tournaments.create(driver.tournament));
  return driver;
}

async function joinPass(device, { tournament }, target) {
  const { secret } = await done(organizer.passes.createPass(tournament.id, target));
  return device.passes.join(secret).finally(elapse);
}

function reportDefault(device, driver, number) {
  const { tournament } = driver;
  const fixture = driver.match(number);
  const payload = createSetupWithoutPlay(tournament, fixture, () => undefined);
  const details = { id: fixture.matchId, tournamentId: tournament.id, fixtureId: fixture.id };
  return device.matches
    .start(details, [{ type: 'matchStart', payload }, DEFAULTED])
    .finally(elapse);
}

beforeEach(async () => {
  world = fakeWorld();
  [organizer, captain] = [await world.device(), await world.device(null)];
  cup = await createCup();
  await done(joinPass(captain, cup, getTeamTarget(cup, 'T1')));
});

test('passes of two tournaments both upload after a restart', async () => {
  const otherCup = await createCup();
  await done(joinPass(captain, otherCup, COURT_2));
  await apart([captain], async () => {
    await done(reportDefault(captain, cup, 1));
    await done(reportDefault(captain, otherCup, 2));
    await captain.restart();
  });
  expect([getEnding(cup, 1), getEnding(otherCup, 2)]).toEqual(['default', 'default']);
});

test('two passes of one tournament each upload their own match', async () => {
  await done(joinPass(captain, cup, COURT_2));
  await done(reportDefault(captain, cup, 1));
  await done(reportDefault(captain, cup, 2));
  expect([getEnding(cup, 1), getEnding(cup, 2)]).toEqual(['default', 'default']);
});

test('a revoked pass does not stop another of the same tournament', async () => {
  const court1 = { kind: 'court', court: 1 };
  await done(joinPass(captain, cup, court1));
  await apart([captain], async () => {
    await done(organizer.passes.revokePass(cup.tournament.id, court1));
    await done(reportDefault(captain, cup, 1));
  });
  expect(getEnding(cup, 1)).toBe('default');
  expect(captain.status().phase).toBe('synced');
  expect(captain.passes.state.getState().endedSecrets).toHaveLength(1);
});

test('a court pass replaces only the pass of another court', async () => {
  await done(joinPass(captain, cup, { kind: 'court', court: 1 }));
  await done(joinPass(captain, cup, COURT_2));
  expect(captain.passes.state.getState().passes).toMatchObject([COURT_2, { kind: 'team' }]);
});

test('removing one pass leaves the other working', async () => {
  await done(joinPass(captain, cup, COURT_2));
  await done(captain.passes.remove(captain.passes.state.getState().passes[0].secret));
  await done(reportDefault(captain, cup, 1));
  expect([listHeldKinds(captain), getEnding(cup, 1)]).toEqual([['team'], 'default']);
});

test('a pass beyond the limit is refused, and those held fit in the keychain', async () => {
  const large = await createCup(MAX_HELD_PASSES);
  const [lastTeam, ...teams] = large.division.teams;
  for (const { name } of teams) await done(joinPass(captain, large, getTeamTarget(large, name)));
  const result = await joinPass(captain, large, getTeamTarget(large, lastTeam.name));
  expect(result.error).toBe('quotaExceeded');
  expect(captain.storage.values.get('pass').length).toBeLessThan(2048);
});

test('a match that no pass covers cannot be started', async () => {
  expect((await reportDefault(captain, cup, 2)).error).toEqual({ code: 'notCovered' });
});

test('nor can it once another device has begun it', async () => {
  await done(reportDefault(organizer, cup, 2));
  expect((await reportDefault(captain, cup, 2)).error).toEqual({ code: 'notCovered' });
});

test('only the captain who reported a result can change it', async () => {
  const opponent = await world.device(null);
  await done(joinPass(opponent, cup, getTeamTarget(cup, 'T4')));
  const matchId = await done(reportDefault(captain, cup, 1));
  const undoResult = (device) => device.matches.press(matchId, { type: 'undo' });
  expect((await undoResult(opponent)).error).toEqual({ code: 'reportedElsewhere' });
  expect((await undoResult(captain)).ok).toBe(true);
});

test.each([
  ['own', false],
  ['other', true],
])('in a conflict of two results, a captain keeps the %s one: %s', async (kept, isAllowed) => {
  const { matchId } = cup.match(1);
  const oppositeResult = { type: 'result', payload: { kind: 'default', loser: 'A' } };
  await apart([captain], async () => {
    await done(reportDefault(organizer, cup, 1));
    await done(reportDefault(captain, cup, 1));
    await done(captain.matches.press(matchId, oppositeResult));
  });
  const { deviceId } = (kept === 'own' ? captain : organizer).device.state.getState();
  const choice = settleConflict(openConflict(await captain.log(matchId)), [deviceId]);
  expect((await captain.matches.press(matchId, choice)).ok).toBe(isAllowed);
});

test('a dispute made offline reaches the organizer, who settles it', async () => {
  const matchId = await done(reportDefault(organizer, cup, 1));
  const teamId = cup.team('T1').id;
  await apart([captain], () => done(captain.matches.setDispute(matchId, teamId, 'We played')));
  expect(organizer.match(matchId).record.disputes).toEqual({ [teamId]: 'We played' });

  await done(organizer.matches.setDispute(matchId, teamId, undefined));
  await elapse();
  expect(captain.match(matchId).record.disputes).toEqual({});
});
