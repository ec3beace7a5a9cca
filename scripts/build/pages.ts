import { cpSync } from 'node:fs';
import { buildSync } from 'esbuild';

buildSync({
  entryPoints: ['web/main.tsx'],
  outdir: 'dist/pages',
  bundle: true,
  minify: true,
  sourcemap: 'external',
  sourcesContent: false,
  // Smart TVs and streaming software carry older browsers than phones do.
  target: ['chrome94', 'safari15.4', 'firefox100'],
  loader: { '.woff2': 'file', '.woff': 'file' },
  assetNames: 'fonts/[name]-[hash]',
  logLevel: 'warning',
});
for (const picture of ['icon.png', 'favicon.png'])
  cpSync(`assets/${picture}`, `dist/pages/${picture}`);
