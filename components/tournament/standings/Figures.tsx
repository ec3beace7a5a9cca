import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { getLineFigures } from '@/core/tournament/standings/tableFigures';
import type { GroupTable, TableLine } from '@/core/tournament/view/types';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import type { Columns } from './useColumns';

export function ColumnHeadings({ columns }: { columns: Columns }) {
  const { t } = useWords();
  return (
    <View style={styles.figures}>
      {columns.map(({ name, width }) => (
        <Text
          key={name}
          variant="label"
          tone="muted"
          style={[styles.figure, styles.heading, { width }]}
        >
          {t(`tournament.columnShort.${name}`)}
        </Text>
      ))}
    </View>
  );
}

export function LineFigures({
  table,
  line,
  columns,
}: {
  table: GroupTable;
  line: TableLine;
  columns: Columns;
}) {
  const figures = getLineFigures(table, line);
  const spoken = dotted(...columns.map(({ name, label }) => `${label} ${figures[name]}`));
  return (
    <View accessible role="group" aria-label={spoken} style={styles.figures}>
      {columns.map(({ name, width }) => (
        <Text
          key={name}
          variant={name === 'wins' || name === 'matchPoints' ? 'label' : 'caption'}
          tabular
          style={[styles.figure, { width }]}
        >
          {figures[name]}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center' },
  figure: { flexShrink: 0, textAlign: 'right' },
  heading: { fontSize: 12 },
});
