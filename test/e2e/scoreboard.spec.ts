import { start } from '@/test/support/table';
import { boardAt, quickBoard } from './support/boards';
import { runWithPausedClock } from './support/clock';
import { Scoreboard } from './support/scoreboard';
import { expect, test } from './support/test';

async function centreOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

test('acceptance 1: three points in a quick match show 3–0, newest on top of the history', async ({
  page,
}) => {
  const board = await quickBoard(page);
  await board.play('AAA');
  await board.expectScore(3, 0);
  await expect(board.half('A').getByText('3', { exact: true })).toBeVisible();

  const points = (await board.openHistory()).getByRole('button', { name: /^\d+–\d+ Point/ });
  await expect(points).toHaveText([/^3–0/, /^2–0/, /^1–0/]);
  await points.first().click({ trial: true });
  const tops = await points.evaluateAll((lines) =>
    lines.map((line) => line.getBoundingClientRect().top),
  );
  expect(tops).toEqual([...new Set(tops)].sort((a, b) => a - b));
});

test('acceptance 2: a point for the receivers gives them the serve and rotates them', async ({
  page,
}) => {
  const board = await quickBoard(page);
  await board.play('B'.repeat(8) + 'A'.repeat(10));
  await board.expectScore(10, 8);
  await board.expectServer('A', 2);
  await board.expectRotation('B', [2, 3, 4, 5, 6, 1]);

  await board.play('B');
  await board.expectScore(10, 9);
  await board.expectServer('B', 3);
  await board.expectRotation('B', [3, 4, 5, 6, 1, 2]);
  await board.expectRotation('A', [2, 3, 4, 5, 6, 1]);
});

test('acceptance 3: five undos after six actions leave the first, and Undo is disabled', async ({
  page,
}) => {
  const board = await quickBoard(page);
  await board.play('AB');
  await board.timeout('A');
  await board.substitute('B', 7, 4);
  await board.play('AB');
  await expect(board.undoButton).toHaveAccessibleName('Undo (5): Point, Team B');

  await board.undo(5);
  await board.expectScore(1, 0);
  await board.expectServer('A', 1);
  await board.expectRotation('B', [1, 2, 3, 4, 5, 6]);
  await expect(board.timeoutButton('A')).toContainText('0 of 2');
  await expect(board.subButton('B')).toContainText('0 of 6');
  await expect(board.undoButton).toBeDisabled();
});

test('acceptance 4: a relaunch at the root reopens the match as it stood', async ({
  page,
  context,
}) => {
  const before = await quickBoard(page);
  await before.play('AB');
  await before.substitute('B', 9, 5);
  await expect(before.onCourt('B', 9)).toBeVisible();
  await page.close();

  const board = new Scoreboard(await context.newPage());
  await board.page.goto('/app');
  await board.expectScore(1, 1);
  await board.expectServer('B', 2);
  await board.expectRotation('B', [2, 3, 4, 9, 6, 1]);
  await board.button(/^Back$/).click();
  await expect(board.button('Quick match')).toBeVisible();
});

test('acceptance 5: the seventh point on the beach prompts a side switch', async ({ page }) => {
  const board = await quickBoard(page, 'Beach');
  await board.play('AAAABB');
  await expect(board.statusLine).not.toContainText('Switch sides');

  await board.play('A');
  await board.expectScore(5, 2);
  await expect(board.statusLine).toContainText('Switch sides');

  await board.play('B');
  await expect(board.statusLine).toContainText('3–5');
});

test('acceptance 6: a third timeout is disabled, says why, and adds no event', async ({ page }) => {
  const board = await quickBoard(page);
  await board.timeout('A');
  await board.timeout('A');
  await expect(board.timeoutButton('A')).toBeDisabled();

  await board.timeoutButton('A').hover();
  await board.timeoutButton('A').click({ force: true });
  await expect(page.getByText('No timeouts are left in this set.')).toBeVisible();
  await expect(board.undoButton).toHaveAccessibleName('Undo (2): Timeout, Team A');
});

test('after sides change, the left-hand Timeout goes to the team now on the left', async ({
  page,
}) => {
  const board = await quickBoard(page);
  const partsOf = (team) => [
    board.half(team),
    board.court(team),
    board.subButton(team),
    board.timeoutButton(team),
  ];
  await board.half('A').click({ trial: true });
  const onTheLeft = await Promise.all(partsOf('A').map(centreOf));

  await board.button(/^Swap$/).click();
  await expect(board.statusLine).toContainText('Sides swapped');
  expect(await Promise.all(partsOf('B').map(centreOf))).toEqual(onTheLeft);
  await page.touchscreen.tap(...onTheLeft.at(-1));
  await expect(board.timeoutButton('B')).toContainText('1 of 2');
  await expect(board.timeoutButton('A')).toContainText('0 of 2');
});

test('Undo is within reach during a countdown, which follows the clock through a sleep', async ({
  page,
}) => {
  const board = await quickBoard(page);
  await board.play('B');
  const calledAt = Date.now() + 60_000;
  await page.clock.setFixedTime(calledAt);
  await board.timeout('A');
  await expect(page.getByRole('timer')).toHaveText('0:30');
  await page.clock.setFixedTime(calledAt + 22_000);
  await expect(page.getByRole('timer')).toHaveText('0:08');

  await expect(board.undoButton).toContainText('Timeout, Team A');
  await board.undo();
  await expect(page.getByRole('timer')).toBeHidden();
  await board.undo();
  await board.expectScore(0, 0);
});

test('a timeout counts down after the clock is set back an hour', async ({ page }) => {
  const board = await quickBoard(page);
  await board.play('B');
  await page.clock.setSystemTime(Date.now() - 3_600_000);
  await board.timeout('A');
  await expect(page.getByRole('timer')).toHaveText(/0:[12]\d/);
});

test('ten quick taps are ten points, and those after set point land on nothing', async ({
  page,
}) => {
  await page.clock.install();
  const board = await boardAt(page, start().playTo(12, 3));
  await board.half('A').click({ trial: true });
  const finger = await centreOf(board.half('A'));
  const tapTenTimes = async () => {
    for (let tap = 0; tap < 10; tap++) await page.touchscreen.tap(...finger);
  };
  await tapTenTimes();
  await board.expectScore(22, 3);

  await runWithPausedClock(page, tapTenTimes);
  await expect(board.setSummary).toContainText('Set 1 to Harbour City, 25–3');
  await board.undo();
  await board.expectScore(24, 3);
  await expect(board.half('A')).toContainText('SET POINT');
});

test('one tap starts the next set, and Undo goes back across its start', async ({ page }) => {
  await page.clock.install();
  const board = await boardAt(page, start().timeout('B').sub('A', 7, 2).playTo(24, 0));
  await board.play('A');
  await expect(board.setSummary).toContainText('Next to serve: Northside');
  await board.button('Start set 2').click({ trial: true });
  await runWithPausedClock(page, () => board.button('Start set 2').dblclick({ delay: 100 }));
  await board.expectServer('B', 1);
  await board.expectRotation('A', [1, 2, 3, 4, 5, 6]);
  await expect(board.undoButton).toContainText('Set 2 starts');

  await board.undo(2);
  await board.expectScore(24, 0);
  await board.expectRotation('A', [1, 7, 3, 4, 5, 6]);
  await expect(board.timeoutButton('B')).toContainText('1 of 2');
});

test('a new lineup is one step from the set summary', async ({ page }) => {
  const board = await boardAt(page, start().winSets('A'));
  await board.button(/^Lineup$/).click();
  await board.button('Rotate').click();
  await board.button('Start set 2').click();
  await board.expectRotation('A', [2, 3, 4, 5, 6, 1]);
  await board.button(/^Back$/).click();
  await expect(board.button('Quick match')).toBeVisible();
});

test('at two sets all a new toss is asked for', async ({ page }) => {
  const board = await boardAt(page, start().winSets('ABAB'));
  await board.button('Start set 5').click();
  const firstServe = board.sheet('Toss').getByRole('radiogroup', { name: 'First serve' });
  await expect(firstServe.getByRole('radio', { name: 'Harbour City' })).toBeChecked();
  await firstServe.getByRole('radio', { name: 'Northside' }).click();
  await board.confirm('Start set 5');
  await board.expectServer('B', 1);
});

test('match point leads to Results, whose Undo makes the match live again', async ({ page }) => {
  const board = await boardAt(page, start('beachSingleSet').playTo(20, 5));
  await expect(board.half('A')).toContainText('MATCH POINT');
  await board.play('A');
  await expect(page).toHaveURL(/\/result$/);
  await expect(board.half('A')).toBeHidden();
  await board.undo();
  await board.play('B');
  await board.expectScore(20, 6);
});

test('two tabs lose no point and double none', async ({ page, context }) => {
  const first = await quickBoard(page);
  await first.play('AA');
  const second = new Scoreboard(await context.newPage());
  await second.page.goto('/app');
  await second.play('B');
  await expect(first.half('A')).toBeHidden();
  await page.keyboard.press('ArrowLeft');

  await first.button('Use this tab').click();
  await first.expectScore(2, 1);
});

test('a point that cannot be saved is not shown, and the scorer is told', async ({ page }) => {
  const board = await quickBoard(page);
  await board.play('A');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {}
    }
  });
  await board.half('B').click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await board.expectScore(1, 0);

  await page.evaluate(() => localStorage.removeItem('filler'));
  await board.play('B');
  await board.expectScore(1, 1);
});

test('the keyboard scores, but not under a sheet, and each score is announced', async ({
  page,
}) => {
  const board = await quickBoard(page);
  await board.half('A').click({ trial: true });
  for (const key of ['ArrowLeft', 'ArrowRight', 'ArrowRight', 'z', 'Shift+ArrowRight', 'h']) {
    await page.keyboard.press(key);
  }
  await expect(board.sheet('History')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Escape');

  await board.expectScore(1, 1);
  await expect(board.timeoutButton('B')).toContainText('1 of 2');
  await expect(page.getByRole('status')).toHaveText('Team A 1, Team B 1. No. 2 serves, Team B');
});

test('the screen is kept awake, again after the tab was hidden, and let go on leaving', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.locks = [];
    navigator.wakeLock.request = async () => {
      window.locks.push('taken');
      return { release: () => window.locks.push('released') };
    };
  });
  const board = await quickBoard(page);
  await board.play('A');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await board.button(/^Back$/).click();
  await expect
    .poll(() => page.evaluate(() => window.locks))
    .toEqual(['taken', 'taken', 'released']);
});
