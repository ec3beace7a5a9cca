import { useDeferredValue, useState } from 'react';
import { Button, Card, Column, Row, SectionTitle, Sheet, Text } from '@/components/ui';
import {
  ENTRY_FIELDS,
  parseEntryTable,
  readEntries,
  type ImportedEntry,
} from '@/core/team/entries';
import { formatNumber } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import { ColumnPicker } from './ColumnPicker';
import { ImportSource } from './ImportSource';
import { SkippedRows } from './SkippedRows';
import { useImportTable } from './useImportTable';

/** The rows that fill a tall sheet. A deferred render adds the rest. */
const INITIAL_ROW_COUNT = 16;

type Props = {
  initialText?: string;
  /** The teams already entered. A row that repeats one of them is skipped. */
  existingEntries: readonly Pick<ImportedEntry, 'name' | 'division'>[];
  /** How many more teams can be entered. */
  maxCount: number;
  /** For an import into one given division: no column is read as the division. */
  ignoreDivisions?: boolean;
  /** Receives the entries by descending seeding points. `onClose` is called next. */
  onAdd: (entries: ImportedEntry[]) => void;
  onClose: () => void;
};

/** Imports a tournament's entry list from a paste or a CSV file. Open while it is mounted. */
export function EntryListSheet(props: Props) {
  const { initialText = '', existingEntries, maxCount, ignoreDivisions, onAdd, onClose } = props;
  const { t } = useWords();
  const [text, setText] = useState(initialText);
  const { table, setMapping } = useImportTable(text, parseEntryTable);
  const fields = ENTRY_FIELDS.filter((field) => field !== 'division' || !ignoreDivisions);
  const mapping = ignoreDivisions ? { ...table.mapping, division: undefined } : table.mapping;
  const result = readEntries({ ...table, mapping }, existingEntries);
  const count = result.items.length;
  const rowCount = useDeferredValue(Math.max(count, INITIAL_ROW_COUNT), INITIAL_ROW_COUNT);
  const limitMessage = count > maxCount && t('paste.tooManyTeams', { limit: maxCount });

  function addEntries() {
    onAdd(result.items);
    onClose();
  }

  return (
    <Sheet
      open
      tall
      dirty={text !== initialText}
      onClose={onClose}
      title={t('paste.entriesTitle')}
      footer={
        <Button
          variant="primary"
          label={count ? t('paste.addTeams', { count }) : t('common.add')}
          disabledReason={count ? limitMessage : t('paste.noTeams')}
          onPress={addEntries}
        />
      }
    >
      <ImportSource
        label={t('paste.entriesField')}
        hint={t('paste.entriesHint')}
        error={limitMessage || undefined}
        value={text}
        onChange={setText}
      />
      <ColumnPicker table={table} fields={fields} onChange={setMapping} />
      <SkippedRows result={result} />
      {count > 0 && !limitMessage && (
        <>
          <SectionTitle title={t('paste.preview')} />
          <Card role="list">
            {result.items.slice(0, rowCount).map((entry, index) => (
              <EntryRow key={index} entry={entry} />
            ))}
          </Card>
        </>
      )}
    </Sheet>
  );
}

function EntryRow({ entry: { name, division, seedingPoints, players } }: { entry: ImportedEntry }) {
  const { language } = useWords();
  const pairName = players?.join(' / ');
  const details = [division, pairName !== name && pairName].filter(Boolean).join(' · ');
  return (
    <Row role="listitem" gap="md">
      <Column grow gap="xs">
        <Text>{name}</Text>
        {!!details && (
          <Text variant="caption" tone="muted">
            {details}
          </Text>
        )}
      </Column>
      {seedingPoints !== undefined && (
        <Text variant="label" tone="muted" tabular>
          {formatNumber(language, seedingPoints, Number.isInteger(seedingPoints) ? 0 : 2)}
        </Text>
      )}
    </Row>
  );
}
