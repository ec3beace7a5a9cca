import { expect, test } from 'vitest';
import { previewAction } from '@/core/match/previewAction';
import { changesBetween } from '@/lib/i18n/changeWords';
import { translatorFor } from '@/lib/i18n/catalogues';
import { start } from '@/test/support/table';

const rallyTo = (winner, { id }) => ({
  type: 'correction',
  payload: { kind: 'change', set: 1, targetId: id, action: { type: 'point', team: winner } },
});

test('a preview is what its action then does, striking out rallies after the set would have ended', () => {
  const table = start().playTo(24, 24).play('AB');
  const { action, after, struck } = previewAction(table.log, rallyTo('A', table.log[1])).value;
  expect(struck.map(({ event }) => event)).toEqual(table.log.slice(-2));
  expect(after.finishedSets).toEqual([{ A: 25, B: 23 }]);
  expect(table.press(action).state).toEqual(after);
});

test('a lineup that is wrong in itself is refused, and its set is not struck out', () => {
  const table = start().winSets('A').nextSet().play('AB');
  const handedIn = table.state.openings[2];
  const lineups = { ...handedIn.lineups, A: { positions: [1, 2, 3, 4, 5, 77], liberos: [] } };
  const payload = { kind: 'opening', set: 2, opening: { ...handedIn, lineups } };
  expect(previewAction(table.log, { type: 'correction', payload }).error).toEqual({
    code: 'notOnRoster',
    player: 77,
  });
});

test('the changes list what differs and nothing else, with the left team first', () => {
  const table = start('beach', { opening: { left: 'B' } }).play('AA');
  const { after } = previewAction(table.log, rallyTo('B', table.log[2])).value;
  expect(changesBetween(translatorFor('en'), table.state, after)).toEqual([
    { label: 'Set 1', before: '0–2', after: '1–1' },
    { label: 'Next server', before: 'No. 1 · Harbour City', after: 'No. 1 · Northside' },
  ]);
});
