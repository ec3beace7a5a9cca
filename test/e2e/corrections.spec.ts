import { start } from '@/test/support/table';
import { boardAt } from './support/boards';
import { expect, expectAccessible, test } from './support/test';

const change = (page, name) => page.getByRole('group', { name });

test('a wrong lineup is corrected at 6–4, and the score stays', async ({ page }) => {
  const board = await boardAt(page, start().play('AAAAAABBBB'));
  await board.openHistory();
  await board.confirm('Correct a mistake');
  await board.button('Wrong lineup or first serve').click();
  await board.confirm('Rotate');
  await board.confirm('See what will change');
  await expect(
    change(page, 'On court, Harbour City: from 1, 2, 3, 4, 5, 6 to 2, 3, 4, 5, 6, 1'),
  ).toBeVisible();
  await board.confirm('Apply correction');

  await board.expectRotation('A', [2, 3, 4, 5, 6, 1]);
  await board.expectScore(6, 4);
});

test('a rally ten points back is given to the other team from the history', async ({ page }) => {
  const board = await boardAt(page, start().play('A'.repeat(12)));
  await board.openHistory();
  await board.button(/^2–0 Point/).click();
  await board.confirm('Give it to Northside');
  await expect(change(page, 'Set 1: from 12–0 to 11–1')).toBeVisible();
  await expectAccessible(page);
  await board.confirm('Apply correction');
  await board.expectScore(11, 1);
  await board.expectServer('A', 2);

  await expect(await board.openHistory()).toContainText('changed to: Point, Northside');
  await expect(board.button(/^1–1 Point, Northside/)).toContainText('Corrected');
  await expectAccessible(page);
});

test('a correction names the later actions that it strikes out', async ({ page }) => {
  const board = await boardAt(
    page,
    start('indoor', { liberos: [12] })
      .play('A')
      .libero('B', 12, 5),
  );
  await board.openHistory();
  await board.button(/^1–0 Point/).click();
  await board.confirm('Give it to Northside');
  await expect(page.getByRole('alert')).toContainText(
    'Libero: No. 12 on for No. 5, Northside. A libero plays in the back row only.',
  );
  await board.confirm('Apply and strike out 1 action');
  await board.expectRotation('B', [2, 3, 4, 5, 6, 1]);
  await expect(await board.openHistory()).toContainText('Struck out');
});

test('points won out of rotation are cancelled', async ({ page }) => {
  const board = await boardAt(page, start().play('BAAAA'));
  await board.fromMenu('Correct a mistake');
  await board.button('Rotation fault').click();
  const count = page.getByRole('textbox', { name: 'Points to cancel' });
  await count.fill('5');
  await expect(page.getByRole('alert')).toContainText('more than the team');
  await count.fill('3');
  await expect(change(page, 'Set 1: from 4–1 to 1–2')).toBeVisible();
  await board.confirm('Apply correction');
  await board.expectScore(1, 2);
});

test('a late player joins under a free number, and can come on', async ({ page }) => {
  const board = await boardAt(page, start().play('A'));
  await board.fromMenu('Add a late player');
  await page.getByLabel('Shirt number').fill('7');
  await expect(board.sheet()).toContainText('cannot both wear No. 7');
  await page.getByLabel('Shirt number').fill('0');
  await board.confirm('Add player');
  await board.substitute('A', 0, 1);
  await board.expectServer('A', 0);
});

test('a wrong substitution is changed six rallies later', async ({ page }) => {
  const board = await boardAt(page, start().sub('A', 7, 5).play('AAAAAA'));
  await board.openHistory();
  await board.button(/No. 7 on for No. 5/).click();
  await board.confirm('Change it');
  await board.choice('Comes on', 8).click();
  await expectAccessible(page);
  await board.confirm('Apply correction');
  await board.expectRotation('A', [1, 2, 3, 4, 8, 6]);
});

test('a rally that was missed in an earlier set asks for the rallies that finish it', async ({
  page,
}) => {
  const board = await boardAt(page, start().playTo(25, 23).nextSet().play('A'));
  await board.openHistory();
  await board.button(/^23–24 Point/).click();
  await board.confirm('Add a missed action after it');
  await page.getByRole('radio', { name: 'Northside' }).click();
  await expect(page.getByRole('alert')).toContainText('Set 1 would stop at 24–25.');
  await board.confirm('Harbour City');
  await expect(change(page, 'Set 1: from 23–25 to 24–26')).toBeVisible();
  await board.confirm('Apply correction');
  await board.expectScore(1, 0);
});
