import type { Page } from '@playwright/test';
import { button } from './shell';

/** Publishes the match on screen and returns its public link. */
export async function publishMatch(page: Page) {
  await button(page, 'Publish').click();
  await page.getByRole('switch', { name: 'Public live page' }).click();
  const link = await page.getByText(/\/m\/\w+$/).innerText();
  await page.keyboard.press('Escape');
  return link;
}
