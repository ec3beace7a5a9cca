import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { start } from '@/test/support/table';
import { signIn } from './support/account';
import { boardAt } from './support/boards';
import { publishMatch } from './support/publishMatch';
import { Scoreboard } from './support/scoreboard';
import { pickFormat } from './support/setup';
import { button } from './support/shell';
import { expect, expectAccessible, test } from './support/test';

/** From Result, prints the report in `printer` and returns the text of the PDF. */
async function readPdfText(page: Page, printer: Page) {
  await button(page, 'Generate PDF').click();
  const report = page.frameLocator('iframe').locator('html');
  await expect(report).toContainText('Team B');
  await printer.setContent(await report.innerHTML());
  const pdf = await printer.pdf({ preferCSSPageSize: true });
  return (await extractText(new Uint8Array(pdf), { mergePages: true })).text;
}

test.describe('from Quick match to the PDF and the public page', () => {
  test.beforeEach(async ({ page, account }) => {
    await page.clock.install();
    await signIn(page, account.login);
    await button(page, 'Quick match').click();
  });

  test('a capped match of three fixed sets', async ({ page, anotherDevice }) => {
    await button(page, /^Edit rules/).click();
    await page.getByRole('radio', { name: 'Play every set' }).click();
    await page.getByLabel('Points in a set').fill('3');
    await page.getByLabel('Point cap', { exact: true }).fill('4');
    await button(page, 'Done').click();
    await button(page, 'Start').click();

    const board = new Scoreboard(page);
    await board.play('ABABABA');
    await board.startSet(2);
    await board.play('AAA');
    await board.startSet(3);
    await board.play('ABBB');
    await expect(page).toHaveURL(/\/result$/);

    const spectator = await anotherDevice();
    await spectator.goto(await publishMatch(page));
    await expect(spectator.locator('.figure')).toHaveText(['2', '1']);
    await expect(spectator.locator('.sets .set')).toHaveText(['4', '3', '1', '3', '0', '3']);
    const text = await readPdfText(page, spectator);
    expect(text).toContain('3 sets to 3 (cap 4)');
    expect(text).toContain('Winner: Team A, 2–1');
  });

  test('a timed draw', async ({ page, anotherDevice }) => {
    await pickFormat(page, 'Timed');
    await button(page, 'Start').click();
    const board = new Scoreboard(page);
    await board.play('ABBA');
    const spectator = await anotherDevice();
    await spectator.goto(await publishMatch(page));

    await board.button(/^Pause the clock/).click();
    await expect(spectator.getByRole('timer')).toHaveText(/Clock paused 1[345]:\d\d/);
    await page.clock.fastForward('20:00');
    await board.button(/^Restart the clock · 1[345]:/).click();
    await expect(board.button(/^Pause the clock/)).toBeVisible();
    await page.clock.fastForward('15:00');
    await board.button('0:00 End play').click();
    await board.confirm('Time is up');

    await expect(page.getByRole('group', { name: 'Final score' })).toContainText('Draw');
    await expect(spectator.getByRole('heading', { name: 'Draw' })).toBeVisible();
    await expect(spectator.locator('.sets .set')).toHaveText(['2', '2']);
    const text = await readPdfText(page, spectator);
    expect(text).toContain('15 min in all');
    expect(text).toContain('Draw');
    expect(text).not.toContain('Winner');
  });

  test('a US high-school set', async ({ page, anotherDevice }) => {
    await pickFormat(page, 'US high school');
    await button(page, 'Start').click();
    const board = new Scoreboard(page);
    await board.substitute('A', 7, 2);
    await expect(board.subButton('A')).toContainText('1 of 18');

    await board.subButton('A').click();
    await board.choice('Goes off', 4).click();
    await expect(board.choice('Comes on', 2)).toBeDisabled();
    await board.choice('Goes off', 7).click();
    await board.choice('Comes on', 2).click();
    await board.confirm('Substitute');
    await board.play('A'.repeat(25));
    await board.fromMenu('Sets and points');
    await page.getByLabel('Sets to win').fill('1');
    await board.confirm('Save');
    await expect(page).toHaveURL(/\/result$/);

    const spectator = await anotherDevice();
    await spectator.goto(await publishMatch(page));
    await expect(spectator.locator('.sets .set')).toHaveText(['25', '0']);
    expect(await readPdfText(page, spectator)).toContain('7 for 2 (0–0), 2 for 7 (0–0)');
  });

  test('the score-only board, named on Result', async ({ page, anotherDevice }) => {
    await page.getByRole('radio', { name: 'One set' }).click();
    await page.getByRole('switch', { name: 'Score only' }).click();
    await button(page, 'Start').click();
    const board = new Scoreboard(page);
    await board.play('AB');
    await expect(board.half('B')).toContainText('Serving');
    await expect(board.court('A')).toBeHidden();
    await board.timeout('A');
    await expect(board.timeoutButton('A')).toContainText('1 of 2');
    await expectAccessible(page);

    const spectator = await anotherDevice();
    await spectator.goto(await publishMatch(page));
    await expect(spectator.locator('.half').last()).toContainText('Serving');
    await board.play('A'.repeat(24));
    await button(page, 'Names and colours').click();
    await page.getByRole('radio', { name: 'Team A' }).click();
    await page.getByLabel('Team name').fill('Dunes');
    await board.confirm('Save');

    await expect(spectator).toHaveTitle(/Dunes 1–0 Team B/);
    await expect(spectator.getByText('No. 1')).toBeHidden();
    const text = await readPdfText(page, spectator);
    expect(text).toContain('Winner: Dunes, 1–0');
    expect(text).not.toContain('Points on serve');
  });
});

test('the set summary counts exceptional substitutions separately', async ({ page }) => {
  const substituted = [1, 2, 3, 4, 5, 6].reduce(
    (table, starter) => table.sub('A', starter + 6, starter),
    start(),
  );
  const board = await boardAt(page, substituted.sub('A', 1, 8, true).winSets('A'));
  await expect(board.setSummary).toContainText(/6\s*Substitutions\s*0\s*1\s*Exceptional\s*0/);
});
