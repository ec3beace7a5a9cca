import { expect, test } from 'vitest';
import { createPassApi } from '@/lib/api/passApi';
import { AppError } from '@/lib/errors';
import { omitLicences } from '@/server/auth/passFields';
import { savedTeam } from '@/test/support/club';

function createApi(callersBySecret) {
  const listSecrets = () => Object.keys(callersBySecret);
  return createPassApi(
    { as: (secret) => callersBySecret[secret] },
    { listSecrets, listCoveringSecrets: listSecrets, onAnswer() {} },
  );
}

const FORBIDDEN = { push: () => Promise.reject(new AppError('forbidden')) };

test('a call that is forbidden to one covering pass is made with the next', async () => {
  const api = createApi({ team: FORBIDDEN, desk: { push: async () => 'stored' } });
  expect(await api.push({ matchId: 'match' })).toBe('stored');
});

test('a call that is forbidden to every covering pass fails', async () => {
  const api = createApi({ team: FORBIDDEN, court: FORBIDDEN });
  await expect(api.push({ matchId: 'match' })).rejects.toMatchObject({ code: 'forbidden' });
});

test('a team keeps the licences that one of the passes reads', async () => {
  const team = { ...savedTeam(), staff: { 'coach.licence': 'C-1' } };
  const createCaller = (record) => ({
    changes: async () => ({
      teams: [{ record, version: 1 }],
      tournaments: [],
      matches: [],
      skippedIds: [],
    }),
  });
  const api = createApi({ desk: createCaller(team), team: createCaller(omitLicences(team)) });
  expect((await api.changes(0)).teams).toEqual([{ record: team, version: 1 }]);
});
