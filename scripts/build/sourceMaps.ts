import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT = 'dist/app';

// Anyone can fetch the web export, so its source maps keep the files' names and lose their text.
for (const name of readdirSync(EXPORT, { recursive: true, encoding: 'utf8' })) {
  if (!name.endsWith('.map')) continue;
  const path = join(EXPORT, name);
  const map = JSON.parse(readFileSync(path, 'utf8'));
  writeFileSync(path, JSON.stringify({ ...map, sourcesContent: undefined }));
}
