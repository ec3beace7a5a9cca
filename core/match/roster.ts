import type { CorrectionOf } from '@/core/schemas/correction';
import type { MatchFormat } from '@/core/schemas/format';
import type { MatchTeam, RosterEntry } from '@/core/schemas/setup';
import type { Player, TeamBadge } from '@/core/schemas/team';

function numberedSquadSize({ playersOnCourt, subsPerSet, rotates }: MatchFormat) {
  if (subsPerSet === null) return playersOnCourt;
  return playersOnCourt + (rotates ? playersOnCourt : 1);
}

/**
 * A saved or typed team as it takes the court. One without a roster gets numbered players and a
 * bench; one with too few players is made up to a full lineup.
 */
export function teamForMatch(
  { id, name, colour, players = [] }: TeamBadge & { players?: readonly Omit<Player, 'id'>[] },
  format: MatchFormat,
): MatchTeam {
  const roster = players.map((player) => ({
    number: player.number,
    name: player.name,
    libero: player.role === 'libero',
  }));
  const size = roster.length === 0 ? numberedSquadSize(format) : format.playersOnCourt;
  for (let number = 1; roster.length < size; number++) {
    if (!roster.some((player) => player.number === number))
      roster.push({ number, name: '', libero: false });
  }
  return {
    id,
    name,
    colour,
    players: roster.sort((a, b) => a.number - b.number),
    captain: players.find(({ role }) => role === 'captain')?.number ?? null,
  };
}

/** The roster's liberos, as far as the format allows them and the team can spare them. */
export function rosterLiberos({ players }: MatchTeam, format: MatchFormat): number[] {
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
