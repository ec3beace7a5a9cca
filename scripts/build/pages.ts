import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { OLDEST_BROWSERS } from './oldestBrowsers';

const STYLESHEET = 'dist/pages/main.css';

buildSync({
  entryPoints: ['web/main.tsx'],
  outdir: 'dist/pages',
  bundle: true,
  minify: true,
  sourcemap: 'external',
  sourcesContent: false,
  target: OLDEST_BROWSERS.pages.map(({ name, version }) => name + version),
  loader: { '.woff2': 'file', '.woff': 'file' },
  assetNames: 'fonts/[name]-[hash]',
  logLevel: 'warning',
});
// Fontsource writes font formats as keywords, which Chromium before 108 rejects and esbuild keeps.
writeFileSync(
  STYLESHEET,
  readFileSync(STYLESHEET, 'utf8').replace(/format\((\w+)\)/g, 'format("$1")'),
);
for (const picture of ['icon.png', 'favicon.png'])
  cpSync(`assets/${picture}`, `dist/pages/${picture}`);
