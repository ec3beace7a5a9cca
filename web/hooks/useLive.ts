import { useEffect, useState } from 'react';
import type { PublicView } from '@/core/public/types';
import { applyLiveMessage } from '../applyLiveMessage';
import { follow, type News } from '../follow';

export interface LayoutProps {
  view: PublicView | null;
  stale: boolean;
}

export interface Snapshot extends LayoutProps {
  /** The server's clock, in milliseconds, at the latest render or message. */
  serverTime: number;
}

interface Live extends Snapshot {
  /** What to add to `performance.now()` to get the server's clock. Null until it has been heard. */
  clockOffset: number | null;
}

function reduceLiveState(live: Live, message: News, receivedAt: number): Live {
  switch (message.type) {
    case 'stale':
      return { ...live, stale: true };
    case 'clock':
      return { ...live, clockOffset: message.now - receivedAt };
    case 'state':
    case 'unavailable':
      return { ...live, stale: false, view: applyLiveMessage(live.view, message) };
    case 'event':
      return live;
  }
}

const advanceServerTime = (live: Live, receivedAt: number): Live =>
  live.clockOffset === null ? live : { ...live, serverTime: receivedAt + live.clockOffset };

export function useLive(path: string, { view, stale, serverTime }: Snapshot): Live {
  const [live, setLive] = useState<Live>({ view, stale, serverTime, clockOffset: null });
  useEffect(
    () =>
      follow(path, (message) => {
        const receivedAt = performance.now();
        setLive((previous) =>
          advanceServerTime(reduceLiveState(previous, message, receivedAt), receivedAt),
        );
      }),
    [path],
  );
  return live;
}
