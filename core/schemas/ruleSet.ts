import * as z from 'zod';
import { nameSchema } from './common';
import { matchFormatSchema } from './format';
import { syncedRecordFields } from './syncedRecord';

/** A match format that the user has saved under a name. */
export const ruleSetSchema = z.object({
  ...syncedRecordFields,
  name: nameSchema,
  format: matchFormatSchema,
});

export type RuleSet = z.infer<typeof ruleSetSchema>;
