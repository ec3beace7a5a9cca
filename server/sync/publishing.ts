import { randomBytes } from 'node:crypto';
import { base32crockford } from '@scure/base';
import { sql } from 'drizzle-orm';
import type { Publication } from '@/core/schemas/sync';
import { matchNotice } from '../db/matches';
import { hasKey, type RecordKey } from '../db/queryHelpers';
import { matches, tournaments } from '../db/schema';
import { whyMissing } from '../db/tombstones';
import { write, type Storage } from '../db/write';

const TABLES = { match: matches, tournament: tournaments };

export type Publishable = keyof typeof TABLES;

/** 80 random bits, in 16 characters that can be typed on a TV's remote without mistaking any. */
const newSlug = () => base32crockford.encode(randomBytes(10)).toLowerCase();

/** A record keeps its first slug for good, so a printed QR code works again after republishing. */
export async function setPublication(
  storage: Storage,
  kind: Publishable,
  key: RecordKey,
  wanted: { published: true; showNames: boolean } | { published: false },
): Promise<Publication> {
  const table = TABLES[kind];
  const notice = kind === 'match' ? await matchNotice(storage.db, key) : { kind, ...key };
  const slug = wanted.published ? sql`coalesce(${table.slug}, ${newSlug()})` : undefined;
  return write(storage, notice, async (tx, change) => {
    const [publication] = await tx
      .update(table)
      .set({ ...wanted, slug, change })
      .where(hasKey(table, key))
      .returning({ published: table.published, slug: table.slug, showNames: table.showNames });
    if (!publication) throw await whyMissing(tx, kind, key);
    return publication;
  });
}
