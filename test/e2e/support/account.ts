import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { sessionSchema } from '@/core/schemas/account';
import { signInAt } from '@/test/support/signIn';
import { openTab } from './shell';
import { openBlankPage } from './storedMatches';
import { logInAtProvider } from './test';

/** From a screen with a "Sign in" button, through the provider and back into the app. */
export async function followSignIn(page: Page, login: string) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Continue with' }).click();
  await logInAtProvider(page, login);
}

async function openHomeAfterSync(page: Page) {
  await expect(page.getByText('Up to date')).toBeVisible();
  await openTab(page, 'Home');
}

/** Signs in through the provider's pages on a device that holds nothing yet, and ends on Home. */
export async function signInThroughProvider(page: Page, login: string) {
  await page.goto('/app/settings');
  await followSignIn(page, login);
  await openHomeAfterSync(page);
}

/** Launches the app with a new session of `login` in its storage, and ends on Home. */
export async function signIn(page: Page, login: string) {
  await openBlankPage(page);
  const session = sessionSchema.parse(await signInAt(new URL(page.url()).origin, login));
  await page.evaluate((text) => localStorage.setItem('session', text), JSON.stringify(session));
  await page.goto('/app/settings');
  await openHomeAfterSync(page);
}

/** What a camera would read from the QR code on screen. */
export async function scanQrCode(page: Page) {
  const { data, width, height } = PNG.sync.read(
    await page.getByRole('img', { name: 'QR code' }).screenshot(),
  );
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
