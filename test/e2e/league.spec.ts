import type { Page } from '@playwright/test';
import ICAL from 'ical.js';
import { listTeamsToPlay } from '@/core/tournament/view/queries';
import { publish } from '@/test/support/published';
import { signIn } from './support/account';
import { downloadTournament, uploadWinsBySeed } from './support/serverTournament';
import { expect, test } from './support/test';
import { Organizer, TEAMS } from './support/tournament';

/** Tuesdays from 6 January to 28 April in London, where the clocks go forward on 29 March. */
async function createSeason(organizer: Organizer) {
  await organizer.fillDetails({ name: 'Winter League', discipline: 'Indoor', date: '2037-01-05' });
  await organizer.radio('League season').click();
  await organizer.field('Last day').fill('2037-04-28');
  for (const name of ['Tuesday', 'Monday']) {
    await organizer.page.getByRole('checkbox', { name }).click();
  }
  await organizer.button(/^Dates to play or skip/).click();
  for (const name of [/ 17 Feb/, / 7 Apr/]) {
    await organizer.dialog.getByRole('checkbox', { name }).click();
  }
  await organizer.finishWith('Done');
  await organizer.button('More formats').click();
  await organizer.radio(/^Three sets/).click();
  await organizer.setRankingRule('Sets won');

  await organizer.fillDraw({ format: 'Round-robin', teams: 8 });
  await organizer.setOption('Times that teams meet', 2);
  await expect(organizer.formatCard('Round-robin')).toHaveAccessibleName(
    / 56 matches 14 evenings 21 Apr last date$/,
  );
  await organizer.generate();
  return organizer.openDashboard();
}

async function readPassLink(organizer: Organizer, teamName: string) {
  await organizer.button(new RegExp(`^${teamName} `)).click();
  const link = await organizer.dialog.getByText('/app/pass#').innerText();
  await organizer.finishWith('Close');
  return link;
}

async function openPass(page: Page, link: string) {
  await page.goto(link);
  return new Organizer(page);
}

/** The events of the feed that the public `page` links to, in the feed's order. */
async function readFeed(page: Page) {
  const path = await page
    .getByRole('link', { name: 'Link for other calendars' })
    .getAttribute('href');
  const response = await page.request.get(path);
  return ICAL.Component.fromString(await response.text())
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component))
    .map(({ uid, sequence, startDate }) => ({ uid, sequence, start: startDate.toString() }));
}

/** Three sets, of which the team listed first wins `setsWon`. */
const getScore = (setsWon: number) =>
  [1, 2, 3].map((set) => (set <= setsWon ? '25-20' : '20-25')).join(' ');

test('eight teams play a season of Tuesdays, home and away', async ({
  page,
  account,
  anotherDevice,
}) => {
  test.slow();
  const { api } = account;
  await signIn(page, account.login);
  const organizer = new Organizer(page);
  const id = await createSeason(organizer);
  const season = await downloadTournament(api);
  const spectator = await anotherDevice();
  await spectator.goto(`/t/${await publish(api, `/tournaments/${id}`)}`);
  const events = await readFeed(spectator);

  await test.step('evenings start at 19:00 across the clock change, and not on holidays', () => {
    const starts = events.map(({ start }) => start);
    expect(starts).toHaveLength(56);
    expect(starts).toEqual(
      expect.arrayContaining(['2037-03-24T19:00:00Z', '2037-03-31T18:00:00Z']),
    );
    expect(starts.filter((start) => /02-17|04-07/.test(start))).toEqual([]);
  });

  await test.step('a captain reports a result, the other disputes it, and it is corrected', async () => {
    const [homeTeam, awayTeam] = listTeamsToPlay(season.match(1)).map(({ name }) => name);
    await organizer.fromMenu('Passes');
    const homeCaptain = await openPass(
      await anotherDevice(),
      await readPassLink(organizer, homeTeam),
    );
    const awayLink = await readPassLink(organizer, awayTeam);
    await organizer.button('Back').click();

    await homeCaptain.button('Type in the result').click();
    await homeCaptain.typeDigits('252025202520');
    await homeCaptain.button('Save').click();
    await downloadTournament(api, ({ summaries }) => summaries.size === 1);

    const awayCaptain = await openPass(await anotherDevice(), awayLink);
    await awayCaptain.openOptions(1);
    await awayCaptain.choose('Dispute the result');
    await awayCaptain.field('What is wrong?').fill('We won the third set.');
    await awayCaptain.choose('Send to the organizer');

    await organizer.button('Disputed by a captain · 1').click();
    await organizer.choose('Match 1');
    await expect(organizer.dialog).toContainText('We won the third set.');
    await organizer.finishWith('Close');
    const isHomeTeamBetterSeed = TEAMS.indexOf(homeTeam) < TEAMS.indexOf(awayTeam);
    await organizer.typeResult(1, getScore(isHomeTeamBetterSeed ? 2 : 1));
    await Promise.all([homeCaptain.page.close(), awayCaptain.page.close()]);
  });

  await test.step('a postponed match keeps its UID in the feed', async () => {
    await organizer.openOptions(2);
    await organizer.choose('Postpone');
    await organizer.finishWith('28 Apr · 19:00');
    const [, original] = events;
    const findEvent = async () =>
      (await readFeed(spectator)).find(({ uid }) => uid === original.uid);
    await expect.poll(findEvent).toMatchObject({ start: '2037-04-28T18:00:00Z' });
    expect((await findEvent()).sequence).toBeGreaterThan(original.sequence);
  });

  await test.step('with every match 2–1 to the better seed, each set gives a point', async () => {
    await uploadWinsBySeed(api, season, season.view.fixtures.slice(1), getScore(2));
    await spectator.getByRole('tab', { name: 'Standings' }).click();
    await expect(spectator.getByRole('rowheader')).toContainText(TEAMS);
    const getColumn = (index: number) => spectator.locator(`.standings td:nth-of-type(${index})`);
    await expect(getColumn(2), 'wins').toHaveText(['14', '12', '10', '8', '6', '4', '2', '0']);
    await expect(getColumn(4), 'points').toHaveText([
      '28',
      '26',
      '24',
      '22',
      '20',
      '18',
      '16',
      '14',
    ]);
  });
});
