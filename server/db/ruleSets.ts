import type { SQL } from 'drizzle-orm';
import type { RuleSet } from '@/core/schemas/ruleSet';
import type { RuleSetEntry } from '@/core/schemas/sync';
import type { Queries } from './database';
import { ruleSets } from './schema';
import type { Revision } from './write';

export async function readRuleSets(db: Queries, where: SQL | undefined): Promise<RuleSetEntry[]> {
  const rows = await db.select().from(ruleSets).where(where);
  return rows.map(({ id, name, updatedAt, otherFields, version }) => ({
    record: { id, name, updatedAt, ...otherFields },
    version,
  }));
}

export async function saveRuleSet(tx: Queries, record: RuleSet, revision: Revision) {
  const { id, name, updatedAt, ...otherFields } = record;
  const row = { id, name, updatedAt, otherFields, ...revision };
  await tx
    .insert(ruleSets)
    .values(row)
    .onConflictDoUpdate({ target: [ruleSets.ownerId, ruleSets.id], set: row });
}
