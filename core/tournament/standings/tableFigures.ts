import type { GroupTable, TableColumn, TableLine } from '../view/types';

export const getLineFigures = (
  { kind }: Pick<GroupTable, 'kind'>,
  line: TableLine,
): Record<TableColumn, string | number> => ({
  played: line.played,
  wins: line.wins,
  draws: line.draws,
  losses: line.losses,
  matchPoints: line.matchPoints,
  sets: `${line.setsWon}–${line.setsLost}`,
  points: kind === 'heat' ? line.pointsWon : `${line.pointsWon}–${line.pointsLost}`,
});
