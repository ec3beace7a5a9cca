import { uploadTournament } from '@/test/support/playedTournament';
import { organize } from '@/test/support/tournaments';
import { signIn } from './support/account';
import { expect, test } from './support/test';
import { Organizer } from './support/tournament';

test('any round of a 256-team double elimination is one tap away', async ({ page, account }) => {
  await uploadTournament(account.api, organize('doubleElim', 256, { courts: 16 }), 1);
  await signIn(page, account.login);
  const organizer = new Organizer(page);
  await organizer.button(/^Harbour Open/).click();
  await organizer.tab('Bracket');
  await page.reload();
  await expect(organizer.fixture(1)).toHaveAccessibleName(/T1 2 T256 0$/);

  const boxes = organizer.button(/^Match \d+ /);
  await organizer.button('Losers’ bracket').click();
  await expect(page.getByText('LOSERS’ ROUND 1', { exact: true })).toBeInViewport();
  await expect(boxes.filter({ hasText: 'Loser of match' }).first()).toBeInViewport();
  await organizer.button('Final').click();
  await expect(organizer.fixture(510)).toBeInViewport();
  expect(await boxes.count()).toBeLessThan(40);
});
