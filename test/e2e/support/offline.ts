import { expect, type Page } from '@playwright/test';

export const DEFERRED_CHUNK = /deferredModules-\w+\.js$/;

/** Disconnects `page` once the app has downloaded the screens that it loads in the background. */
export async function goOffline(page: Page) {
  const listDownloadedUrls = () =>
    page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  await expect.poll(listDownloadedUrls).toContainEqual(expect.stringMatching(DEFERRED_CHUNK));
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);
