import { describe, expect, test } from 'vitest';
import { firstDifference as matchDifference } from '@/scripts/check/matchesDifference';
import { recordedMatchSchema } from '@/scripts/check/recordedMatch';
import {
  firstDifference as tableDifference,
  publishedSchema,
} from '@/scripts/check/tablesDifference';

function edited(record, edit) {
  const copy = JSON.parse(JSON.stringify(record));
  edit(copy);
  return copy;
}

describe('a recorded match', () => {
  const [A, B] = [
    [1, 2, 3, 4, 5, 6],
    [11, 12, 13, 14, 15, 16],
  ];
  const turned = { A: [1, 2, 3, 4, 7, 6], B: [12, 13, 14, 15, 16, 11] };
  const actions = [
    { point: 'B', servedBy: ['A', 1], score: [0, 1], court: { A, B } },
    { substitution: 'A', out: 5, in: 7 },
    { timeout: 'A' },
    { point: 'B', servedBy: ['B', 12], score: [0, 2], court: turned },
  ];
  const record = {
    discipline: 'indoor',
    format: { setsToWin: 1, pointsPerSet: 2 },
    players: { A: [...A, 7], B: [...B, 20] },
    liberos: { A: [], B: [20] },
    sets: [{ firstServer: 'A', lineups: { A, B }, actions, score: [0, 2] }],
    winner: 'B',
  };
  const check = (edit) => matchDifference(recordedMatchSchema.parse(edited(record, edit)));
  const last = ({ sets }) => sets[0].actions[3];

  test.each(
    Object.entries({
      'as it is': () => {},
      'without rosters': (match) => Object.assign(match, { players: undefined, liberos: null }),
      'broken off': (match) => Object.assign(match, { format: undefined, winner: null }),
      'with a third libero who serves in college': (match) => {
        Object.assign(match, { fivbSubstitutions: false, liberos: { B: [20, 21, 22] } });
        last(match).servedBy[1] = 22;
      },
      'on snow': (match) => {
        const rallies = [{ point: 'B' }, { point: 'B', servedBy: ['B', 11] }];
        const lineups = { A: A.slice(0, 3), B: B.slice(0, 3) };
        Object.assign(match, {
          discipline: 'snow',
          sets: [{ firstServer: 'A', lineups, actions: rallies }],
        });
      },
    }),
  )('passes %s', (_, edit) => expect(check(edit)).toBeNull());

  test.each(
    Object.entries({
      'action 4: the server is 12, recorded as 20': (match) => (last(match).servedBy[1] = 20),
      'action 4: the court of A': (match) => (last(match).court.A[4] = 5),
      'action 4: the score is 0–2, recorded as 1–2': (match) => (last(match).score[0] = 1),
      'the set is 0–2, recorded as 0–3': (match) => (match.sets[0].score[1] = 3),
      'the set is unfinished at 0–2': (match) => (match.format.pointsPerSet = 3),
      'the winner is B, recorded as null': (match) => (match.winner = null),
    }),
  )('fails with "%s"', (difference, edit) => expect(check(edit)).toContain(difference));
});

describe('a published table', () => {
  const record = {
    matches: ['XY', 'YZ', 'ZX'].map(([a, b]) => ({ a, b, sets: [[25, 20]] })),
    expected: [{ team: 'Z', wins: 1 }, { team: 'X', matchPoints: null }, { team: 'Y' }],
  };
  const check = (edit) => tableDifference(publishedSchema.parse(edited(record, edit)));

  test('passes with teams that no rule separates in any order', () => {
    expect([check(() => {}), check(({ expected }) => expected.reverse())]).toEqual([null, null]);
  });

  test.each(
    Object.entries({
      'place 1 is X, published as Z': ({ matches }) => (matches[0].sets[0][1] = 19),
      'wins of X is 1, published as 2': ({ expected }) => (expected[1].wins = 2),
      'Y played, but is not in the published table': ({ expected }) => expected.pop(),
    }),
  )('fails with "%s"', (difference, edit) => expect(check(edit)).toBe(difference));
});
