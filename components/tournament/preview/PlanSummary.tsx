import { StyleSheet } from 'react-native';
import { Card, Divider, ListRow, SwitchRow } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { getFinishTime } from '@/core/tournament/view/queries';
import { setLocked } from '@/core/tournament/scheduleEdits';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';

export function PlanSummary() {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const { when } = useFixtureWords();
  const edit = useTournamentEdit();
  const finishTime = getFinishTime(tournament, view.fixtures);
  if (!finishTime) return null;

  const byes = view.fixtures.filter(({ number }) => number === null).length;
  const locked = Boolean(tournament.schedule?.locked);
  return (
    <Card style={styles.card}>
      <ListRow
        icon="calendar-outline"
        title={dotted(
          t('preview.matchCount', { count: view.progress.total }),
          byes > 0 && t('preview.byeCount', { count: byes }),
        )}
        subtitle={t('preview.ends', { time: when({ time: finishTime }) })}
      />
      <Divider />
      <SwitchRow
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        label={t('preview.lock')}
        hint={t(locked ? 'preview.lockedHint' : 'preview.unlockedHint')}
        value={locked}
        onChange={(lock) => edit((current) => setLocked(current, lock))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.xs, marginBottom: SPACE.md },
});
