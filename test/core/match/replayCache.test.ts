import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_UNDOS } from '@/core/log/undo';
import { replay } from '@/core/match/replay';
import { anyPlay } from '@/test/support/anyPlay';
import { start } from '@/test/support/table';

/** A deep copy has new event objects, so `replay` finds no cached fold for it. */
const replayWithoutCache = (log) => replay(structuredClone(log));

test('a resumed replay equals a full replay after each consecutive Undo', () => {
  const property = fc.property(anyPlay, (tables) => {
    let table = tables.at(-1);
    while (table.checkAction({ type: 'undo' }) === null) {
      table = table.undo();
      expect(replay(table.log)).toEqual(replayWithoutCache(table.log));
    }
  });
  fc.assert(property, { numRuns: 40 });
});

test('a replay is correct for a log that diverges from the cached one', () => {
  const table = start().play('ABAB');
  table.play('AAA');

  const { log } = table.play('B');

  expect(replay(log)).toEqual(replayWithoutCache(log));
});

test('a replay is correct for a log that ends before the oldest checkpoint', () => {
  const table = start().play('AB'.repeat(10));

  const { match } = replay(table.log.slice(0, 4));

  expect(match.state.score).toEqual({ A: 2, B: 1 });
});

test('MAX_UNDOS consecutive Undos reuse a cached state', () => {
  const table = start().play('ABAB');

  const undoneTable = table.play('A'.repeat(MAX_UNDOS)).undo(MAX_UNDOS);

  expect(undoneTable.state).toBe(table.state);
});
