import { fold } from '@/core/team/fold';
import { estimateWidth } from '@/core/text/textLayout';
import { collator } from './intl';
import type { Language } from './translate';

/** A style's `textTransform` follows the device's language, and would turn a Turkish i into I. */
export const capitals = (language: Language, text: string) => text.toLocaleUpperCase(language);

/** The language's alphabetical order, with "Court 2" before "Court 10". */
const compareText = (language: Language, a: string, b: string) =>
  collator(language, { numeric: true }).compare(a, b);

export const sortByName = <T extends { name: string }>(language: Language, items: readonly T[]) =>
  [...items].sort((a, b) => compareText(language, a.name, b.name));

/** Whether every word of the query is in one of the texts, whatever its case or accents. */
export function matchesSearch(query: string, ...texts: string[]) {
  const searched = fold(texts.join(' '));
  return fold(query)
    .split(/[\s/]+/)
    .every((word) => searched.includes(word));
}

/** Indoor · Set 3 · Court 1, leaving out what is empty. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Removes parts from the end of a `dotted` text until it fits `maxWidth` ems, or one part is left. */
export function dropTrailingParts(text: string, maxWidth: number) {
  const parts = text.split(' · ');
  while (parts.length > 1 && estimateWidth(dotted(...parts), 'body') > maxWidth) parts.pop();
  return dotted(...parts);
}

/** Lakeside – Old Town */
export const pairingText = (teams: readonly { name: string }[]) =>
  teams.map(({ name }) => name).join(' – ');
