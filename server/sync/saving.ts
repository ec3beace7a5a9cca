import { dequal } from 'dequal';
import type { MatchRecord } from '@/core/schemas/match';
import type { Team } from '@/core/schemas/team';
import type { Tournament } from '@/core/schemas/tournament';
import { checkMatchRecord, entryFor, matchKey, ownKey } from '../auth/access';
import type { Caller } from '../auth/callers';
import type { Queries } from '../db/database';
import type { RecordNotice } from '../db/feed';
import { matchNotice, readMatchEntry, saveMatch } from '../db/matches';
import { hasKey } from '../db/queryHelpers';
import { teams } from '../db/schema';
import { readTeams, saveTeam } from '../db/teams';
import { whyMissing } from '../db/tombstones';
import { readTournament, saveTournament } from '../db/tournaments';
import { write, type Revision, type Storage } from '../db/write';
import { Failure } from '../failure';

/** The largest value of the `version` column. */
const MAX_VERSION = 2 ** 31 - 1;

export interface Put<T> {
  record: T;
  baseVersion: number;
}

interface Stored<T> {
  read(tx: Queries): Promise<{ record: T; version: number } | undefined>;
  save(tx: Queries, record: T, revision: Revision): Promise<void>;
}

/**
 * Stores `record` unless the stored version is above `baseVersion`. It is below only after a
 * database restore; the numbering then continues from the device's version.
 */
const putRecord = <T>(
  storage: Storage,
  notice: RecordNotice,
  { record, baseVersion }: Put<T>,
  { read, save }: Stored<T>,
) =>
  write(storage, notice, async (tx, change) => {
    const current = await read(tx);
    // A repeat of a PUT whose reply was lost.
    if (dequal(current?.record, record)) return { ...current, change };
    if (!current) {
      const missing = await whyMissing(tx, notice.kind, notice);
      if (missing.code === 'deleted') throw missing;
    } else if (current.version > baseVersion) {
      throw new Failure('staleVersion', `The ${notice.kind} was changed on another device.`, {
        current,
      });
    }
    await save(tx, record, {
      ownerId: notice.ownerId,
      version: Math.min(baseVersion + 1, MAX_VERSION),
      change,
    });
    return { ...(await read(tx)), change };
  });

export function putTeam(storage: Storage, caller: Caller, put: Put<Team>) {
  const key = ownKey(caller, put.record.id);
  return putRecord(storage, { kind: 'team', ...key }, put, {
    read: async (tx) => (await readTeams(tx, hasKey(teams, key))).at(0),
    save: saveTeam,
  });
}

export function putTournament(storage: Storage, caller: Caller, put: Put<Tournament>) {
  const key = ownKey(caller, put.record.id);
  return putRecord(storage, { kind: 'tournament', ...key }, put, {
    read: (tx) => readTournament(tx, key),
    save: saveTournament,
  });
}

export async function putMatch(storage: Storage, caller: Caller, put: Put<MatchRecord>) {
  const { id, tournamentId } = put.record;
  checkMatchRecord(caller, put.record);
  const key = await matchKey(storage.db, caller, id);
  return putRecord(storage, await matchNotice(storage.db, key, tournamentId), put, {
    async read(tx) {
      const entry = await readMatchEntry(tx, key);
      return entry && entryFor(caller, entry);
    },
    save: saveMatch,
  });
}
