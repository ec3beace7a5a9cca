import { beforeEach, describe, expect, test } from 'vitest';
import { done, newTeam } from '@/test/support/device';
import { apart, elapse, fakeWorld } from '@/test/support/fakeWorld';

let world, phone, tablet, unsentMatchId;
const getAccountState = (device) => device.account.state.getState();
const listAccountKeys = (device) =>
  [...device.storage.values.keys()].filter((key) => /^(account\.|session)/.test(key));

/** Leaves `tablet` offline, with a synced team and match, and a match with unsent points. */
async function prepareDevices() {
  world = fakeWorld();
  [phone, tablet] = [await world.device(), await world.device()];
  await phone.teams.save(newTeam());
  await phone.startMatch();
  unsentMatchId = await tablet.startMatch();
  await elapse();
  tablet.setOnline(false);
  await tablet.play(unsentMatchId, 'AAB');
}

beforeEach(prepareDevices);

describe('after another device deletes the account', () => {
  beforeEach(() => apart([tablet], () => done(phone.account.deleteAccount())));

  test("the account's data and session are erased", () => {
    expect([getAccountState(tablet).account, listAccountKeys(tablet)]).toEqual([null, []]);
  });

  test("only the unsent match stays, as the guest's", async () => {
    await tablet.restart();
    expect([tablet.matchIds(), await tablet.score(unsentMatchId)]).toEqual([
      [unsentMatchId],
      '2–1',
    ]);
  });

  test('the notice lasts through a restart', async () => {
    expect(getAccountState(await tablet.restart()).deletionNotice).toEqual({ keptMatchCount: 1 });
  });

  test('a dismissed notice does not return', async () => {
    await done(tablet.account.dismissDeletionNotice());
    expect(getAccountState(await tablet.restart()).deletionNotice).toBeUndefined();
  });

  test('the deleting device gets no notice', () => {
    expect(getAccountState(phone).deletionNotice).toBeUndefined();
  });
});

test('the match on screen can be scored on through the deletion', async () => {
  await apart([tablet], () => tablet.matches.putOnScreen(unsentMatchId));
  await done(phone.account.deleteAccount());
  await elapse();
  await tablet.play(unsentMatchId, 'B');
  expect([getAccountState(tablet).account, await tablet.score(unsentMatchId)]).toEqual([
    null,
    '2–2',
  ]);
});

test('a kill at any write of the erasure loses no unsent point', async () => {
  for (let writeCount = 0, hasSurvived = false; !hasSurvived; writeCount++) {
    await prepareDevices();
    tablet.storage.writesLeft = writeCount;
    await apart([tablet], () => done(phone.account.deleteAccount()));
    hasSurvived = tablet.storage.writesLeft >= 0;
    await tablet.restart();
    await elapse();
    expect([await tablet.score(unsentMatchId), listAccountKeys(tablet)]).toEqual(['2–1', []]);
  }
});

test('a plain 401 erases nothing', async () => {
  await apart([tablet], () => world.server.answer(tablet.session.token, 'signOut'));
  expect([tablet.status().phase, tablet.matchIds().length]).toEqual(['paused', 2]);
});

test('an offline sign-out revokes its token on reconnecting, through a restart', async () => {
  await done(tablet.account.signOut());
  await tablet.restart();
  tablet.setOnline(true);
  await elapse();
  expect(world.server.knows(tablet.session.token)).toBe(false);
  expect([...tablet.storage.values.values()].join()).not.toContain(tablet.session.token);
});
