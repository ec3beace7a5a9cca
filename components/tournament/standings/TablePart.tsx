import { StyleSheet } from 'react-native';
import { Button, IconButton, SectionTitle, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { getRecentForm, hasCrossTable } from '@/core/tournament/view/tableResults';
import { listOrderableTies } from '@/core/tournament/view/ties';
import type { GroupTable } from '@/core/tournament/view/types';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { PendingRow, TableHead, TableRow } from './TableRow';
import { useColumns } from './useColumns';
import { useTableTitle } from './useTableTitle';

export type TableSheet = 'crossTable' | 'tieOrder';

type Props = {
  table: GroupTable;
  /** Row indexes, which run through the table's lines and then its pending entries. */
  from: number;
  to: number;
  width: number;
  onPick: (teamId: string) => void;
  onOpenSheet: (sheet: TableSheet) => void;
};

export function TablePart({ table, from, to, width, onPick, onOpenSheet }: Props) {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const title = useTableTitle(table);
  const columns = useColumns(table, width);
  const rows = [...table.lines, ...table.pending];
  const formByTeamId = tournament.season && getRecentForm(table, view.fixtures);

  return (
    <>
      {from === 0 && (
        <>
          <SectionTitle title={title}>
            {table.advancing > 0 && table.destinations.length === 0 && (
              <Text variant="caption" tone="fine">
                {t('dashboard.advancing', { count: table.advancing })}
              </Text>
            )}
            {hasCrossTable(table) && (
              <IconButton
                icon="grid-outline"
                tone="muted"
                label={dotted(t('dashboard.crossTable'), title)}
                onPress={() => onOpenSheet('crossTable')}
                style={styles.crossTable}
              />
            )}
          </SectionTitle>
          <TableHead columns={columns} />
        </>
      )}
      {rows.slice(from, to).map((row, index) => {
        const isLast = from + index === rows.length - 1;
        return 'kind' in row ? (
          <PendingRow key={index} side={row} isLast={isLast} />
        ) : (
          <TableRow
            key={index}
            table={table}
            columns={columns}
            width={width}
            line={row}
            form={formByTeamId?.get(row.team.id)}
            isLast={isLast}
            onPick={onPick}
          />
        );
      })}
      {to >= rows.length && listOrderableTies(tournament, table).length > 0 && (
        <Button
          variant="quiet"
          icon="swap-vertical"
          label={t('dashboard.tie.title')}
          onPress={() => onOpenSheet('tieOrder')}
          style={styles.tieOrder}
        />
      )}
    </>
  );
}

// The negative margins keep a table's spacing the same with and without these buttons.
const styles = StyleSheet.create({
  crossTable: { marginVertical: -SPACE.md },
  tieOrder: { marginTop: -SPACE.md },
});
