import assert from 'node:assert/strict';
import fc from 'fast-check';
import { nameSchema } from '@/core/schemas/common';
import { playerSchema } from '@/core/schemas/team';
import { parseEntryTable, readEntries } from '@/core/team/entries';
import { parseRosterTable, readRoster } from '@/core/team/roster';
import { checkRoster } from '@/core/team/checkRoster';
import { MAX_IMPORT_LENGTH } from '@/core/team/table';
import { MAX_BACKUP_SIZE } from '@/lib/backup/backup';
import { done, newTeam, openDevice } from '@/test/support/device';
import '@/test/support/seed';
import { spoiledJson } from '@/test/support/spoil';

const scrap = fc.oneof(
  fc.constantFrom(...'\n\r\t ,;|"#.-()\0\ud800'),
  fc.constantFrom('7', '0', '100', '2027', 'No.', 'Name', 'Team', 'Işık', '(L)', 'captain'),
  fc.string({ unit: 'binary' }),
);

/** A few scraps repeated up to the limit are what makes a careless pattern hang. */
const paste = fc.oneof(
  { weight: 20, arbitrary: fc.string({ unit: scrap, maxLength: 200, size: 'max' }) },
  {
    weight: 1,
    arbitrary: fc
      .string({ unit: scrap, minLength: 1, maxLength: 3 })
      .map((text) => `${'7 a'.padEnd(MAX_IMPORT_LENGTH - 1, text)}x`),
  },
);

const importRoster = (text: string) => readRoster(parseRosterTable(text));
const importEntries = (text: string) => readEntries(parseEntryTable(text));

function readPastes(numRuns: number) {
  const readsCleanly = fc.property(paste, (text) => {
    const { items } = importRoster(text);
    for (const player of items) playerSchema.omit({ id: true }).parse(player);
    assert.equal(checkRoster(items), null);
    for (const { name } of importEntries(text).items) nameSchema.parse(name);
  });
  fc.assert(readsCleanly, { numRuns });
  for (const read of [importRoster, importEntries]) {
    const tooMuch = '7 Anna\n'.repeat(5_000_000);
    assert.deepEqual(read(tooMuch), { items: [], skippedRows: [], isTooLong: true });
  }
}

async function restoreBackups(numRuns: number) {
  const source = await openDevice();
  await done(source.teams.save(newTeam()));
  await source.play(await source.startMatch(), 'AAB');
  const files = spoiledJson(JSON.parse(await done(source.backups.save())));

  // Some odd values are valid. Then every match must open after a relaunch.
  const allOrNothing = fc.asyncProperty(files, async (text) => {
    const device = await openDevice();
    const before = new Map(device.storage.values);
    const outcome = await device.backups.restore(text);
    if (!outcome.ok) {
      assert.notEqual(outcome.error, 'notSaved');
      return assert.deepEqual(device.storage.values, before);
    }
    await device.restart();
    for (const id of device.matchIds()) if (device.match(id)?.summary) await device.log(id);
    assert.equal(device.device.state.getState().unreadableCount, 0);
  });
  await fc.assert(allOrNothing, { numRuns });
  const tooMuch = '['.repeat(MAX_BACKUP_SIZE + 1);
  assert.deepEqual(await source.backups.restore(tooMuch), { ok: false, error: 'tooLarge' });
}

const [reader, runs] = process.argv.slice(2);
void (reader === 'paste' ? readPastes : restoreBackups)(Number(runs));
