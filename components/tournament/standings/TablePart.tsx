import { SectionTitle, Text } from '@/components/ui';
import type { GroupTable } from '@/core/tournament/view/types';
import { getTableName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { TableHead, TableRow } from './TableRow';
import { useColumns } from './useColumns';

type Props = { table: GroupTable; from: number; to: number; onPick: (teamId: string) => void };

export function TablePart({ table, from, to, onPick }: Props) {
  const { t } = useWords();
  const columns = useColumns(table);
  return (
    <>
      {from === 0 && (
        <>
          <SectionTitle title={getTableName(t, table)}>
            {table.advancing > 0 && (
              <Text variant="caption" tone="fine">
                {t('dashboard.advancing', { count: table.advancing })}
              </Text>
            )}
          </SectionTitle>
          <TableHead columns={columns} />
        </>
      )}
      {table.lines.slice(from, to).map((line, index) => (
        <TableRow key={index} table={table} columns={columns} line={line} onPick={onPick} />
      ))}
    </>
  );
}
