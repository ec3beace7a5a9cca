import axios, { type AxiosResponse } from 'axios';
import * as z from 'zod';
import { providerSchema, sessionSchema } from '@/core/schemas/account';
import { FAILURE_STATUS, failureSchema } from '@/core/schemas/failure';
import { getTargetKey, passSchema, passScopeSchema, type PassTarget } from '@/core/schemas/pass';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@/core/schemas/protocol';
import {
  matchDownloadSchema,
  matchEntrySchema,
  publicationSchema,
  pushReplySchema,
  ruleSetEntrySchema,
  teamEntrySchema,
  tournamentEntrySchema,
  type Entity,
} from '@/core/schemas/sync';
import { AppError } from '@/lib/errors';
import { receivedChangesSchema } from './receivedChanges';
import type { CallerApi, Entry, PutReply, SyncApi } from './syncApi';
import { openSyncSocket } from './syncSocket';

const TIMEOUT_MS = 15_000;
/** A tournament or a page of changes can run to megabytes. */
const BULK = { timeout: 30_000 };
const PROVIDER_TIMEOUT_MS = 5000;

export const ENTRY_SCHEMAS = {
  ruleSet: ruleSetEntrySchema,
  team: teamEntrySchema,
  tournament: tournamentEntrySchema,
  match: matchEntrySchema,
};

const COLLECTION_PATHS = {
  ruleSet: 'rule-sets',
  team: 'teams',
  tournament: 'tournaments',
  match: 'matches',
};

const pathOf = (entity: Entity, id: string) => `/${COLLECTION_PATHS[entity]}/${id}`;
const passesOf = (tournamentId: string) => `${pathOf('tournament', tournamentId)}/passes`;
const getPassPath = (tournamentId: string, target: PassTarget) =>
  `${passesOf(tournamentId)}/${getTargetKey(target)}`;

const anyEntrySchema = z.object({ record: z.object({ id: z.string() }), version: z.int() });
const replyWithEntrySchema = z.union([anyEntrySchema, z.object({ current: anyEntrySchema })]);

/** Only a body that our server would send counts: a hotel's sign-in page can have any status. */
function problemOf(response?: AxiosResponse) {
  // The server sent an entry that failed this release's schema.
  if (replyWithEntrySchema.safeParse(response?.data).success) return new AppError('updateRequired');
  const failure = failureSchema.safeParse(response?.data).data?.error;
  const byProxy = response?.status === FAILURE_STATUS.tooLarge ? 'tooLarge' : 'unreachable';
  return new AppError(failure?.code ?? byProxy, { cause: failure?.message });
}

async function reply<T>(request: Promise<AxiosResponse>, schema: z.ZodType<T>): Promise<T> {
  const response = await request.catch(() => undefined);
  const body = schema.safeParse(response?.data);
  if (!body.success) throw problemOf(response);
  return body.data;
}

async function emptyReply(request: Promise<AxiosResponse>) {
  const response = await request.catch(() => undefined);
  if (response?.status !== 204) throw problemOf(response);
}

const createPutReplySchema = (entrySchema: z.ZodType<Entry>) =>
  z.union([
    entrySchema.transform((entry): PutReply => ({ accepted: true, entry })),
    z
      .object({ current: entrySchema, matches: z.array(matchEntrySchema).default([]) })
      .transform(({ current, matches }): PutReply => ({
        accepted: false,
        entry: current,
        matches,
      })),
  ]);

/** The real server. `WebSocket` is for a runtime that has none of its own. */
export function createHttpApi(address: string, WebSocket?: unknown): SyncApi {
  const headers = { [PROTOCOL_HEADER]: PROTOCOL_VERSION };
  const settings = { baseURL: address, headers, timeout: TIMEOUT_MS, validateStatus: null };
  const anonymous = axios.create(settings);

  function as(token: string): CallerApi {
    const http = axios.create({
      ...settings,
      headers: { ...headers, Authorization: `Bearer ${token}` },
    });
    return {
      put: (entity, record, baseVersion, discards) =>
        reply(
          http.put(
            pathOf(entity, record.id),
            { record, baseVersion, discards },
            entity === 'tournament' ? BULK : {},
          ),
          createPutReplySchema(ENTRY_SCHEMAS[entity]),
        ),
      remove: (entity, id) => emptyReply(http.delete(pathOf(entity, id))),
      push: (request) => reply(http.post('/sync/events', request), pushReplySchema),
      changes: (since) =>
        reply(http.get('/sync/changes', { ...BULK, params: { since } }), receivedChangesSchema),
      download: (id, since) =>
        reply(http.get(pathOf('match', id), { params: { since } }), matchDownloadSchema),
      connect: (handlers) => openSyncSocket(address, token, handlers, WebSocket),
      publish: (entity, id, showNames, baseVersion) =>
        reply(
          http.post(`${pathOf(entity, id)}/publish`, { showNames, baseVersion }),
          publicationSchema,
        ),
      unpublish: (entity, id) =>
        reply(http.delete(`${pathOf(entity, id)}/publish`), publicationSchema),
      passes: (id) => reply(http.get(passesOf(id)), z.array(passSchema)),
      makePass: (id, target) => reply(http.put(getPassPath(id, target)), passSchema),
      revokePass: (id, target) => emptyReply(http.delete(getPassPath(id, target))),
      passScope: () => reply(http.get('/pass'), passScopeSchema),
      signOut: () => emptyReply(http.post('/auth/signout')),
      deleteAccount: () => emptyReply(http.delete('/account')),
    };
  }

  return {
    address,
    as,
    provider: () =>
      reply(anonymous.get('/auth/provider', { timeout: PROVIDER_TIMEOUT_MS }), providerSchema),
    openSession: (request) => reply(anonymous.post('/auth/session', request), sessionSchema),
  };
}
