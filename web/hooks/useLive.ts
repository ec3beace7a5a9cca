import { useEffect, useEffectEvent, useState } from 'react';
import type { PublicView, VersionedView } from '@/core/public/types';
import { feedPath, type Topic } from '../address';
import { followFeed, type FeedUpdate } from '../follow';

export interface LayoutProps {
  view: PublicView | null;
  stale: boolean;
  /** Whether `view` is still the excerpt of an earlier selection. */
  isLoading: boolean;
}

export interface Snapshot {
  view: VersionedView | null;
  stale: boolean;
  /** The server's clock, in milliseconds, at the latest render or message. */
  serverTime: number;
}

interface Live extends Snapshot {
  /** The topic that `view` answers. */
  topic: Topic;
  /** What to add to `performance.now()` to get the server's clock. Null until it has been heard. */
  clockOffset: number | null;
}

function reduceLiveState(live: Live, topic: Topic, update: FeedUpdate, receivedAt: number): Live {
  switch (update.type) {
    case 'stale':
      return { ...live, stale: true };
    case 'clock':
      return { ...live, clockOffset: update.now - receivedAt };
    case 'view':
      return { ...live, stale: false, topic, view: update.view };
  }
}

const advanceServerTime = (live: Live, receivedAt: number): Live =>
  live.clockOffset === null ? live : { ...live, serverTime: receivedAt + live.clockOffset };

const isWholeTournament = (view: PublicView | null) =>
  view?.details.kind === 'tournament' && !('selection' in view.details);

/** Keeps `snapshot`, which the server rendered for the first `requestedTopic`, current. */
export function useLive(requestedTopic: Topic, { view, stale, serverTime }: Snapshot) {
  const [topic, setTopic] = useState(requestedTopic);
  const [live, setLive] = useState<Live>({ view, stale, serverTime, topic, clockOffset: null });
  // A whole tournament answers every selection, so its feed is kept.
  if (feedPath(requestedTopic) !== feedPath(topic) && !isWholeTournament(live.view))
    setTopic(requestedTopic);

  const isLoading = live.topic !== topic;
  const getKnownView = useEffectEvent(() => ({ view: live.view, isLoading }));
  useEffect(
    () =>
      followFeed(topic, getKnownView(), (update) => {
        const receivedAt = performance.now();
        setLive((previous) =>
          advanceServerTime(reduceLiveState(previous, topic, update, receivedAt), receivedAt),
        );
      }),
    [topic],
  );
  return { ...live, isLoading };
}
