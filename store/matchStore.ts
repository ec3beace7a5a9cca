import { matchModel } from '@/core/commands/match';
import { listMatchIds } from '@/core/commands/tournament';
import { applyAction, type LogAction } from '@/core/log/applyAction';
import { err, ok } from '@/core/result';
import { matchEventSchema, type MatchLog } from '@/core/schemas/event';
import { matchRecordSchema, type MatchRecord } from '@/core/schemas/match';
import type { Unstamped } from '@/core/schemas/syncedRecord';
import { getInitialDetails } from '@/core/scoreSheet/initialDetails';
import { dispatchOrThrow, saveEdit } from '@/lib/storage/editing';
import { checked } from '@/lib/storage/json';
import type { OwnerRepository } from '@/lib/storage/repository';
import { toErrorResult, toResult, AppError, type ActionResult } from '@/lib/errors';
import { emptyLog, type StoredLog } from '@/lib/storage/packedLog';
import type { DeviceStore } from './deviceStore';
import type { Owners } from './owners';
import type { Dependencies } from './dependencies';
import { checkPassAccess } from './passAccess';
import type { PassStore } from './passStore';
import { checkResultLock } from './resultLock';
import type { SyncStore } from './syncStore';

export type MatchDetails = Partial<Unstamped<MatchRecord>>;

type Presses = LogAction | readonly LogAction[];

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
  passes: PassStore,
  dependencies: Dependencies,
) {
  /** Validates `presses` and saves them in one write: either all are stored or none. */
  async function appendPresses(repository: OwnerRepository, log: StoredLog, presses: Presses) {
    const { deviceId } = device.state.getState();
    const unsent = new Set(log.unsent);
    let { events } = log;
    for (const pressed of [presses].flat()) {
      const stamp = {
        id: dependencies.newId(),
        matchId: log.record.id,
        deviceId,
        now: dependencies.now(),
        elapsedMs: dependencies.measureLastEventAge?.(events),
      };
      const next = applyAction(events, pressed, stamp);
      if (!next.ok) return next;
      unsent.add(checked(next.value.at(-1), matchEventSchema).id);
      events = next.value;
    }
    const refusal =
      checkPassAccess(repository, log, events, {
        passes: passes.state.getState().passes,
        deviceId,
      }) ?? checkResultLock(repository, log, events);
    if (refusal) return err(refusal);
    const { id, tournamentId } = log.record;
    if (tournamentId) await repository.saveSeenSummary(tournamentId, id);
    await repository.log.write({ ...log, events, unsent });
    return ok(events);
  }

  async function logOf(repository: OwnerRepository, id: string) {
    const log = await repository.log.open(id);
    if (!log) throw new AppError('notFound');
    return log;
  }

  /** Runs a change to a log, after fetching the log if only the server has it. */
  async function withLog<T>(
    ids: { match: string; tournament?: string | null },
    work: (repository: OwnerRepository) => Promise<T>,
  ) {
    const { match, log, runExclusive } = owners.holderOf(ids);
    const entry = match.entries.get(ids.match);
    if (
      entry?.version &&
      !log.entries.has(ids.match) &&
      !(await runExclusive(() => log.open(ids.match)))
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

    open: (id: string) => toResult(withLog({ match: id }, (repository) => logOf(repository, id))),

    /** Gives the match's id. A fixture's match that exists already, as after a reset, is continued. */
    start(details: MatchDetails, presses: Presses): Promise<ActionResult<string>> {
      const { id = dependencies.newId(), tournamentId } = details;
      const given = Object.entries(details).filter(([, value]) => value !== undefined);
      return withLog({ match: id, tournament: tournamentId }, async (repository) => {
        const before = repository.match.entries.get(id)?.record;
        const fields = { ...NO_DETAILS, ...before, ...Object.fromEntries(given), id };
        delete fields.draft;
        const updatedAt = new Date(dependencies.now()).toISOString();
        const storedLog = await repository.log.open(id);
        const sheetDetails = getInitialDetails({
          actions: [presses].flat(),
          entered: details.details,
          previous: { log: storedLog?.events ?? [], details: before?.details },
          findSavedTeam: (teamId) => owners.shown.team.state.getState().all.get(teamId)?.record,
        });
        if (sheetDetails || fields.details) fields.details = sheetDetails;
        const record = checked({ ...fields, updatedAt }, matchRecordSchema);
        const log = storedLog ?? emptyLog(record);
        const outcome = await appendPresses(repository, log, presses);
        if (!outcome.ok) return outcome;
        if (before) await toResult(saveEdit(repository.match, matchModel, record));
        return ok(id);
      }).catch(toErrorResult);
    },

    /** Creates a match that has a setup and no events yet. */
    createDraft: (details: MatchDetails) =>
      toResult(
        owners.change({}, async (repository) => {
          const updatedAt = new Date(dependencies.now()).toISOString();
          const record = { ...NO_DETAILS, ...details, id: dependencies.newId(), updatedAt };
          await saveEdit(repository.match, matchModel, record);
          // With an empty log on the device, `start` does not wait for the server's.
          await toResult(repository.log.write(emptyLog(record)));
          return record.id;
        }),
      ),

    /** Gives the log as it was saved. */
    press: (id: string, presses: Presses): Promise<ActionResult<MatchLog>> =>
      withLog({ match: id }, async (repository) =>
        appendPresses(repository, await logOf(repository, id), presses),
      ).catch(toErrorResult),

    /**
     * Sets those of `details` that differ from `original`, by default the stored record. A map field
     * is compared key by key, so an editor passes it in `original` as it opened it.
     */
    edit: (id: string, details: MatchDetails, original: MatchDetails = {}) =>
      toResult(
        owners.change({ match: id }, async ({ match }) => {
          const entry = match.entries.get(id);
          if (!entry) throw new AppError('notFound');
          const before = { ...entry.record, ...original };
          await saveEdit(match, matchModel, { ...before, ...details, id }, before);
        }),
      ),

    /** Sets the dispute of team `teamId`, or without a `reason` removes it. */
    setDispute: (id: string, teamId: string, reason: string | undefined) =>
      toResult(
        owners.change({ match: id }, ({ match }) =>
          dispatchOrThrow(match, id, [
            { type: 'setField', field: 'disputes', key: teamId, value: reason },
          ]),
        ),
      ),

    /** `forbidden` for a fixture's match, which is reset instead. */
    remove: (id: string) =>
      toResult(
        owners.change({ match: id }, async (repository) => {
          const tournaments = [...repository.tournament.entries.values()];
          if (tournaments.some(({ record }) => listMatchIds(record).includes(id))) {
            throw new AppError('forbidden');
          }
          await repository.delete({ entity: 'match', id });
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
