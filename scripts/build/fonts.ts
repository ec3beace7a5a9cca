import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { create } from 'fontkit';
import subsetFont from 'subset-font';
import { FONTS } from '@/constants/type';
import { listBuiltFiles } from '@/scripts/check/buildOutput';

/** The first and last code point. */
type Range = [number, number];

/** Every character of the nine languages, and of names in most other European ones. */
const TEXT_RANGES: Range[] = [
  [0x0000, 0x017f], // Basic Latin, Latin-1 and Latin Extended-A
  [0x0400, 0x045f], // Cyrillic
  [0x2000, 0x202f], // Spaces, dashes and quotation marks
  [0x2116, 0x2116], // №
  [0x2192, 0x2192], // →
  [0x2212, 0x2212], // −
];

/** Excludes the space, by which `document.fonts.load` selects the faces to load. */
const WHOLE_FONT_RANGE: Range = [0x0180, 0x10ffff];

/** Of the optional OpenType features, the app uses only tabular figures. */
const SUBSET_OPTIONS = {
  targetFormat: 'woff2',
  keepFeatures: ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'],
} as const;

/** The icons whose name is a string in `components/`, each with its outline variant. */
function listIconRanges(fontFile: Buffer): Range[] {
  const font = create(fontFile);
  if (!('characterSet' in font)) throw new Error('The icon font must not be a font collection');
  const names = new Set(
    listBuiltFiles('components', /\.tsx?$/)
      .flatMap((path) => readFileSync(path, 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [])
      .flatMap((name) => [name, `${name}-outline`]),
  );
  return font.characterSet
    .filter(
      (codePoint) => codePoint === 0x20 || names.has(font.glyphForCodePoint(codePoint).name ?? ''),
    )
    .map((codePoint) => [codePoint, codePoint]);
}

const listCharacters = ([first, last]: Range) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index));

const formatRange = (range: Range) => `U+${range.map((end) => end.toString(16)).join('-')}`;

/** Writes the subset of the exported font `family`, and returns the font's `@font-face` rules. */
async function writeSubset(exportDirectory: string, family: string) {
  const [fontPath] = listBuiltFiles(exportDirectory, new RegExp(`${family}\\.\\w+\\.ttf$`, 'i'));
  if (!fontPath) throw new Error(`${exportDirectory} has no font file for ${family}`);
  const fontFile = readFileSync(fontPath);
  const ranges = family === FONTS.icons ? listIconRanges(fontFile) : TEXT_RANGES;
  const subset = await subsetFont(
    fontFile,
    ranges.flatMap(listCharacters).join(''),
    SUBSET_OPTIONS,
  );
  const hash = createHash('md5').update(subset).digest('hex');
  const subsetPath = join(exportDirectory, 'assets', `${family}.${hash}.woff2`);
  writeFileSync(subsetPath, subset);

  const getUrl = (path: string) => `/app/${relative(exportDirectory, path).replaceAll(sep, '/')}`;
  const declareFace = (path: string, faceRanges: Range[]) =>
    `@font-face{font-family:${family};font-display:swap;src:url(${getUrl(path)});unicode-range:${faceRanges.map(formatRange).join()}}`;
  // The later face has priority. The whole font is fetched only for a character outside `ranges`.
  return declareFace(fontPath, [WHOLE_FONT_RANGE]) + declareFace(subsetPath, ranges);
}

/**
 * Adds a small WOFF2 subset of each font to the web export, and declares them in its HTML. They are
 * not preloaded: the script gets the connection first, and they download while it runs.
 */
export async function addFontSubsets(exportDirectory: string) {
  const rules = await Promise.all(
    Object.values(FONTS).map((family) => writeSubset(exportDirectory, family)),
  );
  const style = `<style id="fonts">${rules.join('')}</style>`;
  const htmlPath = join(exportDirectory, 'index.html');
  writeFileSync(htmlPath, readFileSync(htmlPath, 'utf8').replace('</head>', `${style}</head>`));
}
