import * as z from 'zod';
import { err, ok, type Result } from '@/core/result';
import { playerSchema, teamSchema, type Player, type Team } from '@/core/schemas/team';
import {
  applyFieldChange,
  fieldChangeSchema,
  fillEmptyFields,
  listFieldChanges,
  parseRecord,
  setFieldSchema,
  setsSameField,
  toSetField,
} from './fields';
import type { FieldModel } from './model';

const teamFieldsSchema = teamSchema.omit({ players: true });

const teamCommandSchema = z.discriminatedUnion('type', [
  setFieldSchema,
  z.object({ type: z.literal('addPlayer'), player: playerSchema }),
  z.object({ type: z.literal('removePlayer'), playerId: playerSchema.shape.id }),
  z.object({
    type: z.literal('editPlayer'),
    /** The number and name identify the player in a notice, if the command is dropped. */
    player: playerSchema.pick({ id: true, number: true, name: true }),
    changes: z.array(fieldChangeSchema),
  }),
  z.object({ type: z.literal('import'), record: teamSchema }),
]);

const teamViolationSchema = z.enum(['invalid', 'playerRemoved']);

export type TeamCommand = z.infer<typeof teamCommandSchema>;
export type TeamViolation = z.infer<typeof teamViolationSchema>;

const findPlayer = (players: readonly Player[], id: string) =>
  players.find((player) => player.id === id);

const isCaptain = ({ role }: Player) => role === 'captain';

const demoteCaptain = (player: Player): Player =>
  isCaptain(player) ? { ...player, role: 'player' } : player;

/** Adds or replaces `player`, keeping the roster in shirt order with at most one captain. */
function upsertPlayer(team: Team, player: Player): Team {
  const others = team.players.filter(({ id }) => id !== player.id);
  const players = [...(isCaptain(player) ? others.map(demoteCaptain) : others), player];
  return { ...team, players: players.sort((a, b) => a.number - b.number) };
}

function importTeam(team: Team, source: Team) {
  const hasCaptain = team.players.some(isCaptain);
  const { players } = source.players
    .filter(({ id }) => !findPlayer(team.players, id))
    .map((player) => (hasCaptain ? demoteCaptain(player) : player))
    .reduce(upsertPlayer, team);
  return parseRecord(teamSchema, {
    ...fillEmptyFields(teamFieldsSchema, team, source),
    players: players.map((player) =>
      fillEmptyFields(playerSchema, player, findPlayer(source.players, player.id) ?? player),
    ),
  });
}

function applyTeamCommand(team: Team, command: TeamCommand): Result<Team, TeamViolation> {
  switch (command.type) {
    case 'setField':
      return parseRecord(teamSchema, applyFieldChange(team, command));
    case 'addPlayer':
      if (findPlayer(team.players, command.player.id)) return ok(team);
      return parseRecord(teamSchema, upsertPlayer(team, command.player));
    case 'removePlayer':
      return ok({ ...team, players: team.players.filter(({ id }) => id !== command.playerId) });
    case 'editPlayer': {
      const player = findPlayer(team.players, command.player.id);
      if (!player) return err('playerRemoved');
      const edited = parseRecord(playerSchema, command.changes.reduce(applyFieldChange, player));
      return edited.ok ? ok(upsertPlayer(team, edited.value)) : edited;
    }
    case 'import':
      return importTeam(team, command.record);
  }
}

function listRosterCommands(before: readonly Player[], after: readonly Player[]): TeamCommand[] {
  const removals = before
    .filter(({ id }) => !findPlayer(after, id))
    .map(({ id }): TeamCommand => ({ type: 'removePlayer', playerId: id }));
  const edits = after.flatMap((player): TeamCommand[] => {
    const { id, number, name } = player;
    const original = findPlayer(before, id);
    if (!original) return [{ type: 'addPlayer', player }];
    const changes = listFieldChanges(playerSchema, original, player);
    return changes.length > 0
      ? [{ type: 'editPlayer', player: { id, number, name }, changes }]
      : [];
  });
  return [...removals, ...edits];
}

export const teamModel: FieldModel<Team, TeamCommand, TeamViolation> = {
  recordSchema: teamSchema,
  commandSchema: teamCommandSchema,
  violationSchema: teamViolationSchema,
  applyCommand: applyTeamCommand,
  supersedes: setsSameField,
  createImportCommand: (record) => ({ type: 'import', record }),
  listCommands: (before, after) => [
    ...listFieldChanges(teamFieldsSchema, before, after).map(toSetField),
    ...listRosterCommands(before.players ?? [], after.players ?? []),
  ],
};
