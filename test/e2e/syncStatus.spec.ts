import { accepted } from '@/test/support/api';
import { signIn } from './support/account';
import { goOffline, goOnline } from './support/offline';
import { Scoreboard } from './support/scoreboard';
import { startQuickMatch } from './support/setup';
import { button, createTeam, openTab } from './support/shell';
import { expect, expectAccessible, test } from './support/test';

test('with a hanging server, the scoreboard counts the pending points', async ({
  page,
  account,
}) => {
  await page.routeWebSocket(/sync\/socket/, () => {});
  await signIn(page, account.login);
  await page.route(/\/(matches|sync)\//, () => {});
  await startQuickMatch(page);
  await new Scoreboard(page).play('AB');
  await expect(page.getByRole('status', { name: '2 events pending' })).toBeVisible();
});

test("a device follows its account's deletion, and keeps the unsent match", async ({
  page,
  account,
  browserErrors,
}) => {
  browserErrors.allowOffline();
  browserErrors.allowStatus(401);
  await signIn(page, account.login);
  await createTeam(page, 'Lakeside');
  await openTab(page, 'Home');
  await goOffline(page);
  await startQuickMatch(page);
  await new Scoreboard(page).play('AAB');
  await button(page, 'Back').click();
  await accepted(account.api('DELETE', '/account'));
  await goOnline(page);

  await expect(page.getByRole('alert')).toContainText('1 match that was not uploaded stays');
  await expectAccessible(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Lakeside');
  await button(page, /Resume/).click();
  await new Scoreboard(page).expectScore(2, 1);
});
