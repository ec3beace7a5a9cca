import type { Result } from '@/core/result';
import { parseRows, type TableRow } from './rows';
import { isTotal } from './vocabulary';

export const MAX_IMPORT_LENGTH = 100_000;
export const MAX_IMPORT_LINES = 2_000;

const HEADER_SEARCH_ROW_COUNT = 10;

/** `heading` is empty in a table without a header. `values` omits empty cells. */
export type TableColumn = { index: number; heading: string; values: string[] };

/** The index of the column that each field is read from. Other columns are ignored. */
export type ColumnMapping<Field extends string> = Partial<Record<Field, number>>;

export type Table<Field extends string> = {
  header?: TableRow;
  dataRows: TableRow[];
  /** Titles, totals and repetitions of `header`. */
  headingRows: TableRow[];
  /** The columns that have values. Empty for a list whose rows are not aligned. */
  columns: TableColumn[];
  mapping: ColumnMapping<Field>;
  /** The text exceeds MAX_IMPORT_LENGTH or MAX_IMPORT_LINES, and was not parsed. */
  isTooLong: boolean;
};

export type SkipReason =
  | 'heading'
  | 'noNumber'
  | 'twoNumbers'
  | 'badNumber'
  | 'numberTaken'
  | 'noName'
  | 'longName'
  | 'longLicence'
  | 'nameTaken'
  | 'rosterFull';

export type ImportResult<Item> = {
  items: Item[];
  skippedRows: { line: number; text: string; reason: SkipReason }[];
  isTooLong: boolean;
};

type TableFormat<Field extends string> = {
  /** Whether a cell is a heading that identifies the header row. */
  isHeading: (cell: string) => boolean;
  /** Parses a text that has no header row. */
  parseList: (text: string) => { dataRows: TableRow[]; isAligned: boolean };
  guessColumns: (columns: TableColumn[]) => Partial<Record<Field, TableColumn>>;
};

export const countValues = ({ cells }: TableRow) => cells.filter(Boolean).length;

export const hasIntegerCell = ({ cells }: TableRow) => cells.some((cell) => /^\d+$/.test(cell));

export const isTotalRow = ({ cells }: TableRow) =>
  !/^\d/.test(cells[0] ?? '') && isTotal(cells.join(' ').replace(/\d/g, ''));

/** Returns the widest row with a heading. A row that could be data needs two headings. */
function findHeader(rows: TableRow[], isHeading: (cell: string) => boolean) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).filter((row, index) => {
    const isBelowData = rows
      .slice(0, index)
      .some((above) => countValues(above) >= countValues(row) || /^\d\d? /.test(above.text));
    const minHeadingCount = isBelowData || hasIntegerCell(row) ? 2 : 1;
    return countValues(row) > 1 && row.cells.filter(isHeading).length >= minHeadingCount;
  });
  return candidates.sort((a, b) => countValues(b) - countValues(a))[0];
}

function parseBody(text: string, header: TableRow) {
  const dataRows = parseRows(text, [header.delimiter])
    .filter((row) => row.line > header.line && row.text !== header.text)
    .filter((row, index, rows) => index < rows.length - 1 || !isTotalRow(row));
  return { dataRows, isAligned: true };
}

function listColumns(rows: TableRow[], header?: TableRow) {
  const columns: TableColumn[] = [];
  for (const { cells } of rows) {
    for (const [index, cell] of cells.entries()) {
      const column = (columns[index] ??= {
        index,
        heading: header?.cells[index] ?? '',
        values: [],
      });
      if (cell) column.values.push(cell);
    }
  }
  return columns.filter(({ values }) => values.length > 0);
}

/** Parses pasted text or the content of a CSV file, and guesses the column of each field. */
export function parseTable<Field extends string>(
  input: string,
  format: TableFormat<Field>,
): Table<Field> {
  const isTooLong =
    input.length > MAX_IMPORT_LENGTH || input.split(/[\r\n]+/).length > MAX_IMPORT_LINES;
  const text = isTooLong ? '' : input;
  const rows = parseRows(text);
  const header = findHeader(rows, format.isHeading);
  const { dataRows, isAligned } = header ? parseBody(text, header) : format.parseList(text);
  const dataLines = new Set(dataRows.map(({ line }) => line));
  const headingRows = rows.filter(({ line }) => !dataLines.has(line) && line !== header?.line);
  const columns = isAligned ? listColumns(dataRows, header) : [];
  const guessed = format.guessColumns(columns);
  const mapping: ColumnMapping<Field> = {};
  for (const field in guessed) mapping[field] = guessed[field]?.index;
  return { header, dataRows, headingRows, columns, mapping, isTooLong };
}

/** Returns the cells of `row` at `columnIndexes`, joined by a space. Unmapped fields are skipped. */
export const getCellText = (row: TableRow, ...columnIndexes: (number | undefined)[]) =>
  columnIndexes
    .map((index) => (index === undefined ? '' : row.cells[index]))
    .filter(Boolean)
    .join(' ');

/** Makes `field` the only field of the column at `columnIndex`. A null `field` ignores the column. */
export function assignColumn<Field extends string>(
  mapping: ColumnMapping<Field>,
  columnIndex: number,
  field: Field | null,
) {
  const updated = { ...mapping };
  for (const key in updated) if (updated[key] === columnIndex) delete updated[key];
  if (field) updated[field] = columnIndex;
  return updated;
}

/** Reports every row of `table` but its header, either as an item or as skipped, with the reason. */
export function readRows<Item>(
  { dataRows, headingRows, isTooLong }: Table<string>,
  readRow: (row: TableRow, previousItems: Item[]) => Result<Item, SkipReason>,
): ImportResult<Item> {
  const result: ImportResult<Item> = { items: [], skippedRows: [], isTooLong };
  const skipRow = ({ line, text }: TableRow, reason: SkipReason) =>
    result.skippedRows.push({ line, text, reason });
  for (const row of headingRows) skipRow(row, 'heading');
  for (const row of dataRows) {
    const item = readRow(row, result.items);
    if (item.ok) result.items.push(item.value);
    else skipRow(row, item.error);
  }
  result.skippedRows.sort((a, b) => a.line - b.line);
  return result;
}
