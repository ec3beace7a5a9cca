import { createHmac } from 'node:crypto';
import { base32crockford } from '@scure/base';
import { sql } from 'drizzle-orm';
import type { Publication } from '@/core/schemas/sync';
import type { Context } from '../context';
import { matchNotice } from '../db/matches';
import { toPublication } from '../db/publication';
import { hasKey, type RecordKey } from '../db/queryHelpers';
import { matches, tournaments } from '../db/schema';
import { whyMissing } from '../db/tombstones';
import { write } from '../db/write';
import { Failure } from '../failure';

const TABLES = { match: matches, tournament: tournaments };

export type Publishable = keyof typeof TABLES;

/**
 * 80 bits, in 16 characters that can be typed on a TV's remote without mistaking any. They are an
 * HMAC of the record's key, so a record gets the same slug after a restore has lost it.
 */
function deriveSlug({ settings }: Context, kind: Publishable, { ownerId, id }: RecordKey) {
  const hmac = createHmac('sha256', settings.PASS_KEY).update(`slug.${ownerId}.${kind}.${id}`);
  return base32crockford.encode(hmac.digest().subarray(0, 10)).toLowerCase();
}

type PublicationRequest = { baseVersion?: number } & (
  { published: true; showNames: boolean } | { published: false }
);

/**
 * A record keeps its first slug for good, so a printed QR code works again after republishing.
 * Fails with `staleVersion` if `baseVersion` is given and is not the publication's version.
 */
export async function setPublication(
  context: Context,
  kind: Publishable,
  key: RecordKey,
  { baseVersion, ...fields }: PublicationRequest,
): Promise<Publication> {
  const table = TABLES[kind];
  const publicationVersion = sql`${table.publicationVersion} + 1`;
  const notice = kind === 'match' ? await matchNotice(context.db, key) : { kind, ...key };
  const slug = fields.published
    ? sql`coalesce(${table.slug}, ${deriveSlug(context, kind, key)})`
    : undefined;
  return write(context, notice, async (tx, change) => {
    const [row] = await tx
      .update(table)
      .set({ ...fields, slug, change, publicationVersion, closedByRestore: false })
      .where(hasKey(table, key))
      .returning();
    if (!row) throw await whyMissing(tx, kind, key);
    const publication = toPublication(row);
    // Throwing rolls the update back.
    if (baseVersion !== undefined && publication.version !== baseVersion + 1)
      throw new Failure(
        'staleVersion',
        `The publication has changed since version ${baseVersion}.`,
      );
    return publication;
  });
}
