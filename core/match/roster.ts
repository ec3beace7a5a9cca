import type { CorrectionOf } from '@/core/schemas/correction';
import type { MatchFormat } from '@/core/schemas/format';
import type { MatchTeam, RosterEntry } from '@/core/schemas/setup';
import type { Player, TeamBadge } from '@/core/schemas/team';

function numberedSquadSize({ playersOnCourt, subsPerSet, rotates }: MatchFormat) {
  if (subsPerSet === null) return playersOnCourt;
  return playersOnCourt + (rotates ? playersOnCourt : 1);
}

/** The fewest players with whom a team may play. */
export const getMinPlayers = ({ scoreOnly, minPlayersOnCourt, playersOnCourt }: MatchFormat) =>
  scoreOnly ? 0 : Math.min(playersOnCourt, minPlayersOnCourt ?? playersOnCourt);

/** Returns the players in a `teamName` such as "Berg / Costa", or [] unless it names a whole lineup. */
function parsePlayerNames(teamName: string, { playersOnCourt }: MatchFormat): string[] {
  const names = teamName.split('/').map((name) => name.trim());
  return names.length === playersOnCourt && names.every(Boolean) ? names : [];
}

/** Gives the first of `players` the names in the team's `name`, unless any player has one. */
export function fillPlayerNames(
  { name, players }: Pick<MatchTeam, 'name' | 'players'>,
  format: MatchFormat,
): RosterEntry[] {
  if (players.some((player) => player.name)) return players;
  const names = parsePlayerNames(name, format);
  return players.map((player, index) => ({ ...player, name: names[index] ?? '' }));
}

export const createUnnamedPlayer = (number: number): RosterEntry => ({
  number,
  name: '',
  libero: false,
});

function createNumberedRoster(name: string, format: MatchFormat): RosterEntry[] {
  const players = Array.from({ length: numberedSquadSize(format) }, (_, index) =>
    createUnnamedPlayer(index + 1),
  );
  return fillPlayerNames({ name, players }, format);
}

/**
 * A saved or typed team as it takes the court. One without a roster gets numbered players and a
 * bench. An entered roster is never extended, and a score-only match has no players.
 */
export function teamForMatch(
  { id, name, colour, players = [] }: TeamBadge & { players?: readonly Omit<Player, 'id'>[] },
  format: MatchFormat,
): MatchTeam {
  if (format.scoreOnly) return { id, name, colour, players: [], captain: null };
  const roster =
    players.length === 0
      ? createNumberedRoster(name, format)
      : players.map((player) => ({
          number: player.number,
          name: player.name,
          libero: player.role === 'libero',
        }));
  return {
    id,
    name,
    colour,
    players: roster.sort((a, b) => a.number - b.number),
    captain: players.find(({ role }) => role === 'captain')?.number ?? null,
  };
}

/** The roster's liberos, as far as the format allows them and the team can spare them. */
export function rosterLiberos(
  { players }: Pick<MatchTeam, 'players'>,
  format: MatchFormat,
): number[] {
  const spare = Math.max(0, players.length - format.playersOnCourt);
  return players
    .filter(({ libero }) => libero)
    .slice(0, Math.min(format.maxLiberos, spare))
    .map(({ number }) => number);
}

export const shirtNumbers = ({ players }: MatchTeam) => players.map(({ number }) => number);

export const firstRepeated = (numbers: readonly number[]) =>
  numbers.find((number, index) => numbers.indexOf(number) < index);

export function withPlayer(team: MatchTeam, player: RosterEntry): MatchTeam {
  if (shirtNumbers(team).includes(player.number)) return team;
  return { ...team, players: [...team.players, player].sort((a, b) => a.number - b.number) };
}

export const renamed = (
  team: MatchTeam,
  names: CorrectionOf<'names'>['teams']['A'],
): MatchTeam => ({
  ...team,
  ...names,
  players: team.players.map((player) => ({
    ...player,
    ...names.players.find(({ number }) => number === player.number),
  })),
});
