import { previewLog } from '@/core/log/applyAction';
import type { MatchViolation, SkippedEvent } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { Action } from '@/core/schemas/action';
import { isEdit } from '@/core/schemas/correction';
import type { MatchLog } from '@/core/schemas/event';
import { replay, type HistoryEntry, type Match } from './replay';
import type { MatchState } from './state';

export interface ActionPreview {
  /** The action to apply. An edit lists the ids of `struck` in `strike`. */
  action: Action;
  after: MatchState;
  /** The entries that an edit makes illegal, and therefore strikes out. */
  struck: readonly SkippedEvent[];
  /** The struck entries that count again. */
  restored: readonly HistoryEntry[];
}

function listRestoredEntries(before: Match | null, after: Match): HistoryEntry[] {
  const struckEntries = before?.history.filter(({ mark }) => mark === 'struck');
  const struckIds = new Set(struckEntries?.map(({ event }) => event.id));
  return after.history.filter(({ event, mark }) => mark !== 'struck' && struckIds.has(event.id));
}

/** Returns what `action` would lead to, for the scorer to see before it is applied. */
export function previewAction(
  log: MatchLog,
  action: Action,
  struck: readonly SkippedEvent[] = [],
): Result<ActionPreview, MatchViolation> {
  const next = previewLog(log, action);
  if (next.ok) {
    const { match } = replay(next.value);
    if (!match) return err({ code: 'notStarted' });
    const restored = listRestoredEntries(replay(log).match, match);
    return ok({ action, after: match.state, struck, restored });
  }
  const { code, broken = [] } = next.error;
  const canStrike = code === 'breaksLaterEvents' && struck.length === 0;
  if (!canStrike || action.type !== 'correction' || !isEdit(action.payload)) return next;
  const payload = { ...action.payload, strike: broken.map(({ event }) => event.id) };
  return previewAction(log, { ...action, payload }, broken);
}
