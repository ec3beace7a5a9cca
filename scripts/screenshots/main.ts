import { join } from 'node:path';
import type { Page } from '@playwright/test';
import * as z from 'zod';
import { LANGUAGES } from '@/lib/i18n/languages';
import { NAMES } from './names';
import {
  createListOption,
  createTextSizeOption,
  getKeys,
  parseOptions,
  sceneOption,
  workersOption,
} from './options';
import { EMPTY_VISITS, VISITS } from './scenes';
import { setTextSize } from './visit';
import { walkScenes } from './walk';

const USAGE = `npm run screenshots -- DIR [--scene home,match] [--data empty,ordinary,long]
  [--language en,de,ru] [--size small,narrow,phone,sideways,tablet,laptop] [--theme light,dark]
  [--text 100,135,200] [--workers 4]`;

const SIZES = {
  small: { width: 320, height: 568 },
  narrow: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  sideways: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  laptop: { width: 1366, height: 768 },
};
const DATA = {
  empty: { visits: EMPTY_VISITS, names: NAMES.ordinary },
  ordinary: { visits: VISITS, names: NAMES.ordinary },
  long: { visits: VISITS, names: NAMES.long },
};
const DEFAULT_TEXT_SIZE = 100;

const optionsSchema = z.object({
  scene: sceneOption,
  data: createListOption(getKeys(DATA)),
  language: createListOption(LANGUAGES, ['en', 'de', 'ru']),
  size: createListOption(getKeys(SIZES)),
  theme: createListOption(['light', 'dark']),
  text: createTextSizeOption([DEFAULT_TEXT_SIZE]),
  workers: workersOption,
});

type Options = z.infer<typeof optionsSchema>;

async function takeScreenshots(page: Page, options: Options, getPath: (view: string) => string) {
  for (const size of options.size) {
    await page.setViewportSize(SIZES[size]);
    for (const colorScheme of options.theme) {
      await page.emulateMedia({ colorScheme });
      for (const textSize of options.text) {
        await setTextSize(page, textSize);
        const suffix = textSize === DEFAULT_TEXT_SIZE ? '' : `-${textSize}`;
        await page.screenshot({ path: getPath(`${size}-${colorScheme}${suffix}`) });
      }
    }
  }
  await page.setViewportSize(SIZES.phone);
}

async function main() {
  const { options, positionals } = parseOptions(optionsSchema, USAGE);
  const [outputDirectory] = positionals;
  if (!outputDirectory) throw new Error(`DIR is required.\n\n${USAGE}`);
  for (const data of options.data) {
    await walkScenes({
      ...DATA[data],
      scenes: options.scene,
      languages: options.language,
      viewport: SIZES.phone,
      workerCount: options.workers,
      async onScene(page, scene, language) {
        console.log(`${data}-${language}`, scene);
        await takeScreenshots(page, options, (view) =>
          join(outputDirectory, `${data}-${language}-${view}`, `${scene}.png`),
        );
      },
    });
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
