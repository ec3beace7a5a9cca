import { dequal } from 'dequal';
import { press, type Press } from '@/core/log/press';
import { isRefusal } from '@/core/log/refusal';
import { matchEventSchema, type MatchLog } from '@/core/schemas/event';
import { matchRecordSchema, type MatchRecord } from '@/core/schemas/match';
import { fixtureOfMatch } from '@/core/tournament/ids';
import { stamped } from '@/lib/storage/entries';
import { checked } from '@/lib/storage/json';
import type { Library } from '@/lib/storage/library';
import {
  failureOf,
  outcomeOf,
  ProblemError,
  refused,
  succeeded,
  type Ruled,
} from '@/lib/storage/outcome';
import { emptyLog, type StoredLog } from '@/lib/storage/packedLog';
import type { DeviceStore } from './deviceStore';
import type { Owners } from './owners';
import type { Parts } from './parts';
import { checkResultLock } from './resultLock';
import type { SyncStore } from './syncStore';

export type MatchDetails = Partial<Omit<MatchRecord, 'updatedAt'>>;

type Presses = Press | readonly Press[];

const NO_DETAILS = {
  tournamentId: null,
  fixtureId: null,
  court: '',
  referee: '',
  remarks: '',
  scheduledAt: null,
};

export function createMatchStore(
  owners: Owners,
  sync: SyncStore,
  device: DeviceStore,
  parts: Parts,
) {
  /** Validates `presses` and saves them in one write: either all are stored or none. */
  async function appendPresses(library: Library, log: StoredLog, presses: Presses) {
    const { deviceId } = device.state.getState();
    const unsent = new Set(log.unsent);
    let { events } = log;
    for (const pressed of [presses].flat()) {
      const stamp = { id: parts.newId(), matchId: log.record.id, deviceId, now: parts.now() };
      const next = press(events, pressed, stamp);
      if (isRefusal(next)) return refused(next);
      unsent.add(checked(next.at(-1), matchEventSchema).id);
      events = next;
    }
    const refusal = checkResultLock(library, log, events);
    if (refusal) return refused(refusal);
    await library.log.write({ ...log, events, unsent });
    return succeeded(events);
  }

  async function logOf(library: Library, id: string) {
    const log = await library.log.open(id);
    if (!log) throw new ProblemError('notFound');
    return log;
  }

  /** Runs a change to a log, after fetching the log if only the server has it. */
  async function withLog<T>(
    ids: { match: string; tournament?: string | null },
    work: (library: Library) => Promise<T>,
  ) {
    const { match, log, inTurn } = owners.holderOf(ids);
    const entry = match.entries.get(ids.match);
    if (
      entry?.version &&
      !log.entries.has(ids.match) &&
      !(await inTurn(() => log.open(ids.match)))
    ) {
      // A match that nobody is known to have begun can be begun without a connection.
      await sync.download(ids.match).catch((error: unknown) => {
        if (entry.summary) throw error;
      });
    }
    return owners.change(ids, work);
  }

  return {
    state: owners.shown.match.state,
    logs: owners.shown.log.state,

    open: (id: string) => outcomeOf(withLog({ match: id }, (library) => logOf(library, id))),

    /** Gives the match's id. A fixture's match that exists already, as after a reset, is continued. */
    start(details: MatchDetails, presses: Presses): Promise<Ruled<string>> {
      const { id = parts.newId(), tournamentId } = details;
      const given = Object.entries(details).filter(([, value]) => value !== undefined);
      return withLog({ match: id, tournament: tournamentId }, async (library) => {
        const before = library.match.entries.get(id)?.record;
        const fields = { ...NO_DETAILS, ...before, ...Object.fromEntries(given), id };
        const record = checked(stamped(fields, parts), matchRecordSchema);
        const log = (await library.log.open(id)) ?? emptyLog(record);
        const outcome = await appendPresses(library, log, presses);
        if (!outcome.ok) return outcome;
        if (before && !dequal(before, fields)) await outcomeOf(library.match.save(record));
        return succeeded(id);
      }).catch(failureOf);
    },

    /** Gives the log as it was saved. */
    press: (id: string, presses: Presses): Promise<Ruled<MatchLog>> =>
      withLog({ match: id }, async (library) =>
        appendPresses(library, await logOf(library, id), presses),
      ).catch(failureOf),

    edit: (id: string, details: Pick<MatchDetails, 'court' | 'referee' | 'remarks'>) =>
      outcomeOf(
        owners.change({ match: id }, async ({ match }) => {
          const entry = match.entries.get(id);
          if (!entry) throw new ProblemError('notFound');
          await match.save(stamped({ ...entry.record, ...details }, parts));
        }),
      ),

    /** `forbidden` for a fixture's match, which is reset instead. */
    remove: (id: string) =>
      outcomeOf(
        owners.change({ match: id }, async (library) => {
          const tournaments = [...library.tournament.entries.values()];
          if (tournaments.some(({ record }) => fixtureOfMatch(record, id))) {
            throw new ProblemError('forbidden');
          }
          await library.delete({ entity: 'match', id });
        }),
      ),

    /** Notes that a match is being scored, until the function that it returns is called. */
    putOnScreen(id: string) {
      void device.setOnScreen(id);
      return () => {
        if (device.isOnScreen(id)) void device.setOnScreen(null);
        void owners.change({ match: id }, ({ log }) => log.refreshSummary(id));
      };
    },
  };
}
