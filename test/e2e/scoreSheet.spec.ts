import type { Page } from '@playwright/test';
import { start } from '@/test/support/table';
import { goOffline } from './support/offline';
import { Scoreboard } from './support/scoreboard';
import { reportPreview } from './support/setup';
import { button, stockDevice } from './support/shell';
import { expect, test } from './support/test';

const TEAMS = { A: 'Harbour City', B: 'Northside' };

async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: 'Sign here with your finger' });
  await pad.hover({ position: { x: 40, y: 90 } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 30, { steps: 10 });
  await page.mouse.move(x + 220, y + 110, { steps: 10 });
  await page.mouse.up();
}

async function openSheetEntry(page: Page, entry: string | RegExp) {
  await button(page, 'More').click();
  await button(page, /^Score sheet/).click();
  await button(page, entry).click();
}

test('a guest fills in the score sheet offline, has it signed and closed, and reopens it', async ({
  page,
  browserErrors,
}) => {
  browserErrors.allowOffline();
  const { log, matchId } = start('indoorSingleSet', { rosterSize: 8 }).playTo(24, 20);
  await page.goto('/app');
  await stockDevice(page, [log]);
  await page.goto(`/app/match/${matchId}`);
  await button(page, 'Take over').click();
  await goOffline(page);
  const board = new Scoreboard(page, TEAMS);

  await test.step('details', async () => {
    await openSheetEntry(page, /^Match details/);
    await page.getByLabel('Competition').fill('County League');
    await page.getByRole('tab', { name: 'Teams' }).click();
    await page.getByLabel('Licence: No. 3 Player 3').fill('GB-3003');
    await button(page, 'Save').click();
  });

  await test.step('an injury and a protest', async () => {
    await openSheetEntry(page, 'Injury time');
    await board.choice('Player', 2).click();
    await button(page, 'Start 3:00').click();
    await expect(board.statusLine).toContainText('Recovery time: No. 2');
    await expect(board.statusLine.getByRole('timer')).toHaveText(/^[23]:\d\d$/);
    await openSheetEntry(page, 'Reserve a protest');
    await page.getByRole('radio', { name: TEAMS.B }).click();
    await button(page, 'Record').click();
    await board.half('A').click();
  });

  await test.step('the referee closes the match', async () => {
    await button(page, /^Signatures/).click();
    await button(page, /^First referee/).click();
    await expect(page.getByRole('group', { name: 'Final score' })).toContainText('25');
    await drawSignature(page);
    await button(page, 'Sign and close the match').click();
    await button(page, /No text yet/).click();
    await page.getByRole('textbox', { name: 'Text of the protest' }).fill('Wrong server.');
    await button(page, 'Save').click();
  });

  await test.step('the sheet shows it all, and zooms', async () => {
    await button(page, 'View the score sheet').click();
    const preview = reportPreview(page);
    await expect(preview).toContainText('County League');
    await expect(preview).toContainText('GB-3003');
    await expect(preview).toContainText('Set 1, 20:24 · Protest reserved, team B · Wrong server.');
    await expect(preview.locator('[data-box=approval] svg')).toHaveCount(1);
    const getPageWidth = async () => (await preview.locator('.page').boundingBox())!.width;
    const fittedWidth = await getPageWidth();
    await button(page, 'Zoom in').click();
    await expect.poll(getPageWidth).toBeGreaterThan(fittedWidth * 1.4);
    await button(page, 'Back').click();
    await button(page, 'Back').click();
  });

  await test.step('Undo works only after reopening', async () => {
    await expect(board.undoButton).toBeDisabled();
    await button(page, /^Signatures/).click();
    await button(page, 'Reopen the match').click();
    await page.getByLabel('Reason').fill('Last rally replayed');
    await board.sheet().getByRole('button', { name: 'Reopen the match' }).click();
    await expect(button(page, /^First referee.*Void: the match was reopened/)).toBeVisible();
    await button(page, 'Back').click();
    await board.undoButton.click();
    await board.expectScore(24, 20);
  });
});
