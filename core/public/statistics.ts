import { bySide } from '@/core/match/sides';
import type { MatchStatistics, PlayerStatistics, TeamStatistics } from '@/core/match/statistics';
import { pickFields } from './pickFields';

// The allow-list of statistics.

export type PublicPlayerStatistics = ReturnType<typeof toPublicPlayerStatistics>;
export type PublicTeamStatistics = ReturnType<typeof toPublicTeamStatistics>;
export type PublicStatistics = ReturnType<typeof toPublicStatistics>;

const toPublicPlayerStatistics = (player: PlayerStatistics, showNames: boolean) => ({
  ...pickFields(player, ['number', 'libero', 'captain', 'serves', 'pointsOnServe', 'sanctions']),
  name: showNames ? player.name : '',
});

const toPublicTeamStatistics = (team: TeamStatistics, showNames: boolean) => ({
  ...pickFields(team, ['sideOutRate', 'longestRun']),
  players: team.players.map((player) => toPublicPlayerStatistics(player, showNames)),
});

export const toPublicStatistics = (statistics: MatchStatistics, showNames: boolean) => ({
  ...pickFields(statistics, ['durationMs']),
  teams: bySide((side) => toPublicTeamStatistics(statistics.teams[side], showNames)),
  sets: statistics.sets.map((set) => pickFields(set, ['set', 'leads'])),
});
