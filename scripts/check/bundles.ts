import { readFileSync } from 'node:fs';
import { listBuiltFiles, listSourceFiles } from './buildOutput';
import { checkFirstLoad } from './firstLoad';
import { runChecks } from './runChecks';

interface Build {
  directory: string;
  /** A source file of the build. Finding it shows that the source map's paths are read correctly. */
  entry: string;
  isBytecode?: boolean;
}

const APP_ENTRY = 'app/_layout.tsx';
const NATIVE_DIRECTORY = 'dist/native/_expo/static/js';

const BUILDS: Record<string, Build> = {
  'the iOS bundle': { directory: `${NATIVE_DIRECTORY}/ios`, entry: APP_ENTRY, isBytecode: true },
  'the Android bundle': {
    directory: `${NATIVE_DIRECTORY}/android`,
    entry: APP_ENTRY,
    isBytecode: true,
  },
  'the web export': { directory: 'dist/app/_expo/static/js/web', entry: APP_ENTRY },
  "the pages' bundle": { directory: 'dist/pages', entry: 'web/main.tsx' },
  'the server': { directory: 'dist/server', entry: 'server/main.ts' },
};

const NOT_SHIPPED = /^(dev|test|scripts)\//;

/** The first eight bytes of a Hermes bytecode file, in hex. */
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const isHermesBytecode = (path: string) =>
  readFileSync(path).toString('hex', 0, 8) === HERMES_MAGIC_NUMBER;

function checkBuild({ directory, entry, isBytecode }: Build) {
  const bundles = listBuiltFiles(directory, /\.(m?js|hbc)$/);
  if (isBytecode && !bundles.every(isHermesBytecode)) return 'it is not Hermes bytecode';
  const files = bundles.flatMap(listSourceFiles);
  if (!files.includes(entry)) return `no source map names ${entry}`;
  const strays = files.filter((file) => NOT_SHIPPED.test(file));
  return strays.length > 0 ? `it holds ${strays.join(', ')}` : null;
}

void runChecks([
  ...Object.entries(BUILDS).map(([name, build]) => [name, () => checkBuild(build)] as const),
  ["the web export's first load", checkFirstLoad],
]);
