import type { Screen } from '@/core/public/addresses';
import { TABS } from '@/core/public/excerpt';
import type { Details, PublicView, Selection } from '@/core/public/types';
import type { Part } from '@/core/public/view';

export interface Topic extends Part {
  slug: string;
}

export interface Address extends Topic {
  kind: Details['kind'];
  layout: 'page' | Screen;
}

const PATH =
  /^\/(m|t|live)\/([\w-]{1,64})(?:\/court\/(\d{1,4})|\/match\/([\da-f-]{36}))?(?:\/(tv|overlay))?\/?$/;

/** Too short to be a real slug, so a path that cannot be read is just another unknown one. */
const NO_SLUG = '-';

/** Reads the path of a page or of its feed, in any letter case, on the server and in the browser alike. */
export function addressOf(path: string): Address {
  const [, root, slug = NO_SLUG, court, matchId, screen] = PATH.exec(path.toLowerCase()) ?? [];
  const layout = screen === 'tv' || screen === 'overlay' ? screen : 'page';
  if (court) return { slug, court: +court, kind: 'court', layout: screen ? layout : 'tv' };
  return { slug, matchId, kind: root === 't' && !matchId ? 'tournament' : 'match', layout };
}

/** Returns the query string of the parameters that have a value, with its `?`. */
export function formatQuery(parameters: Record<string, string | number | undefined>): string {
  const entries = Object.entries(parameters)
    .map(([name, value = '']) => [name, String(value)])
    .filter(([, value]) => value);
  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : '';
}

/** `since` is the version of the view that the client already has. */
export function feedPath({ slug, court, matchId, selection }: Topic, since?: string): string {
  const { panel, division, team, date, start, count }: Partial<Selection> = selection ?? {};
  const query = formatQuery({ panel, division, team, date, start, count, since });
  if (court !== undefined) return `/live/${slug}/court/${court}${query}`;
  return matchId ? `/live/${slug}/match/${matchId}${query}` : `/live/${slug}${query}`;
}

/** The selection that the address of a tournament's page or venue screen stands for. */
export const toSelection = (
  { layout }: Address,
  { division, team, tab }: Partial<Record<'division' | 'team' | 'tab', string>>,
): Selection =>
  layout === 'page'
    ? { panel: TABS.find((name) => name === tab) ?? 'schedule', division, team }
    : { panel: 'venue', division };

/** A tournament's slug opens nothing under `/m`, nor a match's under `/t`. */
export const viewAt = <V extends PublicView>({ kind }: Address, view: V | null) =>
  view?.details.kind === kind ? view : null;
