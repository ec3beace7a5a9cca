import type { ActionOf } from '@/core/schemas/action';
import { conflictChoiceSchema, type ConflictChoice } from '@/core/schemas/correction';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import { listContestableEvents } from './closure';
import { isLogCorrection, isUndo, undoneIds } from './log';

/** Only the newest choices count, which keeps the cost of a log linear in its length. */
const MAX_CHOICES = 100;

/** The events from `fromSeq` on that devices recorded without having seen each other's. */
export interface Conflict {
  fromSeq: number;
  devices: { deviceId: string; events: MatchEvent[] }[];
}

interface Choice extends Pick<ConflictChoice, 'fromSeq' | 'seen'> {
  event: MatchEvent;
  droppedIds: Set<string>;
}

const isChoice = (event: MatchEvent) => isLogCorrection(event, 'conflict');

/** Newest first, without those that were undone. */
function listChoices(log: MatchLog): Choice[] {
  const undone = undoneIds(log);
  return log
    .filter((event) => isChoice(event) && !undone.has(event.id))
    .slice(-MAX_CHOICES)
    .flatMap((event) => {
      const choice = conflictChoiceSchema.safeParse(event.payload).data;
      return choice ? { ...choice, event, droppedIds: new Set(choice.drop) } : [];
    })
    .reverse();
}

const isCovered = ({ seq, deviceId }: MatchEvent, { fromSeq, seen }: Choice) =>
  seq >= fromSeq && seq <= (seen[deviceId] ?? 0);

/** Of the choices that cover `event`, the latest decides. */
const isDropped = (event: MatchEvent, choices: Choice[]) =>
  !!choices.find((choice) => isCovered(event, choice))?.droppedIds.has(event.id);

/** The log less what was dropped. */
export function keptEvents(log: MatchLog): MatchLog {
  const choices = listChoices(log);
  return choices.length === 0 ? log : log.filter((event) => !isDropped(event, choices));
}

/** Every seq that two events share. */
export function contestedSeqs(log: MatchLog): Set<number> {
  const seen = new Set<number>();
  const contested = new Set<number>();
  for (const { seq } of log) (seen.has(seq) ? contested : seen).add(seq);
  return contested;
}

/**
 * Lists the events, other than choices, that were recorded while devices were apart. They part at a
 * contested seq. They meet again at an event whose `seenCount` includes every event with a lower seq.
 */
function listDisputedEvents(log: MatchLog, contested: Set<number>): MatchEvent[] {
  const disputed = new Set<MatchEvent>();
  let isApart = false;
  for (const [index, event] of [...log].sort((a, b) => a.seq - b.seq).entries()) {
    isApart = contested.has(event.seq) || (isApart && event.payload.seenCount !== index);
    if (isApart) disputed.add(event);
    else if (isLogCorrection(event, 'reset')) disputed.clear();
  }
  const choiceIds = new Set<unknown>(log.filter(isChoice).map(({ id }) => id));
  return log.filter(
    (event) =>
      disputed.has(event) && !choiceIds.has(isUndo(event) ? event.payload.targetId : event.id),
  );
}

function createConflict(fromSeq: number, events: MatchEvent[]): Conflict | null {
  const devices = new Map<string, Conflict['devices'][number]>();
  for (const event of events.filter(({ seq }) => seq >= fromSeq)) {
    const device = devices.get(event.deviceId) ?? { deviceId: event.deviceId, events: [] };
    device.events.push(event);
    devices.set(device.deviceId, device);
  }
  return devices.size > 1 ? { fromSeq, devices: [...devices.values()] } : null;
}

/** The conflict that no choice covers yet. Events that arrive after a choice open it again. */
export function openConflict(log: MatchLog): Conflict | null {
  const events = listContestableEvents(log);
  const contested = contestedSeqs(events);
  if (contested.size === 0) return null;

  const choices = listChoices(log);
  const disputed = listDisputedEvents(events, contested);
  const unsettled = disputed.filter(
    (event) => contested.has(event.seq) && !choices.some((choice) => isCovered(event, choice)),
  );
  const fromSeq = choices.reduce(
    (from, choice) => (choice.event.seq >= from ? Math.min(from, choice.fromSeq) : from),
    Math.min(...unsettled.map(({ seq }) => seq)),
  );
  return createConflict(fromSeq, disputed);
}

/** Returns the last choice of `deviceId` and its conflict, if a later choice decided otherwise. */
export function findOverruledChoice(
  log: MatchLog,
  deviceId: string,
): { choiceId: string; conflict: Conflict } | null {
  const choices = listChoices(log);
  const ownChoice = choices.find(({ event }) => event.deviceId === deviceId);
  if (!ownChoice) return null;
  const events = listContestableEvents(log);
  const disputed = listDisputedEvents(events, contestedSeqs(events));
  const changedEvent = disputed.find(
    (event) =>
      isCovered(event, ownChoice) && isDropped(event, choices) !== isDropped(event, [ownChoice]),
  );
  const laterChoice = changedEvent && choices.find((choice) => isCovered(changedEvent, choice));
  if (!laterChoice) return null;
  const conflict = createConflict(
    laterChoice.fromSeq,
    disputed.filter((event) => isCovered(event, laterChoice)),
  );
  return conflict && { choiceId: ownChoice.event.id, conflict };
}

/** The correction that keeps the events of these devices and drops the others'. */
export const settleConflict = (
  { fromSeq, devices }: Conflict,
  keptDeviceIds: readonly string[],
): ActionOf<'correction'> => ({
  type: 'correction',
  payload: {
    kind: 'conflict',
    fromSeq,
    seen: Object.fromEntries(
      devices.map(({ deviceId, events }) => [deviceId, Math.max(...events.map(({ seq }) => seq))]),
    ),
    drop: devices.flatMap(({ deviceId, events }) =>
      keptDeviceIds.includes(deviceId) ? [] : events.map(({ id }) => id),
    ),
  },
});
