import { beforeEach, describe, expect, test } from 'vitest';
import { done, newTeam, openDevice } from '@/test/support/device';
import { DEFAULTED, elapse, fakeWorld } from '@/test/support/fakeWorld';

let world;
const accountOn = (device) => device.account.state.getState().account?.name;
const matchesOnServer = () => world.ask('changes', 0).matches;

beforeEach(() => {
  world = fakeWorld();
});

async function guestWithData() {
  const phone = await world.device(null);
  const id = await phone.startMatch();
  await phone.play(id, 'AAB');
  await phone.matches.press(await phone.startMatch(), DEFAULTED);
  await phone.teams.save(newTeam());
  await elapse(60_000);
  return { phone, id };
}

describe('signing in', () => {
  test('lasts through a restart', async () => {
    const phone = await world.device(null);
    expect(await done(phone.account.signIn('/teams'))).toEqual({ returnTo: '/teams' });
    expect(accountOn(await phone.restart())).toBe('ana');
  });

  test('is finished by a later launch, however often the reply arrives', async () => {
    let reply;
    const { redirect, open } = world.server.browserOf('ana');
    const browser = { redirect, open: async (url) => void (reply = await open(url)) };
    const phone = await world.device(null, { browser });
    expect(await phone.account.signIn()).toEqual({ ok: false, error: 'cancelled' });
    await phone.restart();
    await Promise.all([reply, reply].map((each) => done(phone.account.finishSignIn(each))));
    expect(accountOn(phone)).toBe('ana');
  });

  test.each([
    ['a refusal at the provider', { code: undefined }],
    ['a wrong code', { code: 'guess' }],
    ['a reply that this device did not ask for', { state: 'another' }],
  ])('leaves a guest a guest after %s', async (_, change) => {
    const { redirect, open } = world.server.browserOf('ana');
    const browser = { redirect, open: async (url) => ({ ...(await open(url)), ...change }) };
    const phone = await world.device(null, { browser });
    expect(await phone.account.signIn()).toEqual({ ok: false, error: 'unauthorized' });
    expect(accountOn(phone)).toBeUndefined();
  });

  test('is not possible in a build without a server', async () => {
    const phone = await openDevice();
    expect(phone.serverUrl).toBeNull();
    expect(await phone.account.signIn()).toEqual({ ok: false, error: 'unreachable' });
  });
});

describe("a guest's data", () => {
  test('goes nowhere until it is attached', async () => {
    const { phone, id } = await guestWithData();
    expect(await phone.publishing.publish('match', id)).toMatchObject({ error: 'unauthorized' });
    expect(phone.api.calls).toEqual([]);
    await done(phone.account.signIn());
    await phone.play(id, 'A');
    await elapse();
    expect([phone.matchIds().length, matchesOnServer()]).toEqual([2, []]);

    await done(phone.account.attachGuestData());
    await elapse();
    expect([matchesOnServer().length, phone.matches.state.getState().guestIds.size]).toEqual([
      2, 0,
    ]);
    expect(await (await world.device()).score(id)).toBe('3–1');
  });

  test('is attached whole, or not at all, after a kill at any write', async () => {
    for (let writes = 0, survived = false; !survived; writes++) {
      world = fakeWorld();
      const { phone, id } = await guestWithData();
      await done(phone.account.signIn());
      await elapse();
      phone.storage.writesLeft = writes;
      survived = (await phone.account.attachGuestData()).ok;
      await phone.restart();
      await elapse();
      expect([phone.matchIds().length, await phone.score(id)]).toEqual([2, '2–1']);
      const counts = matchesOnServer().map(({ summary }) => summary.eventCount);
      expect(counts.sort()).toEqual(writes === 0 ? [] : [2, 4]);
      expect(phone.matches.state.getState().guestIds.size).toBe(writes === 0 ? 2 : 0);
    }
  });

  test('joins the account one match at a time when published', async () => {
    const { phone, id } = await guestWithData();
    await done(phone.account.signIn());
    const publication = await done(phone.publishing.publish('match', id));
    expect(publication).toMatchObject({ published: true, showNames: false });
    expect(matchesOnServer()).toMatchObject([{ publication, summary: { eventCount: 4 } }]);

    await phone.restart({ online: false });
    expect(await phone.publishing.unpublish('match', id)).toMatchObject({ error: 'unreachable' });
    expect(phone.match(id).publication).toEqual(publication);
  });
});

test('a 401 pauses sync and keeps the queue until the next sign-in', async () => {
  const phone = await world.device();
  const id = await phone.startMatch();
  await elapse();
  world.server.answer(phone.session.token, 'signOut');
  await elapse();
  phone.api.calls.length = 0;
  await phone.play(id, 'AB');
  await elapse(120_000);
  expect(phone.status()).toMatchObject({ phase: 'paused', pendingEvents: 2 });
  expect(phone.api.calls).toEqual([]);

  await done(phone.account.signIn());
  await elapse();
  expect(phone.status()).toMatchObject({ phase: 'synced', pendingEvents: 0 });
});

test("after sign-out an account's unsent records are hidden, and wait for that account", async () => {
  const phone = await world.device('ana', { online: false });
  const id = await phone.startMatch();
  await done(phone.account.signOut());
  expect(phone.matchIds()).toEqual([]);
  expect(await phone.matches.open(id)).toMatchObject({ error: 'notFound' });

  const ben = world.server.signIn('ben');
  await phone.restart({ session: ben, online: true });
  await elapse();
  expect([phone.matchIds(), world.server.answer(ben.token, 'changes', 0).matches]).toEqual([
    [],
    [],
  ]);

  await done(phone.account.signIn());
  await elapse();
  expect([accountOn(phone), phone.matchIds(), matchesOnServer().length]).toEqual(['ana', [id], 1]);
});

test.each(['signOut', 'deleteAccount'])('%s leaves nothing synced on the device', async (call) => {
  const [phone, tablet] = [await world.device(), await world.device()];
  await phone.startMatch();
  await elapse();
  // The reply that brings this team is still on its way.
  phone.api.slow = () => 1000;
  await tablet.teams.save(newTeam());
  await elapse(2500);
  await Promise.all([done(phone.account[call]()), elapse(10_000)]);
  expect([...phone.storage.values.keys()]).toEqual(['device/id']);
  expect(world.server.knows(phone.session.token)).toBe(false);
  expect(matchesOnServer()).toHaveLength(call === 'signOut' ? 1 : 0);
});
