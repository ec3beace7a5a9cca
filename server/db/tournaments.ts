import { and, eq, inArray, notInArray, type SQL } from 'drizzle-orm';
import type { TournamentEntry } from '@/core/schemas/sync';
import type { Tournament } from '@/core/schemas/tournament';
import { getTournamentEnd } from '@/core/tournament/timetable/windows';
import { matchIdOf } from '@/core/tournament/ids';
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
        columns: { ownerId: false, tournamentId: false, position: false, matchId: false },
        orderBy: fixtures.position,
      },
    },
  });
  return rows.map((row) => {
    const { id, name, updatedAt, version } = row;
    const schedule = row.schedule && {
      ...row.schedule,
      fixtures: row.fixtures.map(({ group, places, ...fixture }) => ({
        ...fixture,
        ...(group !== null && { group }),
        ...(places && { places }),
      })),
    };
    return {
      record: { ...row.setup, id, name, schedule, updatedAt },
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

export async function saveTournament(tx: Queries, tournament: Tournament, revision: Revision) {
  const { ownerId } = revision;
  const { id, name, schedule, updatedAt, ...setup } = tournament;
  const row = {
    ...revision,
    id,
    name,
    updatedAt,
    setup,
    schedule: schedule && { ...schedule, fixtures: undefined },
    endsAt: getTournamentEnd(tournament),
  };
  await tx
    .insert(tournaments)
    .values(row)
    .onConflictDoUpdate({ target: [tournaments.ownerId, tournaments.id], set: row });

  // A removed court's pass could no longer be seen or revoked, and a later court may get its id.
  const courtIds = setup.courts.map((court) => court.id);
  await tx.delete(passes).where(and(passesOf({ ownerId, id }), notInArray(passes.court, courtIds)));

  const fixtureRows = (schedule?.fixtures ?? []).map((fixture, position) => ({
    ...fixture,
    ownerId,
    tournamentId: id,
    position,
    matchId: matchIdOf(fixture.id),
  }));
  await tx.delete(fixtures).where(fixturesOf({ ownerId, id }));
  await insertAll(tx, fixtures, fixtureRows);

  // A match deleted before its fixture arrived would leave that fixture unplayable for good.
  const scheduled = inArray(tombstones.id, scheduledMatchIds(tx, { ownerId, id }));
  await tx.delete(tombstones).where(and(eq(tombstones.ownerId, ownerId), scheduled));
}
