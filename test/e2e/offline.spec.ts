import { DEFERRED_CHUNK } from './support/offline';
import { button, openTab } from './support/shell';
import { expect, test } from './support/test';

test('without a service worker, screens and languages work offline after the preload', async ({
  page,
  context,
  browserErrors,
}) => {
  browserErrors.allowOffline();
  const downloadedUrls: string[] = [];
  page.on('requestfinished', (request) => downloadedUrls.push(request.url()));
  await page.goto('/app');
  await button(page, 'Quick match').waitFor();
  // The languages are downloaded after the screens.
  await expect.poll(() => downloadedUrls.join()).toMatch(/\/de-\w+\.js/);
  await context.setOffline(true);

  await openTab(page, 'Settings');
  await button(page, /^Language: /).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await openTab(page, 'Teams');
  await button(page, 'Neues Team').click();
  await expect(page.getByRole('heading', { name: 'NEUES TEAM', exact: true })).toBeVisible();
});

test('a retry opens a screen whose chunk a new release has removed', async ({
  page,
  browserErrors,
}) => {
  browserErrors.allowStatus(404);
  let loadCount = 0;
  page.on('request', (request) => request.isNavigationRequest() && loadCount++);
  await page.route(DEFERRED_CHUNK, (route) =>
    loadCount === 1 ? route.fulfill({ status: 404 }) : route.continue(),
  );
  await page.goto('/app/team/new');
  await expect(page.getByText('This screen is not on the device yet')).toBeVisible();

  await button(page, 'Try again').click();
  await expect(page.getByLabel('Team name', { exact: true })).toBeVisible();
});
