import { and, eq, type SQL } from 'drizzle-orm';
import type { TeamEntry } from '@/core/schemas/sync';
import type { Team } from '@/core/schemas/team';
import type { Queries } from './database';
import { players, teams } from './schema';
import type { Revision } from './write';

export async function readTeams(db: Queries, where: SQL | undefined): Promise<TeamEntry[]> {
  const rows = await db.query.teams.findMany({
    where,
    columns: { ownerId: false, change: false },
    with: {
      players: {
        columns: { ownerId: false, teamId: false, position: false },
        orderBy: players.position,
      },
    },
  });
  return rows.map(({ version, ...record }) => ({ record, version }));
}

export async function saveTeam(
  tx: Queries,
  { players: roster, ...team }: Team,
  revision: Revision,
) {
  const { ownerId } = revision;
  const row = { ...team, ...revision };
  await tx
    .insert(teams)
    .values(row)
    .onConflictDoUpdate({ target: [teams.ownerId, teams.id], set: row });
  await tx.delete(players).where(and(eq(players.ownerId, ownerId), eq(players.teamId, team.id)));
  if (roster.length === 0) return;
  await tx
    .insert(players)
    .values(roster.map((player, position) => ({ ...player, ownerId, teamId: team.id, position })));
}
