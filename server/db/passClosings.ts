import { and, eq } from 'drizzle-orm';
import type { MatchEvent } from '@/core/schemas/event';
import { getTargetKey, type PassTarget } from '@/core/schemas/pass';
import type { Queries } from './database';
import { passClosings } from './schema';

type PassKey = { ownerId: string; target: PassTarget };

export const insertPassClosings = (
  db: Queries,
  { ownerId, target }: PassKey,
  closings: readonly MatchEvent[],
) =>
  db
    .insert(passClosings)
    .values(
      closings.map(({ id, matchId }) => ({
        ownerId,
        matchId,
        eventId: id,
        target: getTargetKey(target),
      })),
    )
    .onConflictDoNothing();

export async function wasClosedByTarget(
  db: Queries,
  { ownerId, target }: PassKey,
  closing: MatchEvent,
) {
  const rowCount = await db.$count(
    passClosings,
    and(
      eq(passClosings.ownerId, ownerId),
      eq(passClosings.matchId, closing.matchId),
      eq(passClosings.eventId, closing.id),
      eq(passClosings.target, getTargetKey(target)),
    ),
  );
  return rowCount > 0;
}
