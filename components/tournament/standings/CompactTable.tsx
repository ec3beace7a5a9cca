import { StyleSheet, View } from 'react-native';
import { Divider, NameText, Row, SectionTitle, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { getDestination } from '@/core/tournament/view/queries';
import type { GroupTable } from '@/core/tournament/view/types';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { getStageName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { ColumnHeadings, LineFigures } from './Figures';
import { getColumnsWidth, useColumns } from './useColumns';
import { useTableTitle } from './useTableTitle';

const MAX_LINES = 20;

const TABLE_WIDTH = 320;

/** The top of `table` with its main figures, for the side panel. */
export function CompactTable({ table }: { table: GroupTable }) {
  const { t } = useWords();
  const columns = useColumns(table, TABLE_WIDTH).filter(
    ({ name }) => name !== 'points' || table.kind === 'heat',
  );
  const nameWidth = useContentWidth() - getColumnsWidth(columns) - SPACE.sm;
  return (
    <View>
      <SectionTitle title={useTableTitle(table)} />
      <Row aria-hidden style={styles.row}>
        <Text variant="label" tone="muted" grow>
          {t('tournament.columnShort.team')}
        </Text>
        <ColumnHeadings columns={columns} />
      </Row>
      {table.lines.slice(0, MAX_LINES).map((line) => {
        const destination = getStageName(t, getDestination(table, line));
        return (
          <View key={line.team.id}>
            <Divider />
            <Row style={styles.row}>
              <View style={styles.team}>
                <NameText variant="label" width={nameWidth} numberOfLines={2}>
                  {line.team.name}
                </NameText>
                {!!destination && (
                  <Text variant="caption" tone="muted">
                    {destination}
                  </Text>
                )}
              </View>
              <LineFigures table={table} line={line} columns={columns} />
            </Row>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36 },
  team: { flex: 1 },
});
