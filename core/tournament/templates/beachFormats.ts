import { MAX_HEAT_TEAMS } from '@/core/schemas/setup';
import { DEFAULT_HEAT_TARGET } from '../stages/heats';
import { POOL_SIZE } from '../stages/pools';
import { dealInSnake } from '../stages/seeding';
import { createRange, getAdvanceRange, getKnockoutChoices } from './choices';
import { addKnockouts } from './knockouts';
import type { FormatTemplate } from './types';

const ADVANCING_PER_POOL = 3;

const countPools = (teamCount: number) => Math.ceil(teamCount / POOL_SIZE);
const countHeats = (teamCount: number) => Math.ceil(teamCount / MAX_HEAT_TEAMS);

export const modifiedPool: FormatTemplate = {
  minTeams: 6,
  beachOnly: true,
  getChoices: (teamCount, options) =>
    getKnockoutChoices(
      { teamCount, groupCount: countPools(teamCount), advancing: ADVANCING_PER_POOL },
      options,
    ),
  addStages(seeds, context) {
    const pools = context.addStage({
      kind: 'pools',
      entries: dealInSnake(seeds, countPools(seeds.length)),
    });
    addKnockouts(pools, ADVANCING_PER_POOL, context);
  },
};

export const sideOutQualification: FormatTemplate = {
  minTeams: 3,
  beachOnly: true,
  getChoices(teamCount, options) {
    const groupCount = countHeats(teamCount);
    return {
      heatTarget: createRange(1, 99, DEFAULT_HEAT_TARGET),
      advancePerGroup: getAdvanceRange(teamCount, groupCount),
      ...getKnockoutChoices({ teamCount, groupCount, advancing: options.advancePerGroup }, options),
    };
  },
  addStages(seeds, context) {
    const { heatTarget, advancePerGroup } = context.options;
    const entries = dealInSnake(seeds, countHeats(seeds.length));
    addKnockouts(
      context.addStage({ kind: 'heats', entries, options: { heatTarget } }),
      advancePerGroup,
      context,
    );
  },
};
