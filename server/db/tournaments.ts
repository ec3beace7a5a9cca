import { dequal } from 'dequal';
import { and, eq, inArray, notInArray, sql, type SQL } from 'drizzle-orm';
import { getTargetKey } from '@/core/schemas/pass';
import type { TournamentEntry } from '@/core/schemas/sync';
import type { Tournament } from '@/core/schemas/tournament';
import { getTournamentEnd } from '@/core/tournament/timetable/windows';
import { groupBy } from '@/core/tournament/lists';
import { listPassTargets } from '@/core/tournament/passTargets';
import { listStages, mapStages } from '@/core/tournament/record';
import { insertAll } from './bulk';
import type { Queries } from './database';
import { toPublication } from './publication';
import { hasKey, type KeyInQuery, type RecordKey } from './queryHelpers';
import { fixtures, passes, tombstones, tournaments } from './schema';
import type { Revision } from './write';

export async function readTournaments(
  db: Queries,
  where: SQL | undefined,
): Promise<TournamentEntry[]> {
  const rows = await db.query.tournaments.findMany({
    where,
    with: {
      fixtures: {
        columns: { ownerId: false, tournamentId: false, position: false },
        orderBy: fixtures.position,
      },
    },
  });
  return rows.map((row) => {
    const { id, name, updatedAt, version } = row;
    const rowsByStage = groupBy(row.fixtures, ({ stageId }) => stageId);
    return {
      record: mapStages({ ...row.setup, id, name, updatedAt }, (stage) => ({
        ...stage,
        fixtures: (rowsByStage.get(stage.id) ?? []).map(({ stageId, details, ...columns }) => ({
          ...columns,
          ...details,
        })),
      })),
      version,
      publication: toPublication(row),
    };
  });
}

export const readTournament = async (db: Queries, key: RecordKey) =>
  (await readTournaments(db, hasKey(tournaments, key))).at(0);

export const fixturesOf = ({ ownerId, id }: KeyInQuery) =>
  and(eq(fixtures.ownerId, ownerId), eq(fixtures.tournamentId, id));

export const scheduledMatchIds = (db: Queries, key: RecordKey) =>
  db.select({ id: fixtures.matchId }).from(fixtures).where(fixturesOf(key));

export const passesOf = ({ ownerId, id }: RecordKey) =>
  and(eq(passes.ownerId, ownerId), eq(passes.tournamentId, id));

/** Writes only the fixtures of `tournament` that differ from the stored rows. */
async function saveFixtures(tx: Queries, ownerId: string, tournament: Tournament) {
  const ofTournament = fixturesOf({ ownerId, id: tournament.id });
  const rows = listStages(tournament).flatMap((stage) =>
    stage.fixtures.map(({ id, matchId, court, ...details }, position) => ({
      ownerId,
      tournamentId: tournament.id,
      id,
      stageId: stage.id,
      position,
      matchId,
      court,
      details,
    })),
  );
  const storedRows = await tx.select().from(fixtures).where(ofTournament);
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const keptIds = new Set(
    rows.filter((row) => dequal(row, storedById.get(row.id))).map(({ id }) => id),
  );

  const staleIds = [...storedById.keys()].filter((id) => !keptIds.has(id));
  await tx
    .delete(fixtures)
    .where(and(ofTournament, sql`${fixtures.id} = any(${sql.param(staleIds)})`));
  await insertAll(
    tx,
    fixtures,
    rows.filter(({ id }) => !keptIds.has(id)),
  );
}

export async function saveTournament(tx: Queries, tournament: Tournament, revision: Revision) {
  const { ownerId } = revision;
  const { id, name, updatedAt, ...setup } = mapStages(tournament, (stage) => ({
    ...stage,
    fixtures: [],
  }));
  const row = {
    ...revision,
    id,
    name,
    updatedAt,
    setup,
    endsAt: getTournamentEnd(tournament),
  };
  await tx
    .insert(tournaments)
    .values(row)
    .onConflictDoUpdate({ target: [tournaments.ownerId, tournaments.id], set: row });

  // The pass of a removed court or team could no longer be seen or revoked.
  const targetKeys = listPassTargets(tournament).map(getTargetKey);
  await tx
    .delete(passes)
    .where(and(passesOf({ ownerId, id }), notInArray(passes.target, targetKeys)));

  await saveFixtures(tx, ownerId, tournament);

  // A match deleted before its fixture arrived would leave that fixture unplayable for good.
  const scheduled = inArray(tombstones.id, scheduledMatchIds(tx, { ownerId, id }));
  await tx.delete(tombstones).where(and(eq(tombstones.ownerId, ownerId), scheduled));
}
