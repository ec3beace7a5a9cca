import { useState } from 'react';
import { Button, Card, IconButton, Sheet, Text } from '@/components/ui';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { isOrderedByOrganizer, listOrderableTies } from '@/core/tournament/view/ties';
import type { GroupTable, TableLine, TeamView } from '@/core/tournament/view/types';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { EntrantRow } from '../teams/EntrantRow';
import { useTournamentEdit } from '../useTournamentEdit';
import { useTableTitle } from './useTableTitle';

type TieProps = { stageId: string; run: TableLine[]; onSaved: () => void };

function TieOrder({ stageId, run, onSaved }: TieProps) {
  const { t } = useWords();
  const { confirmEdits } = useTournamentEdit(useScope().tournament.id);
  const [teams, setTeams] = useState(run.map(({ team }) => team));
  const teamIds = teams.map(({ id }) => id);

  function moveUp(team: TeamView, index: number) {
    const others = teams.filter((other) => other !== team);
    setTeams([...others.slice(0, index - 1), team, ...others.slice(index - 1)]);
  }

  async function saveEdits(edits: TournamentEdit[]) {
    if (
      await confirmEdits(edits, {
        title: t('dashboard.tie.title'),
        confirmLabel: t('common.continue'),
      })
    )
      onSaved();
  }

  return (
    <>
      <Card>
        {teams.map((team, index) => (
          <EntrantRow
            key={team.id}
            team={team}
            place={run[index]?.place ?? 0}
            trailing={
              index > 0 && (
                <IconButton
                  filled
                  icon="arrow-up"
                  label={t('dashboard.tie.moveUp', { team: team.name })}
                  onPress={() => moveUp(team, index)}
                />
              )
            }
          />
        ))}
      </Card>
      <Button
        variant="primary"
        label={t('common.save')}
        onPress={() => saveEdits([{ type: 'setTieOrder', stageId, teamIds }])}
      />
      {isOrderedByOrganizer(run) && (
        <Button
          variant="quiet"
          label={t('dashboard.tie.clear')}
          onPress={() =>
            saveEdits(teamIds.map((teamId) => ({ type: 'clearTieOrder', stageId, teamId })))
          }
        />
      )}
    </>
  );
}

export function TieOrderSheet({ table, onClose }: { table: GroupTable; onClose: () => void }) {
  const { t } = useWords();
  const runs = listOrderableTies(useScope().tournament, table);
  return (
    <Sheet open onClose={onClose} title={t('dashboard.tie.title')} subtitle={useTableTitle(table)}>
      <Text tone="muted">{t('dashboard.tie.hint')}</Text>
      {runs.map((run) => (
        <TieOrder
          key={run.map(({ team }) => team.id).join()}
          stageId={table.stageId}
          run={run}
          onSaved={onClose}
        />
      ))}
    </Sheet>
  );
}
