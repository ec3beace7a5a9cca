import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { getClockTime } from '@/core/tournament/clock';
import { groupBy, range } from '@/core/tournament/lists';
import { listTeams } from '@/core/tournament/record';
import { getTableKey } from '@/core/tournament/sources';
import { filterFixtures } from '@/core/tournament/view/queries';
import { publish } from '@/test/support/published';
import type { TournamentDriver } from '@/test/support/tournaments';
import { signIn } from './support/account';
import { downloadTournament, uploadWinsBySeed } from './support/serverTournament';
import { expect, test } from './support/test';
import { Organizer } from './support/tournament';

const VIEWPORTS = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

/** The weakest pair comes first, so that only the points give the seeding. */
const listEntryRows = (division: string, name: string, partner: string, count: number) =>
  range(count)
    .map((index) => `${name} ${index + 1},${partner},${division},${900 - index * 10}`)
    .reverse();

const ENTRY_LIST = [
  'Player 1,Player 2,Division,Points',
  ...listEntryRows('Men', 'Max', 'Milo', 16),
  ...listEntryRows('Women', 'Nora', 'Tess', 12),
].join('\n');

const UNAVAILABLE_PAIR = 'Max 1 / Milo';
const LATE_PAIR = 'Nora 13 / Tess';

// The better seed wins every match. Silver starts at place 9 for the men, and at 7 for the women.
const EXPECTED_RANKINGS = [
  {
    division: 'Men',
    places: [1, 2, 3, 3, 5, 5, 5, 5, 9, 10, 11, 11, 13, 13, 13, 13],
    winners: ['1 Max 1 / Milo', '9 Max 9 / Milo'],
  },
  {
    division: 'Women',
    places: [1, 2, 3, 3, 5, 5, 7, 8, 9, 9, 11, 11, 11],
    winners: ['1 Nora 1 / Tess', '7 Nora 7 / Tess'],
  },
];

async function enterDetails(organizer: Organizer) {
  await organizer.fillDetails({ courts: 4 });
  await organizer.field('Last day').fill('2037-06-07');
  await organizer.field('Minutes a match').fill('30');
  await organizer.radio('One set').click();

  await organizer.button('Breaks and daily hours').click();
  await organizer.choose('Add a break');
  await organizer.field('From').fill('12:00');
  await organizer.field('Until').fill('13:00');
  await organizer.button('Add').click();
  await organizer.finishWith('Done');

  await organizer.button('Duty, courts and rest').click();
  await organizer.switch('Teams referee').click();
  await organizer.switch('Each group stays on one court').click();
  await organizer.finishWith('Done');
}

async function enterTeams(organizer: Organizer) {
  await organizer.button('Continue').click();
  await organizer.field('Team names').fill(ENTRY_LIST);
  await organizer.button('Check columns').click();
  await organizer.finishWith('Add 28 teams');

  await organizer.button(`1 ${UNAVAILABLE_PAIR}`).click();
  await organizer.choose('When it cannot play');
  await organizer.choose('Add a time');
  await organizer.field('Until').fill('10:00');
  await organizer.choose('Done');
  await expect(organizer.button('When it cannot play Before 10:00')).toBeVisible();
  await organizer.finishWith('Done');
}

async function chooseGoldAndSilver(organizer: Organizer, expectedMatchCount: number) {
  await organizer.button('Continue').click();
  await expect(organizer.formatCard('Round-robin')).toBeChecked();
  await organizer.formatCard('Playoffs').click();
  await organizer.switch('Gold and silver knockouts').click();
  await expect(organizer.formatCard('Playoffs')).toHaveAccessibleName(
    new RegExp(` ${expectedMatchCount} matches `),
  );
}

async function addLateEntry(organizer: Organizer) {
  await organizer.button('More').click();
  await expect(organizer.dialog).toContainText('8 of 66 played');
  await organizer.choose('Teams and late entries');
  await expect(organizer.button('Add a late entry')).toBeVisible();
  await organizer.radio('Women').click();
  await organizer.button('Add a late entry').click();
  await organizer.field('New team').fill(LATE_PAIR);
  await organizer.choose('Continue');
  // Four in its group, and one in the silver knockout.
  await expect(organizer.dialog).toContainText('5 matches are added.');
  await expect(organizer.dialog).toContainText('Every result stands.');
  await organizer.finishWith('Add');
  await organizer.button('Back').click();
}

async function exportFinalRanking(organizer: Organizer) {
  await organizer.button('More').click();
  await expect(organizer.dialog).toContainText('71 of 71 played');
  await organizer.choose('Export to a spreadsheet');
  const download = organizer.page.waitForEvent('download');
  await organizer.button('Final ranking').click();
  const text = await readFile(await (await download).path(), 'utf8');
  return Papa.parse<Record<string, string>>(text, { header: true }).data;
}

async function readPublicRanking(page: Page, division: string) {
  const ranking = page.getByRole('group', { name: `${division} · Final ranking`, exact: true });
  const showMore = ranking.getByRole('button');
  // A click before hydration has no effect.
  await expect(async () => {
    await showMore.click();
    await expect(showMore).toHaveCount(0, { timeout: 3000 });
  }).toPass({ timeout: 30_000 });
  return ranking.getByRole('listitem').allTextContents();
}

function expectConstraintsToHold(driver: TournamentDriver) {
  const { fixtures } = driver.view;
  const groupFixtures = fixtures.filter(({ group }) => group !== undefined);
  const getStart = ({ time }) => getClockTime(time, driver.tournament.timeZone);
  const courtCounts = [...groupBy(groupFixtures, getTableKey).values()].map(
    (members) => new Set(members.map(({ court }) => court)).size,
  );
  const pairStarts = filterFixtures(fixtures, { teamId: driver.team(UNAVAILABLE_PAIR).id }).map(
    getStart,
  );

  expect(driver.clashes).toEqual([]);
  expect(courtCounts, 'courts of each group').toEqual([1, 1, 1, 1, 1, 1, 1]);
  expect(
    groupFixtures.filter(({ duty }) => !duty),
    'matches without duty',
  ).toEqual([]);
  expect(
    fixtures.map(getStart).filter((start) => start > '11:30' && start < '13:00'),
    'starts that overlap the break',
  ).toEqual([]);
  expect(
    pairStarts.filter((start) => start < '10:00'),
    'starts of the unavailable pair',
  ).toEqual([]);
}

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  test(`two divisions share four courts for a weekend, on a ${size}`, async ({ page, account }) => {
    test.slow();
    const { api } = account;
    await page.setViewportSize(viewport);
    await signIn(page, account.login);
    const organizer = new Organizer(page);

    await enterDetails(organizer);
    await enterTeams(organizer);
    await chooseGoldAndSilver(organizer, 38);
    await chooseGoldAndSilver(organizer, 28);
    await organizer.generate();
    const id = await organizer.openDashboard();
    const planned = await downloadTournament(api);
    expectConstraintsToHold(planned);

    await uploadWinsBySeed(api, planned, planned.view.fixtures.slice(0, 8), '21-15');
    await addLateEntry(organizer);
    const extended = await downloadTournament(
      api,
      ({ tournament }) => listTeams(tournament).length === 29,
    );
    expectConstraintsToHold(extended);

    const listReadyFixtures = () => extended.view.fixtures.filter(({ state }) => state === 'ready');
    while (listReadyFixtures().length > 0) {
      await uploadWinsBySeed(api, extended, listReadyFixtures(), '21-15');
    }
    const csvRows = await exportFinalRanking(organizer);
    await page.goto(`/t/${await publish(api, `/tournaments/${id}`)}`);

    for (const { division, places, winners } of EXPECTED_RANKINGS) {
      const lines = await readPublicRanking(page, division);
      const csvLines = csvRows
        .filter((row) => row.Division === division)
        .map((row) => `${row.Place} ${row.Team}`);
      expect(lines.map((line) => parseInt(line))).toEqual(places);
      expect(lines).toEqual(expect.arrayContaining(winners));
      expect(csvLines).toEqual(lines);
    }
  });
}
