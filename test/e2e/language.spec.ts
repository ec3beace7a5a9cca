import { button, openTab } from './support/shell';
import { expect, test } from './support/test';

for (const [locale, language, title] of [
  ['de-AT', 'de', 'EINSTELLUNGEN'],
  ['ru-RU', 'ru', 'НАСТРОЙКИ'],
  ['ja-JP', 'en', 'SETTINGS'],
]) {
  test(`a device set to ${locale} starts in ${language}`, async ({ anotherDevice }) => {
    const page = await anotherDevice({ locale });
    await page.goto('/app/settings');
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', language);
  });
}

test('a change of language applies at once, also behind, and is remembered', async ({ page }) => {
  await page.goto('/app');
  await openTab(page, 'Settings');
  await button(page, /^Language: /).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(button(page, 'Dil: Türkçe')).toBeVisible();
  await page.getByRole('tab').first().click();
  await button(page, 'Hızlı maç').click();
  await expect(page.getByRole('heading', { name: 'HIZLI MAÇ', exact: true })).toBeVisible();

  await page.goto('/app/team/new');
  await expect(page.getByRole('heading', { name: 'YENİ TAKIM', exact: true })).toBeVisible();
});
