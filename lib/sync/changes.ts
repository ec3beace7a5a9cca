import { dequal } from 'dequal';
import { PROTOCOL_VERSION } from '@/core/schemas/protocol';
import type { MatchEntry, Publication } from '@/core/schemas/sync';
import type { ReceivedChanges } from '@/lib/api/syncApi';
import type { StoredMatch } from '@/lib/storage/entries';
import { fullerSummary } from '@/lib/storage/logs';
import type { OwnerRepository } from '@/lib/storage/repository';
import type { SyncContext } from './context';
import { acceptDeletion } from './deletions';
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

/** The server forgets a slug only in a restore from a backup that predates the publishing. */
function withPublication<E extends { publication: Publication }>(
  entry: E,
  publication: Publication,
) {
  const { published, closedByRestore } = entry.publication;
  const wasLost = publication.slug === null && (published || closedByRestore);
  return {
    ...entry,
    publication: wasLost ? { ...publication, closedByRestore: true } : publication,
  };
}

function omitDeleted<T extends { record: { id: string } }>(
  repository: OwnerRepository,
  entries: T[],
) {
  const deletedIds = new Set(repository.deletions().map(({ id }) => id));
  return entries.filter(({ record }) => !deletedIds.has(record.id));
}

/** Stores the server's match entries, and returns how many local ones changed. */
export const receiveMatches = (repository: OwnerRepository, entries: MatchEntry[]) =>
  repository.match.putReplayed(
    omitDeleted(repository, entries).map((entry) =>
      withPublication(
        withProgress(repository, repository.match.rebase(entry), entry),
        entry.publication,
      ),
    ),
  );

/** Stores the records of `page`, and returns how many local entries changed. */
async function receiveRecords(repository: OwnerRepository, page: ReceivedChanges) {
  const { ruleSet, team, tournament } = repository;
  const counts = [
    await ruleSet.putReplayed(
      omitDeleted(repository, page.ruleSets).map((entry) => ruleSet.rebase(entry)),
    ),
    await team.putReplayed(omitDeleted(repository, page.teams).map((entry) => team.rebase(entry))),
    // Before the tournaments, whose commands are replayed against the summaries.
    await receiveMatches(repository, page.matches),
    await tournament.putReplayed(
      omitDeleted(repository, page.tournaments).map((entry) =>
        withPublication(tournament.rebase(entry), entry.publication),
      ),
    ),
  ];
  return counts.reduce((sum, count) => sum + count);
}

function listSkippedIds(previousIds: string[], page: ReceivedChanges) {
  const entries = [...page.ruleSets, ...page.teams, ...page.tournaments, ...page.matches];
  const readIds = new Set(
    [...entries.map(({ record }) => record), ...page.deleted].map(({ id }) => id),
  );
  return [...new Set([...previousIds, ...page.skippedIds])].filter((id) => !readIds.has(id));
}

async function applyPage(context: SyncContext, page: ReceivedChanges) {
  const { pullState } = context.repository;
  const changedCount = await receiveRecords(context.repository, page);
  for (const ref of page.deleted) await acceptDeletion(context, ref);
  await context.afterChanges();

  const previous = pullState.get();
  const next = {
    ...previous,
    epoch: page.epoch,
    protocol: page.more ? previous.protocol : PROTOCOL_VERSION,
    skippedIds: listSkippedIds(previous.skippedIds, page),
  };
  const isUnchanged = changedCount + page.deleted.length === 0 && dequal(next, previous);
  // Last, so that a crash repeats this page and misses nothing.
  if (isUnchanged && previous.cursor > 0) pullState.advanceInMemory(page.cursor);
  else await pullState.save({ ...next, cursor: page.cursor });
}

/** Requeues the repository after a database restore. `firstPage` is the first of the new epoch. */
async function recoverFromRestore(context: SyncContext, firstPage: ReceivedChanges) {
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
    // Last, so that the restore is detected again after a crash.
    await context.repository.pullState.save({ cursor: 0, epoch: firstPage.epoch });
  });
}

/** Results do not raise a tournament's version, yet they can make its unsent commands fail. */
function replayTournaments({ tournament }: OwnerRepository, ids: ReadonlySet<string | null>) {
  const unsent = [...tournament.unsynced.values()].filter(({ base }) => ids.has(base.id));
  return tournament.putReplayed(unsent.map(tournament.replay));
}

/** Applies every page of the server's changes. */
export async function pullChanges(context: SyncContext) {
  const { repository, api } = context;
  const playedTournamentIds = new Set<string | null>();
  for (let hasMore = true; hasMore;) {
    const { cursor, epoch } = repository.pullState.get();
    const page = await api.changes(cursor);
    const hasSynced = cursor > 0 || repository.records().length > 0;
    if (page.epoch !== epoch && hasSynced) {
      await recoverFromRestore(context, page);
      continue;
    }
    await repository.runExclusive(() => applyPage(context, page));
    for (const { record } of page.matches) playedTournamentIds.add(record.tournamentId);
    hasMore = page.more;
  }
  // Only now: a later page may have shown that the server had applied those commands already.
  await repository.runExclusive(() => replayTournaments(repository, playedTournamentIds));
}
