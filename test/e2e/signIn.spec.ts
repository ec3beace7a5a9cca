import { signInThroughProvider } from './support/account';
import { button, openTab } from './support/shell';
import { expect, expectAccessible, test } from './support/test';

test("signing out of a shared device also ends the provider's session", async ({
  page,
  context,
  account,
}) => {
  const hasProviderSession = async () =>
    (await context.cookies()).some(({ name }) => name === '_session');
  await signInThroughProvider(page, account.login);
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  expect(await hasProviderSession()).toBe(true);

  const [providerPage] = await Promise.all([
    context.waitForEvent('page'),
    button(page, 'Sign out there too').click(),
  ]);
  await providerPage.getByRole('button', { name: 'Sign out' }).click();
  await expect(providerPage.getByText('Signed out.')).toBeVisible();
  expect(await hasProviderSession()).toBe(false);
});

test('a provider that fails is not reported as a refusal', async ({ page }) => {
  await page.goto('/app/sign-in');
  const [providerRequest] = await Promise.all([
    page.waitForRequest(/redirect_uri=/),
    button(page, /Continue with/).click(),
  ]);
  await page.getByLabel('Another name').waitFor();
  const state = new URL(providerRequest.url()).searchParams.get('state');
  const iss = new URL(providerRequest.url()).origin;
  await page.goto(`/auth/callback?${new URLSearchParams({ state, iss, error: 'server_error' })}`);
  await expect(page.getByRole('alert')).toContainText('The sign-in service is not working');
});

test('a used callback explains itself and leads back to the app', async ({ page, account }) => {
  const [callback] = await Promise.all([
    page.waitForRequest(/\/auth\/callback\?/),
    signInThroughProvider(page, account.login),
  ]);
  await page.goto(callback.url());
  await expect(page.getByText('This sign-in has expired or was already used')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Continue in this browser' }).click();
  await expect(button(page, /Quick match/)).toBeVisible();
});
