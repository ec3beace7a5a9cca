import { SHORT_WORD_LENGTH, type NamePart, type Word, type WordRole } from './parseName';

/** The most letters that a word of each role keeps: 1 leaves its initial, and 0 drops it. */
export type Level = Record<Exclude<WordRole, 'number'>, number> & {
  /** Writes "A / B" as "A/B". */
  isTight?: boolean;
};

const ALL = Infinity;

/** From the lightest abbreviation to the heaviest. */
export const LEVELS: Level[] = [
  { key: ALL, other: ALL, generic: 1, connector: ALL }, // VC Friedrichshafen Juniors 1
  { key: ALL, other: ALL, generic: 1, connector: 0 },
  { key: ALL, other: 10, generic: 1, connector: 0 }, // VC Friedr. Juniors 1
  { key: ALL, other: 7, generic: 1, connector: 0 },
  { key: ALL, other: 4, generic: 1, connector: 0 },
  { key: ALL, other: 1, generic: 1, connector: 0 }, // VCF Juniors 1
  { key: ALL, other: 1, generic: 1, connector: 0, isTight: true },
  { key: 12, other: 1, generic: 1, connector: 0 },
  { key: 9, other: 1, generic: 1, connector: 0 },
  { key: 9, other: 0, generic: 0, connector: 0 }, // Juniors 1
  { key: 7, other: 1, generic: 1, connector: 0 },
  { key: 7, other: 0, generic: 0, connector: 0 },
  { key: 7, other: 0, generic: 0, connector: 0, isTight: true },
  { key: 4, other: 1, generic: 1, connector: 0, isTight: true },
  { key: 4, other: 0, generic: 0, connector: 0, isTight: true }, // Jun. 1
  { key: 1, other: 1, generic: 1, connector: 0, isTight: true },
  { key: 1, other: 0, generic: 0, connector: 0, isTight: true }, // J. 1
];

const MIN_STEM_LENGTH = 3;
const VOWEL = /[aeiouyà-æè-ïò-öø-ýąęıİœаеёиоуыэюяьъ]/i;

interface WordForm {
  text: string;
  isInitial?: boolean;
}

/** Returns `abbreviation`, or the whole word if that is no longer. */
const pickShorter = (word: Word, abbreviation: string) =>
  abbreviation.length < word.text.length ? abbreviation : word.text;

const joinLetters = ({ letters }: Word, start: number, end: number) =>
  letters.slice(start, end).join('');

/** Cuts between a consonant and a vowel, as in "Friedr.", as close to `maxLength` as possible. */
function truncateWord(word: Word, maxLength: number) {
  const isVowel = word.letters.map((letter) => VOWEL.test(letter));
  const cuts = [...isVowel.keys()].filter(
    (index) => index >= MIN_STEM_LENGTH && isVowel[index] && !isVowel[index - 1],
  );
  const length = cuts.filter((cut) => cut <= maxLength).pop() ?? cuts[0] ?? maxLength;
  return pickShorter(word, `${joinLetters(word, 0, length)}.`);
}

/** Keeps the first letter in which `word` differs from all `rivalWords`: "Fri." or "Fri…fen". */
function contrastWord(word: Word, rivalWords: Word[]) {
  const sharedLength = Math.max(
    0,
    ...rivalWords.map((rival) => {
      const index = word.letters.findIndex((letter, at) => letter !== rival.letters[at]);
      return index < 0 ? word.letters.length - 1 : index;
    }),
  );
  if (sharedLength < 2 * MIN_STEM_LENGTH) {
    const length = Math.max(MIN_STEM_LENGTH, sharedLength + 1);
    return pickShorter(word, `${joinLetters(word, 0, length)}.`);
  }
  const end = sharedLength + MIN_STEM_LENGTH;
  const difference = joinLetters(word, sharedLength, end) + (end < word.letters.length ? '.' : '');
  return pickShorter(word, `${joinLetters(word, 0, MIN_STEM_LENGTH)}…${difference}`);
}

function abbreviateWord(word: Word, level: Level, rivals: Word[][]): WordForm {
  const maxLength = word.role === 'number' ? ALL : level[word.role];
  if (word.letters.length <= maxLength) return word;
  const rivalsWithoutWord = rivals.filter((words) => words.every(({ text }) => text !== word.text));
  if (rivalsWithoutWord.length > 0) return { text: contrastWord(word, rivalsWithoutWord.flat()) };
  // The space keeps the numbers on either side of a dropped word apart.
  if (maxLength === 0) return { text: ' ' };
  if (word.letters.length <= SHORT_WORD_LENGTH) return word;
  if (maxLength === 1) return { text: joinLetters(word, 0, 1), isInitial: true };
  return { text: truncateWord(word, maxLength) };
}

/** Adjacent initials form an acronym, as in "VC". A single one takes a full stop. */
const joinInitials = (initials: string[]) =>
  initials.length === 1 ? `${initials[0]}.` : initials.join('').toUpperCase();

/** Removes the spaces, hyphens and brackets that dropped words leave behind. */
const removeGaps = (text: string) =>
  text
    .replace(/[ -]* [ -]*/g, ' ')
    .replace(/ ?\( \)/g, '')
    .replace(/\( | \)/g, (bracket) => bracket.trim())
    .trim();

function abbreviatePart({ words, suffix }: NamePart, level: Level, rivals: Word[][]) {
  let text = '';
  let initials: string[] = [];
  // All that follows the last initial.
  let gap = '';
  for (const word of words) {
    const form = abbreviateWord(word, level, rivals);
    gap += word.prefix;
    if (!form.isInitial) {
      gap += form.text;
      continue;
    }
    const isInCompoundWord = text.endsWith('-');
    if (initials.length === 0 || /[^ -]/.test(gap) || isInCompoundWord) {
      text += joinInitials(initials) + gap;
      initials = [];
    }
    initials.push(form.text);
    gap = '';
  }
  return removeGaps(text + joinInitials(initials) + gap + suffix);
}

/** `rivals` holds the words of each other name that would otherwise give the same text. */
export function abbreviateName(parts: NamePart[], level: Level, rivals: Word[][] = []) {
  return parts
    .map((part) => {
      const separator = level.isTight
        ? part.separator.replace(/ ?([/&+]) ?/, '$1')
        : part.separator;
      return abbreviatePart(part, level, rivals) + separator;
    })
    .join('');
}
