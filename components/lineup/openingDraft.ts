import { dequal } from 'dequal';
import { checkLineup, withoutHindsight } from '@/core/match/lineup';
import { bySide, SIDES, type Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import type { LineupEdit, OpeningEdits } from '@/core/schemas/openingEdits';
import type { SetOpening } from '@/core/schemas/setup';
import { MAX_ROSTER } from '@/core/schemas/team';
import { getViolationText } from '@/lib/i18n/matchWords';
import type { Translate } from '@/lib/i18n/translate';
import {
  applyTypedNumbers,
  filled,
  firstDraft,
  reconcileLineup,
  toDraft,
  type LineupDraft,
  type Positions,
  type Toss,
} from './draft';

interface Options {
  matchState: MatchState;
  edits: OpeningEdits;
  onChange: (edits: OpeningEdits) => void;
  /** The opening that is being corrected. Without it, the draft is for the next set. */
  recordedOpening?: SetOpening;
  /** The teams whose numbered players only stand in for a roster. */
  sidesWithoutRoster?: readonly Side[];
}

export type OpeningDraft = ReturnType<typeof createOpeningDraft>;

function getLineupError(t: Translate, state: MatchState, side: Side, lineup: LineupDraft) {
  if (state.teams[side].players.length > MAX_ROSTER)
    return t('refusal.rosterFull', { limit: MAX_ROSTER });
  const positions = filled(lineup.positions);
  const violation = checkLineup(state, side, { ...lineup, positions });
  if (violation) return getViolationText(t, violation);
  return lineup.positions.slice(0, positions.length).includes(null) ? t('lineup.gapsLast') : null;
}

/** Applies `edits` to the default lineups and toss, and reports further edits to `onChange`. */
export function createOpeningDraft(t: Translate, options: Options) {
  const { matchState, edits, onChange, recordedOpening, sidesWithoutRoster = [] } = options;
  const state = recordedOpening
    ? withoutHindsight(matchState)
    : applyTypedNumbers(matchState, edits, sidesWithoutRoster);
  const { lineups: defaultLineups, ...defaultToss } = recordedOpening
    ? toDraft(state, recordedOpening)
    : firstDraft(matchState);
  const toss = { ...defaultToss, ...edits.toss };

  const lineupEdits = bySide((side): LineupEdit => {
    const edit = edits.lineups[side];
    const lineup = edit && reconcileLineup(state, side, edit);
    return lineup
      ? { ...edit, lineup }
      : { teamId: state.teams[side].id, lineup: defaultLineups[side] };
  });
  const lineups = bySide((side) => lineupEdits[side].lineup);
  const hasLineupEdits = !dequal(lineups, defaultLineups);

  const opening: SetOpening = {
    ...toss,
    lineups: bySide((side) => ({ ...lineups[side], positions: filled(lineups[side].positions) })),
  };
  const errors = bySide((side) => getLineupError(t, state, side, lineups[side]));
  const invalidSide = SIDES.find((side) => errors[side]) ?? null;
  const validationError =
    invalidSide &&
    t('lineup.problem', { team: state.teams[invalidSide].name, reason: errors[invalidSide] ?? '' });

  function updateSide(side: Side, change: Partial<LineupEdit>) {
    onChange({
      ...edits,
      lineups: { ...edits.lineups, [side]: { ...lineupEdits[side], ...change } },
    });
  }

  /** A typed number that `positions` overwrites was a mistake, so it does not stay on the bench. */
  function typePositions(side: Side, positions: Positions) {
    const { lineup, typedNumbers = [] } = lineupEdits[side];
    const benchNumbers = typedNumbers.filter((number) => !lineup.positions.includes(number));
    const liberos = lineup.liberos.filter((number) => !positions.includes(number));
    updateSide(side, {
      lineup: { positions, liberos },
      typedNumbers: [...new Set([...filled(positions), ...liberos, ...benchNumbers])].slice(
        0,
        MAX_ROSTER,
      ),
      replacesRoster: sidesWithoutRoster.includes(side),
    });
  }

  return {
    /** `matchState`, with the typed numbers on its rosters. */
    state,
    lineups,
    toss,
    opening,
    /** The first team with an invalid lineup. */
    invalidSide,
    /** The message for that lineup, or null if `opening` is valid. */
    validationError,
    hasLineupEdits,
    isDirty: hasLineupEdits || !dequal(toss, defaultToss),
    canAddPlayers: !recordedOpening,
    hasPlaceholderRoster: (side: Side) =>
      sidesWithoutRoster.includes(side) && !lineupEdits[side].replacesRoster,
    typePositions,
    addPlayer: (side: Side, number: number) =>
      updateSide(side, { typedNumbers: [...(lineupEdits[side].typedNumbers ?? []), number] }),
    editLineup: (side: Side, change: Partial<LineupDraft>) =>
      updateSide(side, { lineup: { ...lineups[side], ...change } }),
    editToss: (change: Partial<Toss>) => onChange({ ...edits, toss: { ...edits.toss, ...change } }),
  };
}
