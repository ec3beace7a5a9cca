import { MAX_NAME_LENGTH } from '@/core/schemas/common';
import { shirtNumberSchema, type Player } from '@/core/schemas/team';
import { BULLET, OTHER_DATA, type Omission } from './pastedLines';
import { isCaptain, isLibero, isPosition } from './vocabulary';

export type PastedPlayer = Omit<Player, 'id'>;

const SIGN = String.raw`(?:#|№|\bn(?:[°º]|[or]\.?))\s?`;
const NUMBER = String.raw`[([]?(${SIGN})?(-?\d+(?:[.,]\d+)?)[)\]]?`;
// Neither takes a piece of a date or a time.
const NUMBER_FIRST = new RegExp(String.raw`^${NUMBER}(?![.:/-]\d)(?:[\s.:)=/\-–—]+|$)`, 'i');
const NUMBER_LAST = new RegExp(String.raw`(?:^|(?!(?<=\d)[:-]\d)[\s:\-–—]{1,3})${NUMBER}\.?$`, 'i');

const LEADING_EMOJI = /^[\u25A0-\u27BF\u{1F300}-\u{1FAFF}]\uFE0F?/u;

/** Where a role or position stands beside a name: (L), - setter, Captain: …, L3 … */
const MARKS = [
  /[([]([^()[\]]+)[)\]]/g,
  /\s[-–—/]\s([^-–—/]+)$/g,
  /^([^:]+):/g,
  /^(L)(?=\d+\s)/g,
  /\s(\S{6,})$/g,
  // After one name a lone letter is more likely an initial: Anna L.
  /(?<=\D\s\S{1,30})\s([LC])$/g,
];

/** One mark can hold several: C/L, (setter, captain). */
const partsOf = (mark: string) => mark.split(/[,/+&()]/).filter((part) => part.trim());

export function isMark(text: string) {
  const parts = partsOf(text);
  return (
    parts.length > 0 && parts.every((part) => isLibero(part) || isCaptain(part) || isPosition(part))
  );
}

/** A player has one role, and the rules need to know a libero more than a captain. */
function roleOf(marks: string[]) {
  const roles = marks.flatMap(partsOf);
  if (roles.some(isLibero)) return 'libero';
  return roles.some(isCaptain) ? 'captain' : 'player';
}

/** Moves the roles and positions in a cell to `marks`, and returns the rest. */
const takeMarks = (cell: string, marks: string[]) =>
  MARKS.reduce(
    (text, pattern) =>
      text
        .replace(pattern, (whole, inner: string) =>
          isMark(inner) && marks.push(inner) ? ' ' : whole,
        )
        .trim(),
    cell.replace('©', '(C)'),
  );

function checked(digits: string | undefined, names: string[], marks: string[]) {
  if (digits === undefined) return 'noNumber';
  const number = shirtNumberSchema.safeParse(Number(digits.replace(',', '.'))).data;
  if (number === undefined) return 'badNumber';
  const name = names.join(' ').replace(/\s+/g, ' ').trim();
  return name.length > MAX_NAME_LENGTH
    ? 'longName'
    : ({ number, name, role: roleOf(marks) } as const);
}

/** A row of a table whose header has said which cell is which. */
export function playerInColumns(
  number: string,
  names: string[],
  roles: string[],
): PastedPlayer | Omission {
  const marks = [...roles];
  const numberText = takeMarks(number, marks);
  const [whole = '', , digits] = NUMBER_FIRST.exec(numberText) ?? [];
  if (whole !== numberText) return 'badNumber';
  return checked(
    digits,
    names.map((cell) => takeMarks(cell, marks)),
    marks,
  );
}

/** A line with no header to go by: each part is told by its look. */
export function playerInCells(cells: string[]): PastedPlayer | Omission {
  const marks = cells.filter(isMark);
  const numbers: { signed: boolean; digits: string }[] = [];
  const takeNumber = (_: string, sign: string | undefined, digits: string) => {
    numbers.push({ signed: !!sign, digits });
    return '';
  };
  const names = cells
    .filter((cell) => !isMark(cell) && !OTHER_DATA.test(cell))
    .map((cell) => takeMarks(cell.replace(BULLET, '').replace(LEADING_EMOJI, ''), marks))
    .map((cell) => cell.replace(NUMBER_FIRST, takeNumber).replace(NUMBER_FIRST, takeNumber))
    .map((cell) => takeMarks(cell.replace(NUMBER_LAST, takeNumber), marks));

  // Beside a list's own numbering "#7" is the shirt, and a height or a year cannot be one.
  const [shirt, rival] =
    [
      numbers.filter(({ signed }) => signed),
      numbers.filter(({ digits }) => parseInt(digits) < 100),
    ].find((likely) => likely.length) ?? numbers.slice(0, 1);
  // "7 Anna 12 Mia" is two players on one line.
  const runsOn = shirt && names.some((name) => /\s#?\d\d?\s/.test(name));
  return rival || runsOn ? 'twoNumbers' : checked(shirt?.digits, names, marks);
}
