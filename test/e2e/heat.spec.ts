import { startHeatOf } from '@/test/support/heats';
import { resumeAt } from './support/storedMatches';
import { expect, expectAccessible, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name });
const ranking = (page) => page.getByRole('row').filter({ has: page.getByRole('cell') });

test.beforeEach(({ page }) => resumeAt(page, startHeatOf(['Ants', 'Bees', 'Crabs'], 3).log));

test('holders score and challengers take their side, up to the final ranking and back', async ({
  page,
}) => {
  await button(page, 'Rally, Ants. Holders. 0.').click();
  await expect(page.getByText('Next on: Bees')).toBeVisible();
  await button(page, 'Rally, Crabs. Challengers.').click();
  await expect(page.getByText('Next on: Ants')).toBeVisible();
  await expectAccessible(page);

  for (const points of [0, 1, 2]) await button(page, `Crabs. Holders. ${points}`).click();
  await expect(page.getByRole('heading', { name: 'Final ranking' })).toBeVisible();
  await expect(ranking(page)).toHaveText([/Crabs.*3$/, /Ants.*1$/, /Bees.*0$/]);

  await button(page, /^Undo/).click();
  await expect(button(page, 'Crabs. Holders. 2')).toBeVisible();
});

test('a heat ends on time, and its totals can be typed over', async ({ page }) => {
  await button(page, 'Holders').click();
  await button(page, 'End on time').click();
  await button(page, 'End heat').click();
  await expect(page.getByRole('heading', { name: 'Final ranking' })).toBeVisible();

  await button(page, 'Type totals').click();
  await page.getByRole('textbox', { name: 'Bees' }).fill('3');
  await button(page, 'Save').click();
  await expect(ranking(page)).toHaveText([/Bees3$/, /Ants1$/, /Crabs0$/]);
});
