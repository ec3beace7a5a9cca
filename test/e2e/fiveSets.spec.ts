import { Scoreboard } from './support/scoreboard';
import { Lineup, pickTeam, reportPreview, startSet } from './support/setup';
import { button, createTeam, openTab } from './support/shell';
import { expect, test } from './support/test';

const TEAMS = { A: 'Harbour City', B: 'Northside' };
const ROSTERS = {
  A: ['0 Ana', '2 Bea', '3 Cleo (L)', '4 Dina', '5 Eva', '7 Fay', '9 Gia', '11 Hana', '14 Ida'],
  B: ['1 Jo (L)', '4 Kim (C)', '5 Lea', '6 Mia', '8 Noa', '10 Ola', '12 Pia', '15 Rae'],
};

/** Rallies that leave the loser this many points, and the winner that many. */
const rallies = (winner: string, won: number, loser: string, lost: number) =>
  (loser + winner).repeat(lost) + winner.repeat(won - lost);

test('two rosters are entered, and five sets are scored through to the report', async ({
  page,
}) => {
  test.setTimeout(480_000);
  const board = new Scoreboard(page, TEAMS);
  const lineup = new Lineup(page);

  await test.step('setup, with a libero as captain', async () => {
    await page.goto('/app');
    await createTeam(page, TEAMS.A, ROSTERS.A.join('\n'));
    await createTeam(page, TEAMS.B, ROSTERS.B.join('\n'));
    await openTab(page, 'Home');
    await button(page, 'New match').click();
    await pickTeam(page, 'A', TEAMS.A);
    await pickTeam(page, 'B', TEAMS.B);
    await expect(button(page, 'Captain: No. 4 Kim')).toBeVisible();
    await button(page, 'Captain: Choose').click();
    await page.getByRole('radio', { name: 'No. 3 Cleo' }).click();
    await page.getByLabel('Court').fill('Centre court');
    await page.getByLabel('Referee').fill('Maria Rossi');
    await button(page, 'Lineups and toss').click();
    await lineup.fill([7, 4, 14, 11, 2, 0]);
    await lineup.showTeam(TEAMS.B);
    await lineup.fill([12, 8, 5, 10, 6, 4]);
    await startSet(page, 1);
  });

  await test.step('set 1, with a timeout, a substitution and an Undo across its end', async () => {
    await board.expectServer('A', 7);
    await board.play('AAAB');
    await board.timeout('A');
    await board.substitute('B', 15, 5);
    await board.play(rallies('A', 22, 'B', 3));
    await expect(board.setSummary).toBeVisible();
    await board.undo();
    await board.expectScore(24, 4);
    await expect(board.onCourt('B', 15)).toBeVisible();
    await board.play('BA');
  });

  await test.step('set 2, from a rotated lineup', async () => {
    await button(page, 'Lineup').click();
    await button(page, 'Clear').click();
    await button(page, 'Same as set 1').click();
    await button(page, 'Rotate').click();
    await startSet(page, 2);
    await board.expectRotation('A', [4, 14, 11, 2, 0, 7]);
    await board.expectServer('B', 12);
    await board.play(rallies('B', 25, 'A', 3));
  });

  await test.step('set 3, with a reload', async () => {
    await board.startSet(3);
    await board.play('ABB');
    await board.substitute('A', 9, 0);
    await expect(board.onCourt('A', 9)).toBeVisible();
    await page.reload();
    await board.expectScore(1, 2);
    await board.expectServer('B', 8);
    await board.expectRotation('A', [4, 14, 11, 2, 9, 7]);
    await board.play('A'.repeat(24));
  });

  await test.step('set 4, then set 5 after a new toss', async () => {
    await board.startSet(4);
    await board.play(rallies('B', 25, 'A', 1));
    await board.startSet(5);
    await board.play('AB'.repeat(14));
    await board.timeout('B');
    await board.play('AA');
  });

  await expect(page.getByRole('group', { name: 'Final score' })).toContainText(
    /Harbour City\s+25\s+3\s+25\s+1\s+16\s+3/,
    { useInnerText: true },
  );
  await button(page, 'Generate PDF').click();
  const report = reportPreview(page);
  for (const name of [
    'Northside 5 25 2 25 14 2',
    'A 7 4 14 11 2 0 3 3–1 —',
    'B 12 8 5 10 6 4 1 — 15 for 5 (3–1)',
    'B 12 8 5 10 6 4 1 14–14 —',
  ]) {
    await expect(report.getByRole('row', { name })).toBeVisible();
  }
  await expect(report).toContainText(
    /Centre court.*Maria Rossi.*Captain, Harbour City\s*No\. 3 Cleo/s,
  );
});
