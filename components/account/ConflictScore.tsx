import { Column, TeamLine, Text } from '@/components/ui';
import { replayHeat } from '@/core/heat/replay';
import { replay } from '@/core/match/replay';
import { opponentOf, scoreText } from '@/core/match/sides';
import { setScores } from '@/core/match/state';
import type { MatchLog } from '@/core/schemas/event';
import { dotted } from '@/lib/i18n/text';
import type { Translate } from '@/lib/i18n/translate';
import { useWords } from '@/lib/i18n/useWords';

function describeScore(t: Translate, log: MatchLog) {
  const state = replay(log).match?.state;
  if (!state) return { caption: null, lines: replayHeat(log).heat?.state.pairs ?? [] };
  const { teams, left, winner, setsWon } = state;
  const sets = setScores(state);
  const score = sets.at(-1) ?? state.score;
  return {
    caption: dotted(
      t('stats.set', { set: Math.max(1, sets.length) }),
      t('match.setsWon', { sets: scoreText(setsWon, left) }),
      winner && t('effect.matchWon', { team: teams[winner].name }),
    ),
    lines: [left, opponentOf(left)].map((side) => ({ team: teams[side], points: score[side] })),
  };
}

/** The set and the score of `log`, with the team on the scorer's left first. */
export function ConflictScore({ log }: { log: MatchLog }) {
  const { t } = useWords();
  const { caption, lines } = describeScore(t, log);
  return (
    <Column gap="xs">
      {!!caption && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
      {lines.map(({ team, points }, index) => (
        <TeamLine key={index} name={team.name} colour={team.colour}>
          <Text variant="score">{points}</Text>
        </TeamLine>
      ))}
    </Column>
  );
}
