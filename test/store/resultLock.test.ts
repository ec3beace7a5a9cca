import { beforeEach, expect, test } from 'vitest';
import { openConflict, settleConflict } from '@/core/log/conflict';
import { RESET } from '@/core/log/applyAction';
import { createSetupWithoutPlay } from '@/core/tournament/matchSetup';
import { resolveTournament } from '@/core/tournament/view/resolve';
import { done } from '@/test/support/device';
import { apart, DEFAULTED, elapse, fakeWorld } from '@/test/support/fakeWorld';
import { organize } from '@/test/support/tournaments';

const UNDO = { type: 'undo' };
const OPPOSITE_RESULT = { type: 'result', payload: { kind: 'default', loser: 'A' } };

let world, phone, tournament, semifinalId;

/** Records a default in the first fixture that is ready, and returns its match id. */
async function finishNextFixture() {
  const { fixtures } = resolveTournament(tournament, (id) => phone.match(id)?.summary);
  const fixture = fixtures.find(({ state }) => state === 'ready');
  const details = { id: fixture.matchId, tournamentId: tournament.id, fixtureId: fixture.id };
  const matchId = await phone.startMatch(details, createSetupWithoutPlay(tournament, fixture));
  await done(phone.matches.press(matchId, DEFAULTED));
  return matchId;
}

beforeEach(async () => {
  world = fakeWorld();
  phone = await world.device();
  ({ tournament } = organize('singleElim', 4, { discipline: 'indoor' }));
  await phone.tournaments.create(tournament);
  semifinalId = await finishNextFixture();
  await finishNextFixture();
  await elapse();
});

test('a result can be undone before a dependent match begins', async () => {
  await done(phone.matches.press(semifinalId, UNDO));
  expect(phone.match(semifinalId).summary).toBeNull();
});

test.each([
  ['an undo', UNDO],
  ['a reset', RESET],
  ['another result', OPPOSITE_RESULT],
])('%s is refused once a dependent match has begun', async (_, press) => {
  await finishNextFixture();
  expect(await phone.matches.press(semifinalId, press)).toEqual({
    ok: false,
    error: { code: 'dependentBegun', number: 3 },
  });
  expect(await phone.log(semifinalId)).toHaveLength(2);
});

test('a correction that keeps the result is accepted after a dependent match has begun', async () => {
  await finishNextFixture();
  const player = { number: 77, name: 'Cleo', libero: false };
  const payload = { kind: 'addPlayer', team: 'A', player };
  await done(phone.matches.press(semifinalId, { type: 'correction', payload }));
  expect(await phone.log(semifinalId)).toHaveLength(3);
});

test('a conflict can be settled after a dependent match has begun', async () => {
  const tablet = await world.device();
  await tablet.log(semifinalId);
  await apart([phone, tablet], async () => {
    await done(tablet.matches.press(semifinalId, OPPOSITE_RESULT));
    await done(phone.matches.press(semifinalId, [UNDO, DEFAULTED]));
    await finishNextFixture();
  });
  const conflict = openConflict(await phone.log(semifinalId));
  const { deviceId } = tablet.device.state.getState();
  await done(phone.matches.press(semifinalId, settleConflict(conflict, [deviceId])));
  expect(phone.match(semifinalId).summary.inConflict).toBe(false);
});
