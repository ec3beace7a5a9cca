import { signInAt } from '@/test/support/signIn';
import { followSignIn, signIn, signInThroughProvider } from './support/account';
import { goOffline, goOnline } from './support/offline';
import { Scoreboard } from './support/scoreboard';
import { startQuickMatch } from './support/setup';
import { button, createTeam, openTab } from './support/shell';
import { expect, expectAccessible, test } from './support/test';

const changesOf = async ({ api }) => (await api('GET', '/sync/changes?since=0')).body;

async function confirmIn(page, name) {
  await button(page, name).click();
  await page.getByRole('dialog').last().getByRole('button', { name }).click();
}

async function scoreAndGoHome(page, rallies) {
  await startQuickMatch(page);
  await new Scoreboard(page).play(rallies);
  await button(page, 'Back').click();
}

test('a guest sends no match data, and is offered the upload after signing in', async ({
  page,
  account,
  baseURL,
}) => {
  const sent = [];
  page.on('request', (request) => sent.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => sent.push(socket.url()));
  await page.goto('/app');
  await scoreAndGoHome(page, 'AAB');
  await createTeam(page, 'Lakeside');
  expect(
    sent.filter(
      (line) => !line.startsWith(`GET ${baseURL}/app`) && !line.startsWith(`HEAD ${baseURL}/`),
    ),
  ).toEqual([]);

  await openTab(page, 'Settings');
  await followSignIn(page, account.login);
  await expect(page.getByText('Matches: 1. Teams: 1.')).toBeVisible();
  await expectAccessible(page);
  expect(await changesOf(account)).toMatchObject({ teams: [], matches: [] });

  await button(page, 'Upload to my account').click();
  await expect(page).toHaveURL('/app/settings');
  await expect
    .poll(() => changesOf(account))
    .toMatchObject({
      teams: [{ record: { name: 'Lakeside' } }],
      matches: [{ summary: { sets: [[2, 1]] } }],
    });
  await expectAccessible(page);
});

test('a refused sign-in leaves a guest with a message', async ({ page }) => {
  await page.goto('/app/sign-in');
  await button(page, /^Continue with/).click();
  await button(page, 'Refuse').click();
  await expect(page.getByRole('alert')).toContainText('refused');
  await expectAccessible(page);
  await page.goto('/app/settings');
  await expect(page.getByText('You are a guest')).toBeVisible();
});

test('signing in says why it is disabled', async ({ page, browserErrors }) => {
  browserErrors.allowOffline();
  await page.route('/auth/provider', (route) => route.abort());
  await page.goto('/app/sign-in');
  await expect(page.getByRole('alert')).toContainText('The server is not answering');
  await expect(button(page, 'Sign in')).toBeDisabled();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, /^Continue with/)).toBeEnabled();

  await goOffline(page);
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await expect(button(page, 'Sign in')).toBeDisabled();
});

test('an ended session pauses sync and keeps the queue', async ({
  page,
  account,
  browserErrors,
}) => {
  browserErrors.allowStatus(401);
  const syncing = page.waitForRequest(/sync\/changes/, { timeout: 0 });
  await signIn(page, account.login);
  const { authorization } = (await syncing).headers();
  await page.request.post('/auth/signout', { headers: { authorization } });

  await scoreAndGoHome(page, 'AB');
  await expect(page.getByText('2 pending')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByText('Sync is paused')).toBeVisible();
  await followSignIn(page, account.login);
  await expect
    .poll(() => changesOf(account))
    .toMatchObject({ matches: [{ summary: { sets: [[1, 1]] } }] });
});

test('unsent points outlive a sign-out, and go up under their own account only', async ({
  page,
  account,
  browserErrors,
  baseURL,
}) => {
  browserErrors.allowOffline();
  // A revocation whose reply is cut off by a navigation is sent again.
  browserErrors.allowStatus(401);
  const other = await signInAt(baseURL);
  await signInThroughProvider(page, account.login);
  await goOffline(page);
  await scoreAndGoHome(page, 'AAA');
  await openTab(page, 'Settings');
  await confirmIn(page, 'Sign out');
  await button(page, 'Only I use it').click();
  await expect(page.getByText('You are a guest')).toBeVisible();
  await goOnline(page);

  await signInThroughProvider(page, other.login);
  await expect(page.getByText('No matches yet')).toBeVisible();
  await openTab(page, 'Settings');
  await confirmIn(page, 'Sign out');
  await button(page, 'Only I use it').click();
  await followSignIn(page, account.login);
  await expect
    .poll(() => changesOf(account))
    .toMatchObject({ matches: [{ summary: { sets: [[3, 0]] } }] });
  expect((await changesOf(other)).matches).toEqual([]);
});

test('deleting the account deletes its data, here and on the server', async ({
  page,
  account,
  browserErrors,
  baseURL,
}) => {
  browserErrors.allowStatus(401);
  await signIn(page, account.login);
  await createTeam(page, 'Lakeside');
  await expect.poll(async () => (await changesOf(account)).teams).toHaveLength(1);
  await openTab(page, 'Settings');
  await confirmIn(page, 'Delete account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();

  expect((await account.api('GET', '/sync/changes?since=0')).status).toBe(401);
  expect((await changesOf(await signInAt(baseURL, account.login))).teams).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Lakeside');
});
