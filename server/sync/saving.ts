import { dequal } from 'dequal';
import { checkTransition } from '@/core/tournament/commands/checkTransition';
import type { MatchRecord } from '@/core/schemas/match';
import type { RuleSet } from '@/core/schemas/ruleSet';
import type { Team } from '@/core/schemas/team';
import type { Tournament } from '@/core/schemas/tournament';
import {
  checkMatchRecord,
  entryFor,
  keepProtectedDisputes,
  matchKey,
  ownKey,
} from '../auth/access';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import type { RecordNotice } from '../db/feed';
import { inTournament, matchNotice, readMatchEntry, readMatches, saveMatch } from '../db/matches';
import { hasKey } from '../db/queryHelpers';
import { checkRecordQuota } from '../db/quotas';
import { readRuleSets, saveRuleSet } from '../db/ruleSets';
import { ruleSets, teams } from '../db/schema';
import { readTeams, saveTeam } from '../db/teams';
import { whyMissing } from '../db/tombstones';
import { readTournament, saveTournament } from '../db/tournaments';
import { write, type Revision, type Storage } from '../db/write';
import { Failure } from '../failure';
import { keepOmittedFields, keepOmittedTeamFields, toProtocol1Match } from './protocol1';

/** The largest value of the `version` column. */
const MAX_VERSION = 2 ** 31 - 1;

export interface Put<T> {
  record: T;
  baseVersion: number;
  discards?: string[];
  /** The caller's protocol version, by default the current one. */
  protocol?: number;
}

interface Entry<T> {
  record: T;
  version: number;
}

interface RecordStore<T> {
  read(tx: Queries): Promise<Entry<T> | undefined>;
  save(tx: Queries, record: T, revision: Revision): Promise<void>;
  /** Throws if the PUT may not replace `current`. */
  check?(tx: Queries, current: Entry<T>): Promise<void>;
  /** Completes a record sent under protocol 1 from the stored one. */
  complete?(stored: T, sent: T): T;
  /** Restores in `sent` the fields that the caller may not change. */
  protect?(stored: T | undefined, sent: T): T;
}

/**
 * Stores the record unless the stored version is above `baseVersion`. It is below only after a
 * database restore; the numbering then continues from the device's version.
 */
const putRecord = <T extends object>(
  storage: Storage,
  notice: RecordNotice,
  { record: sent, baseVersion, protocol }: Put<T>,
  { read, save, check, protect, complete = keepOmittedFields }: RecordStore<T>,
) =>
  write(storage, notice, async (tx, change) => {
    const current = await read(tx);
    const completed = current && protocol === 1 ? complete(current.record, sent) : sent;
    const record = protect?.(current?.record, completed) ?? completed;
    // A repeat of a PUT whose reply was lost.
    if (dequal(current?.record, record)) return { ...current, change };
    if (!current) {
      const missing = await whyMissing(tx, notice.kind, notice);
      if (missing.code === 'deleted') throw missing;
      await checkRecordQuota(tx, notice.kind, notice.ownerId);
    } else if (current.version > baseVersion) {
      throw new Failure('staleVersion', `The ${notice.kind} was changed on another device.`, {
        current,
      });
    } else if (current.version === baseVersion) {
      await check?.(tx, current);
    }
    await save(tx, record, {
      ownerId: notice.ownerId,
      version: Math.min(baseVersion + 1, MAX_VERSION),
      change,
    });
    return { ...(await read(tx)), change };
  });

export function putRuleSet(storage: Storage, caller: Caller, put: Put<RuleSet>) {
  const key = ownKey(caller, put.record.id);
  return putRecord(storage, { kind: 'ruleSet', ...key }, put, {
    read: async (tx) => (await readRuleSets(tx, hasKey(ruleSets, key))).at(0),
    save: saveRuleSet,
  });
}

export function putTeam(storage: Storage, caller: Caller, put: Put<Team>) {
  const key = ownKey(caller, put.record.id);
  return putRecord(storage, { kind: 'team', ...key }, put, {
    read: async (tx) => (await readTeams(tx, hasKey(teams, key))).at(0),
    save: saveTeam,
    complete: keepOmittedTeamFields,
  });
}

export function putTournament(storage: Storage, caller: Caller, put: Put<Tournament>) {
  const { record, discards = [] } = put;
  const key = ownKey(caller, record.id);
  return putRecord(storage, { kind: 'tournament', ...key }, put, {
    read: (tx) => readTournament(tx, key),
    save: saveTournament,
    // Events lock the account's row too, so no match can begin between this check and the commit.
    async check(tx, current) {
      const entries = await readMatches(tx, inTournament(key));
      const entryById = new Map(entries.map((entry) => [entry.record.id, entry]));
      const getSummary = (id: string) => entryById.get(id)?.summary;
      const violation = checkTransition(current.record, record, getSummary, discards);
      if (!violation) return;
      throw new Failure('staleVersion', 'The edit affects begun matches that discards omits.', {
        current,
        matches: violation.matchIds.flatMap((id) => entryById.get(id) ?? []),
      });
    },
  });
}

export async function putMatch(context: Context, caller: Caller, put: Put<MatchRecord>) {
  const { id, tournamentId } = put.record;
  await checkMatchRecord(context.db, caller, put.record);
  const key = await matchKey(context, caller, id);
  return putRecord(context, await matchNotice(context.db, key, tournamentId), put, {
    async read(tx) {
      const entry = await readMatchEntry(tx, key);
      return entry && entryFor(caller, put.protocol === 1 ? toProtocol1Match(entry) : entry);
    },
    save: saveMatch,
    protect: (stored, sent) => keepProtectedDisputes(caller, stored, sent),
  });
}
