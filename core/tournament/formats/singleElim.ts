import { addKnockout, paddedDraw } from '../draw/knockout';
import { hasSemifinals } from './choices';
import type { FormatRules } from './types';

export const singleElim: FormatRules = {
  minTeams: 2,
  laterStage: 'lastRounds',
  choices: (teamCount) => ({ thirdPlace: hasSemifinals(teamCount) }),
  draw: (sheet, seeds, { thirdPlace }) => addKnockout(sheet, paddedDraw(seeds), thirdPlace),
};
