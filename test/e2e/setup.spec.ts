import { randomUUID } from 'node:crypto';
import { POSITION_NAMES } from '@/core/match/court';
import { accepted } from '@/test/support/api';
import { createBadge, organize } from '@/test/support/tournaments';
import { putRecord } from '@/test/support/uploads';
import { signIn } from './support/account';
import { Scoreboard } from './support/scoreboard';
import { Lineup, pickTeam, reportPreview, startQuickMatch, startSet } from './support/setup';
import { button, stockDevice } from './support/shell';
import { expect, expectAccessible, test } from './support/test';

const savedTeam = ({ id, name, colour }, shirts: Record<string, number>) => ({
  id,
  name,
  colour,
  code: '',
  updatedAt: new Date().toISOString(),
  players: Object.entries(shirts).map(([player, number]) => ({
    id: randomUUID(),
    name: player,
    number,
    role: 'player',
  })),
});

test('a wrong rule is explained beside its field, and an edited one is played', async ({
  page,
}) => {
  await page.goto('/app/match/new');
  await page.getByLabel('Name of team A').fill('  Dunes ');
  await page.getByRole('radio', { name: 'One set' }).click();
  await expectAccessible(page);
  await button(page, /^Edit rules/).click();
  const points = page.getByLabel('Points in a set');
  await points.fill('250');
  await page.getByRole('textbox', { name: 'Timeouts a set' }).fill('two');
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toHaveText(['The highest is 99.', 'Enter a whole number.']);
  await expect(points).toHaveValue('250');
  await expectAccessible(page);

  await points.fill('2');
  await page.getByRole('textbox', { name: 'Timeouts a set' }).fill('0');
  await button(page, 'Done').click();
  await expect(button(page, /^Edit rules: One set to 2, 0 timeouts/)).toBeVisible();
  await button(page, 'Lineups and toss').click();
  await startSet(page, 1);

  const board = new Scoreboard(page, { A: 'Dunes', B: 'Team B' });
  await expect(board.timeoutButton('A')).toBeDisabled();
  await board.play('AA');
  await expect(page).toHaveURL(/\/result$/);
});

test('what was typed survives a look at the lineups, and is not dropped without a question', async ({
  page,
}) => {
  await page.goto('/app');
  await button(page, 'New match').click();
  await page.getByLabel('Referee').fill('Maria Rossi');
  await button(page, 'Lineups and toss').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Referee')).toHaveValue('Maria Rossi');
});

test('a shirt number worn twice stops the match until it is mended', async ({ page }) => {
  await page.goto('/app');
  await stockDevice(page, [], [savedTeam(createBadge('Dunes'), { Ana: 7, Bea: 7 })]);
  await button(page, 'New match').click();
  await pickTeam(page, 'A', 'Dunes');
  await expect(page.getByText('cannot both wear No. 7')).toBeVisible();
  await expect(button(page, 'Lineups and toss')).toBeDisabled();

  await button(page, 'Shirt numbers').click();
  await page.getByLabel('Bea', { exact: true }).fill('8');
  await button(page, 'Done').click();
  await button(page, /^Team B: /).click();
  await expect(page.getByRole('radio', { name: 'Dunes' })).toBeDisabled();
  await button(page, 'Close').click();
  await button(page, 'Lineups and toss').click();
  await expect(button(page, 'Position II: No. 8 Bea')).toBeVisible();
});

test('a duplicate shirt error clears when the other player is renumbered', async ({ page }) => {
  await page.goto('/app');
  await stockDevice(page, [], [savedTeam(createBadge('Dunes'), { Ana: 7, Bea: 7 })]);
  await button(page, 'New match').click();
  await pickTeam(page, 'A', 'Dunes');
  await button(page, 'Shirt numbers').click();
  await button(page, 'Done').click();
  const duplicateField = page.getByLabel('Bea', { exact: true });
  await expect(duplicateField).toHaveAttribute('aria-invalid', 'true');

  await page.getByLabel('Ana', { exact: true }).fill('8');
  await expect(duplicateField).toHaveAttribute('aria-invalid', 'false');
});

test('a fixture comes prefilled and starts with one tap, unless its teams are unknown', async ({
  page,
  account,
}) => {
  const desk = organize('singleElim', 4);
  const setupOf = (number: number) =>
    `/app/match/new?tournament=${desk.tournament.id}&fixture=${desk.match(number).id}`;
  const shirts = { Ana: 7, Bea: 9, Cai: 10, Dia: 11, Eva: 12, Fay: 13 };
  await accepted(putRecord(account.api, 'teams', savedTeam(desk.team('T1'), shirts)));
  await accepted(putRecord(account.api, 'tournaments', desk.tournament));
  await signIn(page, account.login);

  await page.goto(setupOf(3));
  await expect(page.getByText(/match 1/)).toBeVisible();
  await expect(button(page, 'Start')).toBeHidden();

  await page.goto(setupOf(1));
  await expect(page.getByLabel('Court')).toHaveValue('Court 1');
  await page.getByLabel('Referee').fill('Maria Rossi');
  await button(page, 'Start').click();
  await expect(page).toHaveURL(`/app/match/${desk.match(1).matchId}`);
  await expect(page.getByText('Ana serves')).toBeVisible();

  await page.goto(`${page.url()}/report`);
  await page.getByRole('tab', { name: 'Match report' }).click();
  await expect(reportPreview(page)).toContainText('Harbour Open · Match 1 · Semi-final');
  await expect(reportPreview(page)).toContainText('Maria Rossi');
});

test('a saved team of five plays short-handed until a latecomer fills the gap', async ({
  page,
}) => {
  await page.goto('/app');
  await stockDevice(
    page,
    [],
    [savedTeam(createBadge('Dunes'), { Ana: 3, Bea: 5, Cai: 7, Dia: 9, Eva: 11 })],
  );
  await button(page, 'New match').click();
  await pickTeam(page, 'A', 'Dunes');
  await button(page, 'Play short-handed').click();
  await button(page, 'Lineups and toss').click();
  await new Lineup(page).expectPositions([3, 5, 7, 9, 11, null]);
  await startSet(page, 1);

  const board = new Scoreboard(page, { A: 'Dunes', B: 'Team B' });
  await button(page, 'Position VI: Empty').click();
  await page.getByLabel('Comes on').fill('21');
  await board.confirm('Bring on');
  await board.expectRotation('A', [3, 5, 7, 9, 11, 21]);
});

test('a team without a roster plays and substitutes with typed shirt numbers', async ({ page }) => {
  await page.goto('/app/match/new');
  await button(page, 'Lineups and toss').click();
  await button(page, 'Type shirt numbers').click();
  for (const [index, number] of ['14', '3', '22', '8', '17', '99'].entries()) {
    const field = page.getByRole('textbox', {
      name: `Position ${POSITION_NAMES[index]}`,
      exact: true,
    });
    await expect(field).toBeFocused();
    await page.keyboard.type(`${number}\n`);
  }
  await expect(new Lineup(page).onBench(1)).toBeHidden();
  await startSet(page, 1);

  const board = new Scoreboard(page);
  await board.subButton('A').click();
  await board.choice('Goes off', 22).click();
  await page.getByLabel('Comes on').fill('31');
  await board.confirm('Substitute');
  await board.expectRotation('A', [14, 3, 31, 8, 17, 99]);
});

test('a number field keeps a digit that is typed just after it gets the focus', async ({
  page,
}) => {
  await page.goto('/app/match/new');
  await button(page, 'Lineups and toss').click();
  await button(page, 'Type shirt numbers').click();
  await expect(page.getByRole('textbox', { name: 'Position I', exact: true })).toBeFocused();
  const field = page.getByRole('textbox', { name: 'Position III' });

  // In one task, so that the digit arrives before any timer that the focus starts.
  await field.evaluate((input) => {
    input.focus();
    document.execCommand('insertText', false, '2');
    return new Promise((resolve) => setTimeout(resolve));
  });
  await page.keyboard.type('7');

  await expect(field).toHaveValue('27');
});

test('Quick match offers the last rules after a restart, and they can change in play', async ({
  page,
}) => {
  await page.goto('/app');
  await startQuickMatch(page, 'Beach');
  await button(page, 'Back').click();
  await expect(button(page, 'New match')).toBeVisible();
  await page.reload();
  await startQuickMatch(page);

  const board = new Scoreboard(page);
  await board.fromMenu('Sets and points');
  await expect(page.getByLabel('Points in a set')).toHaveValue('21');
  await page.getByLabel('Sets to win').fill('1');
  await page.getByLabel('Points in a set').fill('3');
  await board.confirm('Save');
  await board.play('AAA');
  await expect(page).toHaveURL(/\/result$/);
});
