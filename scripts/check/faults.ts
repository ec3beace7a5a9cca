import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { headlessChromiumPath } from '@/test/support/chromium';
import { createTestDatabase } from '@/test/support/database';
import { CORRECTION_CHECKS } from './faults/corrections';
import { INPUT_CHECKS } from './faults/input';
import { KILL_CHECKS } from './faults/kills';
import { LIMIT_CHECKS } from './faults/limits';
import { MEMORY_CHECKS } from './faults/memory';
import { OUTAGE_CHECKS } from './faults/outages';
import { SEED, startServer, withRig } from './faults/rig';
import { STORAGE_CHECKS } from './faults/storage';
import { runChecks } from './runChecks';

const CHECKS = {
  ...KILL_CHECKS,
  ...STORAGE_CHECKS,
  ...OUTAGE_CHECKS,
  ...INPUT_CHECKS,
  ...CORRECTION_CHECKS,
  ...LIMIT_CHECKS,
  ...MEMORY_CHECKS,
};

/** `--short` is the run for CI. Any other argument picks the checks that have it in their name. */
async function main() {
  const { values, positionals } = parseArgs({
    options: { short: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const chosen = Object.entries(CHECKS).filter(([name]) => name.includes(positionals.join(' ')));
  if (chosen.length === 0) throw new Error(`Choose from:\n${Object.keys(CHECKS).join('\n')}`);

  console.log(`SEED=${SEED}`);
  const database = await createTestDatabase();
  try {
    const server = await startServer(database);
    const browser = await chromium.launch({ executablePath: headlessChromiumPath });
    const shared = { short: values.short, database, server, browser };
    await runChecks(chosen.map(([name, check]) => [name, () => withRig(shared, check)]));
    await Promise.all([browser.close(), server.stop()]);
  } finally {
    await database.drop();
  }
}

main().then(
  () => process.exit(),
  (error: unknown) => {
    console.error(String(error));
    process.exit(2);
  },
);
