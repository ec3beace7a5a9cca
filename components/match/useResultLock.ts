import { useResolvedTournament } from '@/components/tournament/useResolvedTournament';
import { checkResultChange } from '@/core/tournament/view/guards';
import { isReportedElsewhere } from '@/core/tournament/passCoverage';
import { findMatchFixture } from '@/core/tournament/record';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchItem } from '@/store/matchHooks';
import { useCoveringPasses } from '@/store/passHooks';
import { useDevice } from '@/store/useDevice';

/** Why a fixture's result may no longer change: a dependent match has begun, or it is only to dispute. */
export function useResultLock(id: string): string | null {
  const { t } = useWords();
  const item = useMatchItem(id);
  const resolved = useResolvedTournament(item?.summary?.ending ? item.record.tournamentId : null);
  const passes = useCoveringPasses(item?.record.tournamentId, id) ?? [];
  const { deviceId } = useDevice();
  if (
    passes.length > 0 &&
    passes.every((pass) => isReportedElsewhere(pass, item?.summary, deviceId))
  ) {
    return t('tournament.refusal.reportedElsewhere');
  }
  const fixture = resolved && findMatchFixture(resolved.tournament, id);
  const refusal = fixture && checkResultChange(resolved.tournament, resolved.view, fixture.id);
  return refusal ? getTournamentViolationText(t, refusal) : null;
}
