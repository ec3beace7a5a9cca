import { generateSW } from 'workbox-build';

/** Keeps the whole web export in the browser, so that a reload needs no signal. */
void generateSW({
  globDirectory: 'dist/app',
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}', 'manifest.json'],
  // Fonts are exported under assets/node_modules, which Workbox would leave out.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
  modifyURLPrefix: { '': '/app/' },
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/app/index.html',
  swDest: 'dist/app/serviceWorker.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  mode: 'production',
}).then(({ count }) => console.log(`The service worker keeps ${count} files.`));
