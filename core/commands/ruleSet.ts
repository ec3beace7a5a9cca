import * as z from 'zod';
import { ruleSetSchema, type RuleSet } from '@/core/schemas/ruleSet';
import {
  applyFieldChange,
  listFieldChanges,
  parseRecord,
  setFieldSchema,
  setsSameField,
  toSetField,
  type SetField,
} from './fields';
import type { FieldModel } from './model';

export const ruleSetModel: FieldModel<RuleSet, SetField, 'invalid'> = {
  recordSchema: ruleSetSchema,
  commandSchema: setFieldSchema,
  violationSchema: z.literal('invalid'),
  applyCommand: (record, command) => parseRecord(ruleSetSchema, applyFieldChange(record, command)),
  supersedes: setsSameField,
  listCommands: (before, after) => listFieldChanges(ruleSetSchema, before, after).map(toSetField),
};
