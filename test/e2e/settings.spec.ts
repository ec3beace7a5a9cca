import { readFile } from 'node:fs/promises';
import { start } from '@/test/support/table';
import { createBackupText } from '@/test/support/uploads';
import { Scoreboard } from './support/scoreboard';
import { startQuickMatch } from './support/setup';
import { button, createTeam, openTab, pickBackup } from './support/shell';
import { expect, expectAccessible, test } from './support/test';

test.beforeEach(({ page }) => page.goto('/app'));

test('a theme applies at once and is remembered, and damaged settings are ignored', async ({
  page,
}) => {
  const expectGround = (colour) =>
    expect(page.getByRole('main')).toHaveCSS('background-color', colour);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await expectGround('rgb(21, 23, 28)');
  await page.reload();
  await expectGround('rgb(21, 23, 28)');
  await expectAccessible(page);

  await page.evaluate(() => localStorage.setItem('settings', '{"state":'));
  await page.reload();
  await expectGround('rgb(245, 245, 241)');
  await expectAccessible(page);
});

test('a backup carries everything to another device, and overwrites nothing newer', async ({
  page,
  anotherDevice,
}) => {
  await startQuickMatch(page);
  await new Scoreboard(page).play('AAB');
  await button(page, 'Back').click();
  await createTeam(page, 'Зенит', '7 Işık');
  await openTab(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save backup').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^rallybook-[\d-]+\.json$/);
  const backup = await readFile(await download.path(), 'utf8');

  const tablet = await anotherDevice();
  await tablet.goto('/app');
  await pickBackup(tablet, backup);
  await expect(
    tablet.getByText('Teams: 1 added, 0 updated. Matches: 1 added, 0 updated.'),
  ).toBeVisible();
  await openTab(tablet, 'Teams');
  await button(tablet, 'Зенит 1 player').click();
  await tablet.getByLabel('Team name').fill('Zenit');
  await button(tablet, 'Save').click();

  await pickBackup(tablet, backup);
  await expect(tablet.getByText('Those on this device were kept for: Zenit')).toBeVisible();
  await openTab(tablet, 'Teams');
  await expect(button(tablet, 'Zenit 1 player')).toBeVisible();
  await openTab(tablet, 'Home');
  await button(tablet, /Resume/).click();
  await new Scoreboard(tablet).expectScore(2, 1);
});

test('a wrong or cut-off file is refused with the reason', async ({ page }) => {
  await pickBackup(page, 'Number,Name\n7,Anna');
  await expect(page.getByRole('alert')).toContainText('not a Rallybook backup');
  await pickBackup(page, createBackupText([start().log]).slice(0, -40));
  await expect(page.getByRole('alert')).toContainText('damaged');
  await openTab(page, 'Home');
  await expect(page.getByText('No matches yet')).toBeVisible();
});

test('an unreadable record is reported while the others open', async ({ page }) => {
  await createTeam(page, 'Dunes');
  await page.evaluate(() => localStorage.setItem(`guest/team/${crypto.randomUUID()}`, '{"for'));
  await page.reload();
  await expect(button(page, /^Dunes/)).toBeVisible();

  await openTab(page, 'Settings');
  await expect(page.getByRole('alert')).toContainText('1 stored record could not be read');
  await button(page, 'Delete unreadable records').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
