import { signIn } from './support/account';
import { expect, expectAccessible, test } from './support/test';
import { KNOCKOUT, Organizer } from './support/tournament';

let organizer: Organizer;

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account.login);
  organizer = new Organizer(page);
});

const getTeamRow = (name: string) => organizer.button(new RegExp(`^\\d+ ${name}`));

async function chooseTeamAction(name: string, action: string) {
  await getTeamRow(name).click();
  await organizer.choose(action);
}

async function confirmChange(expectedText: string, buttonName: string) {
  await expect(organizer.dialog).toContainText(expectedText, { ignoreCase: true });
  await organizer.finishWith(buttonName);
}

async function expectGroup(name: string, expected: 'A' | 'B') {
  async function getGroup() {
    const row = await getTeamRow(name).boundingBox();
    const heading = await organizer.page.getByRole('heading', { name: 'Group B' }).boundingBox();
    return row && heading && (row.y < heading.y ? 'A' : 'B');
  }
  await expect.poll(getGroup).toBe(expected);
}

// Group A has Dunes, Sandpipers, Lighthouse and Seagulls, and match 1 is theirs.
test.describe('after the first result in two groups of four', () => {
  test.beforeEach(async () => {
    await organizer.create({ format: 'Groups', teams: 8 });
    await organizer.typeResult(1);
    await organizer.fromMenu('Teams and late entries');
  });

  test('a late entry joins the chosen group, and only its matches are added', async ({ page }) => {
    await organizer.button('Add a late entry').click();
    await organizer.field('New team').fill('Latecomers');
    await organizer.select('Group', 'Group B');
    await expectAccessible(page);
    await organizer.choose('Continue');
    await expect(organizer.dialog).toContainText('Every result stands.');
    await confirmChange('4 matches are added.', 'Add');
    await expectGroup('Latecomers', 'B');
  });

  test('two teams that have not played swap groups', async () => {
    await chooseTeamAction('Lighthouse', 'Swap with another team');
    await organizer.radio('Breakers Group B').click();
    await confirmChange('6 matches get other teams.', 'Save');
    await expectGroup('Lighthouse', 'B');
    await expectGroup('Breakers', 'A');
  });

  test('a team that has not played moves to the other group', async () => {
    await chooseTeamAction('Breakers', 'Move to another group');
    await organizer.radio(/^Group A/).click();
    await expect(organizer.dialog).toContainText('3 matches get other teams.');
    await confirmChange('1 match is added.', 'Save');
    await expectGroup('Breakers', 'A');
  });

  test('a team that has played cannot be swapped, moved or replaced', async () => {
    await getTeamRow('Dunes').click();
    for (const action of ['Swap with another team', 'Move to another group', 'Replace the team']) {
      await expect(organizer.button(action)).toBeDisabled();
    }
  });

  test('a new name shows in a played match', async () => {
    await chooseTeamAction('Dunes', 'Rename');
    await organizer.field('Team name').fill('Sand Dunes');
    await organizer.finishWith('Save');
    await organizer.button('Back').click();
    await expect(await organizer.reveal(1)).toContainText('Sand Dunes');
  });

  test('a replacement takes the matches of a team', async () => {
    await chooseTeamAction('Breakers', 'Replace the team');
    await organizer.field('New team').fill('Latecomers');
    await organizer.choose('Continue');
    await confirmChange('3 matches get other teams.', 'Save');
    await expect(organizer.button('2 Latecomers')).toBeVisible();
  });

  test('a withdrawal gives walkovers until it is taken back', async () => {
    await chooseTeamAction('Breakers', 'Withdraw');
    await confirmChange('3 matches are won by default.', 'Withdraw');
    await chooseTeamAction('Breakers Withdrawn', 'Take back the withdrawal');
    await confirmChange('3 matches are added.', 'Take back');
    await expect(organizer.button('2 Breakers')).toBeVisible();
  });
});

test('withdrawing a team offers to end its live match', async ({ page }) => {
  const id = await organizer.create(KNOCKOUT);
  const scoreboard = await organizer.start(1, { A: 'Dunes', B: 'Sandpipers' });
  await scoreboard.play('AAB');
  await page.goto(`/app/tournament/${id}`);
  await organizer.fromMenu('Teams and late entries');
  await chooseTeamAction('Dunes', 'Withdraw');
  await expect(organizer.dialog).toContainText('Withdraw Dunes?', { ignoreCase: true });
  await organizer.choose('Withdraw');
  await confirmChange('End match 1 now?', 'End its match');

  await organizer.button('Back').click();
  await expect(await organizer.reveal(1)).toContainText('2–21, 0–21');
  await expect(await organizer.reveal(3)).toContainText('Sandpipers');
});

test('deducted points reorder the table, which gives the reason', async ({ page }) => {
  await organizer.fillDetails();
  await organizer.setRankingRule('League');
  await organizer.fillDraw({ format: 'Round-robin', teams: 4 });
  await organizer.generate();
  await organizer.openDashboard();
  await organizer.typeResult(1);

  await organizer.fromMenu('Teams and late entries');
  await chooseTeamAction('Dunes', 'Deduct points');
  await organizer.field('Match points').fill('4');
  await organizer.field('Reason').fill('Ineligible player');
  await organizer.choose('Continue');
  await confirmChange('The order of 1 table changes.', 'Save');
  await organizer.button('Back').click();
  await organizer.tab('Standings');
  await expect(page.getByText('Ineligible player')).toBeVisible();
});
