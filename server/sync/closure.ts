import { randomUUID } from 'node:crypto';
import { findClosingSignature, getVoidedClosingId, isClosingSignature } from '@/core/log/closure';
import { mergeEvents } from '@/core/log/log';
import { summarize } from '@/core/log/summary';
import type { MatchEvent } from '@/core/schemas/event';
import { approvalSchema } from '@/core/schemas/scoreSheet';
import { canReopen } from '@/core/scoreSheet/approvals';
import type { Caller, PassCaller } from '../auth/callers';
import type { Queries } from '../db/database';
import type { StoredMatch } from '../db/storedMatch';
import { insertPassClosings, wasClosedByTarget } from '../db/passClosings';
import { Failure } from '../failure';

/** A pass can read every device id in the log, so a pass of its target must also have sent `closing`. */
async function assertPassMayReopen(
  db: Queries,
  pass: PassCaller,
  closing: MatchEvent,
  event: MatchEvent,
) {
  const isAllowed =
    canReopen(closing, { isOwner: false, deviceId: event.deviceId }) &&
    (await wasClosedByTarget(db, pass, closing));
  if (!isAllowed) {
    throw new Failure(
      'forbidden',
      'Only the owner, or the device that closed a match, can reopen it.',
    );
  }
}

function assertIsReopening(event: MatchEvent) {
  if (approvalSchema.safeParse(event).data?.type !== 'reopen') {
    throw new Failure('invalid', 'Only a `reopen` event with a `reason` reopens a match.');
  }
}

function assertClosesFinishedMatch({ log }: StoredMatch, added: readonly MatchEvent[]) {
  const merged = mergeEvents(log, added);
  if (findClosingSignature(merged) && !summarize(merged)?.ending) {
    throw new Failure('invalid', 'The events that a closing signature covers must end the match.');
  }
}

/** It shares the seq of `closing`, so the reply gives the sender the merged log. */
const createDuplicateClosing = (closing: MatchEvent): MatchEvent => ({
  ...closing,
  id: randomUUID(),
  type: 'duplicateClosing',
  payload: { closingId: closing.id },
});

/**
 * Checks how `added` closes or reopens `match`, and returns the events to store. A second closing
 * signature is stored as void, so that an earlier `createdAt` cannot displace the one that stands.
 */
export async function enforceClosure(
  db: Queries,
  caller: Caller,
  match: StoredMatch,
  added: readonly MatchEvent[],
): Promise<readonly MatchEvent[]> {
  const standing = findClosingSignature(match.log);
  const closings = added.filter(isClosingSignature);
  if (standing) {
    const reopenings = added.filter((event) => getVoidedClosingId(event) === standing.id);
    if (reopenings.length === 0) return [...added, ...closings.map(createDuplicateClosing)];
    for (const event of reopenings) {
      if (caller.kind === 'pass') await assertPassMayReopen(db, caller, standing, event);
      assertIsReopening(event);
    }
  }
  if (caller.kind === 'pass' && closings.length > 0) {
    assertClosesFinishedMatch(match, added);
    await insertPassClosings(db, caller, closings);
  }
  return added;
}
