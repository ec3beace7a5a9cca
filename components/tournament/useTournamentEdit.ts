import { attempt } from '@/components/ui';
import type { Tournament } from '@/core/schemas/tournament';
import type { TournamentResult } from '@/core/tournament/violation';
import type { TournamentView } from '@/core/tournament/view/types';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useScope } from './scope';
import { viewOf } from './useResolvedTournament';

type Edit = (
  current: Tournament,
  view: TournamentView,
) => Tournament | TournamentResult<Tournament>;

/** Returns a function that saves `edit` of the scope's tournament, and calls `onSaved` on success. */
export function useTournamentEdit(onSaved?: () => void) {
  const { t } = useWords();
  const { tournaments } = useStores();
  const { tournament, summaries } = useScope();

  return async function saveEdit(edit: Edit) {
    const applyEdit = (current: Tournament) => edit(current, viewOf(current, summaries));
    if (await attempt(t, tournaments.update(tournament.id, applyEdit))) onSaved?.();
  };
}
