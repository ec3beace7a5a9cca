import { expect, it } from 'vitest';
import { TOURNAMENT_FORMATS } from '@/core/schemas/tournament';
import { tournamentCommandSchema } from '@/core/schemas/tournamentCommand';
import { minutesAfter } from '@/core/tournament/clock';
import { checkTransition } from '@/core/tournament/commands/checkTransition';
import { previewEdits } from '@/core/tournament/commands/previewEdits';
import { range } from '@/core/tournament/lists';
import { createSeededRandom } from '@/core/tournament/random';
import { createRandomEdit } from '@/test/support/anyEdit';
import { expectInvariants } from '@/test/support/invariants';
import { organize } from '@/test/support/tournaments';

const RUN_COUNT = Number(process.env.SIMULATIONS ?? 6);
const STEP_COUNT = 60;

/** Returns the number of edits that were allowed. */
function runDay(format, seed) {
  const random = createSeededRandom(seed * 7919 + format.length);
  const driver = organize(format, 6 + (seed % 6), { courts: 1 + (seed % 4), dayCount: 3 });
  let appliedCount = 0;
  for (const step of range(STEP_COUNT)) {
    driver.now = minutesAfter(driver.now, 7);
    const { tournament, view } = driver;
    const ready = view.fixtures.find(({ state }) => state === 'ready' || state === 'live');
    if (ready && random() < 0.35) {
      if (random() < 0.2 && ready.kind === 'match' && ready.state === 'ready')
        driver.begin(ready.number);
      else driver.recordRandomResult(ready, random);
      continue;
    }
    const edit = tournamentCommandSchema.parse({
      ...createRandomEdit(tournament, view, random),
      at: driver.now,
    });
    const preview = previewEdits(tournament, [edit], driver.context);
    if (!preview.ok || (preview.value.changes.discarded.length > 0 && random() < 0.8)) continue;

    const [confirmed] = preview.value.edits;
    driver.tournament = preview.value.tournament;
    try {
      expectInvariants(tournament, driver.tournament, driver.getSummary);
      expect(
        checkTransition(tournament, driver.tournament, driver.getSummary, confirmed.discards ?? []),
      ).toBeNull();
    } catch (cause) {
      throw new Error(`seed ${seed}, step ${step}: ${JSON.stringify(edit)}`, { cause });
    }
    appliedCount++;
  }
  return appliedCount;
}

it.each(TOURNAMENT_FORMATS)('random commands during a %s keep the invariants', (format) => {
  const appliedCounts = range(RUN_COUNT).map((seed) => runDay(format, seed));
  expect(Math.min(...appliedCounts)).toBeGreaterThan(10);
});
