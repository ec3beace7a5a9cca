import type { FormatRules } from './types';

/** Starts empty: see customFixtures.ts. */
export const custom: FormatRules = { minTeams: 2, laterStage: 'final', openTable: 'custom' };
