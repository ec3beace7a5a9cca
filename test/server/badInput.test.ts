import { expect } from 'vitest';
import { mapStages } from '@/core/tournament/record';
import { BAD_INPUT_CHECKS } from '@/test/support/badInput';
import { putRecord } from '@/test/support/uploads';
import { test } from './fixtures';

test.for(BAD_INPUT_CHECKS)(
  'generated bad input to %s is refused cleanly',
  async ([, check], { server }) => {
    await expect(
      check({ server, database: server.database, runs: Number(process.env.RUNS ?? 25) }),
    ).resolves.toBeUndefined();
  },
);

test('a list past its limit is refused for its length, before its items are read', async ({
  club,
}) => {
  const { api, team, tournament, friendly } = club;
  const blanks = (length) => Array(length).fill({});
  const oversized = mapStages(tournament, (stage) => ({ ...stage, fixtures: blanks(900_000) }));
  for (const call of [
    api('POST', '/sync/events', { matchId: friendly.record.id, events: blanks(600_000) }),
    putRecord(api, 'teams', { ...team, players: blanks(30_000) }),
    putRecord(api, 'tournaments', oversized),
  ]) {
    expect((await call).body.error).toEqual({
      code: 'invalid',
      message: expect.stringMatching(/^[\w.]+: Too big[^;]+$/),
    });
  }
});
