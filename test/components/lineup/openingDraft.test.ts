import { expect, test } from 'vitest';
import { createOpeningDraft } from '@/components/lineup/openingDraft';
import { shirtNumbers } from '@/core/match/roster';
import { unstartedMatch } from '@/core/match/state';
import { NO_OPENING_EDITS } from '@/core/schemas/openingEdits';
import { translatorFor } from '@/lib/i18n/catalogues';
import { setupFor, start } from '@/test/support/table';

/** Returns a function that gives the draft with all edits so far, as a screen's next render would. */
function createEditor(options) {
  let edits = NO_OPENING_EDITS;
  const onChange = (changed) => (edits = changed);
  return (overrides) =>
    createOpeningDraft(translatorFor('en'), { ...options, ...overrides, edits, onChange });
}

test('a mistyped shirt number does not stay on the roster', () => {
  const getDraft = createEditor({
    matchState: unstartedMatch(setupFor()),
    sidesWithoutRoster: ['A'],
  });
  getDraft().typePositions('A', [21, 22, 23, 24, 25, 62]);
  getDraft().addPlayer('A', 30);
  getDraft().typePositions('A', [21, 22, 23, 24, 25, 26]);
  expect(shirtNumbers(getDraft().state.teams.A)).toEqual([21, 22, 23, 24, 25, 26, 30]);
});

test('a player who is disqualified after the lineup was entered leaves a gap', () => {
  const interval = start().winSets('A');
  const getDraft = createEditor({ matchState: interval.state });
  getDraft().editLineup('B', { positions: [7, 2, 3, 4, 5, 6] });
  const draft = getDraft({ matchState: interval.card('disqualification', 'B', 7).state });
  expect([draft.invalidSide, draft.lineups.B.positions]).toEqual(['B', [null, 2, 3, 4, 5, 6]]);
});

const shortHanded = start('indoor', { rosterSize: 5, format: { minPlayersOnCourt: 5 } }).state;

test('a recorded short-handed lineup can be corrected', () => {
  const getDraft = createEditor({
    matchState: shortHanded,
    recordedOpening: shortHanded.openings[1],
  });
  getDraft().editLineup('A', { positions: getDraft().lineups.A.positions.with(0, 2).with(1, 1) });
  expect(getDraft().opening.lineups.A.positions).toEqual([2, 1, 3, 4, 5]);
});

test('a short-handed lineup with a gap before the last position is invalid', () => {
  const getDraft = createEditor({ matchState: unstartedMatch(shortHanded) });
  getDraft().editLineup('A', { positions: [1, null, 2, 3, 4, 5] });
  expect(getDraft().validationError).toBe('Harbour City: Only the last positions may stay empty.');
});
