import type { Result } from '@/core/result';
import type { MatchSummary } from '@/core/schemas/match';
import { MAX_COMMAND_QUEUES, type SyncedRecord } from '@/core/schemas/syncedRecord';

/** By match id. Null is a match that has not begun. */
export type SummaryById = Record<string, MatchSummary | null>;

export interface QueuedCommand<C> {
  number: number;
  /** When it was dispatched. It becomes the record's `updatedAt`. */
  at: string;
  command: C;
  /** The summaries that it saw of the matches that this device changed before its next command. */
  seenSummaries?: SummaryById;
}

/** One device's unsent commands for one record. */
export interface CommandQueue<C> {
  id: string;
  lastNumber: number;
  commands: QueuedCommand<C>[];
}

export interface DroppedCommand<C, V> {
  number: number;
  command: C;
  violation: V;
}

/** Stores the last number of `queue` in `record`, evicting the least recently used queue if needed. */
export function markQueueApplied<R extends SyncedRecord>(
  record: R,
  queue: CommandQueue<unknown>,
): R {
  const otherQueues = Object.entries(record.commandQueues ?? {}).filter(([id]) => id !== queue.id);
  const queues = [...otherQueues, [queue.id, queue.lastNumber]].slice(-MAX_COMMAND_QUEUES);
  return { ...record, commandQueues: Object.fromEntries(queues) };
}

/** `queue` without the commands up to and including `number`. */
export const removeCommandsUpTo = <C>(queue: CommandQueue<C>, number: number): CommandQueue<C> => ({
  ...queue,
  commands: queue.commands.filter((queued) => queued.number > number),
});

/** The summaries that the first of `commands` saw: for each match, the earliest that is stored. */
export const collectSeenSummaries = (commands: readonly QueuedCommand<unknown>[]) =>
  commands.reduce<SummaryById>(
    (earlier, { seenSummaries }) => ({ ...seenSummaries, ...earlier }),
    {},
  );

/**
 * Applies the commands of `queue` that `base` does not include yet, and drops those that fail.
 * `applyCommand` also gets the summaries that the command saw of matches changed here since.
 */
export function replayQueue<R extends SyncedRecord, C, V>(
  base: R,
  queue: CommandQueue<C>,
  applyCommand: (record: R, command: C, seenSummaries: SummaryById) => Result<R, V>,
) {
  const pending = removeCommandsUpTo(queue, base.commandQueues?.[queue.id] ?? 0).commands;
  const commands: QueuedCommand<C>[] = [];
  const dropped: DroppedCommand<C, V>[] = [];
  let record = base;

  for (const [index, queued] of pending.entries()) {
    const { number, command, at } = queued;
    const result = applyCommand(record, command, collectSeenSummaries(pending.slice(index)));
    if (result.ok) {
      record = { ...result.value, updatedAt: at, commandQueues: base.commandQueues };
      commands.push(queued);
      continue;
    }
    dropped.push({ number, command, violation: result.error });
    const previous = queued.seenSummaries && commands.pop();
    if (previous)
      commands.push({ ...previous, seenSummaries: collectSeenSummaries([previous, queued]) });
  }

  return {
    record: commands.length > 0 ? markQueueApplied(record, queue) : base,
    queue: { ...queue, commands },
    dropped,
  };
}
