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
  const { timeoutsPerSet, subsPerSet } = state.format;
  const { timeouts, substitutions } = state.courts[side];
  const team = state.teams[side].name;
  const subs = substitutions.length;
  return (
    <>
      <Control
        label={t('eventType.timeout')}
        detail={t('match.used', { used: timeouts, limit: timeoutsPerSet })}
        team={team}
        disabledReason={getDisabledReason(t, state, { type: 'timeout', team: side })}
        onPress={() => press({ type: 'timeout', team: side })}
      />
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
