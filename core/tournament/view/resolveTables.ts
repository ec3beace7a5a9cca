import type { Source } from '@/core/schemas/fixture';
import type { Stage } from '@/core/schemas/stage';
import { groupBy } from '../lists';
import { getSourceKey, isBye } from '../sources';
import { STAGE_MODULES } from '../stages';
import { isSettled, listKnownTeams } from './queries';
import type { StageContext } from './resolveFixture';
import { resolveSource } from './sides';
import type { FixtureView, GroupTable, StageLabel } from './types';

export const getStageLabel = ({ name, title }: Stage): StageLabel | null =>
  name || title ? { name, title } : null;

/** `nextStages` holds, by place, the stage that each of a group's teams enters. */
function describeQualification(nextStages: (Stage | undefined)[]) {
  const [bestStage] = nextStages;
  const labels = nextStages.map((stage) => (stage ? getStageLabel(stage) : null));
  return {
    advancing: bestStage ? nextStages.filter((stage) => stage === bestStage).length : 0,
    destinations: labels.some(Boolean) ? labels : [],
  };
}

/** The table of each group of the context's stage. `laterStages` follow it in its division. */
export function resolveTables(
  context: StageContext,
  stageFixtures: FixtureView[],
  laterStages: Stage[],
): GroupTable[] {
  const { divisionId, stage, stageLabel, letters, parts, getSummary } = context;
  const { buildTable } = STAGE_MODULES[stage.kind];
  if (!buildTable) return [];

  const seeding = [...parts.teams.values()];
  const fixturesByGroup = groupBy(stageFixtures, ({ group }) => group);
  const stagesByEntry = new Map(
    laterStages.flatMap((later) =>
      later.entries.flat().map((entry) => [getSourceKey(entry), later] as const),
    ),
  );
  const findNextStage = (source: Source) => stagesByEntry.get(getSourceKey(source));
  const listLaterStarts = () =>
    laterStages.flatMap(({ fixtures }) =>
      fixtures.flatMap(({ matchId }) => getSummary(matchId)?.startedAt ?? []),
    );

  return stage.entries.map((entries, group) => {
    const stageId = stage.id;
    const fixtures = fixturesByGroup.get(group) ?? [];
    const sides = entries.map((entry) => resolveSource(entry, parts));
    const teams = listKnownTeams(sides).sort((a, b) => seeding.indexOf(a) - seeding.indexOf(b));
    const pending = sides.filter((side) => side.kind !== 'team' && !isBye(side));
    return {
      divisionId,
      stageId,
      stageLabel,
      group,
      letter: letters[group] ?? '',
      pending,
      deductions: stage.deductions.filter(({ teamId }) => teams.some(({ id }) => id === teamId)),
      complete: pending.length === 0 && fixtures.length > 0 && fixtures.every(isSettled),
      ...buildTable({ stage, teams, fixtures, listLaterStarts }),
      ...describeQualification(
        entries.map((_, index) =>
          findNextStage({ kind: 'place', stageId, group, place: index + 1 }),
        ),
      ),
    };
  });
}
