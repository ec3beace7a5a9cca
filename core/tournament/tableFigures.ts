import type { GroupTable, TableLine } from './types';

/** The columns that a table shows after the place and the team. */
export function tableColumns({ kind, rule }: GroupTable): (keyof ReturnType<typeof lineFigures>)[] {
  if (kind === 'heat') return ['points'];
  if (kind === 'pool') return ['played', 'wins', 'losses'];
  return rule === 'fivb'
    ? ['played', 'wins', 'losses', 'matchPoints', 'sets', 'points']
    : ['played', 'wins', 'losses', 'sets', 'points'];
}

export const lineFigures = ({ kind }: GroupTable, line: TableLine) => ({
  played: line.played,
  wins: line.wins,
  losses: line.losses,
  matchPoints: line.matchPoints,
  sets: `${line.setsWon}–${line.setsLost}`,
  points: kind === 'heat' ? line.pointsWon : `${line.pointsWon}–${line.pointsLost}`,
});
