import { contestedSeqs } from '@/core/log/conflict';
import { findMissingEvents, mergeEvents } from '@/core/log/log';
import type { MatchDownload, PushReply, PushRequest } from '@/core/schemas/sync';
import { entryFor, matchKey } from '../auth/access';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import { readEvents } from '../db/events';
import { toMatchEntry } from '../db/matches';
import type { StoredMatch } from '../db/storedMatch';
import { hasKey } from '../db/queryHelpers';
import { checkLogLimits } from '../db/quotas';
import { matches } from '../db/schema';
import { whyMissing } from '../db/tombstones';
import { enforceClosure } from './closure';
import { measureEvents } from '../memoryBudget';

async function appendEvents(
  context: Context,
  caller: Caller,
  push: PushRequest,
): Promise<PushReply> {
  const { db, matchLogs } = context;
  const key = await matchKey(context, caller, push.matchId);
  const events = mergeEvents([], push.events);

  function buildReply({ log, change }: StoredMatch) {
    const contested = contestedSeqs(log);
    return {
      matchId: push.matchId,
      stored: push.events.map(({ id }) => id),
      change,
      merged: events.some(({ seq }) => contested.has(seq)) ? [...log] : null,
    };
  }

  // An append fails only because another write to the match succeeded, so this ends.
  for (let remembered = matchLogs.lastSeen(key); ; remembered = undefined) {
    const match = remembered ?? (await matchLogs.read(key));
    if (!match) throw await whyMissing(db, 'match', key);
    const added = findMissingEvents(match.log, events);
    if (added.length === 0 && !remembered) return buildReply(match);
    const accepted = await enforceClosure(db, caller, match, added);
    const appended = accepted.length > 0 && (await matchLogs.append(match, accepted, caller));
    if (appended) return buildReply(appended);
  }
}

/** Where the socket and `POST /sync/events` both end. No event is refused on grounds of the rules. */
export async function storeEvents(context: Context, caller: Caller, push: PushRequest) {
  const size = measureEvents(push.events);
  // Before any wait, so that an oversized batch is not retained.
  checkLogLimits(caller.kind, push.events.length, size);
  const key = { ownerId: caller.ownerId, id: push.matchId };
  return context.matchLogs.limitMemory(key, size, () => appendEvents(context, caller, push));
}

export async function downloadMatch(
  context: Context,
  caller: Caller,
  id: string,
  since: number,
): Promise<MatchDownload> {
  const { db, matchLogs } = context;
  const key = await matchKey(context, caller, id);
  const [match] = await db.select().from(matches).where(hasKey(matches, key));
  if (!match) throw await whyMissing(db, 'match', key);
  const events = await matchLogs.limitMemory(key, 0, () =>
    readEvents(db, key, since, match.change),
  );
  return { ...entryFor(caller, toMatchEntry(match)), events, cursor: match.change };
}
