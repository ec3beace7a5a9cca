import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Changes } from '@/core/schemas/sync';
import type { Caller } from '../auth/callers';
import type { Queries } from '../db/database';
import { readMatches } from '../db/matches';
import { readRuleSets } from '../db/ruleSets';
import { accounts, matches, ruleSets, teams, tombstones, tournaments } from '../db/schema';
import { readTeams } from '../db/teams';
import { readTournaments } from '../db/tournaments';

/** The most rows of each table in one page. A tournament can be a megabyte. */
const PAGE = [
  { table: ruleSets, rows: 200 },
  { table: teams, rows: 200 },
  { table: tournaments, rows: 5 },
  { table: matches, rows: 500 },
  { table: tombstones, rows: 2000 },
];

type Changing = (typeof PAGE)[number]['table'];

export type ChangesPage = Omit<Changes, 'epoch'>;

export const noChanges = (cursor: number): ChangesPage => ({
  cursor,
  more: false,
  ruleSets: [],
  teams: [],
  tournaments: [],
  matches: [],
  deleted: [],
});

/** A row that changes while this reads moves past the cursor, and so comes with the next page. */
export async function accountChanges(
  db: Queries,
  { ownerId, latestChange }: Caller,
  since: number,
): Promise<ChangesPage> {
  const changedUpTo = (table: Changing, cursor: number) =>
    and(eq(table.ownerId, ownerId), gt(table.change, since), lte(table.change, cursor));

  const lastOfEachPage = PAGE.map(({ table, rows }) =>
    db
      .select({ change: table.change })
      .from(table)
      .where(changedUpTo(table, latestChange))
      .orderBy(table.change)
      .offset(rows - 1)
      .limit(1),
  );
  const [page] = await db
    .select({ end: sql`least(${sql.join(lastOfEachPage, sql`, `)})`.mapWith(Number) })
    .from(accounts)
    .where(eq(accounts.id, ownerId));
  const cursor = page?.end ?? latestChange;

  return {
    cursor,
    more: cursor < latestChange,
    ruleSets: await readRuleSets(db, changedUpTo(ruleSets, cursor)),
    teams: await readTeams(db, changedUpTo(teams, cursor)),
    tournaments: await readTournaments(db, changedUpTo(tournaments, cursor)),
    matches: await readMatches(db, changedUpTo(matches, cursor)),
    deleted: await db
      .select({ entity: tombstones.entity, id: tombstones.id })
      .from(tombstones)
      .where(changedUpTo(tombstones, cursor)),
  };
}
