export interface Browser {
  /** As both esbuild and MDN's compatibility data spell it. */
  name: 'chrome' | 'safari' | 'firefox';
  version: number;
}

/** Every device that runs iOS 15 can update to this version. */
const SAFARI: Browser = { name: 'safari', version: 15.4 };
/** The browser of smart TVs from 2021. */
const TV_CHROMIUM: Browser = { name: 'chrome', version: 79 };

export const OLDEST_BROWSERS: Record<'pages' | 'app', Browser[]> = {
  pages: [TV_CHROMIUM, SAFARI, { name: 'firefox', version: 100 }],
  app: [SAFARI],
};
