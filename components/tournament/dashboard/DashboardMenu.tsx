import { router } from 'expo-router';
import { View } from 'react-native';
import { Divider, ListRow, Sheet } from '@/components/ui';
import { listStages } from '@/core/tournament/record';
import { listPlayDates } from '@/core/tournament/timetable/windows';
import { formatDate } from '@/lib/i18n/format';
import { getFormatsText } from '@/lib/i18n/scheduleWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { isCustomStage } from '../planner/plan';
import { useScope } from '../scope';
import { useDeleteTournament } from '../useDeleteTournament';
import { CloseGapsRow } from './CloseGapsRow';
import { FormatRows } from './FormatRows';
import { isUpcoming } from './useUpcomingDate';

export type ScheduleSheet = 'late' | 'courts' | 'postponeDate';

type Props = { onOpenSheet: (sheet: ScheduleSheet) => void; onClose: () => void };

export function DashboardMenu({ onOpenSheet, onClose }: Props) {
  const { t, language } = useWords();
  const { tournament, view } = useScope();
  const deleteTournament = useDeleteTournament(() => router.dismissTo('/tournaments'));
  const { id, name } = tournament;
  const dates = listPlayDates(tournament);
  const hasUpcoming = view.fixtures.some(isUpcoming);

  const leadTo = (path: string) => () => {
    onClose();
    router.navigate(path);
  };

  return (
    <Sheet
      open
      onClose={onClose}
      title={name}
      subtitle={dotted(
        dates[0] && formatDate(language, dates[0]),
        getFormatsText(t, tournament),
        t('organizer.progress', view.progress),
      )}
    >
      <View>
        {hasUpcoming && (
          <ListRow
            icon="time-outline"
            title={t('dashboard.late')}
            onPress={() => onOpenSheet('late')}
          />
        )}
        <ListRow
          icon="calendar-outline"
          title={t(
            listStages(tournament).some(isCustomStage)
              ? 'dashboard.editMatches'
              : 'dashboard.editTimes',
          )}
          onPress={leadTo(`/tournament/${id}/preview`)}
        />
        <ListRow
          icon="grid-outline"
          title={t('dashboard.court.title')}
          onPress={() => onOpenSheet('courts')}
        />
        {hasUpcoming && dates.length > 1 && (
          <ListRow
            icon="hourglass-outline"
            title={t('dashboard.postponeDate')}
            onPress={() => onOpenSheet('postponeDate')}
          />
        )}
        {hasUpcoming && <CloseGapsRow onApplied={onClose} />}
      </View>
      <Divider />
      <View>
        <ListRow
          icon="people-outline"
          title={t('dashboard.teams')}
          onPress={leadTo(`/tournament/${id}/teams`)}
        />
        <ListRow
          icon="ticket-outline"
          title={t('dashboard.passes')}
          onPress={leadTo(`/tournament/${id}/passes`)}
        />
        <ListRow
          icon="document-text-outline"
          title={t('dashboard.pdf')}
          onPress={leadTo(`/report/tournament/${id}`)}
        />
        <ListRow
          icon="print-outline"
          title={t('scoreSheet.blank.title')}
          onPress={leadTo(`/report/sheets/${id}`)}
        />
        <ListRow
          icon="download-outline"
          title={t('csv.title')}
          onPress={leadTo(`/tournament/${id}/export`)}
        />
      </View>
      <Divider />
      <View>
        <FormatRows onApplied={onClose} />
        <ListRow
          icon="create-outline"
          title={t('editor.edit')}
          onPress={leadTo(`/tournament/${id}/edit`)}
        />
        <ListRow
          icon="trash-outline"
          tone="live"
          title={t('dashboard.delete')}
          trailing={null}
          onPress={() => deleteTournament(tournament)}
        />
      </View>
    </Sheet>
  );
}
