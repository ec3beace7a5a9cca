import { useState } from 'react';
import { checkLineup, withoutHindsight } from '@/core/match/lineup';
import { bySide, SIDES, withSide, type Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import type { SetOpening } from '@/core/schemas/setup';
import { refusalText } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import { filled, firstDraft, type Draft, type LineupDraft } from './draft';

export type OpeningDraft = ReturnType<typeof useOpeningDraft>;

/** The lineups and toss of the coming set while they are edited, or of one that is corrected. */
export function useOpeningDraft(current: MatchState, given?: Partial<SetOpening>) {
  const { t } = useWords();
  const state = given?.lineups ? withoutHindsight(current) : current;
  const [draft, setDraft] = useState<Draft>(() => ({ ...firstDraft(state), ...given }));

  const opening: SetOpening = {
    ...draft,
    lineups: bySide((side) => ({
      ...draft.lineups[side],
      positions: filled(draft.lineups[side].positions),
    })),
  };
  const [problem = null] = SIDES.flatMap((side) => {
    const refusal = checkLineup(state, side, opening.lineups[side]);
    const team = state.teams[side].name;
    return refusal ? t('lineup.problem', { team, reason: refusalText(t, refusal) }) : [];
  });

  return {
    state,
    lineups: draft.lineups,
    opening,
    /** Why the opening cannot be used yet. */
    problem,
    editLineup: (side: Side, change: Partial<LineupDraft>) =>
      setDraft(({ lineups, ...toss }) => ({
        ...toss,
        lineups: withSide(lineups, side, { ...lineups[side], ...change }),
      })),
    editToss: (change: Partial<Omit<Draft, 'lineups'>>) =>
      setDraft((before) => ({ ...before, ...change })),
  };
}
