import type { StageKind } from '@/core/schemas/stage';
import { custom } from './custom';
import { doubleElimination } from './doubleElimination';
import { heats } from './heats';
import { knockout } from './knockout';
import { pools } from './pools';
import { roundRobin } from './roundRobin';
import { swiss } from './swiss';
import type { StageModule } from './types';

export const STAGE_MODULES: Record<StageKind, StageModule> = {
  roundRobin,
  pools,
  heats,
  swiss,
  knockout,
  doubleElimination,
  custom,
};
