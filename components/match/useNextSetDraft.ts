import { createOpeningDraft } from '@/components/lineup/openingDraft';
import { attempt } from '@/components/ui';
import type { MatchState } from '@/core/match/state';
import { listAddPlayerActions } from '@/core/match/typedPlayers';
import type { Action } from '@/core/schemas/action';
import { NO_OPENING_EDITS, type OpeningEdits } from '@/core/schemas/openingEdits';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchPreferences } from '@/store/scorerHooks';
import { useStores } from '@/store/StoresProvider';

/** The lineups and toss entered in an interval. Each edit is stored on the device. */
export function useNextSetDraft(matchId: string, matchState: MatchState) {
  const { t } = useWords();
  const { scorer } = useStores();
  const { set } = matchState;
  const stored = useMatchPreferences(matchId)?.nextSet;

  const saveEdits = (edits: OpeningEdits) =>
    attempt(t, scorer.updateMatchPreferences(matchId, { nextSet: { set, edits } }));
  const edits = stored?.set === set ? stored.edits : NO_OPENING_EDITS;
  const draft = createOpeningDraft(t, { matchState, edits, onChange: saveEdits });
  const startActions: Action[] = [
    ...listAddPlayerActions(matchState, draft.state),
    { type: 'setStart', payload: draft.opening },
  ];
  return { draft, startActions };
}
