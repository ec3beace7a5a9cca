import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

/** Expo puts a hash of the content in the name of every bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][\w.]+$/;

/** The app's web export. Any address in it that names no file is a screen. */
export const webAppRoutes = (root: string) =>
  Router()
    .get(
      // With a parameter, Express rejects a malformed path with the API's usual error.
      '/{*path}',
      serveCompressed(root, {
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: {
          setHeaders(response, file) {
            // By default it would cover /app/ but not /app.
            if (file.endsWith('serviceWorker.js'))
              response.setHeader('Service-Worker-Allowed', '/app');
            response.setHeader(
              'Cache-Control',
              HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
            );
          },
        },
      }),
    )
    .get(/^[^.]*$/, (_request, response) =>
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root }),
    );
