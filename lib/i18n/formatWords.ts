import { getMinPlayers } from '@/core/match/roster';
import { hasDecidingSet, hasPointTarget, mostSets } from '@/core/match/setRules';
import { scoreText } from '@/core/match/sides';
import type { MatchFormat, MatchLength } from '@/core/schemas/format';
import { dotted } from './text';
import type { Translate } from './translate';

/** 25 (cap 27) */
const getTargetText = (t: Translate, points: number, cap: number | undefined) =>
  cap ? `${points} (${t('format.cap', { cap })})` : String(points);

/** Best of 5 to 25, deciding set to 15 */
export function getLengthText(t: Translate, length: MatchLength): string {
  const points = getTargetText(t, length.pointsPerSet, length.pointCap);
  const deciding = getTargetText(t, length.decidingSetPoints, length.decidingSetCap);
  const sets = mostSets(length);
  if (sets === 1) return t('format.oneSet', { points });
  if (!length.fixedSets) return t('format.bestOf', { sets, points, deciding });
  const allSets = t('format.fixedSets', { count: sets, points });
  return hasDecidingSet(length)
    ? `${allSets}, ${t('format.lastSet', { points: deciding })}`
    : allSets;
}

/** 2 sets to 25 · from 4–4 · 40 min in all */
export function scoringText(t: Translate, format: MatchFormat): string {
  const { startingScore, timeLimit } = format;
  return dotted(
    hasPointTarget(format)
      ? getLengthText(t, format)
      : t('format.setCount', { count: mostSets(format) }),
    !!startingScore &&
      t('format.startsAt', { score: scoreText({ A: startingScore, B: startingScore }) }),
    timeLimit && t(`format.timeLimit.${timeLimit.scope}`, { minutes: timeLimit.minutes }),
  );
}

/** 2 timeouts a set · 6 substitutions */
export function allowancesText(t: Translate, format: MatchFormat): string {
  const { timeoutsPerSet, subsPerSet, serveLimit, playersOnCourt: max } = format;
  const min = getMinPlayers(format);
  const playerRules = dotted(
    subsPerSet ? t('format.substitutions', { count: subsPerSet }) : t('format.noSubstitutions'),
    min < max && t('format.playerRange', { min, max }),
  );
  return dotted(
    t('format.timeouts', { count: timeoutsPerSet }),
    !format.scoreOnly && playerRules,
    serveLimit && t('format.serveLimit', { serves: serveLimit.serves }),
  );
}
