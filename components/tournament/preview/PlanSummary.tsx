import { StyleSheet } from 'react-native';
import { Card, Divider, ListRow, SwitchRow } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { getFinishTime } from '@/core/tournament/view/queries';
import { formatStart } from '@/lib/i18n/scheduleWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';

export function PlanSummary() {
  const { t, language } = useWords();
  const { tournament, view } = useScope();
  const { applyEdits } = useTournamentEdit(tournament.id);
  const finishTime = getFinishTime(view.fixtures);
  if (!finishTime) return null;

  const byes = view.fixtures.filter(({ number }) => number === null).length;
  const locked = tournament.isLocked;
  const formats = tournament.divisions.map(({ format }) => format);
  return (
    <Card style={styles.card}>
      <ListRow
        icon="calendar-outline"
        title={dotted(
          t('preview.matchCount', { count: view.progress.total }),
          byes > 0 && t('preview.byeCount', { count: byes }),
        )}
        subtitle={t('preview.ends', { time: formatStart(language, tournament, finishTime) })}
      />
      <Divider />
      <SwitchRow
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        label={t('preview.lock')}
        hint={t(locked ? 'preview.lockedHint' : 'preview.unlockedHint')}
        value={locked}
        onChange={(lock) =>
          applyEdits([lock ? { type: 'lockSchedule', formats } : { type: 'unlockSchedule' }])
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.xs, marginBottom: SPACE.md },
});
