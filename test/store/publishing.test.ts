import { beforeEach, expect, test } from 'vitest';
import { done } from '@/test/support/device';
import { elapse, fakeWorld } from '@/test/support/fakeWorld';

let world, phone, matchId;
const getServerPublication = () => world.ask('changes', 0).matches[0].publication;

beforeEach(async () => {
  world = fakeWorld();
  phone = await world.device();
  matchId = await phone.startMatch();
  await done(phone.publishing.publish('match', matchId));
});

test('showing names while unpublishing is in flight does not republish the page', async () => {
  phone.api.slow = () => 2000;
  void phone.publishing.unpublish('match', matchId);
  void phone.publishing.publish('match', matchId, { showNames: true });
  await elapse(60_000);
  expect(getServerPublication()).toMatchObject({ published: false, showNames: false });
});

test('a delayed copy of a publish request does not undo a later unpublish', async () => {
  phone.api.mishap = (call) => call === 'publish' && 'repeated';
  await done(phone.publishing.publish('match', matchId, { showNames: true }));
  await done(phone.publishing.unpublish('match', matchId));
  await elapse(60_000);
  expect(getServerPublication().published).toBe(false);
});

test('a device with an outdated publication gets the current one instead of republishing', async () => {
  const tablet = await world.device('ana', { switches: { socketsBlocked: true } });
  await done(phone.publishing.unpublish('match', matchId));
  const result = await tablet.publishing.publish('match', matchId, { showNames: true });
  expect(result).toEqual({ ok: false, error: 'staleVersion' });
  expect(tablet.match(matchId).publication.published).toBe(false);
});

test('a change is pending until the server has answered', async () => {
  phone.api.slow = () => 2000;
  void phone.publishing.unpublish('match', matchId);
  expect(phone.publishing.state.getState()[matchId]).toBe('closing');
  await elapse(60_000);
  expect(phone.publishing.state.getState()[matchId]).toBeUndefined();
});
