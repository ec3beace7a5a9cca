import { describe, expect, test } from 'vitest';
import { likelyOpening, previousLineup, rotated } from '@/core/match/lineup';
import { presetNameOf, PRESETS, presetsOf } from '@/core/match/presets';
import { currentNotices, currentPause, pointAtStake } from '@/core/match/prompts';
import { teamForMatch } from '@/core/match/roster';
import { needsToss } from '@/core/match/setRules';
import { scoreText } from '@/core/match/sides';
import { start } from '@/test/support/table';

const scoresWith = (table, kind) =>
  table.match.history
    .filter(
      ({ event, effects }) =>
        event.set === table.log.at(-1).set && effects.some((effect) => effect.kind === kind),
    )
    .map(({ score }) => scoreText(score));

describe.each([
  // preset, on court, sets to win, points, deciding set, timeouts, interval
  ['indoor', 6, 3, 25, 15, 2, 180],
  ['indoorBestOfThree', 6, 2, 25, 15, 2, 180],
  ['usCollege', 6, 3, 25, 15, 2, 180],
  ['beach', 2, 2, 21, 15, 1, 60],
  ['snow', 3, 2, 21, 15, 1, 60],
  ['snowFivb', 3, 2, 15, 15, 1, 60],
])('%s', (preset, onCourt, setsToWin, points, deciding, timeouts, interval) => {
  test('plays to its points and sets', () => {
    const { state } = start(preset).winSets('AB'.repeat(setsToWin - 1) + 'B');
    expect(start(preset).court('A')).toHaveLength(onCourt);
    expect(state.finishedSets[0]).toEqual({ A: points, B: 0 });
    expect(state.finishedSets.at(-1)).toEqual({ A: 0, B: deciding });
    expect(state).toMatchObject({ phase: 'over', winner: 'B', ending: 'played' });
  });

  test('a set needs a lead of two and has no cap', () => {
    const table = start(preset).playTo(36, 35);
    expect(table.state.phase).toBe('playing');
    expect(table.play('A').state.finishedSets).toEqual([{ A: 37, B: 35 }]);
  });

  test('timeouts count down, run out for one team, and return with the next set', () => {
    let table = start(preset);
    for (let taken = 0; taken < timeouts; taken++) table = table.timeout('A');
    expect(currentPause(table.match)).toMatchObject({
      kind: 'timeout',
      team: 'A',
      seconds: preset === 'usCollege' ? 75 : 30,
    });
    expect(currentPause(table.play('B').match)).toBeNull();
    expect(() => table.timeout('A')).toThrow('noTimeoutsLeft');
    expect(table.timeout('B').winSets('A').nextSet().timeout('A').state.courts.A.timeouts).toBe(1);
  });

  test('the interval is counted down, and takes no points', () => {
    const table = start(preset).winSets('A');
    expect(currentPause(table.match)).toMatchObject({ kind: 'interval', seconds: interval });
    expect(() => table.play('A')).toThrow('betweenSets');
  });
});

test.each([
  ['indoorSingleSet', 25],
  ['beachSingleSet', 21],
  ['snowSingleSet', 21],
])('%s is not a deciding set', (preset, points) => {
  const table = start(preset).winSets('A');
  expect(table.state).toMatchObject({ winner: 'A', finishedSets: [{ A: points, B: 0 }] });
  expect(() => table.play('A')).toThrow('matchOver');
});

test('a preset is known by its values', () => {
  expect(presetsOf('beach')).toEqual(['beach', 'beachSingleSet']);
  expect(presetNameOf({ ...PRESETS.indoor, setsToWin: 2 })).toBe('indoorBestOfThree');
  expect(presetNameOf({ ...PRESETS.indoor, winBy: 1 })).toBeNull();
});

describe('serve', () => {
  test.each([
    ['indoor', 'A1 B2 A2 B3 A3 B4 A4'],
    ['beach', 'A1 B1 A2 B2 A1 B1 A2'],
    ['snow', 'A1 B1 A2 B2 A3 B3 A1'],
  ])('%s: side-outs pass it as %s', (preset, servers) => {
    const seen = [0, 1, 2, 3, 4, 5, 6].map(
      (rallies) => start(preset).play('BABABA'.slice(0, rallies)).server,
    );
    expect(seen.join(' ')).toBe(servers);
  });

  test('indoors only the team that wins the serve rotates: II to I, I to VI', () => {
    const table = start().play('AAB');
    expect([table.court('A'), table.court('B')]).toEqual([
      [1, 2, 3, 4, 5, 6],
      [2, 3, 4, 5, 6, 1],
    ]);
    expect(rotated([1, 2, 3, 4, 5, 6])).toEqual(table.court('B'));
  });

  test.each([
    ['indoor', 'A', false, 'B', 'B'],
    ['indoor', 'AB', false, 'A', 'A'],
    ['indoor', 'ABA', false, 'B', 'B'],
    ['indoor', 'ABAB', true, 'A', 'A'],
    ['beach', 'A', true, 'B', 'A'],
    ['snow', 'AB', true, 'A', 'A'],
  ])(
    '%s after sets %s: toss %s, %s to serve, %s on the left',
    (preset, sets, toss, firstServer, left) => {
      const { state } = start(preset).winSets(sets);
      expect(needsToss(state)).toBe(toss);
      expect(likelyOpening(state)).toMatchObject({ firstServer, left });
    },
  );
});

describe('sides and technical timeouts', () => {
  test.each([
    ['indoor', {}, '', [20, 20], [], []],
    ['indoor', {}, 'ABAB', [14, 14], ['7–8'], []],
    ['indoor', { decidingSetPoints: 21 }, 'ABAB', [14, 14], ['10–11'], []],
    ['indoorSingleSet', {}, '', [20, 20], ['12–13'], []],
    ['beach', {}, '', [14, 14], ['3–4', '7–7', '10–11', '14–14'], ['10–11']],
    ['beach', {}, 'AB', [12, 12], ['2–3', '5–5', '7–8', '10–10'], []],
    ['beach', {}, '', [21, 0], ['7–0', '14–0'], []],
    ['beachSingleSet', {}, '', [11, 11], ['3–4', '7–7', '10–11'], ['10–11']],
    ['snow', {}, '', [11, 11], ['3–4', '7–7', '10–11'], []],
    ['snow', {}, 'AB', [6, 6], ['2–3', '5–5'], []],
    ['snowFivb', {}, '', [6, 6], ['2–3', '5–5'], []],
  ])('%s %j after sets "%s", to %j', (preset, format, sets, [a, b], switches, technical) => {
    const before = start(preset, { format }).winSets(sets);
    const table = (sets ? before.nextSet() : before).playTo(a, b);
    expect(scoresWith(table, 'sideSwitch')).toEqual(switches);
    expect(scoresWith(table, 'technicalTimeout')).toEqual(technical);
  });

  test('indoor deciding set: sides change at 8–5 and not again at 8–8', () => {
    const table = start().winSets('ABAB').nextSet({ left: 'A' }).playTo(8, 5).play('BBB');
    expect(scoresWith(table, 'sideSwitch')).toEqual(['8–5']);
    expect(table.state.left).toBe('B');
  });

  test('beach at 10–10: Undo takes back the switch and the technical timeout, and they come again', () => {
    const level = start('beach').playTo(10, 10);
    const undone = level.play('A').undo();
    expect([currentNotices(undone.match), currentPause(undone.match)]).toEqual([[], null]);
    expect(undone.state.left).toBe(level.state.left);
    const { match } = undone.play('B');
    expect(currentNotices(match)).toEqual([{ kind: 'sideSwitch' }]);
    expect(currentPause(match).kind).toBe('technicalTimeout');
  });

  test('Swap changes sides and nothing else', () => {
    const table = start().play('AB');
    expect(table.press({ type: 'sideSwitch' }).state).toEqual({
      ...table.state,
      left: 'B',
      effects: [],
    });
  });
});

test('set point and match point are marked', () => {
  const stakes = (table) => ['A', 'B'].map((side) => pointAtStake(table.state, side));
  expect(stakes(start().playTo(24, 23))).toEqual(['setPoint', null]);
  expect(stakes(start().playTo(24, 24))).toEqual([null, null]);
  expect(stakes(start().winSets('BB').nextSet().playTo(24, 25))).toEqual([null, 'matchPoint']);
});

describe('lineups', () => {
  test.each([
    [[1, 2, 3, 4, 5], [], 'lineupIncomplete'],
    [[1, 2, 3, 4, 5, 5], [], 'listedTwice'],
    [[1, 2, 3, 4, 5, 6], [6], 'listedTwice'],
    [[1, 2, 3, 4, 5, 77], [], 'notOnRoster'],
    [[1, 2, 3, 4, 5, 6], [7, 8, 9], 'tooManyLiberos'],
  ])('%j with liberos %j: %s', (positions, liberos, violation) => {
    const lineup = { positions, liberos };
    expect(() => start('indoor', { opening: { lineups: { A: lineup, B: lineup } } })).toThrow(
      violation,
    );
  });

  test('the last lineup is offered again, without a disqualified player', () => {
    const { state } = start().card('disqualification', 'A', 3).sub('A', 9, 3).winSets('A');
    expect(previousLineup(state, 'A')).toEqual({ set: 1, positions: [1, 2, null, 4, 5, 6] });
    expect(likelyOpening(state).lineups.A.positions).toEqual([1, 2, 7, 4, 5, 6]);
  });

  test.each([
    ['indoor', [], [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]],
    ['beach', [], [1, 2]],
    ['snow', [], [1, 2, 3, 4]],
    ['indoor', [2, 0, 50], [0, 2, 50]],
  ])('%s: a roster of %j takes the court as %j', (preset, given, numbers) => {
    const players = given.map((number) => ({ number, name: '', role: 'player' }));
    expect(
      teamForMatch({ name: 'Dunes', players }, PRESETS[preset]).players.map(({ number }) => number),
    ).toEqual(numbers);
  });

  test('number 0 comes on, serves, and has to be replaced like any other', () => {
    const player = { number: 0, name: '', libero: false };
    const table = start().correct({ kind: 'addPlayer', team: 'A', player }).sub('A', 0, 1);
    expect(table.server).toBe('A0');
    expect(() => table.sub('A', 1, 2)).toThrow('returnsOnlyFor');
    expect(() => table.card('expulsion', 'A', 0).play('A')).toThrow('replaceFirst');
  });
});
