import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { RuleSet } from '@/core/schemas/ruleSet';
import { owner } from './accounts';
import { changeIndex, otherFields, recordColumns } from './columns';

export const ruleSets = pgTable(
  'rule_sets',
  {
    ownerId: owner(),
    ...recordColumns(),
    name: text().notNull(),
    otherFields: otherFields<RuleSet, 'name'>(),
  },
  (ruleSet) => [primaryKey({ columns: [ruleSet.ownerId, ruleSet.id] }), changeIndex(ruleSet)],
);
