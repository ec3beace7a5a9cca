import { chromium, type Browser, type Page, type ViewportSize } from '@playwright/test';
import { translatorFor } from '@/lib/i18n/catalogues';
import type { Language } from '@/lib/i18n/translate';
import { headlessChromiumPath } from '@/test/support/chromium';
import { startTestServer } from '@/test/support/server';
import type { Names } from './names';
import { scenesOf, type Visit } from './visit';
import { createWorld, TIME_ZONE, type World } from './world';

export type DataSet = { visits: Visit[]; names: Names };

export interface WalkOptions extends DataSet {
  scenes: string[];
  languages: Language[];
  viewport: ViewportSize;
  /** How many visits run at once. */
  workerCount: number;
  /** Called at each of `scenes`. The visit continues once it has resolved. */
  onScene: (page: Page, scene: string, language: Language) => Promise<void>;
}

type Session = WalkOptions & { browser: Browser; baseURL: string; world: World };

const listRequestedScenes = ({ scenes }: WalkOptions, visit: Visit) =>
  Object.keys(visit.scenes).filter((scene) => scenes.includes(scene));

async function walkVisit(session: Session, page: Page, visit: Visit, language: Language) {
  const { world, onScene } = session;
  const remainingScenes = listRequestedScenes(session, visit);
  try {
    for await (const scene of scenesOf(visit, { page, world, t: translatorFor(language) })) {
      if (scene !== remainingScenes[0]) continue;
      await onScene(page, scene, language);
      remainingScenes.shift();
      if (remainingScenes.length === 0) return;
    }
  } catch (cause) {
    throw new Error(`Scene ${remainingScenes[0]} (${language}) failed: ${cause}`, { cause });
  }
}

/**
 * Takes visits from `queue` until it is empty, and returns the errors. They share one page, because
 * a page that has compiled the app loads it three times as fast.
 */
async function runWorker(session: Session, queue: Visit[], language: Language) {
  const { browser, baseURL, viewport } = session;
  await using context = await browser.newContext({
    baseURL,
    viewport,
    locale: language,
    timezoneId: TIME_ZONE,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const page = await context.newPage();
  const errors: Error[] = [];
  for (let visit = queue.shift(); visit; visit = queue.shift()) {
    await walkVisit(session, page, visit, language).catch((error: Error) => errors.push(error));
  }
  return errors;
}

/** Starts a server and a browser, and walks every visit in every language, even if some throw. */
export async function walkScenes(options: WalkOptions) {
  const visits = options.visits.filter((visit) => listRequestedScenes(options, visit).length > 0);
  if (visits.length === 0) return;
  const server = await startTestServer({ port: Number(process.env.E2E_PORT) || undefined });
  try {
    await using browser = await chromium.launch({ executablePath: headlessChromiumPath });
    const world = await createWorld(server.url, options.names);
    const session = { ...options, browser, baseURL: server.url, world };
    const errors: Error[] = [];
    for (const language of options.languages) {
      const queue = [...visits];
      const workers = visits
        .slice(0, options.workerCount)
        .map(() => runWorker(session, queue, language));
      errors.push(...(await Promise.all(workers)).flat());
    }
    if (errors.length > 0) throw new Error(errors.map(({ message }) => message).join('\n'));
  } finally {
    await server.close();
  }
}
