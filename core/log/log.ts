import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import { getMatchTime, type ClockReading } from './matchTime';

/** What the caller knows and `core` does not. */
export type Stamp = Pick<MatchEvent, 'id' | 'matchId'> & ClockReading;

/** For an event that is only previewed, and never stored. */
export const PREVIEW_STAMP: Stamp = {
  id: 'preview',
  matchId: 'preview',
  deviceId: 'preview',
  now: 0,
};

export type EventContent = Pick<MatchEvent, 'type' | 'set' | 'team' | 'payload'>;

function inLogOrder(a: MatchEvent, b: MatchEvent): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/** The elements of `events` whose id is not in `log`. */
export function findMissingEvents(log: MatchLog, events: readonly MatchEvent[]) {
  const knownIds = new Set(log.map(({ id }) => id));
  return events.filter(({ id }) => !knownIds.has(id));
}

/** Adds the events that the log lacks. Where there are none, the same log comes back. */
export function mergeEvents(log: MatchLog, events: readonly MatchEvent[]): MatchLog {
  const byId = new Map([...events, ...log].map((event) => [event.id, event]));
  return byId.size === log.length ? log : [...byId.values()].sort(inLogOrder);
}

/** The new event comes last whatever the clock says, so a wrong clock cannot reorder play. */
export function appendEvent(
  log: MatchLog,
  content: EventContent,
  { id, matchId, ...clock }: Stamp,
): MatchLog {
  const time = isStart(content) ? clock.now : getMatchTime(log, clock);
  const clockOffset = time - clock.now;
  const payload = clockOffset === 0 ? content.payload : { ...content.payload, clockOffset };
  const last = log.at(-1);
  const createdAt = new Date(
    last ? Math.max(time, Date.parse(last.createdAt) + 1) : time,
  ).toISOString();
  const seq = log.reduce((highest, event) => Math.max(highest, event.seq), 0) + 1;
  return [...log, { id, matchId, deviceId: clock.deviceId, ...content, payload, seq, createdAt }];
}

/** Logs never change in place, so what is derived from one is worked out once. */
export function memoizeByLog<T extends object>(derive: (log: MatchLog) => T): (log: MatchLog) => T {
  const derived = new WeakMap<MatchLog, T>();
  return (log) => {
    const value = derived.get(log) ?? derive(log);
    derived.set(log, value);
    return value;
  };
}

export const isStart = (event: EventContent) => event.type === 'matchStart';

export const isUndo = (event: MatchEvent) => event.type === 'undo';

/** The two corrections that concern the log itself, in a match and a heat alike. */
export const isLogCorrection = ({ type, payload }: EventContent, kind: 'reset' | 'conflict') =>
  type === 'correction' && payload.kind === kind;

export const undoneIds = (events: MatchLog) =>
  new Set(events.filter(isUndo).map(({ payload }) => payload.targetId));
