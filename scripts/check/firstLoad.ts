import { existsSync, readFileSync, statSync } from 'node:fs';
import { LANGUAGES } from '@/lib/i18n/languages';
import { listBuiltFiles } from './buildOutput';

export const FIRST_LOAD_LIMIT_BYTES = 900_000;

/** An allowance for response headers and the pass's own data. */
const API_BYTES = 20_000;

const HTML_PATH = 'dist/app/index.html';
const CATALOGUE_CHUNK = new RegExp(`\\b(${LANGUAGES.join('|')})-\\w+\\.js$`);

const getWireSize = (path: string) => statSync(existsSync(`${path}.br`) ? `${path}.br` : path).size;

/** Adds up the HTML, every file that it links to, the font subsets and the largest language. */
export function checkFirstLoad() {
  const urls = readFileSync(HTML_PATH, 'utf8').match(/(?<=(src|href)=")\/app\/[^"]+/g) ?? [];
  const catalogues = listBuiltFiles('dist/app', CATALOGUE_CHUNK);
  const fontSubsets = listBuiltFiles('dist/app', /\.woff2$/);
  if (!urls.some((url) => url.endsWith('.js'))) return `${HTML_PATH} links to no script`;
  if (catalogues.length === 0) return `no file in dist/app matches ${CATALOGUE_CHUNK}`;
  const totalBytes = [HTML_PATH, ...urls.map((url) => `dist${url}`), ...fontSubsets]
    .map(getWireSize)
    .concat(Math.max(...catalogues.map(getWireSize)), API_BYTES)
    .reduce((sum, bytes) => sum + bytes);
  return totalBytes > FIRST_LOAD_LIMIT_BYTES
    ? `${totalBytes} bytes on the wire exceed the limit of ${FIRST_LOAD_LIMIT_BYTES}`
    : null;
}
