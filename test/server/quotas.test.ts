import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { MAX_ACCOUNT_LOG_MB, RECORD_QUOTAS } from '@/server/db/quotas';
import { accepted } from '@/test/support/api';
import { blankMatchRecord, createRuleSet, pushEvents, putRecord } from '@/test/support/uploads';
import { test } from './fixtures';

const createNotes = ({ log }, count, payload) =>
  Array.from({ length: count }, (_, index) => ({
    ...log[0],
    id: randomUUID(),
    seq: log.length + 1 + index,
    type: 'note',
    payload,
  }));

const getErrorCode = async (call) => (await call).body.error?.code;

const fillRuleSetQuota = (server, { account }) =>
  server.database.query(
    `insert into rule_sets (owner_id, id, updated_at, version, change, name)
     select $1, gen_random_uuid(), now(), 1, 1, 'Filler' from generate_series(2, $2)`,
    [account.id, RECORD_QUOTAS.ruleSet.maxCount],
  );

test("a payload's values count towards a pass's lower limit for a log", async ({ club }) => {
  const events = createNotes(club.onCourt1.table, 3, { list: Array(15_000).fill({}) });
  expect(await getErrorCode(pushEvents(club.pass.api, events))).toBe('tooLarge');
  expect((await pushEvents(club.api, events)).status).toBe(200);
});

test('an account at its quota cannot add a record', async ({ server, club }) => {
  await fillRuleSetQuota(server, club);
  expect(await getErrorCode(putRecord(club.api, 'rule-sets', createRuleSet()))).toBe(
    'quotaExceeded',
  );
});

test('an account at its quota can edit a record', async ({ server, club }) => {
  await fillRuleSetQuota(server, club);
  const renamed = { ...club.ruleSet, name: 'Renamed' };
  expect((await putRecord(club.api, 'rule-sets', renamed, 1)).status).toBe(200);
});

test("events stop at the account's quota", async ({ server, club }) => {
  const matchCount = 5;
  for (let index = 0; index < matchCount; index++) {
    const { record } = await accepted(putRecord(club.api, 'matches', blankMatchRecord()));
    const logSize = (MAX_ACCOUNT_LOG_MB * 1_000_000) / matchCount;
    await server.database.query('update matches set log_size = $1 where id = $2', [
      logSize,
      record.id,
    ]);
  }
  const events = createNotes(club.friendly.table, 2, { note: 'x'.repeat(40_000) });
  expect(await getErrorCode(pushEvents(club.api, events))).toBe('quotaExceeded');
});
