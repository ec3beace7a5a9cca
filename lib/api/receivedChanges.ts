import * as z from 'zod';
import { changesSchema } from '@/core/schemas/sync';
import type { ReceivedChanges } from './syncApi';

const identifiedSchema = z.object({ id: z.string() });

/** The id of an entry or a deletion, whatever else it holds. */
const itemIdSchema = z
  .union([
    z.object({ record: identifiedSchema }).transform(({ record }) => record.id),
    identifiedSchema.transform(({ id }) => id),
  ])
  .catch('');

const listSchema = z.array(z.unknown());

/** Parses a page of changes item by item, so that one unreadable record does not fail the page. */
export const receivedChangesSchema: z.ZodType<ReceivedChanges> = changesSchema
  .extend({
    ruleSets: listSchema,
    teams: listSchema,
    tournaments: listSchema,
    matches: listSchema,
    deleted: listSchema,
  })
  .transform((page) => {
    const skippedIds: string[] = [];
    const parseEach = <T>(items: unknown[], { element }: z.ZodArray<z.ZodType<T>>) =>
      items.flatMap((item) => {
        const parsed = element.safeParse(item);
        if (parsed.success) return [parsed.data];
        skippedIds.push(itemIdSchema.parse(item));
        return [];
      });
    const { shape } = changesSchema;
    return {
      ...page,
      ruleSets: parseEach(page.ruleSets, shape.ruleSets),
      teams: parseEach(page.teams, shape.teams),
      tournaments: parseEach(page.tournaments, shape.tournaments),
      matches: parseEach(page.matches, shape.matches),
      deleted: parseEach(page.deleted, shape.deleted),
      skippedIds,
    };
  });
