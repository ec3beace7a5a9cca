import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';
import { runChecks } from './runChecks';

/** `entry` shows that the source map's paths are read rightly: without it, nothing would be found. */
const BUILDS = {
  'the iOS bundle': { folder: 'dist/native/_expo/static/js/ios', entry: 'app/_layout.tsx' },
  'the Android bundle': { folder: 'dist/native/_expo/static/js/android', entry: 'app/_layout.tsx' },
  'the web export': { folder: 'dist/app/_expo/static/js/web', entry: 'app/_layout.tsx' },
  "the pages' bundle": { folder: 'dist/pages', entry: 'web/main.tsx' },
  'the server': { folder: 'dist/server', entry: 'server/main.ts' },
};

const NOT_SHIPPED = /^(dev|test|scripts)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** From the project's root. Metro starts each path with a slash, and esbuild climbs out of dist. */
const filesIn = (bundle: string) =>
  sourceMapSchema
    .parse(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')))
    .sources.map((source) => source.replace(/^(\/|(\.\.\/)+)/, ''));

function checkBuild({ folder, entry }: { folder: string; entry: string }) {
  if (!existsSync(folder)) return `${folder} is missing: npm run build && npm run build:native`;
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.m?js$/.test(name))
    .flatMap((name) => filesIn(join(folder, name)));
  if (!files.includes(entry)) return `no source map names ${entry}`;
  const strays = files.filter((file) => NOT_SHIPPED.test(file));
  return strays.length > 0 ? `it holds ${strays.join(', ')}` : null;
}

void runChecks(Object.entries(BUILDS).map(([name, build]) => [name, () => checkBuild(build)]));
