import { isStart, isUndo, perLog } from '@/core/log/log';
import { isRefusal, type Refusal, type SkippedEvent } from '@/core/log/refusal';
import { standingEvents } from '@/core/log/standing';
import { actionSchema } from '@/core/schemas/action';
import type { MatchLog } from '@/core/schemas/event';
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

/** What Undo leaves of a typed result or a default. Nothing has begun, so a new start takes its place. */
export function isBareStart([first, second]: readonly Step[]): boolean {
  return !second && first?.action.type === 'matchStart' && !first.action.payload.opening;
}

function readSteps(events: MatchLog, skipped: SkippedEvent[]): Step[] {
  const steps: Step[] = [];
  for (const event of events) {
    const action = sharedRally(event) ?? actionSchema.safeParse(event).data;
    if (action?.type === 'matchStart' && isBareStart(steps)) steps.pop();
    const refusal = action?.type === 'correction' ? amend(steps, action.payload) : null;
    if (action && !refusal) steps.push({ event, action, mark: null });
    else skipped.push({ event, refusal: refusal ?? { refused: 'unreadable' } });
  }
  return steps;
}

/** Results and corrections of earlier events concern the whole match. All else counts in its own set only. */
const isBoundToSet = ({ action }: Step) =>
  action.type === 'correction' ? action.payload.kind === 'cancelPoints' : action.type !== 'result';

function advance(state: MatchState | null, step: Step): MatchState | Refusal {
  const { action, event, mark } = step;
  if (!state)
    return action.type === 'matchStart' ? startMatch(action.payload) : { refused: 'notStarted' };
  if (mark === 'struck') return updated(state, { effects: [] });
  return event.set !== state.set && isBoundToSet(step)
    ? { refused: 'otherSet' }
    : decide(state, action);
}

function fold(log: MatchLog, events: MatchLog, from?: Replay): Replay {
  const skipped = [...(from?.skipped ?? [])];
  const history = [...(from?.match?.history ?? [])];
  let { state = null, startedAt = '', endedAt = null } = from?.match ?? {};

  for (const step of readSteps(events, skipped)) {
    const { event, action, mark } = step;
    const next = advance(state, step);
    if (isRefusal(next)) {
      skipped.push({ event, refusal: next });
      continue;
    }
    const set = state?.set ?? 1;
    state = next;
    startedAt ||= event.createdAt;
    endedAt = next.phase === 'over' ? (endedAt ?? event.createdAt) : null;
    const score = sharedScore(next.finishedSets[set - 1] ?? next.score);
    const effects = sharedEffects(next.effects);
    history.push({ event, action, mark, set, score, effects });
  }
  return { match: state && { log, state, history, startedAt, endedAt }, skipped };
}

/** What `log` adds to the end of `shorter`; null if it differs elsewhere, or changes what came before. */
function plainAdditions(shorter: MatchLog, log: MatchLog): MatchLog | null {
  const added = log.slice(shorter.length);
  const reachesBack = added.some(
    (event) => isUndo(event) || isStart(event) || event.type === 'correction',
  );
  if (reachesBack || shorter.some((event, index) => event !== log[index])) return null;
  return standingEvents(log).slice(standingEvents(shorter).length);
}

/** Each match's latest replay, under its first event, so that one more rally costs one step. */
const latest = new WeakMap<object, Replay>();

/** Never throws: an event that is illegal where it stands is skipped and reported. */
export const replay = perLog((log): Replay => {
  const key = log[0] ?? log;
  const before = latest.get(key);
  const added = before?.match && plainAdditions(before.match.log, log);
  const result = added ? fold(log, added, before) : fold(log, standingEvents(log));
  latest.set(key, result);
  return result;
});
