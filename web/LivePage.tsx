import { useEffect, useMemo, useState } from 'react';
import type { ScheduleRange } from '@/core/public/types';
import { createTranslator, type Language, type Message } from '@/lib/i18n/translate';
import { formatQuery, toSelection, viewAt, type Address } from './address';
import { useLive, type Snapshot } from './hooks/useLive';
import { useNames } from './hooks/useNames';
import { ClockContext, PageContext, type Page, type PageOptions } from './pageContext';
import { Overlay } from './screens/Overlay';
import { Tv } from './screens/Tv';
import { Site } from './Site';
import { NamesContext } from './ui/Name';
import { pageTitle } from './words';

/** What the server rendered the page from, and hands to the browser with it. */
export interface PageData extends Snapshot {
  language: Language;
  /** The messages of `language` that the pages use, by dotted key. */
  strings: Record<string, Message>;
  options: PageOptions;
}

const LAYOUTS = { page: Site, tv: Tv, overlay: Overlay };

/** Midnight falls on a quarter hour of UTC in every time zone. */
const QUARTER_HOUR_MS = 15 * 60_000;

export function LivePage({ address, data }: { address: Address; data: PageData }) {
  const { language, strings } = data;
  const [options, setOptions] = useState(data.options);
  const [range, setRange] = useState<ScheduleRange>({});
  const selection = useMemo(
    () => ({ ...toSelection(address, options), ...range }),
    [address, options, range],
  );
  const live = useLive(address.kind === 'tournament' ? { ...address, selection } : address, data);
  const now = Math.floor(live.serverTime / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const page = useMemo(
    (): Page => ({
      t: createTranslator(language, (key) => strings[key]),
      language,
      slug: address.slug,
      now,
      options,
      choose(name, value) {
        const chosen = { ...options, [name]: value };
        history.replaceState(null, '', location.pathname + formatQuery(chosen));
        setOptions(chosen);
        setRange({});
      },
      selection,
      chooseRange: setRange,
    }),
    [language, strings, address.slug, now, options, selection],
  );

  const view = viewAt(address, live.view);
  const names = useNames(page.t, view);
  const title = pageTitle(page.t, view);
  useEffect(() => {
    document.title = title;
  }, [title]);

  const Layout = LAYOUTS[address.layout];
  return (
    <PageContext value={page}>
      <ClockContext value={live.clockOffset}>
        <NamesContext value={names}>
          <Layout view={view} stale={live.stale} isLoading={live.isLoading} />
        </NamesContext>
      </ClockContext>
    </PageContext>
  );
}
