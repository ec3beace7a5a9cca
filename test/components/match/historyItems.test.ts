import { expect, test } from 'vitest';
import { historyItems } from '@/components/match/history/historyItems';
import { mergeEvents } from '@/core/log/log';
import { start, Table } from '@/test/support/table';

const linesOf = ({ match }) =>
  historyItems(match).map(
    (item) => item.set ?? item.entry?.action.type ?? item.skipped.violation.code,
  );

test('the history is newest first under each set, without what was undone', () => {
  const table = start('indoor', { format: { pointsPerSet: 2 } })
    .play('AA')
    .nextSet()
    .timeout('A')
    .play('B')
    .undo();
  expect(linesOf(table)).toEqual([2, 'timeout', 'setStart', 1, 'point', 'point', 'matchStart']);
});

test('an event that a merge made illegal stands where it fell, with the reason', () => {
  const { log } = start('beach');
  const merged = mergeEvents(
    new Table(log).timeout('A').log,
    new Table(log).timeout('A').play('A').log,
  );
  expect(linesOf(new Table(merged))).toEqual([
    1,
    'point',
    'noTimeoutsLeft',
    'timeout',
    'matchStart',
  ]);
});
