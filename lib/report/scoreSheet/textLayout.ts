import { estimateWidth, wrapParagraph } from '@/core/text/textLayout';

export const BOLD_WIDTH_FACTOR = 1.07;
const MIN_FONT_SIZE = 3;
const FONT_SIZE_STEP = 0.25;

export const LINE_HEIGHT = 1.05;

/** Splits `text` into lines of at most `width` pixels. */
export const wrapText = (text: string, width: number, fontSize: number) =>
  text
    .split(/\s*\n\s*/)
    .flatMap((paragraph) => wrapParagraph(paragraph, width / fontSize, 'print'));

type TextBox = { width: number; height: number; maxFontSize: number; isBold?: boolean };

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits the box when wrapped. */
export function fitFontSize(text: string, { width, height, maxFontSize, isBold }: TextBox) {
  const usableWidth = isBold ? width / BOLD_WIDTH_FACTOR : width;
  const widestWord = Math.max(...text.split(/\s/).map((word) => estimateWidth(word, 'print')));
  // Shrinking by up to 40% is preferred to breaking a word.
  const unbrokenSize = Math.floor(usableWidth / widestWord / FONT_SIZE_STEP) * FONT_SIZE_STEP;
  let size = unbrokenSize >= maxFontSize * 0.6 ? Math.min(maxFontSize, unbrokenSize) : maxFontSize;
  const isTooTall = () => wrapText(text, usableWidth, size).length * size * LINE_HEIGHT > height;
  while (size > MIN_FONT_SIZE && isTooTall()) size -= FONT_SIZE_STEP;
  return size;
}
