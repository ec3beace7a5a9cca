import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { EMPTY_VISITS, VISITS } from './scenes';

export const getKeys = <Key extends string>(record: Record<Key, unknown>) =>
  Object.keys(record) as Key[];

const commaSeparated = z.string().transform((list) => list.split(','));

/** An option that takes a comma-separated subset of `values`. */
export const createListOption = <const Value extends string>(values: Value[], defaults = values) =>
  commaSeparated.pipe(z.array(z.enum(values))).default(defaults);

/** An option that takes comma-separated text sizes, in percent. */
export const createTextSizeOption = (defaults: number[]) =>
  commaSeparated.pipe(z.array(z.coerce.number<string>().positive())).default(defaults);

export const sceneOption = createListOption(
  [...EMPTY_VISITS, ...VISITS].flatMap(({ scenes }) => getKeys(scenes)),
);

export const workersOption = z.coerce.number().int().positive().default(availableParallelism());

/** Parses `--key value` for each key of `schema`, and returns the positional arguments too. */
export function parseOptions<Schema extends z.ZodObject>(schema: Schema, usage: string) {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(getKeys(schema.shape).map((key) => [key, { type: 'string' }])),
  });
  const options = schema.safeParse(values);
  if (!options.success) throw new Error(`${z.prettifyError(options.error)}\n\n${usage}`);
  return { options: options.data, positionals };
}
