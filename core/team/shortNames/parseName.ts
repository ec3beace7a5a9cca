import { inTwos } from '@/core/tournament/lists';
import { fold } from '../fold';

/**
 * What a word contributes to a name:
 * - `number`: a Roman numeral, a squad letter, or the letters of "U18". It is never changed.
 * - `key`: the word that best identifies the team, or one player of a pair. It is never dropped.
 * - `generic`: "Volleyball", "Club" and the like.
 * - `connector`: "of", "de" and the like.
 */
export type WordRole = 'number' | 'key' | 'other' | 'generic' | 'connector';

export interface Word {
  text: string;
  /** The graphemes of `text`, without a final full stop. */
  letters: string[];
  role: WordRole;
  /** The spaces, digits and symbols between the previous word and this one. */
  prefix: string;
}

/** A team's whole name, or one player of a pair. */
export interface NamePart {
  words: Word[];
  /** The spaces, digits and symbols after the last word. */
  suffix: string;
  /** What separates this player from the next, such as " / ". */
  separator: string;
}

/** The number of names in which each lower-case word occurs. */
export type WordCounts = ReadonlyMap<string, number>;

const WORD = /(\p{L}[\p{L}\p{M}\u200c\u200d'’]*\.?)/u;
/** Hermes has no Intl.Segmenter. A grapheme continues over a virama, marks, joiners and jamo. */
const GRAPHEME =
  /[^.](?:[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d][^.]|[\p{M}\u200c\u200d\u0e33\u1160-\u11ff])*/gu;
const PAIR_SYMBOL = /( ?[/\\&+|,;] ?)/;
const PAIR_CONJUNCTION = /( (?:[-–—]|and|und|y|e|et|i|и|ve) )/;
const ROMAN_NUMERAL = /^(?=[IVXL])(XL|L?X{0,3})(IX|IV|V?I{0,3})\.?$/i;
/** Matches folded words, in the app's nine languages. */
const GENERIC_WORD =
  /^(voll?e[yi]|волеибол|pallavolo|(club|klub|клуб)e?$|kulub|(poli|de|e)?s?portiv|sport|spor$|спортивн|verein|turnverein|ass?ocia|entente|miejski|miedzyszkol|uczniowski|team$)/;

/** A word of at most this many letters is kept whole or dropped, but not abbreviated. */
export const SHORT_WORD_LENGTH = 3;

export const listWords = (text: string) => text.split(WORD).filter((_, index) => index % 2 === 1);

const isGeneric = (word: string) => GENERIC_WORD.test(fold(word));

function getRole(text: string, letterCount: number, touchesDigit: boolean): WordRole {
  const isLowerCase = text === text.toLowerCase() && text !== text.toUpperCase();
  const isShort = letterCount <= SHORT_WORD_LENGTH;
  const isSquadLetter = letterCount === 1 && !isLowerCase && !text.endsWith('.');
  if (ROMAN_NUMERAL.test(text) || isSquadLetter || (isShort && touchesDigit)) return 'number';
  if (isShort && isLowerCase) return 'connector';
  return isGeneric(text) ? 'generic' : 'other';
}

/** Returns the elements of `words` that satisfy `predicate`, or all of them if none does. */
function preferWords(words: Word[], predicate: (word: Word) => boolean) {
  const preferred = words.filter(predicate);
  return preferred.length > 0 ? preferred : words;
}

/** Returns the word that the fewest other names share. */
function findKeyWord(words: Word[], wordCounts: WordCounts, prefersLast: boolean) {
  const getCount = ({ text }: Word) => wordCounts.get(text.toLowerCase()) ?? 1;
  let candidates = words.filter(({ role }) => role !== 'number');
  candidates = preferWords(candidates, ({ role }) => role === 'other');
  candidates = preferWords(candidates, ({ letters }) => letters.length > SHORT_WORD_LENGTH);
  const minCount = Math.min(...candidates.map(getCount));
  candidates = preferWords(candidates, (word) => getCount(word) === minCount);
  candidates = preferWords(candidates, ({ prefix }) => prefix !== '-');
  candidates = preferWords(candidates, ({ text }) => text !== text.toLowerCase());
  // The teams of one club share their first words, and differ towards the end.
  return candidates[prefersLast || minCount > 1 ? candidates.length - 1 : 0];
}

function parsePart(text: string, wordCounts: WordCounts, isPlayer: boolean) {
  const gaps = text.split(WORD).filter((_, index) => index % 2 === 0);
  const words = listWords(text).map((word, index): Word => {
    const [prefix = '', nextGap = ''] = gaps.slice(index);
    const letters = word.match(GRAPHEME) ?? [];
    const touchesDigit = /\d[-.]?$/.test(prefix) || /^-?\d/.test(nextGap);
    return { text: word, letters, prefix, role: getRole(word, letters.length, touchesDigit) };
  });
  // A player's surname comes last, and so does the town in "1. VC Wiesbaden".
  const keyWord = findKeyWord(words, wordCounts, isPlayer || /^\d/.test(text));
  if (keyWord) keyWord.role = 'key';
  return { words, suffix: gaps[words.length] ?? '' };
}

/** Splits `name` into the players of a pair, and those into words. */
export function parseName(name: string, wordCounts: WordCounts): NamePart[] {
  const text = name.replace(/["«»„“”]/g, '').replace(/\s+/g, ' ');
  const splitsAtSymbol = PAIR_SYMBOL.test(text) || listWords(text).some(isGeneric);
  const pieces = text.split(splitsAtSymbol ? PAIR_SYMBOL : PAIR_CONJUNCTION);
  return inTwos(pieces).map(([part = '', separator = '']) => ({
    ...parsePart(part, wordCounts, pieces.length > 1),
    separator,
  }));
}
