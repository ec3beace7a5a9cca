import { listBuiltFiles, listSourceFiles } from './buildOutput';
import { checkFirstLoad } from './firstLoad';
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

function checkBuild({ folder, entry }: { folder: string; entry: string }) {
  const files = listBuiltFiles(folder, /\.m?js$/).flatMap(listSourceFiles);
  if (!files.includes(entry)) return `no source map names ${entry}`;
  const strays = files.filter((file) => NOT_SHIPPED.test(file));
  return strays.length > 0 ? `it holds ${strays.join(', ')}` : null;
}

void runChecks([
  ...Object.entries(BUILDS).map(([name, build]) => [name, () => checkBuild(build)] as const),
  ["the web export's first load", checkFirstLoad],
]);
