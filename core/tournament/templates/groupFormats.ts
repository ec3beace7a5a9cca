import type { Source } from '@/core/schemas/fixture';
import { range, sum } from '../lists';
import { BYE } from '../sources';
import { dealInSnake } from '../stages/seeding';
import {
  createRange,
  getAdvanceRange,
  getGroupCountRange,
  getKnockoutChoices,
  LEGS_RANGE,
} from './choices';
import { addKnockouts, listPlaceSources } from './knockouts';
import type { FeederStage, FormatTemplate, TemplateContext } from './types';

const SECOND_PHASE_GROUP_SIZE = 4;
const SECOND_PHASE_ADVANCING = 2;

const countSecondPhaseGroups = (entryCount: number) =>
  Math.max(1, Math.round(entryCount / SECOND_PHASE_GROUP_SIZE));

function addGroups(
  seeds: Source[],
  { options: { groupCount, legs }, isSeason, addStage }: TemplateContext,
) {
  const options = { legs, alternatesHome: isSeason || legs > 1 };
  return addStage({ kind: 'roundRobin', entries: dealInSnake(seeds, groupCount), options });
}

/** Deals the first `advancing` of each group into new groups, apart from their group's other teams. */
function dealSecondPhase(feeder: FeederStage, advancing: number): Source[][] {
  const qualifiers = range(advancing).flatMap((index) => listPlaceSources(feeder, index + 1));
  const groups = range(countSecondPhaseGroups(qualifiers.length)).map((): Source[] => []);
  const getOrigin = (source: Source) => source.kind === 'place' && source.group;
  for (const qualifier of qualifiers) {
    const countRematches = (group: Source[]) =>
      group.filter((entry) => getOrigin(entry) === getOrigin(qualifier)).length;
    const [bestGroup] = [...groups].sort(
      (a, b) => a.length - b.length || countRematches(a) - countRematches(b),
    );
    bestGroup?.push(qualifier);
  }
  return groups;
}

export const roundRobin: FormatTemplate = {
  minTeams: 2,
  getChoices: () => ({ legs: LEGS_RANGE }),
  addStages: addGroups,
};

export const groups: FormatTemplate = {
  minTeams: 4,
  getChoices: (teamCount) => ({ groupCount: getGroupCountRange(teamCount, 2), legs: LEGS_RANGE }),
  addStages: addGroups,
};

export const playoffs: FormatTemplate = {
  minTeams: 3,
  getChoices(teamCount, options) {
    const { groupCount, advancePerGroup, secondGroupPhase } = options;
    const qualifierCount = groupCount * advancePerGroup;
    const lastGroups = secondGroupPhase
      ? {
          teamCount: qualifierCount,
          groupCount: countSecondPhaseGroups(qualifierCount),
          advancing: SECOND_PHASE_ADVANCING,
        }
      : { teamCount, groupCount, advancing: advancePerGroup };
    return {
      groupCount: getGroupCountRange(teamCount, 1),
      advancePerGroup: getAdvanceRange(teamCount, groupCount),
      legs: LEGS_RANGE,
      secondGroupPhase: groupCount > 1 && qualifierCount >= 4,
      ...getKnockoutChoices(lastGroups, options),
    };
  },
  addStages(seeds, context) {
    const { advancePerGroup, secondGroupPhase } = context.options;
    const firstPhase = addGroups(seeds, context);
    if (!secondGroupPhase) return addKnockouts(firstPhase, advancePerGroup, context);
    const entries = dealSecondPhase(firstPhase, advancePerGroup);
    const secondPhase = context.addStage({ kind: 'roundRobin', title: 'secondPhase', entries });
    addKnockouts(secondPhase, SECOND_PHASE_ADVANCING, context);
  },
};

export const crossover: FormatTemplate = {
  minTeams: 4,
  getChoices: (teamCount) => ({
    groupCount: createRange(2, teamCount < 8 ? 2 : 4, teamCount < 12 ? 2 : 4, 2),
  }),
  addStages(seeds, context) {
    const { stageId, groupSizes } = addGroups(seeds, context);
    const getSource = (group: number, place: number): Source =>
      place <= (groupSizes[group] ?? 0) ? { kind: 'place', stageId, group, place } : BYE;
    // A crosses with B and C with D; in this order, those two halves meet next.
    const groupOrder = groupSizes.length === 2 ? [0, 1] : [0, 2, 1, 3];
    for (let place = 1; place <= Math.max(...groupSizes); place += 2) {
      const lines = groupOrder.flatMap((group) => [
        getSource(group, place),
        getSource(group ^ 1, place + 1),
      ]);
      const firstPlace = sum(groupSizes.map((size) => Math.min(size, place - 1))) + 1;
      context.addStage({
        kind: 'knockout',
        entries: [lines],
        options: { allPlaces: true, firstPlace },
      });
    }
  },
};
