import { dequal } from 'dequal';
import type { Criterion, RankingMeasure, RankingRule } from '@/core/schemas/rankingRule';

export const createCriterion = (
  measure: RankingMeasure,
  fields: Partial<Criterion> = {},
): Criterion => ({ measure, isAmongTied: false, tieSize: 'any', ...fields });

const createCriteria = (...measures: RankingMeasure[]) =>
  measures.map((measure) => createCriterion(measure));

const NO_POINTS = {
  win: 0,
  decidingSetWin: 0,
  draw: 0,
  decidingSetLoss: 0,
  loss: 0,
  default: 0,
  eachSet: 0,
};

const THREE_POINTS = { ...NO_POINTS, win: 3, decidingSetWin: 2, draw: 1, decidingSetLoss: 1 };

export const RANKING_PRESET_NAMES = [
  'spec',
  'fivb',
  'league',
  'fivbBeach',
  'usav',
  'setsWon',
] as const;

export type RankingPresetName = (typeof RANKING_PRESET_NAMES)[number];

export const RANKING_PRESETS: Record<RankingPresetName, RankingRule> = {
  spec: {
    points: THREE_POINTS,
    criteria: createCriteria('wins', 'setRatio', 'pointRatio', 'headToHead'),
  },
  fivb: {
    points: THREE_POINTS,
    criteria: createCriteria('wins', 'matchPoints', 'setRatio', 'pointRatio', 'headToHead'),
  },
  league: {
    points: THREE_POINTS,
    criteria: createCriteria('matchPoints', 'wins', 'setRatio', 'pointRatio', 'headToHead'),
  },
  fivbBeach: {
    points: { ...NO_POINTS, win: 2, decidingSetWin: 2, draw: 1, decidingSetLoss: 1, loss: 1 },
    criteria: [
      createCriterion('matchPoints'),
      createCriterion('pointRatio', { isAmongTied: true, tieSize: 'more' }),
      createCriterion('pointRatio'),
      createCriterion('headToHead', { tieSize: 'two' }),
    ],
  },
  // A share of sets or points orders teams exactly as the ratio does.
  usav: {
    points: THREE_POINTS,
    criteria: [
      createCriterion('wins'),
      createCriterion('headToHead', { tieSize: 'two' }),
      createCriterion('sweep', { tieSize: 'more' }),
      ...createCriteria('setRatio', 'pointRatio'),
    ],
  },
  setsWon: {
    points: { ...NO_POINTS, eachSet: 1 },
    criteria: createCriteria('matchPoints', 'headToHead', 'pointDifference'),
  },
};

/** Undefined for a rule that the organizer has edited. */
export const findRankingPreset = (rule: RankingRule) =>
  RANKING_PRESET_NAMES.find((name) => dequal(RANKING_PRESETS[name], rule));

export const usesMeasure = ({ criteria }: RankingRule, ...measures: RankingMeasure[]) =>
  criteria.some(({ measure }) => measures.includes(measure));
