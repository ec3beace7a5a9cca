import { countRenders, installRenderRecorder } from '@/scripts/bench/renderCount';
import { start } from '@/test/support/table';
import { boardAt } from './support/boards';
import { expect, test } from './support/test';

const CASES = [
  { point: 'a side-out', winner: 'B', maxRenderCount: 60 },
  { point: 'a point that keeps the serve', winner: 'A', maxRenderCount: 25 },
];

for (const { point, winner, maxRenderCount } of CASES) {
  test(`${point} renders at most ${maxRenderCount} components`, async ({ page }) => {
    await installRenderRecorder(page);
    const board = await boardAt(page, start().play('ABABABA'));
    await board.expectScore(4, 3);

    // The header's clock or a screen that is still loading can add renders to any one point.
    await expect(async () => {
      const renderCount = await countRenders(page, () => board.play(winner));
      await board.undo();
      await board.expectScore(4, 3);
      expect(renderCount).toBeGreaterThan(0);
      expect(renderCount).toBeLessThanOrEqual(maxRenderCount);
    }).toPass({ timeout: 30_000 });
  });
}
