import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** With none of these, Playwright looks for the browser that it installs itself. */
export const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) =>
      (process.env.PATH ?? '').split(delimiter).map((folder: string) => join(folder, name)),
    )
    .find(existsSync);
