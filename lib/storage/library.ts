import { cursorSchema, type Entity } from '@/core/schemas/sync';
import { matchIdOf } from '@/core/tournament/ids';
import { createAcknowledgements } from './acknowledgements';
import type { Disk } from './disk';
import {
  deletionsSchema,
  storedMatchSchema,
  storedTeamSchema,
  storedTournamentSchema,
  type RecordRef,
  type Stored,
} from './entries';
import { createLogs } from './logs';
import { createShelf, type Shelf } from './shelf';

/** The guest, an account by its id, or a tournament scored by pass, by the tournament's id. */
export type Owner = 'guest' | `account.${string}` | `pass.${string}`;

export type Concern = Entity | 'log';

export interface LibraryParts {
  disk: Disk;
  isOnScreen: (matchId: string) => boolean;
  onChange: (concern: Concern) => void;
}

/** All that one owner has on this device. Whatever changes it runs inside `inTurn`. */
export function createLibrary(owner: Owner, { disk, isOnScreen, onChange }: LibraryParts) {
  const uploads = owner !== 'guest';
  const [cursorKey, deletionsKey] = [`${owner}/cursor`, `${owner}/deletions`];
  const team = createShelf(disk, `${owner}/team`, storedTeamSchema, () => onChange('team'));
  const match = createShelf(disk, `${owner}/match`, storedMatchSchema, () => onChange('match'));
  const tournament = createShelf(disk, `${owner}/tournament`, storedTournamentSchema, () =>
    onChange('tournament'),
  );
  const shelves = { team, tournament, match };
  const log = createLogs({
    disk,
    folder: `${owner}/log`,
    matches: match,
    uploads,
    isOnScreen,
    onChange: () => onChange('log'),
  });
  const acknowledgements = createAcknowledgements(disk, owner);
  let cursor = 0;
  let deletions: RecordRef[] = [];

  async function saveDeletions(next: RecordRef[]) {
    await disk.write(deletionsKey, next);
    deletions = next;
  }

  const queueDeletions = (refs: RecordRef[]) => saveDeletions([...deletions, ...refs]);

  async function saveCursor(next: number) {
    if (next !== cursor) await disk.write(cursorKey, next);
    cursor = next;
  }

  /** Makes the next pull start from 0. That pull still verifies the old cursor, as a receipt. */
  async function resetCursor() {
    if (cursor > 0) await acknowledgements.addReceipt(cursor);
    await disk.remove([cursorKey]);
    cursor = 0;
  }

  async function drop({ entity, id }: RecordRef) {
    await shelves[entity].remove(id);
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
  const refsTo = (pick: (shelf: Shelf<Stored>) => Stored[]): RecordRef[] =>
    (['team', 'tournament', 'match'] as const).flatMap((entity) =>
      pick(shelves[entity]).map(({ record }) => ({ entity, id: record.id })),
    );

  async function load() {
    const keys = await disk.keysUnder(`${owner}/`);
    for (const shelf of Object.values(shelves)) await shelf.load(keys);
    deletions = (await disk.read(deletionsKey, deletionsSchema)) ?? [];
    await acknowledgements.load();
    cursor = (await disk.read(cursorKey, cursorSchema)) ?? 0;
    // A pull from cursor 0 replaces unreadable records with the server's copies.
    if (uploads && disk.isDamagedUnder(`${owner}/`)) await resetCursor();
    await log.load(keys);
    for (const ref of deletions) await drop(ref);
  }

  return {
    ...shelves,
    log,
    owner,
    acknowledgements,
    inTurn: disk.inTurn,
    load,
    drop,
    dependantsOf,
    queueDeletions,
    saveCursor,
    resetCursor,
    discardUnreadable: () => disk.discardUnreadable(`${owner}/`),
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
      await disk.remove([cursorKey]);
      await disk.remove(await disk.keysUnder(`${owner}/`));
      await load();
    },
  };
}

export type Library = ReturnType<typeof createLibrary>;
