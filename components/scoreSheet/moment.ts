import { scoreText, type Score, type Side } from '@/core/match/sides';
import { dotted } from '@/lib/i18n/text';
import type { Translate } from '@/lib/i18n/translate';

/** "Set 2 · 12–10", with the points of `first` in front. */
export const getMomentText = (
  t: Translate,
  { set, score }: { set: number; score: Score },
  first: Side,
) => dotted(t('stats.set', { set }), scoreText(score, first));
