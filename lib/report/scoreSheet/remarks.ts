import { html } from '../html';
import { renderBox, renderTitle, TITLE_HEIGHT } from './cells';
import { SHEET_SIZE, type Block, type SheetContext } from './context';
import { BODY_HEIGHT, splitIntoChunks } from './pagination';
import { wrapText } from './textLayout';

const FONT_SIZES = { regular: 9, small: 7 };
const LINE_SPACING = 1.2;
const PADDING = { width: 6, height: 4 };

type Size = { width: number; height: number };

const countLines = (height: number, fontSize: number) =>
  Math.floor((height - TITLE_HEIGHT - PADDING.height) / (fontSize * LINE_SPACING));

const wrapRemarks = (texts: readonly string[], width: number, fontSize: number) =>
  texts.flatMap((text) => wrapText(text, width - PADDING.width, fontSize));

function renderLines(title: string, lines: string[], { width, height }: Size, fontSize: number) {
  const size = `width:${width}px;height:${height - TITLE_HEIGHT}px`;
  const style = `${size};font-size:${fontSize}px;line-height:${LINE_SPACING}`;
  const text = lines.join('\n');
  return renderBox(
    'remarks',
    renderTitle(width, title),
    html`<pre class="lines" style="${style}">${text}</pre>`,
  );
}

function createOverflowBlocks({ t }: SheetContext, texts: readonly string[]): Block[] {
  const { width } = SHEET_SIZE;
  const fontSize = FONT_SIZES.regular;
  const title = t('scoreSheet.continued', { title: t('scoreSheet.remarks') });
  const allLines = wrapRemarks(texts, width, fontSize);
  return splitIntoChunks(allLines, countLines(BODY_HEIGHT, fontSize)).map((lines) => {
    const textHeight = Math.ceil(lines.length * fontSize * LINE_SPACING);
    const height = TITLE_HEIGHT + PADDING.height + textHeight;
    return { height, content: renderLines(title, lines, { width, height }, fontSize) };
  });
}

/** Fills a box of `size` with whole remarks, and returns the rest as blocks for further pages. */
export function layOutRemarks(context: SheetContext, texts: readonly string[], size: Size) {
  const { t } = context;
  const fitsBox = (candidates: readonly string[], fontSize: number) =>
    wrapRemarks(candidates, size.width, fontSize).length <= countLines(size.height, fontSize);
  const fontSize = fitsBox(texts, FONT_SIZES.regular) ? FONT_SIZES.regular : FONT_SIZES.small;
  const renderTexts = (shown: readonly string[]) =>
    renderLines(t('scoreSheet.remarks'), wrapRemarks(shown, size.width, fontSize), size, fontSize);
  if (fitsBox(texts, fontSize)) return { box: renderTexts(texts), overflow: [] };

  const truncateTexts = (count: number) => [...texts.slice(0, count), t('scoreSheet.seeFurther')];
  let shownCount = 0;
  while (fitsBox(truncateTexts(shownCount + 1), fontSize)) shownCount++;
  return {
    box: renderTexts(truncateTexts(shownCount)),
    overflow: createOverflowBlocks(context, texts.slice(shownCount)),
  };
}
