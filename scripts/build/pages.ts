import { cpSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { OLDEST_BROWSERS } from './oldestBrowsers';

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
for (const picture of ['icon.png', 'favicon.png'])
  cpSync(`assets/${picture}`, `dist/pages/${picture}`);
