import { listTeams } from '@/core/tournament/record';
import { toTeamSource } from '@/core/tournament/sources';
import { accepted } from '@/test/support/api';
import { createDraft, organize, TournamentDriver } from '@/test/support/tournaments';
import { putRecord } from '@/test/support/uploads';
import { expect, expectAccessible, test } from './support/test';
import { openTournament } from './support/tournament';

test('removing a court is not saved when moving its matches is cancelled', async ({
  page,
  account,
}) => {
  const organizer = await openTournament({ page, account }, organize('singleElim', 4));
  await organizer.fromMenu('Edit tournament');
  await organizer.field('Courts').fill('1');
  await organizer.button('Save').click();
  await organizer.finishWith('Cancel');
  await organizer.button('Back').click();
  await organizer.finishWith('Discard');
  await expect(organizer.fixture(2)).toContainText('Court 2');
});

test('renaming a team keeps a withdrawal that synced while the editor was open', async ({
  page,
  account,
}) => {
  const tournamentDriver = organize('singleElim', 4);
  const organizer = await openTournament({ page, account }, tournamentDriver);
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
  const organizer = await openTournament(
    { page, account },
    new TournamentDriver(createDraft('roundRobin', 4)),
  );
  await organizer.field('Tournament name').fill('Unsaved name');
  await organizer.button('Delete tournament').click();
  await organizer.finishWith('Delete');
  await expect(page.getByText('No tournaments yet')).toBeVisible();
});

test('deleting a custom match requires confirmation', async ({ page, account }) => {
  const tournamentDriver = organize('custom', 2);
  tournamentDriver.addFixture(
    listTeams(tournamentDriver.tournament).map(({ id }) => toTeamSource(id)),
  );
  const organizer = await openTournament({ page, account }, tournamentDriver);
  await organizer.fromMenu('Add or change matches');
  await organizer.fixture(1).click();
  await organizer.button('Change the match').click();
  await organizer.choose('Delete');
  await expect(organizer.dialog).toContainText('1 unplayed match is removed.');
  await organizer.finishWith('Delete');
  await expect(organizer.fixture(1)).toHaveCount(0);
});

test('taking back a Swiss pairing requires confirmation', async ({ page, account }) => {
  const organizer = await openTournament({ page, account }, organize('swiss', 3));
  await organizer.typeResult(1);
  await organizer.button('Pair round 2').click();
  await organizer.fromMenu('Take back the last pairing');
  await expect(organizer.dialog).toContainText('The round will have to be paired again.');
  await organizer.finishWith('Continue');
  await expect(organizer.button('Pair round 2')).toBeVisible();
});

test('the schedule moves earlier without typing a minus sign', async ({ page, account }) => {
  const organizer = await openTournament({ page, account }, organize('singleElim', 4));
  await organizer.fromMenu('Running late');
  await page.getByRole('radio', { name: 'Earlier' }).click();
  await organizer.field('Minutes early').fill('20');
  await organizer.finishWith('Move 3 matches');
  await expect(page.getByRole('heading', { name: '08:40 · Semi-final' })).toBeVisible();
});

test('reversing a Swiss result offers to pair the next round again', async ({ page, account }) => {
  const organizer = await openTournament({ page, account }, organize('swiss', 4), 2);
  await organizer.button('Pair round 2').click();
  await organizer.typeResult(1, '15-21 18-21');
  await organizer.button('Pair again').click();
  await expect(organizer.dialog).toContainText('2 matches get other teams.');
  await organizer.finishWith('Pair again');
  await expect(organizer.button('Pair again')).toHaveCount(0);
});

test('the organizer’s order of tied teams stands, and the table says so', async ({
  page,
  account,
}) => {
  const organizer = await openTournament({ page, account }, organize('roundRobin', 2));
  await organizer.openOptions(1);
  await organizer.finishWith('Neither team appeared');
  await organizer.tab('Standings');
  await organizer.button('Order of tied teams').click();
  await organizer.choose('Move up: T2');
  await expectAccessible(page);
  await organizer.choose('Save');
  await organizer.finishWith('Continue');
  await expect(page.getByText('Order set by the organizer')).toBeVisible();
  await expect.poll(() => organizer.finalRanking()).toEqual(['1 T2', '2 T1']);
});

test('the refereeing team of a match can be changed', async ({ page, account }) => {
  const driver = organize('roundRobin', 4, { courts: 1, planning: { hasDuty: true } });
  const organizer = await openTournament({ page, account }, driver);
  const { sides, duty } = driver.match(1);
  const engagedNames = [...sides, duty].map(({ team }) => team.name);
  const idleName = ['T1', 'T2', 'T3', 'T4'].find((name) => !engagedNames.includes(name));
  await organizer.openOptions(1);
  await organizer.choose('Refereeing team');
  await organizer.dialog.getByRole('radio', { name: idleName }).click();
  await organizer.finishWith('Close');
  await expect(organizer.fixture(1)).toContainText(`Referee: ${idleName}`);
});
