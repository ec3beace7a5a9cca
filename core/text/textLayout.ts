/**
 * Estimates the size of text without laying it out: a phone has no canvas, a document runs no
 * script, and measuring would render a list twice. All widths are in ems.
 */

type WidthTable = [pattern: RegExp, width: number][];

/** Upper bounds of the advance widths. The first pattern that matches a character applies. */
const WIDTH_TABLES = {
  /** Inter 400 and 600. */
  body: [
    [/[ ijlıłI]/, 0.28],
    [/[.,:;·'’!]/, 0.33],
    [/[tfr|/()]/, 0.39],
    [/[-–_гтзsº°"]/, 0.54],
    [/[akxzcevyавкхьяелсучэFJLГ]/, 0.59],
    [/[BPRSZБВРЬЯTТУßдъ&+#\d]/, 0.66],
    [/[MWmÆŒæœМЖШЩЫЮ—…@%]/, 1],
    [/[wжмшщыюДФЪ]/, 0.86],
    [/[A-ZА-ЯØĐŁф]/, 0.76],
    [/[a-zа-яøđ«»]/, 0.63],
  ],
  /** Roboto Condensed 800 italic, which is always set in capitals. */
  display: [
    [/[ '’,!|]/, 0.25],
    [/[iı:;.·/()"]/i, 0.31],
    [/[-º°_]/, 0.39],
    [/[efjlłгея+«»\d]/i, 0.5],
    [/[bcdkprstuxyzбвзкрстухьэ#–]/i, 0.555],
    [/[mwмфы@]/i, 0.75],
    [/[æœжшщю№]/i, 0.87],
    [/ß/, 1.11],
    [/[дцъ—…%]/i, 0.67],
    [/[a-zа-яøđ&]/i, 0.6],
  ],
  /** Helvetica, Arial and Roboto. */
  print: [
    [/[ .,:;'!|/ijlıłftIİ]/u, 0.31],
    [/[-()r·]/u, 0.36],
    [/[MWЖМФШЩЫЮÆŒ@%—]/u, 1.02],
    [/[mwжмфшщыюæœ]/u, 0.85],
    [/\p{Lu}|&/u, 0.76],
    [/[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\p{N}\p{P}\p{Sm}]/u, 0.58],
  ],
} satisfies Record<string, WidthTable>;

const UNKNOWN_CHARACTER_WIDTH = 1.3;

export type Typeface = keyof typeof WIDTH_TABLES;

export interface TextBox {
  typeface: Typeface;
  width: number;
  lineCount: number;
}

const widthCaches: Record<Typeface, Record<string, number>> = { body: {}, display: {}, print: {} };

function lookUpWidth(character: string, typeface: Typeface) {
  // An accented letter is as wide as its base letter.
  const [base = character] = character.normalize('NFD');
  const entry = WIDTH_TABLES[typeface].find(([pattern]) => pattern.test(base));
  return entry?.[1] ?? UNKNOWN_CHARACTER_WIDTH;
}

export function estimateWidth(text: string, typeface: Typeface) {
  const cache = widthCaches[typeface];
  let width = 0;
  for (const character of text) width += cache[character] ??= lookUpWidth(character, typeface);
  return width;
}

/** Splits `text` where a line may break: after spaces and hyphens. */
const splitAtBreaks = (text: string) => text.match(/[^ \n-]+[ \n-]*|[ \n-]+/g) ?? [];

export const estimateWidestWord = (text: string, typeface: Typeface) =>
  Math.max(0, ...splitAtBreaks(text).map((word) => estimateWidth(word.trimEnd(), typeface)));

/** Breaks after a space or hyphen, and inside a word only if it is wider than `width`. */
export function wrapParagraph(paragraph: string, width: number, typeface: Typeface): string[] {
  const lines: string[] = [];
  let line = '';
  const append = (piece: string) => {
    if (line && estimateWidth((line + piece).trimEnd(), typeface) > width) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  };
  for (const word of splitAtBreaks(paragraph)) {
    append(word);
    if (estimateWidth(word.trimEnd(), typeface) <= width) continue;
    line = '';
    [...word].forEach(append);
  }
  return [...lines, line.trimEnd()];
}

/** Whether `text` fits in `lineCount` lines without a break inside a word. */
export const fitsBox = (text: string, { typeface, width, lineCount }: TextBox) =>
  estimateWidth(text, typeface) <= width ||
  (lineCount > 1 &&
    estimateWidestWord(text, typeface) <= width &&
    wrapParagraph(text, width, typeface).length <= lineCount);

const FONT_SIZE_STEP_RATIO = 0.97;

/** Returns the largest font size from `max` down to `min` at which `text` fits. `box.width` has their unit. */
export function findFontSize(
  text: string,
  box: TextBox,
  { min, max }: { min: number; max: number },
) {
  let size = max;
  while (size > min && !fitsBox(text, { ...box, width: box.width / size }))
    size *= FONT_SIZE_STEP_RATIO;
  return Math.max(min, size);
}
