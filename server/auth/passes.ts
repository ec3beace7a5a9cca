import { createHmac } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gt, sql } from 'drizzle-orm';
import {
  getTargetKey,
  isSameTarget,
  targetKeySchema,
  type Pass,
  type PassTarget,
} from '@/core/schemas/pass';
import { listPassTargets } from '@/core/tournament/passTargets';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { hasKey, type RecordKey } from '../db/queryHelpers';
import { accounts, passes, tournaments } from '../db/schema';
import { whyMissing } from '../db/tombstones';
import { passesOf } from '../db/tournaments';
import { write } from '../db/write';
import { Failure } from '../failure';
import type { PassCaller } from './callers';
import { hashOf, randomSecret } from './secrets';
import { instantIn } from './sessions';

/** After the tournament's last day: time for a late finish, and for a phone to find a signal. */
const MARGIN = 2 * millisecondsInDay;

/** The latest instant that `instantSchema` accepts. */
const MAX_EXPIRY_MS = Date.parse('2999-12-31T23:59:59.999Z');

/** 132 bits. A short secret makes a QR code that scans from further away. */
const SIGNATURE_LENGTH = 22;

function secretOf({ settings }: Context, id: string) {
  const signature = createHmac('sha256', settings.PASS_KEY).update(id).digest('base64url');
  return `${id}.${signature.slice(0, SIGNATURE_LENGTH)}`;
}

const computeExpiry = (endsAt: string) =>
  new Date(Math.min(Date.parse(endsAt) + MARGIN, MAX_EXPIRY_MS)).toISOString();

export function preparePassLookup(context: Context) {
  const { ownerId, tournamentId } = passes;
  const statement = context.db
    .select({
      ownerId,
      tournamentId,
      targetKey: passes.target,
      endsAt: tournaments.endsAt,
      latestChange: accounts.change,
      epoch: accounts.epoch,
    })
    .from(passes)
    .innerJoin(tournaments, hasKey(tournaments, { ownerId, id: tournamentId }))
    .innerJoin(accounts, eq(accounts.id, ownerId))
    .where(
      and(eq(passes.id, sql.placeholder('id')), gt(tournaments.endsAt, sql.placeholder('ended'))),
    )
    .prepare('select_pass');

  return async (secret: string): Promise<PassCaller | undefined> => {
    const [id = ''] = secret.split('.');
    // Comparing hashes keeps the time taken from telling how much of a guess was right.
    if (hashOf(secret) !== hashOf(secretOf(context, id))) return undefined;
    const [found] = await statement.execute({ id, ended: instantIn(context, -MARGIN) });
    if (!found) return undefined;
    const { endsAt, targetKey, ...pass } = found;
    const target = targetKeySchema.parse(targetKey);
    return { kind: 'pass', passId: id, ...pass, target, expiresAt: computeExpiry(endsAt) };
  };
}

async function readPassTerms(db: Queries, key: RecordKey) {
  const [tournament] = await db.select().from(tournaments).where(hasKey(tournaments, key));
  if (!tournament) throw await whyMissing(db, 'tournament', key);
  return {
    targets: listPassTargets(tournament.setup),
    expiresAt: computeExpiry(tournament.endsAt),
  };
}

/** The passes that work: the courts' by number, then the desk's, then the teams'. */
export async function listPasses(
  context: Context,
  key: RecordKey,
  db: Queries = context.db,
): Promise<Pass[]> {
  const { targets, expiresAt } = await readPassTerms(db, key);
  if (expiresAt <= instantIn(context, 0)) return [];
  const rows = await db.select().from(passes).where(passesOf(key));
  const idByTargetKey = new Map(rows.map(({ target, id }) => [target, id]));
  return targets.flatMap((target) => {
    const id = idByTargetKey.get(getTargetKey(target));
    return id ? { ...target, tournamentId: key.id, expiresAt, secret: secretOf(context, id) } : [];
  });
}

/** The pass of `target`, made if it has none. */
export const issuePass = (context: Context, key: RecordKey, target: PassTarget) =>
  write(context, { kind: 'access', ownerId: key.ownerId }, async (tx) => {
    const { targets } = await readPassTerms(tx, key);
    if (!targets.some((other) => isSameTarget(other, target))) {
      throw new Failure('notFound', `The tournament has no such ${target.kind}.`);
    }
    const row = { ownerId: key.ownerId, tournamentId: key.id, target: getTargetKey(target) };
    await tx
      .insert(passes)
      .values({ ...row, id: randomSecret(12) })
      .onConflictDoNothing();
    const pass = (await listPasses(context, key, tx)).find((other) => isSameTarget(other, target));
    if (!pass) throw new Failure('forbidden', 'The tournament is over, so a pass would not work.');
    return pass;
  });

export const revokePass = (context: Context, key: RecordKey, target: PassTarget) =>
  write(context, { kind: 'access', ownerId: key.ownerId }, (tx) =>
    tx.delete(passes).where(and(passesOf(key), eq(passes.target, getTargetKey(target)))),
  );
