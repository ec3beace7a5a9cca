import assert from 'node:assert/strict';
import type { LogAction } from '@/core/log/applyAction';
import { likelyOpening } from '@/core/match/lineup';
import type { MatchLog } from '@/core/schemas/event';
import { done, point, type Device } from '@/test/support/device';
import { Table } from '@/test/support/table';
import { handOver, openPhone, readStorage, storedIn, tapPoint, waitForScore } from './phone';
import type { Rig } from './rig';
import { assertOnDevice, assertSame } from './views';

export interface Scorer {
  /** Every event that this scorer has been shown. */
  shown: MatchLog;
  press(): Promise<void>;
  /** Throws unless the device holds what it showed, and has nothing left to send. */
  assertSettled(): Promise<void>;
}

function anyPress({ below }: Rig, table: Table) {
  const team = below(2) ? 'A' : 'B';
  const rare: LogAction[] = [{ type: 'undo' }, { type: 'timeout', team }, { type: 'sideSwitch' }];
  const choices: LogAction[] = [
    rare[below(20)] ?? point(team),
    point(team),
    { type: 'setStart', payload: likelyOpening(table.state) },
  ];
  return choices.find((pressed) => !table.checkAction(pressed));
}

/** The app's own stores and sync without the screens, since twenty browsers would be too many. */
export async function deviceScorer(rig: Rig, device: Device, id: string) {
  const scorer: Scorer = {
    shown: await device.log(id),
    async press() {
      const pressed = anyPress(rig, new Table(scorer.shown));
      if (!pressed) return;
      const log = await done(device.matches.press(id, pressed));
      const idsOf = (events: MatchLog) => events.map((event) => event.id);
      assertSame("A scorer's log", idsOf(log.slice(0, -1)), idsOf(scorer.shown));
      scorer.shown = log;
    },
    async assertSettled() {
      await assertOnDevice("a scorer's device", device, scorer.shown);
      assert.equal(device.status()?.phase, 'synced');
    },
  };
  return scorer;
}

/** Goes on from this device's storage in the production export, through the screens. */
export async function browserScorer(rig: Rig, device: Device, id: string) {
  await device.play(id, 'A');
  const shown = await device.log(id);
  const page = await openPhone(rig, await handOver(device, id), device.serverUrl ?? undefined);
  await page.goto('/app/');
  await waitForScore(page, shown);
  const scorer = {
    page,
    shown,
    async press() {
      scorer.shown = await tapPoint(page, scorer.shown);
    },
    async assertSettled() {
      await waitForScore(page, scorer.shown);
      await assertOnDevice('the browser', await readStorage(await storedIn(page)), scorer.shown);
    },
  };
  return scorer;
}
