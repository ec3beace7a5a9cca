import { isStart, memoizeByLog } from '@/core/log/log';
import type { MatchViolation, SkippedEvent } from '@/core/log/violation';
import { getEffectiveEvents } from '@/core/log/effectiveEvents';
import { MAX_UNDOS } from '@/core/log/undo';
import { err, ok, type Result } from '@/core/result';
import { actionSchema } from '@/core/schemas/action';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import { amend, type Step } from './amend';
import { decide } from './decide';
import { startMatch } from './setStart';
import { sharedEffects, sharedRally, sharedScore } from './sharedParts';
import type { Score } from './sides';
import { updated, type Effect, type MatchState } from './state';

export interface HistoryEntry extends Step {
  set: number;
  /** The score of that set just after it. */
  score: Score;
  effects: readonly Effect[];
}

export interface Match {
  log: MatchLog;
  state: MatchState;
  /** Oldest first, without what was undone. */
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
  /** One for each of the last `CHECKPOINT_COUNT` entries of `history`. */
  checkpoints: Checkpoint[];
}

const EMPTY_FOLD: Fold = { events: [], history: [], skipped: [], checkpoints: [] };
const CHECKPOINT_COUNT = MAX_UNDOS + 1;

/** What Undo leaves of a typed result or a default. Nothing has begun, so a new start takes its place. */
export function isBareStart([first, second]: readonly Step[]): boolean {
  return !second && first?.action.type === 'matchStart' && !first.action.payload.opening;
}

function readSteps(events: MatchLog, skipped: SkippedEvent[]): Step[] {
  const steps: Step[] = [];
  for (const event of events) {
    const action = sharedRally(event) ?? actionSchema.safeParse(event).data;
    if (action?.type === 'matchStart' && isBareStart(steps)) steps.pop();
    const violation = action?.type === 'correction' ? amend(steps, action.payload) : null;
    if (action && !violation) steps.push({ event, action, mark: null });
    else skipped.push({ event, violation: violation ?? { code: 'unreadable' } });
  }
  return steps;
}

/** Results and corrections of earlier events concern the whole match. All else counts in its own set only. */
const isBoundToSet = ({ action }: Step) =>
  action.type === 'correction' ? action.payload.kind === 'cancelPoints' : action.type !== 'result';

function advance(state: MatchState | null, step: Step): Result<MatchState, MatchViolation> {
  const { action, event, mark } = step;
  if (!state)
    return action.type === 'matchStart' ? startMatch(action.payload) : err({ code: 'notStarted' });
  if (mark === 'struck') return ok(updated(state, { effects: [] }));
  return event.set !== state.set && isBoundToSet(step)
    ? err({ code: 'otherSet' })
    : decide(state, action);
}

/** Folds `events`, resuming from `prefix`, the fold of their first `prefix.events.length` items. */
function foldEvents(events: MatchLog, prefix: Fold): Fold {
  const skipped = [...prefix.skipped];
  const history = [...prefix.history];
  const checkpoints = [...prefix.checkpoints];
  let { state = null, endedAt = null } = checkpoints.at(-1) ?? {};

  for (const step of readSteps(events.slice(prefix.events.length), skipped)) {
    const { event, action, mark } = step;
    const result = advance(state, step);
    if (!result.ok) {
      skipped.push({ event, violation: result.error });
      continue;
    }
    const next = result.value;
    const set = state?.set ?? 1;
    state = next;
    endedAt = next.phase === 'over' ? (endedAt ?? event.createdAt) : null;
    const score = sharedScore(next.finishedSets[set - 1] ?? next.score);
    const effects = sharedEffects(next.effects);
    history.push({ event, action, mark, set, score, effects });
    checkpoints.push({ event, state, endedAt });
  }
  return { events, skipped, history, checkpoints: checkpoints.slice(-CHECKPOINT_COUNT) };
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

/** The latest fold of each match, keyed by its first event. A point or an Undo resumes from it. */
const foldCache = new WeakMap<object, Fold>();

/** Derives the match from `log`. Never throws: an illegal event is skipped and listed in `skipped`. */
export const replay = memoizeByLog((log): Replay => {
  const cacheKey = log[0] ?? log;
  const events = getEffectiveEvents(log);
  const fold = foldEvents(events, getReusablePrefix(foldCache.get(cacheKey) ?? EMPTY_FOLD, events));
  foldCache.set(cacheKey, fold);

  const { history, skipped, checkpoints } = fold;
  const firstEntry = history[0];
  const lastCheckpoint = checkpoints.at(-1);
  if (!firstEntry || !lastCheckpoint) return { match: null, skipped };
  const { state, endedAt } = lastCheckpoint;
  const startedAt = firstEntry.event.createdAt;
  return { match: { log, state, history, startedAt, endedAt }, skipped };
});
