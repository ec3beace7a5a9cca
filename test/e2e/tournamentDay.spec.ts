import { PRESETS } from '@/core/match/presets';
import { publishTournament } from '@/test/support/published';
import { organize } from '@/test/support/tournaments';
import { scanQrCode, signIn } from './support/account';
import { goOffline, goOnline } from './support/offline';
import { Scoreboard } from './support/scoreboard';
import { button } from './support/shell';
import { expect, expectAccessible, test } from './support/test';
import { Organizer } from './support/tournament';
import { PLAY_DATE } from './support/tournamentEditor';

const TO_THREE = { ...PRESETS.beachSingleSet, pointsPerSet: 3 };

/** Ends on the organizer's list of court passes. */
async function prepare(page, account, teamCount) {
  const settings = {
    stage: { matchFormat: TO_THREE },
    options: { thirdPlace: true },
    startDate: PLAY_DATE,
  };
  const slug = await publishTournament(
    account.api,
    organize('singleElim', teamCount, settings).tournament,
  );
  const organizer = new Organizer(page);
  await signIn(page, account.login);
  await button(page, /Harbour Open/).click();
  await organizer.fromMenu('Passes');
  return { organizer, slug };
}

async function scanPass(page, court) {
  await button(page, new RegExp(`^Court ${court}`)).click();
  const link = await page.getByText('/app/pass#').innerText();
  await expect.poll(() => scanQrCode(page)).toBe(link);
  await page.keyboard.press('Escape');
  return link;
}

async function joinCourt(volunteer, link) {
  await volunteer.goto(link);
  await expect(button(volunteer, /^(Start next|Resume) match$/)).toBeVisible();
  await expect(volunteer).toHaveURL(/\/app\/pass$/);
}

/** Two taps. On the board that it gives, team A is the better seed. */
async function startNext(volunteer) {
  // The next match's card offers Start once the other court's result has arrived.
  await expect(button(volunteer, /^Match \d .*Start /).first()).toBeVisible();
  await button(volunteer, 'Start next match').click();
  await button(volunteer, 'Start').click();
  const halves = button(volunteer, /^Point, T\d\. /);
  await expect(halves).toHaveCount(2);
  const [A, B] = (await halves.allInnerTexts()).map((text) => text.match(/T\d/)[0]).sort();
  return new Scoreboard(volunteer, { A, B });
}

async function finish(board, rallies = 'AAA') {
  await board.play(rallies);
  await button(board.page, 'Next match').click();
}

test('a whole tournament on two courts ends with one ranking everywhere', async ({
  page,
  anotherDevice,
  account,
  browserErrors,
}) => {
  test.slow();
  browserErrors.allowOffline();
  const { organizer, slug } = await prepare(page, account, 8);
  await expectAccessible(page);
  const [first, second] = [await anotherDevice(), await anotherDevice({ serviceWorkers: 'allow' })];
  await joinCourt(first, await scanPass(page, 1));
  await joinCourt(second, await scanPass(page, 2));
  await expectAccessible(first);
  const [spectator, tv] = [
    await anotherDevice(),
    await anotherDevice({ viewport: { width: 1280, height: 720 } }),
  ];
  await spectator.goto(`/t/${slug}`);
  await tv.goto(`/t/${slug}/court/1/tv`);
  await button(page, 'Back').click();

  const opener = await startNext(first);
  await opener.play('ABA');
  await expect(tv.locator('.figure')).toHaveText(['2', '1']);
  await expect(organizer.fixture(1).first()).toContainText(/Live.*T1\d?2T8\d?1/);
  await goOffline(page);
  await finish(opener, 'A');

  await second.waitForFunction(() => navigator.serviceWorker.controller);
  await goOffline(second);
  const withoutSignal = await startNext(second);
  await withoutSignal.play('AA');
  await second.reload();
  await withoutSignal.expectScore(2, 0);
  await finish(withoutSignal, 'A');
  await expect(second.getByRole('status', { name: '3 events pending' })).toBeVisible();
  await goOnline(second);

  for (let slot = 2; slot <= 4; slot++) {
    for (const volunteer of [first, second]) await finish(await startNext(volunteer));
  }

  await goOnline(page);
  const ranking = [1, 2, 3, 4, 5, 5, 5, 5].map((place, index) => `${place} T${index + 1}`);
  await expect.poll(() => organizer.finalRanking()).toEqual(ranking);
  const lines = ranking.map((line) => new RegExp(`^${line.replace(' ', ' ?')}`));
  for (const shown of [first, second, spectator, tv]) {
    const places = shown.getByRole('group', { name: 'Final ranking' }).getByRole('listitem');
    await expect(places).toHaveText(lines, { timeout: 40_000 });
  }
});

test('points scored under a revoked pass go up under the next one', async ({
  page,
  anotherDevice,
  account,
  browserErrors,
}) => {
  browserErrors.allowStatus(401);
  const { organizer } = await prepare(page, account, 4);
  const volunteer = await anotherDevice();
  const sent = [];
  volunteer.on('request', (request) => sent.push(request.url(), request.headers().referer));
  const revoked = await scanPass(page, 1);
  await joinCourt(volunteer, revoked);
  const board = await startNext(volunteer);

  await button(page, /^Court 1/).click();
  await button(page, 'Revoke pass').click();
  await page.getByRole('dialog').last().getByRole('button', { name: 'Revoke pass' }).click();
  await expect(button(page, /^Court 1/)).toContainText('No pass yet');
  await board.play('AA');
  await button(volunteer, 'Back').click();
  await expect(volunteer.getByRole('alert')).toContainText('They stay on this device');
  expect(sent.join()).not.toContain(revoked.split('#')[1]);

  const latecomer = await anotherDevice();
  await latecomer.goto(revoked);
  await expect(latecomer.getByText('This pass has expired or was revoked.')).toBeVisible();

  const renewed = await scanPass(page, 1);
  await joinCourt(volunteer, renewed);
  await button(page, 'Back').click();
  await expect(organizer.fixture(1).first()).toContainText(/T1\d?2T4\d?0/);

  await joinCourt(latecomer, renewed);
  await button(latecomer, 'Resume match').click();
  await button(latecomer, 'Take over').click();
  await new Scoreboard(latecomer, board.teams).expectScore(2, 0);
});
