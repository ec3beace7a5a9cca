import { immutableJSONPatch } from 'immutable-json-patch';
import { useEffect, useState } from 'react';
import type { Details, PublicView } from '@/core/public/types';
import { follow, type News } from '../follow';

export interface LayoutProps {
  view: PublicView | null;
  stale: boolean;
}

interface Live extends LayoutProps {
  /** What to add to `performance.now()` to get the server's clock. Null until it has been heard. */
  clockOffset: number | null;
}

function after(live: Live, news: News, heardAt: number): Live {
  switch (news.type) {
    case 'stale':
      return { ...live, stale: true };
    case 'clock':
      return { ...live, clockOffset: news.now - heardAt };
    case 'state': {
      const details: Details =
        'patch' in news ? immutableJSONPatch(live.view?.details, news.patch) : news.details;
      return { ...live, stale: false, view: { state: news.state, details } };
    }
    case 'unavailable':
      return { ...live, stale: false, view: null };
    case 'event':
      return live;
  }
}

export function useLive(path: string, { view, stale }: LayoutProps): Live {
  const [live, setLive] = useState<Live>({ view, stale, clockOffset: null });
  useEffect(
    () =>
      follow(path, (news) => {
        const heardAt = performance.now();
        setLive((before) => after(before, news, heardAt));
      }),
    [path],
  );
  return live;
}
