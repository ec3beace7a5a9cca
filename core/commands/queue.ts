import type { Result } from '@/core/result';
import { MAX_COMMAND_QUEUES, type SyncedRecord } from '@/core/schemas/syncedRecord';

export interface QueuedCommand<C> {
  number: number;
  /** When it was dispatched. It becomes the record's `updatedAt`. */
  at: string;
  command: C;
  /** The matches that this device began after this command and before the next. */
  laterMatchIds?: string[];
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

export const listLaterMatchIds = (commands: readonly QueuedCommand<unknown>[]) =>
  commands.flatMap(({ laterMatchIds = [] }) => laterMatchIds);

/**
 * Applies the commands of `queue` that `base` does not include yet, and drops those that fail.
 * `applyCommand` also gets the matches that this device began after the command.
 */
export function replayQueue<R extends SyncedRecord, C, V>(
  base: R,
  queue: CommandQueue<C>,
  applyCommand: (record: R, command: C, laterMatchIds: ReadonlySet<string>) => Result<R, V>,
) {
  const pending = removeCommandsUpTo(queue, base.commandQueues?.[queue.id] ?? 0).commands;
  const commands: QueuedCommand<C>[] = [];
  const dropped: DroppedCommand<C, V>[] = [];
  let record = base;

  for (const [index, queued] of pending.entries()) {
    const { number, command, at } = queued;
    const result = applyCommand(record, command, new Set(listLaterMatchIds(pending.slice(index))));
    if (result.ok) {
      record = { ...result.value, updatedAt: at, commandQueues: base.commandQueues };
      commands.push(queued);
      continue;
    }
    dropped.push({ number, command, violation: result.error });
    const previous = queued.laterMatchIds && commands.pop();
    if (previous)
      commands.push({ ...previous, laterMatchIds: listLaterMatchIds([previous, queued]) });
  }

  return {
    record: commands.length > 0 ? markQueueApplied(record, queue) : base,
    queue: { ...queue, commands },
    dropped,
  };
}
