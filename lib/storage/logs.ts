import { dequal } from 'dequal';
import type { MatchCommand } from '@/core/commands/match';
import { getDeviceTime } from '@/core/log/matchTime';
import { summarize } from '@/core/log/summary';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchRecord, MatchSummary } from '@/core/schemas/match';
import type { VersionedStorage } from './versionedStorage';
import type { MatchMetadata, StoredMatch } from './entries';
import { toResult } from '@/lib/errors';
import { packedLogSchema, packLog, type StoredLog } from './packedLog';
import type { RecordCollection } from './collection';

interface LogsDependencies {
  storage: VersionedStorage;
  keyPrefix: string;
  matches: RecordCollection<MatchRecord, MatchCommand, 'invalid', MatchMetadata>;
  /** False for the guest, whose matches wait for no acknowledgement. */
  uploads: boolean;
  isOnScreen: (matchId: string) => boolean;
  onChange: () => void;
}

/** What standings, brackets and a list's order depend on: a summary less its running score. */
const standingOf = ({ summary }: StoredMatch) =>
  summary?.status === 'live' ? [summary.teams, summary.inConflict] : summary;

/** For a log that lacks events: the server's summary if it tells of more, or of an end unknown here. */
export function fullerSummary(theirs: MatchSummary | null, events: MatchLog) {
  if (!theirs) return summarize(events);
  const endedElsewhere =
    theirs.status !== 'live' &&
    !events.some((event) => getDeviceTime(event) === theirs.lastEventAt);
  return endedElsewhere || theirs.eventCount > events.length ? theirs : summarize(events);
}

/** One owner's match logs, a key each, and the summaries that follow from them. */
export function createLogs({
  storage,
  keyPrefix,
  matches,
  uploads,
  isOnScreen,
  onChange,
}: LogsDependencies) {
  const onDevice = new Set<string>();
  /** In memory: the logs of open matches, and those that a screen has asked for. */
  const entries = new Map<string, StoredLog>();

  const keyOf = (id: string) => `${keyPrefix}/${id}`;

  function hold(log: StoredLog) {
    entries.set(log.record.id, log);
    onChange();
  }

  function entryFor({ record, events, unsent }: StoredLog): StoredMatch {
    const entry = matches.entries.get(record.id) ?? matches.createEntry(record);
    const own = summarize(events);
    const open = own?.status === 'live' || (uploads && unsent.size > 0);
    return { ...entry, summary: entry.behind ? fullerSummary(entry.summary, events) : own, open };
  }

  /** Brings the list entry up to the log. Lists behind the scoreboard are spared each point. */
  async function summarizeLog(log: StoredLog) {
    const before = matches.entries.get(log.record.id);
    const entry = entryFor(log);
    if (before?.open !== entry.open) {
      matches.show(entry);
      // If this fails the match stays open on the storage, and the next launch closes it.
      await toResult(matches.put([entry]));
    } else if (!isOnScreen(log.record.id) || !dequal(standingOf(before), standingOf(entry))) {
      matches.show(entry);
    }
  }

  async function read(id: string) {
    if (!onDevice.has(id)) return undefined;
    const log = entries.get(id) ?? (await storage.read(keyOf(id), packedLogSchema));
    if (!log) onDevice.delete(id);
    return log;
  }

  return {
    entries: entries as ReadonlyMap<string, StoredLog>,
    has: (id: string) => onDevice.has(id),
    read,

    /** Reads only the logs of open matches, and any whose list entry was never written. */
    async load(keys: string[]) {
      const held = new Set(entries.keys());
      entries.clear();
      onDevice.clear();
      for (const key of keys) {
        if (key.startsWith(keyOf(''))) onDevice.add(key.slice(keyOf('').length));
      }
      const isWanted = (id: string) => held.has(id) || matches.entries.get(id)?.open !== false;
      const wantedKeys = [...onDevice].filter(isWanted).map(keyOf);
      for (const log of await storage.readAll(wantedKeys, packedLogSchema)) {
        entries.set(log.record.id, log);
        await summarizeLog(log);
      }
      onChange();
    },

    /** Reads a log and keeps it in memory, for a screen. */
    async open(id: string) {
      const log = await read(id);
      if (log && !entries.has(id)) hold(log);
      return log;
    },

    async write(log: StoredLog) {
      const { id } = log.record;
      const entry = matches.entries.get(id);
      // A log that starts here for a match that the server has may lack the server's events.
      if (entry?.version && !onDevice.has(id))
        await matches.patch(id, { open: true, behind: true });
      else if (entry?.open === false) await matches.patch(id, { open: true });
      await storage.write(keyOf(id), packLog({ ...log, record: entry?.record ?? log.record }));
      onDevice.add(id);
      if (entries.has(id) || entryFor(log).open) hold(log);
      await summarizeLog(log);
    },

    async refreshSummary(id: string) {
      const log = await read(id);
      if (log) await summarizeLog(log);
    },

    /** Whether the server has the whole log of a closed match, to fetch when it is next opened. */
    isEvictable: (id: string) =>
      uploads && onDevice.has(id) && !isOnScreen(id) && matches.entries.get(id)?.open === false,

    /** Whether the log has unsent events, and lacks none that the server is known to have. */
    isAheadOfServer: (id: string) =>
      Boolean(entries.get(id)?.unsent.size) && !matches.entries.get(id)?.behind,

    async remove(id: string) {
      if (!onDevice.has(id)) return;
      await storage.remove([keyOf(id)]);
      onDevice.delete(id);
      if (entries.delete(id)) onChange();
    },
  };
}
