import { createContext, useContext } from 'react';
import type { ScheduleRange, Selection } from '@/core/public/types';
import type { Language, Translate } from '@/lib/i18n/translate';

export const OPTION_NAMES = ['division', 'team', 'tab', 'mirror', 'position'] as const;

/** What the query of a page's address holds. */
export type PageOptions = Partial<Record<(typeof OPTION_NAMES)[number], string>>;

export interface Page {
  t: Translate;
  language: Language;
  slug: string;
  /** The server's clock in milliseconds, rounded down to a quarter hour. */
  now: number;
  options: PageOptions;
  /** An empty value takes the option out of the address. */
  choose: (name: keyof PageOptions, value: string) => void;
  /** On a tournament's page or venue screen: `options` and the chosen range of the schedule. */
  selection: Selection;
  chooseRange: (range: ScheduleRange) => void;
}

export const PageContext = createContext<Page | null>(null);

/** Apart from the page, so that a heartbeat draws only the countdown again. */
export const ClockContext = createContext<number | null>(null);

export function usePage(): Page {
  const page = useContext(PageContext);
  if (!page) throw new Error('usePage needs a LivePage above it');
  return page;
}

export const isMirrored = ({ mirror }: PageOptions) =>
  !!mirror && !/^(0|false|no|off)$/i.test(mirror);
