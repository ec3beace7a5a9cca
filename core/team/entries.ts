import { err, ok } from '@/core/result';
import { MAX_NAME_LENGTH } from '@/core/schemas/common';
import { guessEntryColumns } from './columnGuess';
import { fold } from './fold';
import { parseEntryList } from './lists';
import { getCellText, parseTable, readRows, type Table } from './table';
import { isClubHeading, isNameHeading, isTeamHeading } from './vocabulary';

export const ENTRY_FIELDS = [
  'team',
  'player1',
  'lastName1',
  'player2',
  'lastName2',
  'division',
  'seedingPoints',
] as const;

export type EntryField = (typeof ENTRY_FIELDS)[number];

export type ImportedEntry = {
  name: string;
  division?: string;
  seedingPoints?: number;
  /** The names of a pair's two players. */
  players?: string[];
};

export const parseEntryTable = (text: string) =>
  parseTable<EntryField>(text, {
    isHeading: (cell) => isTeamHeading(cell) || isNameHeading(cell) || isClubHeading(cell),
    parseList: parseEntryList,
    guessColumns: guessEntryColumns,
  });

/** A dot or comma that always has exactly three digits after it is a thousands separator. */
const findDecimalSeparator = (cells: string[]) =>
  cells.map((cell) => /([.,])(?:\d{1,2}|\d{4,})(?![\d.,])/.exec(cell)?.[1]).find(Boolean);

/** Returns undefined for a cell that does not start with a digit, such as "n/a" or "WC". */
function parsePoints(cell: string, decimalSeparator?: string) {
  if (!/^\d/.test(cell)) return undefined;
  const parts = decimalSeparator ? cell.split(decimalSeparator) : [cell];
  return parseFloat(parts.map((part) => part.replace(/[\s.,'’]/g, '')).join('.'));
}

/**
 * Returns the entries of `table` that can be added to `existingEntries`, by descending seeding
 * points. Entries without points come last, and ties keep their order. A name may repeat only in
 * different divisions.
 */
export function readEntries(
  table: Table<EntryField>,
  existingEntries: readonly Pick<ImportedEntry, 'name' | 'division'>[] = [],
) {
  const { dataRows, mapping } = table;
  const columnSeparator = findDecimalSeparator(
    dataRows.map((row) => getCellText(row, mapping.seedingPoints)),
  );
  const divisionsByName = new Map<string, string[]>();
  const listDivisions = (name: string) => divisionsByName.get(fold(name)) ?? [];
  const registerName = (name: string, division = '') =>
    divisionsByName.set(fold(name), [...listDivisions(name), fold(division)]);
  for (const { name, division } of existingEntries) registerName(name, division);

  const result = readRows<ImportedEntry>(table, (row) => {
    const playerNames = [
      getCellText(row, mapping.player1, mapping.lastName1),
      getCellText(row, mapping.player2, mapping.lastName2),
    ].filter(Boolean);
    const name = getCellText(row, mapping.team) || playerNames.join(' / ');
    const division = getCellText(row, mapping.division);
    const players = playerNames.length > 0 ? playerNames : name.split(' / ');
    const pointsText = getCellText(row, mapping.seedingPoints);
    const seedingPoints = parsePoints(
      pointsText,
      findDecimalSeparator([pointsText]) ?? columnSeparator,
    );

    if (!name) return err('noName');
    if ([name, division, ...players].some(({ length }) => length > MAX_NAME_LENGTH)) {
      return err('longName');
    }
    if (listDivisions(name).some((other) => !other || !division || other === fold(division))) {
      return err('nameTaken');
    }
    registerName(name, division);
    return ok({
      name,
      ...(division && { division }),
      ...(seedingPoints !== undefined && { seedingPoints }),
      ...(players.length === 2 && { players }),
    });
  });
  result.items.sort((a, b) => (b.seedingPoints ?? -1) - (a.seedingPoints ?? -1));
  return result;
}
