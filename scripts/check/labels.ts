import type { Page } from '@playwright/test';
import * as z from 'zod';
import { LANGUAGES } from '@/lib/i18n/languages';
import { NAMES } from '@/scripts/screenshots/names';
import {
  createListOption,
  createTextSizeOption,
  parseOptions,
  sceneOption,
  workersOption,
} from '@/scripts/screenshots/options';
import { EMPTY_VISITS, VISITS } from '@/scripts/screenshots/scenes';
import { getTextSize, setTextSize } from '@/scripts/screenshots/visit';
import { walkScenes } from '@/scripts/screenshots/walk';
import { findLabelFaults } from './labels/findLabelFaults';
import { createTypedNameRule } from './labels/typedNames';

const USAGE = `npm run check:labels -- [--scene home,match] [--language de,ru,tr] [--text 135,200]
  [--workers 4] [--screenshots DIR]`;

const VIEWPORT = { width: 360, height: 740 };

const isPermitted = createTypedNameRule(NAMES.long, VIEWPORT.width / 2);

const optionsSchema = z.object({
  scene: sceneOption,
  language: createListOption(LANGUAGES, ['de', 'ru', 'tr']),
  text: createTextSizeOption([135, 200]),
  workers: workersOption,
  screenshots: z.string().optional(),
});

async function main() {
  const { options } = parseOptions(optionsSchema, USAGE);
  let viewCount = 0;
  let faultCount = 0;

  async function checkScene(page: Page, scene: string, language: string) {
    // Starting with the size that the previous scene left saves one render of the whole page.
    const startsAtEnd = (await getTextSize(page)) === options.text.at(-1);
    for (const textSize of startsAtEnd ? options.text.toReversed() : options.text) {
      if ((await getTextSize(page)) !== textSize) await setTextSize(page, textSize);
      const faults = (await findLabelFaults(page)).filter((fault) => !isPermitted(fault));
      viewCount++;
      faultCount += faults.length;
      for (const { kind, words, text } of faults) {
        const fault = `${kind} "${words.map(({ word }) => word).join(' ')}" in ${JSON.stringify(text)}`;
        console.log(`FAIL  ${scene} ${language} ${textSize}%: ${fault}`);
      }
      if (options.screenshots && faults.length > 0) {
        await page.screenshot({
          path: `${options.screenshots}/${scene}-${language}-${textSize}.png`,
        });
      }
    }
  }

  await walkScenes({
    visits: [...VISITS, ...EMPTY_VISITS],
    names: NAMES.long,
    scenes: options.scene,
    languages: options.language,
    viewport: VIEWPORT,
    workerCount: options.workers,
    onScene: checkScene,
  });
  console.log(`${viewCount} views checked, ${faultCount} faults`);
  if (faultCount > 0) process.exitCode = 1;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
