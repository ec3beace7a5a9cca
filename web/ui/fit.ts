import { widestWord, widthInCapitals } from '@/lib/i18n/text';

/** A font size that shrinks a long name into the room of `lines` lines of `letters` letters. */
export function fitted(name: string, letters: number, lines = 1) {
  // Smaller letters give both more lines and more letters to a line.
  const byArea = Math.sqrt((letters * lines) / widthInCapitals(name));
  const byWord = letters / widestWord(name);
  // A word that would have to shrink much further is broken instead.
  return { fontSize: `${Math.min(1, byArea, Math.max(byWord, byArea * 0.7)).toFixed(2)}em` };
}
