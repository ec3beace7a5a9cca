import { TournamentScope } from '@/components/tournament/TournamentScope';
import { EmptyState, Loading, Screen } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useCourtPass } from '@/store/accountHooks';
import { useTournamentItem } from '@/store/tournamentHooks';
import { CourtScreen } from './CourtScreen';
import { PassStatus } from './PassStatus';

/** The court that this device has a pass for, or how to get one. */
export function PassScreen() {
  const { t } = useWords();
  const pass = useCourtPass();
  const tournament = useTournamentItem(pass?.tournamentId);

  if (pass && tournament) {
    return (
      <TournamentScope id={pass.tournamentId}>
        <CourtScreen pass={pass} />
      </TournamentScope>
    );
  }
  return (
    <Screen title={t('pass.single')}>
      <PassStatus />
      {pass ? (
        <Loading label={t('pass.opening')} />
      ) : (
        <EmptyState icon="qr-code-outline" title={t('pass.scan')} message={t('pass.scanHint')} />
      )}
    </Screen>
  );
}
