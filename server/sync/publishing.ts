import { randomBytes } from 'node:crypto';
import { base32crockford } from '@scure/base';
import { sql } from 'drizzle-orm';
import type { Publication } from '@/core/schemas/sync';
import { matchNotice } from '../db/matches';
import { hasKey, type RecordKey } from '../db/queryHelpers';
import { matches, tournaments } from '../db/schema';
import { whyMissing } from '../db/tombstones';
import { write, type Storage } from '../db/write';
import { Failure } from '../failure';

const TABLES = { match: matches, tournament: tournaments };

export type Publishable = keyof typeof TABLES;

/** 80 random bits, in 16 characters that can be typed on a TV's remote without mistaking any. */
const newSlug = () => base32crockford.encode(randomBytes(10)).toLowerCase();

type PublicationRequest = { baseVersion?: number } & (
  { published: true; showNames: boolean } | { published: false }
);

/**
 * A record keeps its first slug for good, so a printed QR code works again after republishing.
 * Fails with `staleVersion` if `baseVersion` is given and is not the publication's version.
 */
export async function setPublication(
  storage: Storage,
  kind: Publishable,
  key: RecordKey,
  { baseVersion, ...fields }: PublicationRequest,
): Promise<Publication> {
  const table = TABLES[kind];
  const { published, showNames, publicationVersion: version } = table;
  const notice = kind === 'match' ? await matchNotice(storage.db, key) : { kind, ...key };
  const slug = fields.published ? sql`coalesce(${table.slug}, ${newSlug()})` : undefined;
  return write(storage, notice, async (tx, change) => {
    const [publication] = await tx
      .update(table)
      .set({ ...fields, slug, change, publicationVersion: sql`${version} + 1` })
      .where(hasKey(table, key))
      .returning({ published, slug: table.slug, showNames, version });
    if (!publication) throw await whyMissing(tx, kind, key);
    // Throwing rolls the update back.
    if (baseVersion !== undefined && publication.version !== baseVersion + 1)
      throw new Failure(
        'staleVersion',
        `The publication has changed since version ${baseVersion}.`,
      );
    return publication;
  });
}
