import { IconButton } from '@/components/ui';
import { scoreText } from '@/core/match/sides';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchSelector, useScoreboard } from '../ScoreboardContext';
import { BoardHeader } from './BoardHeader';

export function MatchHeader() {
  const { t } = useWords();
  const { id, open } = useScoreboard();
  const heading = useMatchSelector(({ state: { phase, set, finishedSets, left }, startedAt }) => ({
    title:
      phase === 'beforeSet' && set > 1
        ? t('match.interval.title', { set: set - 1 })
        : t('stats.set', { set }),
    detail: finishedSets.map((score) => scoreText(score, left)).join(', '),
    startedAt,
  }));
  return (
    <BoardHeader id={id} {...heading}>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => open({ kind: 'menu' })}
      />
    </BoardHeader>
  );
}
