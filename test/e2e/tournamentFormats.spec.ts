import { signIn } from './support/account';
import { downloadTournament, uploadWinsBySeed } from './support/serverTournament';
import { expect, test } from './support/test';
import { Organizer } from './support/tournament';

const FORMATS = [
  { format: 'Round-robin', teams: 3, matches: 3, places: [1, 2, 3] },
  { format: 'Groups', teams: 4, matches: 2, places: [1, 2, 3, 4] },
  { format: 'Playoffs', teams: 3, matches: 5, places: [1, 2, 3] },
  { format: 'Single elimination', teams: 4, matches: 3, places: [1, 2, 3, 3] },
  { format: 'Double elimination', teams: 3, matches: 4, places: [1, 2, 3] },
  { format: 'Crossover', teams: 4, matches: 6, places: [1, 2, 3, 4] },
  { format: 'Modified pools', teams: 6, matches: 9, places: [1, 2, 3, 3, 5, 5] },
];

let organizer: Organizer;

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account.login);
  organizer = new Organizer(page);
});

async function typeResults(from, to) {
  for (let number = from; number <= to; number++) await organizer.typeResult(number);
}

async function expectFinished(places) {
  const winner = await organizer.button(/^(Winner|Group winners) /).innerText();
  const ranking = async () => (await organizer.finalRanking()).map((line) => parseInt(line));
  await expect.poll(ranking).toEqual(places);
  const [first] = await organizer.finalRanking();
  expect(winner.toUpperCase()).toContain(first.slice(2).toUpperCase());
}

for (const { format, teams, matches, places } of FORMATS) {
  test(`${format} goes from the editor to a winner`, async ({ page, account: { api } }) => {
    await organizer.fillDetails();
    await organizer.fillDraw({ format, teams });
    await expect(organizer.formatCard(format)).toHaveAccessibleName(
      new RegExp(` ${matches} matches `),
    );
    await organizer.generate();
    await organizer.openDashboard();

    const driver = await downloadTournament(api);
    for (let number = 1; number < matches; number++)
      await uploadWinsBySeed(api, driver, [driver.match(number)], '21-15 21-18');
    await expect(page.getByRole('main')).toContainText(`${matches - 1} of ${matches} played`);
    await organizer.typeResult(matches);
    await expectFinished(places);
  });
}

test('Swiss goes from the editor to a winner, a round at a time', async () => {
  await organizer.fillDetails();
  await organizer.fillDraw({ format: 'Swiss', teams: 4 });
  await organizer.setOption('Rounds', 2);
  await organizer.generate();
  await organizer.openDashboard();
  await typeResults(1, 2);
  await expect(await organizer.reveal(3)).toContainText('To be decided');
  await organizer.button('Pair round 2').click();
  await typeResults(3, 4);
  await expectFinished([1, 2, 3, 4]);
});

test('Custom goes from fixtures made by hand to a winner', async () => {
  await organizer.plan({ format: 'Custom', teams: 3 });
  await organizer.addFixture('Breakers', 'High Tide');
  await organizer.addFixture('Winner of match 1', 'Dunes', { isFinal: true });
  await expect(organizer.button(/^Clashes/)).toHaveCount(0);

  await organizer.fixture(1).click();
  await organizer.button('Change the match').click();
  await organizer.select('First team', 'Loser of match 2');
  await expect(organizer.dialog).toContainText('A match cannot depend on its own result.');
  await organizer.select('First team', 'Breakers');
  await organizer.finishWith('Save');

  await organizer.openDashboard();
  await typeResults(1, 2);
  await expect
    .poll(() => organizer.finalRanking())
    .toEqual(['1 Breakers', '2 Dunes', '3 High Tide']);
});

test('Side-out qualification goes from a heat to a winner', async () => {
  await organizer.create({ format: 'Side-out qualification', teams: 3 });
  await organizer.typeResult(1, '4-9-15');
  await typeResults(2, 3);
  await expect
    .poll(() => organizer.finalRanking())
    .toEqual(['1 High Tide', '2 Breakers', '3 Dunes']);
});
