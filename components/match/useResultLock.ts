import { useResolvedTournament } from '@/components/tournament/useResolvedTournament';
import { checkResultChange } from '@/core/tournament/view/guards';
import { findMatchFixture } from '@/core/tournament/record';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchItem } from '@/store/matchHooks';

/** Why a fixture's result may no longer change: a match that depends on it has begun. */
export function useResultLock(id: string): string | null {
  const { t } = useWords();
  const item = useMatchItem(id);
  const resolved = useResolvedTournament(item?.summary?.ending ? item.record.tournamentId : null);
  const fixture = resolved && findMatchFixture(resolved.tournament, id);
  const refusal = fixture && checkResultChange(resolved.tournament, resolved.view, fixture.id);
  return refusal ? getTournamentViolationText(t, refusal) : null;
}
