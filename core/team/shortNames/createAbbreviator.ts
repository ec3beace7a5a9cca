import { getOrCreate, groupBy } from '@/core/tournament/lists';
import { abbreviateName, LEVELS, type Level } from './abbreviateName';
import { listWords, parseName } from './parseName';

function memoize<K, V>(compute: (key: K) => V) {
  const values = new Map<K, V>();
  return (key: K) => getOrCreate(values, key, () => compute(key));
}

function countWords(names: string[]) {
  const counts = new Map<string, number>();
  for (const name of names) {
    for (const word of new Set(listWords(name.toLowerCase()))) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  }
  return counts;
}

const getDigits = (text: string) => text.replace(/\D/g, '');

function isSubsequence(characters: string[], text: string) {
  let index = -1;
  return characters.every((character) => (index = text.indexOf(character, index + 1)) >= 0);
}

/** Case is ignored, because titles are set in capitals. */
const isSameText = (a: string, b: string) => a.toUpperCase() === b.toUpperCase();

/**
 * Returns a function that abbreviates a name so that it cannot be taken for another of `names`.
 * A name is parsed only when it is asked for, or could collide with one that is.
 */
export function createAbbreviator(names: readonly string[]) {
  const distinctNames = [...new Set(names)];
  const wordCounts = countWords(distinctNames);
  const namesByDigits = groupBy(
    distinctNames.map((name) => ({ name, capitals: name.toUpperCase() })),
    ({ name }) => getDigits(name),
  );
  const getParts = memoize((name: string) => parseName(name, wordCounts));
  const getWords = memoize((name: string) => getParts(name).flatMap(({ words }) => words));

  /** An abbreviation only removes letters, so no other name can give `text`. */
  const listPossibleSources = memoize((text: string) => {
    const characters = [...text.toUpperCase().replace(/[ .…]/g, '')];
    return (namesByDigits.get(getDigits(text)) ?? [])
      .filter(({ capitals }) => isSubsequence(characters, capitals))
      .map(({ name }) => name);
  });

  function createStep(level: Level) {
    const getDraft = memoize((name: string) => abbreviateName(getParts(name), level));
    /** The draft, with the distinguishing words restored if other names have the same draft. */
    const getText = memoize((name: string) => {
      const draft = getDraft(name);
      const rivals = listPossibleSources(draft).filter(
        (other) => other !== name && isSameText(getDraft(other), draft),
      );
      return rivals.length > 0
        ? abbreviateName(getParts(name), level, rivals.map(getWords))
        : draft;
    });
    return { getDraft, getText };
  }
  const steps = LEVELS.map(createStep);

  const isAmbiguous = (name: string, text: string) =>
    listPossibleSources(text).some(
      (other) =>
        other !== name &&
        (isSameText(other, text) || steps.some(({ getText }) => isSameText(getText(other), text))),
    );

  /** Yields the abbreviations of `name` that `isAccepted`, from the lightest to the heaviest. */
  return function* listAbbreviations(name: string, isAccepted: (text: string) => boolean) {
    for (const { getDraft, getText } of steps) {
      if (!isAccepted(getDraft(name))) continue;
      const text = getText(name);
      if (isAccepted(text) && !isAmbiguous(name, text)) yield text;
    }
  };
}
