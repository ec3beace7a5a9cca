import type { Source } from '@/core/schemas/tournament';
import { addGroups } from '../draw/groupStage';
import { addPlacement } from '../draw/knockout';
import { BYE } from '../draw/sheet';
import { between } from './choices';
import type { FormatRules } from './types';

export const crossover: FormatRules = {
  minTeams: 4,
  laterStage: 'knockout',
  choices: (teamCount) => ({
    groupCount: between(2, teamCount < 8 ? 2 : 4, teamCount < 12 ? 2 : 4, 2),
  }),
  advancing: () => 2,
  draw(sheet, seeds, { groupCount }) {
    const groups = addGroups(sheet, seeds, groupCount);
    const source = (group: number, place: number): Source =>
      groups[group]?.[place - 1] ? { kind: 'place', group, place } : BYE;
    // A crosses with B and C with D; in this order, those two halves meet next.
    const order = groupCount === 2 ? [0, 1] : [0, 2, 1, 3];
    for (let place = 1; (place - 1) * groupCount < seeds.length; place += 2) {
      const tier = order.flatMap((group) => [source(group, place), source(group ^ 1, place + 1)]);
      addPlacement(sheet, { stage: 'knockout', round: 1 }, tier, (place - 1) * groupCount + 1);
    }
  },
};
