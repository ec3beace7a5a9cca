import { describe, expect, test } from 'vitest';
import { summarize } from '@/core/log/summary';
import { PRESETS } from '@/core/match/presets';
import { currentNotices, pointAtStake } from '@/core/match/prompts';
import { typedResultDoubts } from '@/core/match/results';
import { setupFor, start, Table } from '@/test/support/table';

const sets = (table) =>
  summarize(table.log)
    .sets.map((set) => set.join('–'))
    .join(' ');
const scores = (text) =>
  text
    .split(' ')
    .filter(Boolean)
    .map((set) => set.split('–').map(Number))
    .map(([A, B]) => ({ A, B }));
const typed = (text) => ({ kind: 'typed', sets: scores(text) });
const TIME = { type: 'setEnd', payload: { kind: 'time' } };

describe.each([
  ['indoor', '12–25', '25–0 12–25 0–25 0–25', '0–25 0–25 0–25'],
  ['beach', '12–21', '21–0 12–21 0–15', '0–21 0–21'],
  ['snow', '12–21', '21–0 12–21 0–15', '0–21 0–21'],
  ['snowFivb', '12–15', '15–0 12–15 0–15', '0–15 0–15'],
])('%s', (preset, lostSet, lostMatch, byDefault) => {
  const incomplete = { kind: 'incomplete', loser: 'A' };

  test('a team incomplete for the set keeps its points', () => {
    const end = (table) => sets(table.press({ type: 'setEnd', payload: incomplete }));
    expect(end(start(preset).playTo(12, 7))).toBe(lostSet);
    expect(end(start(preset).playTo(27, 26))).toBe('27–29');
  });

  test('a team incomplete for the match keeps its points and sets', () => {
    const table = start(preset).winSets('A').nextSet().playTo(12, 7).result(incomplete);
    expect(sets(table)).toBe(lostMatch);
    expect(summarize(table.log)).toMatchObject({
      status: 'finished',
      ending: 'incomplete',
      ranking: [1, 0],
    });
  });

  test('a default has the nominal score', () => {
    const table = start(preset).result({ kind: 'default', loser: 'A' });
    expect([sets(table), table.state.ending]).toEqual([byDefault, 'default']);
    expect(() => start(preset).play('A').result({ kind: 'default', loser: 'A' })).toThrow(
      'playHasBegun',
    );
  });

  test('on time the leader wins the set; if level, the next rally does, in that set only', () => {
    expect(sets(start(preset).playTo(9, 8).press(TIME))).toBe('9–8');
    const level = start(preset).playTo(9, 9).press(TIME);
    expect(pointAtStake(level.state, 'B')).toBe('setPoint');
    expect(level.play('B').nextSet().play('A').state).toMatchObject({
      setsWon: { A: 0, B: 1 },
      phase: 'playing',
    });
  });

  test('an abandoned match keeps its score and has no winner, until it is awarded', () => {
    const table = start(preset).winSets('A').nextSet().playTo(12, 7).result({ kind: 'abandoned' });
    expect(sets(table)).toMatch(/ 12–7$/);
    expect(summarize(table.log)).toMatchObject({
      status: 'abandoned',
      ranking: null,
      setsWon: [1, 0],
    });
    expect(sets(table.result({ kind: 'awarded', loser: 'A' }))).toBe(lostMatch);
    expect(summarize(table.result({ kind: 'void' }).log)).toMatchObject({
      ending: 'void',
      sets: [],
      ranking: null,
    });
  });
});

describe('a typed result', () => {
  test('replaces an earlier one, and Undo brings that back', () => {
    const table = start('beach').result(typed('21–10 21–19')).result(typed('21–10 19–21 13–15'));
    expect(summarize(table.log)).toMatchObject({
      ending: 'typed',
      setsWon: [1, 2],
      ranking: [1, 0],
    });
    expect(sets(table.undo())).toBe('21–10 21–19');
  });

  test.each([
    ['', 'noWinner'],
    ['21–10 10–21', 'noWinner'],
    ['21–21', 'levelSet'],
    ['21–10 21–10 10–15', 'setAfterTheEnd'],
  ])('of "%s" is refused: %s', (text, violation) => {
    expect(() => start('beach').result(typed(text))).toThrow(violation);
  });

  test.each([
    ['21–10 24–26 15–13', null],
    ['18–17 21–10', { oddSets: [1], tooFewSets: false }],
    ['21–10 25–10', { oddSets: [2], tooFewSets: false }],
    ['21–10', { oddSets: [], tooFewSets: true }],
  ])('of %s is accepted, with the doubts %j', (text, doubts) => {
    expect(typedResultDoubts(PRESETS.beach, scores(text))).toEqual(doubts);
    expect(start('beach').result(typed(text)).state.winner).toBe('A');
  });
});

test('a set that ends on time leaves no prompt for the interval', () => {
  const switching = start('beach').playTo(5, 2);
  const ended = switching.press({ type: 'setEnd', payload: { kind: 'time' } });
  expect([switching, ended].map(({ match }) => currentNotices(match).length)).toEqual([1, 0]);
});

test('an undone default leaves no live match behind, and the match can still be started', () => {
  const undone = new Table()
    .press({ type: 'matchStart', payload: { ...setupFor('beach'), opening: null } })
    .result({ kind: 'default', loser: 'B' })
    .undo();
  expect(summarize(undone.log)).toBeNull();
  for (const begun of [
    undone.nextSet(),
    undone.press({ type: 'matchStart', payload: setupFor('beach') }),
  ]) {
    expect(summarize(begun.play('A').log)).toMatchObject({ status: 'live', sets: [[1, 0]] });
  }
});
