import type { Page } from '@playwright/test';
import type { MatchLog } from '@/core/schemas/event';
import { done, openDevice, pressesOf } from '@/test/support/device';

const MS_A_PRESS = 25_000;
const BLANK_PAGE = { contentType: 'text/html', body: '<link rel="icon" href="data:,">' };

/** What the app's storage holds after scoring these matches. The last was on screen a moment ago. */
export async function storageWith(logs: readonly MatchLog[]) {
  let time = Date.now() - logs.flat().length * MS_A_PRESS - logs.length * MS_A_PRESS;
  const { matches, device, storage, close } = await openDevice({ now: () => (time += MS_A_PRESS) });
  for (const log of logs) await device.setOnScreen(await done(matches.start({}, pressesOf(log))));
  close();
  return Object.fromEntries(storage.values);
}

/** Opens an empty page on the app's origin, which gives access to the app's storage. */
export async function openBlankPage(page: Page) {
  await page.route('/blank', (route) => route.fulfill(BLANK_PAGE), { times: 1 });
  await page.goto('/blank');
}

/** Leaves the app, and replaces the browser's storage with `values`. */
export async function fillStorage(page: Page, values: Record<string, string>) {
  await openBlankPage(page);
  await page.evaluate((stored) => {
    localStorage.clear();
    Object.assign(localStorage, stored);
  }, values);
}

/** Launches the app into a match that stands as in this log, which holds no undo or correction. */
export async function resumeAt(page: Page, log: MatchLog) {
  await fillStorage(page, await storageWith([log]));
  await page.goto('/app');
}
