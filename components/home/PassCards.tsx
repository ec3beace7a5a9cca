import { router } from 'expo-router';
import { Card, ListRow } from '@/components/ui';
import type { Pass } from '@/core/schemas/pass';
import { getTargetDivisionName, getTargetName } from '@/lib/i18n/passWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useEndedSecrets, useHeldPasses } from '@/store/passHooks';
import { useStores } from '@/store/StoresProvider';
import { useTournamentItem } from '@/store/tournamentHooks';

function PassCard({ pass }: { pass: Pass }) {
  const { t } = useWords();
  const { passes } = useStores();
  const tournament = useTournamentItem(pass.tournamentId)?.record;
  const hasEnded = useEndedSecrets().includes(pass.secret);

  function openPass() {
    void passes.select(pass);
    router.navigate('/pass');
  }

  return (
    <Card>
      <ListRow
        icon="ticket-outline"
        tone={hasEnded ? 'muted' : 'violet'}
        title={dotted(
          t(`pass.kind.${pass.kind}`),
          pass.kind !== 'desk' && tournament && getTargetName(t, tournament, pass),
        )}
        subtitle={dotted(
          tournament?.name,
          tournament && getTargetDivisionName(tournament, pass),
          hasEnded && t('pass.ended'),
        )}
        onPress={openPass}
      />
    </Card>
  );
}

/** A card for each pass on this device, so that its QR code is scanned only once. */
export function PassCards() {
  return useHeldPasses().map((pass) => <PassCard key={pass.secret} pass={pass} />);
}
