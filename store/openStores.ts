import { createAccountStore } from './accountStore';
import { createBackups } from './backups';
import { createDeviceStore } from './deviceStore';
import { createMatchStore } from './matchStore';
import { createOwners } from './owners';
import type { Parts } from './parts';
import { createPassManagement } from './passManagement';
import { createPassStore } from './passStore';
import { createPublishing } from './publishing';
import { createSyncStore } from './syncStore';
import { createTeamStore } from './teamStore';
import { createTournamentStore } from './tournamentStore';

/** Builds the stores and reads the device's data into them. It never waits for the network. */
export async function openStores(parts: Parts) {
  const device = createDeviceStore(parts);
  const owners = createOwners(device, (): void => sync.sendChanges());
  const sync = createSyncStore(owners, parts);
  const account = createAccountStore(owners, sync, device.disk, parts);
  const passes = createPassStore(owners, sync, parts);

  const leaveTabs = parts.takeOverTabs?.({
    onHandedOver: () => owners.load().then(sync.sendChanges),
    onTakenOver() {
      sync.close();
      return device.handOver();
    },
  });

  await device.load();
  await owners.load();
  await account.restore();
  await passes.restore();

  return {
    device,
    sync,
    account,
    passes: { ...passes, ...createPassManagement(sync) },
    teams: createTeamStore(owners, parts),
    tournaments: createTournamentStore(owners, parts),
    matches: createMatchStore(owners, sync, device, parts),
    publishing: createPublishing(owners, sync),
    backups: createBackups(owners),
    newId: parts.newId,
    /** For public links. Null in a build without a server, which is for guests only. */
    serverUrl: parts.server?.api.address ?? null,

    close() {
      sync.close();
      leaveTabs?.();
    },
  };
}

export type Stores = Awaited<ReturnType<typeof openStores>>;
