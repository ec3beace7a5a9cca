import * as z from 'zod';
import { idSchema, instantSchema } from './common';

/** A record remembers this many queues: one for each device that has edited it lately. */
export const MAX_COMMAND_QUEUES = 64;

const commandQueuesSchema = z
  .record(idSchema, z.int32().min(1))
  .refine(
    (queues) => Object.keys(queues).length <= MAX_COMMAND_QUEUES,
    `commandQueues holds at most ${MAX_COMMAND_QUEUES} queues`,
  );

/** The fields of every synced record. The command queue maintains them, and no command sets them. */
export const syncedRecordFields = {
  id: idSchema,
  /** The time of the last command, by its device's clock. It never decides a conflict. */
  updatedAt: instantSchema,
  /** The last command number applied or dropped, by queue id, least recently used first. */
  commandQueues: commandQueuesSchema.optional(),
};

export type SyncedRecord = z.infer<z.ZodObject<typeof syncedRecordFields>>;

/** A record as an editor holds it. */
export type Unstamped<R> = Omit<R, 'updatedAt' | 'commandQueues'>;
