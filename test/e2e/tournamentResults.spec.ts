import { expect, expectAccessible, test } from './support/test';
import { openTournament, organizeDay } from './support/tournament';

// In a knockout of four, Dunes meet Sandpipers in match 1, and Breakers meet High Tide in match 2.

test('a result can be changed until a match that depends on it has begun', async ({
  page,
  account,
}) => {
  const organizer = await openTournament({ page, account }, organizeDay('singleElim', 4));
  await organizer.typeResult(1);
  await (await organizer.reveal(3)).click();
  await expect(organizer.dialog).toContainText('Waiting for the result of match 2.');
  await expect(organizer.button('Score it live')).toHaveCount(0);
  await organizer.finishWith('Close');

  await organizer.typeResult(2);
  await organizer.typeResult(1, '21-15 18-21 9-15');
  await expect(await organizer.reveal(3)).toHaveAccessibleName(/Start Sandpipers Breakers$/);

  await organizer.typeResult(3);
  await organizer.openOptions(1);
  await expect(organizer.dialog).toContainText(
    'Match 3 depends on this result and has already begun.',
  );
  await expect(organizer.button('Change the result')).toHaveCount(0);
  await expectAccessible(page);
});

test('an impossible result is refused, and an odd one is queried', async ({ page, account }) => {
  const organizer = await openTournament({ page, account }, organizeDay('roundRobin', 3));
  await organizer.fillResult(1, '18');
  await organizer.button('Save').click();
  await expect(organizer.dialog).toContainText('Fill this in.');
  const second = organizer.dialog.getByRole('textbox').nth(1);
  await second.fill('18');
  await organizer.button('Save').click();
  await expect(organizer.dialog).toContainText('Set 1 is level.');

  await second.fill('17');
  await organizer.button('Save').click();
  await expect(organizer.dialog).toContainText('Set 1 would not end 18–17');
  await organizer.finishWith('Yes, save it');
  await organizer.tab('Standings');
  await expect(page.getByRole('group', { name: 'Won 1' })).toHaveAccessibleName(
    /Sets 1–0 · Points 18–17/,
  );
  await expectAccessible(page);
});

test('a default is still a default after a restart', async ({ page, account }) => {
  const organizer = await openTournament({ page, account }, organizeDay('singleElim', 4));
  await organizer.openOptions(1);
  await organizer.finishWith('Win by default: Sandpipers');
  await page.reload();
  await expect(organizer.fixture(1)).toHaveAccessibleName(/By default Dunes 0 Sandpipers 2$/);
  await expect(await organizer.reveal(3)).toContainText('Sandpipers');
});

for (const [choice, final] of [
  ['Replay the match', /Winner of match 1 Winner of match 2$/],
  ['Award the match: Sandpipers', /Sandpipers Winner of match 2$/],
  ['Void the match', null],
] as const) {
  test(`a match with no winner waits for the organizer: ${choice}`, async ({ page, account }) => {
    const driver = organizeDay('singleElim', 4);
    const organizer = await openTournament({ page, account }, driver);
    const board = await organizer.start(1, { A: 'Dunes', B: 'Sandpipers' });
    await board.play('A');
    await board.fromMenu('Abandon match');
    await board.confirm('Abandon');
    await expect(page).toHaveURL(/\/result$/);
    await page.goto(`/app/tournament/${driver.tournament.id}`);

    await organizer.button('No winner · Match 1').click();
    await organizer.choose(choice);
    await organizer.finishWith('Continue');
    await expect(page.getByText('Needs your attention')).toHaveCount(0);
    if (final) await expect(await organizer.reveal(3)).toHaveAccessibleName(final);
    else await expect(page.getByRole('main').getByText('1 of 2 played')).toBeVisible();
  });
}

test('a day that runs late is shifted, moved to a free court and filtered', async ({
  page,
  account,
}) => {
  const driver = organizeDay('singleElim', 4, { courts: 3 });
  const organizer = await openTournament({ page, account }, driver, 1);
  await organizer.fromMenu('Running late');
  await organizer.field('Minutes late').fill('20');
  await expect(organizer.dialog).toContainText('Match 2: 09:00 → 09:20');
  await organizer.finishWith('Move 2 matches');
  for (const name of ['09:00 · Semi-final', '09:20 · Semi-final', '10:10 · Final']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }

  await organizer.openOptions(2);
  await organizer.finishWith('Court 3');
  const cards = organizer.button(/^Match \d+ /);
  await organizer.button('Court').click();
  await page.getByRole('radio', { name: 'Court 3' }).click();
  await expect(cards).toHaveText([/^Match 2 · Court 3/]);
  await organizer.button('Clear the filter: Court 3').click();
  await organizer.button('Team or match').click();
  await page.getByRole('radio', { name: 'Dunes', exact: true }).click();
  await expect(cards).toHaveText([/Dunes/, /Dunes/]);
});
