import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { resolveTournament } from '@/core/tournament/view/resolve';
import { entryFor, matchForPass, teamIdsForPass, tournamentKeyOf } from '../auth/access';
import type { PassCaller } from '../auth/callers';
import type { Queries } from '../db/database';
import { inTournament, toMatchEntry } from '../db/matches';
import { hasKey, KEY_PLACEHOLDERS, memoizeStatement } from '../db/queryHelpers';
import { fixtures, matches, teams, tournaments } from '../db/schema';
import { readTeams } from '../db/teams';
import { whyMissing } from '../db/tombstones';
import { fixturesOf, readTournament } from '../db/tournaments';
import { noChanges, type ChangesPage } from './changes';

const changedSince = ({ change }: typeof matches | typeof teams | typeof tournaments) =>
  gt(change, sql.placeholder('since'));

const selectScheduled = memoizeStatement((db) =>
  db
    .select({ match: matches, court: fixtures.court })
    .from(matches)
    .innerJoin(fixtures, and(fixturesOf(KEY_PLACEHOLDERS), eq(fixtures.matchId, matches.id)))
    .where(and(inTournament(KEY_PLACEHOLDERS), changedSince(matches)))
    .prepare('select_scheduled'),
);

const selectEdits = memoizeStatement((db) =>
  db
    .select({
      change: tournaments.change,
      teams: db.$count(
        teams,
        and(eq(teams.ownerId, KEY_PLACEHOLDERS.ownerId), changedSince(teams)),
      ),
    })
    .from(tournaments)
    .where(hasKey(tournaments, KEY_PLACEHOLDERS))
    .prepare('select_edits'),
);

/** The matches of the current schedule that changed after `since`. */
async function scheduledMatches(db: Queries, pass: PassCaller, since: number) {
  const rows = await selectScheduled(db).execute({ ...tournamentKeyOf(pass), since });
  return rows.map(({ match, court }) => ({
    court,
    change: match.change,
    entry: matchForPass(pass, toMatchEntry(match), court),
  }));
}

/** One page: the pass's tournament, its matches' entries, and the teams due on the pass's court. */
export async function passChanges(
  db: Queries,
  pass: PassCaller,
  since: number,
): Promise<ChangesPage> {
  const key = tournamentKeyOf(pass);
  const ownTeams = eq(teams.ownerId, pass.ownerId);
  const changed = (await scheduledMatches(db, pass, since)).map(({ entry }) => entry);
  const [edits] = await selectEdits(db).execute({ ...key, since });
  const edited = !edits || edits.change > since;

  // Most changes are points, and a match in play sends nobody to another court.
  const onlyPoints =
    !edited && changed.every(({ summary }) => summary?.status === 'live') && edits.teams === 0;
  if (onlyPoints) return { ...noChanges(pass.latestChange), matches: changed };

  const tournament = await readTournament(db, key);
  if (!tournament) throw await whyMissing(db, 'tournament', key);
  const all = await scheduledMatches(db, pass, 0);
  const summaries = new Map(all.map(({ entry }) => [entry.record.id, entry.summary]));
  const view = resolveTournament(tournament.record, (id) => summaries.get(id));
  return {
    ...noChanges(pass.latestChange),
    tournaments: edited ? [entryFor(pass, tournament)] : [],
    // An edit may have moved a match here, which the pass has so far seen only in part.
    matches: all
      .filter(({ change, court }) => change > since || (edited && court === pass.court))
      .map(({ entry }) => entry),
    teams: await readTeams(db, and(ownTeams, inArray(teams.id, teamIdsForPass(pass, view)))),
  };
}
