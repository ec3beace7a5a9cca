import { dequal } from 'dequal';
import { useState } from 'react';
import { checkLineup, withoutHindsight } from '@/core/match/lineup';
import { bySide, SIDES, type Side, type Sides } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import type { SetOpening } from '@/core/schemas/setup';
import { getViolationText } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import {
  filled,
  firstDraft,
  reconcileLineup,
  type LineupDraft,
  type LineupEdit,
  type Toss,
} from './draft';

export type OpeningDraft = ReturnType<typeof useOpeningDraft>;

/**
 * Holds the unsaved lineups and toss of the next set of `matchState`, or of `recordedOpening` when
 * an earlier entry is being corrected.
 */
export function useOpeningDraft(matchState: MatchState, recordedOpening?: SetOpening) {
  const { t } = useWords();
  const [lineupEdits, setLineupEdits] = useState<Partial<Sides<LineupEdit>>>({});
  const [tossEdits, setTossEdits] = useState<Partial<Toss>>({});

  const state = recordedOpening ? withoutHindsight(matchState) : matchState;
  const { lineups: defaultLineups, ...defaultToss } = recordedOpening ?? firstDraft(state);
  const toss = { ...defaultToss, ...tossEdits };
  const lineups = bySide((side): LineupDraft => {
    const edit = lineupEdits[side];
    const editedLineup = edit && reconcileLineup(state, side, edit);
    return editedLineup ?? defaultLineups[side];
  });
  const hasLineupEdits = !dequal(lineups, defaultLineups);

  const opening: SetOpening = {
    ...toss,
    lineups: bySide((side) => ({ ...lineups[side], positions: filled(lineups[side].positions) })),
  };
  const [validationError = null] = SIDES.flatMap((side) => {
    const violation = checkLineup(state, side, opening.lineups[side]);
    const team = state.teams[side].name;
    return violation ? t('lineup.problem', { team, reason: getViolationText(t, violation) }) : [];
  });

  function editLineup(side: Side, change: Partial<LineupDraft>) {
    const edit = { teamId: state.teams[side].id, lineup: { ...lineups[side], ...change } };
    setLineupEdits((previous) => ({ ...previous, [side]: edit }));
  }

  function editToss(change: Partial<Toss>) {
    setTossEdits((previous) => ({ ...previous, ...change }));
  }

  return {
    state,
    lineups,
    toss,
    opening,
    /** The message for the first invalid lineup, or null if `opening` is valid. */
    validationError,
    hasLineupEdits,
    isDirty: hasLineupEdits || !dequal(toss, defaultToss),
    editLineup,
    editToss,
  };
}
