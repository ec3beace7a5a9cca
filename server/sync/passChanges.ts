import { and, eq, inArray } from 'drizzle-orm';
import { entryFor, matchForPass, readPassSnapshot } from '../auth/access';
import type { PassCaller } from '../auth/callers';
import { omitLicences, redactTeam, redactTournament } from '../auth/passFields';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { teams } from '../db/schema';
import { readTeams } from '../db/teams';
import { noChanges, type ChangesPage } from './changes';

async function readRosters(db: Queries, { ownerId, target }: PassCaller, teamIds: string[]) {
  if (teamIds.length === 0) return [];
  const where = and(eq(teams.ownerId, ownerId), inArray(teams.id, [...new Set(teamIds)]));
  const entries = await readTeams(db, where);
  return entries.map(({ record, version }) => {
    const team = redactTeam(record);
    const isOpponent = target.kind === 'team' && team.id !== target.teamId;
    return { record: isOpponent ? omitLicences(team) : team, version };
  });
}

/** One page: the pass's tournament, its matches' entries, and the teams of the covered matches. */
export async function passChanges(
  context: Context,
  pass: PassCaller,
  since: number,
): Promise<ChangesPage> {
  const snapshot = await readPassSnapshot(context, pass);
  const { tournament, matches, coverage } = snapshot;
  const isEdited = snapshot.tournamentChange > since;
  const changed = [...matches.values()].filter(({ change }) => change > since);
  const hasNewResult = changed.some(({ entry }) => entry.summary?.status !== 'live');

  // After an edit or a result, a fixture can be newly covered or have other teams.
  const affectedByResult = hasNewResult ? coverage.listDependentFixtures(pass.target) : [];
  const affected = isEdited ? coverage.listFixtures(pass.target) : affectedByResult;
  const affectedMatches = affected.flatMap(({ matchId }) => matches.get(matchId) ?? []);
  const withNewRosters =
    snapshot.teamChange > since ? coverage.listFixtures(pass.target) : affected;
  const teamIds = withNewRosters.flatMap(coverage.listPlayingTeamIds);

  return {
    ...noChanges(snapshot.cursor),
    tournaments: isEdited
      ? [entryFor(pass, { ...tournament, record: redactTournament(tournament.record) })]
      : [],
    matches: [...new Set([...changed, ...affectedMatches])].map(({ entry }) =>
      matchForPass(pass.target, coverage, entry),
    ),
    teams: await readRosters(context.db, pass, teamIds),
  };
}
