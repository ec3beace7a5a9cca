import { toResult } from '@/lib/errors';
import type { SyncStore } from './syncStore';

/** The organizer's operations on a tournament's court passes. Each needs a connection. */
export const createPassManagement = (sync: SyncStore) => ({
  listPasses: (tournamentId: string) =>
    toResult(sync.asAccount(({ api }) => api.passes(tournamentId))),

  createPass: (tournamentId: string, court: number) =>
    toResult(sync.asAccount(({ api }) => api.makePass(tournamentId, court))),

  revokePass: (tournamentId: string, court: number) =>
    toResult(sync.asAccount(({ api }) => api.revokePass(tournamentId, court))),
});
