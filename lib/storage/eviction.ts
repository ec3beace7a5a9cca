import type { StoredMatch } from './entries';
import type { OwnerRepository } from './repository';

const LOG_BATCH_SIZE = 20;
const ENTRY_BATCH_SIZE = 200;

const getLastEventAt = ({ summary }: StoredMatch) => summary?.lastEventAt ?? '';

const listOldestIds = (entries: StoredMatch[], count: number) =>
  entries
    .sort((a, b) => (getLastEventAt(a) < getLastEventAt(b) ? -1 : 1))
    .slice(0, count)
    .map(({ base }) => base.id);

async function evictLogs({ match, log }: OwnerRepository) {
  const entries = [...match.entries.values()].filter(({ base }) => log.isEvictable(base.id));
  const ids = listOldestIds(entries, LOG_BATCH_SIZE);
  for (const id of ids) await log.remove(id);
  return ids.length > 0;
}

async function evictMatchEntries({ match, log }: OwnerRepository) {
  const entries = match.listEvictable().filter(({ base, open }) => !open && !log.has(base.id));
  if (entries.length > 0) await match.evict(listOldestIds(entries, ENTRY_BATCH_SIZE));
  return entries.length > 0;
}

async function evictOtherRecords({ tournament, team, ruleSet }: OwnerRepository) {
  for (const collection of [tournament, team, ruleSet]) {
    const oldestFirst = collection
      .listEvictable()
      .map(({ base }) => base)
      .sort((a, b) => (a.updatedAt < b.updatedAt ? -1 : 1));
    if (oldestFirst.length === 0) continue;
    await collection.evict(
      oldestFirst.slice(0, Math.ceil(oldestFirst.length / 2)).map(({ id }) => id),
    );
    return true;
  }
  return false;
}

/**
 * Frees one batch of what the server can send again, oldest first: closed logs, then match entries,
 * then the other records. Returns false if nothing is left to free.
 */
export async function evictCachedData(repositories: OwnerRepository[]) {
  for (const evict of [evictLogs, evictMatchEntries, evictOtherRecords]) {
    for (const repository of repositories) if (await evict(repository)) return true;
  }
  return false;
}
