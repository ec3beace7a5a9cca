import * as z from 'zod';

export const RANKING_MEASURES = [
  'wins',
  'matchPoints',
  'setRatio',
  'setDifference',
  'pointRatio',
  'pointDifference',
  /** The criteria before it, taken over the tied teams' matches against each other. */
  'headToHead',
  /** A team that beat all the other tied teams is first, and one that lost to all is last. */
  'sweep',
] as const;

export const TIE_SIZES = ['any', 'two', 'more'] as const;
export const MAX_CRITERIA = 12;
export const TABLE_POINTS = { min: -99, max: 99 };

const criterionSchema = z.object({
  measure: z.enum(RANKING_MEASURES),
  /** Whether the measure counts only the matches among the tied teams. */
  isAmongTied: z.boolean(),
  /** The number of tied teams to which it applies. */
  tieSize: z.enum(TIE_SIZES),
});

const pointsSchema = z.int().min(TABLE_POINTS.min).max(TABLE_POINTS.max);

export const rankingRuleSchema = z.object({
  points: z.object({
    win: pointsSchema,
    decidingSetWin: pointsSchema,
    draw: pointsSchema,
    decidingSetLoss: pointsSchema,
    loss: pointsSchema,
    default: pointsSchema,
    eachSet: pointsSchema,
  }),
  /** The seeding separates the teams that these leave tied. */
  criteria: z.array(criterionSchema).min(1).max(MAX_CRITERIA),
});

export type Criterion = z.infer<typeof criterionSchema>;
export type RankingMeasure = Criterion['measure'];
export type RankingRule = z.infer<typeof rankingRuleSchema>;
