import { useState } from 'react';
import { Select } from '@/components/ui';
import type { TeamBadge } from '@/core/schemas/team';
import { listEntryGroups } from '@/core/tournament/view/entrants';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import { listGroupOptions } from './groupOptions';
import { NewTeamSheet } from './NewTeamSheet';
import type { EntrantProps } from './types';

export function LateEntrySheet({ division, onClose }: Omit<EntrantProps, 'team'>) {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const { confirmEdits } = useTournamentEdit(tournament.id);
  const [group, setGroup] = useState<number>();
  const groupOptions = listGroupOptions(t, listEntryGroups(view, division));

  async function addTeam(team: TeamBadge) {
    const isSaved = await confirmEdits(
      [{ type: 'addTeams', divisionId: division.id, teams: [team], group }],
      {
        title: t('entrant.lateEntryTitle', { name: team.name }),
        confirmLabel: t('common.add'),
      },
    );
    if (isSaved) onClose();
  }

  return (
    <NewTeamSheet
      title={t('entrant.lateEntry')}
      subtitle={tournament.divisions.length > 1 ? division.name : undefined}
      otherTeams={division.teams}
      seedIndex={division.teams.length}
      onSubmit={addTeam}
      onClose={onClose}
    >
      {groupOptions.length > 0 && (
        <Select
          label={t('entrant.group')}
          options={[{ value: undefined, label: t('entrant.smallestGroup') }, ...groupOptions]}
          value={group}
          onChange={setGroup}
        />
      )}
    </NewTeamSheet>
  );
}
