import compression from 'compression';
import { sql } from 'drizzle-orm';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { pinoHttp } from 'pino-http';
import type { Context } from '../context';
import { accountRoutes } from '../routes/accounts';
import { appLinkRoutes } from '../routes/appLinks';
import { passRoutes } from '../routes/passes';
import { recordRoutes } from '../routes/records';
import { syncRoutes } from '../routes/sync';
import { crossOrigin, perMinute, securityHeaders } from './protection';
import { noSuchAddress, sendRefusals } from './refusals';

/** Headers and queries hold secrets, so a line has neither. */
const requestLog = ({ logger }: Context) =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl }: Request) => ({ method, path: originalUrl.split(/[?#]/)[0] }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      // sendRefusals has logged the cause.
      err: () => undefined,
    },
  });

export function createApp(context: Context, publicPages: RequestHandler) {
  const { settings, db, webApp, logger } = context;
  const app = express().set('trust proxy', settings.TRUSTED_PROXIES);
  app.use(
    securityHeaders(settings),
    crossOrigin(settings),
    perMinute(settings.REQUESTS_PER_MINUTE),
    compression(),
  );

  // Open to all, and asked for too often to log.
  app.head('/', (_request, response) => response.end());
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', webApp);
  app.use(publicPages, appLinkRoutes(settings));

  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.get('/health', async (_request, response) => {
    await db.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });
  app.use(
    requestLog(context),
    syncRoutes(context),
    recordRoutes(context),
    passRoutes(context),
    accountRoutes(context),
  );

  app.use((_request, _response, next) => next(noSuchAddress()));
  return app.use(sendRefusals(logger));
}
