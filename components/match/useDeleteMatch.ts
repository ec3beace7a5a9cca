import { attempt, confirm } from '@/components/ui';
import { findMatchFixture } from '@/core/tournament/record';
import { listMatchTeams } from '@/core/match/matchStatus';
import { pairingText } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchItem } from '@/store/matchHooks';
import { useStores } from '@/store/StoresProvider';
import { useTournamentItem } from '@/store/tournamentHooks';

export function useDeleteMatch(id: string) {
  const { t } = useWords();
  const { matches } = useStores();
  const item = useMatchItem(id);
  const tournament = useTournamentItem(item?.record.tournamentId)?.record;
  const teams = pairingText(item ? listMatchTeams(item) : []);
  return {
    teams,
    disabledReason:
      tournament &&
      findMatchFixture(tournament, id) &&
      t('home.partOfTournament', { name: tournament.name }),

    /** Asks first. `leave` runs before the match goes, for a screen that shows it. */
    async remove(leave?: () => void) {
      const agreed = await confirm({
        title: t('home.deleteTitle'),
        message: t('home.deleteMessage', { teams }),
        confirmLabel: t('common.delete'),
        destructive: true,
      });
      if (!agreed) return;
      leave?.();
      await attempt(t, matches.remove(id));
    },
  };
}
