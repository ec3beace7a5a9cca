import { addGroups } from '../draw/groupStage';
import { between, groupCounts } from './choices';
import type { FormatRules } from './types';

export const groups: FormatRules = {
  minTeams: 4,
  choices: (teamCount, { groupCount }) => ({
    groupCount: groupCounts(teamCount, 2),
    advancePerGroup: between(1, Math.floor(teamCount / groupCount), 2),
  }),
  advancing: ({ advancePerGroup }) => advancePerGroup,
  draw: (sheet, seeds, { groupCount }) => addGroups(sheet, seeds, groupCount),
};
