import { html, type Content } from '../html';
import { fitFontSize } from './textLayout';

/** Pixels that a cell's border and padding take from its width and its height. */
const CELL_INSET = { width: 5, height: 1 };
const LABEL_HEIGHT = 9;

export const TITLE_HEIGHT = 12;

/** Each variant is also a CSS class. */
const VARIANTS = {
  title: { maxFontSize: 8.5, isBold: true },
  label: { maxFontSize: 7 },
  caption: { maxFontSize: 7 },
  text: { maxFontSize: 9 },
  strong: { maxFontSize: 11, isBold: true },
  number: { maxFontSize: 10.5, isBold: true },
  score: { maxFontSize: 9 },
};

export type CellVariant = keyof typeof VARIANTS;

type CellText = string | number | false | null | undefined;

export const createRange = (length: number, start = 0) =>
  Array.from({ length }, (_, index) => start + index);

export const renderRow = (...cells: Content[]) => html`<div class="across">${cells}</div>`;

export const renderColumn = (...cells: Content[]) => html`<div>${cells}</div>`;

/** Draws a heavy outline around `content`. `name` identifies the box in the markup. */
export const renderBox = (name: string, ...content: Content[]) =>
  html`<div class="box" data-box="${name}">${content}</div>`;

export const renderCircle = (content: Content) => html`<span class="circle">${content}</span>`;

export const circleIf = (isCircled: boolean | undefined, content: Content) =>
  isCircled ? renderCircle(content) : content;

/** A cell of fixed size whose content is known to fit. */
export const renderCell = (
  width: number,
  height: number,
  variant: CellVariant,
  content?: Content,
) => html`<p class="${variant}" style="width:${width}px;height:${height}px">${content}</p>`;

function renderFittedText(width: number, height: number, variant: CellVariant, text: CellText) {
  if (!text && text !== 0) return null;
  const fontSize = fitFontSize(String(text), {
    ...VARIANTS[variant],
    width: width - CELL_INSET.width,
    height: height - CELL_INSET.height,
  });
  return html`<span style="font-size:${fontSize}px">${text}</span>`;
}

/** A cell of fixed size. Its text wraps and shrinks to fit, and is never cut. */
export const renderText = (width: number, height: number, variant: CellVariant, text?: CellText) =>
  renderCell(width, height, variant, renderFittedText(width, height, variant, text));

/** Like `renderText`, with the text running upwards. */
export function renderVerticalText(
  width: number,
  height: number,
  variant: CellVariant,
  text: string,
) {
  const content = html`<span class="vertical" style="width:${height - CELL_INSET.width}px"
    >${renderFittedText(height, width, variant, text)}</span
  >`;
  return renderCell(width, height, variant, content);
}

export const renderTitle = (width: number, title: string) =>
  renderText(width, TITLE_HEIGHT, 'title', title);

/** A field of fixed size: a small label, and under it the cell that `renderContent` returns. */
export const renderLabelled = (
  width: number,
  height: number,
  label: string,
  renderContent: (contentHeight: number) => Content,
) =>
  renderColumn(
    renderText(width, LABEL_HEIGHT, 'caption', label),
    renderContent(height - LABEL_HEIGHT),
  );

export const renderField = (width: number, height: number, label: string, value?: CellText) =>
  renderLabelled(width, height, label, (valueHeight) =>
    renderText(width, valueHeight, 'strong', value),
  );
