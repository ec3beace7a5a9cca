import type { TournamentFormat } from '@/core/schemas/tournament';
import { modifiedPool, sideOutQualification } from './beachFormats';
import { doubleElim, singleElim } from './bracketFormats';
import { crossover, groups, playoffs, roundRobin } from './groupFormats';
import { custom, swiss } from './openFormats';
import type { FormatTemplate } from './types';

export const TEMPLATES: Record<TournamentFormat, FormatTemplate> = {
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
