import { isUndo } from '@/core/log/log';
import { actionSchema, heatActionSchema } from '@/core/schemas/action';
import type { MatchEvent } from '@/core/schemas/event';
import { toPublicAction, toPublicHeatAction } from './action';
import { pickFields } from './pickFields';

const ENVELOPE_FIELDS = ['id', 'matchId', 'seq', 'type', 'set', 'team', 'createdAt'] as const;

export type PublicEvent = Pick<MatchEvent, (typeof ENVELOPE_FIELDS)[number] | 'payload'>;

function parsePublicAction(event: MatchEvent) {
  const action = actionSchema.safeParse(event).data;
  if (action) return toPublicAction(action);
  const heatAction = heatActionSchema.safeParse(event).data;
  return heatAction ? toPublicHeatAction(heatAction) : null;
}

function getPublicPayload(event: MatchEvent): PublicEvent['payload'] | null {
  if (isUndo(event)) return { targetSeq: Number(event.payload.targetSeq) };
  const action = parsePublicAction(event);
  return action && ('payload' in action && action.payload ? action.payload : {});
}

/** Returns null for an event that is unreadable or not on the allow-list. */
export function toPublicEvent(event: MatchEvent): PublicEvent | null {
  const payload = getPublicPayload(event);
  return payload && { ...pickFields(event, ENVELOPE_FIELDS), payload };
}
