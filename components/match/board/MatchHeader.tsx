import { IconButton } from '@/components/ui';
import type { Match } from '@/core/match/replay';
import { scoreText } from '@/core/match/sides';
import { useWords } from '@/lib/i18n/useWords';
import type { OpenSheet } from '../desk';
import { BoardHeader } from './BoardHeader';

export function MatchHeader({ id, match, open }: { id: string; match: Match; open: OpenSheet }) {
  const { t } = useWords();
  const { phase, set, finishedSets, left } = match.state;
  const isAfterSet = phase === 'beforeSet' && set > 1;
  return (
    <BoardHeader
      id={id}
      title={isAfterSet ? t('match.interval.title', { set: set - 1 }) : t('stats.set', { set })}
      detail={finishedSets.map((score) => scoreText(score, left)).join(', ')}
      startedAt={match.startedAt}
    >
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => open({ kind: 'menu' })}
      />
    </BoardHeader>
  );
}
