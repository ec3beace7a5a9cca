import { teamSource } from '@/core/tournament/draw/sheet';
import { setLocked } from '@/core/tournament/scheduleEdits';
import { accepted } from '@/test/support/api';
import { createDraft, organize } from '@/test/support/tournaments';
import { putRecord } from '@/test/support/uploads';
import { signIn } from './support/account';
import { expect, test } from './support/test';
import { Organizer } from './support/tournament';

async function openTournament({ page, account }, tournament) {
  await accepted(putRecord(account.api, 'tournaments', tournament));
  await signIn(page, account.login);
  await page.getByRole('tab', { name: 'Tournaments' }).click();
  const organizer = new Organizer(page);
  await organizer.button(/^Harbour Open/).click();
  return organizer;
}

test.describe('removing a court that has unplayed matches', () => {
  async function removeSecondCourt(organizer) {
    await organizer.fromMenu('Edit tournament');
    await organizer.field('Courts').fill('1');
    await organizer.button('Save').click();
  }

  test('is refused while the schedule is locked', async ({ page, account }) => {
    const tournament = setLocked(organize('singleElim', 4).tournament, true);
    await removeSecondCourt(await openTournament({ page, account }, tournament));
    await expect(page.getByText(/^Match 2 would be left without a court/)).toBeVisible();
    await expect(page).toHaveURL(/\/edit$/);
  });

  test('is not saved when moving the matches is cancelled', async ({ page, account }) => {
    const organizer = await openTournament({ page, account }, organize('singleElim', 4).tournament);
    await removeSecondCourt(organizer);
    await organizer.finishWith('Cancel');
    await organizer.button('Back').click();
    await organizer.finishWith('Discard');
    await expect(organizer.fixture(2)).toContainText('Court 2');
  });

  test('moves the matches to the remaining court', async ({ page, account }) => {
    const organizer = await openTournament({ page, account }, organize('singleElim', 4).tournament);
    await removeSecondCourt(organizer);
    await organizer.finishWith('Move the matches');
    await expect(organizer.fixture(2)).toContainText('Court 1');
  });
});

test('renaming a team keeps a withdrawal that synced while the editor was open', async ({
  page,
  account,
}) => {
  const tournamentDriver = organize('singleElim', 4);
  const organizer = await openTournament({ page, account }, tournamentDriver.tournament);
  await organizer.fromMenu('Edit tournament');
  await organizer.tab('Teams');
  const synced = page.waitForResponse(/\/sync\/changes/);
  await accepted(
    putRecord(account.api, 'tournaments', tournamentDriver.withdraw('T4').tournament, 1),
  );
  await synced;

  await organizer.button('1 T1').click();
  await organizer.field('Team name').fill('Dunes');
  await organizer.finishWith('Done');
  await organizer.button('Save').click();
  await expect(organizer.fixture(1)).toHaveAccessibleName(/By default Dunes 2 T4 0$/);
});

test('a draft can be deleted in the editor', async ({ page, account }) => {
  const organizer = await openTournament({ page, account }, createDraft('roundRobin', 4));
  await organizer.field('Tournament name').fill('Unsaved name');
  await organizer.button('Delete tournament').click();
  await organizer.finishWith('Delete');
  await expect(page.getByText('No tournaments yet')).toBeVisible();
});

test('deleting a custom match requires confirmation', async ({ page, account }) => {
  const tournamentDriver = organize('custom', 2);
  tournamentDriver.addFixture(tournamentDriver.tournament.teams.map(teamSource));
  const organizer = await openTournament({ page, account }, tournamentDriver.tournament);
  await organizer.fromMenu('Add or change matches');
  await organizer.fixture(1).click();
  await organizer.choose('Delete');
  await expect(organizer.dialog).toContainText('T1 – T2 will be removed from the schedule.');
  await organizer.finishWith('Delete');
  await expect(organizer.fixture(1)).toHaveCount(0);
});

test('taking back a Swiss pairing requires confirmation', async ({ page, account }) => {
  const organizer = await openTournament({ page, account }, organize('swiss', 3).tournament);
  await organizer.typeResult(1);
  await organizer.button('Pair round 2').click();
  await organizer.fromMenu('Take back the last pairing');
  await expect(organizer.dialog).toContainText('The round will have to be paired again.');
  await organizer.finishWith('Continue');
  await expect(organizer.button('Pair round 2')).toBeVisible();
});

test('the schedule moves earlier without typing a minus sign', async ({ page, account }) => {
  const organizer = await openTournament({ page, account }, organize('singleElim', 4).tournament);
  await organizer.fromMenu('Running late');
  await page.getByRole('radio', { name: 'Earlier' }).click();
  await organizer.field('Minutes early').fill('20');
  await organizer.finishWith('Move 3 matches');
  await expect(page.getByRole('heading', { name: '08:40 · Semi-final' })).toBeVisible();
});
