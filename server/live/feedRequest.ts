import * as z from 'zod';
import { TABS } from '@/core/public/excerpt';
import { MAX_FIXTURE_COUNT } from '@/core/public/scheduleWindow';
import { addressOf, type Topic } from '@/web/address';

/** An invalid parameter is ignored, as on a page's address. */
const ignoreInvalid = <T extends z.ZodType>(schema: T) => schema.optional().catch(undefined);

const querySchema = z.object({
  since: ignoreInvalid(z.string().max(64)),
  panel: ignoreInvalid(z.enum([...TABS, 'venue'])),
  division: ignoreInvalid(z.string().max(36)),
  team: ignoreInvalid(z.string().max(36)),
  date: ignoreInvalid(z.iso.date()),
  start: ignoreInvalid(z.coerce.number().int().min(0)),
  count: ignoreInvalid(z.coerce.number().int().min(1).max(MAX_FIXTURE_COUNT)),
});

/** Parses the path and query of a request under `/live/`. The inverse of `feedPath`. */
export function parseFeedRequest(url: string): { topic: Topic; since?: string } {
  const [path = '', query] = url.split('?');
  const { slug, court, matchId } = addressOf(path);
  const { since, panel, ...filters } = querySchema.parse(
    Object.fromEntries(new URLSearchParams(query)),
  );
  const isExcerpt = panel && court === undefined && !matchId;
  return {
    topic: isExcerpt ? { slug, selection: { panel, ...filters } } : { slug, court, matchId },
    since,
  };
}
