import { expect, type Page } from '@playwright/test';
import type { MatchLog } from '@/core/schemas/event';
import type { Team } from '@/core/schemas/team';
import { createBackupText } from '@/test/support/uploads';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: 'Home' | 'Tournaments' | 'Teams' | 'Settings') =>
  page.getByRole('tab', { name }).click();

/** From any tab to the Teams tab with this team saved. The roster is pasted, a player a line. */
export async function createTeam(page: Page, name: string, roster?: string) {
  await openTab(page, 'Teams');
  await button(page, 'New team').click();
  await page.getByLabel('Team name', { exact: true }).fill(name);
  if (roster) {
    await button(page, 'Paste roster').click();
    await page.getByLabel('Players, one a line').fill(roster);
    await button(page, /^Add \d+ player/).click();
  }
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/teams$/);
}

/** From any tab, picks a file with this text in Settings. */
export async function pickBackup(page: Page, text: string) {
  await openTab(page, 'Settings');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Restore').click(),
  ]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/** Puts matches and teams on a guest's device, and ends on Home. */
export async function stockDevice(page: Page, logs: MatchLog[], teams?: Team[]) {
  await pickBackup(page, createBackupText(logs, teams));
  await page.getByText('Backup restored').waitFor();
  await openTab(page, 'Home');
}
