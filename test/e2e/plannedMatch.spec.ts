import { signIn } from './support/account';
import { publishMatch } from './support/publishMatch';
import { Scoreboard } from './support/scoreboard';
import { startSet } from './support/setup';
import { button } from './support/shell';
import { expect, test } from './support/test';

test('saved rules and a planned match reach a second device, which starts it', async ({
  page,
  account,
  anotherDevice,
}) => {
  await signIn(page, account.login);
  await button(page, 'New match').click();
  await page.getByLabel('Name of team A').fill('Dunes');
  await button(page, /^Edit rules/).click();
  await page.getByLabel('Starting score for both teams').fill('4');
  await button(page, 'Done').click();
  await button(page, 'Save these rules').click();
  await page.getByLabel('Name of the rules').fill('Works league');
  await button(page, 'Save').click();
  await button(page, 'Lineups and toss').click();
  await button(page, 'Rotate').click();
  await button(page, 'Back').click();
  await button(page, 'Save for later').click();
  await page.getByLabel('Date').fill('2030-03-14');
  await page.getByLabel('Start time').fill('19:30');
  await button(page, 'Save').click();

  await page.getByRole('button', { name: /Planned.*14 Mar · 19:30/ }).click();
  const spectator = await anotherDevice();
  await spectator.goto(await publishMatch(page));
  await expect(spectator.getByRole('heading', { name: 'Dunes – Team B' })).toBeVisible();
  await expect(spectator.locator('time')).toContainText('19:30');

  const tablet = await anotherDevice();
  await signIn(tablet, account.login);
  await tablet.getByRole('button', { name: 'Planned' }).click();
  await expect(tablet.getByRole('radio', { name: 'Works league' })).toBeChecked();
  await button(tablet, 'Lineups and toss').click();
  await startSet(tablet, 1);
  await new Scoreboard(tablet, { A: 'Dunes', B: 'Team B' }).expectServer('A', 2);
  await expect(spectator.locator('.figure')).toHaveText(['4', '4']);
});
