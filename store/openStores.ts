import { withEviction } from '@/lib/account/secrets';
import { createAccountStore } from './accountStore';
import { createBackups } from './backups';
import { createDeviceStore } from './deviceStore';
import { createDroppedCommands } from './droppedCommands';
import { createMatchStore } from './matchStore';
import { createOwners } from './owners';
import type { Dependencies } from './dependencies';
import { createPassManagement } from './passManagement';
import { createPassStore } from './passStore';
import { createPublishing } from './publishing';
import { createRuleSetStore } from './ruleSetStore';
import { createScorerStore } from './scorerStore';
import { createSyncStore } from './syncStore';
import { createTeamStore } from './teamStore';
import { createTournamentStore } from './tournamentStore';

/** Builds the stores and reads the device's data into them. It never waits for the network. */
export async function openStores(dependencies: Dependencies) {
  const device = createDeviceStore(dependencies);
  const owners = createOwners(device, dependencies, (): void => sync.sendChanges());
  const sync = createSyncStore(owners, dependencies);
  const scorer = createScorerStore(device.storage);
  const secrets = withEviction(dependencies.secrets, device.storage);
  const account = createAccountStore(owners, sync, device, { ...dependencies, secrets });
  const passes = createPassStore(owners, sync, { ...dependencies, secrets });

  const leaveTabs = dependencies.takeOverTabs?.({
    onHandedOver: () => owners.load().then(sync.sendChanges),
    onTakenOver() {
      sync.close();
      return device.handOver();
    },
  });

  await device.load();
  await scorer.load();
  await owners.load();
  await account.restore();
  await passes.restore();

  return {
    device,
    scorer,
    sync,
    account,
    passes: { ...passes, ...createPassManagement(sync) },
    ruleSets: createRuleSetStore(owners, dependencies),
    teams: createTeamStore(owners, dependencies),
    tournaments: createTournamentStore(owners, dependencies),
    matches: createMatchStore(owners, sync, device, passes, dependencies),
    droppedCommands: createDroppedCommands(owners),
    publishing: createPublishing(owners, sync),
    backups: createBackups(owners),
    newId: dependencies.newId,
    /** For public links. Null in a build without a server, which is for guests only. */
    serverUrl: dependencies.server?.api.address ?? null,

    close() {
      sync.close();
      leaveTabs?.();
    },
  };
}

export type Stores = Awaited<ReturnType<typeof openStores>>;
