import type { Publication } from '@/core/schemas/sync';
import type { matches } from './schema';
import type { publicationColumns } from './tables/columns';

type PublicationRow = Pick<
  typeof matches.$inferSelect,
  keyof ReturnType<typeof publicationColumns>
>;

export const toPublication = (row: PublicationRow): Publication => ({
  published: row.published,
  slug: row.slug,
  showNames: row.showNames,
  version: row.publicationVersion,
  ...(row.closedByRestore && { closedByRestore: true }),
});
