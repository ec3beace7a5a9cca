import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { publish, publishTournament, startFixture } from '@/test/support/published';
import { organize } from '@/test/support/tournaments';
import { expect, expectAccessible, test } from './support/test';

const HD = { width: 1280, height: 720 };
const ULTRA_HD = { width: 3840, height: 2160 };

/** A published tournament whose matches are started by number. */
async function run({ api }, desk) {
  const slug = await publishTournament(api, desk.tournament);
  async function begin(number) {
    const { fixtures } = (await api('GET', `/live/${slug}`)).body.details;
    return startFixture(
      api,
      desk.tournament,
      fixtures.find((fixture) => fixture.number === number),
    );
  }
  const finish = async (number) => (await begin(number)).send((table) => table.winSets('AA'));
  return { path: `/t/${slug}`, begin, finish };
}

const knockout = () => organize('singleElim', 4, { courts: 1, options: { thirdPlace: false } });

test('the tournament page follows its courts, bracket and final ranking', async ({
  page,
  account,
}) => {
  const { path, begin, finish } = await run(account, knockout());
  await page.goto(path);
  const court = page.getByRole('group', { name: 'On court now' }).getByRole('link');
  const scorer = await begin(1);
  await scorer.send((table) => table.playTo(11, 9));
  await expect(court.locator('.score')).toHaveText(['11', '9']);

  await court.click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('T1 – T4');
  await expect(page.locator('.figure')).toHaveText(['11', '9']);
  await page.getByRole('link', { name: 'Harbour Open' }).click();
  await page.waitForURL(path);

  await page.getByRole('tab', { name: 'Bracket' }).click();
  const final = page
    .getByRole('tabpanel', { name: 'Bracket' })
    .getByRole('link', { name: /^Match 3/ });
  await expect(final).toContainText('Winner of match 1');
  await scorer.send((table) => table.winSets('BB'));
  await expect(final).toContainText('T4');

  await finish(2);
  await finish(3);
  const ranking = page.getByRole('group', { name: 'Final ranking' }).getByRole('listitem');
  await expect(ranking).toHaveText(['1 T4', '2 T2', '3 T1', '3 T3']);
});

test('a spectator picks a team, sees its next match first, and the table moves', async ({
  page,
  account,
}) => {
  const desk = organize('roundRobin', 4);
  const { path, finish } = await run(account, desk);
  const { name } = desk.match(2).sides[0].team;
  await page.goto(path);
  await page.getByLabel('Follow a team').selectOption(name);
  await expect(page).toHaveURL(/team=/);
  await page.reload();

  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Next match');
  // The browser is in London, and the tournament in Berlin.
  const next = page.getByRole('group', { name: 'Next match' });
  await expect(next).toContainText(/Court 2.*09:00/);
  await expect(page.getByRole('tabpanel').getByRole('link')).toHaveCount(3);

  await page.getByRole('tab', { name: 'Standings' }).click();
  await finish(2);
  await expect(page.getByRole('row').nth(1)).toHaveText(new RegExp(`^1${name}.*42–0$`));
  await expect(next).not.toContainText('09:00');
});

test('a court’s TV and overlay go on by themselves, to the final ranking', async ({
  anotherDevice,
  account,
}) => {
  const { path, begin, finish } = await run(account, knockout());
  const [tv, overlay] = [
    await anotherDevice({ viewport: HD }),
    await anotherDevice({ viewport: HD }),
  ];
  await tv.goto(`${path}/court/1/tv`);
  await overlay.goto(`${path}/court/1/overlay`);
  const next = tv.getByRole('group', { name: 'Next match' }).getByRole('listitem');
  await expect(next).toHaveText(['T1', 'T4']);

  await finish(1);
  for (const screen of [tv, overlay]) await expect(screen.locator('.figure')).toHaveCount(2);
  await expect(tv.getByRole('group', { name: 'T1' })).toContainText('Winner');
  await expect(next).toHaveText(['T2', 'T3'], { timeout: 30_000 });
  await expect(overlay.getByRole('group')).toHaveText(['T2', 'T3']);

  const scorer = await begin(2);
  await scorer.send((table) => table.play('ABB'));
  for (const screen of [tv, overlay])
    await expect(screen.locator('.figure')).toHaveText(['1', '2']);
  await scorer.send((table) => table.winSets('AA'));
  await finish(3);
  const ranking = tv.getByRole('group', { name: 'Final ranking' }).getByRole('listitem');
  await expect(ranking).toHaveText(['1 T1', '2 T2', '3 T3', '3 T4'], { timeout: 30_000 });
});

test('the venue screen shows every court, the coming matches and the QR code', async ({
  page,
  account,
  baseURL,
}) => {
  const { path, begin } = await run(account, organize('roundRobin', 24, { courts: 12 }));
  await page.setViewportSize(HD);
  await page.goto(`${path}/tv`);
  await (await begin(1)).send((table) => table.play('AAB'));

  const courts = page.getByRole('group', { name: 'On court now' }).getByRole('link');
  await expect(courts.locator('.score')).toHaveText(['2', '1']);
  await expect(courts).toHaveCount(12);
  await expect(courts.last()).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('group', { name: 'Coming up' }).getByRole('listitem')).toHaveCount(5);
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  expect(jsQR(data, width, height)?.data).toBe(baseURL + path);
});

test('a heat is a ranked list', async ({ page, account }) => {
  const desk = organize('sideOutQualification', 8);
  const { path, begin } = await run(account, desk);
  await (await begin(1)).send((table) => table.play('ABAA'));

  for (const end of [`match/${desk.match(1).matchId}`, 'court/1/tv']) {
    await page.goto(`${path}/${end}`);
    await expect(page.getByRole('listitem')).toContainText(['1T5Holders2', '2T1Challengers1']);
  }
});

test('a name that looks like HTML is shown as text on every page', async ({ page, account }) => {
  const name = '</script><img src=x onerror=alert(1)>';
  const desk = knockout();
  desk.team('T1').name = desk.tournament.name = desk.tournament.courts[0].name = name;
  const { path, begin } = await run(account, desk);
  const match = `/m/${await publish(account.api, (await begin(1)).path)}`;
  await page.setViewportSize(HD);

  for (const address of [
    path,
    `${path}/tv`,
    `${path}/court/1/tv`,
    match,
    `${match}/tv`,
    `${match}/overlay`,
  ]) {
    await page.goto(address);
    await expect(page.getByText(name, { exact: true }).last()).toBeVisible();
    await expect(page.locator('img[src=x]')).toHaveCount(0);
  }
});

test('the longest names fit a TV from 720p to 4K', async ({ page, account }) => {
  const desk = knockout();
  desk.team('T1').name = 'Волейбольный клуб Динамо-Жемчужина Московской области Юноши';
  desk.team('T4').name = 'W'.repeat(60);
  const { path, begin } = await run(account, desk);
  await (await begin(1)).send((table) => table.playTo(20, 20));
  await page.goto(`${path}/court/1/tv`);

  for (const viewport of [HD, ULTRA_HD]) {
    await page.setViewportSize(viewport);
    const overflowing = await page
      .locator('.panel, .panel h2')
      .evaluateAll(
        (boxes) =>
          boxes.filter(
            (box) => box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight * 1.1,
          ).length,
      );
    expect(overflowing).toBe(0);
    expect((await page.locator('.figure').first().boundingBox()).height).toBeGreaterThan(
      viewport.height * 0.45,
    );
  }
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a tournament’s pages are accessible: ${colorScheme}`, async ({ page, account }) => {
    const desk = organize('playoffs', 8);
    const { path, begin, finish } = await run(account, desk);
    await finish(1);
    await begin(2);
    await page.emulateMedia({ colorScheme });
    for (const end of [
      `?team=${desk.team('T1').id}`,
      '?tab=standings',
      '?tab=bracket',
      '/tv',
      '/court/2/tv',
    ]) {
      if (end.endsWith('tv')) await page.setViewportSize(HD);
      await page.goto(path + end);
      await expectAccessible(page);
      await expect(page.locator('main'), 'a key without its text').not.toContainText(
        /[a-z]\.[a-z]/,
      );
    }
  });
}
