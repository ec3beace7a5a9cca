import { describe, expect, test } from 'vitest';
import { summarize } from '@/core/log/summary';
import { canEndInDraw, withoutDraws } from '@/core/match/draws';
import { getNominalSets } from '@/core/match/forfeits';
import { presetNameOf, PRESETS } from '@/core/match/presets';
import { currentNotices, pointAtStake } from '@/core/match/prompts';
import { typedResultDoubts } from '@/core/match/results';
import { setRecords } from '@/core/match/setRecord';
import { needsToss } from '@/core/match/setRules';
import { statisticsOf } from '@/core/match/statistics';
import { consistentFormatSchema } from '@/core/schemas/format';
import { parseSets } from '@/test/support/parseSets';
import { start } from '@/test/support/table';

describe('fixed sets', () => {
  test('the third of three sets is played at 2–0', () => {
    const table = start('indoorThreeSets').winSets('AA');
    expect(table.state.phase).toBe('beforeSet');
    expect(summarize(table.winSets('B').log)).toMatchObject({
      setsWon: [2, 1],
      ranking: [0, 1],
      fixedSets: 3,
    });
  });

  test('1–1 is a finished match with no ranking', () => {
    expect(summarize(start('indoorTwoSets').winSets('AB').log)).toMatchObject({
      ending: 'draw',
      status: 'finished',
      ranking: null,
    });
  });

  test('a rally that can only draw the match is a set point', () => {
    const { state } = start('indoorTwoSets', { format: { pointCap: 25 } })
      .winSets('A')
      .nextSet()
      .playTo(24, 24);
    expect([pointAtStake(state, 'A'), pointAtStake(state, 'B')]).toEqual([
      'matchPoint',
      'setPoint',
    ]);
  });

  test('the second of two sets has no toss and no side switch', () => {
    const interval = start('indoorTwoSets').winSets('A');
    expect(needsToss(interval.state)).toBe(false);
    expect(interval.nextSet().playTo(20, 0).state.left).toBe('B');
  });

  test('the last set can be shorter', () => {
    const { state } = start('indoorThreeSets', { format: { decidingSetPoints: 15 } }).winSets(
      'AAA',
    );
    expect(state.finishedSets).toEqual(parseSets('25–0, 25–0, 15–0'));
  });

  test.each([
    ['indoorThreeSets', '25–20, 25–18, 22–25', { winner: 'A', ending: 'typed' }],
    ['indoorTwoSets', '25–20, 22–25', { winner: null, ending: 'draw' }],
  ])('%s accepts the typed result %s without a query', (preset, text, expected) => {
    const sets = parseSets(text);
    expect(start(preset).result({ kind: 'typed', sets }).state).toMatchObject(expected);
    expect(typedResultDoubts(PRESETS[preset], sets)).toBeNull();
  });

  test('a typed result with a set missing is queried', () => {
    expect(typedResultDoubts(PRESETS.indoorThreeSets, parseSets('25–20, 25–18'))).toEqual({
      oddSets: [],
      tooFewSets: true,
    });
  });

  test('a team that is incomplete after winning one of two sets keeps the draw', () => {
    const { state } = start('indoorTwoSets')
      .winSets('A')
      .result({ kind: 'incomplete', loser: 'A' });
    expect(state).toMatchObject({ ending: 'draw', setsWon: { A: 1, B: 1 } });
  });

  test('a match awarded against the leader is lost in every set', () => {
    const { state } = start('indoorTwoSets').winSets('A').result({ kind: 'awarded', loser: 'A' });
    expect(state).toMatchObject({ winner: 'B', setsWon: { A: 0, B: 2 } });
  });

  test('a draw cannot be awarded', () => {
    const award = { type: 'result', payload: { kind: 'awarded', loser: 'A' } };
    expect(start('indoorTwoSets').winSets('AB').checkAction(award)).toEqual({ code: 'matchOver' });
  });
});

describe('point cap', () => {
  const format = { pointCap: 27, decidingSetCap: 17 };

  test('26–25 plays on, and 27–26 wins', () => {
    const table = start('indoorBestOfThree', { format }).playTo(26, 25);
    expect(table.play('BA').state.finishedSets).toEqual(parseSets('27–26'));
  });

  test('the deciding set has its own cap', () => {
    const table = start('indoorBestOfThree', { format }).winSets('AB').nextSet().playTo(16, 17);
    expect(table.state.winner).toBe('B');
  });

  test('a typed set past the cap is queried', () => {
    const capped = { ...PRESETS.indoorBestOfThree, ...format };
    expect(typedResultDoubts(capped, parseSets('27–26, 28–26')).oddSets).toEqual([2]);
  });
});

describe('starting score', () => {
  const table = start('indoorBestOfThree', { format: { startingScore: 4 } });

  test('every set but the deciding one starts at 4–4', () => {
    const starts = [table, table.winSets('A').nextSet(), table.winSets('AB').nextSet()];
    expect(starts.map(({ score }) => score)).toEqual(['4–4', '4–4', '0–0']);
  });

  test('the set record counts from it, also after a penalty in the interval', () => {
    const { match } = table.winSets('A').card('penalty', 'A', 1).nextSet().play('A');
    expect(setRecords(match)[1].points.map(({ score }) => score)).toEqual(parseSets('4–5, 5–5'));
  });

  test('its points cannot be cancelled', () => {
    const payload = { kind: 'cancelPoints', team: 'A', count: 3, pointToOpponent: false };
    expect(table.play('AA').checkAction({ type: 'correction', payload })).toEqual({
      code: 'tooManyPoints',
      limit: 2,
    });
  });
});

describe('serve limit', () => {
  const sideOut = { format: { serveLimit: { serves: 2, outcome: 'sideOut' } } };

  test('mini rotates after every three serves and keeps the serve', () => {
    const servers = ['AA', 'AAA', 'AAAAA', 'AAAAAA'].map(
      (rallies) => start('mini').play(rallies).server,
    );
    expect(servers).toEqual(['A1', 'A2', 'A2', 'A3']);
  });

  test('the rally that wins the serve is not a serve', () => {
    expect(start('mini').play('AABBB').server).toBe('B2');
  });

  test('a penalty point is not a serve', () => {
    expect(start('mini').play('AA').card('penalty', 'B', 1).server).toBe('A1');
  });

  test('the serve passes over with no point', () => {
    const table = start('indoor', sideOut).play('AA');
    expect([table.score, table.server]).toEqual(['2–0', 'B2']);
    expect(currentNotices(table.match)).toEqual([{ kind: 'serveLimitSideOut', team: 'B' }]);
  });

  test('the statistics credit each serve to its server', () => {
    const { teams } = statisticsOf(start('beach', sideOut).play('AAAA').match);
    expect([teams.A, teams.B].map(({ players }) => players.map(({ serves }) => serves))).toEqual([
      [2, 1],
      [1, 0],
    ]);
  });
});

describe('a change of length during the match', () => {
  const createChange = (length) => ({
    type: 'lengthChange',
    payload: { setsToWin: 3, pointsPerSet: 25, decidingSetPoints: 15, ...length },
  });

  test('applies from the current set on', () => {
    const table = start()
      .winSets('A')
      .nextSet()
      .playTo(10, 5)
      .press(createChange({ pointsPerSet: 21 }));
    expect(table.winSets('A').state.finishedSets).toEqual(parseSets('25–0, 21–5'));
  });

  test('ends a set that stands at the new target', () => {
    const { state } = start()
      .playTo(21, 15)
      .press(createChange({ pointsPerSet: 21 }));
    expect(state.finishedSets).toEqual(parseSets('21–15'));
  });

  test('is refused if the set is past the new target', () => {
    expect(
      start()
        .playTo(22, 15)
        .checkAction(createChange({ pointsPerSet: 21 })),
    ).toEqual({ code: 'setAlreadyLonger', set: 1 });
  });

  test('ends the match in an interval if a team has enough sets', () => {
    const { state } = start()
      .winSets('AA')
      .press(createChange({ setsToWin: 2 }));
    expect(state).toMatchObject({ winner: 'A', ending: 'played', set: 2 });
  });

  test('is refused if the match would have ended earlier', () => {
    expect(
      start()
        .winSets('AAB')
        .checkAction(createChange({ setsToWin: 2 })),
    ).toEqual({ code: 'setAfterTheEnd', set: 3 });
  });

  test('turns fixed sets into a best-of match', () => {
    const table = start('indoorTwoSets').press(createChange({ setsToWin: 2 }));
    expect(table.winSets('ABB').state.finishedSets).toEqual(parseSets('25–0, 0–25, 0–15'));
  });
});

describe.each(Object.entries(PRESETS))('preset %s', (name, format) => {
  test('is valid and distinct', () => {
    expect(presetNameOf(consistentFormatSchema.parse(format))).toBe(name);
  });

  test('has no draw after withoutDraws', () => {
    expect(canEndInDraw(withoutDraws(format))).toBe(false);
  });

  test('gives a default the nominal sets', () => {
    const { state } = start(name).result({ kind: 'default', loser: 'B' });
    expect(state.finishedSets.map(({ A }) => A)).toEqual(getNominalSets(format));
  });
});

test('withoutDraws turns two fixed sets into best of 3', () => {
  expect(withoutDraws(PRESETS.indoorTwoSets)).toEqual(PRESETS.indoorBestOfThree);
});

test.each([
  ['pointCap', 24],
  ['decidingSetCap', 14],
  ['startingScore', 25],
  ['minPlayersOnCourt', 5],
])('%s %i contradicts the 4x4 format', (field, value) => {
  const { error } = consistentFormatSchema.safeParse({ ...PRESETS.fourASide, [field]: value });
  expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
});

test('a double default has no sets and no winner', () => {
  expect(summarize(start().result({ kind: 'doubleDefault' }).log)).toMatchObject({
    ending: 'doubleDefault',
    ranking: null,
    sets: [],
  });
});
