import { estimateWidth, fitsBox, type TextBox } from '@/core/text/textLayout';
import { createAbbreviator } from './createAbbreviator';

const abbreviatorCache = new WeakMap<readonly string[], ReturnType<typeof createAbbreviator>>();

/**
 * Abbreviates `name` until it fits `box`. The result keeps every number and both players of a
 * pair, and no other element of `names` gives the same result in any box. If no such text fits,
 * the narrowest is returned. The work is cached by the identity of `names`.
 */
export function shortenName(name: string, names: readonly string[], box: TextBox): string {
  if (fitsBox(name, box)) return name;
  const listAbbreviations = abbreviatorCache.get(names) ?? createAbbreviator(names);
  abbreviatorCache.set(names, listAbbreviations);

  const [lightestFitting] = listAbbreviations(name, (text) => fitsBox(text, box));
  if (lightestFitting) return lightestFitting;
  const getWidth = (text: string) => estimateWidth(text, box.typeface);
  return [...listAbbreviations(name, (text) => text !== '')].reduce(
    (narrowest, text) => (getWidth(text) < getWidth(narrowest) ? text : narrowest),
    name,
  );
}

/** A text that is too long by itself does not reduce its names to less than this, in ems. */
const MIN_WIDTH_IN_TEXT = 5;

const escapeRegExp = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Applies `shortenName` to the elements of `names` in `text`, until the whole text fits `box`. */
export function shortenNamesInText(text: string, names: readonly string[], box: TextBox) {
  if (names.length === 0 || fitsBox(text, box)) return text;
  // Longest first, because one name can contain another.
  const found = names.filter((name) => text.includes(name)).sort((a, b) => b.length - a.length);
  if (found.length === 0) return text;

  const pattern = new RegExp(found.map(escapeRegExp).join('|'), 'g');
  let width = Math.max(...found.map((name) => estimateWidth(name, box.typeface)));
  let shortened = text;
  while (width > MIN_WIDTH_IN_TEXT && !fitsBox(shortened, box)) {
    width = Math.max(MIN_WIDTH_IN_TEXT, width - 1);
    const nameBox = { ...box, width, lineCount: 1 };
    shortened = text.replace(pattern, (name) => shortenName(name, names, nameBox));
  }
  return shortened;
}
