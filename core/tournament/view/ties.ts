import type { Tournament } from '@/core/schemas/tournament';
import { findStage } from '../record';
import { STAGE_MODULES } from '../stages';
import { listLevelRuns } from '../standings/rankTeams';
import type { GroupTable, TableLine } from './types';

export const isOrderedByOrganizer = (run: TableLine[]) =>
  run.some(({ aheadBy }) => aheadBy === 'organizer');

/** The runs of tied teams to offer for ordering: all once `table` is complete, before that only ordered ones. */
export function listOrderableTies(tournament: Tournament, table: GroupTable): TableLine[][] {
  const stage = findStage(tournament, table.stageId);
  if (!stage || !STAGE_MODULES[stage.kind].usesRankingRule) return [];
  return listLevelRuns(table.lines).filter(
    (run) => run.length > 1 && (table.complete || isOrderedByOrganizer(run)),
  );
}
