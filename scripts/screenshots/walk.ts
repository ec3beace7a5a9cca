import { chromium, type Browser, type Page, type ViewportSize } from '@playwright/test';
import pLimit from 'p-limit';
import { translatorFor } from '@/lib/i18n/catalogues';
import type { Language } from '@/lib/i18n/translate';
import { chromiumPath } from '@/test/support/chromium';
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

async function walkVisit(session: Session, visit: Visit, language: Language) {
  const { browser, baseURL, world, viewport, onScene } = session;
  const remainingScenes = Object.keys(visit.scenes).filter((name) => session.scenes.includes(name));
  if (remainingScenes.length === 0) return;
  await using context = await browser.newContext({
    baseURL,
    viewport,
    locale: language,
    timezoneId: TIME_ZONE,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const page = await context.newPage();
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

/** Starts a server and a browser, and walks every visit in every language, even if some throw. */
export async function walkScenes(options: WalkOptions) {
  const server = await startTestServer({ port: Number(process.env.E2E_PORT) || undefined });
  try {
    await using browser = await chromium.launch({ executablePath: chromiumPath });
    const world = await createWorld(server.url, options.names);
    const session = { ...options, browser, baseURL: server.url, world };
    const limit = pLimit(options.workerCount);
    const results = await Promise.allSettled(
      options.visits.flatMap((visit) =>
        options.languages.map((language) => limit(walkVisit, session, visit, language)),
      ),
    );
    const failures = results.filter((result) => result.status === 'rejected');
    if (failures.length > 0) throw new Error(failures.map(({ reason }) => reason).join('\n'));
  } finally {
    await server.close();
  }
}
