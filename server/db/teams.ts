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
  return rows.map(({ version, otherFields, ...team }) => {
    const roster = team.players.map(({ otherFields, ...player }) => ({
      ...player,
      ...otherFields,
    }));
    return { record: { ...team, ...otherFields, players: roster }, version };
  });
}

export async function saveTeam(tx: Queries, team: Team, revision: Revision) {
  const { ownerId } = revision;
  const { id: teamId, name, code, colour, updatedAt, players: roster, ...otherFields } = team;
  const row = { id: teamId, name, code, colour, updatedAt, otherFields, ...revision };
  await tx
    .insert(teams)
    .values(row)
    .onConflictDoUpdate({ target: [teams.ownerId, teams.id], set: row });
  await tx.delete(players).where(and(eq(players.ownerId, ownerId), eq(players.teamId, teamId)));
  if (roster.length === 0) return;
  const playerRows = roster.map(({ id, number, name, role, ...otherFields }, position) => {
    return { ownerId, teamId, position, id, number, name, role, otherFields };
  });
  await tx.insert(players).values(playerRows);
}
