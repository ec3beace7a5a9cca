import { createStore } from 'zustand/vanilla';
import { idSchema } from '@/core/schemas/common';
import { createVersionedStorage } from '@/lib/storage/versionedStorage';
import { toResult } from '@/lib/errors';
import type { Dependencies } from './dependencies';

const ID_KEY = 'device/id';
const ON_SCREEN_KEY = 'device/onScreen';

export interface DeviceState {
  deviceId: string;
  /** The match that was on screen when the app last stopped. It keeps its value until the next launch. */
  matchToResume: string | null;
  /** How many stored records could not be read and are set aside. */
  unreadableCount: number;
  /** A newer browser tab writes now, and this one saves nothing. */
  takenOver: boolean;
}

/** What belongs to the device, whoever is signed in. */
export function createDeviceStore({ storage: keyValueStorage, newId }: Dependencies) {
  const state = createStore<DeviceState>(() => ({
    deviceId: newId(),
    matchToResume: null,
    unreadableCount: 0,
    takenOver: false,
  }));
  const storage = createVersionedStorage(keyValueStorage, (keys) =>
    state.setState({ unreadableCount: keys.length }),
  );
  let onScreen: string | null = null;

  return {
    state,
    storage,
    isOnScreen: (matchId: string) => matchId === onScreen,
    discardUnreadable: () => toResult(storage.runExclusive(storage.discardUnreadable)),

    async load() {
      const deviceId = await storage.read(ID_KEY, idSchema);
      const matchToResume = await storage.read(ON_SCREEN_KEY, idSchema.nullable());
      state.setState({ matchToResume: matchToResume ?? null });
      if (deviceId) state.setState({ deviceId });
      else await toResult(storage.write(ID_KEY, state.getState().deviceId));
    },

    /** Finishes the writes that are queued, and makes no more. */
    handOver: () =>
      storage.runExclusive(async () => {
        storage.close();
        state.setState({ takenOver: true });
      }),

    setOnScreen(matchId: string | null) {
      onScreen = matchId;
      return toResult(storage.runExclusive(() => storage.write(ON_SCREEN_KEY, matchId)));
    },
  };
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;
