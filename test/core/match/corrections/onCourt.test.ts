import { describe, expect, test } from 'vitest';
import { awaitedReplacement } from '@/core/match/eligibility';
import { currentNotices } from '@/core/match/prompts';
import {
  applyEdit,
  changeEntry,
  createPoint,
  insertAfter,
  removeEntry,
} from '@/test/support/edits';
import { start } from '@/test/support/table';

const getSides = ({ match }) => ({
  left: match.state.left,
  isPrompted: currentNotices(match).some(({ kind }) => kind === 'sideSwitch'),
});

function correctOpening(table, change) {
  return applyEdit(table, {
    kind: 'opening',
    set: 1,
    opening: { ...table.state.openings[1], ...change },
  });
}

const correctLineup = (table, positions) =>
  correctOpening(table, {
    lineups: { ...table.state.openings[1].lineups, A: { positions, liberos: [] } },
  });

describe('sides', () => {
  const fifthSet = start().winSets('ABAB').nextSet({ left: 'A' });
  const sevenAll = changeEntry(fifthSet.playTo(8, 6), -2, createPoint('B'));

  test('a switch at 8–6 in set 5 is not taken back at 7–7', () => {
    expect([sevenAll.score, getSides(sevenAll)]).toEqual(['7–7', { left: 'B', isPrompted: false }]);
  });

  test('that switch is not asked for again at 8–7', () => {
    expect(getSides(sevenAll.play('A'))).toEqual({ left: 'B', isPrompted: false });
  });

  test('a beach switch is not asked for again when a removed rally returns the total to 7', () => {
    expect(getSides(removeEntry(start('beach').playTo(4, 4), 1))).toEqual({
      left: 'B',
      isPrompted: false,
    });
  });

  test('a switch that a missed rally makes due is asked for', () => {
    const table = insertAfter(start('beach').playTo(3, 3), 1, createPoint('A'));
    expect(getSides(table)).toEqual({ left: 'B', isPrompted: true });
  });

  test('removing a wrong Swap puts the teams back', () => {
    expect(removeEntry(start().press({ type: 'sideSwitch' }).play('AB'), 1).state.left).toBe('A');
  });

  test('correcting the toss changes the sides', () => {
    expect(correctOpening(start().play('AB'), { left: 'B' }).state.left).toBe('B');
  });

  test('a technical timeout is not taken twice', () => {
    const table = removeEntry(start('beach').playTo(11, 10), 1).play('A');
    expect(table.state.effects.map(({ kind }) => kind)).toEqual(['point']);
  });
});

describe('sanctions', () => {
  const deuce = start().playTo(24, 24);
  const endSetEarly = (table) => changeEntry(table, 1, createPoint('A'));

  test('a disqualification in the interval stands when the set is reopened', () => {
    const table = changeEntry(
      start().playTo(25, 23).card('disqualification', 'A', 3),
      2,
      createPoint('B'),
    );
    expect([table.score, awaitedReplacement(table.state)]).toEqual([
      '24–24',
      { team: 'A', player: 3 },
    ]);
  });

  test('a delay penalty stands when the warning before it is removed', () => {
    const delay = (kind) => ({ type: 'sanction', team: 'A', payload: { kind } });
    const table = start().press(delay('delayWarning')).press(delay('delayPenalty'));
    expect(removeEntry(table, 1).score).toBe('0–1');
  });

  test('an expulsion after the new end of its set is recorded there, and does not reach the next', () => {
    const table = endSetEarly(deuce.card('expulsion', 'A', 3).sub('A', 7, 3)).nextSet();
    expect(table.state.sanctions).toMatchObject([{ kind: 'expulsion', set: 1 }]);
    expect(table.court('A')).toContain(3);
  });

  test('a penalty after the new end of its set gives its point in the next', () => {
    expect(endSetEarly(deuce.card('penalty', 'A', 3)).nextSet().score).toBe('0–1');
  });

  test('such a penalty does not change a set that has begun', () => {
    const table = endSetEarly(deuce.card('penalty', 'A', 3).play('AAA').nextSet().play('A'));
    expect([table.score, table.state.sanctions.length]).toEqual(['1–0', 1]);
  });
});

describe('a lineup correction after No. 7 replaced the expelled No. 3', () => {
  const table = start().play('AB').card('expulsion', 'A', 3).sub('A', 7, 3).playTo(5, 3);

  test('keeps the score if No. 7 started instead of No. 3', () => {
    expect(correctLineup(table, [1, 2, 7, 4, 5, 6]).score).toBe('5–3');
  });

  test('is refused if both started', () => {
    expect(() => correctLineup(table, [1, 2, 3, 7, 5, 6])).toThrow('replacementMissing');
  });
});

test('a lineup correction that would forfeit the set is refused', () => {
  const table = start('beach', { rosterSize: 3 }).play('AB').card('expulsion', 'A', 3);
  expect(() => correctLineup(table, [1, 3])).toThrow('lineupChangesScore');
});
