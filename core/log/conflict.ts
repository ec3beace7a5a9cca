import type { ActionOf } from '@/core/schemas/action';
import { conflictChoiceSchema, type ConflictChoice } from '@/core/schemas/correction';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import { listContestableEvents } from './closure';
import { isLogCorrection, isUndo, undoneIds } from './log';

/** Devices scored apart from `fromSeq` on. */
export interface Conflict {
  fromSeq: number;
  devices: { deviceId: string; events: MatchEvent[] }[];
}

const choiceEvents = (log: MatchLog) => log.filter((event) => isLogCorrection(event, 'conflict'));

/** Newest first, without those that were undone. */
function choicesIn(log: MatchLog): (ConflictChoice & { seq: number })[] {
  const undone = undoneIds(log);
  return choiceEvents(log)
    .flatMap(({ id, seq, payload }) => {
      const choice = conflictChoiceSchema.safeParse(payload).data;
      return choice && !undone.has(id) ? [{ ...choice, seq }] : [];
    })
    .reverse();
}

const covers = ({ fromSeq, seen }: ConflictChoice, { seq, deviceId }: MatchEvent) =>
  seq >= fromSeq && seq <= (seen[deviceId] ?? 0);

/** The log less what was dropped. Of the choices that cover an event, the latest decides. */
export function keptEvents(log: MatchLog): MatchLog {
  const choices = choicesIn(log);
  if (choices.length === 0) return log;
  return log.filter(
    (event) => !choices.find((choice) => covers(choice, event))?.drop.includes(event.id),
  );
}

/** Every seq that two events share. */
export function contestedSeqs(log: MatchLog): Set<number> {
  const seen = new Set<number>();
  const contested = new Set<number>();
  for (const { seq } of log) (seen.has(seq) ? contested : seen).add(seq);
  return contested;
}

/** The conflict that no choice covers yet. Events that arrive after a choice open it again. */
export function openConflict(log: MatchLog): Conflict | null {
  const contested = contestedSeqs(listContestableEvents(log));
  if (contested.size === 0) return null;

  const choices = choicesIn(log);
  const choiceIds = new Set<unknown>(choiceEvents(log).map(({ id }) => id));
  const play = listContestableEvents(log).filter(
    (event) => !choiceIds.has(isUndo(event) ? event.payload.targetId : event.id),
  );
  const unsettled = play.filter(
    (event) => contested.has(event.seq) && !choices.some((choice) => covers(choice, event)),
  );
  const fromSeq = choices.reduce(
    (from, choice) => (choice.seq >= from ? Math.min(from, choice.fromSeq) : from),
    Math.min(...unsettled.map(({ seq }) => seq)),
  );

  const apart = play.filter(({ seq }) => seq >= fromSeq);
  const devices = [...new Set(apart.map(({ deviceId }) => deviceId))].map((deviceId) => ({
    deviceId,
    events: apart.filter((event) => event.deviceId === deviceId),
  }));
  return devices.length > 1 ? { fromSeq, devices } : null;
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
