import { generateSW } from 'workbox-build';

/** Keeps the whole web export in the browser, so that a reload needs no signal. */
export const writeServiceWorker = (exportDirectory: string) =>
  generateSW({
    globDirectory: exportDirectory,
    globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico}', 'manifest.json'],
    // Fonts are exported under assets/node_modules, which Workbox would leave out.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
    modifyURLPrefix: { '': '/app/' },
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/app/index.html',
    swDest: `${exportDirectory}/serviceWorker.js`,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    mode: 'production',
  });
