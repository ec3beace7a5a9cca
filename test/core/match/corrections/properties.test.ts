import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createChange, createInsertion, createRemoval } from '@/core/match/corrections/edits';
import { likelyOpening, rotated } from '@/core/match/lineup';
import { PRESETS } from '@/core/match/presets';
import { previewAction } from '@/core/match/previewAction';
import { setScores } from '@/core/match/state';
import { createPoint, reverseCorrection } from '@/test/support/edits';
import { start, Table } from '@/test/support/table';

const anyTeam = fc.constantFrom('A', 'B');
const anyIndex = fc.noBias(fc.nat(1000));
const anyExchange = (playersIn) => ({
  playerIn: fc.constantFrom(...playersIn),
  playerOut: fc.constantFrom(1, 2, 5, 6),
});
const anyOfType = (type, weight, payload = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), team: anyTeam, payload: fc.record(payload) }),
});

const anyAction = fc.oneof(
  anyOfType('point', 12),
  anyOfType('timeout', 1),
  anyOfType('substitution', 2, anyExchange([4, 7, 8])),
  anyOfType('libero', 1, { kind: fc.constant('replace'), ...anyExchange([9, 10]) }),
);

const anyMatch = fc
  .tuple(
    fc.constantFrom(...Object.keys(PRESETS)),
    fc.array(anyAction, { minLength: 5, maxLength: 45, size: 'max' }),
  )
  .map(([preset, actions]) => {
    let table = start(preset, {
      format: { pointsPerSet: 6, decidingSetPoints: 5 },
      liberos: [9, 10],
    });
    for (const action of actions) {
      if (table.state.phase === 'beforeSet') table = table.nextSet();
      if (!table.checkAction(action)) table = table.press(action);
    }
    return table;
  });

/** Each returns an edit of the entry at `index`, and applies the same change to `script` in place. */
const OPERATIONS = {
  change(match, script, index, action) {
    script[index] = { ...script[index], action };
    return createChange(match.history[index], action);
  },
  remove(match, script, index) {
    script.splice(index, 1);
    return createRemoval(match.history[index]);
  },
  insert(match, script, index, action) {
    const edit = createInsertion(match, match.history[index], action);
    script.splice(index + 1, 0, { action, set: edit.set });
    return edit;
  },
  opening({ state }, script, index, { team }) {
    const { set } = script[index];
    const { lineups, left } = state.openings[set] ?? likelyOpening(state);
    const A = { ...lineups.A, positions: rotated(lineups.A.positions) };
    const opening = { left, firstServer: team, lineups: { ...lineups, A } };
    const line = script.find((other) => other.set === set);
    line.action = {
      ...line.action,
      payload: set === 1 ? { ...line.action.payload, opening } : opening,
    };
    return { kind: 'opening', set, opening };
  },
};

/** Enters each action that is legal in its set, as a scorer who makes no mistake would. */
const enterScript = (script) =>
  script.reduce((table, { action, set }) => {
    const isInSet = table.log.length === 0 || table.state.set === set;
    return isInSet && !table.checkAction(action) ? table.press(action) : table;
  }, new Table());

function getPlay(table) {
  const { state } = table;
  const inPlay = state.phase === 'playing' && [table.server, table.court('A'), table.court('B')];
  return { sets: setScores(state), winner: state.winner, inPlay };
}

/** Applies a random edit, and gives any missing rallies to `action.team`. */
function correctRandomly(operation, table, position, action) {
  const script = table.match.history.map((entry) => ({ action: entry.action, set: entry.set }));
  const edit = OPERATIONS[operation](table.match, script, position % script.length, action);
  const missingRallies = [];
  const getPreview = () =>
    previewAction(table.log, { type: 'correction', payload: { ...edit, missingRallies } });
  while (getPreview().error?.code === 'setUnfinished') {
    missingRallies.push(action.team);
    const endIndex = script.findIndex(({ set }) => set > edit.set);
    script.splice(endIndex, 0, { action: createPoint(action.team), set: edit.set });
  }
  const preview = getPreview();
  fc.pre(preview.ok);
  return { corrected: table.press(preview.value.action), script };
}

test.each(Object.keys(OPERATIONS))(
  'after `%s`, the score, server and rotation equal those of a log that was entered right',
  (operation) => {
    const property = fc.property(anyMatch, anyIndex, anyAction, (table, position, action) => {
      const { corrected, script } = correctRandomly(operation, table, position, action);
      expect(getPlay(corrected)).toEqual(getPlay(enterScript(script)));
    });
    fc.assert(property, { numRuns: 100 });
  },
);

test.each(Object.keys(OPERATIONS))('reversing `%s` restores the play', (operation) => {
  const property = fc.property(anyMatch, anyIndex, anyAction, (table, position, action) => {
    const { corrected } = correctRandomly(operation, table, position, action);
    expect(getPlay(reverseCorrection(corrected, -1))).toEqual(getPlay(table));
  });
  fc.assert(property, { numRuns: 50 });
});
