import { signIn } from './support/account';
import { quickBoard } from './support/boards';
import { goOffline, goOnline } from './support/offline';
import { expect, test } from './support/test';

test('scoring goes on when a match with unsent points is deleted elsewhere', async ({
  page,
  account,
  browserErrors,
}) => {
  browserErrors.allowOffline();
  browserErrors.allowStatus(410);
  await signIn(page, account.login);
  const board = await quickBoard(page);
  const deletedUrl = page.url();

  await goOffline(page);
  await board.play('AAB');
  await account.api('DELETE', `/matches/${deletedUrl.split('/').at(-1)}`);
  await goOnline(page);

  await expect(page).not.toHaveURL(deletedUrl);
  await board.play('A');
  await page.goto('/app');
  await board.expectScore(3, 1);
});
