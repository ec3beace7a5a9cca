import type { Page } from '@playwright/test';
import type { TextKey, Translate } from '@/lib/i18n/translate';
import { fillStorage } from '@/test/e2e/support/storedMatches';
import { newTeam } from '@/test/support/device';
import type { World } from './world';

type Stage = { page: Page; t: Translate; world: World };

/** A text's key stands for a tap on the control of that name. */
type Step = TextKey | ((stage: Stage) => Promise<unknown>);

/** One page load. Each scene is reached by its steps from the scene before. */
export interface Visit {
  by: keyof World['storage'];
  to: (world: World) => string;
  scenes: Record<string, Step[]>;
}

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;

/** Taps the first control whose name holds this text, but rather one that is named just so. */
export const tapNamed = (nameOf: (stage: Stage) => string) => async (stage: Stage) => {
  const { page } = stage;
  const layer = page.locator('body').or(page.getByRole('dialog')).last();
  const controls = (exact: boolean) =>
    CONTROLS.map((role) => layer.getByRole(role, { name: nameOf(stage), exact })).reduce((a, b) =>
      a.or(b),
    );
  await controls((await controls(true).count()) > 0)
    .first()
    .click();
};

export const tap = (...text: Parameters<Translate>) => tapNamed(({ t }) => t(...text));

export const type =
  (label: TextKey, textOf: (stage: Stage) => string): Step =>
  (stage) =>
    stage.page.getByRole('textbox', { name: stage.t(label), exact: true }).fill(textOf(stage));

/** Scrolls every list down by its height, because a virtualized list renders only what is in view. */
export const scrollDown: Step = ({ page }) =>
  page.locator('[role=main] *').evaluateAll((elements) => {
    const scrollers = elements.filter((element) => getComputedStyle(element).overflowY === 'auto');
    for (const scroller of scrollers) scroller.scrollTop += scroller.clientHeight;
  });

/** Reloads with what only another device can cause: a dropped command, and a deleted account. */
export const storeSyncNotices: Step = async ({ page, world }) => {
  const team = newTeam(world.names.teams[0]?.name, []);
  const player = { id: team.id, number: 7, name: world.names.referee };
  const command = { type: 'editPlayer', player, changes: [] };
  const dropped = [{ number: 1, command, violation: 'playerRemoved' }];
  const serialize = (data: object) => JSON.stringify({ format: 2, data });
  await fillStorage(page, {
    [`guest/team/${team.id}`]: serialize({ base: team, version: 1, dropped }),
    'device/accountDeleted': serialize({ keptMatchCount: 2 }),
  });
  await page.goto('/app');
};

export const openSecondTab: Step = async ({ page, t }) => {
  const second = await page.context().newPage();
  await second.goto('/app');
  await page.getByText(t('takenOver.title')).waitFor();
  await second.close();
};

export const emulateIosSafari: Step = async ({ page }) => {
  const initScript = await page.addInitScript(
    'Object.defineProperties(navigator, { standalone: { value: false }, maxTouchPoints: { value: 5 } })',
  );
  await page.reload();
  await initScript.dispose();
};

/** Resolves once nothing is loading and the page has stopped changing. */
export async function settle(page: Page) {
  const spinners = page.locator('#root:empty, [role=progressbar]:not([aria-valuenow]):visible');
  do {
    await spinners.first().waitFor({ state: 'detached' });
    await page.evaluate(async () => {
      await document.fonts.ready;
      let quietFrames = 0;
      const observer = new MutationObserver(() => (quietFrames = 0));
      observer.observe(document, { subtree: true, childList: true, attributes: true });
      while (quietFrames++ < 6) await new Promise(requestAnimationFrame);
      observer.disconnect();
    });
  } while ((await spinners.count()) > 0);
}

/** Emulates the browser's text size setting, which is the default font size of the root element. */
export async function setTextSize(page: Page, percent: number) {
  await page.evaluate((textSize) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`:where(html) { font-size: ${textSize}% }`);
    document.adoptedStyleSheets = [sheet];
    document.documentElement.dataset.textSize = String(textSize);
    visualViewport?.dispatchEvent(new Event('resize'));
  }, percent);
  await settle(page);
}

/** The last `percent` given to `setTextSize` since the page loaded. */
export const getTextSize = (page: Page) =>
  page.evaluate(() => Number(document.documentElement.dataset.textSize ?? 100));

/** Replaces the page's storage and walks it through a visit, pausing at each scene. */
export async function* scenesOf({ by, to, scenes }: Visit, stage: Stage) {
  const { page, world } = stage;
  await fillStorage(page, world.storage[by]);
  await page.goto(to(world));
  await settle(page);
  for (const [scene, steps] of Object.entries(scenes)) {
    for (const step of steps) {
      await (typeof step === 'string' ? tap(step) : step)(stage);
      await settle(page);
    }
    yield scene;
  }
}
