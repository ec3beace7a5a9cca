/**
 * A document runs no script and a phone has no canvas, so text is fitted to its box by estimate.
 * The widths, in ems, are upper bounds for Helvetica, Arial and Roboto.
 */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[ .,:;'!|/ijlıłftIİ]/u, 0.31],
  [/[-()r·]/u, 0.36],
  [/[MWЖМФШЩЫЮÆŒ@%—]/u, 1.02],
  [/[mwжмфшщыюæœ]/u, 0.85],
  [/\p{Lu}|&/u, 0.76],
  [/[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\p{N}\p{P}\p{Sm}]/u, 0.58],
];
const WIDEST_CHARACTER = 1.3;
const BOLD_WIDTH_FACTOR = 1.07;
const MIN_FONT_SIZE = 3;
const FONT_SIZE_STEP = 0.25;

export const LINE_HEIGHT = 1.05;

const widthCache: Record<string, number> = {};

const estimateCharacterWidth = (character: string) =>
  (widthCache[character] ??=
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST_CHARACTER);

const estimateWidth = (text: string) =>
  [...text].reduce((sum, character) => sum + estimateCharacterWidth(character), 0);

/** Breaks after a space or hyphen, and inside a word only if it is wider than `maxEms`. */
function wrapParagraph(paragraph: string, maxEms: number): string[] {
  const lines: string[] = [];
  let line = '';
  const append = (piece: string) => {
    if (line && estimateWidth((line + piece).trimEnd()) > maxEms) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  };
  for (const word of paragraph.match(/[^ -]+[ -]*|[ -]+/g) ?? []) {
    append(word);
    if (estimateWidth(word.trimEnd()) <= maxEms) continue;
    line = '';
    [...word].forEach(append);
  }
  return [...lines, line.trimEnd()];
}

/** Splits `text` into lines of at most `width` pixels. */
export const wrapText = (text: string, width: number, fontSize: number) =>
  text.split(/\s*\n\s*/).flatMap((paragraph) => wrapParagraph(paragraph, width / fontSize));

type TextBox = { width: number; height: number; maxFontSize: number; isBold?: boolean };

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits the box when wrapped. */
export function fitFontSize(text: string, { width, height, maxFontSize, isBold }: TextBox) {
  const usableWidth = isBold ? width / BOLD_WIDTH_FACTOR : width;
  const widestWord = Math.max(...text.split(/\s/).map(estimateWidth));
  // Shrinking by up to 40% is preferred to breaking a word.
  const unbrokenSize = Math.floor(usableWidth / widestWord / FONT_SIZE_STEP) * FONT_SIZE_STEP;
  let size = unbrokenSize >= maxFontSize * 0.6 ? Math.min(maxFontSize, unbrokenSize) : maxFontSize;
  const isTooTall = () => wrapText(text, usableWidth, size).length * size * LINE_HEIGHT > height;
  while (size > MIN_FONT_SIZE && isTooTall()) size -= FONT_SIZE_STEP;
  return size;
}
