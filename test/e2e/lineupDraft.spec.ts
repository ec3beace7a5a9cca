import type { Page } from '@playwright/test';
import { accepted } from '@/test/support/api';
import { start } from '@/test/support/table';
import { organize } from '@/test/support/tournaments';
import { putRecord } from '@/test/support/uploads';
import { signIn } from './support/account';
import { boardAt } from './support/boards';
import { Scoreboard } from './support/scoreboard';
import { Lineup } from './support/setup';
import { button } from './support/shell';
import { expect, test } from './support/test';

const ROTATED_POSITIONS = [2, 3, 4, 5, 6, 1];

test('a lineup and its libero are kept while the setup form is edited', async ({ page }) => {
  await page.goto('/app/match/new');
  await button(page, 'Lineups and toss').click();
  await button(page, 'Rotate').click();
  await button(page, 'Add a libero').click();
  await page.getByRole('radio', { name: 'No. 11' }).click();

  await button(page, 'Back').click();
  await page.getByLabel('Referee').fill('Maria Rossi');
  await page.getByLabel('Name of team A').fill('Dunes');
  await page.getByRole('radio', { name: 'Best of 3' }).click();
  await button(page, 'Lineups and toss').click();

  await new Lineup(page).expectPositions(ROTATED_POSITIONS);
  await expect(button(page, 'L11 · Remove libero No. 11')).toBeVisible();
});

test('leaving the setup form asks for confirmation when only a lineup was edited', async ({
  page,
}) => {
  await page.goto('/app');
  await button(page, 'New match').click();
  await button(page, 'Lineups and toss').click();
  await button(page, 'Rotate').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

test.describe('Start on the setup form of a beach fixture', () => {
  test.beforeEach(async ({ page, account }) => {
    const organizer = organize('singleElim', 4);
    const { tournament } = organizer;
    await accepted(putRecord(account.api, 'tournaments', tournament));
    await signIn(page, account.login);
    await page.goto(`/app/match/new?tournament=${tournament.id}&fixture=${organizer.match(1).id}`);
    await button(page, 'Lineups and toss').click();
  });

  test('uses the edited lineup', async ({ page }) => {
    await button(page, 'Change order').click();
    await button(page, 'Back').click();
    await button(page, 'Start').click();
    await new Scoreboard(page, { A: 'T1', B: 'T4' }).expectServer('A', 2);
  });

  test('is disabled while the edited lineup is incomplete', async ({ page }) => {
    await button(page, 'Clear').click();
    await button(page, 'Back').click();
    await button(page, 'Start').click({ force: true });
    await expect(page.getByText('T1: Fill every position first.')).toBeVisible();
  });
});

test.describe('the lineup screen between sets', () => {
  async function openLineups(page: Page, table = start().winSets('A')) {
    const board = await boardAt(page, table);
    await button(page, 'Lineup').click();
    await expect(button(page, 'Rotate')).toBeVisible();
    return board;
  }

  test('keeps an edited lineup over a restart, and the scoreboard starts the set with it', async ({
    page,
  }) => {
    const board = await openLineups(page);
    await button(page, 'Rotate').click();
    await button(page, 'Back').click();
    await expect(board.setSummary).toBeVisible();
    await page.reload();
    await board.startSet(2);
    await board.expectRotation('A', ROTATED_POSITIONS);
  });

  test('opens on the gap that a disqualified starter leaves, with the reason', async ({ page }) => {
    await boardAt(page, start().winSets('A').card('disqualification', 'B', 3));
    await button(page, 'Start set 2').click();
    await expect(page.getByRole('tab', { name: 'Northside · 5/6', selected: true })).toBeVisible();
    await expect(page.getByText('No. 3 is disqualified.')).toBeVisible();
    await new Lineup(page).expectPositions([1, 2, null, 4, 5, 6]);
  });

  test('keeps an edited lineup after an Undo within the interval', async ({ page }) => {
    const board = await openLineups(page, start().winSets('A').card('warning', 'A', 4));
    await button(page, 'Rotate').click();
    await board.undo();
    await expect(board.undoButton).toHaveAccessibleName(/^Undo \(4\)/);
    await new Lineup(page).expectPositions(ROTATED_POSITIONS);
  });
});

test('a tap outside the review of a lineup correction asks for confirmation', async ({ page }) => {
  const board = await boardAt(page, start().play('A'));
  await board.fromMenu('Correct a mistake');
  await board.button('Wrong lineup or first serve').click();
  await board.confirm('Rotate');
  await board.confirm('See what will change');
  await expect(button(page, 'Apply correction')).toBeVisible();

  await page.touchscreen.tap(195, 20);
  await expect(board.sheet('Discard your changes?')).toBeVisible();
});
