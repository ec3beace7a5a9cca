import fc from 'fast-check';
import {
  createChange,
  createInsertion,
  createRemoval,
  createReversal,
} from '@/core/match/corrections/edits';
import { likelyOpening, rotated } from '@/core/match/lineup';
import { PRESETS } from '@/core/match/presets';
import { getLastStartedSet } from '@/core/match/state';
import { DELAY_KINDS, MISCONDUCT_KINDS } from '@/core/schemas/playAction';
import { start } from './table';

const pick = (list, index) => list[index % list.length];
const pickEntry = ({ history }, fromEnd) => pick(history, history.length * 200 - 1 - fromEnd);
const correction = (payload) => ({ type: 'correction', payload });

/** How often each kind of press is drawn, and how it is made from the table, a team and two small numbers. */
const MOVES = [
  [60, (_, team) => ({ type: 'point', team })],
  [
    12,
    ({ state }, firstServer) => ({
      type: 'setStart',
      payload: { ...likelyOpening(state), firstServer },
    }),
  ],
  [6, () => ({ type: 'undo' })],
  [3, (_, team) => ({ type: 'timeout', team })],
  [2, () => ({ type: 'sideSwitch' })],
  [
    2,
    (_, team, player, x) => ({
      type: 'note',
      payload: pick(
        [
          { kind: 'improperRequest', team },
          { kind: 'protest', team },
          { kind: 'recovery', team, player },
          { kind: 'remark', text: 'Wet floor' },
        ],
        x,
      ),
    }),
  ],
  [2, (_, __, x) => ({ type: 'clock', payload: { kind: pick(['pause', 'resume'], x) } })],
  [
    4,
    (_, team, player, x) => ({
      type: 'shortHanded',
      team,
      payload: { kind: pick(['enter', 'leave'], x), player },
    }),
  ],
  [
    1,
    (_, __, x, y) => ({
      type: 'lengthChange',
      payload: { ...SHORT, setsToWin: 1 + (x % 3), pointsPerSet: 5 + y },
    }),
  ],
  [
    16,
    (_, team, playerIn, playerOut) => ({
      type: 'substitution',
      team,
      payload: { playerIn, playerOut },
    }),
  ],
  [
    6,
    (_, team, playerIn, playerOut) => ({
      type: 'substitution',
      team,
      payload: { playerIn, playerOut, exceptional: true },
    }),
  ],
  [
    16,
    (_, team, playerIn, playerOut) => ({
      type: 'libero',
      team,
      payload: { kind: 'replace', playerIn, playerOut },
    }),
  ],
  [
    3,
    (_, team, x) => ({
      type: 'libero',
      team,
      payload: { kind: 'injury', player: pick([9, 10], x) },
    }),
  ],
  [6, (_, team, player) => ({ type: 'libero', team, payload: { kind: 'designate', player } })],
  [
    4,
    (_, team, x, y) => ({
      type: 'sanction',
      team,
      payload: { kind: pick(MISCONDUCT_KINDS, x), person: y || 'coach' },
    }),
  ],
  [3, (_, team, x) => ({ type: 'sanction', team, payload: { kind: pick(DELAY_KINDS, x) } })],
  [
    2,
    (_, loser, x) => ({
      type: 'setEnd',
      payload: pick([{ kind: 'time' }, { kind: 'incomplete', loser }], x),
    }),
  ],
  [
    1,
    (_, loser, A, B) => ({
      type: 'result',
      payload: {
        kind: pick(
          ['typed', 'default', 'incomplete', 'awarded', 'abandoned', 'void', 'time'],
          A + B,
        ),
        loser,
        sets: [{ A, B }],
      },
    }),
  ],
  [
    3,
    ({ log }, winner, x) =>
      correction({ kind: 'rally', targetId: pick(log, log.length * 11 - x).id, winner }),
  ],
  [
    2,
    (_, team, x, y) =>
      correction({ kind: 'cancelPoints', team, count: 1 + (x % 3), pointToOpponent: y > 4 }),
  ],
  [
    1,
    (_, team, x, y) =>
      correction({ kind: 'addPlayer', team, player: { number: x * y, name: '', libero: y > 7 } }),
  ],
  [
    2,
    ({ match }, team, x) => correction(createChange(pickEntry(match, x), { type: 'point', team })),
  ],
  [2, ({ match }, _, x, y) => correction(createRemoval(pickEntry(match, x * y)))],
  [
    2,
    ({ match }, team, x, y) =>
      correction(
        createInsertion(match, pickEntry(match, x), { type: pick(['point', 'timeout'], y), team }),
      ),
  ],
  [4, ({ match }, _, x) => correction(createReversal(match, pickEntry(match, x)))],
  [
    2,
    ({ state }, team, x, y) =>
      correction({
        kind: 'rotationFault',
        set: getLastStartedSet(state),
        team,
        count: x % 3,
        pointToOpponent: y > 4,
      }),
  ],
  [1, ({ state }) => correction({ kind: 'names', teams: { A: state.teams.B, B: state.teams.A } })],
  [
    2,
    ({ state }, firstServer) => {
      const { lineups, left } = state.openings[state.set] ?? likelyOpening(state);
      const A = { ...lineups.A, positions: rotated(lineups.A.positions) };
      return correction({
        kind: 'opening',
        set: state.set,
        opening: { lineups: { ...lineups, A }, left, firstServer },
      });
    },
  ],
];

const anyMove = fc.tuple(
  fc.oneof(...MOVES.map(([weight], index) => ({ weight, arbitrary: fc.constant(index) }))),
  fc.constantFrom('A', 'B'),
  fc.noBias(fc.nat(10)),
  fc.noBias(fc.nat(10)),
);

/** Short sets, so that random play reaches intervals, deciding sets and the end. */
const SHORT = { pointsPerSet: 8, decidingSetPoints: 5 };

/** Applied on top of a preset. */
const HOUSE_RULES = [
  {},
  { pointCap: 9, startingScore: 2, minPlayersOnCourt: 2 },
  { fixedSets: 2, timeLimit: { scope: 'set', minutes: 10, allowsDraw: false } },
  { serveLimit: { serves: 2, outcome: 'sideOut' } },
];

/** The table after each accepted press of a random match, drawn from every kind of action. */
export const anyPlay = fc
  .tuple(
    fc.constantFrom(...Object.keys(PRESETS)),
    fc.constantFrom(...HOUSE_RULES),
    fc.array(anyMove, { minLength: 40, maxLength: 160, size: 'max' }),
  )
  .map(([preset, houseRules, moves]) => {
    const tables = [start(preset, { format: { ...SHORT, ...houseRules }, liberos: [9, 10] })];
    for (const [index, ...choices] of moves) {
      const table = tables.at(-1);
      const pressed = MOVES[index][1](table, ...choices);
      if (!table.checkAction(pressed)) tables.push(table.press(pressed));
    }
    return Object.assign(tables, {
      [fc.toStringMethod]: () => fc.stringify([preset, houseRules, moves]),
    });
  });
