import { Router, type Request } from 'express';
import * as z from 'zod';
import { cursorSchema, MAX_RECEIPTS_PER_PULL, pushRequestSchema } from '@/core/schemas/sync';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import { hasLostChanges } from '../db/changeNumbers';
import type { Queries } from '../db/database';
import { bodyReader } from '../http/body';
import { callerHandlers, idIn, numeral } from '../http/requests';
import { accountChanges, noChanges } from '../sync/changes';
import { downloadMatch, storeEvents } from '../sync/events';
import { passChanges } from '../sync/passChanges';
import { parseInput } from '../validation';

const readPush = bodyReader(pushRequestSchema, '2mb');
const sinceSchema = z.object({ since: numeral(cursorSchema).default(0) });
/** `verify` is a comma-separated list of a device's cursor and receipts. */
const verifySchema = z.object({
  verify: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(numeral(cursorSchema)).max(MAX_RECEIPTS_PER_PULL + 1))
    .default([]),
});

/** A cursor ahead of the counter dates from before a backup was restored, so it starts again. */
function cursorIn(request: Request, { latestChange }: Caller) {
  const { since } = parseInput(sinceSchema, request.query);
  return since > latestChange ? 0 : since;
}

function detectRestore(db: Queries, { ownerId, latestChange }: Caller, request: Request) {
  const { verify } = parseInput(verifySchema, request.query);
  // 0 and `latestChange` are always valid, so an idle poll needs no query.
  const numbers = verify.filter((number) => number !== 0 && number !== latestChange);
  return hasLostChanges(db, ownerId, numbers);
}

async function readChangesPage(db: Queries, caller: Caller, since: number) {
  if (since === caller.latestChange) return noChanges(since);
  return caller.kind === 'pass'
    ? passChanges(db, caller, since)
    : accountChanges(db, caller, since);
}

export function syncRoutes(context: Context) {
  const withCaller = callerHandlers(context);
  const { db } = context;

  return Router()
    .post(
      '/sync/events',
      withCaller(async (caller, request, response) => {
        const reply = await storeEvents(context, caller, await readPush(request));
        if (reply.merged) response.status(409);
        return reply;
      }),
    )
    .get(
      '/sync/changes',
      withCaller(async (caller, request) => {
        const restored = await detectRestore(db, caller, request);
        return { ...(await readChangesPage(db, caller, cursorIn(request, caller))), restored };
      }),
    )
    .get(
      '/matches/:id',
      withCaller((caller, request) =>
        downloadMatch(context, caller, idIn(request), cursorIn(request, caller)),
      ),
    );
}
