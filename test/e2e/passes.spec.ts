import { PRESETS } from '@/core/match/presets';
import { accepted, apiAt } from '@/test/support/api';
import { organize } from '@/test/support/tournaments';
import { putRecord } from '@/test/support/uploads';
import { DEFERRED_CHUNK } from './support/offline';
import { button } from './support/shell';
import { expect, expectAccessible, test } from './support/test';
import { openStoredTournament, Organizer } from './support/tournament';

/** Match 1 is T1 against T4 on court 1, and match 2 is T2 against T3 on court 2. */
async function storeRoundRobin({ api }) {
  const driver = organize('roundRobin', 4, {
    stage: { matchFormat: { ...PRESETS.beachSingleSet, pointsPerSet: 3 } },
    startDate: '2037-06-06',
    dayCount: 1,
  });
  await accepted(putRecord(api, 'tournaments', driver.tournament));
  return driver;
}

async function openPass(page, { api }, { tournament }, target) {
  const { secret } = await accepted(api('PUT', `/tournaments/${tournament.id}/passes/${target}`));
  await page.goto(`/app/pass#${secret}`);
  await expect(page).toHaveURL(/\/app\/pass$/);
  return new Organizer(page);
}

test('a captain disputes a result, and the desk corrects it', async ({
  page,
  anotherDevice,
  account,
}) => {
  test.slow();
  const driver = await storeRoundRobin(account);
  const home = await openPass(page, account, driver, driver.team('T1').id);
  await expect(home.button(/^Match \d /)).toHaveCount(3);
  await home.button('Type in the result').click();
  await home.typeDigits('31');
  await home.button('Save').click();

  const away = await openPass(await anotherDevice(), account, driver, driver.team('T4').id);
  await away.openOptions(1);
  await expect(away.dialog).toContainText('If it is wrong, dispute it');
  await expect(away.button('Change the result')).toHaveCount(0);
  await away.button('Dispute the result').click();
  await away.page.getByLabel('What is wrong?').fill('We won 3–1');
  await away.button('Send to the organizer').click();
  await expect(away.button('Withdraw the dispute')).toBeVisible();

  const desk = await openPass(page, account, driver, 'desk');
  await desk.button(/^Disputed by a captain/).click();
  await desk.dialog.getByRole('button', { name: /^Match 1 / }).click();
  await expect(desk.dialog).toContainText('We won 3–1');
  await desk.button('Mark as settled').click();
  await desk.dialog.getByRole('button', { name: 'Mark as settled' }).click();
  await expect(desk.button('Mark as settled')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await desk.typeResult(1, '1-3');
  await expectAccessible(page);

  await expect(away.dialog).toContainText(/T1\d?0T4\d?1|T1\d?1T4\d?3/);
  await expect(away.button('Withdraw the dispute')).toHaveCount(0);

  await page.goto('/app');
  await button(page, /^Team pass · T1/).click();
  await expect(home.button(/^Match \d /)).toHaveCount(3);
});

test('a result form that opens during the download takes the focus', async ({ page, account }) => {
  const heldRoutes = [];
  await page.route(DEFERRED_CHUNK, (route) => void heldRoutes.push(route));
  const desk = await openPass(page, account, await storeRoundRobin(account), 'desk');
  await desk.button('Type in the next result').click();
  await expect(desk.dialog.getByRole('progressbar')).toBeVisible();
  await expect.poll(() => heldRoutes.length).toBe(1);

  await heldRoutes[0].continue();

  await desk.button('Save').click({ trial: true });
  await expect(desk.field('Set 1, T1')).toBeFocused();
});

test('a volunteer cancels a wrong start, and is told of a cleared match', async ({
  page,
  anotherDevice,
  account,
}) => {
  test.slow();
  const driver = await storeRoundRobin(account);
  const volunteer = await openPass(await anotherDevice(), account, driver, 1);
  const laterNumber = driver.view.fixtures.filter(({ court }) => court === 1)[1].number;
  await volunteer.fixture(laterNumber).click();
  await expect(volunteer.dialog).toContainText('Match 1 is due first');
  await volunteer.button('Start anyway').click();
  await volunteer.button('Start').click();
  await volunteer.button('More').click();
  await volunteer.button(/^Cancel this start/).click();
  await expect(volunteer.button('Start next match')).toBeVisible();

  const board = await volunteer.start(1, { A: 'T1', B: 'T4' });
  await board.play('A');
  const organizer = await openStoredTournament(page, account.login);
  await organizer.openOptions(1);
  await organizer.button('Clear the result').click();
  await organizer.button('Continue').click();
  await expect(volunteer.page.getByRole('alert')).toContainText('cleared on another device');
  await expect(volunteer.button('Start next match')).toBeVisible();
  await volunteer.button('Got it').click();
  await expect(volunteer.page.getByRole('alert')).toHaveCount(0);
});

test('the scoreboard and Result say that a pass was revoked', async ({
  page,
  account,
  browserErrors,
}) => {
  browserErrors.allowStatus(401);
  const driver = await storeRoundRobin(account);
  const volunteer = await openPass(page, account, driver, 1);
  const board = await volunteer.start(1, { A: 'T1', B: 'T4' });
  await board.play('A');

  await accepted(account.api('DELETE', `/tournaments/${driver.tournament.id}/passes/1`));
  await expect(volunteer.button('Not sent: the pass has ended')).toBeVisible();
  await board.play('AA');
  await expect(page.getByRole('alert')).toContainText('Ask for a new pass');
});

test('a past tournament says why it has no pass', async ({ page, account, browserErrors }) => {
  browserErrors.allowStatus(403);
  const { tournament } = organize('singleElim', 4, { startDate: '2020-06-06', dayCount: 1 });
  await accepted(putRecord(account.api, 'tournaments', tournament));
  const organizer = await openStoredTournament(page, account.login);
  await organizer.fromMenu('Passes');
  await organizer.button(/^Court 1/).click();
  await expect(organizer.dialog).toContainText('ended more than two days ago');
  await organizer.button('Edit tournament').click();
  await expect(page).toHaveURL(/\/edit$/);
});

test('the scoreboard says that a sign-in has ended', async ({ page, account, browserErrors }) => {
  browserErrors.allowStatus(401);
  await storeRoundRobin(account);
  const organizer = await openStoredTournament(page, account.login);
  await organizer.start(1, { A: 'T1', B: 'T4' });

  const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('session')));
  await accepted(apiAt(new URL(page.url()).origin, token)('POST', '/auth/signout'));
  await organizer.button('Not sent: sign in again').click();
  await expect(organizer.button('Sign in')).toBeVisible();
});
