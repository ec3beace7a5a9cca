import { settle } from '@/scripts/screenshots/visit';
import { setupFor, start, Table } from '@/test/support/table';
import { Scoreboard } from './support/scoreboard';
import { startQuickMatch } from './support/setup';
import { button, stockDevice } from './support/shell';
import { expect, expectAccessible, test } from './support/test';

function wonBy(name) {
  const payload = setupFor('beach');
  payload.teams.A.name = name;
  return new Table()
    .press({ type: 'matchStart', payload })
    .press({ type: 'result', payload: { kind: 'default', loser: 'B' } }).log;
}

test.beforeEach(({ page }) => page.goto('/app'));

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Home lists a match in progress first, in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    await expect(page.getByText('No matches yet')).toBeVisible();
    await expectAccessible(page);

    await stockDevice(page, [wonBy('Dunes'), start().play('AAB').log]);
    await expect(button(page, /Northside/)).toHaveText([/Live.*Harbour City/, /Dunes.*21–0, 21–0/]);
    await expectAccessible(page);
    await button(page, /Resume/).click();
    await new Scoreboard(page, { A: 'Harbour City', B: 'Northside' }).expectScore(2, 1);
  });
}

test('an old match is found by team name and deleted after a question', async ({ page }) => {
  await stockDevice(page, [wonBy('Dunes'), wonBy('Łódź')]);
  await button(page, 'All matches').click();
  await page.getByRole('searchbox').fill('lodz');
  await expect(button(page, /^Delete match/)).toHaveCount(1);
  await expectAccessible(page);

  await button(page, 'Delete match: Łódź – Northside').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete match: Łódź – Northside').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Nothing found')).toBeVisible();

  await page.reload();
  await expect(button(page, /^Delete match/)).toHaveAccessibleName(/Dunes/);
});

test('a search scrolls All matches back to the first result', async ({ page }) => {
  const logs = Array.from({ length: 20 }, (_, index) => wonBy(`Dunes ${index + 1}`));
  await stockDevice(page, logs);
  await button(page, 'All matches').click();
  const firstLabel = await button(page, /^Delete match/)
    .first()
    .getAttribute('aria-label');
  await button(page, firstLabel).hover();
  await page.mouse.wheel(0, 5000);
  await expect(button(page, firstLabel)).not.toBeInViewport();
  await settle(page);

  await page.getByRole('searchbox').fill('dunes');

  await expect(button(page, firstLabel)).toBeInViewport();
});

test('a cold start returns to the match on screen, unless a link leads elsewhere', async ({
  page,
}) => {
  const board = new Scoreboard(page);
  await startQuickMatch(page);
  await board.play('A');

  await page.goto('/app/teams');
  await expect(button(page, 'New team')).toBeVisible();

  await page.goto('/app');
  await board.expectScore(1, 0);
  await button(page, 'Back').click();
  await expect(button(page, /Resume/)).toBeVisible();

  await page.reload();
  await button(page, 'All matches').click();
  await expect(page).toHaveURL(/\/matches$/);
});

test('an older tab gives way to a newer one, and can take over again', async ({
  page,
  context,
}) => {
  await expect(page.getByText('No matches yet')).toBeVisible();
  const newer = await context.newPage();
  await newer.goto('/app');
  await button(page, 'Use this tab').click();
  await expect(page.getByText('No matches yet')).toBeVisible();
  await expect(newer.getByText('open in a newer tab')).toBeVisible();
});

test('an unknown address leads back to Home', async ({ page }) => {
  await page.goto('/app/nowhere');
  await button(page, 'Go to Home').click();
  await expect(page.getByText('No matches yet')).toBeVisible();
});

test('a screen that crashes shows a way back and loses nothing', async ({
  page,
  browserErrors,
}) => {
  browserErrors.allow(/Broken on purpose/);
  await stockDevice(page, [start().play('AAB').log]);
  await button(page, 'All matches').click();
  // The search normalizes its query while the screen renders.
  await page.evaluate(`const { normalize } = String.prototype;
    String.prototype.normalize = function (form) {
      if (this.includes('crash')) throw new Error('Broken on purpose');
      return normalize.call(this, form);
    }; 0`);
  await page.getByRole('searchbox').fill('crash');
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await button(page, 'Go to Home').click();
  await button(page, /Resume/).click();
  await new Scoreboard(page, { A: 'Harbour City', B: 'Northside' }).expectScore(2, 1);
});
