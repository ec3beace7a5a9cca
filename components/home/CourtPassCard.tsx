import { router } from 'expo-router';
import { Card, ListRow } from '@/components/ui';
import { dotted } from '@/lib/i18n/text';
import { getCourtName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useCourtPass } from '@/store/accountHooks';
import { useTournamentItem } from '@/store/tournamentHooks';

/** Links to the court of the stored pass, so that its QR code is scanned only once. */
export function CourtPassCard() {
  const { t } = useWords();
  const pass = useCourtPass();
  const tournament = useTournamentItem(pass?.tournamentId)?.record;
  if (!pass) return null;
  return (
    <Card>
      <ListRow
        icon="ticket-outline"
        tone="violet"
        title={t('home.yourCourt')}
        subtitle={
          tournament && dotted(getCourtName(t, tournament.courts, pass.court), tournament.name)
        }
        onPress={() => router.navigate('/pass')}
      />
    </Card>
  );
}
