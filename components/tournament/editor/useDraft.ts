import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { toast } from '@/components/ui';
import type { Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { editDraft, getDivisionOrFirst } from '@/core/tournament/draft/editDraft';
import type { TournamentResult } from '@/core/tournament/violation';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';

export interface DraftState {
  /** The record that `draft` was made from. A sync does not change it. */
  opened: Tournament;
  draft: Tournament;
  /** The division that the teams and format steps show. By default it is the first. */
  divisionId?: string | null;
}

export const DraftContext = createContext<StoreApi<DraftState> | null>(null);

/** The editor's unsaved tournament, and the functions that change it. */
export function useDraft() {
  const { t } = useWords();
  const store = use(DraftContext);
  if (!store) throw new Error('useDraft needs a DraftContext');
  const { getState, setState } = store;
  const { opened, draft, divisionId } = useStore(store);

  /** Returns whether `update` succeeded. If it did not, a toast shows the violation. */
  function updateDraft(update: (current: Tournament) => TournamentResult<Tournament>) {
    const result = update(getState().draft);
    if (result.ok) setState({ draft: result.value });
    else toast(getTournamentViolationText(t, result.error), 'error');
    return result.ok;
  }

  return {
    opened,
    draft,
    division: getDivisionOrFirst(draft, divisionId),
    /** Unlike `draft`, includes the changes of the event handler that is running. */
    getDraft: () => getState().draft,
    updateDraft,
    applyEdits: (...edits: TournamentEdit[]) => updateDraft((current) => editDraft(current, edits)),
    selectDivision: (id: string | null) => setState({ divisionId: id }),
    markSaved: (saved: Tournament) => setState({ opened: saved, draft: saved }),
  };
}
