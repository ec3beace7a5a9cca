import type { Page } from '@playwright/test';
import { signIn } from './support/account';
import { button } from './support/shell';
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
