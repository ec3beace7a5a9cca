import { router } from 'expo-router';
import { Card, ListRow } from '@/components/ui';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useCourtPass } from '@/store/accountHooks';
import { useTournamentItem } from '@/store/tournamentHooks';

/** A volunteer's way back to the court, without scanning its code again. */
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
        subtitle={dotted(
          tournament?.courts.find(({ id }) => id === pass.court)?.name,
          tournament?.name,
        )}
        onPress={() => router.navigate('/pass')}
      />
    </Card>
  );
}
