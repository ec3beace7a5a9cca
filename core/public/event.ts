import { isUndo } from '@/core/log/log';
import { bySide, type Sides } from '@/core/match/sides';
import {
  actionSchema,
  heatActionSchema,
  type Action,
  type Correction,
} from '@/core/schemas/action';
import type { MatchEvent } from '@/core/schemas/event';

export type PublicEvent = Omit<MatchEvent, 'deviceId'>;

const withoutRosters = <T>(teams: Sides<T>) => bySide((side) => ({ ...teams[side], players: [] }));

function publicCorrection(correction: Correction): Correction {
  switch (correction.kind) {
    case 'addPlayer':
      return { ...correction, player: { ...correction.player, name: '' } };
    case 'names':
      return { ...correction, teams: withoutRosters(correction.teams) };
    case 'conflict':
      return { ...correction, seen: {}, drop: [] };
    case 'opening':
    case 'rally':
    case 'cancelPoints':
    case 'reset':
      return correction;
  }
}

/** The action without players' names and devices' ids. */
export function publicAction(action: Action): Action {
  if (action.type === 'correction') return { ...action, payload: publicCorrection(action.payload) };
  if (action.type !== 'matchStart') return action;
  return { ...action, payload: { ...action.payload, teams: withoutRosters(action.payload.teams) } };
}

/** A payload that this version cannot read might hold anything, so none of it is shown. */
function publicPayload(event: MatchEvent): PublicEvent['payload'] {
  if (isUndo(event)) return { targetSeq: Number(event.payload.targetSeq) };
  const action = actionSchema.safeParse(event).data;
  const known = action ? publicAction(action) : heatActionSchema.safeParse(event).data;
  return known && 'payload' in known ? known.payload : {};
}

export function publicEvent(event: MatchEvent): PublicEvent {
  const { id, matchId, seq, type, set, team, createdAt } = event;
  return { id, matchId, seq, type, set, team, createdAt, payload: publicPayload(event) };
}
