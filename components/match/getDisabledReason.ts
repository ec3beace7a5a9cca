import { checkAction } from '@/core/match/decide';
import type { MatchState } from '@/core/match/state';
import type { Action } from '@/core/schemas/action';
import { getViolationText } from '@/lib/i18n/matchWords';
import type { Translate } from '@/lib/i18n/translate';

/** Why the rules would refuse an action, in words for a disabled control. Null if they allow it. */
export function getDisabledReason(t: Translate, state: MatchState, action: Action): string | null {
  const violation = checkAction(state, action);
  return violation && getViolationText(t, violation);
}
