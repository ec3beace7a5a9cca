import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { getDisabledReason } from '../getDisabledReason';
import { Control } from './Control';

type Props = Pick<Desk, 'press' | 'open'> & { state: MatchState; side: Side };

/** Sub stays open after the limit, since an injured player can still be replaced. */
export function TeamControls({ state, side, press, open }: Props) {
  const { t } = useWords();
  const { subsPerSet } = state.format;
  const { substitutions } = state.courts[side];
  const team = state.teams[side].name;
  const subs = substitutions.length;
  return (
    <>
      <TimeoutControl state={state} side={side} press={press} />
      {subsPerSet !== null && (
        <Control
          label={t('match.sub.short')}
          detail={t('match.used', { used: subs, limit: subsPerSet })}
          team={team}
          onPress={() => open({ kind: 'substitution', side })}
        />
      )}
    </>
  );
}

export function TimeoutControl({
  state,
  side,
  press,
  scale,
}: Omit<Props, 'open'> & { scale?: number }) {
  const { t } = useWords();
  return (
    <Control
      label={t('eventType.timeout')}
      detail={t('match.used', {
        used: state.courts[side].timeouts,
        limit: state.format.timeoutsPerSet,
      })}
      team={state.teams[side].name}
      scale={scale}
      disabledReason={getDisabledReason(t, state, { type: 'timeout', team: side })}
      onPress={() => press({ type: 'timeout', team: side })}
    />
  );
}
