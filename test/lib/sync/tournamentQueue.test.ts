import { beforeEach, describe, expect, test } from 'vitest';
import { listMatchIds } from '@/core/commands/tournament';
import { done } from '@/test/support/device';
import { apart, elapse, fakeWorld, firstMatchOn } from '@/test/support/fakeWorld';
import { createRedrawEdit, organize } from '@/test/support/tournaments';

let phone, tablet, tournament;

const getEntry = (device) => device.tournaments.state.getState().all.get(tournament.id);
const getMatchIds = (device) => listMatchIds(device.tournament(tournament.id));

/** Dispatches a command that replaces every fixture. */
function redraw(device, discards = []) {
  const current = device.tournament(tournament.id);
  return done(device.tournaments.dispatch(tournament.id, [createRedrawEdit(current, discards)]));
}

beforeEach(async () => {
  const world = fakeWorld();
  [phone, tablet] = [await world.device(), await world.device()];
  ({ tournament } = organize('roundRobin', 4));
  await phone.tournaments.create(tournament);
  await elapse();
});

describe('a redraw made while another device began a match', () => {
  let matchId;

  async function redrawApart(listDiscards = () => []) {
    await apart([tablet, phone], async () => {
      matchId = await tablet.startMatch(firstMatchOn(tournament, 1));
      await redraw(phone, listDiscards());
    });
  }

  test('is dropped after the 409, which names that match', async () => {
    phone.api.mishap = (call) => call === 'changes' && 'lost';
    await redrawApart();
    expect(getEntry(phone).dropped).toMatchObject([{ violation: { matchIds: [matchId] } }]);
    expect(getMatchIds(phone)).toContain(matchId);
  });

  test('is dropped by a pull that brings only the summary', async () => {
    phone.api.refusing = (call) => call === 'put' && 'internal';
    await redrawApart();
    expect(getMatchIds(phone)).toContain(matchId);
  });

  test('stands if it lists that match as discarded', async () => {
    await redrawApart(() => [matchId]);
    expect(getMatchIds(tablet)).not.toContain(matchId);
  });
});

test('a match begun after an unsent command is uploaded after the tournament', async () => {
  const uploadedEntities = [];
  await apart([phone], async () => {
    await phone.startMatch(firstMatchOn(await redraw(phone), 1));
    await phone.restart();
    phone.api.refusing = (call, entity) =>
      call === 'put' && uploadedEntities.push(entity) === 1 && 'internal';
  });
  await elapse(1000);
  expect(uploadedEntities).toEqual(['tournament', 'tournament', 'match']);
});

test('a tournament that keeps failing holds back its matches for seconds only', async () => {
  phone.api.refusing = (call, entity) => call === 'put' && entity === 'tournament' && 'internal';
  const matchId = await phone.startMatch(firstMatchOn(await redraw(phone), 1));
  await elapse(5000);
  expect(tablet.match(matchId).summary.status).toBe('live');
});

test('a tournament of 4,950 fixtures is stored in under 500 KB', async () => {
  const large = organize('roundRobin', 100, { courts: 50, dayCount: 8 }).tournament;
  await done(phone.tournaments.create(large));
  await phone.restart({ online: false });
  expect(phone.storage.size()).toBeLessThan(500_000);
  expect(phone.tournament(large.id)).toEqual(large);
});
