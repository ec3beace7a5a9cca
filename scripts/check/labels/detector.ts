/** Runs in the page. `findLabelFaults` bundles and injects it. */

export interface LabelFault {
  /** `truncated` ends in an ellipsis, `clipped` leaves its box, and `broken` splits a word. */
  kind: 'truncated' | 'clipped' | 'broken' | 'wider than its field';
  /** The whole text of the element or field. */
  text: string;
  /** The words of `text` that have the fault, with their widths in pixels. */
  words: { word: string; width: number }[];
}

type MeasuredWord = { word: string; rects: DOMRect[] };
type Bounds = Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'>;

const TOLERANCE_PX = 1;
/** A glyph box includes the font's leading, so this share of its height may overflow at each edge. */
const LEADING_RATIO = 0.2;
export const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const SOFT_HYPHEN = '\u00AD';
const NON_TEXT_INPUT_TYPES = ['checkbox', 'radio', 'file'];

const isScrollable = (overflow: string) => overflow === 'auto' || overflow === 'scroll';

/**
 * The intersection of the window and the boxes of `element` and its ancestors. It counts boxes that
 * do not clip too: text that overflows one overlaps its neighbours, and Android clips it. On an
 * axis that scrolls, the boxes from the scroll container outwards do not count.
 */
function getAvailableBounds(element: Element): Bounds {
  const bounds = { left: -Infinity, right: Infinity, top: -Infinity, bottom: Infinity };
  let scrollsX = false;
  let scrollsY = false;
  let isOutOfFlow = false;
  for (let box: Element | null = element; box; box = box.parentElement) {
    const { overflowX, overflowY, position, display } = getComputedStyle(box);
    if (display === 'contents' || display === 'inline') continue;
    scrollsX ||= isScrollable(overflowX);
    scrollsY ||= isScrollable(overflowY);
    const rect = box.getBoundingClientRect();
    if (!scrollsX && !(isOutOfFlow && overflowX === 'visible')) {
      bounds.left = Math.max(bounds.left, rect.left);
      bounds.right = Math.min(bounds.right, rect.right);
    }
    if (!scrollsY && !(isOutOfFlow && overflowY === 'visible')) {
      bounds.top = Math.max(bounds.top, rect.top);
      bounds.bottom = Math.min(bounds.bottom, rect.bottom);
    }
    if (position === 'fixed') break;
    isOutOfFlow ||= position === 'absolute';
  }
  if (scrollsX) return bounds;
  return { ...bounds, left: Math.max(bounds.left, 0), right: Math.min(bounds.right, innerWidth) };
}

function isInside(rect: DOMRect, bounds: Bounds) {
  const leading = rect.height * LEADING_RATIO;
  return (
    rect.left >= bounds.left - TOLERANCE_PX &&
    rect.right <= bounds.right + TOLERANCE_PX &&
    rect.top >= bounds.top - leading &&
    rect.bottom <= bounds.bottom + leading
  );
}

/** The words of the text nodes directly in `element`, each with one rectangle a line. */
function measureWords(element: Element): MeasuredWord[] {
  const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
  return textNodes.flatMap((node) =>
    [...node.data.matchAll(WORD)].map(({ 0: word, index }) => {
      const range = new Range();
      // Chromium adds the hyphen of the previous line to a range that starts after a soft hyphen.
      range.setStart(node, node.data[index - 1] === SOFT_HYPHEN ? index + 1 : index);
      range.setEnd(node, index + word.length);
      return { word, rects: [...range.getClientRects()].filter(({ width }) => width > 0) };
    }),
  );
}

const isOnSeveralLines = ({ rects }: MeasuredWord) =>
  new Set(rects.map(({ top }) => Math.round(top))).size > 1;

function hasEllipsis(element: Element) {
  const { display, textOverflow, webkitLineClamp } = getComputedStyle(element);
  if (display === 'inline' && element.parentElement) return hasEllipsis(element.parentElement);
  return textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
}

function findTextFaults(element: Element): LabelFault[] {
  const words = measureWords(element);
  if (words.length === 0) return [];
  const bounds = getAvailableBounds(element);
  const createFault = (kind: LabelFault['kind'], hasFault: (word: MeasuredWord) => boolean) => ({
    kind,
    text: element.textContent,
    words: words.filter(hasFault).map(({ word, rects }) => ({
      word,
      width: rects.reduce((sum, { width }) => sum + width, 0),
    })),
  });
  return [
    createFault(hasEllipsis(element) ? 'truncated' : 'clipped', ({ rects }) =>
      rects.some((rect) => !isInside(rect, bounds)),
    ),
    createFault('broken', isOnSeveralLines),
  ];
}

/** Text in an `input` has no client rectangles, so a canvas measures it. */
function findInputFaults(input: HTMLInputElement): LabelFault[] {
  const text = input.value || input.placeholder;
  const context = new OffscreenCanvas(1, 1).getContext('2d');
  if (!text || !context || NON_TEXT_INPUT_TYPES.includes(input.type)) return [];
  const style = getComputedStyle(input);
  context.font = `${style.fontSize} ${style.fontFamily}`;
  const width = input.clientWidth - parseFloat(style.paddingLeft) - parseFloat(style.paddingRight);
  const height =
    input.clientHeight - parseFloat(style.paddingTop) - parseFloat(style.paddingBottom);
  const textWidth = context.measureText(text).width;
  const words = [{ word: text, width: textWidth }];
  const isClipped =
    parseFloat(style.fontSize) > height ||
    !isInside(input.getBoundingClientRect(), getAvailableBounds(input));
  if (isClipped) return [{ kind: 'clipped', text, words }];
  return textWidth > width + TOLERANCE_PX ? [{ kind: 'wider than its field', text, words }] : [];
}

/** Text that only screen readers get is clipped to a box that is at most one pixel high. */
function isVisuallyHidden(element: Element | null): boolean {
  if (!element) return false;
  const isCollapsed =
    element instanceof HTMLElement &&
    element.offsetHeight <= 1 &&
    getComputedStyle(element).overflowY === 'hidden';
  return isCollapsed || isVisuallyHidden(element.parentElement);
}

/** Checks the topmost dialog, or else the whole page. */
export function detectFaults(): LabelFault[] {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  return [...root.querySelectorAll('*')]
    .filter((element) =>
      element.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
    )
    .flatMap((element) => {
      const faults =
        element instanceof HTMLInputElement ? findInputFaults(element) : findTextFaults(element);
      return faults.filter(({ words }) => words.length > 0 && !isVisuallyHidden(element));
    });
}
