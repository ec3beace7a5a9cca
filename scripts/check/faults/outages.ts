import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { openHall } from './hall';
import { startProxy } from './proxy';
import { eventually, startServer, type Checks, type Rig } from './rig';

/** Below the range that outgoing connections draw from, so none takes a dead server's port. */
const PORTS = [4911, 4912] as const;

async function mortalServer(rig: Rig, preferredPort: number) {
  let server = await startServer(rig.database, preferredPort);
  rig.afterwards(() => server.stop('SIGKILL'));
  return {
    url: server.url,
    signal: (name: NodeJS.Signals) => process.kill(server.pid ?? assert.fail('No process'), name),
    async killAndRestart() {
      await server.stop('SIGKILL');
      await sleep(rig.below(500));
      server = await startServer(rig.database, server.port);
    },
  };
}

async function failServers(rig: Rig) {
  const [one, other] = await Promise.all([
    mortalServer(rig, PORTS[0]),
    mortalServer(rig, PORTS[1]),
  ]);
  // On a busy machine, the connection that does the cutting can itself time out.
  const cutConnections = () => eventually(rig.database.cutConnections);
  const hall = await openHall(rig, 20, [one.url, other.url]);

  await hall.playThrough(async () => {
    for (let round = 0; round < (rig.short ? 1 : 8); round++) {
      for (const fault of [one.killAndRestart, cutConnections, other.killAndRestart]) {
        await sleep(500 + rig.below(rig.short ? 500 : 3000));
        await fault();
      }
    }
  });
  await hall.settle();

  // A listener returns too quickly to miss much, so one server sleeps through the cut and the
  // last points of the matches that its spectators watch.
  other.signal('SIGSTOP');
  await cutConnections();
  await hall.playThrough(() => sleep(1000));
  await sleep(1000);
  other.signal('SIGCONT');
  await hall.settle();
}

async function hallBehindProxy(rig: Rig) {
  const network = await startProxy(rig);
  return { network, hall: await openHall(rig, rig.short ? 3 : 6, [network.url, network.url]) };
}

async function failNetwork(rig: Rig) {
  const { network, hall } = await hallBehindProxy(rig);
  network.turn('stormy');
  await hall.playThrough(() => sleep(rig.short ? 5000 : 45_000));
  network.turn('clear');
  await hall.settle();
}

async function stayAtHotel(rig: Rig) {
  const { network, hall } = await hallBehindProxy(rig);
  const { page, shown: before } = hall.inBrowser;
  await hall.settle();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  network.turn('hotel');
  await hall.playThrough(() => sleep(rig.short ? 1500 : 15_000));
  await page.reload();
  const waiting = hall.inBrowser.shown.length - before.length;
  await page
    .getByRole('status', { name: new RegExp(`^${waiting} events? `) })
    .first()
    .waitFor();
  network.turn('clear');
  await hall.settle();
}

export const OUTAGE_CHECKS: Checks = {
  '20 matches on two servers that are killed and cut off from the database': failServers,
  'a network that drops, delays and repeats': failNetwork,
  'a hotel sign-in page that answers everything with 200': stayAtHotel,
};
