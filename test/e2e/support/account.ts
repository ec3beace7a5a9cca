import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { openTab } from './shell';
import { logInAtProvider } from './test';

/** From a screen with a "Sign in" button, through the provider and back into the app. */
export async function followSignIn(page: Page, login: string) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Continue with' }).click();
  await logInAtProvider(page, login);
}

/** Signs in a device that holds nothing yet, and ends on Home. */
export async function signIn(page: Page, login: string) {
  await page.goto('/app/settings');
  await followSignIn(page, login);
  await expect(page.getByText('Up to date')).toBeVisible();
  await openTab(page, 'Home');
}

/** What a camera would read from the QR code on screen. */
export async function scanQrCode(page: Page) {
  const { data, width, height } = PNG.sync.read(
    await page.getByRole('img', { name: 'QR code' }).screenshot(),
  );
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
