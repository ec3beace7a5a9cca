import { dequal } from 'dequal';
import { useMemo, useState } from 'react';
import type { ColumnMapping, Table } from '@/core/team/table';

/**
 * Parses `text` and applies the user's column choices. They persist while rows are edited, and
 * give way to a new guess when the columns change.
 */
export function useImportTable<Field extends string>(
  text: string,
  parse: (text: string) => Table<Field>,
) {
  const guessed = useMemo(() => parse(text), [parse, text]);
  const layout = guessed.columns.map(({ index, heading }) => ({ index, heading }));
  const [chosen, setChosen] = useState<{ layout: typeof layout; mapping: ColumnMapping<Field> }>();
  const isCurrent = chosen && dequal(chosen.layout, layout);
  return {
    table: isCurrent ? { ...guessed, mapping: chosen.mapping } : guessed,
    setMapping: (mapping: ColumnMapping<Field>) => setChosen({ layout, mapping }),
  };
}
