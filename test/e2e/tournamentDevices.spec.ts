import { mapFixtures } from '@/core/tournament/record';
import { accepted } from '@/test/support/api';
import { uploadTournament } from '@/test/support/playedTournament';
import { organize } from '@/test/support/tournaments';
import { putRecord } from '@/test/support/uploads';
import { signIn } from './support/account';

import { goOffline, goOnline } from './support/offline';
import { expect, expectAccessible, test } from './support/test';
import { KNOCKOUT, Organizer } from './support/tournament';

let organizer: Organizer;

test.beforeEach(async ({ page, account, browserErrors }) => {
  browserErrors.allowOffline();
  await signIn(page, account.login);
  organizer = new Organizer(page);
});

async function openElsewhere(page, login) {
  await signIn(page, login);
  await page.getByRole('button', { name: 'Harbour Open' }).first().click();
  return new Organizer(page);
}

test('a scored match shows live on its court, flows on, and is taken back by Undo', async ({
  page,
  anotherDevice,
  account,
}) => {
  await organizer.fillDetails();
  await page.getByRole('radio', { name: 'One set' }).click();
  await organizer.fillDraw(KNOCKOUT);
  await organizer.generate();
  await organizer.openDashboard();
  const desk = await openElsewhere(await anotherDevice(), account.login);

  const board = await organizer.start(1, { A: 'Dunes', B: 'Sandpipers' });
  await board.play('AAB');
  await expect(desk.button(/^Court 1 /)).toHaveAccessibleName(
    'Court 1 Live Dunes 0 2 Sandpipers 0 1',
  );
  await expectAccessible(desk.page);

  await board.play('A'.repeat(19));
  await expect(await desk.reveal(3)).toContainText('Dunes');
  await board.undo();
  await expect(desk.fixture(3)).toContainText('Winner of match 1');
});

test('a tournament is made and finished offline, and reaches another device later', async ({
  page,
  account,
  anotherDevice,
}) => {
  await goOffline(page);
  await organizer.create(KNOCKOUT);
  for (const number of [1, 2, 3]) await organizer.typeResult(number);
  const ranking = ['1 Dunes', '2 Breakers', '3 High Tide', '3 Sandpipers'];
  await expect.poll(() => organizer.finalRanking()).toEqual(ranking);

  await goOnline(page);
  const desk = await openElsewhere(await anotherDevice(), account.login);
  await expect.poll(() => desk.finalRanking()).toEqual(ranking);
});

test('a result for the wrong teams advances nobody until the organizer decides', async ({
  page,
  account,
  anotherDevice,
}) => {
  await organizer.create(KNOCKOUT);
  await organizer.typeResult(1);
  await organizer.typeResult(2);
  const desk = await openElsewhere(await anotherDevice(), account.login);
  await expect(await desk.reveal(3)).toContainText('Start');

  await goOffline(page);
  await organizer.typeResult(3);
  await desk.typeResult(1, '15-21 18-21');
  await goOnline(page);

  await organizer.button('Wrong teams · Match 3').click();
  await expect(page.getByText('See the final ranking')).toHaveCount(0);
  await organizer.choose('Clear the result');
  await organizer.finishWith('Continue');
  await expect(await desk.reveal(3)).toHaveAccessibleName(/Start Sandpipers Breakers$/);
});

test('two results for one fixture advance nobody until one is chosen', async ({
  page,
  account,
  anotherDevice,
  browserErrors,
}) => {
  browserErrors.allowStatus(409);
  await organizer.create(KNOCKOUT);
  const desk = await openElsewhere(await anotherDevice(), account.login);
  await goOffline(page);
  await organizer.typeResult(1);
  await desk.typeResult(1, '15-21 18-21');
  await goOnline(page);

  await organizer.button('Scores differ · Match 1').click();
  await expect(await desk.reveal(3)).toContainText('Winner of match 1');
  await organizer.choose('Open the match');
  await organizer.button('Scored on two devices').click();
  await organizer.finishWith('Keep this device’s');
  await expect(desk.fixture(3)).toContainText('Dunes');
});

test('a result goes to the right team in a match that was recorded the other way round', async ({
  account: { api },
}) => {
  const desk = organize('singleElim', 2);
  await uploadTournament(api, desk, 1);
  const { version } = await accepted(putRecord(api, 'tournaments', desk.tournament));
  const swapped = mapFixtures(desk.tournament, (fixture) => ({
    ...fixture,
    sides: [...fixture.sides].reverse(),
  }));
  await accepted(putRecord(api, 'tournaments', swapped, version));

  await organizer.button(/^Harbour Open/).click();
  await expect(organizer.fixture(1)).toHaveAccessibleName(/T2 0 T1 2$/);
  await organizer.openOptions(1);
  await organizer.choose('Win by default: T2');
  await organizer.finishWith('Continue');
  await expect(organizer.fixture(1)).toHaveAccessibleName(/By default T2 2 T1 0$/);
});

test('a move to a court that another device has closed is reported until dismissed', async ({
  page,
  account,
  browserErrors,
}) => {
  browserErrors.allowStatus(409);
  const driver = organize('singleElim', 4, { courts: 3 });
  await uploadTournament(account.api, driver);
  await organizer.button(/^Harbour Open/).click();
  await goOffline(page);
  await organizer.openOptions(2);
  await organizer.finishWith('Court 3');
  driver.edit({ type: 'closeCourt', courtId: driver.court(3).id });
  await accepted(putRecord(account.api, 'tournaments', driver.tournament, 1));
  await goOnline(page);

  const notice = page.getByText('Moving a match (Match 2): That court has been closed or removed.');
  await expect(notice).toBeVisible();
  await page.reload();
  await organizer.button('Got it').click();
  await expect(notice).toHaveCount(0);
});

test('a result typed offline for a match that was redrawn can be attached', async ({
  page,
  account,
}) => {
  const driver = organize('singleElim', 4);
  await uploadTournament(account.api, driver);
  await organizer.button(/^Harbour Open/).click();
  await goOffline(page);
  await organizer.typeResult(1);
  driver.edit({ type: 'setFormat', divisionId: driver.division.id, format: 'roundRobin' });
  await accepted(putRecord(account.api, 'tournaments', driver.tournament, 1));
  await goOnline(page);

  await organizer.button('Scored, but not in the schedule · 1').click();
  await organizer.finishWith('Count as match');
  await expect(organizer.page.getByRole('main').getByText('1 of 6 played').last()).toBeVisible();
});
