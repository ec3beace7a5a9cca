import { and, eq, inArray } from 'drizzle-orm';
import type { Entity } from '@/core/schemas/sync';
import { insertAll } from '../db/bulk';
import type { Queries } from '../db/database';
import { inTournament, matchNotice } from '../db/matches';
import { hasKey, type RecordKey } from '../db/queryHelpers';
import { fixtures, matches, ruleSets, teams, tombstones, tournaments } from '../db/schema';
import { scheduledMatchIds } from '../db/tournaments';
import { write, type Storage } from '../db/write';
import { Failure } from '../failure';

/** An unknown id gets a tombstone too, since its PUT may still be on the way. */
const insertTombstones = (tx: Queries, entity: Entity, keys: RecordKey[], change: number) =>
  insertAll(
    tx,
    tombstones,
    keys.map((key) => ({ ...key, entity, change })),
  );

export const deleteRuleSet = (storage: Storage, key: RecordKey) =>
  write(storage, { kind: 'ruleSet', ...key }, async (tx, change) => {
    await tx.delete(ruleSets).where(hasKey(ruleSets, key));
    await insertTombstones(tx, 'ruleSet', [key], change);
  });

export const deleteTeam = (storage: Storage, key: RecordKey) =>
  write(storage, { kind: 'team', ...key }, async (tx, change) => {
    await tx.delete(teams).where(hasKey(teams, key));
    await insertTombstones(tx, 'team', [key], change);
  });

export const deleteMatch = async (storage: Storage, key: RecordKey) =>
  write(storage, await matchNotice(storage.db, key), async (tx, change) => {
    const scheduled = and(eq(fixtures.ownerId, key.ownerId), eq(fixtures.matchId, key.id));
    if ((await tx.$count(fixtures, scheduled)) > 0) {
      throw new Failure('forbidden', "A fixture's match can be reset, but not deleted alone.");
    }
    await tx.delete(matches).where(hasKey(matches, key));
    await insertTombstones(tx, 'match', [key], change);
  });

/** Its fixtures' matches go with it. Those of a discarded schedule are ordinary matches, and stay. */
export const deleteTournament = (storage: Storage, key: RecordKey) =>
  write(storage, { kind: 'tournament', ...key }, async (tx, change) => {
    const deleted = await tx
      .delete(matches)
      .where(and(inTournament(key), inArray(matches.id, scheduledMatchIds(tx, key))))
      .returning({ ownerId: matches.ownerId, id: matches.id });
    await tx.delete(tournaments).where(hasKey(tournaments, key));
    await insertTombstones(tx, 'match', deleted, change);
    await insertTombstones(tx, 'tournament', [key], change);
  });
