import { err, ok, type Result } from '@/core/result';
import { MAX_NAME_LENGTH } from '@/core/schemas/common';
import {
  MAX_LICENCE_LENGTH,
  MAX_ROSTER,
  shirtNumberSchema,
  type Player,
} from '@/core/schemas/team';
import { guessRosterColumns } from './columnGuess';
import { parseRosterList } from './lists';
import {
  extractTags,
  NUMBER_ONLY,
  NUMBER_SIGN,
  parsePlayerLine,
  splitTags,
  type RawPlayer,
} from './playerLine';
import type { TableRow } from './rows';
import { getCellText, parseTable, readRows, type SkipReason, type Table } from './table';
import {
  isCaptain,
  isChecked,
  isLibero,
  isNameHeading,
  isNumberHeading,
  isPositionWithCHeading,
} from './vocabulary';

export const ROSTER_FIELDS = [
  'number',
  'name',
  'lastName',
  'role',
  'libero',
  'captain',
  'licence',
] as const;

export type RosterField = (typeof ROSTER_FIELDS)[number];

export type ImportedPlayer = Omit<Player, 'id'>;

/** The Latin or the Cyrillic letter. */
const LETTER_C = /^\s*[cс]\s*$/i;

export const parseRosterTable = (text: string) =>
  parseTable<RosterField>(text, {
    isHeading: (cell) => isNumberHeading(cell) || isNameHeading(cell),
    parseList: parseRosterList,
    guessColumns: guessRosterColumns,
  });

/** Whether C in the role column is a position (centrale), as it is beside P (palleggiatore). */
function hasPositionC({ columns, mapping }: Table<RosterField>) {
  const column = columns.find(({ index }) => index === mapping.role);
  return !!column && (isPositionWithCHeading(column.heading) || column.values.includes('P'));
}

function getRawPlayer(table: Table<RosterField>, row: TableRow): RawPlayer {
  const { header, columns, mapping } = table;
  if (columns.length === 0 || row.cells.length === 1) return parsePlayerLine(row.cells);

  // A typed row may omit cells before its role.
  const roleIndex =
    mapping.role && !header ? Math.min(mapping.role, row.cells.length - 1) : mapping.role;
  const tags = splitTags(getCellText(row, roleIndex)).filter(
    (tag) => !LETTER_C.test(tag) || !hasPositionC(table),
  );
  for (const flag of ['libero', 'captain'] as const) {
    const cell = getCellText(row, mapping[flag]);
    tags.push(...(isChecked(cell) ? [flag] : splitTags(cell)));
  }
  const licence = getCellText(row, mapping.licence);
  const nameText = getCellText(row, mapping.name, mapping.lastName);
  if (mapping.number === undefined) {
    // The name column may include the number: "7 Anna Berg".
    const player = parsePlayerLine([nameText]);
    return { ...player, tags: [...tags, ...player.tags], licence };
  }
  const number = extractTags(getCellText(row, mapping.number));
  const name = extractTags(nameText);
  return {
    numbers: /\d/.test(number.text) ? [number.text] : [],
    name: name.text,
    tags: [...tags, ...number.tags, ...name.tags],
    licence,
  };
}

/** A player has one role. Libero takes precedence, because the match rules depend on it. */
function getRole(tags: string[]) {
  if (tags.some(isLibero)) return 'libero';
  return tags.some(isCaptain) ? 'captain' : 'player';
}

function validatePlayer(raw: RawPlayer): Result<ImportedPlayer, SkipReason> {
  const { numbers, name, tags, licence } = raw;
  if (numbers[0] === undefined) return err('noNumber');
  if (numbers.length > 1) return err('twoNumbers');
  const digits = NUMBER_ONLY.exec(numbers[0])?.[1]?.replace(NUMBER_SIGN, '').replace(',', '.');
  const number = shirtNumberSchema.safeParse(Number(digits));
  if (!number.success) return err('badNumber');
  if (name.length > MAX_NAME_LENGTH) return err('longName');
  if (licence.length > MAX_LICENCE_LENGTH) return err('longLicence');
  return ok({ number: number.data, name, role: getRole(tags), ...(licence && { licence }) });
}

/** Returns the players of `table` that can be added to `existingPlayers`. */
export const readRoster = (
  table: Table<RosterField>,
  existingPlayers: readonly ImportedPlayer[] = [],
) =>
  readRows<ImportedPlayer>(table, (row, previousPlayers) => {
    const result = validatePlayer(getRawPlayer(table, row));
    if (!result.ok) return result;
    const player = result.value;
    const roster = [...existingPlayers, ...previousPlayers];
    if (roster.some(({ number }) => number === player.number)) return err('numberTaken');
    if (roster.length >= MAX_ROSTER) return err('rosterFull');
    const isSecondCaptain =
      player.role === 'captain' && roster.some(({ role }) => role === 'captain');
    return ok(isSecondCaptain ? { ...player, role: 'player' } : player);
  });
