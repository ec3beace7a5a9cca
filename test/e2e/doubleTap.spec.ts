import type { Locator } from '@playwright/test';
import { signIn } from './support/account';
import { quickBoard } from './support/boards';
import { runWithPausedClock } from './support/clock';
import { button, openTab } from './support/shell';
import { expect, test } from './support/test';
import { TournamentEditor } from './support/tournamentEditor';

/** Taps `target`, and taps the same position 150 ms of page time later, once `result` is visible. */
async function doubleTap(target: Locator, result: Locator) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const page = target.page();
  await runWithPausedClock(page, async () => {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.clock.runFor(150);
    await expect(result).toBeVisible();
    await page.touchscreen.tap(x + width / 2 + 5, y + height / 2 + 5);
  });
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Timeout uses one timeout', async ({ page }) => {
  const board = await quickBoard(page);
  await doubleTap(board.timeoutButton('A'), page.getByRole('timer'));
  await board.play('A');
  await expect(board.timeoutButton('A')).toContainText('1 of 2');
});

test('a double tap that opens a sheet does not close it again', async ({ page }) => {
  const board = await quickBoard(page);
  await doubleTap(board.button(/^More$/), board.sheet());
  await board.confirm('Correct a mistake');
  await expect(board.sheet('Correct a mistake')).toBeVisible();
});

test('a double tap on Save does not reach the tab beneath', async ({ page }) => {
  await page.goto('/app');
  await openTab(page, 'Teams');
  await button(page, 'New team').click();
  await page.getByLabel('Team name').fill('Lakeside');
  await doubleTap(button(page, 'Save'), page.getByRole('tab', { name: 'Teams' }));
  await button(page, /Lakeside/).tap({ trial: true });
  await expect(page.getByRole('tab', { name: 'Teams' })).toHaveAttribute('aria-selected', 'true');
});

test('a double tap on Generate schedule stops at the preview', async ({ page, account }) => {
  await signIn(page, account.login);
  const editor = new TournamentEditor(page);
  await editor.fillDetails();
  await editor.fillDraw({ teams: 4, format: 'Single elimination' });
  await doubleTap(editor.button('Generate schedule'), editor.button('Done'));
  await editor.button('Done').tap({ trial: true });
  await expect(page).toHaveURL(/\/preview$/);
});
