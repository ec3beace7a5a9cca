import type * as z from 'zod';
import type { Result } from '@/core/result';
import type { MatchSummary } from '@/core/schemas/match';

export type GetSummary = (matchId: string) => MatchSummary | null | undefined;

/** What the command queue knows of one kind of record `R`, with commands `C` and violations `V`. */
export interface RecordModel<R, C, V> {
  recordSchema: z.ZodType<R>;
  commandSchema: z.ZodType<C>;
  violationSchema: z.ZodType<V>;
  applyCommand(record: R, command: C, getSummary: GetSummary): Result<R, V>;
  /** A command that adds to a record whatever `record`, a copy with the same id, has and it lacks. */
  createImportCommand?(record: R): C;
  /** Whether `command` makes `previous`, the command just before it, redundant. */
  supersedes?(command: C, previous: C): boolean;
  /** The begun matches that the author of `command` agreed to discard. */
  listDiscards?(command: C): readonly string[];
  /** A new record that preserves the content of `command`, which was dropped. */
  createCopy?(command: C): R | undefined;
}

/** The model of a record whose commands set fields. */
export interface FieldModel<R, C, V> extends RecordModel<R, C, V> {
  /** The commands that turn `before` into `after`. */
  listCommands(before: Partial<R>, after: Partial<R>): C[];
}
