import { dequal } from 'dequal';
import * as z from 'zod';
import { err, ok } from '@/core/result';
import { syncedRecordFields } from '@/core/schemas/syncedRecord';

/** Sets one field, or one `key` of a map field. Without a `value`, it removes that. */
export const fieldChangeSchema = z.object({
  field: z.string(),
  key: z.string().optional(),
  value: z.unknown().optional(),
});

export const setFieldSchema = fieldChangeSchema.extend({ type: z.literal('setField') });

export type FieldChange = z.infer<typeof fieldChangeSchema>;
export type SetField = z.infer<typeof setFieldSchema>;

type Fields = Record<string, unknown>;

const toFields = (value: unknown): Fields => (typeof value === 'object' ? { ...value } : {});

/** A `z.record` changes key by key. Any other field changes as a whole. */
const isMapField = (schema: unknown) =>
  (schema instanceof z.ZodOptional ? schema.unwrap() : schema) instanceof z.ZodRecord;

const isEmptyValue = (value: unknown) => (value ?? '') === '' || dequal(value, []);

const listChangedKeys = (before: Fields, after: Fields) =>
  Object.keys({ ...before, ...after }).filter((key) => !dequal(before[key], after[key]));

const getFieldValue = (target: Fields, { field, key }: FieldChange) =>
  key === undefined ? target[field] : toFields(target[field])[key];

function setProperty(target: Fields, name: string, value: unknown) {
  const updated = { ...target, [name]: value };
  if (value === undefined) delete updated[name];
  return updated;
}

/** The changes that turn `before` into `after`, among the fields of `schema`. */
export const listFieldChanges = (schema: z.ZodObject, before: Fields, after: Fields) =>
  listChangedKeys(before, after)
    .filter((field) => field in schema.shape && !(field in syncedRecordFields))
    .flatMap((field): FieldChange[] => {
      if (!isMapField(schema.shape[field])) return [{ field, value: after[field] }];
      const map = toFields(after[field]);
      const keys = listChangedKeys(toFields(before[field]), map);
      return keys.map((key) => ({ field, key, value: map[key] }));
    });

export const toSetField = (change: FieldChange): SetField => ({ type: 'setField', ...change });

/** The result is unchecked: pass it to `parseRecord`. */
export function applyFieldChange(target: Fields, { field, key, value }: FieldChange): Fields {
  const fieldValue = key === undefined ? value : setProperty(toFields(target[field]), key, value);
  return setProperty(target, field, fieldValue);
}

/** `target` with its empty fields taken from `source`. The result is unchecked. */
export const fillEmptyFields = (schema: z.ZodObject, target: Fields, source: Fields) =>
  listFieldChanges(schema, target, source)
    .filter((change) => isEmptyValue(getFieldValue(target, change)) && !isEmptyValue(change.value))
    .reduce(applyFieldChange, target);

export function parseRecord<R>(schema: z.ZodType<R>, fields: Fields) {
  const parsed = schema.safeParse(fields);
  return parsed.success ? ok(parsed.data) : err('invalid');
}

type AnyCommand = { type: string } & Partial<FieldChange>;

export const setsSameField = (command: AnyCommand, previous: AnyCommand) =>
  command.type === 'setField' &&
  previous.type === 'setField' &&
  command.field === previous.field &&
  command.key === previous.key;
