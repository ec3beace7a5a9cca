import { uploadTournament } from '@/test/support/playedTournament';
import { organize } from '@/test/support/tournaments';
import { signIn } from './support/account';
import { expect, test } from './support/test';
import { Organizer } from './support/tournament';

const FIXTURE_NUMBER = 22;
const MAX_MOUNTED_CARD_COUNT = 25;

test.beforeEach(async ({ page, account }) => {
  await uploadTournament(account.api, organize('roundRobin', 16, { courts: 4 }));
  await signIn(page, account.login);
  await new Organizer(page).button(/^Harbour Open/).click();
});

test('a list stays virtualized while another screen covers it', async ({ page }) => {
  const organizer = new Organizer(page);
  await organizer.fixture(1).click();
  await organizer.button('Back').click();

  await expect(organizer.fixture(1)).toBeInViewport();
  const mountedCardCount = await page.locator('[aria-label^="Options: "]').count();
  expect(mountedCardCount).toBeLessThan(MAX_MOUNTED_CARD_COUNT);
});

test('a list keeps its scroll offset while another screen covers it', async ({ page }) => {
  const organizer = new Organizer(page);
  const card = await organizer.reveal(FIXTURE_NUMBER);
  await card.click();
  await organizer.button('Back').click();

  await expect(card).toBeInViewport();
});

test('a list keeps its scroll offset across a tab switch', async ({ page }) => {
  const organizer = new Organizer(page);
  const card = await organizer.reveal(FIXTURE_NUMBER);
  await card.scrollIntoViewIfNeeded();
  await organizer.tab('Standings');
  await organizer.tab('Schedule');

  await expect(card).toBeInViewport();
});

test('the controls of an inactive tab cannot take keyboard focus', async ({ page }) => {
  const optionsButton = page.locator('[aria-label="Options: Match 1"]');
  await new Organizer(page).tab('Standings');
  await optionsButton.focus();

  await expect(optionsButton).not.toBeFocused();
});
