import { ChoiceSheet } from '@/components/ui';
import { includesTeam, listEntryGroups } from '@/core/tournament/view/entrants';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import { listGroupOptions } from './groupOptions';
import type { EntrantProps } from './types';

export function MoveSheet({ division, team, onClose }: EntrantProps) {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const { confirmEdits } = useTournamentEdit(tournament.id);
  const groups = listEntryGroups(view, division);
  const options = listGroupOptions(t, groups);
  const currentGroup = groups.find((table) => includesTeam(table, team.id))?.group;

  const moveTeam = (group: number) =>
    group !== currentGroup &&
    confirmEdits([{ type: 'moveTeam', teamId: team.id, group }], {
      title: t('entrant.moveTitle', { name: team.name }),
      message: options.find(({ value }) => value === group)?.label,
      confirmLabel: t('common.save'),
    });

  return (
    <ChoiceSheet
      label={t('entrant.move')}
      options={options}
      value={currentGroup}
      onChange={moveTeam}
      onClose={onClose}
    />
  );
}
