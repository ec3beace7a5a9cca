import { StyleSheet, View } from 'react-native';
import { Divider, Row, SectionTitle, Text } from '@/components/ui';
import { getDestination } from '@/core/tournament/view/queries';
import type { GroupTable } from '@/core/tournament/view/types';
import { getStageName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { ColumnHeadings, LineFigures } from './Figures';
import { useColumns } from './useColumns';
import { useTableTitle } from './useTableTitle';

const MAX_LINES = 20;

const TABLE_WIDTH = 320;

/** The top of `table` with its main figures, for the side panel. */
export function CompactTable({ table }: { table: GroupTable }) {
  const { t } = useWords();
  const columns = useColumns(table, TABLE_WIDTH).filter(
    ({ name }) => name !== 'points' || table.kind === 'heat',
  );
  return (
    <View>
      <SectionTitle title={useTableTitle(table)} />
      <Row aria-hidden style={styles.row}>
        <Text variant="label" tone="muted" grow>
          {t('tournament.columnShort.team')}
        </Text>
        <ColumnHeadings columns={columns} />
      </Row>
      {table.lines.slice(0, MAX_LINES).map((line) => (
        <View key={line.team.id}>
          <Divider />
          <Row style={styles.row}>
            <Row grow gap="xs">
              <Text variant="label" numberOfLines={1}>
                {line.team.name}
              </Text>
              <Text variant="caption" tone="muted" numberOfLines={1} style={styles.destination}>
                {getStageName(t, getDestination(table, line))}
              </Text>
            </Row>
            <LineFigures table={table} line={line} columns={columns} />
          </Row>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36 },
  destination: { flexShrink: 0, maxWidth: '40%' },
});
