import { StyleSheet } from 'react-native';
import { SwitchRow, Text } from '@/components/ui';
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
  const byeCount = view.fixtures.filter(({ number }) => number === null).length;
  const { isLocked, divisions } = tournament;
  const formats = divisions.map(({ format }) => format);

  return (
    <>
      <Text variant="label" style={styles.figures}>
        {dotted(
          t('preview.matchCount', { count: view.progress.total }),
          byeCount > 0 && t('preview.byeCount', { count: byeCount }),
          finishTime && t('preview.ends', { time: formatStart(language, tournament, finishTime) }),
        )}
      </Text>
      <SwitchRow
        icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
        label={t('preview.lock')}
        hint={t(isLocked ? 'preview.lockedHint' : 'preview.unlockedHint')}
        value={isLocked}
        onChange={(locks) =>
          applyEdits([locks ? { type: 'lockSchedule', formats } : { type: 'unlockSchedule' }])
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ figures: { paddingTop: SPACE.sm } });
