import { addGroups } from '../draw/groupStage';
import type { FormatRules } from './types';

export const roundRobin: FormatRules = {
  minTeams: 2,
  draw: (sheet, seeds) => addGroups(sheet, seeds, 1),
};
