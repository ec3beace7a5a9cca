import type { Match } from '@/core/match/replay';
import { scoreText, type Score, type Side } from '@/core/match/sides';
import { getLastStartedSet, type Exchange, type MatchState } from '@/core/match/state';
import { personText } from './matchWords';
import { dotted } from './text';
import type { Translate } from './translate';

/** Adds a word joiner after the dash, where a line could otherwise break. */
const preventLineBreak = (score: string) => score.replace('–', '–\u2060');

/** "7 for 8, and back · 9 for 5 at 12–14": those of `side` in the last started set, newest first. */
export function getSubstitutionsText(t: Translate, { history, state }: Match, side: Side): string {
  const lastSet = getLastStartedSet(state);
  const substitutions: (Exchange & { score: Score; isReversed?: boolean })[] = [];
  for (const { action, set, mark, score } of history) {
    if (
      action.type !== 'substitution' ||
      action.team !== side ||
      set !== lastSet ||
      mark === 'struck'
    )
      continue;
    const { playerIn, playerOut } = action.payload;
    const earlier = substitutions.find(
      (other) => !other.isReversed && other.playerIn === playerOut && other.playerOut === playerIn,
    );
    if (earlier) earlier.isReversed = true;
    else substitutions.unshift({ playerIn, playerOut, score });
  }
  const texts = substitutions.map(({ isReversed, score, ...players }) =>
    isReversed
      ? t('match.table.substitutionAndBack', players)
      : t('match.table.substitution', {
          ...players,
          score: preventLineBreak(scoreText(score, state.left)),
        }),
  );
  return dotted(...texts) || t('match.table.noSubstitutions');
}

/** "Penalty: No. 4 · Warning: Coach": the sanctions of `side` in the match, newest first. */
export function getCardsText(t: Translate, { sanctions }: MatchState, side: Side): string {
  const texts = sanctions
    .filter(({ team }) => team === side)
    .map((given) => {
      const sanction = t(`sanction.${given.kind}`);
      return 'person' in given
        ? t('match.table.card', { sanction, person: personText(t, given.person) })
        : sanction;
    });
  return dotted(...texts.reverse()) || t('match.table.noCards');
}
