import { start } from '@/test/support/table';
import { boardAt } from './support/boards';
import { expect, expectAccessible, test } from './support/test';

test.use({ viewport: { width: 1180, height: 820 } });

test('on a tablet, a bench player and a court player make a substitution, which its row removes', async ({
  page,
}) => {
  const board = await boardAt(page, start('indoor', { liberos: [12] }).play('AA'));
  const bench = page.getByRole('region', { name: 'Bench · Harbour City' });
  await bench.getByRole('checkbox', { name: 'No. 7' }).click();
  await expect(board.statusLine).toContainText('No. 7 comes on.');
  await board.onCourt('A', 5).click();
  await board.expectRotation('A', [1, 2, 3, 4, 7, 6]);
  await expect(bench).toContainText('7 for 5 at 2–\u20600');
  await expectAccessible(page);

  await board.button(/^2–0 No. 7 on for No. 5/).click();
  await board.button('Remove it').click();
  await board.confirm('Apply correction');
  await expect(bench).toContainText('No substitutions');
});

test('on a tablet, Lineup edits both teams without tabs', async ({ page }) => {
  const board = await boardAt(page, start().winSets('A'));
  await board.button(/^Lineup$/).click();
  for (const name of Object.values(board.teams))
    await page
      .getByRole('region', { name, exact: true })
      .getByRole('button', { name: 'Rotate' })
      .click();
  await board.button('Start set 2').click();
  for (const side of ['A', 'B']) await board.expectRotation(side, [2, 3, 4, 5, 6, 1]);
});
