import type { HistoryEntry } from '@/core/match/replay';
import { scoreText } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { dotted } from '@/lib/i18n/text';
import type { Translate } from '@/lib/i18n/translate';
import type { Desk } from '../desk';

export interface EntryEditProps {
  desk: Desk;
  entry: HistoryEntry;
  onBack: () => void;
}

/** "Set 2 · 14–12", with the score in the order of the history. */
export const getMomentText = (t: Translate, { left }: MatchState, { set, score }: HistoryEntry) =>
  dotted(t('stats.set', { set }), scoreText(score, left));
