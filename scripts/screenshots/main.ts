import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import * as z from 'zod';
import { LANGUAGES } from '@/lib/i18n/languages';
import { translatorFor } from '@/lib/i18n/catalogues';
import { chromiumPath } from '@/test/support/chromium';
import { startTestServer } from '@/test/support/server';
import { NAMES } from './names';
import { EMPTY_VISITS, VISITS } from './scenes';
import { scenesOf, settle } from './visit';
import { createWorld, TIME_ZONE } from './world';

const USAGE = `npm run screenshots -- DIR [--scene home,match] [--data empty,ordinary,long]
  [--language en,de,ru] [--size small,phone,sideways,tablet,laptop] [--theme light,dark]`;

const SIZES = {
  small: { width: 320, height: 568 },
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

const keysOf = <Key extends string>(record: Record<Key, unknown>) => Object.keys(record) as Key[];

const listOf = <const Value extends string>(values: Value[], usual = values) =>
  z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum(values)))
    .default(usual);

const requestSchema = z.object({
  folder: z.string('Name the folder to write to'),
  scene: listOf([...EMPTY_VISITS, ...VISITS].flatMap(({ scenes }) => keysOf(scenes))),
  data: listOf(keysOf(DATA)),
  language: listOf(LANGUAGES, ['en', 'de', 'ru']),
  size: listOf(keysOf(SIZES)),
  theme: listOf(['light', 'dark']),
});

type Request = z.infer<typeof requestSchema>;

async function photograph(page: Page, request: Request, pathFor: (view: string) => string) {
  for (const size of request.size) {
    await page.setViewportSize(SIZES[size]);
    for (const colorScheme of request.theme) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      await page.screenshot({ path: pathFor(`${size}-${colorScheme}`) });
    }
  }
  await page.setViewportSize(SIZES.phone);
}

async function takeAll(request: Request, baseURL: string) {
  await using browser = await chromium.launch({ executablePath: chromiumPath });
  for (const data of request.data) {
    const world = await createWorld(baseURL, DATA[data].names);
    for (const locale of request.language) {
      for (const visit of DATA[data].visits) {
        const wanted = keysOf(visit.scenes).filter((scene) => request.scene.includes(scene));
        if (wanted.length === 0) continue;
        await using context = await browser.newContext({
          baseURL,
          locale,
          timezoneId: TIME_ZONE,
          viewport: SIZES.phone,
          reducedMotion: 'reduce',
          serviceWorkers: 'block',
        });
        const page = await context.newPage();
        for await (const scene of scenesOf(visit, { page, world, t: translatorFor(locale) })) {
          if (!wanted.includes(scene)) continue;
          const set = `${data}-${locale}`;
          console.log(set, scene);
          await photograph(page, request, (view) =>
            join(request.folder, `${set}-${view}`, `${scene}.png`),
          );
          if (scene === wanted.at(-1)) break;
        }
      }
    }
  }
}

async function main() {
  const list = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { scene: list, data: list, language: list, size: list, theme: list },
  });
  const request = requestSchema.safeParse({ ...values, folder: positionals[0] });
  if (!request.success) throw new Error(`${z.prettifyError(request.error)}\n\n${USAGE}`);
  const server = await startTestServer({ port: Number(process.env.E2E_PORT) || undefined });
  await takeAll(request.data, server.url).finally(server.close);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
