import { PublishAction } from '@/components/match/board/BoardHeader';
import { useDeleteMatch } from '@/components/match/useDeleteMatch';
import { IconButton } from '@/components/ui';
import type { DraftRecord } from '@/core/match/matchStatus';
import { formatDateTime } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import { useSavedTeam } from '@/store/teamHooks';
import { refreshTeamEntry } from './setupForm';
import { SetupScreen } from './SetupScreen';

/** The setup of a match that was saved for later. */
export function DraftSetup({ record }: { record: DraftRecord }) {
  const { t, language } = useWords();
  const { id, draft, court, referee, scheduledAt } = record;
  const deletion = useDeleteMatch(id);
  const teams = {
    A: refreshTeamEntry(draft.teams.A, useSavedTeam(draft.teams.A.id)),
    B: refreshTeamEntry(draft.teams.B, useSavedTeam(draft.teams.B.id)),
  };
  return (
    <SetupScreen
      saved={record}
      initial={{ format: draft.format, teams, court, referee }}
      subtitle={scheduledAt ? formatDateTime(language, scheduledAt) : undefined}
      renderActions={(leaveScreen) => (
        <>
          <PublishAction id={id} />
          <IconButton
            icon="trash-outline"
            label={t('match.delete')}
            onPress={() => deletion.remove(leaveScreen)}
          />
        </>
      )}
    />
  );
}
