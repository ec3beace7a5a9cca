import type { TeamBadge } from '@/core/schemas/team';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import { NewTeamSheet } from './NewTeamSheet';
import type { EntrantProps } from './types';

export function ReplaceSheet({ division: { teams }, team, onClose }: EntrantProps) {
  const { t } = useWords();
  const { confirmEdits } = useTournamentEdit(useScope().tournament.id);

  async function replaceTeam(replacement: TeamBadge) {
    const isSaved = await confirmEdits([{ type: 'replaceTeam', teamId: team.id, replacement }], {
      title: t('entrant.replaceTitle', { name: team.name, other: replacement.name }),
      confirmLabel: t('common.save'),
    });
    if (isSaved) onClose();
  }

  return (
    <NewTeamSheet
      title={t('entrant.replace')}
      subtitle={team.name}
      hint={t('entrant.replaceHint')}
      otherTeams={teams.filter((other) => other !== team)}
      seedIndex={teams.indexOf(team)}
      onSubmit={replaceTeam}
      onClose={onClose}
    />
  );
}
