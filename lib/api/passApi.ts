import type { Team } from '@/core/schemas/team';
import { AppError, hasErrorCode } from '@/lib/errors';
import type { CallerApi, ReceivedChanges, SocketHandlers, SyncApi, SyncSocket } from './syncApi';

/** The passes that a device holds for one tournament, by their secrets. */
export interface PassSet {
  /** Those to make calls with. */
  listSecrets: () => string[];
  listCoveringSecrets: (matchId: string) => string[];
  /** Reports whether the server still takes `secret`. */
  onAnswer: (secret: string, isAccepted: boolean) => void;
}

/** Of each record, the last with the highest version. The redacted copy of a match has version 0. */
function mergeEntries<T extends { record: { id: string }; version: number }>(entries: T[]) {
  const sorted = [...entries].sort((a, b) => a.version - b.version);
  return [...new Map(sorted.map((entry) => [entry.record.id, entry])).values()];
}

/** Sorts the copy that has licences last, because a team pass reads its opponents without them. */
const compareBySize = (a: { record: Team }, b: { record: Team }) =>
  JSON.stringify(a.record).length - JSON.stringify(b.record).length;

const mergePages = (a: ReceivedChanges, b: ReceivedChanges): ReceivedChanges => ({
  ...a,
  cursor: Math.min(a.cursor, b.cursor),
  teams: mergeEntries([...a.teams, ...b.teams].sort(compareBySize)),
  tournaments: mergeEntries([...a.tournaments, ...b.tournaments]),
  matches: mergeEntries([...a.matches, ...b.matches]),
  skippedIds: [...a.skippedIds, ...b.skippedIds],
});

/** Opens a socket for each pass, and closes that of a pass which has ended. */
function connectAll(api: SyncApi, passes: PassSet, handlers: SocketHandlers): SyncSocket {
  const sockets = new Map<string | undefined, SyncSocket>();
  for (const secret of passes.listSecrets()) {
    const socket = api.as(secret).connect({
      onDown: () => sockets.has(secret) && handlers.onDown(),
      onMessage(message) {
        if (message.type === 'refused' && message.error.code === 'unauthorized') {
          sockets.delete(secret);
          socket.close();
        }
        handlers.onMessage(message);
      },
    });
    sockets.set(secret, socket);
  }
  return {
    send: (event) => sockets.get(passes.listCoveringSecrets(event.matchId)[0])?.send(event),
    close: () => sockets.forEach((socket) => socket.close()),
  };
}

/**
 * One caller for all of `passes`. A call on a match uses a pass that covers it, and a pull joins what
 * each pass reads. A call fails with `unauthorized` only if no other pass is left.
 */
export function createPassApi(api: SyncApi, passes: PassSet): CallerApi {
  async function callAs<T>(secret: string | undefined, call: (caller: CallerApi) => Promise<T>) {
    if (!secret) throw new AppError('forbidden');
    try {
      const reply = await call(api.as(secret));
      passes.onAnswer(secret, true);
      return reply;
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) passes.onAnswer(secret, false);
      throw error;
    }
  }

  /** Tries each covering pass in turn, because what is forbidden to one can be allowed to another. */
  function callOnMatch<T>(
    matchId: string,
    call: (caller: CallerApi) => Promise<T>,
    forbiddenSecrets: string[] = [],
  ): Promise<T> {
    const findSecret = () =>
      passes.listCoveringSecrets(matchId).find((secret) => !forbiddenSecrets.includes(secret));
    const secret = findSecret();
    return callAs(secret, call).catch((error: unknown) => {
      if (secret && hasErrorCode(error, 'forbidden'))
        return callOnMatch(matchId, call, [...forbiddenSecrets, secret]);
      if (findSecret() === secret || !hasErrorCode(error, 'unauthorized')) throw error;
      return callOnMatch(matchId, call, forbiddenSecrets);
    });
  }

  const pullPages = (secret: string, since: number) =>
    callAs(secret, async (caller) => [await caller.changes(since)]).catch((error: unknown) => {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      return [];
    });

  return {
    // The server forbids a pass every other call.
    ...api.as(passes.listSecrets()[0] ?? ''),
    connect: (handlers) => connectAll(api, passes, handlers),
    put: (entity, record, baseVersion) =>
      callOnMatch(record.id, (caller) => caller.put(entity, record, baseVersion)),
    push: (request) => callOnMatch(request.matchId, (caller) => caller.push(request)),
    download: (id, since) => callOnMatch(id, (caller) => caller.download(id, since)),

    async changes(since) {
      const pulls = passes.listSecrets().map((secret) => pullPages(secret, since));
      const pages = (await Promise.all(pulls)).flat();
      if (pages.length === 0) throw new AppError('unauthorized');
      return pages.reduce(mergePages);
    },
  };
}
