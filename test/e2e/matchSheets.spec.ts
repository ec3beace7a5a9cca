import { start } from '@/test/support/table';
import { boardAt, quickBoard } from './support/boards';
import { Scoreboard } from './support/scoreboard';
import { expect, expectAccessible, test } from './support/test';

test('several substitutions go in one stoppage, and a starter returns only for the substitute', async ({
  page,
}) => {
  const board = await quickBoard(page);
  await board.subButton('A').click();
  for (const [on, off] of [
    [7, 5],
    [9, 2],
  ]) {
    await board.choice('Goes off', off).click();
    await board.choice('Comes on', on).click();
    await board.confirm('Save and add another');
  }
  await board.choice('Goes off', 9).click();
  await expect(board.choice('Comes on', 5)).toBeDisabled();
  await expect(board.sheet()).toContainText('No. 5 may return only for No. 7.');
  await expectAccessible(page);

  await board.confirm('Close');
  await board.expectRotation('A', [1, 9, 3, 4, 7, 6]);
  await expect(board.subButton('A')).toContainText('2 of 6');
});

test('an injury after six substitutions is offered an exceptional one', async ({ page }) => {
  const table = [1, 2, 3].reduce(
    (before, starter) => before.sub('A', starter + 6, starter).sub('A', starter, starter + 6),
    start(),
  );
  const board = await boardAt(page, table);
  await board.subButton('A').click();
  await board.choice('Goes off', 4).click();
  await expect(board.choice('Comes on', 10)).toBeDisabled();

  await page.getByRole('switch', { name: 'Exceptional substitution' }).click();
  await board.choice('Comes on', 10).click();
  await board.confirm('Substitute');
  await board.expectRotation('A', [1, 2, 3, 10, 5, 6]);
  await expect(board.statusLine).toContainText('Exceptional');
  await expect(board.subButton('A')).toContainText('6 of 6');
});

test('an expulsion gives no point, and the player must be replaced', async ({ page }) => {
  const board = await quickBoard(page);
  await board.sanction('B', 4, 'Expulsion');
  await expect(board.sheet('Substitution')).toContainText('Replace No. 4 before the next rally.');
  await expect(board.sheet().getByRole('button', { name: 'Undo (1): Expulsion' })).toBeEnabled();
  await board.confirm('Close');

  await board.half('A').click();
  await board.choice('Comes on', 8).click();
  await board.confirm('Substitute');
  await board.expectRotation('B', [1, 2, 3, 8, 5, 6]);
  await board.expectScore(0, 0);
});

test('a red card for the coach is a point and the serve, and Undo takes back both', async ({
  page,
}) => {
  const board = await quickBoard(page);
  await board.sanction('A', 'Coach', 'Penalty');
  await board.expectScore(0, 1);
  await board.expectServer('B', 2);

  await board.button(/^Sanction$/).click();
  await board.confirm('Coach');
  await expect(page.getByRole('radio', { name: /^Expulsion/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /^Penalty/ })).toBeDisabled();
  await expectAccessible(page);
  await board.confirm('Close');

  await board.undo();
  await board.expectScore(0, 0);
  await board.expectServer('A', 1);
  await expect(board.undoButton).toBeDisabled();
});

test('a libero comes on in two taps, and the screen says when the rotation takes her off', async ({
  page,
}) => {
  const board = await boardAt(page, start('indoor', { liberos: [12] }));
  await board.onCourt('B', 5).click();
  await board.button('Libero No. 12 comes on').click();
  await board.expectRotation('B', [1, 2, 3, 4, 12, 6]);

  await board.play('B');
  await expect(board.statusLine).toContainText('No. 5 returns for libero No. 12, Northside');
  await board.expectRotation('B', [2, 3, 4, 5, 6, 1]);
});

test('an injured libero leaves, and a new one is named', async ({ page }) => {
  const board = await boardAt(page, start('indoor', { liberos: [12] }).libero('A', 12, 6));
  await board.onCourt('A', 12).click();
  await board.confirm('Injured or new libero');
  await expect(board.choice('New libero', 9)).toBeDisabled();
  await board.choice('Cannot play on', 12).click();
  await board.confirm('Take No. 12 out of the match');
  await board.choice('New libero', 9).click();
  await board.confirm('Name No. 9 as libero');

  await board.onCourt('A', 6).click();
  await board.button('Libero No. 9 comes on').click();
  await board.expectRotation('A', [1, 2, 3, 4, 5, 9]);
});

test('names and colours change during play, and an empty name is explained', async ({ page }) => {
  const board = await quickBoard(page, 'Beach');
  await board.play('A');
  await board.fromMenu('Names and colours');
  await page.getByLabel('Team name').fill('');
  await page.getByLabel('Name of No. 1').fill('Işık');
  await page.getByRole('radio', { name: 'Team B' }).click();
  await page.getByRole('radio', { name: 'Green' }).click();
  await board.confirm('Save');
  await expect(board.sheet()).toContainText('Fill this in.');
  await page.getByLabel('Team name').fill('Зенит');
  await board.confirm('Save');

  const renamed = new Scoreboard(page, { A: 'Зенит', B: 'Team B' });
  await renamed.expectScore(1, 0);
  await expect(renamed.onCourt('A', 1)).toContainText('Işık');
  await expect(renamed.half('B')).toHaveCSS('background-color', 'rgb(21, 150, 90)');
});

test('a set ends on time or for an incomplete team, and a match can be abandoned', async ({
  page,
}) => {
  const board = await boardAt(page, start().playTo(9, 9));
  await board.fromMenu('End set on time');
  await board.confirm('Time is up');
  await expect(board.statusLine).toContainText('The next rally decides the set');
  await board.play('B');
  await expect(board.setSummary).toContainText('Set 1 to Northside, 10–9');

  await board.startSet(2);
  await board.fromMenu('Incomplete team');
  await page.getByRole('radio', { name: 'Northside' }).click();
  await board.confirm('Declare incomplete');
  await expect(board.setSummary).toContainText('Set 2 to Harbour City, 25–0');

  await board.fromMenu('Abandon match');
  await board.confirm('Abandon');
  await expect(page).toHaveURL(/\/result$/);
});

test('a default shows its result before it is recorded', async ({ page }) => {
  const board = await quickBoard(page, 'Beach');
  await board.fromMenu('Default');
  await expect(board.sheet()).toContainText('Match to Team B · Won by default');
  await board.confirm('Record the default');
  await expect(page).toHaveURL(/\/result$/);
});

test('a match is deleted from its menu after a question', async ({ page }) => {
  const board = await quickBoard(page);
  await board.fromMenu('Delete match');
  await board.button(/^Delete$/).click();
  await expect(page.getByText('No matches yet')).toBeVisible();
});
