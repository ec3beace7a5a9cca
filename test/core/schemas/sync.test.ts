import { expect, test } from 'vitest';
import { tournamentEntrySchema } from '@/core/schemas/sync';
import { tournamentSchema } from '@/core/schemas/tournament';
import { createDraft } from '@/test/support/tournaments';

test('a time zone unknown here cannot be entered, but does not stop a download', () => {
  const record = createDraft('roundRobin', 4, { timeZone: 'Europe/Atlantis' });
  const entry = {
    record,
    version: 1,
    publication: { published: false, slug: null, showNames: false },
  };
  expect(tournamentSchema.safeParse(record).error.issues).toMatchObject([{ path: ['timeZone'] }]);
  expect(tournamentEntrySchema.parse(entry)).toEqual(entry);
});
