import { cursorSchema, type Entity } from '@/core/schemas/sync';
import { matchIdOf } from '@/core/tournament/ids';
import { createAcknowledgements } from './acknowledgements';
import type { VersionedStorage } from './versionedStorage';
import {
  deletionsSchema,
  storedMatchSchema,
  storedTeamSchema,
  storedTournamentSchema,
  type RecordRef,
  type Stored,
} from './entries';
import { createLogs } from './logs';
import { createRecordCollection, type RecordCollection } from './collection';

/** The guest, an account by its id, or a tournament scored by pass, by the tournament's id. */
export type Owner = 'guest' | `account.${string}` | `pass.${string}`;

export type Concern = Entity | 'log';

export interface RepositoryDependencies {
  storage: VersionedStorage;
  isOnScreen: (matchId: string) => boolean;
  onChange: (concern: Concern) => void;
}

/** All that one owner has on this device. Whatever changes it runs inside `runExclusive`. */
export function createOwnerRepository(
  owner: Owner,
  { storage, isOnScreen, onChange }: RepositoryDependencies,
) {
  const uploads = owner !== 'guest';
  const [cursorKey, deletionsKey] = [`${owner}/cursor`, `${owner}/deletions`];
  const team = createRecordCollection(storage, `${owner}/team`, storedTeamSchema, () =>
    onChange('team'),
  );
  const match = createRecordCollection(storage, `${owner}/match`, storedMatchSchema, () =>
    onChange('match'),
  );
  const tournament = createRecordCollection(
    storage,
    `${owner}/tournament`,
    storedTournamentSchema,
    () => onChange('tournament'),
  );
  const collections = { team, tournament, match };
  const log = createLogs({
    storage,
    folder: `${owner}/log`,
    matches: match,
    uploads,
    isOnScreen,
    onChange: () => onChange('log'),
  });
  const acknowledgements = createAcknowledgements(storage, owner);
  let cursor = 0;
  let deletions: RecordRef[] = [];

  async function saveDeletions(next: RecordRef[]) {
    await storage.write(deletionsKey, next);
    deletions = next;
  }

  const queueDeletions = (refs: RecordRef[]) => saveDeletions([...deletions, ...refs]);

  async function saveCursor(next: number) {
    if (next !== cursor) await storage.write(cursorKey, next);
    cursor = next;
  }

  /** Makes the next pull start from 0. That pull still verifies the old cursor, as a receipt. */
  async function resetCursor() {
    if (cursor > 0) await acknowledgements.addReceipt(cursor);
    await storage.remove([cursorKey]);
    cursor = 0;
  }

  async function drop({ entity, id }: RecordRef) {
    await collections[entity].remove(id);
    // The log goes last: a crash then leaves a whole match, not a list entry that opens nothing.
    if (entity === 'match') await log.remove(id);
  }

  /** What is deleted with a record: the matches of a tournament's fixtures. */
  function dependantsOf(ref: RecordRef): RecordRef[] {
    const deleted = ref.entity === 'tournament' ? tournament.entries.get(ref.id) : undefined;
    const matchIds = deleted?.record.schedule?.fixtures.map(({ id }) => matchIdOf(id)) ?? [];
    const played = matchIds.filter((id) => match.entries.has(id));
    return played.map((id) => ({ entity: 'match', id }));
  }

  /** Each kind comes before the kinds that refer to it, which is the order of uploading. */
  const refsTo = (pick: (collection: RecordCollection<Stored>) => Stored[]): RecordRef[] =>
    (['team', 'tournament', 'match'] as const).flatMap((entity) =>
      pick(collections[entity]).map(({ record }) => ({ entity, id: record.id })),
    );

  async function load() {
    const keys = await storage.keysUnder(`${owner}/`);
    for (const collection of Object.values(collections)) await collection.load(keys);
    deletions = (await storage.read(deletionsKey, deletionsSchema)) ?? [];
    await acknowledgements.load();
    cursor = (await storage.read(cursorKey, cursorSchema)) ?? 0;
    // A pull from cursor 0 replaces unreadable records with the server's copies.
    if (uploads && storage.isDamagedUnder(`${owner}/`)) await resetCursor();
    await log.load(keys);
    for (const ref of deletions) await drop(ref);
  }

  return {
    ...collections,
    log,
    owner,
    acknowledgements,
    runExclusive: storage.runExclusive,
    load,
    drop,
    dependantsOf,
    queueDeletions,
    saveCursor,
    resetCursor,
    discardUnreadable: () => storage.discardUnreadable(`${owner}/`),
    records: () => refsTo(({ entries }) => [...entries.values()]),
    unsentRecords: ({ setAside }: Pick<Stored, 'setAside'>) =>
      refsTo(({ unsynced }) =>
        [...unsynced.values()].filter(
          (entry) => entry.edits.length > 0 && entry.setAside === setAside,
        ),
      ),
    cursor: () => cursor,
    /** Deletions made here that the server has not acknowledged. */
    deletions: (): readonly RecordRef[] => deletions,

    forgetDeletion: ({ entity, id }: RecordRef) =>
      saveDeletions(deletions.filter((other) => other.entity !== entity || other.id !== id)),

    /** A deletion made on this device. */
    async delete(ref: RecordRef) {
      const refs = [ref, ...dependantsOf(ref)];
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
