import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '@/server/db/migrate';
import sample from '@/test/format1/installation.json';
import { createTestDatabase } from '@/test/support/database';
import { applyMigrations, insertRows } from '@/test/support/migrations';

const RELEASE_2_0_MIGRATION_COUNT = 6;

const [pass] = sample.tables.passes;
const [event] = sample.tables.events;
const closing = { owner_id: event.owner_id, match_id: event.match_id, event_id: event.id };

/** Stores a closing by `passId` as release 2.0.0 did. Returns the rows after all migrations. */
async function migrateClosing(passId) {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await applyMigrations(database.url, 1);
  await insertRows(database, sample.tables);
  await applyMigrations(database.url, RELEASE_2_0_MIGRATION_COUNT);
  await insertRows(database, { pass_closings: [{ ...closing, pass_id: passId }] });
  await migrateDatabase(database.url, 'server/db/migrations');
  return database.query('select * from pass_closings');
}

test('a stored closing is tied to the court of its pass', async () => {
  expect(await migrateClosing(pass.id)).toEqual([{ ...closing, target: '2' }]);
});

test('a stored closing by a revoked pass is tied to no pass', async () => {
  expect(await migrateClosing('revoked')).toEqual([]);
});
