import type { Side } from '@/core/match/sides';
import { useWords } from '@/lib/i18n/useWords';
import { getDisabledReason } from '../getDisabledReason';
import { useMatchSelector, useScoreboard } from '../ScoreboardContext';
import { Control } from './Control';

/** Sub stays open after the limit, since an injured player can still be replaced. */
export function TeamControls({ side }: { side: Side }) {
  const { t } = useWords();
  const { open } = useScoreboard();
  const { team, used, limit } = useMatchSelector(({ state }) => ({
    team: state.teams[side].name,
    used: state.courts[side].substitutions.length,
    limit: state.format.subsPerSet,
  }));
  return (
    <>
      <TimeoutControl side={side} />
      {limit !== null && (
        <Control
          label={t('match.sub.short')}
          detail={t('match.used', { used, limit })}
          team={team}
          onPress={() => open({ kind: 'substitution', side })}
        />
      )}
    </>
  );
}

export function TimeoutControl({ side, scale }: { side: Side; scale?: number }) {
  const { t } = useWords();
  const { press } = useScoreboard();
  const timeouts = useMatchSelector(({ state }) => ({
    team: state.teams[side].name,
    detail: t('match.used', {
      used: state.courts[side].timeouts,
      limit: state.format.timeoutsPerSet,
    }),
    disabledReason: getDisabledReason(t, state, { type: 'timeout', team: side }),
  }));
  return (
    <Control
      {...timeouts}
      label={t('eventType.timeout')}
      scale={scale}
      onPress={() => press({ type: 'timeout', team: side })}
    />
  );
}
