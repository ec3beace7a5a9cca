import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { formatInTimeZone } from 'date-fns-tz';

const MINUTE_MS = 60_000;

/** Runs `action` with the timers of `page` paused. Call `page.clock.install` before the page loads. */
export async function runWithPausedClock(page: Page, action: () => Promise<void>) {
  await page.clock.pauseAt(await page.evaluate((offset) => Date.now() + offset, MINUTE_MS));
  await action();
  await page.clock.resume();
}

/** Returns the date in `timeZone`. In the last 30 seconds of a day, it waits for the next day. */
export async function getStableToday(timeZone: string) {
  const getDateAfter = (offsetMs: number) =>
    formatInTimeZone(Date.now() + offsetMs, timeZone, 'yyyy-MM-dd');
  while (getDateAfter(0) !== getDateAfter(MINUTE_MS / 2)) await sleep(1000);
  return getDateAfter(0);
}
