import { ChoiceSheet, TeamMark } from '@/components/ui';
import type { Entrant } from '@/core/schemas/tournament';
import { checkHasNotPlayed } from '@/core/tournament/commands/entries';
import { includesTeam, listEntryGroups } from '@/core/tournament/view/entrants';
import { getTableName, getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import type { EntrantProps } from './types';

export function SwapSheet({ division, team, onClose }: EntrantProps) {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const { confirmEdits } = useTournamentEdit(tournament.id);
  const groups = listEntryGroups(view, division);

  function toOption(other: Entrant) {
    const table = groups.find((each) => includesTeam(each, other.id));
    const violation = checkHasNotPlayed(view, other);
    return {
      value: other,
      label: other.name,
      hint: table && getTableName(t, table),
      leading: <TeamMark colour={other.colour} />,
      disabledReason: violation && getTournamentViolationText(t, violation),
    };
  }

  const swapTeams = (other: Entrant) =>
    confirmEdits([{ type: 'swapTeams', teamId: team.id, otherTeamId: other.id }], {
      title: t('entrant.swapTitle', { name: team.name, other: other.name }),
      confirmLabel: t('common.save'),
    });

  return (
    <ChoiceSheet
      label={t('entrant.swap')}
      options={division.teams.filter((other) => other !== team).map(toOption)}
      value={null}
      onChange={swapTeams}
      onClose={onClose}
    />
  );
}
