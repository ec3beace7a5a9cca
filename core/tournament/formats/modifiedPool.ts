import { snake } from '../draw/groupStage';
import { addKnockout, addPlacement, paddedDraw } from '../draw/knockout';
import { qualifiersDraw } from '../draw/qualifiers';
import type { FormatRules } from './types';

const POOL_SIZE = 4;
const ADVANCING = 3;

export const modifiedPool: FormatRules = {
  minTeams: 6,
  beachOnly: true,
  laterStage: 'knockout',
  choices: () => ({ thirdPlace: true }),
  advancing: () => ADVANCING,
  draw(sheet, seeds, { thirdPlace }) {
    const pools = snake(seeds, Math.ceil(seeds.length / POOL_SIZE));
    // A pool of three is a pool of four whose fourth team is a bye.
    pools.forEach((teams, group) => {
      addPlacement(sheet, { stage: 'pool', group, round: 1 }, paddedDraw(teams), 1);
    });
    addKnockout(sheet, qualifiersDraw(pools.length, ADVANCING), thirdPlace);
  },
};
