import { immutableJSONPatch } from 'immutable-json-patch';
import type { LiveMessage } from '@/core/public/messages';
import type { Details, PublicView } from '@/core/public/types';

/** Returns the view after `message`. `event` and `clock` messages leave `view` unchanged. */
export function applyLiveMessage(view: PublicView | null, message: LiveMessage): PublicView | null {
  if (message.type === 'unavailable') return null;
  if (message.type !== 'state') return view;
  const details: Details =
    'patch' in message ? immutableJSONPatch(view?.details, message.patch) : message.details;
  return { state: message.state, details };
}
