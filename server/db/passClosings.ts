import { and, eq } from 'drizzle-orm';
import type { MatchEvent } from '@/core/schemas/event';
import type { Queries } from './database';
import { passClosings } from './schema';

type PassKey = { ownerId: string; passId: string };

export const insertPassClosings = (
  db: Queries,
  { ownerId, passId }: PassKey,
  closings: readonly MatchEvent[],
) =>
  db
    .insert(passClosings)
    .values(closings.map(({ id, matchId }) => ({ ownerId, matchId, eventId: id, passId })))
    .onConflictDoNothing();

export async function wasClosedByPass(
  db: Queries,
  { ownerId, passId }: PassKey,
  closing: MatchEvent,
) {
  const rowCount = await db.$count(
    passClosings,
    and(
      eq(passClosings.ownerId, ownerId),
      eq(passClosings.matchId, closing.matchId),
      eq(passClosings.eventId, closing.id),
      eq(passClosings.passId, passId),
    ),
  );
  return rowCount > 0;
}
