import { addGroups } from '../draw/groupStage';
import { addKnockout } from '../draw/knockout';
import { qualifiersDraw } from '../draw/qualifiers';
import { groupCounts, qualifyingChoices } from './choices';
import type { FormatRules } from './types';

export const playoffs: FormatRules = {
  minTeams: 3,
  laterStage: 'knockout',
  choices: (teamCount, { groupCount, advancePerGroup }) => ({
    groupCount: groupCounts(teamCount, 1),
    ...qualifyingChoices(teamCount, groupCount, advancePerGroup),
  }),
  advancing: ({ advancePerGroup }) => advancePerGroup,
  draw(sheet, seeds, { groupCount, advancePerGroup, thirdPlace }) {
    addGroups(sheet, seeds, groupCount);
    addKnockout(sheet, qualifiersDraw(groupCount, advancePerGroup), thirdPlace);
  },
};
