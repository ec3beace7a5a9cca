import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { idSchema } from '@/core/schemas/common';
import { matchFormatSchema, type MatchFormat } from '@/core/schemas/format';
import { openingEditsSchema } from '@/core/schemas/openingEdits';
import { toResult } from '@/lib/errors';
import type { VersionedStorage } from '@/lib/storage/versionedStorage';

const STORAGE_KEY = 'device/scorer';
const MAX_MATCHES = 20;

const matchPreferencesSchema = z.object({
  /** The lineups and toss entered in the interval before `set`. */
  nextSet: z.object({ set: z.int(), edits: openingEditsSchema }).optional(),
  /** A match with players is shown on the score-only board. */
  hidesPlayers: z.boolean().optional(),
});

const scorerStateSchema = z.object({
  lastFormat: matchFormatSchema.nullable(),
  /** Most recently changed first, and at most `MAX_MATCHES`. */
  matches: z.array(matchPreferencesSchema.extend({ id: idSchema })),
});

export type MatchPreferences = z.infer<typeof matchPreferencesSchema>;
type ScorerState = z.infer<typeof scorerStateSchema>;

/** The scorer's choices that survive a restart but stay on this device, outside any match log. */
export function createScorerStore(storage: VersionedStorage) {
  const state = createStore<ScorerState>(() => ({ lastFormat: null, matches: [] }));

  /** Applies `change` at once. The result is that of storing it. */
  function save(change: Partial<ScorerState>) {
    state.setState(change);
    return toResult(storage.runExclusive(() => storage.write(STORAGE_KEY, state.getState())));
  }

  return {
    state,

    async load() {
      const stored = await storage.read(STORAGE_KEY, scorerStateSchema);
      if (stored) state.setState(stored);
    },

    setLastFormat: (lastFormat: MatchFormat) => save({ lastFormat }),

    updateMatchPreferences(id: string, change: MatchPreferences) {
      const { matches } = state.getState();
      const updated = { ...matches.find((match) => match.id === id), ...change, id };
      const others = matches.filter((match) => match.id !== id);
      return save({ matches: [updated, ...others].slice(0, MAX_MATCHES) });
    },
  };
}
