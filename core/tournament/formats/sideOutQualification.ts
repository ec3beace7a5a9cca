import { MAX_HEAT_TEAMS } from '@/core/schemas/setup';
import { snake } from '../draw/groupStage';
import { addKnockout } from '../draw/knockout';
import { qualifiersDraw } from '../draw/qualifiers';
import { between, qualifyingChoices } from './choices';
import type { FormatRules } from './types';

const heatCount = (teamCount: number) => Math.ceil(teamCount / MAX_HEAT_TEAMS);

export const sideOutQualification: FormatRules = {
  minTeams: 3,
  beachOnly: true,
  choices: (teamCount, { advancePerGroup }) => ({
    heatTarget: between(1, 99, 15),
    ...qualifyingChoices(teamCount, heatCount(teamCount), advancePerGroup),
  }),
  advancing: ({ advancePerGroup }) => advancePerGroup,
  draw(sheet, seeds, { advancePerGroup, thirdPlace }) {
    const heats = snake(seeds, heatCount(seeds.length));
    heats.forEach((pairs, group) => sheet.add({ stage: 'heat', group, round: 1 }, pairs));
    addKnockout(sheet, qualifiersDraw(heats.length, advancePerGroup), thirdPlace);
  },
};
