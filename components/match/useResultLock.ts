import { useResolvedTournament } from '@/components/tournament/useResolvedTournament';
import { refusalToChange } from '@/core/tournament/guards';
import { fixtureOfMatch } from '@/core/tournament/ids';
import { tournamentRefusalText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchItem } from '@/store/matchHooks';

/** Why a fixture's result may no longer change: a match that depends on it has begun. */
export function useResultLock(id: string): string | null {
  const { t } = useWords();
  const item = useMatchItem(id);
  const resolved = useResolvedTournament(item?.summary?.ending ? item.record.tournamentId : null);
  const fixture = resolved && fixtureOfMatch(resolved.tournament, id);
  const refusal = fixture && refusalToChange(resolved.tournament, resolved.view, fixture.id);
  return refusal ? tournamentRefusalText(t, refusal) : null;
}
