import { immutableJSONPatch } from 'immutable-json-patch';
import type { LiveMessage } from '@/core/public/messages';
import type { Details, VersionedView } from '@/core/public/types';

/** Returns the view after `message`. `event` and `clock` messages leave `view` unchanged. */
export function applyLiveMessage(
  view: VersionedView | null,
  message: LiveMessage,
): VersionedView | null {
  if (message.type === 'unavailable') return null;
  if (message.type !== 'state') return view;
  const details: Details =
    'patch' in message ? immutableJSONPatch(view?.details, message.patch) : message.details;
  return { state: message.state, details, version: message.version };
}
