import { signIn } from './support/account';
import { expect, expectAccessible, test } from './support/test';
import { Organizer } from './support/tournament';

// Group A has Dunes, Sandpipers and Lighthouse. Group B has Breakers, High Tide and Pier Two.
test('a day that goes wrong still ends with a final ranking', async ({ page, account }) => {
  test.slow();
  await signIn(page, account.login);
  const organizer = new Organizer(page);
  await organizer.create({ format: 'Groups', teams: 6, courts: 3 });
  await organizer.typeResult(1, '21-11 21-12');

  await test.step('rain stops play for 20 minutes', async () => {
    await organizer.fromMenu('Running late');
    await organizer.field('Minutes late').fill('20');
    await expect(organizer.dialog).toContainText('Match 2: 09:00 → 09:20');
    await expectAccessible(page);
    await organizer.finishWith('Move 5 matches');
  });

  await test.step('court 1 is flooded', async () => {
    await organizer.fromMenu('Open or close a court');
    await page.getByRole('switch', { name: 'Court 1' }).click();
    await expect(organizer.dialog).toContainText('Every result stands.');
    await expectAccessible(page);
    await organizer.choose('Close court');
    await expect(page.getByRole('switch', { name: 'Court 1' })).not.toBeChecked();
    await organizer.button('Close').click();
  });

  await test.step('a team arrives late', async () => {
    await organizer.fromMenu('Teams and late entries');
    await organizer.button('Add a late entry').click();
    await organizer.field('New team').fill('Latecomers');
    await organizer.select('Group', 'Group A');
    await organizer.choose('Continue');
    await expect(organizer.dialog).toContainText('3 matches are added.');
    await organizer.finishWith('Add');
    await organizer.button('Back').click();
  });

  await test.step('a team withdraws, and the gaps are closed', async () => {
    await organizer.withdraw('Breakers');
    await organizer.fromMenu('Close the gaps');
    await expect(organizer.dialog).toContainText(/matches move\.|match moves\./);
    await organizer.finishWith('Continue');
  });

  await test.step('the groups finish', async () => {
    await organizer.typeOpenResults(6);
    await expect(organizer.button(/^Group winners/)).toBeAttached();
  });

  await test.step('a knockout and a match for third place are added', async () => {
    await organizer.button('Add a knockout').click();
    await expect(organizer.dialog).toContainText('3 matches are added.');
    await organizer.finishWith('Add');
    await organizer.fromMenu('Add a match for third place');
    await expect(organizer.dialog).toContainText('1 match is added.');
    await organizer.finishWith('Add');
    await page.getByRole('checkbox', { name: 'To play' }).click();
    await organizer.typeOpenResults(4);
  });

  await page.reload();
  await expect(await organizer.reveal(1)).toHaveAccessibleName(/Court 1.*21–11.*21–12/);
  await expect
    .poll(() => organizer.finalRanking())
    .toEqual([
      '1 Dunes',
      '2 High Tide',
      '3 Pier Two',
      '4 Sandpipers',
      '5 Latecomers',
      '6 Lighthouse',
      '7 Breakers · Withdrawn',
    ]);
});
