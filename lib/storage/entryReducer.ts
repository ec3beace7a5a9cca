import type { GetSummary, RecordModel } from '@/core/commands/model';
import {
  markQueueApplied,
  replayQueue,
  type CommandQueue,
  type SummaryById,
} from '@/core/commands/queue';
import { ok, type Result } from '@/core/result';
import type { SyncedRecord } from '@/core/schemas/syncedRecord';
import { reportUnexpectedError } from '@/lib/errors';
import { createSyncedState, type EntryState, type LocalEntry } from './entries';
import { checked } from './json';

export interface ReducerDependencies {
  /** False for the guest, whose commands are applied to the base at once. */
  uploads: boolean;
  now: () => number;
  newId: () => string;
  getSummary: GetSummary;
  isAheadOfServer: (matchId: string) => boolean;
}

/** The transitions of an entry's state. They write nothing. */
export function createEntryReducer<R extends SyncedRecord, C, V>(
  model: RecordModel<R, C, V>,
  { uploads, now, newId, getSummary, isAheadOfServer }: ReducerDependencies,
) {
  type State = EntryState<R, C, V>;
  type Entry = LocalEntry<R, C, V>;

  /** A command does not see what its own device scored after it, until the server has that too. */
  function replayCommand(record: R, command: C, seenSummaries: SummaryById) {
    const getEarlierSummary: GetSummary = (id) =>
      id in seenSummaries && isAheadOfServer(id) ? seenSummaries[id] : getSummary(id);
    try {
      return model.applyCommand(record, command, getEarlierSummary);
    } catch (error) {
      return reportUnexpectedError(error);
    }
  }

  function replay(state: State): Entry {
    if (!state.queue) return { ...state, record: state.base, isUnsent: state.isBaseUnsent };
    const { record, queue, dropped } = replayQueue<R, C, V | 'unexpected'>(
      state.base,
      state.queue,
      replayCommand,
    );
    const isUnsent = state.isBaseUnsent || queue.commands.length > 0;
    return {
      ...state,
      record,
      queue,
      isUnsent,
      dropped: [...state.dropped, ...dropped],
      isRejected: state.isRejected && isUnsent,
    };
  }

  function enqueue(queue: CommandQueue<C> | null, command: C, at: string): CommandQueue<C> {
    const { id = newId(), lastNumber = 0, commands = [] } = queue ?? {};
    const previous = commands.at(-1);
    const isSuperseded = previous && model.supersedes?.(command, previous.command);
    const kept = isSuperseded ? commands.slice(0, -1) : commands;
    const number = lastNumber + 1;
    return { id, lastNumber: number, commands: [...kept, { number, at, command }] };
  }

  return {
    replay,

    /** Like `replay`, but the commands run when the result is first read, which keeps launch fast. */
    replayLazily(state: State): Entry {
      if (!state.queue?.commands.length) return replay(state);
      let entry: Entry | undefined;
      const getEntry = () => (entry ??= replay(state));
      return {
        ...state,
        isUnsent: true,
        get record() {
          return getEntry().record;
        },
        get queue() {
          return getEntry().queue;
        },
        get dropped() {
          return getEntry().dropped;
        },
      };
    },

    /** The entry of a new record. Its import command matters if the server has that id already. */
    create(record: R): Entry {
      const base = checked(record, model.recordSchema);
      const command = uploads ? model.createImportCommand?.(base) : undefined;
      const queue = command ? enqueue(null, command, base.updatedAt) : null;
      return replay({ ...createSyncedState(base, 0), isBaseUnsent: true, queue });
    },

    /** Applies and queues all of `commands`, or none. */
    dispatch(entry: Entry, commands: readonly C[]): Result<Entry, V> {
      const at = new Date(now()).toISOString();
      let { record, queue } = entry;
      for (const command of commands) {
        const result = model.applyCommand(
          record,
          checked(command, model.commandSchema),
          getSummary,
        );
        if (!result.ok) return result;
        record = { ...result.value, updatedAt: at, commandQueues: record.commandQueues };
        if (uploads) queue = enqueue(queue, command, at);
      }
      checked(record, model.recordSchema);
      if (!queue) return ok({ ...entry, base: record, record });
      record = markQueueApplied(record, queue);
      return ok({ ...entry, record, queue, isUnsent: true, isRejected: false });
    },
  };
}
