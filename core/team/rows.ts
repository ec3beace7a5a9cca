import Papa from 'papaparse';

/** A record of the input. `line` is the 1-based line on which it starts. */
export type TableRow = { line: number; text: string; delimiter: string; cells: string[] };

export const DELIMITERS = ['\t', ';', '|', ','];

const MAX_COLUMN_COUNT = 100;

/** Longer than any valid field. Truncating cells bounds the cost of the patterns run on them. */
const MAX_CELL_LENGTH = 200;

/** Control codes, zero-width and directional marks, and unpaired surrogates. */
const INVISIBLE =
  /[\0-\b\x0E-\x1F\x7F\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uD800-\uDFFF]/gu;

/** A record and its line break. A quoted cell may contain line breaks. */
const RECORD = /(?:(?:^|[\t;|,])"(?:[^"]|"")*"(?=[\t;|,]|$)|.)*\n/gm;

const BOLD = /(\*\*?)([^\s*][^*\r\n]*)\1/g;

const collapseWhitespace = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Returns the records that contain a letter, a digit or a symbol. */
function splitRecords(text: string) {
  const normalized = text
    .normalize('NFC')
    .replace(/[０-９．]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/\uFE0F?\u20E3/g, '') // Reduces a keycap emoji to its digit.
    .replace(INVISIBLE, '')
    .replace(BOLD, '$2')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
  const records: { line: number; raw: string; unquoted: string }[] = [];
  let line = 1;
  for (const record of `${normalized}\n`.match(RECORD) ?? []) {
    if (/[\p{L}\p{N}\p{So}]/u.test(record)) {
      const unquoted = record.replace(/"[^"]*"|\([^()]*\)/g, '');
      records.push({ line, raw: record.slice(0, -1), unquoted });
    }
    line += record.split('\n').length - 1;
  }
  return records;
}

function splitCells(record: string, delimiter: string) {
  const { data, errors } = Papa.parse<string[]>(record, { delimiter, newline: '\n' });
  // A quote that does not wrap its cell is part of a name: "Kiki" Berg.
  const cells = errors.length ? record.split(delimiter) : data.flat();
  return cells
    .slice(0, MAX_COLUMN_COUNT)
    .map((cell) => collapseWhitespace(cell).slice(0, MAX_CELL_LENGTH));
}

/**
 * Splits `text` on the member of `delimiters` that most records contain. Typed lists mix
 * delimiters, so a record without that one uses the next most frequent.
 */
export function parseRows(text: string, delimiters = DELIMITERS): TableRow[] {
  const records = splitRecords(text);
  const countRecords = (delimiter: string) =>
    records.filter(({ unquoted }) => unquoted.includes(delimiter)).length;
  const ranked = [...delimiters].sort((a, b) => countRecords(b) - countRecords(a));
  return records.map(({ line, raw, unquoted }) => {
    const delimiter = ranked.find((candidate) => unquoted.includes(candidate)) ?? '\t';
    return { line, text: collapseWhitespace(raw), delimiter, cells: splitCells(raw, delimiter) };
  });
}
