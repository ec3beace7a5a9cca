import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { CATALOGUES } from '@/lib/i18n/catalogues';
import { createTestDatabase } from '@/test/support/database';
import { publish, publishMatch } from '@/test/support/published';
import { startBuiltServer } from '@/test/support/builtServer';
import { fiveSetMatch, start } from '@/test/support/table';
import { expect, expectAccessible, test } from './support/test';

const FULL_HD = { width: 1920, height: 1080 };
const STALE = 'No connection. The score may be out of date.';

const expectScore = (page: Page, ...points: number[]) =>
  expect(page.locator('.figure')).toHaveText(points.map(String));

test('a point and its Undo reach the page', async ({ page, account }) => {
  const { scorer, slug } = await publishMatch(account.api, start().play('AA'));
  await page.goto(`/m/${slug}`);
  const newest = page.getByRole('group', { name: 'History' }).getByRole('listitem').first();

  await scorer.send((table) => table.play('B'));
  await expectScore(page, 2, 1);
  await expect(newest).toHaveText('2–1 Point, Northside');
  await expect(page.getByRole('group', { name: 'Northside' }).first()).toContainText(
    'No. 2 serves',
  );
  await expect(page).toHaveTitle('Harbour City 2–1 Northside');

  await scorer.send((table) => table.undo());
  await expectScore(page, 2, 0);
  await expect(newest).toHaveText('2–0 Point, Harbour City');
});

test('the score and a link preview are in the first HTML', async ({ anotherDevice, account }) => {
  const { slug } = await publishMatch(account.api, start().playTo(18, 16));
  const page = await anotherDevice({ javaScriptEnabled: false });
  for (const layout of ['', '/tv', '/overlay']) {
    await page.goto(`/m/${slug}${layout}`);
    await expectScore(page, 18, 16);
  }
  const preview = (name: string) =>
    page.locator(`meta[property="og:${name}"]`).getAttribute('content');
  expect(await preview('title')).toBe('Harbour City – Northside');
  await expect(await page.request.get(await preview('image'))).toBeOK();
});

test('a page loads under 100 KB of gzipped script, and nothing from another host', async ({
  page,
  account,
  baseURL,
}) => {
  const { slug } = await publishMatch(account.api, start());
  const loaded = [];
  page.on('response', (response) => loaded.push(response));
  await page.goto(`/m/${slug}`);

  const scripts = loaded.filter((response) => response.request().resourceType() === 'script');
  const code = Buffer.concat(await Promise.all(scripts.map((script) => script.body())));
  expect(scripts).toHaveLength(1);
  expect(gzipSync(code).length).toBeLessThan(100_000);
  expect(
    String(code).match(/ZodError|react-native|missingTranslation|noTimeoutsLeft/)?.[0],
  ).toBeUndefined();
  for (const response of loaded) expect(response.url()).toContain(baseURL);
});

test('a page carries every text that its script can ask for', async ({ page, browserErrors }) => {
  browserErrors.allowStatus(404);
  await page.goto('/m/unknown');
  const sent = Object.keys(JSON.parse(await page.locator('#data').textContent()).strings);
  const script = await (await page.request.get('/pages/main.js')).text();
  const asked = script.match(
    new RegExp(`(?<=["\`])(${Object.keys(CATALOGUES.en).join('|')})\\.[\\w.]*`, 'g'),
  );
  expect(asked.length).toBeGreaterThan(50);
  expect(asked.filter((start) => !sent.some((key) => key.startsWith(start)))).toEqual([]);
});

test('with sockets blocked it polls, and says when even that fails', async ({
  page,
  account,
  browserErrors,
}) => {
  browserErrors.allowOffline();
  const { scorer, slug } = await publishMatch(account.api, start());
  await page.routeWebSocket(/live/, (socket) => socket.close());
  await Promise.all([page.waitForResponse(`/live/${slug}?since=*`), page.goto(`/m/${slug}`)]);
  await scorer.send((table) => table.play('A').timeout('B'));
  await expectScore(page, 1, 0);
  await expect(page.getByRole('timer')).toContainText('Timeout, Northside');

  await page.route(/live/, (route) => route.fulfill({ body: '<h1>Welcome to our hotel</h1>' }));
  await expect(page.getByRole('status')).toHaveText(STALE);
  await expectScore(page, 1, 0);
  await page.unrouteAll();
  await expect(page.getByRole('status')).toBeEmpty();
});

test('a server restarted in mid-set is found again', async ({
  page,
  anotherDevice,
  browserErrors,
}) => {
  browserErrors.allowOffline();
  const database = await createTestDatabase();
  let server = await startBuiltServer(database);
  try {
    const { scorer, slug } = await publishMatch((await server.signIn()).api, start().playTo(9, 7));
    const overlay = await anotherDevice({ viewport: FULL_HD });
    await page.goto(`${server.url}/m/${slug}`);
    await overlay.goto(`${server.url}/m/${slug}/overlay`);
    const onAir = await overlay.locator('main').innerText();

    await server.stop('SIGKILL');
    await expect(page.getByRole('status')).toHaveText(STALE);
    await expect(overlay.locator('main')).toHaveAttribute('data-stale', 'true');
    expect(await overlay.locator('main').innerText()).toBe(onAir);

    const reconnected = new Promise((heard) =>
      page.on('websocket', (socket) => socket.on('framereceived', heard)),
    );
    server = await startBuiltServer(database, { port: server.port });
    await scorer.send((table) => table.play('B'));
    await reconnected;
    await scorer.send((table) => table.play('A'));
    await expectScore(page, 10, 8);
    await expectScore(overlay, 10, 8);
    await expect(page.getByRole('status')).toBeEmpty();
  } finally {
    await server.stop();
    await database.drop();
  }
});

test('unpublishing closes open pages, and publishing again brings them back', async ({
  anotherDevice,
  account,
  browserErrors,
}) => {
  browserErrors.allowStatus(404);
  const { scorer, slug } = await publishMatch(account.api, start().play('A'));
  const [page, tv, overlay] = [await anotherDevice(), await anotherDevice(), await anotherDevice()];
  await page.goto(`/m/${slug}`);
  await tv.goto(`/m/${slug}/tv`);
  await overlay.goto(`/m/${slug}/overlay`);

  await account.api('DELETE', `${scorer.path}/publish`);
  for (const shown of [page, tv])
    await expect(shown.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await expectScore(overlay);
  const { data } = PNG.sync.read(await overlay.screenshot({ omitBackground: true }));
  expect(data.some(Boolean)).toBe(false);
  expect((await page.reload()).status()).toBe(404);

  await publish(account.api, scorer.path);
  for (const shown of [page, tv, overlay]) await expectScore(shown, 1, 0);
});

test('the TV follows the teams’ sides, and can mirror them', async ({ page, account }) => {
  const { scorer, slug } = await publishMatch(account.api, start('beach').playTo(4, 2));
  await page.setViewportSize(FULL_HD);
  await page.goto(`/m/${slug}/tv`);
  await scorer.send((table) => table.play('A'));
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Northside', 'Harbour City']);
  await expectScore(page, 2, 5);

  await page.getByRole('button', { name: 'Mirror sides' }).press('Enter');
  await expectScore(page, 5, 2);
  await page.reload();
  await expectScore(page, 5, 2);
});

test('an abandoned match shows its sets, not its last points', async ({ page, account }) => {
  const table = start().winSets('A').nextSet().playTo(1, 3).result({ kind: 'abandoned' });
  const { slug } = await publishMatch(account.api, table);
  for (const layout of ['', '/tv?mirror', '/overlay']) {
    await page.goto(`/m/${slug}${layout}`);
    await expectScore(page, 1, 0);
  }
});

test('the TV counts a timeout down though its clock is wrong', async ({ page, account }) => {
  const format = { timeoutSeconds: 590 };
  const { scorer, slug } = await publishMatch(account.api, start('indoor', { format }));
  await page.clock.install({ time: new Date('2001-01-01') });
  await page.goto(`/m/${slug}/tv`);
  await scorer.send((table) => table.timeout('B'));

  const timer = page.getByRole('group', { name: 'Northside' }).getByRole('timer');
  await expect(timer).toHaveText(/^Timeout 9:[0-4]\d$/);
  await scorer.send((table) => table.play('A'));
  await expect(timer).toBeHidden();
});

test('the TV takes the wake lock again after losing it', async ({ page, account }) => {
  const { slug } = await publishMatch(account.api, start());
  await page.addInitScript(`window.locks = [];
    navigator.wakeLock.request = async () => locks[locks.push({ released: false }) - 1];`);
  await page.goto(`/m/${slug}/tv`);
  await expect.poll(() => page.evaluate('locks.length')).toBe(1);
  await page.evaluate(
    `locks[0].released = true; document.dispatchEvent(new Event('visibilitychange'))`,
  );
  await expect.poll(() => page.evaluate('locks.length')).toBe(2);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the overlay is a bar on a transparent page: ${colorScheme}`, async ({
    anotherDevice,
    account,
  }) => {
    const { slug } = await publishMatch(account.api, start());
    const page = await anotherDevice({ colorScheme, viewport: FULL_HD });
    await page.goto(`/m/${slug}/overlay`);
    const { data } = PNG.sync.read(await page.screenshot({ omitBackground: true }));
    const covered =
      data.filter((value, index) => index % 4 === 3 && value > 0).length / (data.length / 4);
    expect(covered).toBeGreaterThan(0.01);
    expect(covered).toBeLessThan(0.06);
  });

  test(`a match’s pages are accessible: ${colorScheme}`, async ({
    page,
    account,
    browserErrors,
  }) => {
    browserErrors.allowStatus(404);
    const { slug } = await publishMatch(account.api, fiveSetMatch().undo());
    await page.emulateMedia({ colorScheme });
    for (const path of [slug, 'unknown', `${slug}/tv`, `${slug}/overlay`]) {
      if (path.includes('/')) await page.setViewportSize(FULL_HD);
      await page.goto(`/m/${path}`);
      await expectAccessible(page);
      await expect(page.locator('main'), 'a key without its text').not.toContainText(
        /[a-z]\.[a-z]/,
      );
    }
  });
}
