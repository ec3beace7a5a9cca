import { Button } from '@/components/ui';
import type { Division } from '@/core/schemas/tournament';
import { proposePairing } from '@/core/tournament/stages/swissRounds';
import { dotted } from '@/lib/i18n/text';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';

/** After many withdrawals a Swiss round may have no pairing: the stage can then end early. */
export function PairRoundButton({ division, round }: { division: Division; round: number }) {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const { applyEdits, confirmEdits } = useTournamentEdit(tournament.id);

  function pairRound() {
    const pairing = proposePairing(division, view, round);
    if (pairing.ok) return applyEdits([pairing.value]);
    return confirmEdits(
      [{ type: 'setFormat', divisionId: division.id, options: { swissRounds: round - 1 } }],
      {
        title: t('dashboard.endEarlyTitle'),
        message: getTournamentViolationText(t, pairing.error),
        confirmLabel: t('dashboard.endEarly'),
      },
    );
  }

  return (
    <Button
      variant="primary"
      icon="shuffle"
      label={dotted(
        tournament.divisions.length > 1 && division.name,
        t('dashboard.pairRound', { round }),
      )}
      onPress={pairRound}
    />
  );
}
