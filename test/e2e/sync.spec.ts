import { signIn } from './support/account';
import { goOffline, goOnline } from './support/offline';
import { Scoreboard } from './support/scoreboard';
import { startQuickMatch } from './support/setup';
import { button, createTeam, openTab } from './support/shell';
import { expect, expectAccessible, test as base } from './support/test';

const test = base.extend({
  phone: async ({ page, account, browserErrors }, provide) => {
    browserErrors.allowOffline();
    await signIn(page, account.login);
    await provide(new Scoreboard(page));
  },
  tablet: async ({ anotherDevice, account }, provide) => {
    const page = await anotherDevice();
    await signIn(page, account.login);
    await provide(new Scoreboard(page));
  },
});

const matchPath = ({ page }) => `/matches/${page.url().split('/').at(-1)}`;

/** The phone scores the first point, and the tablet takes the match over. */
async function openOnBoth(phone, tablet) {
  await startQuickMatch(phone.page);
  await phone.play('A');
  await tablet.button(/Resume.*Team A.* 1 .*Team B/).click();
  await expect(tablet.sheet('Scored on another device')).toBeVisible();
  await expectAccessible(tablet.page);
  await tablet.confirm('Take over');
  await tablet.expectScore(1, 0);
}

test('acceptance 11: four points scored offline go up when the connection returns', async ({
  phone,
  account,
}) => {
  await goOffline(phone.page);
  await startQuickMatch(phone.page);
  await phone.play('AABA');
  const badge = phone.page.getByRole('status', { name: /pending$/ });
  await expect(badge).toHaveAccessibleName('4 events pending');

  await goOnline(phone.page);
  await expect(badge).toBeHidden();
  const path = matchPath(phone);
  await phone.button(/^Back$/).click();
  await openTab(phone.page, 'Settings');
  await expect(phone.page.getByText('0 events pending')).toBeVisible();
  const { events } = (await account.api('GET', path)).body;
  expect(events.filter(({ type }) => type === 'point').map(({ team }) => team)).toEqual([
    ...'AABA',
  ]);
});

test('a team made on one device appears on the other', async ({ phone, tablet }) => {
  await openTab(tablet.page, 'Teams');
  await createTeam(phone.page, 'Lakeside', '7 Anna Berg\n12 Mia Holm');
  await expect(tablet.button(/Lakeside/)).toContainText('2 players');
});

test('a match begun on one phone is continued on another', async ({ phone, tablet }) => {
  await openOnBoth(phone, tablet);
  await tablet.play('BB');
  await expect(phone.sheet('Scored on another device')).toContainText(/Team B\d?2/);
  await phone.confirm('Take over');
  await phone.expectScore(1, 2);
  await phone.expectServer('B', 2);
});

test('a scorer whose choice is overruled on another device is told', async ({
  phone,
  tablet,
  browserErrors,
}) => {
  browserErrors.allowStatus(409);
  const both = [phone, tablet];
  await openOnBoth(phone, tablet);
  for (const device of both) await goOffline(device.page);
  await phone.play('A');
  await tablet.play('B');
  for (const device of both) await goOnline(device.page);
  for (const device of both) await device.button('Scored on two devices').click();

  for (const device of both) await goOffline(device.page);
  for (const device of both) await device.confirm('Keep this device’s');
  for (const device of both) await goOnline(device.page);

  await phone.button('Your choice was overruled').click();
  await phone.confirm('Accept');
  await expect(phone.button('Your choice was overruled')).toBeHidden();
  await phone.expectScore(1, 1);
});

test('two devices score offline, see the banner, and end alike', async ({
  phone,
  tablet,
  browserErrors,
}) => {
  browserErrors.allowStatus(409);
  const both = [phone, tablet];
  await openOnBoth(phone, tablet);
  for (const device of both) await goOffline(device.page);
  await phone.play('AA');
  await tablet.play('B');
  for (const device of both) await goOnline(device.page);

  for (const device of both) await expect(device.button('Scored on two devices')).toBeVisible();
  await phone.button('Scored on two devices').click();
  await expect(phone.sheet()).toContainText(
    /this device.*Point, Team A.*the other device.*Point, Team B/i,
  );
  await expectAccessible(phone.page);
  await expect(
    phone.page.getByRole('group').filter({ has: phone.button('Keep both') }),
  ).toContainText('Team A3Team B1');
  await button(phone.page, 'Keep both').click();
  for (const device of both) {
    await expect(device.button('Scored on two devices')).toBeHidden();
    await device.expectScore(3, 1);
  }
});

test('a deleted match does not come back from a device that was offline', async ({
  phone,
  tablet,
  account,
  browserErrors,
}) => {
  browserErrors.allowStatus(410);
  await openOnBoth(phone, tablet);
  const path = matchPath(phone);
  await tablet.button(/^Back$/).click();
  await goOffline(tablet.page);
  await phone.fromMenu('Delete match');
  await button(phone.page, 'Delete').click();
  await expect.poll(async () => (await account.api('GET', path)).status).toBe(410);

  await goOnline(tablet.page);
  for (const { page } of [tablet, phone]) {
    await expect(page.getByText('No matches yet')).toBeVisible();
    await page.reload();
    await expect(page.getByText('No matches yet')).toBeVisible();
  }
  expect((await account.api('GET', path)).status).toBe(410);
});
