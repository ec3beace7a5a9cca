import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readRallyOrder } from '@/scripts/check/matchesServiceRounds';
import { getScoreSheet } from '@/test/support/scoreSheets';
import { start } from '@/test/support/table';

const getPanel = (table, side, set = 1) => getScoreSheet(table).sets[set - 1].play.teams[side];

/** "II:3 III:(5)": each box's column and points. A circled one is in brackets, an open one empty. */
const formatBoxes = (...args) =>
  getPanel(...args)
    .serviceBoxes.map(({ column, points, isFinal }) => {
      const position = ['I', 'II', 'III', 'IV', 'V', 'VI'][column];
      return `${position}:${isFinal ? `(${points})` : (points ?? '')}`;
    })
    .join(' ');

describe('service boxes', () => {
  it.each(['indoor', 'beach', 'snow'])('give back the order of any rallies in %s', (preset) => {
    const rallyOrders = fc.string({ unit: fc.constantFrom('A', 'B'), maxLength: 20, size: 'max' });
    fc.assert(
      fc.property(rallyOrders, (rallies) => {
        const { sets } = getScoreSheet(start(preset).play(rallies));
        expect(readRallyOrder(sets[0])).toBe(rallies);
      }),
    );
  });

  it('leave the current turn open', () => {
    expect(formatBoxes(start().play('AABA'), 'A')).toBe('I:2 II:');
  });

  it('circle the total of a loser that never served', () => {
    expect(formatBoxes(start().winSets('A'), 'B')).toBe('II:(0)');
  });

  it('start a receiving beach team at its first server', () => {
    expect(getPanel(start('beach').play('B'), 'B').serviceBoxes).toMatchObject([
      { column: 0, round: 0 },
    ]);
  });

  it('follow penalties from the interval', () => {
    const interval = start().winSets('A').card('penalty', 'B', 1).card('penalty', 'A', 1);
    expect(formatBoxes(interval.nextSet({ firstServer: 'B' }), 'B', 2)).toBe('I:0 II:');
  });

  it('hold no cancelled point', () => {
    const cancellation = { kind: 'cancelPoints', team: 'A', count: 2, pointToOpponent: false };
    expect(formatBoxes(start().play('AAAB').correct(cancellation), 'A')).toBe('I:1');
  });

  it('keep the turns of rallies that a rotation fault cancelled', () => {
    const fault = { kind: 'rotationFault', set: 1, team: 'A', count: 2, pointToOpponent: true };
    expect(formatBoxes(start().play('ABAA').correct(fault), 'A')).toBe('I:1 II:1');
  });

  it('hold the awarded total after a forfeit', () => {
    const table = start().play('AAB').result({ kind: 'incomplete', loser: 'B' });
    expect(formatBoxes(table, 'A')).toBe('I:2 II:(25)');
  });

  it('include a starting score', () => {
    const table = start('indoor', { format: { startingScore: 4 } }).play('AB');
    expect(formatBoxes(table, 'A')).toBe('I:5');
  });

  it('end a turn when a serve limit rotates the team', () => {
    const format = { serveLimit: { serves: 3, outcome: 'rotate' } };
    expect(formatBoxes(start('indoor', { format }).play('AAAAB'), 'A')).toBe('I:3 II:4');
  });

  it('start the opponent’s turn when a serve limit passes the serve', () => {
    const format = { serveLimit: { serves: 2, outcome: 'sideOut' } };
    expect(formatBoxes(start('indoor', { format }).play('AAA'), 'B')).toBe('II:0');
  });

  it('circle both totals of a drawn set', () => {
    const format = { timeLimit: { scope: 'match', minutes: 10, allowsDraw: true } };
    const table = start('indoorSingleSet', { format }).play('AB').result({ kind: 'time' });
    expect([formatBoxes(table, 'A'), formatBoxes(table, 'B')]).toEqual(['I:(1)', 'II:(1)']);
  });

  it('keep each starter’s column when a latecomer joins a short-handed team', () => {
    const lineup = { positions: [1, 2, 3, 4, 5], liberos: [] };
    const table = start('indoor', {
      format: { minPlayersOnCourt: 4 },
      opening: { lineups: { A: lineup, B: lineup } },
    })
      .play('BA')
      .press({ type: 'shortHanded', team: 'A', payload: { kind: 'enter', player: 6 } })
      .play('BA'.repeat(5));
    expect(formatBoxes(table, 'A')).toBe('I:0 II:1 III:2 IV:3 V:4 I:5 VI:');
  });

  it('rotate through the columns in a match without lineups', () => {
    const table = start('indoor', { format: { scoreOnly: true } }).play('BAB');
    expect(formatBoxes(table, 'B')).toBe('II:1 III:');
  });

  it('mark the turns that outlast the change of sides', () => {
    const table = start().winSets('ABAB').nextSet({ firstServer: 'A' }).play('ABAAAAAAAB');
    const boxes = getPanel(table, 'A', 5).serviceBoxes;
    expect(boxes.map(({ isAfterSwitch }) => isAfterSwitch)).toEqual([false, true]);
  });
});

it('calls the team on the scorer’s left at the first rally A', () => {
  expect(getScoreSheet(start().press({ type: 'sideSwitch' }).play('A')).teamA).toBe('B');
});

it('lists the totals that penalties gave', () => {
  const table = start().play('AA').card('penalty', 'B', 1).play('A').card('penalty', 'B', 2);
  expect(getPanel(table, 'A').penaltyPoints).toEqual([3, 5]);
});

it('marks a sanctioned player who was on the bench', () => {
  const { sanctions } = getScoreSheet(start().card('warning', 'A', 1).card('warning', 'B', 9));
  expect(sanctions.map(({ isOnBench }) => isOnBench)).toEqual([false, true]);
});

it('has scores but no panels or times for a typed result', () => {
  const sheet = getScoreSheet(
    start('beachSingleSet').result({ kind: 'typed', sets: [{ A: 21, B: 9 }] }),
  );
  expect(sheet).toMatchObject({ startedAt: null, sets: [{ score: { A: 21, B: 9 }, play: null }] });
});

it.each([
  ['17:56', []],
  ['17:55', [{ kind: 'lateStart', delayMs: 300_000 }]],
])('remarks on an 18:00 start scheduled for %s with %j', (time, expected) => {
  const scheduledAt = `2027-01-09T${time}:00.000Z`;
  expect(getScoreSheet(start().play('A'), { scheduledAt }).remarks).toEqual(expected);
});
