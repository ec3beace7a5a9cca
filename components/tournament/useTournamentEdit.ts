import { toast } from '@/components/ui';
import type { Tournament } from '@/core/schemas/tournament';
import type { Decision, TournamentRefusal } from '@/core/tournament/refusal';
import type { TournamentView } from '@/core/tournament/types';
import { failureText } from '@/lib/i18n/failureWords';
import { tournamentRefusalText } from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';
import { useWords } from '@/lib/i18n/useWords';
import type { Ruled } from '@/lib/storage/outcome';
import { useStores } from '@/store/StoresProvider';
import { useScope } from './scope';
import { viewOf } from './useResolvedTournament';

type Edit = (current: Tournament, view: TournamentView) => Tournament | Decision<Tournament>;

/** If it was not, a toast says why. */
export function wasSaved(t: Translate, outcome: Ruled<unknown, TournamentRefusal>) {
  if (outcome.ok) return true;
  const refused = outcome.problem === 'refused';
  toast(refused ? tournamentRefusalText(t, outcome.refusal) : failureText(t, outcome), 'error');
  return false;
}

/** Saves an edit of the tournament in scope, and only then calls `onSaved`. */
export function useTournamentEdit(onSaved?: () => void) {
  const { t } = useWords();
  const { tournaments } = useStores();
  const { tournament, summaries } = useScope();

  return async (edit: Edit) => {
    const outcome = await tournaments.update(tournament.id, (current) =>
      edit(current, viewOf(current, summaries)),
    );
    if (wasSaved(t, outcome)) onSaved?.();
  };
}
