import { previewLog } from '@/core/log/applyAction';
import type { MatchViolation, SkippedEvent } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { Action } from '@/core/schemas/action';
import type { MatchLog } from '@/core/schemas/event';
import { replay } from './replay';
import type { MatchState } from './state';

export interface Forecast {
  /** What to press: the action, with the ids of `struck` if there are any. */
  action: Action;
  after: MatchState;
  /** The later events that a correction makes illegal, and so has to strike out. */
  struck: readonly SkippedEvent[];
}

function striking(action: Action, broken: readonly SkippedEvent[]): Action | null {
  if (action.type !== 'correction') return null;
  const { payload } = action;
  if (payload.kind !== 'opening' && payload.kind !== 'rally') return null;
  return { ...action, payload: { ...payload, strike: broken.map(({ event }) => event.id) } };
}

/** What an action would lead to, for the scorer to see before it is applied. */
export function previewAction(
  log: MatchLog,
  action: Action,
  struck: readonly SkippedEvent[] = [],
): Result<Forecast, MatchViolation> {
  const next = previewLog(log, action);
  if (next.ok) {
    const { match } = replay(next.value);
    return match ? ok({ action, after: match.state, struck }) : err({ code: 'notStarted' });
  }
  const { broken = [] } = next.error;
  // A set's start cannot be struck out: a lineup that breaks it is wrong in itself.
  const start = broken.find(
    ({ event }) => event.type === 'matchStart' || event.type === 'setStart',
  );
  if (start) return err(start.violation);
  const retry = broken.length > 0 && struck.length === 0 && striking(action, broken);
  return retry ? previewAction(log, retry, broken) : next;
}
