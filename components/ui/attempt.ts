import { getFailureText } from '@/lib/i18n/failureWords';
import type { Translate } from '@/lib/i18n/translate';
import type { ActionResult } from '@/lib/errors';
import { toast } from './overlays';

/** Whether a store's action worked. If it did not, a toast says why. */
export async function attempt(t: Translate, action: Promise<ActionResult<unknown>>) {
  const outcome = await action;
  if (!outcome.ok) toast(getFailureText(t, outcome.error), 'error');
  return outcome.ok;
}
