import { isCaptain, isLibero, isPosition } from './vocabulary';

/** A player's fields before validation. `tags` are the roles and positions found. */
export type RawPlayer = { numbers: string[]; name: string; tags: string[]; licence: string };

const SIGN = String.raw`(?:#|№|\bn(?:[°º]|[or]\.?))\s?`;
const NUMBER = String.raw`[([]?((?:${SIGN})?-?\d+(?:[.,]\d+)?)[)\]]?`;

export const NUMBER_SIGN = new RegExp(SIGN, 'i');
export const NUMBER_ONLY = new RegExp(String.raw`^${NUMBER}\.?$`, 'i');
// Neither matches part of a date or a time.
const NUMBER_FIRST = new RegExp(String.raw`^${NUMBER}(?![.:/-]\d)(?:[\s.:)=/\-–—]+|$)`, 'i');
const NUMBER_LAST = new RegExp(String.raw`^(.*?\D)[\s:\-–—]{1,3}${NUMBER}\.?$`, 'i');

export const BULLET = /^(?:[•·*]|[-–—](?!\d))\s?/;
const LEADING_EMOJI = /^[\u25A0-\u27BF\u{1F300}-\u{1FAFF}]\uFE0F?/u;

/** A tag outside brackets: "Anna - setter", "Captain: Anna", "L3 Anna", "Anna libero". */
const TAG_PATTERNS = [/\s[-–—/]\s([^-–—/]+)$/, /^([^:]+):/, /^(L)(?=\d+\b)/, /\s(\S{6,})$/];

export const splitTags = (text: string) => text.split(/[,/+&()]/).filter((tag) => tag.trim());

export function isTagList(text: string) {
  const tags = splitTags(text);
  return tags.length > 0 && tags.every((tag) => isLibero(tag) || isCaptain(tag) || isPosition(tag));
}

/** Digits alone are not enough, since they could be a phone number. */
export const isLicence = (cell: string) => /^[A-Z]{1,4}[-/]?\d{4}[\dA-Z/-]*$/.test(cell);

export const isName = (cell: string) =>
  /\p{L}/u.test(cell) && !/\S@|\d:\d\d/.test(cell) && !isLicence(cell) && !isTagList(cell);

/** Words with a capital, but not an abbreviation such as "XL" or "GER". */
export const isLastName = (cell: string) =>
  /^[\p{L}'’ -]+$/u.test(cell) && /\p{Lu}/u.test(cell) && !/^[A-Z]{1,3}$/.test(cell);

/** Separates tags from the rest of `cell`. Brackets are kept only around a nickname or a number. */
export function extractTags(cell: string) {
  const tags: string[] = [];
  const moveToTags = (content: string) => {
    tags.push(...splitTags(content));
    return ' ';
  };
  let text = cell
    .replace('©', '(C)')
    // After a single name the letter is an initial: Anna L.
    .replace(/(\D\s\S+)\s([LC])$/, '$1 ($2)')
    .replace(/[([]([^()[\]]+)[)\]]/g, (match, content: string) => {
      const isDetail = isTagList(content) || (/[,\d]/.test(content) && !NUMBER_ONLY.test(content));
      return isDetail ? moveToTags(content) : match;
    });
  for (const pattern of TAG_PATTERNS) {
    text = text
      .trim()
      .replace(pattern, (match, tag: string) => (isTagList(tag) ? moveToTags(tag) : match));
  }
  return { text: text.replace(/\s+/g, ' ').trim(), tags };
}

/** Separates the numbers before and after a name: "1. #7 Anna", "Anna 7". */
function extractNumbers(text: string) {
  const numbers: string[] = [];
  const moveToNumbers = (_: string, number: string) => {
    numbers.push(number);
    return '';
  };
  const rest = text.replace(NUMBER_FIRST, moveToNumbers).replace(NUMBER_FIRST, moveToNumbers);
  const [, name = rest, lastNumber] = NUMBER_LAST.exec(rest) ?? [];
  return { name, numbers: lastNumber ? [...numbers, lastNumber] : numbers };
}

/** Parses a typed line that is not part of a table. Text after the name is ignored. */
export function parsePlayerLine(cells: string[]): RawPlayer {
  const numbers: string[] = [];
  const names: string[] = [];
  const tags = cells.filter(isTagList).flatMap(splitTags);
  for (const cell of cells.filter((text) => !isTagList(text) && !isLicence(text))) {
    const outer = extractTags(cell.replace(BULLET, '').replace(LEADING_EMOJI, ''));
    const numbered = extractNumbers(outer.text);
    const inner = extractTags(numbered.name);
    numbers.push(...numbered.numbers);
    tags.push(...outer.tags, ...inner.tags);
    if (isName(inner.text)) names.push(inner.text);
  }
  const [first = '', second = ''] = names;
  const name = !first.includes(' ') && isLastName(second) ? `${first} ${second}` : first;

  // "#7" outranks a list's own numbering, and a number below 100 outranks a height or a year.
  const candidates = [
    numbers.filter((number) => NUMBER_SIGN.test(number)),
    numbers.filter((number) => parseInt(number) < 100),
    numbers.slice(0, 1),
  ].find((group) => group.length > 0);
  // "7 Anna 12 Mia" is two players on one line.
  const numbersInName = name.match(/\s#?\d\d?\s/g) ?? [];
  return {
    numbers: candidates ? [...candidates, ...numbersInName] : [],
    name,
    tags,
    licence: cells.find(isLicence) ?? '',
  };
}
