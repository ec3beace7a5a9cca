import { router } from 'expo-router';
import { View } from 'react-native';
import { confirm, ListRow, Sheet } from '@/components/ui';
import { isUnplayed } from '@/core/tournament/view/queries';
import { getSwissStatus, type SwissStatus } from '@/core/tournament/stages/swissRounds';
import { formatDate } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import { getFormatName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useDeleteTournament } from '../useDeleteTournament';
import { useTournamentEdit } from '../useTournamentEdit';

export function DashboardMenu({ onLate, onClose }: { onLate: () => void; onClose: () => void }) {
  const { t, language } = useWords();
  const { tournament, view } = useScope();
  const { applyEdits } = useTournamentEdit(tournament.id);
  const deleteTournament = useDeleteTournament(() => router.dismissTo('/tournaments'));
  const { id, name, divisions, windows } = tournament;
  const format = divisions[0]?.format;
  const swissStatuses = divisions.flatMap((division) => getSwissStatus(division, view) ?? []);

  const leadTo = (path: string) => () => {
    onClose();
    router.navigate(path);
  };

  async function unpairRound({ stageId, lastPairedRound: round }: SwissStatus) {
    const confirmed = await confirm({
      title: t('dashboard.unpair'),
      message: t('dashboard.unpairMessage'),
      confirmLabel: t('common.continue'),
      destructive: true,
    });
    if (confirmed && (await applyEdits([{ type: 'unpairRound', stageId, round }]))) onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={name}
      subtitle={dotted(
        windows[0] && formatDate(language, windows[0].date),
        format && getFormatName(t, format),
        t('organizer.progress', view.progress),
      )}
    >
      <View>
        {view.fixtures.some(isUnplayed) && (
          <ListRow icon="time-outline" title={t('dashboard.late')} onPress={onLate} />
        )}
        <ListRow
          icon="calendar-outline"
          title={t(format === 'custom' ? 'dashboard.editMatches' : 'dashboard.editTimes')}
          onPress={leadTo(`/tournament/${id}/preview`)}
        />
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
          icon="create-outline"
          title={t('editor.edit')}
          onPress={leadTo(`/tournament/${id}/edit`)}
        />
        {swissStatuses
          .filter(({ canUnpair }) => canUnpair)
          .map((status) => (
            <ListRow
              key={status.stageId}
              icon="arrow-undo-outline"
              title={t('dashboard.unpair')}
              trailing={null}
              onPress={() => unpairRound(status)}
            />
          ))}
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
