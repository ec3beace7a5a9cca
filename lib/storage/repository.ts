import * as z from 'zod';
import { matchModel } from '@/core/commands/match';
import { ruleSetModel } from '@/core/commands/ruleSet';
import { teamModel } from '@/core/commands/team';
import { listMatchIds, tournamentModel } from '@/core/commands/tournament';
import { recordRefSchema, type Entity, type RecordRef } from '@/core/schemas/sync';
import { toResult } from '@/lib/errors';
import {
  createRecordCollection,
  type CollectionDependencies,
  type RecordCollection,
} from './collection';
import {
  matchMetadataSchema,
  noMetadataSchema,
  tournamentMetadataSchema,
  type LocalEntry,
} from './entries';
import { createFieldMigration, createTournamentMigration } from './format1';
import { createLogs } from './logs';
import { createPullState } from './pullState';
import type { VersionedStorage } from './versionedStorage';

/** The guest, an account by its id, or a tournament scored by pass, by the tournament's id. */
export type Owner = 'guest' | `account.${string}` | `pass.${string}`;

export type Concern = Entity | 'log';

export interface RepositoryDependencies {
  storage: VersionedStorage;
  now: () => number;
  newId: () => string;
  isOnScreen: (matchId: string) => boolean;
  onChange: (concern: Concern) => void;
}

/** Each kind comes before the kinds that refer to it. */
const UPLOAD_ORDER = ['ruleSet', 'team', 'tournament', 'match'] as const;

const MAX_ACKNOWLEDGED_DELETIONS = 1000;

const deletionsSchema = z.array(recordRefSchema);

/** All that one owner has on this device. Whatever changes it runs inside `runExclusive`. */
export function createOwnerRepository(
  owner: Owner,
  { storage, now, newId, isOnScreen, onChange }: RepositoryDependencies,
) {
  const uploads = owner !== 'guest';
  const cursorKey = `${owner}/cursor`;
  const deletionsKey = `${owner}/deletions`;
  const acknowledgedDeletionsKey = `${owner}/deleted`;
  const pullState = createPullState(storage, cursorKey);

  const getDependencies = (entity: Entity): CollectionDependencies => ({
    storage,
    uploads,
    now,
    newId,
    keyPrefix: `${owner}/${entity}`,
    getSummary: (id) => match.entries.get(id)?.summary,
    isAheadOfServer: (id) => log.isAheadOfServer(id),
    onChange: () => onChange(entity),
    beforeEviction: pullState.markIncomplete,
  });

  const listKnownMatchIds = (tournamentId: string): string[] =>
    [...match.entries].flatMap(([id, { record }]) =>
      record.tournamentId === tournamentId ? id : [],
    );

  const ruleSet = createRecordCollection(
    { model: ruleSetModel, metadataSchema: noMetadataSchema },
    getDependencies('ruleSet'),
  );
  const team = createRecordCollection(
    {
      model: teamModel,
      metadataSchema: noMetadataSchema,
      migration: createFieldMigration(teamModel),
    },
    getDependencies('team'),
  );
  const match = createRecordCollection(
    {
      model: matchModel,
      metadataSchema: matchMetadataSchema,
      migration: createFieldMigration(matchModel),
    },
    getDependencies('match'),
  );
  const tournament = createRecordCollection(
    {
      model: tournamentModel,
      metadataSchema: tournamentMetadataSchema,
      migration: createTournamentMigration(listKnownMatchIds),
    },
    getDependencies('tournament'),
  );
  // In the order of loading: the tournaments' migration reads the matches.
  const collections = { ruleSet, team, match, tournament };
  const log = createLogs({
    storage,
    keyPrefix: `${owner}/log`,
    matches: match,
    uploads,
    isOnScreen,
    onChange: () => onChange('log'),
  });
  let deletions: RecordRef[] = [];
  let acknowledgedDeletions: RecordRef[] = [];

  const getCollection = (entity: Entity): RecordCollection => collections[entity];

  async function saveDeletions(next: RecordRef[]) {
    await storage.write(deletionsKey, next);
    deletions = next;
  }

  const queueDeletions = (refs: RecordRef[]) => saveDeletions([...deletions, ...refs]);

  async function drop({ entity, id }: RecordRef) {
    await collections[entity].remove(id);
    // The log goes last: a crash then leaves a whole match, not a list entry that opens nothing.
    if (entity === 'match') await log.remove(id);
  }

  /** What is deleted with a record: the matches of a tournament's fixtures. */
  function listDependants(ref: RecordRef): RecordRef[] {
    const deleted = ref.entity === 'tournament' ? tournament.entries.get(ref.id) : undefined;
    const matchIds = deleted ? listMatchIds(deleted.record) : [];
    return matchIds.filter((id) => match.entries.has(id)).map((id) => ({ entity: 'match', id }));
  }

  const listRefs = (select: (collection: RecordCollection) => LocalEntry[]): RecordRef[] =>
    UPLOAD_ORDER.flatMap((entity) =>
      select(getCollection(entity)).map(({ base }) => ({ entity, id: base.id })),
    );

  async function load() {
    const keys = await storage.keysUnder(`${owner}/`);
    await pullState.load();
    for (const collection of Object.values(collections)) await collection.load(keys);
    deletions = (await storage.read(deletionsKey, deletionsSchema)) ?? [];
    acknowledgedDeletions = (await storage.read(acknowledgedDeletionsKey, deletionsSchema)) ?? [];
    // Format 1 kept receipts, which epochs have replaced.
    await toResult(storage.remove(keys.filter((key) => key === `${owner}/receipts`)));
    // A pull from cursor 0 replaces unreadable records with the server's copies.
    if (uploads && storage.isDamagedUnder(`${owner}/`)) await pullState.resetCursor();
    await log.load(keys);
    for (const ref of deletions) await drop(ref);
  }

  return {
    ...collections,
    log,
    owner,
    pullState,
    runExclusive: storage.runExclusive,
    load,
    drop,
    getCollection,
    listDependants,
    listKnownMatchIds,
    queueDeletions,
    discardUnreadable: () => storage.discardUnreadable(`${owner}/`),
    records: () => listRefs(({ entries }) => [...entries.values()]),
    unsentRecords: ({ isRejected }: Pick<LocalEntry, 'isRejected'>) =>
      listRefs(({ unsynced }) =>
        [...unsynced.values()].filter((entry) => entry.isUnsent && entry.isRejected === isRejected),
      ),
    /** Deletions made here that the server has not acknowledged. */
    deletions: (): readonly RecordRef[] => deletions,
    /** The last deletions made here that it has, to send again after a database restore. */
    getAcknowledgedDeletions: (): readonly RecordRef[] => acknowledgedDeletions,

    /** A failed write keeps the list in memory, so that full storage does not block uploads. */
    async addAcknowledgedDeletion(ref: RecordRef) {
      const others = acknowledgedDeletions.filter(({ id }) => id !== ref.id);
      acknowledgedDeletions = [...others, ref].slice(-MAX_ACKNOWLEDGED_DELETIONS);
      await toResult(storage.write(acknowledgedDeletionsKey, acknowledgedDeletions));
    },

    forgetDeletion: ({ entity, id }: RecordRef) =>
      saveDeletions(deletions.filter((other) => other.entity !== entity || other.id !== id)),

    /** Before a match changes here, stores its summary with its tournament's last unsent command. */
    async saveSeenSummary(tournamentId: string, matchId: string) {
      const queue = tournament.entries.get(tournamentId)?.queue;
      const last = queue?.commands.at(-1);
      if (!queue || !last || last.seenSummaries?.[matchId] !== undefined) return;
      const summary = match.entries.get(matchId)?.summary ?? null;
      const seenSummaries = { ...last.seenSummaries, [matchId]: summary };
      const commands = [...queue.commands.slice(0, -1), { ...last, seenSummaries }];
      await tournament.patch(tournamentId, { queue: { ...queue, commands } });
    },

    /** A deletion made on this device. */
    async delete(ref: RecordRef) {
      const refs = [ref, ...listDependants(ref)];
      if (uploads) {
        // If storage is full, removing the logs first frees space for the queue.
        await queueDeletions(refs).catch(async () => {
          for (const { id } of refs) await log.remove(id);
          await queueDeletions(refs);
        });
      }
      for (const each of refs) await drop(each);
    },

    async erase() {
      // The cursor goes first, or an interrupted erase would leave gaps that no sync fills.
      await storage.remove([cursorKey]);
      await storage.remove(await storage.keysUnder(`${owner}/`));
      await load();
    },
  };
}

export type OwnerRepository = ReturnType<typeof createOwnerRepository>;
