import { BULLET, isName, NUMBER_ONLY, parsePlayerLine } from './playerLine';
import { DELIMITERS, parseRows, type TableRow } from './rows';
import { countValues, hasIntegerCell, isTotalRow } from './table';
import { isListHeading, mentionsList, mentionsTeam } from './vocabulary';

// Finds the data rows of a text that has no header row.

/** Starts with one or two digits that are not part of a date or a height. */
const SHORT_NUMBER = /^\W*\d\d?(?![./:-]?0*[1-9]|\d)/;

const listNumbers = ({ cells }: TableRow) => parsePlayerLine(cells).numbers;

function isRosterTitle(row: TableRow, index: number, rows: TableRow[]) {
  if (mentionsList(row.text) || mentionsTeam(row.cells[0] ?? '')) return true;
  if (listNumbers(row).every((number) => /\d{4}/.test(number))) return true;
  // "Harbour City 2" is a title, unless the players below are written that way too.
  if (countValues(row) > 1 || !/^[^\d#]+ \d+$/.test(row.cells[0] ?? '')) return false;
  const below = rows.slice(index + 1).filter((other) => listNumbers(other).length > 0);
  return (
    below.length > 1 && below.every((other) => /^\W*\d/.test(other.text) || hasIntegerCell(other))
  );
}

/** The rows are aligned if most have a name and a number, and the number is always in one column. */
export function parseRosterList(text: string) {
  const rows = parseRows(text).filter((row) => !isTotalRow(row));
  const startIndex = rows.findIndex((row, index) => !isRosterTitle(row, index, rows));
  const dataRows = rows.slice(Math.max(0, startIndex));
  const playerRows = dataRows.filter((row) => listNumbers(row).length && row.cells.some(isName));
  const numberIndex = playerRows[0]?.cells.findIndex((cell) => SHORT_NUMBER.test(cell)) ?? 0;
  const hasNumberColumn = playerRows.every((row) => NUMBER_ONLY.test(row.cells[numberIndex] ?? ''));
  return { dataRows, isAligned: hasNumberColumn && playerRows.length > dataRows.length / 2 };
}

const ORDINAL = /^#?(\d{1,3})(?:\s?[.):,;\-–]\s?|\s|$)/;

/** Evidence that commas are delimiters. In a pair's name a space follows: "Berg, Holm". */
const CSV_COMMA = /,[^\s,]/;

/** A comma before a phone number or an e-mail address, which must not become part of a name. */
const CONTACT_COMMA = /, ?(?:[+(]?\d[\d ()./-]{6}|[^\s,]+@)/;

const getOrdinal = (row?: TableRow) => Number(ORDINAL.exec(row?.text ?? '')?.[1]);

/** Returns the first row of a numbered list. A number in no sequence is part of a name: 1. FC Köln. */
function findFirstNumberedRow(rows: TableRow[]) {
  const numbered = rows.filter(({ text }) => ORDINAL.test(text));
  const steps = rows.filter((row, index) => getOrdinal(row) === getOrdinal(rows[index - 1]) + 1);
  const isList = getOrdinal(numbered[0]) === 1 || numbered.length > Math.max(2, rows.length / 2);
  return isList && steps.length >= Math.max(1, (numbered.length - 1) / 2) ? numbered[0] : undefined;
}

/** "Teams", or "Harbour Open 2027" with a blank line between it and a list without blank lines. */
function isEntryTitle({ line, text }: TableRow, index: number, rows: TableRow[]) {
  const [secondLine = 0, thirdLine] = rows.slice(1, 3).map((row) => row.line);
  const isSeparated = secondLine > line + 1 && thirdLine === secondLine + 1;
  const isTitle = mentionsList(text) || (isSeparated && /\b20[2-9]\d\b/.test(text));
  return isListHeading(text) || (index === 0 && rows.length > 1 && isTitle);
}

export function parseEntryList(text: string) {
  const csvRows = parseRows(text);
  const isCsv = csvRows.filter((row) => CSV_COMMA.test(row.text)).length >= csvRows.length / 2;
  const otherDelimiters = DELIMITERS.filter((delimiter) => delimiter !== ',');
  const rows = parseRows(text, otherDelimiters).map((row, index) =>
    isCsv || CONTACT_COMMA.test(row.text) ? (csvRows[index] ?? row) : row,
  );
  const firstNumbered = findFirstNumberedRow(rows);
  const startLine = firstNumbered?.line ?? (rows.slice(0, 3).findLast(isEntryTitle)?.line ?? 0) + 1;
  const prefix = firstNumbered ? ORDINAL : BULLET;
  const dataRows = rows
    .filter((row) => row.line >= startLine && !row.text.endsWith(':'))
    .map(({ cells: [first = '', ...rest], ...row }) => ({
      ...row,
      cells: [first.replace(prefix, '').replace(/[\s,]+$/, ''), ...rest],
    }));
  return { dataRows, isAligned: true };
}
