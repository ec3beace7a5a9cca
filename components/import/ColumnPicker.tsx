import { useState } from 'react';
import { ScrollView } from 'react-native';
import { ChoiceSheet, Column, Icon, Row, SectionTitle, Text, Touchable } from '@/components/ui';
import { washOf } from '@/constants/colours';
import { RADIUS, SPACE } from '@/constants/layout';
import type { EntryField } from '@/core/team/entries';
import type { RosterField } from '@/core/team/roster';
import { assignColumn, type ColumnMapping, type Table, type TableColumn } from '@/core/team/table';
import { useWords } from '@/lib/i18n/useWords';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useFontScale } from '@/lib/theme/fontScale';

const SAMPLE_ROW_COUNT = 3;
const MAX_COLUMN_WIDTH = 180;

type Props<Field extends string> = {
  table: Table<Field>;
  fields: readonly Field[];
  onChange: (mapping: ColumnMapping<Field>) => void;
};

/** The first rows of `table`, with each column's field above it. A tap on a column changes it. */
export function ColumnPicker<Field extends RosterField | EntryField>(props: Props<Field>) {
  const { table, fields, onChange } = props;
  const { header, columns, dataRows, mapping } = table;
  const { t } = useWords();
  const styles = useStyles();
  const fontScale = useFontScale();
  const [editedColumn, setEditedColumn] = useState<TableColumn>();
  if (columns.length < 2) return null;

  const getField = ({ index }: TableColumn) =>
    fields.find((field) => mapping[field] === index) ?? null;
  const getFieldLabel = (field: RosterField | EntryField | null) =>
    t(`paste.fields.${field ?? 'ignored'}`);
  const getColumnLabel = ({ heading, index }: TableColumn) =>
    heading || t('paste.column', { number: index + 1 });

  function renderColumn(column: TableColumn) {
    const field = getField(column);
    const fieldTone = field ? 'accent' : 'muted';
    return (
      <Touchable key={column.index} onPress={() => setEditedColumn(column)} style={styles.column}>
        <Row gap="xs" style={[styles.field, field && styles.mappedField]}>
          <Text variant="label" tone={fieldTone} numberOfLines={1}>
            {getFieldLabel(field)}
          </Text>
          <Icon name="chevron-down" size={14} tone={fieldTone} />
        </Row>
        <Column gap="xs" style={[styles.cells, { maxWidth: MAX_COLUMN_WIDTH * fontScale }]}>
          {header && (
            <Text variant="label" tone="muted" numberOfLines={1}>
              {column.heading || '—'}
            </Text>
          )}
          {dataRows.slice(0, SAMPLE_ROW_COUNT).map(({ line, cells }) => (
            <Text key={line} variant="caption" tone={field ? 'text' : 'muted'} numberOfLines={1}>
              {cells[column.index] || '—'}
            </Text>
          ))}
        </Column>
      </Touchable>
    );
  }

  return (
    <>
      <SectionTitle title={t('paste.columns')}>
        <Text variant="caption" tone="muted">
          {t('paste.columnsHint')}
        </Text>
      </SectionTitle>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.table}
        contentContainerStyle={styles.columns}
      >
        {columns.map(renderColumn)}
      </ScrollView>
      {editedColumn && (
        <ChoiceSheet
          label={getColumnLabel(editedColumn)}
          options={[...fields, null].map((value) => ({ value, label: getFieldLabel(value) }))}
          value={getField(editedColumn)}
          onChange={(field) => onChange(assignColumn(mapping, editedColumn.index, field))}
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  table: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.line,
  },
  // The background shows through the gaps as the lines between columns.
  columns: { flexGrow: 1, gap: 1, backgroundColor: palette.line },
  column: { flexGrow: 1, backgroundColor: palette.card },
  field: { padding: SPACE.md, borderBottomWidth: 1, borderColor: palette.line },
  mappedField: { backgroundColor: washOf(palette, 'accent') },
  cells: { padding: SPACE.md },
}));
