import Papa from 'papaparse';

export const MAX_PASTE_LENGTH = 20_000;

export type PastedLine = { line: number; raw: string; text: string; cells: string[] };

/** Why a line gave no player or team. A heading is no fault, but is still named. */
export type Omission =
  | 'heading'
  | 'noNumber'
  | 'twoNumbers'
  | 'badNumber'
  | 'numberTaken'
  | 'noName'
  | 'longName'
  | 'nameTaken'
  | 'rosterFull';

export type Pasted<Item> = {
  items: Item[];
  leftOut: { line: number; text: string; reason: Omission }[];
  /** The text is past MAX_PASTE_LENGTH, and none of it was read. */
  tooLong: boolean;
};

/** Control codes, the marks that messengers slip in, and halves of surrogate pairs. */
const INVISIBLE =
  /[\0-\b\x0E-\x1F\x7F\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uD800-\uDFFF]/gu;

/** A line and its end. A spreadsheet's quoted cell may hold line breaks. */
const LINE = /(?:(?:^|[\t;,])"(?:[^"]|"")*"(?=[\t;,]|$)|.)*\n/gm;

const BOLD = /(\*\*?)([^\s*][^*\r\n]*)\1/g;

export const BULLET = /^(?:[•·*]|[-–—](?!\d))\s?/;

/** An e-mail address, a date, a telephone number or a height. */
export const OTHER_DATA =
  /^[^\s@]+@\S+$|^\+?\d[\d\s()./-]{5,}$|^\d[.,](?!0+$)\d+\s?m?$|^\d+\s?(?:cm|kg)$/i;

const tidy = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Each line has its own separator, since a message is seldom typed the same way throughout. */
export function cellsOf(text: string, separators: string[]) {
  const unquoted = text.replace(/"[^"]*"|\([^()]*\)/g, '');
  const delimiter = separators.find((separator) => unquoted.includes(separator)) ?? '\t';
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // A quote that does not wrap its cell is part of a name: "Kiki" Berg.
  return (errors.length ? text.split(delimiter) : data.flat()).map(tidy);
}

/** The lines that say something, numbered as they were pasted. */
function linesOf(pasted: string, separators: string[]) {
  const clean = pasted
    .normalize('NFC')
    .replace(/[０-９]/g, (digit) => digit.normalize('NFKC'))
    .replace(/\uFE0F?\u20E3/g, '') // A digit in a keycap is a digit.
    .replace(INVISIBLE, '')
    .replace(BOLD, '$2')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
  const lines: PastedLine[] = [];
  let line = 1;
  for (const text of `${clean}\n`.match(LINE) ?? []) {
    if (/[\p{L}\p{N}\p{So}]/u.test(text)) {
      const raw = text.slice(0, -1);
      lines.push({ line, raw, text: tidy(raw), cells: cellsOf(raw, separators) });
    }
    line += text.split('\n').length - 1;
  }
  return lines;
}

/** Turns every line of a paste into an item or a reason, so that none goes missing unseen. */
export function readPaste<Item extends object>(
  text: string,
  separators: string[],
  readerFor: (lines: PastedLine[]) => (line: PastedLine, earlier: Item[]) => Item | Omission,
): Pasted<Item> {
  const pasted: Pasted<Item> = { items: [], leftOut: [], tooLong: text.length > MAX_PASTE_LENGTH };
  const lines = pasted.tooLong ? [] : linesOf(text, separators);
  const read = readerFor(lines);
  for (const line of lines) {
    const found = read(line, pasted.items);
    if (typeof found === 'object') pasted.items.push(found);
    else pasted.leftOut.push({ line: line.line, text: line.text, reason: found });
  }
  return pasted;
}
