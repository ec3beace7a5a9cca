import { describe, expect, test } from 'vitest';
import { awaitedReplacement } from '@/core/match/eligibility';
import { nextSanction } from '@/core/match/sanctions';
import { scoreText } from '@/core/match/sides';
import { start } from '@/test/support/table';

const sets = (table) => table.state.finishedSets.map((score) => scoreText(score)).join(' ');
const delay = (table, kind) => table.press({ type: 'sanction', team: 'A', payload: { kind } });

describe.each([
  ['indoor', 'B2'],
  ['beach', 'B1'],
  ['snow', 'B1'],
])('%s', (preset, serverAfterPenalty) => {
  test('a warning has no effect, and a team gets one a match', () => {
    const table = start(preset).card('warning', 'A', 1);
    expect([table.score, table.server]).toEqual(['0–0', 'A1']);
    expect(() => table.winSets('A').card('warning', 'A', 2)).toThrow('alreadyWarned');
    expect([nextSanction(table.state, 'A', 2), nextSanction(table.state, 'B', 2)]).toEqual([
      'penalty',
      'warning',
    ]);
  });

  test('a red card for the coach gives a point and the serve, and Undo takes both back', () => {
    const before = start(preset);
    const table = before.card('penalty', 'A', 'coach');
    expect([table.score, table.server]).toEqual(['0–1', serverAfterPenalty]);
    expect(table.undo().state).toEqual(before.state);
  });

  test('a penalty between sets gives its point in the next', () => {
    const interval = start(preset).winSets('A').card('penalty', 'A', 1);
    const table = interval.nextSet({ firstServer: 'A' });
    expect(interval.state.finishedSets[0].B).toBe(0);
    expect([table.score, table.server]).toEqual(['0–1', serverAfterPenalty]);
  });

  test('a penalty can win a set', () => {
    expect(sets(start(preset).playTo(24, 25).card('penalty', 'A', 1))).toBe('24–26');
  });

  test('a heavier sanction is always allowed, and none follows a disqualification', () => {
    const table = start(preset).card('disqualification', 'A', 'coach');
    expect(table.play('A').score).toBe('1–0');
    expect(() => table.card('disqualification', 'A', 'coach')).toThrow('sanctionTooLight');
  });

  test('delays have a scale of their own, for the match', () => {
    const warned = delay(start(preset).card('warning', 'A', 1), 'delayWarning');
    expect(warned.score).toBe('0–0');
    expect(() => delay(start(preset), 'delayPenalty')).toThrow('delayWarningFirst');
    const later = warned.winSets('A').nextSet();
    expect(() => delay(later, 'delayWarning')).toThrow('alreadyWarned');
    expect(delay(delay(later, 'delayPenalty'), 'delayPenalty').score).toBe('0–2');
  });
});

test("indoors one person's scale runs through the match", () => {
  const second = start().card('penalty', 'A', 9).winSets('A').nextSet();
  expect(nextSanction(second.state, 'A', 9)).toBe('expulsion');
  expect(() => second.card('penalty', 'A', 9)).toThrow('sanctionTooLight');
  expect(() => second.card('warning', 'A', 9)).toThrow('sanctionTooLight');
  expect(nextSanction(second.card('expulsion', 'A', 9).winSets('B').state, 'A', 9)).toBe(
    'disqualification',
  );
});

test.each(['beach', 'snow'])('%s: two penalties in a set, then an expulsion', (preset) => {
  const table = start(preset).card('penalty', 'A', 1).card('penalty', 'A', 1);
  expect(nextSanction(table.state, 'A', 1)).toBe('expulsion');
  expect(() => table.card('penalty', 'A', 1)).toThrow('sanctionTooLight');
  expect(nextSanction(table.winSets('A').state, 'A', 1)).toBe('penalty');
});

test.each([
  ['indoor', 'expulsion', 7],
  ['indoor', 'disqualification', 7],
  ['snow', 'expulsion', 4],
  ['snow', 'disqualification', 4],
])(
  '%s: after an %s there is no point, and no rally until the player is replaced',
  (preset, kind, substitute) => {
    const table = start(preset).card(kind, 'B', 2);
    expect(awaitedReplacement(table.state)).toEqual({ team: 'B', player: 2 });
    expect(() => table.play('A')).toThrow('replaceFirst');
    expect(table.sub('B', substitute, 2).play('A').score).toBe('1–0');
  },
);

test.each([
  ['beach', {}, 'expulsion', '9–21', null],
  ['beach', { rosterSize: 3 }, 'disqualification', '9–21 0–21', 'B'],
  ['snow', { rosterSize: 3 }, 'expulsion', '9–21', null],
  ['indoor', { rosterSize: 6 }, 'expulsion', '9–25', null],
  ['indoor', { liberos: [7] }, 'disqualification', '9–25 0–25 0–25', 'B'],
])(
  '%s %j: with nobody to come on, an %s leaves the team incomplete',
  (preset, options, kind, scores, winner) => {
    const table = start(preset, options).playTo(9, 4).card(kind, 'A', 1);
    expect([sets(table), table.state.winner]).toEqual([scores, winner]);
    expect(table.undo().score).toBe('9–4');
  },
);

test('a beach player expelled in the interval costs the next set, and plays the one after', () => {
  const table = start('beach').winSets('A').card('expulsion', 'A', 1);
  expect(sets(table)).toBe('21–0 0–21');
  expect(table.nextSet().court('A')).toEqual([1, 2]);
});
