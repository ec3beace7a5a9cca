import type { TournamentFormat } from '@/core/schemas/tournament';
import { crossover } from './crossover';
import { custom } from './custom';
import { doubleElim } from './doubleElim';
import { groups } from './groups';
import { modifiedPool } from './modifiedPool';
import { playoffs } from './playoffs';
import { roundRobin } from './roundRobin';
import { sideOutQualification } from './sideOutQualification';
import { singleElim } from './singleElim';
import { swiss } from './swiss';
import type { FormatRules } from './types';

export const FORMATS: Record<TournamentFormat, FormatRules> = {
  roundRobin,
  groups,
  playoffs,
  singleElim,
  doubleElim,
  swiss,
  crossover,
  custom,
  modifiedPool,
  sideOutQualification,
};
