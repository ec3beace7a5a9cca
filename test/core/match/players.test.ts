import { describe, expect, test } from 'vitest';
import { awaitedReplacement } from '@/core/match/eligibility';
import { checkLineup, needsNewLineups } from '@/core/match/lineup';
import { PRESETS } from '@/core/match/presets';
import { currentNotices } from '@/core/match/prompts';
import { shirtNumbers, teamForMatch } from '@/core/match/roster';
import { statisticsOf } from '@/core/match/statistics';
import { setupFor, start } from '@/test/support/table';

const createSubstitution = (playerIn, playerOut) => ({
  type: 'substitution',
  team: 'A',
  payload: { playerIn, playerOut },
});
const createCourtChange = (kind, player) => ({
  type: 'shortHanded',
  team: 'A',
  payload: { kind, player },
});

describe('re-entry', () => {
  test.each(['usHighSchool', 'usClub', 'usCollege'])(
    '%s refuses 7 for 2 and then 2 for 4',
    (preset) => {
      expect(start(preset).sub('A', 7, 2).checkAction(createSubstitution(2, 4))).toEqual({
        code: 'returnsOnlyFor',
        player: 2,
        other: 7,
      });
    },
  );

  test('several players share one position', () => {
    const table = start('usCollege').sub('A', 7, 2).sub('A', 8, 7).sub('A', 2, 8).sub('A', 7, 2);
    expect(table.court('A')).toEqual([1, 7, 3, 4, 5, 6]);
  });

  test('a stored format without the rule still accepts another position', () => {
    const table = start('usCollege', { format: { reentryKeepsPosition: undefined } });
    expect(table.sub('A', 7, 2).checkAction(createSubstitution(2, 4))).toBeNull();
  });
});

describe('a short-handed team', () => {
  const five = start('indoor', { rosterSize: 5, format: { minPlayersOnCourt: 4 } });
  const addLatecomer = (table) =>
    table
      .correct({ kind: 'addPlayer', team: 'A', player: { number: 9, name: '', libero: false } })
      .press(createCourtChange('enter', 9));

  test('gains no invented player', () => {
    expect(shirtNumbers(setupFor('indoor', { rosterSize: 5 }).teams.A)).toEqual([1, 2, 3, 4, 5]);
  });

  test('cannot start unless the format allows it', () => {
    expect(() => start('indoor', { rosterSize: 5 })).toThrow('lineupIncomplete');
  });

  test('rotates through its five players', () => {
    expect(five.play('BA'.repeat(5)).server).toBe('A1');
  });

  test('a latecomer takes the empty position and is not a substitution', () => {
    const table = addLatecomer(five.play('BABA'));
    expect(table.court('A')).toEqual([3, 4, 5, 1, 2, 9]);
    expect(table.state.courts.A.substitutions).toEqual([]);
  });

  test('the next set asks for a lineup with the latecomer', () => {
    expect(needsNewLineups(five.winSets('A').state)).toBe(false);
    expect(needsNewLineups(addLatecomer(five).winSets('A').state)).toBe(true);
  });

  test('nobody enters a full court', () => {
    expect(start().checkAction(createCourtChange('enter', 7))).toEqual({ code: 'courtFull' });
  });

  test('nobody leaves a team at the minimum', () => {
    expect(
      five.press(createCourtChange('leave', 2)).checkAction(createCourtChange('leave', 3)),
    ).toEqual({ code: 'belowMinimumPlayers', limit: 4 });
  });

  test('plays on after an expulsion with no substitute', () => {
    const table = five.card('expulsion', 'A', 1);
    expect([table.court('A'), awaitedReplacement(table.state)]).toEqual([[2, 3, 4, 5], null]);
  });

  test('is incomplete below the minimum', () => {
    expect(five.card('expulsion', 'A', 1).card('expulsion', 'A', 2).state.setsWon).toEqual({
      A: 0,
      B: 1,
    });
  });
});

describe('a team of four changes its players between sets', () => {
  test('beach refuses it', () => {
    const { state } = start('beach', { rosterSize: 4 }).winSets('A');
    expect(checkLineup(state, 'A', { positions: [3, 1], liberos: [] })).toEqual({
      code: 'samePlayersEverySet',
      player: 3,
    });
    expect(checkLineup(state, 'A', { positions: [2, 1], liberos: [] })).toBeNull();
  });

  test('snow accepts it', () => {
    const { state } = start('snow', { rosterSize: 4 }).winSets('A');
    expect(checkLineup(state, 'A', { positions: [4, 1, 2], liberos: [] })).toBeNull();
  });
});

test.each([
  ['Berg / Costa', ['Berg', 'Costa']],
  ['Berg/Costa', ['Berg', 'Costa']],
  ['Berg /', ['', '']],
  ['Dunes', ['', '']],
])('the pair "%s" has the players %j', (name, expected) => {
  const { players } = teamForMatch({ id: 'id', name, colour: '#000000' }, PRESETS.beach);
  expect(players.map((player) => player.name)).toEqual(expected);
});

test('the notice that a libero left goes when a second libero comes on', () => {
  const table = start('usCollege', { liberos: [13, 14] })
    .libero('A', 13, 5)
    .play('BA');
  expect(currentNotices(table.match)).toMatchObject([{ kind: 'liberoOff' }]);
  expect(currentNotices(table.libero('A', 14, 2).match)).toEqual([]);
});

test('a score-only match has team statistics and no players', () => {
  const { match } = start('indoorBestOfThree', { format: { scoreOnly: true } })
    .play('BA')
    .winSets('AA');
  expect(statisticsOf(match).teams.A).toMatchObject({
    players: [],
    sideOutRate: 1,
    longestRun: 25,
  });
});
