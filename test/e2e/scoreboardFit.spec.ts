import { settle } from '@/scripts/screenshots/visit';
import { startHeatOf } from '@/test/support/heats';
import { setupFor, Table } from '@/test/support/table';
import { resumeAt } from './support/storedMatches';
import { expect, expectAccessible, test } from './support/test';

const LONG_NAME = 'Volleyballgemeinschaft Wolfratshausen-Oberschleißheim Zweite';
const SCREENS = [
  [320, 568],
  [360, 740],
  [390, 844],
  [820, 1180],
].flatMap(([short, long]) => [
  { width: short, height: long },
  { width: long, height: short },
]);

function withLongNames(preset) {
  const payload = setupFor(preset, { rosterSize: 8 });
  for (const team of Object.values(payload.teams)) {
    for (const named of [team, ...team.players]) named.name = LONG_NAME;
  }
  return new Table().press({ type: 'matchStart', payload });
}

const MOMENTS = {
  'a timeout at match point': withLongNames('indoor')
    .winSets('ABAB')
    .nextSet()
    .playTo(14, 12)
    .timeout('B'),
  'an interval': withLongNames('indoor').winSets('A'),
  'a side switch on snow': withLongNames('snow').playTo(4, 3),
  'a heat of five': startHeatOf(Array(5).fill(LONG_NAME)).play('AAB'),
};

/** Whatever scrolls, and every part that is off the screen, too small to tap, or under another. */
function faultsIn(board) {
  const faults = [];
  const { scrollWidth, scrollHeight } = document.scrollingElement;
  if (Math.max(scrollWidth, board.scrollWidth) > innerWidth) faults.push('scrolls sideways');
  if (Math.max(scrollHeight, board.scrollHeight) > innerHeight) faults.push('scrolls');
  const parts = [
    ...board.querySelectorAll('button, [role=table], [role=group]:not(:has(button))'),
  ].map((part) => ({
    name: part.ariaLabel ?? part.textContent,
    box: part.getBoundingClientRect(),
  }));
  for (const { name, box } of parts) {
    if (box.left < 0 || box.top < 0) faults.push(`off the screen: ${name}`);
    if (Math.min(box.width, box.height) < 47.5) faults.push(`too small: ${name}`);
    const overlaps = ({ box: other }) =>
      other !== box &&
      Math.min(box.right, other.right) - Math.max(box.left, other.left) > 0.5 &&
      Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top) > 0.5;
    if (parts.some(overlaps)) faults.push(`overlaps: ${name}`);
  }
  return faults;
}

for (const [moment, { log }] of Object.entries(MOMENTS)) {
  test(`${moment} fits every screen, and is accessible in both themes`, async ({ page }) => {
    await resumeAt(page, log);
    await expect(page.getByRole('button', { name: /^Undo/ })).toBeVisible();
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      await expectAccessible(page);
    }
    for (const screen of SCREENS) {
      await page.setViewportSize(screen);
      const message = `at ${screen.width} by ${screen.height}`;
      await expect.poll(() => page.getByRole('main').evaluate(faultsIn), { message }).toEqual([]);
    }
  });
}

test('a turn of the phone leaves an open sheet open', async ({ page }) => {
  await resumeAt(page, withLongNames('beach').log);
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.setViewportSize({ width: 844, height: 390 });
  await settle(page);
  await expect(page.getByRole('dialog', { name: 'Publish' })).toBeVisible();
});
