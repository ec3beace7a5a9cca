import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined if `PATH` has none of `names`. Playwright then uses a browser that it installed. */
function findBrowser(names: string[]) {
  const directories: string[] = (process.env.PATH ?? '').split(delimiter);
  const paths = names.flatMap((name) => directories.map((directory) => join(directory, name)));
  return process.env.CHROMIUM_PATH ?? paths.find(existsSync);
}

export const chromiumPath = findBrowser(CHROMIUM_NAMES);

/** Prefers Chromium's headless shell, which does not build a browser window for each context. */
export const headlessChromiumPath = findBrowser(['chromium-headless-shell', ...CHROMIUM_NAMES]);
