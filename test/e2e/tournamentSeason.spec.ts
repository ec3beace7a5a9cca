import { createDraft, drawDraft, editDraft } from '@/test/support/tournaments';
import { expect, expectAccessible, test } from './support/test';
import { openTournament, type Organizer } from './support/tournament';

const SEASON = {
  firstDate: '2037-01-06',
  lastDate: '2037-02-03',
  weekdays: [2],
  skippedDates: [],
  firstStart: '19:00',
  lastStart: '19:00',
  usesHomeHalls: false,
};

let organizer: Organizer;

// Two matches on each of the Tuesdays 6, 13 and 20 January. Only match 1 has a result.
test.beforeEach(async ({ page, account }) => {
  const draft = editDraft(createDraft('roundRobin', 4), { type: 'setSeason', season: SEASON });
  await page.clock.setSystemTime('2037-01-08T12:00:00Z');
  organizer = await openTournament({ page, account }, drawDraft(draft), 1);
});

test('a season opens at its next date, and lists the overdue result', async ({ page }) => {
  await expect(organizer.button(/^Day: Tue,? 13 Jan/)).toBeVisible();
  await expectAccessible(page);
  await organizer.button('Overdue results · 1').click();
  await organizer.choose('Match 2');
  await organizer.finishWith('Neither team appeared');
  await expect(page.getByText('Needs your attention')).toHaveCount(0);
  await organizer.button('Previous date').click();
  await expect(organizer.fixture(2)).toContainText('Neither team appeared');
});

test('an evening that is postponed to no date is listed until it is placed', async () => {
  await organizer.fromMenu('Postpone a whole day');
  await organizer.dialog.getByRole('radio', { name: 'No date yet' }).click();
  await expect(organizer.dialog).toContainText('2 matches are left without a time.');
  await organizer.finishWith('Postpone');

  await organizer.button('Postponed · 2').click();
  await organizer.choose('Match 3');
  await organizer.finishWith('27 Jan');
  await expect(organizer.button('Postponed · 1')).toBeVisible();
});

test('the table shows recent form and a cross table', async ({ page }) => {
  await organizer.tab('Standings');
  await expect(page.getByRole('img', { name: 'Recent form: Won' })).toHaveCount(1);
  await organizer.button(/^Cross table/).click();
  await expect(organizer.dialog.getByRole('group')).toHaveText(['2–0', '0–2']);
  await expectAccessible(page);
});
