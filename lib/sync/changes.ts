import { dequal } from 'dequal';
import { MAX_RECEIPTS_PER_PULL, type Changes, type MatchEntry } from '@/core/schemas/sync';
import type { Entry } from '@/lib/api/syncApi';
import type { Stored, StoredMatch } from '@/lib/storage/entries';
import type { OwnerRepository } from '@/lib/storage/repository';
import { fullerSummary } from '@/lib/storage/logs';
import type { RecordCollection } from '@/lib/storage/collection';
import type { SyncContext } from './context';
import { acceptDeletion } from './deletions';
import { reconcileEntry } from './records';
import { requeueRepository } from './requeue';

/** Logs only grow, so the device lacks events when the server counts more than it has confirmed. */
function withProgress(
  { log }: OwnerRepository,
  mine: StoredMatch,
  { record, summary }: MatchEntry,
) {
  // The log of a match that is over comes only when someone opens it.
  if (!log.has(record.id))
    return { ...mine, summary, behind: !summary || summary.status === 'live' };
  const held = log.entries.get(record.id);
  const confirmed = held ? held.events.length - held.unsent.size : (mine.summary?.eventCount ?? 0);
  if (!mine.behind && summary && summary.eventCount <= confirmed) return mine;
  return { ...mine, behind: true, summary: held ? fullerSummary(summary, held.events) : summary };
}

async function applyChanges(context: SyncContext, changes: Changes) {
  const { repository } = context;
  const deletedHere = new Set(repository.deletions().map(({ id }) => id));

  async function receive<E extends Stored, T extends Entry>(
    collection: RecordCollection<E>,
    entries: T[],
    complete: (mine: E, theirs: T) => E,
  ) {
    const changed: E[] = [];
    for (const theirs of entries.filter(({ record }) => !deletedHere.has(record.id))) {
      const entry = complete(await reconcileEntry(context, collection, theirs), theirs);
      if (!dequal(entry, collection.entries.get(theirs.record.id))) changed.push(entry);
    }
    await collection.put(changed);
  }

  await receive(repository.team, changes.teams, (mine) => mine);
  await receive(repository.tournament, changes.tournaments, (mine, { publication }) => ({
    ...mine,
    publication,
  }));
  await receive(repository.match, changes.matches, (mine, theirs) => ({
    ...withProgress(repository, mine, theirs),
    publication: theirs.publication,
  }));
  for (const ref of changes.deleted) await acceptDeletion(context, ref);
  await context.afterChanges();
  // Last, so that a crash repeats this page and misses nothing.
  await repository.saveCursor(changes.cursor);
}

/** Requeues the repository after a database restore. `firstPage` is the reply that reported it. */
async function recoverFromRestore(context: SyncContext, firstPage: Changes) {
  const deletions = [...firstPage.deleted];
  let page = firstPage;
  while (page.more) {
    page = await context.api.changes(page.cursor);
    deletions.push(...page.deleted);
  }
  await context.repository.runExclusive(async () => {
    // Deletions go first: a requeued log would survive its deletion as a copy.
    for (const ref of deletions) await acceptDeletion(context, ref);
    await requeueRepository(context);
  });
}

/** Applies the server's changes, and checks that it still has every write that this device saw. */
export async function pullChanges(context: SyncContext) {
  const { repository, api } = context;
  const cursor = repository.cursor();
  const receipts = repository.acknowledgements.getReceipts().slice(0, MAX_RECEIPTS_PER_PULL);
  const hasMoreReceipts = receipts.length === MAX_RECEIPTS_PER_PULL;
  const changes = await api.changes(cursor, [cursor, ...receipts]);
  if (changes.restored) {
    await recoverFromRestore(context, changes);
  } else {
    await repository.runExclusive(async () => {
      // Until every receipt is verified, `changes` may come from a restored database.
      if (!hasMoreReceipts) await applyChanges(context, changes);
      await repository.acknowledgements.removeReceipts(receipts);
    });
  }
  if (changes.restored || changes.more || hasMoreReceipts) await pullChanges(context);
}
