import fc from 'fast-check';
import { expect, test } from 'vitest';
import { eventText } from '@/lib/i18n/eventWords';
import { consequenceTexts, entryText, getViolationText } from '@/lib/i18n/matchWords';
import { translatorFor } from '@/lib/i18n/catalogues';
import { anyPlay } from '@/test/support/anyPlay';
import { start } from '@/test/support/table';

const t = translatorFor('en');
const linesOf = ({ state, history }) =>
  history.flatMap((entry) => [
    entryText(t, state.teams, entry),
    ...consequenceTexts(t, state.teams, entry),
  ]);

test('the history says what was done and what followed', () => {
  const { match } = start('beachSingleSet').playTo(3, 20).card('penalty', 'A', 'coach');
  expect(linesOf(match).slice(-4)).toEqual([
    'Penalty: Coach, Harbour City',
    'Point awarded, Northside',
    'Set 1 to Northside, 21–3',
    'Match to Northside',
  ]);
});

test('every action has words, with each placeholder filled', () => {
  fc.assert(
    fc.property(anyPlay, (tables) => {
      expect(linesOf(tables.at(-1).match).join('\n')).not.toMatch(/undefined|missing|%\{|, $/m);
    }),
    { numRuns: 60 },
  );
});

test('a violation names the players', () => {
  expect(getViolationText(t, { code: 'returnsOnlyFor', player: 5, other: 7 })).toBe(
    'No. 5 may return only for No. 7.',
  );
});

test('a name that looks like a placeholder stays as typed', () => {
  const team = { name: '%{set} $& {{set}}' };
  expect(eventText(t, { A: team, B: team }, start().log[0])).toBe(
    'Set 1 starts, first serve: %{set} $& {{set}}',
  );
});
