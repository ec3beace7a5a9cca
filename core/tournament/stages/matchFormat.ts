import { withoutDraws } from '@/core/match/draws';
import type { Fixture } from '@/core/schemas/fixture';
import type { MatchFormat } from '@/core/schemas/format';
import type { Stage } from '@/core/schemas/stage';
import { STAGE_MODULES } from '.';

export type FormatScope = 'regular' | 'finals';

/** `finals` for a fixture among the last four of a bracket, and for a custom stage's final. */
export const getFormatScope = ({
  group,
  places,
}: Pick<Fixture, 'group' | 'places'>): FormatScope =>
  group === undefined && places && places[1] <= 4 ? 'finals' : 'regular';

export function getStageMatchFormat(stage: Stage, scope: FormatScope): MatchFormat {
  const format = (scope === 'finals' && stage.finalsMatchFormat) || stage.matchFormat;
  return STAGE_MODULES[stage.kind].allowsDraws ? format : withoutDraws(format);
}
