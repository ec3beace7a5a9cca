import type { BracketSection } from '@/core/tournament/view/bracket';
import { getDestination } from '@/core/tournament/view/queries';
import type {
  DivisionView,
  FixtureView,
  GroupTable,
  TableLine,
  TeamView,
} from '@/core/tournament/view/types';
import { dotted } from './text';
import {
  getLineNote,
  getRoundName,
  getSideName,
  getStageName,
  getTableName,
} from './tournamentWords';
import type { Translate } from './translate';

type Divisions = readonly Pick<DivisionView, 'id' | 'name'>[];

export type RoundLabel = Pick<BracketSection, 'divisionId' | 'stageLabel' | 'name'>;

/** Empty if `divisions` holds a single division. */
export const getDivisionName = (divisions: Divisions, divisionId: string) =>
  (divisions.length > 1 && divisions.find(({ id }) => id === divisionId)?.name) || '';

/** Women · Gold · Semi-final */
export const getRoundPath = (t: Translate, divisions: Divisions, label: RoundLabel) =>
  dotted(
    getDivisionName(divisions, label.divisionId),
    getStageName(t, label.stageLabel),
    getRoundName(t, label.name),
  );

/** Women · Second phase · Group E */
export const getTablePath = (t: Translate, divisions: Divisions, table: GroupTable) =>
  dotted(
    getDivisionName(divisions, table.divisionId),
    getStageName(t, table.stageLabel),
    getTableName(t, table),
  );

/** Women · Final ranking */
export const getRankingTitle = (t: Translate, divisions: Divisions, divisionId: string) =>
  dotted(getDivisionName(divisions, divisionId), t('tournament.finalRanking'));

/** Marks a group winner or a withdrawn team in a final ranking. */
export function getRankingNote(t: Translate, { winners }: DivisionView, team: TeamView) {
  const group = winners.find((winner) => winner.team.id === team.id)?.letter;
  return dotted(
    group && t('dashboard.winner'),
    group && t('tournament.stage.group', { group }),
    team.withdrawnAt && t('entrant.withdrawn'),
  );
}

/** The note of `line`, after the stage that it qualifies for once `table` is complete. */
export const getQualifiedLineNote = (t: Translate, table: GroupTable, line: TableLine) =>
  dotted(table.complete && getStageName(t, getDestination(table, line)), getLineNote(t, line));

/** Empty if no team referees the fixture. */
export const getDutyText = (t: Translate, { duty }: Pick<FixtureView, 'duty'>) =>
  duty ? t('fixture.duty', { team: getSideName(t, duty) }) : '';
