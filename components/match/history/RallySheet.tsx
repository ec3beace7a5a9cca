import { Text } from '@/components/ui';
import type { HistoryEntry } from '@/core/match/replay';
import { scoreText, type Side } from '@/core/match/sides';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { ChangeSheet } from '../sheets/ChangeSheet';

export function RallySheet({
  entry,
  winner,
  ...desk
}: Desk & { entry: HistoryEntry; winner: Side }) {
  const { t } = useWords();
  const { teams, left } = desk.match.state;
  return (
    <ChangeSheet
      desk={desk}
      title={t('match.rally.title')}
      action={{ type: 'correction', payload: { kind: 'rally', targetId: entry.event.id, winner } }}
    >
      <Text>
        {t('match.rally.goesTo', { score: scoreText(entry.score, left), team: teams[winner].name })}
      </Text>
    </ChangeSheet>
  );
}
