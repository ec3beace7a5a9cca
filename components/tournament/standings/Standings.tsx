import { useState } from 'react';
import { EmptyState, List } from '@/components/ui';
import { range } from '@/core/tournament/lists';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { EntrantSheet } from '../teams/EntrantSheet';
import { RankingPart } from './RankingPart';
import { TablePart } from './TablePart';

/** The list measures each item in turn, so a screenful opens sooner as two or three than as rows. */
const ROWS_A_PART = 7;

const partsOf = (rows: unknown[]) =>
  range(Math.ceil(rows.length / ROWS_A_PART)).map((index) => ({
    from: index * ROWS_A_PART,
    to: (index + 1) * ROWS_A_PART,
  }));

export function Standings() {
  const { t } = useWords();
  const { view } = useScope();
  const [teamId, setTeamId] = useState<string>();
  const ranking = view.divisions[0]?.ranking ?? [];

  return (
    <>
      <List
        data={[
          ...partsOf(ranking).map((part) => ({ part, table: null })),
          ...view.tables.flatMap((table) => partsOf(table.lines).map((part) => ({ part, table }))),
        ]}
        keyExtractor={({ table, part }) => `${table?.group} ${part.from}`}
        renderItem={({ item: { table, part } }) =>
          table ? (
            <TablePart {...part} table={table} onPick={setTeamId} />
          ) : (
            <RankingPart {...part} ranking={ranking} />
          )
        }
        ItemSeparatorComponent={null}
        ListEmptyComponent={
          <EmptyState
            icon="podium-outline"
            title={t('dashboard.noTable')}
            message={t('dashboard.noTableHint')}
          />
        }
      />
      {!!teamId && <EntrantSheet teamId={teamId} onClose={() => setTeamId(undefined)} />}
    </>
  );
}
