import * as z from 'zod';
import { MAX_REMARKS_LENGTH, matchRecordSchema, type MatchRecord } from '@/core/schemas/match';
import {
  applyFieldChange,
  fillEmptyFields,
  listFieldChanges,
  parseRecord,
  setFieldSchema,
  setsSameField,
  toSetField,
} from './fields';
import type { FieldModel } from './model';

const matchCommandSchema = z.discriminatedUnion('type', [
  setFieldSchema,
  z.object({ type: z.literal('import'), record: matchRecordSchema }),
]);

export type MatchCommand = z.infer<typeof matchCommandSchema>;

/** Both texts, unless one contains the other or together they exceed `MAX_REMARKS_LENGTH`. */
function combineRemarks(current: string, imported: string) {
  if (imported.includes(current)) return imported;
  const newLines = imported.split('\n').filter((line) => !current.includes(line));
  const combined = [current, ...newLines].join('\n');
  return combined.length <= MAX_REMARKS_LENGTH ? combined : current;
}

const importMatchRecord = (record: MatchRecord, source: MatchRecord) => ({
  ...fillEmptyFields(matchRecordSchema, record, source),
  remarks: combineRemarks(record.remarks, source.remarks),
});

export const matchModel: FieldModel<MatchRecord, MatchCommand, 'invalid'> = {
  recordSchema: matchRecordSchema,
  commandSchema: matchCommandSchema,
  violationSchema: z.literal('invalid'),
  applyCommand: (record, command) =>
    parseRecord(
      matchRecordSchema,
      command.type === 'import'
        ? importMatchRecord(record, command.record)
        : applyFieldChange(record, command),
    ),
  supersedes: setsSameField,
  createImportCommand: (record) => ({ type: 'import', record }),
  listCommands: (before, after) =>
    listFieldChanges(matchRecordSchema, before, after).map(toSetField),
};
