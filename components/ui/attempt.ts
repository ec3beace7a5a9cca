import { getFailureText } from '@/lib/i18n/failureWords';
import type { Translate } from '@/lib/i18n/translate';
import type { Ruled } from '@/lib/storage/outcome';
import { toast } from './overlays';

/** Whether a store's action worked. If it did not, a toast says why. */
export async function attempt(t: Translate, action: Promise<Ruled<unknown>>) {
  const outcome = await action;
  if (!outcome.ok) toast(getFailureText(t, outcome), 'error');
  return outcome.ok;
}
