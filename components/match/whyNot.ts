import { refusalOf } from '@/core/match/decide';
import type { MatchState } from '@/core/match/state';
import type { Action } from '@/core/schemas/action';
import { refusalText } from '@/lib/i18n/matchWords';
import type { Translate } from '@/lib/i18n/translate';

/** Why the rules would refuse an action, in words for a disabled control. Null if they allow it. */
export function whyNot(t: Translate, state: MatchState, action: Action): string | null {
  const refusal = refusalOf(state, action);
  return refusal && refusalText(t, refusal);
}
