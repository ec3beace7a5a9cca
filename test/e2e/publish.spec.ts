import { organize } from '@/test/support/tournaments';
import { putRecord } from '@/test/support/uploads';
import { followSignIn, scanQrCode, signIn } from './support/account';
import { goOffline } from './support/offline';
import { Scoreboard } from './support/scoreboard';
import { startQuickMatch } from './support/setup';
import { button } from './support/shell';
import { expect, expectAccessible, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const publicSwitch = (page) => page.getByRole('switch', { name: 'Public live page' });

async function expectCopies(page, links) {
  for (const [name, link] of Object.entries(links)) {
    await button(page, name).click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(link);
  }
}

test('acceptance 10: a point reaches the page behind the QR code within 5 seconds', async ({
  page,
  anotherDevice,
  account,
  browserErrors,
}) => {
  browserErrors.allowStatus(404);
  const board = new Scoreboard(page);
  await signIn(page, account.login);
  await startQuickMatch(page);
  await button(page, 'Publish').click();
  await publicSwitch(page).click();
  const link = await page.getByText(/\/m\/\w+$/).innerText();
  await expect.poll(() => scanQrCode(page)).toBe(link);
  await expect(page.getByRole('switch', { name: 'Show players’ names' })).not.toBeChecked();
  await expectAccessible(page);
  await expectCopies(page, {
    'Copy link': link,
    'Copy link: TV scoreboard': `${link}/tv`,
    'Copy link: Stream overlay': `${link}/overlay`,
  });
  await page.keyboard.press('Escape');

  const spectator = await anotherDevice();
  await spectator.goto(link);
  await expect(spectator.locator('.figure')).toHaveText(['0', '0']);
  await board.play('A');
  await expect(spectator.locator('.figure')).toHaveText(['1', '0'], { timeout: 5000 });

  await button(page, 'Publish').click();
  await publicSwitch(page).click();
  await expect(spectator.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await expect(publicSwitch(page)).not.toBeChecked();
  await publicSwitch(page).click();
  await expect(page.getByText(link)).toBeVisible();
});

test('acceptance 12: a guest gets a sign-in prompt and no link', async ({ page, account }) => {
  const calls = [];
  page.on('request', (request) => request.url().includes('publish') && calls.push(request));
  await page.goto('/app');
  await startQuickMatch(page);
  const matchUrl = page.url();
  await button(page, 'Publish').click();
  const sheet = page.getByRole('dialog', { name: 'Publish' });
  await expect(sheet).toContainText('Sign in to share');
  await expect(sheet).not.toContainText('/m/');
  await expect(publicSwitch(page)).toBeHidden();
  expect(calls).toEqual([]);

  await followSignIn(page, account.login);
  await button(page, 'Keep on this device only').click();
  await expect(page).toHaveURL(matchUrl);
});

test('on a slow link, closing the page shows progress and hides the names switch', async ({
  page,
  account,
}) => {
  const namesSwitch = page.getByRole('switch', { name: 'Show players’ names' });
  await signIn(page, account.login);
  await startQuickMatch(page);
  await button(page, 'Publish').click();
  await publicSwitch(page).click();
  await expect(namesSwitch).toBeEnabled();

  const heldRoutes = [];
  await page.route('**/publish', (route) => void heldRoutes.push(route));
  await publicSwitch(page).click();
  await expect(page.getByRole('dialog').getByText('Closing the page')).toBeVisible();
  await expect(namesSwitch).toBeHidden();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();
  await expect(publicSwitch(page)).not.toBeChecked();
});

test('offline, publishing is disabled with the reason', async ({
  page,
  account,
  browserErrors,
}) => {
  browserErrors.allowOffline();
  await signIn(page, account.login);
  await goOffline(page);
  await startQuickMatch(page);
  await button(page, 'Publish').click();
  await expect(page.getByRole('dialog')).toContainText('Publishing needs a connection');
  await expect(publicSwitch(page)).toBeDisabled();
});

test('a tournament has links for its venue and for each court', async ({ page, account }) => {
  const { tournament } = organize('roundRobin', 4);
  await putRecord(account.api, 'tournaments', tournament);
  await signIn(page, account.login);
  await button(page, /Harbour Open/).click();
  await button(page, 'Publish').click();
  await publicSwitch(page).click();
  const link = await page.getByText(/\/t\/\w+$/).innerText();
  await page.getByRole('dialog').getByRole('button', { name: 'Court: ' }).click();
  await page.getByRole('radio', { name: 'Court 2' }).click();
  await expectCopies(page, {
    'Copy link: Venue screen': `${link}/tv`,
    'Copy link: TV scoreboard': `${link}/court/2/tv`,
    'Copy link: Stream overlay': `${link}/court/2/overlay`,
  });
});
