import { attempt, confirm, ListRow } from '@/components/ui';
import { filterFixtures } from '@/core/tournament/view/queries';
import type { FixtureView } from '@/core/tournament/view/types';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import type { EntrantProps } from './types';

/** Withdraws `team` and offers to end its live match, or takes its withdrawal back. */
export function WithdrawalRows({ team, onClose }: Omit<EntrantProps, 'division'>) {
  const { t } = useWords();
  const { matches } = useStores();
  const { tournament, view, summaries } = useScope();
  const { confirmEdits } = useTournamentEdit(tournament.id);
  const { id: teamId, name } = team;
  // A heat is excluded, since its other pairs play on.
  const liveMatch = filterFixtures(view.fixtures, { teamId }).find(
    (fixture) => fixture.kind === 'match' && fixture.state === 'live',
  );

  async function offerToEndMatch({ matchId, number }: FixtureView) {
    const isConfirmed = await confirm({
      title: t('entrant.endMatchTitle', { number: number ?? 0 }),
      message: t('entrant.endMatchMessage', { name }),
      confirmLabel: t('entrant.endMatch'),
      cancelLabel: t('entrant.playOn'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const loser = summaries.get(matchId)?.teams[0]?.id === teamId ? 'A' : 'B';
    await attempt(
      t,
      matches.press(matchId, [{ type: 'result', payload: { kind: 'incomplete', loser } }]),
    );
  }

  async function withdrawTeam() {
    const isWithdrawn = await confirmEdits([{ type: 'withdrawTeam', teamId }], {
      title: t('entrant.withdrawTitle', { name }),
      message: t('entrant.withdrawHint'),
      confirmLabel: t('entrant.withdraw'),
      destructive: true,
    });
    if (!isWithdrawn) return;
    if (liveMatch) await offerToEndMatch(liveMatch);
    onClose();
  }

  async function reinstateTeam() {
    const question = { title: t('entrant.reinstate'), confirmLabel: t('entrant.reinstateConfirm') };
    if (await confirmEdits([{ type: 'reinstateTeam', teamId }], question)) onClose();
  }

  if (!team.withdrawnAt) {
    return (
      <ListRow
        icon="exit-outline"
        tone="live"
        title={t('entrant.withdraw')}
        trailing={null}
        onPress={withdrawTeam}
      />
    );
  }
  return (
    <>
      {liveMatch && (
        <ListRow
          icon="stop-circle-outline"
          tone="live"
          title={t('entrant.endMatch')}
          trailing={null}
          onPress={() => offerToEndMatch(liveMatch)}
        />
      )}
      <ListRow
        icon="enter-outline"
        title={t('entrant.reinstate')}
        trailing={null}
        onPress={reinstateTeam}
      />
    </>
  );
}
