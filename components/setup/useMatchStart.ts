import { useRef } from 'react';
import { toast } from '@/components/ui';
import type { LogAction } from '@/core/log/applyAction';
import { likelyOpening } from '@/core/match/lineup';
import type { MatchState } from '@/core/match/state';
import type { SetOpening } from '@/core/schemas/setup';
import { getFailureText } from '@/lib/i18n/failureWords';
import { useWords } from '@/lib/i18n/useWords';
import type { MatchDetails } from '@/store/matchStore';
import { useStores } from '@/store/StoresProvider';

/** A match's first press. Whatever `opening` leaves out takes its likely value. */
export const startOf = (state: MatchState, opening: Partial<SetOpening>): LogAction => ({
  type: 'matchStart',
  payload: {
    format: state.format,
    teams: state.teams,
    opening: { ...likelyOpening(state), ...opening },
  },
});

/** Saves a new match, once however often Start is tapped. Gives its id, or says why not. */
export function useMatchStart() {
  const { t } = useWords();
  const { matches, scorer } = useStores();
  const starting = useRef(false);

  return async (details: MatchDetails, start: LogAction) => {
    if (starting.current) return null;
    starting.current = true;
    const outcome = await matches.start(details, start);
    starting.current = false;
    if (!outcome.ok) {
      toast(getFailureText(t, outcome.error), 'error');
      return null;
    }
    if (!details.tournamentId && start.type === 'matchStart' && 'format' in start.payload)
      void scorer.setLastFormat(start.payload.format);
    return outcome.value;
  };
}
