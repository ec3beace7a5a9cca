import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import config from '@/app.config';

const TEMPLATE_ACTIVITY = execFileSync(
  'tar',
  [
    '-xzOf',
    'node_modules/expo/template.tgz',
    'package/android/app/src/main/java/com/helloworld/MainActivity.kt',
  ],
  { encoding: 'utf8' },
);

async function applyMainActivityMod(contents: string): Promise<string> {
  const input = { ...config, modRequest: {}, modResults: { contents } };
  return (await config.mods.android.mainActivity(input)).modResults.contents;
}

test("MainActivity drops a redelivered intent's link before React Native starts", async () => {
  expect(await applyMainActivityMod(TEMPLATE_ACTIVITY)).toMatch(
    /fun onCreate\(.*FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*intent\.data = null.*super\.onCreate\(/s,
  );
});

test('a second prebuild leaves MainActivity unchanged', async () => {
  const modified = await applyMainActivityMod(TEMPLATE_ACTIVITY);
  expect(await applyMainActivityMod(modified)).toBe(modified);
});

test('prebuild fails if the template has no onCreate to modify', async () => {
  await expect(applyMainActivityMod('class MainActivity')).rejects.toThrow('MainActivity.kt lacks');
});
