import { and, eq, type SQL } from 'drizzle-orm';
import type { MatchRecord } from '@/core/schemas/match';
import type { MatchEntry } from '@/core/schemas/sync';
import type { Queries } from './database';
import type { RecordNotice } from './feed';
import { toPublication } from './publication';
import { hasKey, type KeyInQuery, type RecordKey } from './queryHelpers';
import { matches } from './schema';
import type { Revision } from './write';

export function toMatchEntry(row: typeof matches.$inferSelect): MatchEntry {
  const { id, updatedAt, tournamentId, fixtureId, court, referee, remarks, scheduledAt } = row;
  const columns = { id, updatedAt, tournamentId, fixtureId, court, referee, remarks, scheduledAt };
  return {
    record: { ...columns, ...row.otherFields },
    version: row.version,
    summary: row.summary,
    publication: toPublication(row),
  };
}

export const readMatches = async (db: Queries, where: SQL | undefined) =>
  (await db.select().from(matches).where(where)).map(toMatchEntry);

export const readMatchEntry = async (db: Queries, key: RecordKey) =>
  (await readMatches(db, hasKey(matches, key))).at(0);

export const inTournament = ({ ownerId, id }: KeyInQuery) =>
  and(eq(matches.ownerId, ownerId), eq(matches.tournamentId, id));

export async function saveMatch(tx: Queries, record: MatchRecord, revision: Revision) {
  const {
    id,
    updatedAt,
    tournamentId,
    fixtureId,
    court,
    referee,
    remarks,
    scheduledAt,
    ...otherFields
  } = record;
  const columns = { id, updatedAt, tournamentId, fixtureId, court, referee, remarks, scheduledAt };
  const row = { ...columns, otherFields, ...revision };
  await tx
    .insert(matches)
    .values(row)
    .onConflictDoUpdate({ target: [matches.ownerId, matches.id], set: row });
}

/** It names the tournament that the match is joining, or else the one that it has been in. */
export const matchNotice = async (
  db: Queries,
  key: RecordKey,
  joining: string | null = null,
): Promise<RecordNotice> => ({
  kind: 'match',
  ...key,
  tournamentId: joining ?? (await readMatchEntry(db, key))?.record.tournamentId ?? null,
});
