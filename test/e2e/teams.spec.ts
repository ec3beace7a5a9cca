import { start } from '@/test/support/table';
import { button, createTeam, openTab, stockDevice } from './support/shell';
import { expect, expectAccessible, test } from './support/test';

test.beforeEach(({ page }) => page.goto('/app/teams'));

test('a wrong value is explained, stays as typed, and can be put right', async ({ page }) => {
  await expect(page.getByText('No teams yet')).toBeVisible();
  await button(page, 'New team').click();
  for (const [index, number] of ['0', '0', '7a'].entries()) {
    await button(page, 'Add player').click();
    await page.getByLabel(`Player ${index + 1} number`).fill(number);
  }
  await page.getByLabel('Player 1 name').fill('Işık');
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Fill this in.',
    'Another player has this number.',
    'Enter a whole number.',
  ]);
  await expect(page.getByLabel('Player 3 number')).toHaveValue('7a');
  await expectAccessible(page);

  await page.getByLabel('Team name').fill('Dunes');
  await page.getByLabel('Player 3 number').fill('7');
  await page.getByLabel('Player 1 number').fill('9');
  await expect(page.getByRole('alert')).toHaveCount(0);
  for (const row of [3, 1]) {
    await button(page, `Player ${row} role: Player`).click();
    await page.getByRole('radio', { name: 'Captain' }).click();
  }
  await button(page, 'Save').click();
  await expect(button(page, 'Dunes 3 players')).toBeVisible();

  await page.reload();
  await button(page, 'Dunes 3 players').click();
  await expect(page.getByLabel('Player 1 number')).toHaveValue('0');
  await expect(page.getByLabel('Player 3 name')).toHaveValue('Işık');
  await expect(button(page, /role: Captain/)).toHaveAccessibleName('Player 3 role: Captain');
});

test('a pasted roster is previewed, with each line left out named', async ({ page }) => {
  await button(page, 'New team').click();
  await button(page, 'Paste roster').click();
  const sheet = page.getByRole('dialog', { name: 'Paste roster' });
  await sheet.getByLabel('Players, one a line').fill('No;Name\n7;Anna Berg\n\nBea\n3;Eva (L)');

  await expect(sheet.getByRole('listitem')).toHaveText(['7Anna Berg', '3EvaLibero']);
  await expect(sheet).toContainText('Line 4: BeaIt has no shirt number.');
  await expect(button(page, 'Close')).toBeInViewport();
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await button(page, 'Add 2 players').click();
  await expect(page.getByLabel('Player 2 name')).toHaveValue('Eva');
});

test('a roster stops at forty players, and says so', async ({ page }) => {
  await createTeam(page, 'Dunes', [...Array(41).keys()].join('\n'));
  await button(page, 'Dunes 40 players').click();
  await expect(button(page, 'Add player')).toBeDisabled();
  await button(page, 'Add player').tap({ force: true });
  await expect(page.getByRole('status')).toContainText('the limit is 40 players');
});

test('leaving with unsaved edits asks first', async ({ page }) => {
  await button(page, 'New team').click();
  await page.getByLabel('Team name').fill('Dunes');
  // The browser's own Back. `page.goBack` would wait for a navigation that the app cancels.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Team name')).toHaveValue('Dunes');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('No teams yet')).toBeVisible();
});

test('a failed save says so and keeps the form', async ({ page }) => {
  await button(page, 'New team').click();
  await page.getByLabel('Team name').fill('Dunes');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expect(page.getByLabel('Team name')).toHaveValue('Dunes');
});

test('a team is deleted after a question, but not during its match', async ({ page }) => {
  const { log, state } = start();
  const team = { ...state.teams.A, code: '', players: [], updatedAt: log[0].createdAt };
  await stockDevice(page, [log], [team, { ...team, id: crypto.randomUUID(), name: 'Dunes' }]);
  await openTab(page, 'Teams');

  await button(page, /^Dunes/).click();
  await button(page, 'Delete team').click();
  await button(page, 'Delete').click();
  await expect(button(page, /0 players/)).toHaveCount(1);

  await button(page, /^Harbour City/).click();
  await button(page, 'Delete team').click({ force: true });
  await expect(page.getByRole('status')).toContainText('in an unfinished match');
});
