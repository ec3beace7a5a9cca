import { addDaysToDate } from '@/core/tournament/clock';
import { organizeLargeTournament } from '@/test/support/largeTournament';
import { publishTournament, startFixture } from '@/test/support/published';
import { createRedrawEdit, organize } from '@/test/support/tournaments';
import { recordTraffic } from '@/test/support/traffic';
import { putRecord } from '@/test/support/uploads';
import { organizeWeekend } from '@/test/support/weekend';
import { getStableToday } from './support/clock';
import { expect, expectAccessible, test } from './support/test';

async function finishMatch(api, driver, number) {
  const scorer = await startFixture(api, driver.tournament, driver.match(number));
  await scorer.send((table) => table.winSets('AA'));
}

test('the page shows one division or all', async ({ page, account }) => {
  const slug = await publishTournament(account.api, organizeWeekend().tournament);
  await page.goto(`/t/${slug}?tab=standings`);
  const headings = page.getByRole('tabpanel').getByRole('heading');
  await expect(headings).toHaveText([
    'Men · Group A',
    'Men · Group B',
    'Women · Group A',
    'Women · Group B',
  ]);

  await page.getByLabel('Division').selectOption('Women');
  await expect(headings).toHaveText(['Group A', 'Group B']);
  await expect(page.getByRole('row').nth(1)).toContainText('Women1');
});

test('a followed team sees when it referees', async ({ page, account }) => {
  const driver = organizeWeekend();
  const { team } = driver.match(1).duty;
  await page.goto(`/t/${await publishTournament(account.api, driver.tournament)}?team=${team.id}`);
  await expect(page.getByRole('group', { name: 'Referees next' })).toContainText(
    new RegExp(`Court 1.*09:00.*Referee: ${team.name}`),
  );
});

test('a knocked-out team is told that it has played its last match', async ({ page, account }) => {
  const driver = organize('singleElim', 8);
  const slug = await publishTournament(account.api, driver.tournament);
  await finishMatch(account.api, driver, 1);
  await page.goto(`/t/${slug}?team=${driver.team('T8').id}`);
  await expect(page.getByText('This team has played its last match.')).toBeVisible();
});

test('a schedule of several dates opens at the next one', async ({ page, account }) => {
  const startDate = addDaysToDate(await getStableToday('UTC'), -2);
  const settings = {
    startDate,
    timeZone: 'UTC',
    courts: 1,
    firstStart: '12:00',
    lastStart: '12:00',
  };
  const driver = organize('roundRobin', 4, settings);
  await page.goto(`/t/${await publishTournament(account.api, driver.tournament)}`);
  const cards = page.getByRole('tabpanel').getByRole('link');
  await expect(cards).toHaveText([/^Match 3/]);

  await page.getByRole('button', { name: 'Previous date' }).click();
  await expect(cards).toHaveText([/^Match 2/]);
  await expectAccessible(page);
});

test('an open schedule follows a redraw with fewer dates', async ({ page, account }) => {
  const driver = organize('roundRobin', 12);
  await page.goto(`/t/${await publishTournament(account.api, driver.tournament)}`);
  await page.getByRole('button', { name: 'Next date' }).click();

  driver.edit(createRedrawEdit(driver.tournament));
  await putRecord(account.api, 'tournaments', driver.tournament, 1);
  await expect(page.getByRole('tabpanel').getByRole('link')).toHaveCount(
    driver.view.progress.total,
  );
});

test('a table shows recent form and a cross table', async ({ page, account }) => {
  const driver = organize('roundRobin', 4);
  const slug = await publishTournament(account.api, driver.tournament);
  await finishMatch(account.api, driver, 1);
  await page.goto(`/t/${slug}?tab=standings`);
  await expect(page.getByRole('img', { name: 'Recent form: Won' })).toBeVisible();

  await page.getByRole('button', { name: 'Cross table' }).click();
  const leader = page.getByRole('region', { name: 'Cross table' }).getByRole('row').nth(1);
  await expect(leader.getByRole('cell')).toContainText(['2–0']);
  await expectAccessible(page);
});

test('the page offers the followed team’s calendar by webcal', async ({
  page,
  account,
  baseURL,
}) => {
  const driver = organize('roundRobin', 4);
  const slug = await publishTournament(account.api, driver.tournament);
  const { id } = driver.team('T2');
  await page.goto(`/t/${slug}?team=${id}`);
  await expect(page.getByRole('link', { name: 'Subscribe: T2' })).toHaveAttribute(
    'href',
    `webcal://${new URL(baseURL).host}/t/${slug}/team/${id}/calendar.ics?lang=en`,
  );
});

test('a 4,950-match page loads in 300 KB, and fetches the rest on demand', async ({
  page,
  account,
}) => {
  const driver = organizeLargeTournament();
  const slug = await publishTournament(account.api, driver.tournament);
  const traffic = await recordTraffic(page);
  await page.goto(`/t/${slug}`);
  const cards = page.getByRole('tabpanel').getByRole('link');
  await finishMatch(account.api, driver, 1);
  await expect(cards.first()).toContainText('21–0');
  await page.evaluate(() => document.fonts.ready);
  expect(traffic.httpBytes).toBeGreaterThan(100_000);
  expect(traffic.httpBytes + traffic.socketBytes).toBeLessThan(300_000);
  expect(traffic.socketBytes).toBeLessThan(10_000);

  await page.getByLabel('Follow a team').selectOption('Volleyball Club 100');
  await expect(page.getByRole('group', { name: 'Next match' })).toBeVisible();
  await page.getByRole('button', { name: 'Show more' }).click();
  await expect(cards).toHaveCount(98);
  await page.getByRole('button', { name: 'Show earlier matches' }).click();
  await expect(cards).toHaveCount(99);
});
