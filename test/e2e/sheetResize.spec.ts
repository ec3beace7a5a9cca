import { start } from '@/test/support/table';
import { boardAt } from './support/boards';
import { expect, test } from './support/test';

const VIEWPORTS = {
  'the keyboard opens': { width: 390, height: 300 },
  'the phone is rotated': { width: 568, height: 320 },
};

for (const [cause, viewport] of Object.entries(VIEWPORTS)) {
  test(`a sheet's footer stays in the viewport when ${cause}`, async ({ page }) => {
    await page.goto('/app');
    await page.getByRole('button', { name: 'Quick match' }).click();
    const startButton = page.getByRole('dialog').getByRole('button', { name: 'Start' });
    // A trial click waits for the end of the opening animation.
    await startButton.click({ trial: true });

    await page.setViewportSize(viewport);

    await expect(startButton).toBeInViewport({ ratio: 1 });
  });
}

test('dragging the header of a full-height sheet down closes it', async ({ page }) => {
  const board = await boardAt(page, start().play('A'));
  const history = await board.openHistory();

  await history.getByRole('heading', { name: 'History' }).hover();
  await page.mouse.down();
  await page.mouse.move(100, 500, { steps: 20 });
  await page.mouse.up();

  await expect(history).toBeHidden();
});
