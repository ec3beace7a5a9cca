import { describe, expect, test } from 'vitest';
import { summarize } from '@/core/log/summary';
import { getClock } from '@/core/match/clock';
import { PRESETS } from '@/core/match/presets';
import { currentNotices } from '@/core/match/prompts';
import { typedResultDoubts } from '@/core/match/results';
import { parseSets } from '@/test/support/parseSets';
import { start } from '@/test/support/table';

const PAUSE = { type: 'clock', payload: { kind: 'pause' } };
const RESUME = { type: 'clock', payload: { kind: 'resume' } };
const END_SET = { type: 'setEnd', payload: { kind: 'time' } };
const END_MATCH = { type: 'result', payload: { kind: 'time' } };

const startTimed = (preset, scope, allowsDraw) =>
  start(preset, { format: { timeLimit: { scope, minutes: 10, allowsDraw } } });

// A Table records one event every 25 seconds.
describe('the clock', () => {
  test('counts only the time between a start and a pause', () => {
    const table = startTimed('indoor', 'match', true)
      .play('A')
      .press(PAUSE)
      .timeout('A')
      .press(RESUME)
      .press(PAUSE);
    expect(getClock(table.match)).toEqual({ remainingMs: 600_000 - 75_000, runningSince: null });
  });

  test('of a match runs on into the next set', () => {
    const { match } = startTimed('indoor', 'match', true).winSets('A').nextSet();
    expect(getClock(match)).toEqual({ remainingMs: 600_000, runningSince: match.startedAt });
  });

  test('of a set stops for the interval and restarts in full', () => {
    const interval = startTimed('indoor', 'set', false).press(PAUSE).winSets('A');
    expect(getClock(interval.match)).toBeNull();
    const { match, log } = interval.nextSet();
    expect(getClock(match)).toEqual({ remainingMs: 600_000, runningSince: log.at(-1).createdAt });
  });

  test('cannot be paused twice', () => {
    expect(start('indoorTimed').press(PAUSE).checkAction(PAUSE)).toEqual({ code: 'clockPaused' });
  });

  test.each([PAUSE, END_MATCH])('is needed for a $type action', (action) => {
    expect(start().checkAction(action)).toEqual({ code: 'noClock' });
  });
});

describe('when the match clock runs out', () => {
  const afterFirstSet = (allowsDraw) =>
    startTimed('indoor', 'match', allowsDraw).playTo(25, 23).nextSet();

  test('more sets win, and a level set goes to nobody', () => {
    expect(afterFirstSet(true).playTo(9, 9).press(END_MATCH).state).toMatchObject({
      winner: 'A',
      setsWon: { A: 1, B: 0 },
    });
  });

  test('more points win if sets are level', () => {
    const { log } = afterFirstSet(true).playTo(5, 8).press(END_MATCH);
    expect(summarize(log)).toMatchObject({ setsWon: [1, 1], ranking: [1, 0], ending: 'played' });
  });

  test('level sets and points are a draw', () => {
    expect(afterFirstSet(true).playTo(5, 7).press(END_MATCH).state.ending).toBe('draw');
  });

  test.each(['A', 'B'])('without draws, the next rally wins it for %s', (side) => {
    const table = afterFirstSet(false).playTo(5, 7).press(END_MATCH);
    expect(currentNotices(table.match)).toEqual([{ kind: 'nextRallyDecidesMatch' }]);
    expect(table.play(side).state.winner).toBe(side);
  });

  test('in an interval, the finished sets are the result', () => {
    const { log } = startTimed('indoor', 'match', true).winSets('B').press(END_MATCH);
    expect(summarize(log)).toMatchObject({ sets: [[0, 25]], ranking: [1, 0] });
  });

  test('in a level interval without draws, the next set has one rally', () => {
    const table = startTimed('indoor', 'match', false).winSets('AB').press(END_MATCH);
    expect(table.nextSet().play('B').state.winner).toBe('B');
  });
});

describe('when a set clock runs out', () => {
  test('a level fixed set is drawn if the format allows draws', () => {
    const { state } = startTimed('indoorTwoSets', 'set', true).playTo(8, 8).press(END_SET);
    expect(state).toMatchObject({ phase: 'beforeSet', set: 2, setsWon: { A: 0, B: 0 } });
  });

  test('a level set of a best-of match goes to the next rally', () => {
    const table = startTimed('indoor', 'set', true).playTo(8, 8).press(END_SET);
    expect(table.play('B').state.finishedSets).toEqual(parseSets('8–9'));
  });

  test('the last set plays one more rally if the match is level without draws', () => {
    const table = startTimed('indoorTwoSets', 'set', false)
      .playTo(9, 6)
      .press(END_SET)
      .nextSet()
      .playTo(6, 9)
      .press(END_SET);
    expect(table.play('A').state).toMatchObject({
      winner: 'A',
      finishedSets: parseSets('9–6, 7–9'),
    });
  });
});

describe('a typed result', () => {
  test('can be a level set', () => {
    const sets = parseSets('31–31');
    expect(start('indoorTimed').result({ kind: 'typed', sets }).state.ending).toBe('draw');
    expect(typedResultDoubts(PRESETS.indoorTimed, sets)).toBeNull();
  });

  test('is decided on points if sets are level', () => {
    const table = startTimed('indoor', 'match', false).result({
      kind: 'typed',
      sets: parseSets('25–23, 4–10'),
    });
    expect(table.state.winner).toBe('B');
  });

  test.each([
    ['25–23, 8–10', { code: 'noWinner' }],
    ['9–9, 25–23', { code: 'levelSet', set: 1 }],
  ])('of %s is refused under a match clock without draws', (text, expected) => {
    const action = { type: 'result', payload: { kind: 'typed', sets: parseSets(text) } };
    expect(startTimed('indoor', 'match', false).checkAction(action)).toEqual(expected);
  });
});

test('a default in a set without a point target is 25–0', () => {
  const { state } = start('indoorTimed').result({ kind: 'default', loser: 'B' });
  expect(state.finishedSets).toEqual(parseSets('25–0'));
});
