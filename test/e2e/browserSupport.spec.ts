import compatData from '@mdn/browser-compat-data';
import { isUnsupported } from '@/scripts/check/browsers/compatibility';
import { publishTournament, startFixture } from '@/test/support/published';
import { organize } from '@/test/support/tournaments';
import { quickBoard } from './support/boards';
import { button } from './support/shell';
import { expect, expectAccessible, test } from './support/test';

const CHROMIUM_79 = { name: 'chrome', version: 79 } as const;

/** Lists the globals, as `[name]`, and their members, as `[name, member]`, that Chromium 79 lacks. */
function listNewerApis(): string[][] {
  const groups = { api: compatData.api, 'javascript.builtins': compatData.javascript.builtins };
  return Object.entries(groups).flatMap(([group, globals]) =>
    Object.entries(globals)
      .flatMap(([name, members]) => [[name], ...Object.keys(members).map((key) => [name, key])])
      .filter((path) => isUnsupported([group, ...path].join('.'), CHROMIUM_79)),
  );
}

/** Runs in the browser. */
function deleteApis(paths: string[][]) {
  for (const [name, member] of paths) {
    const owners = member ? [window[name], window[name]?.prototype] : [window];
    if (name === 'Window') owners.push(window);
    for (const owner of owners)
      if (owner instanceof Object)
        Reflect.deleteProperty(owner, member?.replace('_static', '') ?? name);
  }
}

test('the pages and their libraries follow a match with only the APIs of Chromium 79', async ({
  page,
  account,
}) => {
  const desk = organize('roundRobin', 4);
  const slug = await publishTournament(account.api, desk.tournament);
  const scorer = await startFixture(account.api, desk.tournament, desk.match(1));
  await page.addInitScript(deleteApis, listNewerApis());
  const paths = ['', '/tv', '/court/1/tv', '/court/1/overlay', `/match/${scorer.table.matchId}`];

  for (const path of paths) {
    await page.goto(`/t/${slug}${path}`);
    await scorer.send((table) => table.play('A'));
    await expect(page.locator('.figure, .score').first()).toHaveText(
      `${scorer.table.state.score.A}`,
    );
  }
  expect(await page.evaluate('typeof structuredClone + typeof [].toSorted')).toBe(
    'undefinedundefined',
  );
});

test.describe('in Safari on an iPhone', () => {
  test.beforeEach(({ page }) => page.addInitScript('navigator.standalone = false'));

  test('a guest is led to the Home Screen, with a backup of their matches', async ({ page }) => {
    await quickBoard(page);
    await button(page, 'Back').click();
    await button(page, /Add to Home Screen/).click();
    const sheet = page.getByRole('dialog', { name: 'Add to Home Screen' });
    await expect(sheet).toContainText('Rallybook starts empty on the Home Screen');
    await expect(sheet.getByRole('button', { name: 'Save backup' })).toBeEnabled();
    await expectAccessible(page);
  });

  test('a wake lock that was denied at launch is acquired by the first tap', async ({ page }) => {
    await page.addInitScript(`window.lockCount = 0;
      navigator.wakeLock.request = async () => {
        if (window.event?.type !== 'pointerup') throw new DOMException('', 'NotAllowedError');
        window.lockCount++;
        return {};
      };`);
    const board = await quickBoard(page);
    await board.play('AB');
    await expect.poll(() => page.evaluate('lockCount')).toBe(1);
  });

  test('the app requests persistent storage', async ({ page }) => {
    await page.addInitScript(
      'navigator.storage.persist = async () => (window.isPersistent = true)',
    );
    await page.goto('/app');
    await expect.poll(() => page.evaluate('window.isPersistent')).toBe(true);
  });
});

test('the web app has a valid manifest and icon', async ({ page, context }) => {
  await page.goto('/app/settings');
  const devTools = await context.newCDPSession(page);
  const { url, errors, data } = await devTools.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect({ errors, display }).toEqual({ errors: [], display: 'standalone' });
  await expect(await page.request.get(new URL(icons[0].src, url).href)).toBeOK();
});
