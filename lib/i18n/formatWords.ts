import { mostSets } from '@/core/match/setRules';
import type { MatchFormat } from '@/core/schemas/format';
import { dotted } from './text';
import type { Translate } from './translate';

/** Best of 5 to 25, deciding set to 15 */
export const scoringText = (t: Translate, format: MatchFormat) =>
  t(mostSets(format) === 1 ? 'format.oneSet' : 'format.bestOf', {
    sets: mostSets(format),
    points: format.pointsPerSet,
    deciding: format.decidingSetPoints,
  });

/** 2 timeouts a set · 6 substitutions */
export const allowancesText = (t: Translate, { timeoutsPerSet, subsPerSet }: MatchFormat) =>
  dotted(
    t('format.timeouts', { count: timeoutsPerSet }),
    subsPerSet ? t('format.substitutions', { count: subsPerSet }) : t('format.noSubstitutions'),
  );
