import type { Page } from '@playwright/test';
import { signIn } from './support/account';
import { button, createTeam, openTab } from './support/shell';
import { expect, expectAccessible, test } from './support/test';
import { Organizer } from './support/tournament';

async function pickCsvFile(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Open a CSV file').click();
  await (await fileChooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}

test.describe('a roster file', () => {
  const CSV = 'Nr;Name;Federation code\r\n7;Zoë Müller;0012345\r\n';

  test.beforeEach(async ({ page }) => {
    await page.goto('/app/teams');
    await button(page, 'New team').click();
    await page.getByLabel('Team name').fill('Dunes');
    await button(page, 'Paste roster').click();
  });

  test('is saved with the column that was chosen as the licence', async ({ page }) => {
    await pickCsvFile(page, Buffer.from(`\uFEFF${CSV}`));
    await button(page, /^Ignored Federation code/).click();
    await page.getByRole('radio', { name: 'Licence' }).click();
    await expect(page.getByRole('listitem')).toHaveText(['7Zoë Müller0012345']);
    await expectAccessible(page);
    await button(page, 'Add 1 player').click();
    await button(page, 'Save').click();
    await expect(button(page, 'Dunes 1 player')).toBeVisible();

    await page.reload();
    await button(page, 'Dunes 1 player').click();
    await expect(page.getByLabel('Player 1 licence')).toHaveValue('0012345');
  });

  test('is rejected with advice if it is not UTF-8', async ({ page }) => {
    await pickCsvFile(page, Buffer.from(CSV, 'latin1'));
    await expect(page.getByRole('alert')).toContainText('Save it as “CSV UTF-8”');
  });
});

test('a pasted entry list is seeded by points after its columns are checked', async ({
  page,
  account,
}) => {
  await signIn(page, account.login);
  const organizer = new Organizer(page);
  await organizer.fillDetails();
  await organizer.tab('Teams');
  await organizer
    .field('Team names')
    .fill('Name,Phone,Partner,Points\nNora,555-0100,Tess,90\nAlma,555-0101,Tuva,758');
  await organizer.button('Check columns').click();
  await expect(button(page, /^Ignored Phone/)).toBeVisible();
  await organizer.finishWith('Add 2 teams');

  await expect(organizer.button('1 Alma / Tuva')).toBeVisible();
  await expect(organizer.button('2 Nora / Tess')).toBeVisible();
  await expect(organizer.field('Team names')).toHaveValue('');
});

test('a typed licence reaches a second device', async ({ page, account, anotherDevice }) => {
  await signIn(page, account.login);
  await createTeam(page, 'Dunes', '7 Anna\n8 Mia');
  await button(page, 'Dunes 2 players').click();
  await button(page, 'Add licence numbers').click();
  await page.getByLabel('Player 2 licence').fill('DE-99812');
  await page.getByLabel('Team name').fill('Dunes II');
  await button(page, 'Save').click();

  const tablet = await anotherDevice();
  await signIn(tablet, account.login);
  await openTab(tablet, 'Teams');
  await button(tablet, 'Dunes II 2 players').click();
  await expect(tablet.getByLabel('Player 2 licence')).toHaveValue('DE-99812');
});

test('showing the licence fields is not an unsaved change', async ({ page }) => {
  await page.goto('/app/teams');
  await createTeam(page, 'Dunes', '7 Anna');
  await button(page, 'Dunes 1 player').click();
  await button(page, 'Add licence numbers').click();
  await page.getByLabel('Player 1 licence').focus();
  await button(page, 'Back').click();
  await expect(button(page, 'Dunes 1 player')).toBeVisible();
});
