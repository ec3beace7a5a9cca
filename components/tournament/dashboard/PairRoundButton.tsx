import { Button, confirm } from '@/components/ui';
import { dropUnpairedRounds, pairNextRound } from '@/core/tournament/swissRounds';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';

/** After many withdrawals a Swiss round may have no pairing: the tournament can then end early. */
export function PairRoundButton({ round }: { round: number }) {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const edit = useTournamentEdit();

  async function pair() {
    const trial = pairNextRound(tournament, view);
    if (trial.ok) return edit(pairNextRound);
    const agreed = await confirm({
      title: t('dashboard.endEarlyTitle'),
      message: getTournamentViolationText(t, trial.error),
      confirmLabel: t('dashboard.endEarly'),
    });
    if (agreed) await edit(dropUnpairedRounds);
  }

  return (
    <Button
      variant="primary"
      icon="shuffle"
      label={t('dashboard.pairRound', { round })}
      onPress={pair}
    />
  );
}
