import { serverOf } from '@/core/match/court';
import { pointAtStake } from '@/core/match/prompts';
import type { MatchState } from '@/core/match/state';
import { consequenceTexts } from '@/lib/i18n/matchWords';
import type { Translate } from '@/lib/i18n/translate';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchSelector } from '../ScoreboardContext';
import { Announcement, Announcer } from './Announcer';
import { leftToRight } from './shown';

function getAnnouncement(t: Translate, state: MatchState): string {
  const { teams, score, serving } = state;
  const sentences = consequenceTexts(t, teams, state);
  if (state.phase === 'playing') {
    const sides = leftToRight(state);
    const stake = pointAtStake(state, 'A') ?? pointAtStake(state, 'B');
    const player = serverOf(state);
    const team = teams[serving].name;
    sentences.unshift(
      sides.map((side) => `${teams[side].name} ${score[side]}`).join(', '),
      player === null
        ? t('match.interval.servesNext', { team })
        : t('match.servesFor', { player, team }),
      ...(stake ? [t(`match.${stake}`)] : []),
    );
  }
  return sentences.join('. ');
}

function ScoreAnnouncement() {
  const { t } = useWords();
  const message = useMatchSelector(({ state }) => getAnnouncement(t, state));
  return <Announcement message={message} />;
}

export function ScoreAnnouncer() {
  return (
    <Announcer>
      <ScoreAnnouncement />
    </Announcer>
  );
}
