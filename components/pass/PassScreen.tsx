import { TournamentScope } from '@/components/tournament/TournamentScope';
import { EmptyState, Loading, Screen } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useEndedSecrets, useHeldPasses } from '@/store/passHooks';
import { useTournamentItem } from '@/store/tournamentHooks';
import { RemovePassRow } from './PassMenu';
import { PassSchedule } from './PassSchedule';
import { PassStatus } from './PassStatus';

/** The matches of the selected pass, or how to get a pass. */
export function PassScreen() {
  const { t } = useWords();
  const [pass] = useHeldPasses();
  const endedSecrets = useEndedSecrets();
  const tournament = useTournamentItem(pass?.tournamentId);

  if (!pass) {
    return (
      <Screen title={t('pass.any')}>
        <EmptyState icon="qr-code-outline" title={t('pass.scan')} message={t('pass.scanHint')} />
      </Screen>
    );
  }
  if (!tournament) {
    return (
      <Screen title={t(`pass.kind.${pass.kind}`)}>
        <PassStatus pass={pass} />
        {!endedSecrets.includes(pass.secret) && <Loading label={t('pass.joining')} />}
        <RemovePassRow pass={pass} />
      </Screen>
    );
  }
  return (
    <TournamentScope key={pass.secret} id={pass.tournamentId} pass={pass}>
      <PassSchedule pass={pass} />
    </TournamentScope>
  );
}
