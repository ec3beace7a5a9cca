import { countRenders, installRenderRecorder } from '@/scripts/bench/renderCount';
import { start } from '@/test/support/table';
import { boardAt } from './support/boards';
import { expect, test } from './support/test';

const CASES = [
  { point: 'a side-out', winners: 'BABABABA', maxRenderCount: 60 },
  { point: 'a point that keeps the serve', winners: 'AAAAAAAA', maxRenderCount: 25 },
];

for (const { point, winners, maxRenderCount } of CASES) {
  test(`${point} renders at most ${maxRenderCount} components`, async ({ page }) => {
    await installRenderRecorder(page);
    const board = await boardAt(page, start().play('ABABABA'));
    await board.expectScore(4, 3);

    const renderCounts = [];
    for (const winner of winners)
      renderCounts.push(await countRenders(page, () => board.play(winner)));

    // The header's clock or a screen that is still loading can add renders to any one point.
    const renderCount = Math.min(...renderCounts);
    expect(renderCount).toBeGreaterThan(0);
    expect(renderCount).toBeLessThanOrEqual(maxRenderCount);
  });
}
