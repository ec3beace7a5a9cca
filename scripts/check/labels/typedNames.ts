import { fold } from '@/core/team/fold';
import type { Names } from '@/scripts/screenshots/names';
import { WORD, type LabelFault } from './detector';

const listWords = (texts: string[]) =>
  new Set(texts.flatMap((text) => fold(text).match(WORD) ?? []));

/** A URL, an e-mail address or a file name: it has no spaces, and may break or end anywhere. */
const IDENTIFIER = /^https?:\S+$|^\S+@\S+$|^\S+\.pdf$/;

/**
 * Labels are ours to fit, whereas a name has any length that a user types. Returns a predicate for
 * what may therefore happen to `names`:
 * - A text field scrolls its value.
 * - A word that is wider than `maxWordWidth` pixels may break.
 * - The name of a person, court or tournament may end in an ellipsis. A team's may not, because its
 *   end can be what tells it from another team.
 */
export function createTypedNameRule(names: Names, maxWordWidth: number) {
  const { teams, tournament, courts, referee } = names;
  const playerNames = teams.flatMap(({ players }) => players.map(({ name }) => name));
  const truncatableNames = [tournament, referee, ...courts, ...playerNames];
  const allNames = [...truncatableNames, ...teams.map(({ name }) => name)];
  const truncatableWords = listWords(truncatableNames);
  const allWords = listWords(allNames);

  return function isPermitted({ kind, text, words }: LabelFault) {
    if (IDENTIFIER.test(text)) return kind !== 'clipped';
    switch (kind) {
      case 'wider than its field':
        return allNames.includes(text);
      case 'broken':
        return words.every(({ word, width }) => allWords.has(fold(word)) && width > maxWordWidth);
      case 'truncated':
        return words.every(({ word }) => truncatableWords.has(fold(word)));
      case 'clipped':
        return false;
    }
  };
}
