/** Finishes the output of `expo export` for the web. */
import { addCompileHint } from './compileHint';
import { compressFiles } from './compress';
import { addFontSubsets } from './fonts';
import { writeServiceWorker } from './serviceWorker';
import { stripSourceMaps } from './sourceMaps';

const EXPORT_DIRECTORY = 'dist/app';

async function main() {
  stripSourceMaps(EXPORT_DIRECTORY);
  addCompileHint(EXPORT_DIRECTORY);
  await Promise.all([compressFiles(EXPORT_DIRECTORY), addFontSubsets(EXPORT_DIRECTORY)]);
  const { count } = await writeServiceWorker(EXPORT_DIRECTORY);
  console.log(`The service worker keeps ${count} files.`);
}

void main();
