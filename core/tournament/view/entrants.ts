import type { Division } from '@/core/schemas/tournament';
import { STAGE_MODULES } from '../stages';
import type { GroupTable, TournamentView } from './types';

export const includesTeam = ({ lines }: GroupTable, teamId: string) =>
  lines.some(({ team }) => team.id === teamId);

/** The groups that a team of `division` can join or move between. Empty if there are fewer than two. */
export function listEntryGroups({ tables }: TournamentView, { stages: [stage] }: Division) {
  const groups = tables.filter(({ stageId }) => stageId === stage.id);
  const allowsMoves = STAGE_MODULES[stage.kind].minGroupSize !== undefined;
  return allowsMoves && groups.length > 1 ? groups : [];
}

/** The stages in which a ranking rule orders the table of `teamId`. */
export const listRankedStages = (
  { tables }: TournamentView,
  { stages }: Division,
  teamId: string,
) =>
  stages.filter(
    ({ id, kind }) =>
      STAGE_MODULES[kind].usesRankingRule &&
      tables.some((table) => table.stageId === id && includesTeam(table, teamId)),
  );
