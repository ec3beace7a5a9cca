import { Button, Notice, toast } from '@/components/ui';
import type { Division } from '@/core/schemas/tournament';
import { proposePairing } from '@/core/tournament/stages/swissRounds';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useSwissStatuses } from '../dashboard/useSwissStatuses';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';

/** Offers to pair a Swiss round again if the results that it was paired on have changed. */
export function StalePairings() {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const { getDivisionName } = useFixtureWords();
  const { confirmEdits } = useTournamentEdit(tournament.id);
  const label = t('dashboard.pairAgain');

  function pairAgain(division: Division, round: number) {
    const pairing = proposePairing(division, view, round);
    if (!pairing.ok) return toast(getTournamentViolationText(t, pairing.error), 'error');
    return confirmEdits([pairing.value], {
      title: t('dashboard.pairRound', { round }),
      confirmLabel: label,
    });
  }

  return useSwissStatuses()
    .filter(({ isStale }) => isStale)
    .map(({ division, lastPairedRound: round }) => (
      <Notice
        key={division.id}
        kind="warning"
        title={getDivisionName(division.id)}
        message={t('dashboard.stalePairing', { round })}
      >
        <Button icon="shuffle" label={label} onPress={() => pairAgain(division, round)} />
      </Notice>
    ));
}
