import { Router, type Request } from 'express';
import * as z from 'zod';
import { cursorSchema, pushRequestSchema } from '@/core/schemas/sync';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import { bodyReader } from '../http/body';
import { getProtocol } from '../http/protocol';
import { callerHandlers, idIn, numeral } from '../http/requests';
import { accountChanges, noChanges } from '../sync/changes';
import { downloadMatch, storeEvents } from '../sync/events';
import { passChanges } from '../sync/passChanges';
import { toProtocol1Changes, toProtocol1Match } from '../sync/protocol1';
import { parseInput } from '../validation';

const readPush = bodyReader(pushRequestSchema, '2mb');
const sinceSchema = z.object({ since: numeral(cursorSchema).default(0) });
/** In protocol 1, `verify` is a comma-separated list of change numbers that the device has seen. */
const verifySchema = z.object({
  verify: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(numeral(cursorSchema)))
    .default([]),
});

/** A cursor ahead of the counter dates from before a backup was restored, so it starts again. */
function cursorIn(request: Request, { latestChange }: Caller) {
  const { since } = parseInput(sinceSchema, request.query);
  return since > latestChange ? 0 : since;
}

async function readChangesPage(context: Context, caller: Caller, since: number) {
  if (since === caller.latestChange) return noChanges(since);
  return caller.kind === 'pass'
    ? passChanges(context, caller, since)
    : accountChanges(context.db, caller, since);
}

export function syncRoutes(context: Context) {
  const withCaller = callerHandlers(context);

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
        const page = await readChangesPage(context, caller, cursorIn(request, caller));
        const changes = { ...page, epoch: caller.epoch };
        if (getProtocol(request) > 1) return changes;
        return toProtocol1Changes(changes, parseInput(verifySchema, request.query).verify);
      }),
    )
    .get(
      '/matches/:id',
      withCaller(async (caller, request) => {
        const match = await downloadMatch(
          context,
          caller,
          idIn(request),
          cursorIn(request, caller),
        );
        return getProtocol(request) > 1 ? match : toProtocol1Match(match);
      }),
    );
}
