import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createVersionedStorage } from '@/lib/storage/versionedStorage';
import { done } from '@/test/support/device';
import { createFakeStorage } from '@/test/support/fakeStorage';
import { DEFAULTED, elapse, fakeWorld } from '@/test/support/fakeWorld';

const MATCH_COUNT = 30;

describe('a device whose storage is full of synced summaries', () => {
  let phone, tablet;

  async function finishMatches(count) {
    for (let index = 0; index < count; index++) {
      await done(phone.matches.press(await phone.startMatch(), DEFAULTED));
    }
    await elapse();
  }

  beforeEach(async () => {
    const world = fakeWorld();
    phone = await world.device();
    await finishMatches(MATCH_COUNT);
    tablet = await world.device();
    tablet.storage.capacity = tablet.storage.size();
  });

  test('can start and score a match offline', async () => {
    tablet.setOnline(false);
    const id = await tablet.startMatch();
    await tablet.play(id, 'AAB');
    expect(await (await tablet.restart()).score(id)).toBe('2–1');
  });

  test('fetches the evicted summaries again at the next launch', async () => {
    await tablet.startMatch();
    await elapse();
    await tablet.restart();
    await elapse();
    expect(tablet.matchIds()).toHaveLength(MATCH_COUNT + 1);
  });

  test("keeps a live log's room while more results arrive", async () => {
    const id = await tablet.startMatch();
    await finishMatches(MATCH_COUNT);
    await tablet.play(id, 'ABABABAB');
    await elapse();
    expect(tablet.status()).toMatchObject({ phase: 'synced', blocker: null, hasEvicted: true });
    expect(tablet.matchIds()).toHaveLength(2 * MATCH_COUNT + 1);
  });

  test('can sign in again', async () => {
    expect((await tablet.account.signIn()).ok).toBe(true);
  });
});

test('storage that nothing can free is reported as full, not as a server fault', async () => {
  const world = fakeWorld();
  const [phone, tablet] = [await world.device(), await world.device()];
  tablet.storage.capacity = tablet.storage.size();
  await phone.startMatch();
  await elapse();
  expect(tablet.status().blocker).toBe('storageFull');
});

test.each([
  ['a', true],
  ['я', false],
])(
  'the row limit counts UTF-8 bytes: a million of "%s" is stored: %s',
  async (letter, isStored) => {
    const [backend, key] = [createFakeStorage(), randomUUID()];
    const storage = createVersionedStorage(backend, () => {});
    await Promise.allSettled([storage.write(key, letter.repeat(1_000_000))]);
    expect(backend.values.has(key)).toBe(isStored);
  },
);
