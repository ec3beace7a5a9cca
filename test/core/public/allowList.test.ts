import { describe, expect, test } from 'vitest';
import { statisticsOf } from '@/core/match/statistics';
import { toPublicAction } from '@/core/public/action';
import { toPublicEvent } from '@/core/public/event';
import { toPublicHistory } from '@/core/public/history';
import { toPublicStatistics } from '@/core/public/statistics';
import { fiveSetMatch, start } from '@/test/support/table';

const { match } = fiveSetMatch();
const pointEntry = match.history.find(({ action }) => action.type === 'point');

const isScore = (value) => typeof value.A === 'number';

/** Returns a deep copy of `value` in which every object but a score has an extra field. */
function addUnlistedField(value) {
  if (Array.isArray(value)) return value.map(addUnlistedField);
  if (typeof value !== 'object' || value === null || isScore(value)) return value;
  const entries = Object.entries(value).map(([key, inner]) => [key, addUnlistedField(inner)]);
  return { ...Object.fromEntries(entries), unlisted: 'Secret' };
}

function playCorrectedMatch() {
  const table = start('indoor', { liberos: [13, 14] }).play('AAB');
  const { teams, openings } = table.state;
  return table
    .correct({ kind: 'rally', targetId: table.log.at(-1).id, winner: 'A' })
    .correct({ kind: 'opening', set: 1, opening: { ...openings[1], left: 'B' } })
    .correct({ kind: 'cancelPoints', team: 'A', count: 1, pointToOpponent: true })
    .correct({ kind: 'addPlayer', team: 'A', player: { number: 77, name: 'Late', libero: false } })
    .correct({ kind: 'names', teams })
    .press({ type: 'sanction', team: 'B', payload: { kind: 'delayWarning' } })
    .press({ type: 'libero', team: 'A', payload: { kind: 'injury', player: 13 } })
    .press({ type: 'sideSwitch' })
    .result({ kind: 'abandoned' }).match;
}

describe('a field that is not on the allow-list', () => {
  test.each([
    ['a five-set match', match],
    ['a corrected match', playCorrectedMatch()],
  ])('is removed from the history of %s', (_, { history }) => {
    expect(toPublicHistory(addUnlistedField(history))).toEqual(toPublicHistory(history));
    expect(toPublicHistory(history)).toHaveLength(history.length);
  });

  test('is removed from the statistics, even with names shown', () => {
    const statistics = statisticsOf(match);
    expect(toPublicStatistics(addUnlistedField(statistics), true)).toEqual(
      toPublicStatistics(statistics, true),
    );
  });

  test('is removed from events', () => {
    expect(addUnlistedField(match.log).map(toPublicEvent)).toEqual(match.log.map(toPublicEvent));
    expect(match.log.map(toPublicEvent)).not.toContain(null);
  });
});

test('an event of an unlisted type is private', () => {
  expect(toPublicEvent({ ...pointEntry.event, type: 'unlisted' })).toBeNull();
});

test('an action of an unlisted type has no history line', () => {
  expect(toPublicHistory([{ ...pointEntry, action: { type: 'unlisted', team: 'A' } }])).toEqual([]);
});

test.each(['sanction', 'libero', 'setEnd', 'result', 'correction'])(
  'a %s of an unlisted kind is private',
  (type) => {
    expect(toPublicAction({ type, team: 'A', payload: { kind: 'unlisted' } })).toBeNull();
  },
);

test('an effect of an unlisted kind is removed from its history line', () => {
  const effects = [...pointEntry.effects, { kind: 'unlisted' }];
  expect(toPublicHistory([{ ...pointEntry, effects }])[0].effects).toEqual(pointEntry.effects);
});
