import { partitionByClosure } from '@/core/log/closure';
import { getEffectiveEvents } from '@/core/log/effectiveEvents';
import { findOriginalEnd } from '@/core/log/lateChange';
import { isStart, memoizeByLog } from '@/core/log/log';
import { MAX_UNDOS } from '@/core/log/undo';
import type { SkippedEvent } from '@/core/log/violation';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import { applyStep, isBoundToSet } from './corrections/applyStep';
import { resolveSteps } from './corrections/resolveSteps';
import { getMark, type Mark, type Step } from './corrections/step';
import { sharedEffects, sharedScore } from './sharedParts';
import type { Score } from './sides';
import type { Effect, MatchState } from './state';

export { isBareStart } from './corrections/resolveSteps';

export interface HistoryEntry extends Pick<Step, 'event' | 'action'> {
  /** What a later correction did to it. */
  mark: Mark;
  set: number;
  /** The score of that set just after it. */
  score: Score;
  effects: readonly Effect[];
}

export interface Match {
  log: MatchLog;
  state: MatchState;
  /** In the order of play, without what was undone. */
  history: readonly HistoryEntry[];
  startedAt: string;
  endedAt: string | null;
}

interface Replay {
  /** Null for a log without a standing start, and for a heat's. */
  match: Match | null;
  skipped: SkippedEvent[];
}

/** The match immediately after `event`. */
interface Checkpoint extends Pick<Match, 'state' | 'endedAt'> {
  event: MatchEvent;
}

/** The result of applying `events` in order. */
interface Fold {
  events: MatchLog;
  history: HistoryEntry[];
  skipped: SkippedEvent[];
  /** For the last entries of `history`. A cached fold keeps `CHECKPOINT_COUNT` of them. */
  checkpoints: Checkpoint[];
}

const EMPTY_FOLD: Fold = { events: [], history: [], skipped: [], checkpoints: [] };
const CHECKPOINT_COUNT = MAX_UNDOS + 1;

/** A step that a correction left beyond the end of its set is still listed in that set. */
function getEntrySet(step: Step, mark: Mark, currentSet: number): number {
  if (mark === 'struck' && isBoundToSet(step.action)) return Math.min(step.event.set, currentSet);
  return Math.min(step.upheldThroughSet ?? currentSet, currentSet);
}

/** Folds `events`, resuming from `prefix`, the fold of their first `prefix.events.length` items. */
function foldEvents(events: MatchLog, prefix: Fold): Fold {
  const resolved = resolveSteps(events.slice(prefix.events.length));
  const skipped = [...prefix.skipped, ...resolved.skipped];
  const history = [...prefix.history];
  const checkpoints = [...prefix.checkpoints];
  let { state = null, endedAt = null } = checkpoints.at(-1) ?? {};

  for (const step of resolved.steps) {
    const { event, action } = step;
    const result = applyStep(state, step);
    if (!result.ok) {
      skipped.push({ event, violation: result.error });
      continue;
    }
    const mark = getMark(step);
    const set = getEntrySet(step, mark, state?.set ?? 1);
    state = result.value;
    endedAt = state.phase === 'over' ? (endedAt ?? event.createdAt) : null;
    const score = sharedScore(state.finishedSets[set - 1] ?? state.score);
    history.push({ event, action, mark, set, score, effects: sharedEffects(state.effects) });
    checkpoints.push({ event, state, endedAt });
  }
  return { events, skipped, history, checkpoints };
}

const canRewriteEarlierEvents = (event: MatchEvent) =>
  isStart(event) || event.type === 'correction';

/** Returns the part of `cached` that is valid for `events`, or `EMPTY_FOLD` if no checkpoint is. */
function getReusablePrefix(cached: Fold, events: MatchLog): Fold {
  const mismatchIndex = cached.events.findIndex((event, index) => event !== events[index]);
  const prefixLength = mismatchIndex === -1 ? cached.events.length : mismatchIndex;
  const removedEvents = cached.events.slice(prefixLength);
  const addedEvents = events.slice(prefixLength);
  if ([...removedEvents, ...addedEvents].some(canRewriteEarlierEvents)) return EMPTY_FOLD;
  if (removedEvents.length === 0) return cached;

  const removedEventSet = new Set(removedEvents);
  const isInPrefix = ({ event }: { event: MatchEvent }) => !removedEventSet.has(event);
  const checkpoints = cached.checkpoints.filter(isInPrefix);
  if (checkpoints.length === 0) return EMPTY_FOLD;
  return {
    events: events.slice(0, prefixLength),
    skipped: cached.skipped.filter(isInPrefix),
    history: cached.history.filter(isInPrefix),
    checkpoints,
  };
}

/** Moves the end of a match that was reopened late, and the entries up to it, to its original end. */
function restoreOriginalEnd(match: Match): Match {
  const { endedAt } = match;
  const originalEnd = findOriginalEnd(match);
  if (!endedAt || !originalEnd) return match;
  const history = match.history.map((entry) =>
    entry.event.createdAt > originalEnd && entry.event.createdAt <= endedAt
      ? { ...entry, event: { ...entry.event, createdAt: originalEnd } }
      : entry,
  );
  return { ...match, history, endedAt: originalEnd };
}

const listUncoveredEvents = (log: MatchLog): SkippedEvent[] =>
  partitionByClosure(log).uncovered.map((event) => ({ event, violation: { code: 'matchClosed' } }));

/** The latest fold of each match, keyed by its first event. A point or an Undo resumes from it. */
const foldCache = new WeakMap<object, Fold>();

/** Derives the match from `log`. Never throws: an illegal event is skipped and listed in `skipped`. */
export const replay = memoizeByLog((log): Replay => {
  const cacheKey = log[0] ?? log;
  const events = getEffectiveEvents(log);
  const fold = foldEvents(events, getReusablePrefix(foldCache.get(cacheKey) ?? EMPTY_FOLD, events));
  const { history, checkpoints } = fold;
  const skipped = [...fold.skipped, ...listUncoveredEvents(log)];
  foldCache.set(cacheKey, { ...fold, checkpoints: checkpoints.slice(-CHECKPOINT_COUNT) });

  const firstEntry = history[0];
  const lastCheckpoint = checkpoints.at(-1);
  if (!firstEntry || !lastCheckpoint) return { match: null, skipped };
  const { state, endedAt } = lastCheckpoint;
  const startedAt = firstEntry.event.createdAt;
  return { match: restoreOriginalEnd({ log, state, history, startedAt, endedAt }), skipped };
});

const listStatesByLog = memoizeByLog((log) =>
  foldEvents(getEffectiveEvents(log), EMPTY_FOLD).checkpoints.map(({ state }) => state),
);

/** Lists the state after each entry of `match.history`. The first call replays the whole log. */
export const listStates = (match: Match): readonly MatchState[] => listStatesByLog(match.log);
