import { TOUCH } from '@/constants/layout';
import { translatorFor } from '@/lib/i18n/catalogues';
import { NAMES } from '@/scripts/screenshots/names';
import { EMPTY_VISITS, VISITS } from '@/scripts/screenshots/scenes';
import { scenesOf, settle } from '@/scripts/screenshots/visit';
import { createWorld } from '@/scripts/screenshots/world';
import { quickBoard } from './support/boards';
import { expect, expectAccessible, test as base } from './support/test';

const CONTROLS =
  'a, button, input, select, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';

const test = base.extend({
  world: [
    // Playwright insists on a pattern here, even when nothing is needed.
    async ({ browser: _ }, provide, { project }) =>
      provide(await createWorld(project.use.baseURL, NAMES.ordinary)),
    { scope: 'worker', timeout: 120_000 },
  ],
});

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const smallTargets = (page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(({ outerHTML }) => outerHTML),
      TOUCH,
    );

for (const [data, visits] of Object.entries({ empty: EMPTY_VISITS, 'in use': VISITS })) {
  for (const visit of visits) {
    test(`accessible in both themes, ${data}: ${Object.keys(visit.scenes).join(', ')}`, async ({
      page,
      world,
      browserErrors,
    }) => {
      test.slow(Object.keys(visit.scenes).length > 6, 'Each scene is audited in two themes.');
      // A revoked pass and an unpublished link are among them.
      if (data === 'empty') browserErrors.allowStatus(401, 404);
      for await (const scene of scenesOf(visit, { page, world, t: translatorFor('en') })) {
        expect(await smallTargets(page), `targets too small in ${scene}`).toEqual([]);
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await settle(page);
          await test.step(`${scene}, ${colorScheme}`, () => expectAccessible(page));
        }
      }
    });
  }
}

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a new score ${moves ? 'pops' : 'stays still when motion is reduced'}`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    const board = await quickBoard(page);
    await board.play('A');
    const isAnimated = (half) =>
      [...half.querySelectorAll('*')].some(
        (part) => getComputedStyle(part).animationName !== 'none',
      );
    await expect.poll(() => board.half('A').evaluate(isAnimated)).toBe(moves);
  });
}
