import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { takeOverTabs } from '@/lib/storage/tabs';
import { openDevice, point } from '@/test/support/device';

test("a newer tab takes over, with the older one's last point and no later one", async () => {
  const [channel, values] = [randomUUID(), new Map()];
  async function openTab() {
    const tab = await openDevice({
      values,
      takeOverTabs: (handlers) => takeOverTabs(channel, handlers),
    });
    onTestFinished(tab.close);
    return tab;
  }
  const older = await openTab();
  const id = await older.startMatch();

  // The point is still being written when the newer tab reads the match.
  let finishWriting;
  older.storage.gate = () => new Promise((resolve) => (finishWriting = resolve));
  const lastPoint = older.play(id, 'A');
  const newer = await openTab();
  expect(await newer.score(id)).toBe('0–0');
  finishWriting();
  await lastPoint;

  await vi.waitFor(async () => expect(await newer.score(id)).toBe('1–0'), 20_000);
  expect([older, newer].map(({ device }) => device.state.getState().takenOver)).toEqual([
    true,
    false,
  ]);
  expect(await older.matches.press(id, point('A'))).toEqual({ ok: false, error: 'notSaved' });
  await newer.play(id, 'B');
  expect(await (await openTab()).score(id)).toBe('1–1');
});
