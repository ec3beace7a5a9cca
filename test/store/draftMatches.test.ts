import { expect, test } from 'vitest';
import { isDraft } from '@/core/match/matchStatus';
import { PRESETS } from '@/core/match/presets';
import { bySide } from '@/core/match/sides';
import { toPublicDraft } from '@/core/public/draft';
import { NO_OPENING_EDITS } from '@/core/schemas/openingEdits';
import { done, newTeam, openDevice } from '@/test/support/device';
import { elapse, fakeWorld } from '@/test/support/fakeWorld';

const FIELDS = {
  scheduledAt: '2027-03-14T18:00:00.000Z',
  draft: {
    format: PRESETS.beach,
    teams: bySide((side) => {
      const { id, name, colour, players } = newTeam(side);
      return { id, name, colour, players, captain: null, typed: false };
    }),
    openingEdits: NO_OPENING_EDITS,
    timeZone: 'Europe/Rome',
  },
};

async function createSyncedDraft() {
  const world = fakeWorld();
  const [first, second] = [await world.device(), await world.device()];
  const id = await done(first.matches.createDraft(FIELDS));
  await elapse();
  await second.sync.syncNow();
  return { first, second, id };
}

test('a draft survives a restart', async () => {
  const device = await openDevice();
  const id = await done(device.matches.createDraft(FIELDS));
  await device.restart();
  expect(device.match(id)).toMatchObject({ record: FIELDS, summary: null });
});

test('a draft that is started offline on a second device becomes live on the first', async () => {
  const { first, second, id } = await createSyncedDraft();
  second.setOnline(false);
  await second.startMatch({ id });
  await second.play(id, 'AB');
  second.setOnline(true);
  await elapse();
  await first.sync.syncNow();
  expect([first.match(id).record.draft, await first.score(id)]).toEqual([undefined, '1–1']);
});

test('a draft that was restored from a backup is in the next backup', async () => {
  const [first, second, third] = [await openDevice(), await openDevice(), await openDevice()];
  const id = await done(first.matches.createDraft(FIELDS));
  await done(second.backups.restore(await done(first.backups.save())));
  await done(third.backups.restore(await done(second.backups.save())));
  expect(isDraft(third.match(id))).toBe(true);
});

test('the public view of a draft has no players', () => {
  expect(toPublicDraft(FIELDS).teams).toEqual([
    { name: 'A', colour: '#1F66E0' },
    { name: 'B', colour: '#1F66E0' },
  ]);
});
