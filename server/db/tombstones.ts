import { and, eq } from 'drizzle-orm';
import type { Entity } from '@/core/schemas/sync';
import { Failure } from '../failure';
import type { Queries } from './database';
import { hasKey, type RecordKey } from './queryHelpers';
import { tombstones } from './schema';

/** The refusal for a record that is not there: it was deleted, or it never came. */
export async function whyMissing(db: Queries, entity: Entity, key: RecordKey) {
  const buried = await db.$count(
    tombstones,
    and(hasKey(tombstones, key), eq(tombstones.entity, entity)),
  );
  return buried > 0
    ? new Failure('deleted', `The ${entity} has been deleted.`)
    : new Failure('notFound', `There is no such ${entity}.`);
}
