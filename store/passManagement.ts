import { isSameTarget, type Pass, type PassTarget } from '@/core/schemas/pass';
import { toResult } from '@/lib/errors';
import type { SyncStore } from './syncStore';

/** The organizer's operations on a tournament's passes. Each needs a connection. */
export const createPassManagement = (sync: SyncStore) => ({
  listPasses: (tournamentId: string) =>
    toResult(sync.asAccount(({ api }) => api.passes(tournamentId))),

  createPass: (tournamentId: string, target: PassTarget) =>
    toResult(sync.asAccount(({ api }) => api.makePass(tournamentId, target))),

  /** The pass of each of `targets`. One that exists is kept, so printing again spoils no card. */
  createPasses: (tournamentId: string, targets: PassTarget[]) =>
    toResult(
      sync.asAccount(async ({ api }) => {
        const issued = await api.passes(tournamentId);
        const passes: Pass[] = [];
        for (const target of targets) {
          const existing = issued.find((pass) => isSameTarget(pass, target));
          passes.push(existing ?? (await api.makePass(tournamentId, target)));
        }
        return passes;
      }),
    ),

  revokePass: (tournamentId: string, target: PassTarget) =>
    toResult(sync.asAccount(({ api }) => api.revokePass(tournamentId, target))),
});
