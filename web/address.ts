import type { Screen } from '@/core/public/addresses';
import type { Details, PublicView } from '@/core/public/types';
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

export function feedPath({ slug, court, matchId }: Topic): string {
  if (court !== undefined) return `/live/${slug}/court/${court}`;
  return matchId ? `/live/${slug}/match/${matchId}` : `/live/${slug}`;
}

/** A tournament's slug opens nothing under `/m`, nor a match's under `/t`. */
export const viewAt = ({ kind }: Address, view: PublicView | null) =>
  view?.details.kind === kind ? view : null;
