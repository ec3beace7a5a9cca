import type { Locator, Page } from '@playwright/test';
import { addDraftDivision, createDraft, drawDraft, organize } from '@/test/support/tournaments';
import { expect, expectAccessible, test } from './support/test';
import { openTournament } from './support/tournament';
import { PLAY_DATE } from './support/tournamentEditor';

const ONE_DAY = { startDate: PLAY_DATE, dayCount: 1 };

async function getCentre(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Leaves the mouse button down. */
async function dragOver(page: Page, source: Locator, target: { x: number; y: number }) {
  await source.hover();
  await page.mouse.down();
  await page.mouse.move(target.x, target.y, { steps: 20 });
}

test('on a phone, taps move a match, and Undo takes the move back', async ({ page, account }) => {
  const organizer = await openTournament({ page, account }, organize('singleElim', 4, ONE_DAY));
  await organizer.fromMenu('Times and courts');
  await organizer.fixture(3).tap();
  await expectAccessible(page);
  await organizer.button('Free · 10:40 · Court 2').tap();
  await expect(organizer.fixture(3)).toHaveAccessibleName(/10:40 · Court 2/);

  await organizer.button('Undo').tap();
  await expect(organizer.fixture(3)).toHaveAccessibleName(/09:50 · Court 1/);
});

test('on a phone, a finger holds a match and drags it', async ({ page, account }) => {
  const organizer = await openTournament({ page, account }, organize('roundRobin', 8, ONE_DAY));
  await organizer.fromMenu('Times and courts');
  await expect(organizer.switch('Lock the schedule')).toBeVisible();
  await organizer.fixture(1).tap({ trial: true });
  const [start, end] = [
    await getCentre(organizer.fixture(1)),
    await getCentre(organizer.fixture(4)),
  ];
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', start);
  await expect(organizer.button('Cancel')).toBeVisible();
  await touch('touchMove', { x: start.x, y: end.y });
  await touch('touchMove', end);
  await expect(page.getByText('Swap with match 4')).toBeVisible();
  await touch('touchEnd');
  await expect(organizer.fixture(1)).toHaveAccessibleName(/09:50 · Court 2/);
});

test('a clash stays listed until its match takes a suggested slot', async ({ page, account }) => {
  const driver = organize('singleElim', 4, ONE_DAY);
  const slot = { courtId: driver.court(1).id, time: driver.toInstant('08:00', PLAY_DATE) };
  driver.edit({ type: 'rescheduleFixture', fixtureId: driver.match(3).id, slot });
  const organizer = await openTournament({ page, account }, driver);
  await organizer.button('Clashes · 1').click();
  await organizer.choose('It starts before match 1 is over');
  await organizer.choose('Postpone');
  await organizer.finishWith('09:50 · Court 1');
  await expect(page.getByText('Needs your attention')).toHaveCount(0);
});

test('a remedy places the matches that do not fit', async ({ page, account }) => {
  const driver = organize('singleElim', 4, { ...ONE_DAY, lastStart: '09:00' });
  const organizer = await openTournament({ page, account }, driver);
  await organizer.button('Matches that do not fit · 1').click();
  await organizer.choose('Start matches until 09:50');
  await organizer.finishWith('Continue');
  await expect(page.getByRole('heading', { name: '09:50 · Final' })).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('a drag onto another match swaps the two', async ({ page, account }) => {
    const organizer = await openTournament({ page, account }, organize('singleElim', 4, ONE_DAY));
    await dragOver(page, organizer.fixture(1), await getCentre(organizer.fixture(2)));
    await expect(page.getByText('Swap with match 2')).toBeVisible();
    await expect(organizer.fixture(2)).toHaveCSS('box-shadow', /inset/);
    await page.mouse.up();
    await expect(organizer.fixture(1)).toHaveAccessibleName(/09:00 · Court 2/);
    await expect(organizer.fixture(2)).toHaveAccessibleName(/09:00 · Court 1/);
    await expect(page.getByRole('region', { name: /^Match/ })).toHaveCount(0);
  });

  test('a clash shows before the drop', async ({ page, account }) => {
    const organizer = await openTournament({ page, account }, organize('singleElim', 4, ONE_DAY));
    await dragOver(page, organizer.fixture(1), await getCentre(page.getByText('Free').first()));
    await expect(page.getByText('Match 3: It starts before match 1 is over')).toBeVisible();
    await page.mouse.up();
    await organizer.finishWith('Move anyway');
    await expect(organizer.button(/^Clashes/)).toBeVisible();
  });

  test('a drag to the edge scrolls the grid', async ({ page, account }) => {
    const organizer = await openTournament({ page, account }, organize('roundRobin', 8, ONE_DAY));
    await dragOver(page, organizer.fixture(1), { x: 200, y: 815 });
    await expect(organizer.fixture(27)).toBeInViewport({ ratio: 1 });
    const { x, y } = await getCentre(organizer.fixture(25));
    await page.mouse.move(x, y, { steps: 5 });
    await expect(page.getByText(/also plays match/)).toBeVisible();
  });

  test('the side panel takes the results of one division in turn', async ({ page, account }) => {
    const draft = createDraft('roundRobin', 4, { ...ONE_DAY, planning: { hasDuty: true } });
    const driver = drawDraft(addDraftDivision(draft, 'W', { format: 'roundRobin', teamCount: 3 }));
    driver.edit({ type: 'editDivision', divisionId: driver.division.id, fields: { name: 'M' } });
    const organizer = await openTournament({ page, account }, driver);
    await page.getByRole('radio', { name: 'W' }).click();
    await organizer
      .button(/^Match \d+ · W · /)
      .first()
      .click();
    await expectAccessible(page);
    for (const label of ['Save and next', 'Save and next', 'Save']) {
      await organizer.typeDigits('2117219');
      await organizer.button(label).click();
    }
    await expect(organizer.button(/^W · Winner/)).toBeVisible();
  });

  test('a search reaches any of 4,950 matches, of which few are rendered', async ({
    page,
    account,
  }) => {
    const driver = organize('roundRobin', 100, { startDate: PLAY_DATE, courts: 50, dayCount: 8 });
    const organizer = await openTournament({ page, account }, driver);
    await organizer.button('Team or match').click();
    await page.getByRole('searchbox').fill('4940');
    await page.getByRole('radio', { name: 'Match 4940' }).click();
    await expect(organizer.fixture(4940)).toBeInViewport();
    expect(await organizer.button(/^Match \d+ /).count()).toBeLessThan(200);
  });
});
