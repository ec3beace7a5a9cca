import { useEffect, useState } from 'react';
import type { PublicView } from '@/core/public/types';
import { applyLiveMessage } from '../applyLiveMessage';
import { follow, type News } from '../follow';

export interface LayoutProps {
  view: PublicView | null;
  stale: boolean;
}

interface Live extends LayoutProps {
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

export function useLive(path: string, { view, stale }: LayoutProps): Live {
  const [live, setLive] = useState<Live>({ view, stale, clockOffset: null });
  useEffect(
    () =>
      follow(path, (message) => {
        const receivedAt = performance.now();
        setLive((previous) => reduceLiveState(previous, message, receivedAt));
      }),
    [path],
  );
  return live;
}
