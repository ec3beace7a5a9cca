import { useEffect, useState } from 'react';
import type { Tournament } from '@/core/schemas/tournament';
import { buildTrialCard, type FormatEdit } from '@/core/tournament/draft/formats';
import type { FormatCard } from '@/core/tournament/templates/card';
import type { TournamentResult } from '@/core/tournament/violation';

/** `key` and `draft` together must determine `edit`. */
export interface Trial<Key> {
  key: Key;
  draft: Tournament;
  edit: FormatEdit;
}

type Cards<Key extends string> = Partial<
  Record<Key, { draft: Tournament; card: TournamentResult<FormatCard> }>
>;

/**
 * Builds the card of each of `trials` in order, one for each turn of the event loop, since each
 * plans a timetable. Until a key's card is rebuilt, the returned lookup gives its previous card.
 */
export function useTrialCards<Key extends string>(trials: Trial<Key>[]) {
  const [cards, setCards] = useState<Cards<Key>>({});
  const staleTrial = trials.find(({ key, draft }) => cards[key]?.draft !== draft);

  useEffect(() => {
    if (!staleTrial) return;
    const { key, draft, edit } = staleTrial;
    const timer = setTimeout(() => {
      const card = buildTrialCard(draft, edit);
      setCards((current) => ({ ...current, [key]: { draft, card } }));
    });
    return () => clearTimeout(timer);
  }, [staleTrial]);

  return (key: Key) => cards[key]?.card;
}
