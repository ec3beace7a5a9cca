import { sql } from 'drizzle-orm';
import { migrateTournament } from '@/core/tournament/format1/migrate';
import { format1TournamentSchema } from '@/core/tournament/format1/schema';
import type { Queries } from './database';
import { hasKey } from './queryHelpers';
import { tournaments } from './schema';
import { saveTournament } from './tournaments';

/**
 * Converts each tournament of stored format 1, which the SQL migration has gathered in its `setup`
 * column. Its version and change number stay, since every device derives the same record.
 */
export async function convertFormat1Tournaments(db: Queries) {
  const isFormat1 = sql`${tournaments.setup} -> 'divisions' is null`;
  const keys = await db
    .select({ ownerId: tournaments.ownerId, id: tournaments.id })
    .from(tournaments)
    .where(isFormat1);
  for (const key of keys) {
    await db.transaction(async (tx) => {
      for (const row of await tx.select().from(tournaments).where(hasKey(tournaments, key))) {
        const { ownerId, id, name, updatedAt, version, change } = row;
        const record = format1TournamentSchema.parse({ ...row.setup, id, name, updatedAt });
        await saveTournament(tx, migrateTournament(record), { ownerId, version, change });
      }
    });
  }
}
