import type { Page } from '@playwright/test';
import { settle } from '@/scripts/screenshots/visit';
import { accepted } from '@/test/support/api';
import { leagueMatch } from '@/test/support/reports';
import { start, type Table } from '@/test/support/table';
import { organize } from '@/test/support/tournaments';
import { putRecord } from '@/test/support/uploads';
import { signIn } from './support/account';
import { Scoreboard } from './support/scoreboard';
import { reportPreview } from './support/setup';
import { button, stockDevice } from './support/shell';
import { expect, expectAccessible, test } from './support/test';

async function openResult(page: Page, { log, matchId }: Table) {
  await page.goto('/app');
  await stockDevice(page, [log]);
  await page.goto(`/app/match/${matchId}/result`);
}

test('acceptance 9: Generate PDF previews teams, set scores and sanctions, then prints', async ({
  page,
}) => {
  await openResult(page, leagueMatch());
  await page.getByLabel('Referee’s remarks').fill('The net was <b>re-tied</b>.');
  await button(page, 'Generate PDF').click();

  const preview = reportPreview(page);
  await expect(preview.getByRole('row', { name: 'Harbour City 25 24 26 23 15 3' })).toBeVisible();
  await expect(preview.getByRole('row', { name: 'Northside 23 26 24 25 13 2' })).toBeVisible();
  await expect(preview.getByRole('row', { name: 'Northside Coach Penalty' })).toBeVisible();
  await expect(preview).toContainText('The net was <b>re-tied</b>.');
  await expectAccessible(page);

  // A browser's way to save or share a PDF is its print dialog, which names the file after the title.
  await preview.evaluate((body) => {
    window.addEventListener('beforeprint', () => (body.dataset.printedAs = parent.document.title));
  });
  await button(page, 'Print or save as PDF').click();
  await expect(preview).toHaveAttribute('data-printed-as', 'Harbour-City_Northside_2027-01-09');
});

test('Results shows the statistics and history, and keeps the remarks', async ({ page }) => {
  await openResult(page, leagueMatch());
  await expect(page.getByText('Indoor · 2 h 4 min')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Final score' })).toContainText(/Set 5\s*17 min/);
  const players = page.getByRole('table', { name: 'Harbour City' });
  await expect(players.getByRole('row', { name: /^No\. 4 .*Captain 16 3 Warning$/ })).toBeVisible();
  await expect(players.getByRole('row', { name: /^No\. 13 .*Libero — — —$/ })).toBeVisible();
  await expect(page.getByText('75%')).toBeVisible();
  await page.getByRole('tab', { name: 'Set 2' }).click();
  await expect(page.getByText('Biggest lead: 2')).toHaveCount(2);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    await expectAccessible(page);
  }

  await page.getByLabel('Referee’s remarks').fill('A fair match.');
  await button(page, 'History').click();
  await expect(page.getByRole('dialog', { name: 'History' })).toContainText(
    'Match to Harbour City',
  );
  await page.reload();
  await expect(page.getByLabel('Referee’s remarks')).toHaveValue('A fair match.');
});

test('Undo on Results takes back the match point', async ({ page }) => {
  await openResult(page, start('beach').winSets('BB'));
  await button(page, /^Undo/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo' }).click();
  await new Scoreboard(page, { A: 'Harbour City', B: 'Northside' }).expectScore(0, 20);
});

test('a tournament’s report has its public link, and its passes have a sheet', async ({
  page,
  account,
}) => {
  const { tournament } = organize('playoffs', 8);
  await accepted(putRecord(account.api, 'tournaments', tournament));
  const { slug } = await accepted(account.api('POST', `/tournaments/${tournament.id}/publish`, {}));
  await signIn(page, account.login);

  await page.goto(`/app/report/tournament/${tournament.id}`);
  await expect(reportPreview(page)).toContainText(`/t/${slug}`);
  await expect(reportPreview(page).getByRole('heading', { level: 2 })).toHaveText([
    'Standings',
    'Bracket',
    'Schedule',
  ]);

  await page.goto(`/app/report/passes/${tournament.id}`);
  await expect(reportPreview(page).getByRole('heading')).toHaveText(['Court 1', 'Court 2']);
});
