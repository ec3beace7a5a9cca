import { Scoreboard } from './support/scoreboard';
import { Lineup, pickTeam, startSet } from './support/setup';
import { button, createTeam } from './support/shell';
import { expect, expectAccessible, test } from './support/test';

test('a lineup is dragged, tapped and rotated into place', async ({ page }) => {
  await page.goto('/app/match/new');
  await button(page, 'Lineups and toss').click();
  const lineup = new Lineup(page);
  await lineup.expectPositions([1, 2, 3, 4, 5, 6]);
  await expectAccessible(page);

  await lineup.drag(lineup.onBench(9), lineup.position('IV'), { steps: 2 });
  await lineup.expectPositions([1, 2, 3, 9, 5, 6]);
  await lineup.drag(lineup.position('I'), lineup.position('III'));
  await lineup.expectPositions([3, 2, 1, 9, 5, 6]);
  await lineup.drag(lineup.position('VI'), lineup.onBench(7));
  await lineup.position('II').tap();
  await lineup.expectPositions([3, null, 1, 9, 5, null]);

  await button(page, 'Continue to the toss').click({ force: true });
  await expect(page.getByText('Team A: Fill every position first.')).toBeVisible();

  await lineup.position('VI').tap();
  await lineup.fill([12, 4]);
  await button(page, 'Rotate').click();
  await lineup.expectPositions([4, 1, 9, 5, 12, 3]);
  await button(page, 'Add a libero').click();
  await page.getByRole('radio', { name: 'No. 11' }).click();
  await expect(button(page, 'L11 · Remove libero No. 11')).toBeVisible();
  await expect(lineup.onBench(11)).toBeHidden();

  await startSet(page, 1);
  await new Scoreboard(page).expectRotation('A', [4, 1, 9, 5, 12, 3]);
});

test('a beach pair declares its service order, and the toss sets server and sides', async ({
  page,
}) => {
  const choose = (group: string, name: string) =>
    page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();
  await page.goto('/app/match/new');
  await choose('Discipline', 'Beach');
  await button(page, 'Lineups and toss').click();
  await new Lineup(page).showTeam('Team B');
  await button(page, 'Change order').click();
  await expect(button(page, 'Server 1: No. 2')).toBeVisible();

  await button(page, 'Continue to the toss').click();
  await choose('First serve', 'Team B');
  await choose('On your left', 'Team B');
  await expectAccessible(page);
  await button(page, 'Start set 1').click();

  const board = new Scoreboard(page);
  await board.expectServer('B', 2);
  expect((await board.half('B').boundingBox()).x).toBeLessThan(
    (await board.half('A').boundingBox()).x,
  );
});

test('any of forty players can be picked on a small phone, No. 0 too', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/app');
  await createTeam(
    page,
    'Crowd',
    Array.from({ length: 40 }, (_, shirt) => `${shirt} Kim`).join('\n'),
  );
  await page.goto('/app/match/new');
  await pickTeam(page, 'A', 'Crowd');
  await button(page, 'Lineups and toss').click();

  const lineup = new Lineup(page);
  await lineup.expectPositions([]);
  await lineup.fill([0, 39, 20, 7, 38, 1]);
  await startSet(page, 1);
  await new Scoreboard(page, { A: 'Crowd', B: 'Team B' }).expectServer('A', 0);
});
