import { expect, onTestFinished, test } from 'vitest';
import { openDevice } from '@/test/support/device';
import { createFakeApi } from '@/test/support/fakeApi';
import { createFakeServer } from '@/test/support/fakeServer';
import stored from './format1.json';

// Phones hold data like this for good. If this fails, migrate on reading; never edit the sample.
test('what the first release stored still opens, with its queue', async () => {
  const values = new Map(Object.entries(stored));
  const phone = await openDevice({ values, api: createFakeApi(createFakeServer()), online: false });
  onTestFinished(phone.close);
  const { matchToResume } = phone.device.state.getState();
  const defaulted = phone.matchIds().find((id) => id !== matchToResume);
  const { tournamentId } = phone.match(matchToResume).record;

  expect(await phone.score(matchToResume)).toBe('2–1');
  expect([phone.match(defaulted).summary.ending, (await phone.log(defaulted)).length]).toEqual([
    'default',
    2,
  ]);
  expect(phone.tournament(tournamentId).divisions[0].stages[0].fixtures).toHaveLength(3);
  expect([...phone.teams.state.getState().own.values()]).toMatchObject([
    { record: { name: 'Harbour United' } },
  ]);
  expect(phone.status()).toMatchObject({ pendingEvents: 3, pendingRecords: 2 });
  expect(phone.device.state.getState().unreadableCount).toBe(0);
});
