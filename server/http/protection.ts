import cors from 'cors';
import { millisecondsInMinute, secondsInDay } from 'date-fns/constants';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import { allowedRedirects } from '../auth/signIn';
import { Failure } from '../failure';
import type { Settings } from '../settings';

export function securityHeaders({ PUBLIC_URL }: Settings) {
  const secure = PUBLIC_URL.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:', PUBLIC_URL.replace(/^http/, 'ws')],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        // React Native for Web and the printed reports write their styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    strictTransportSecurity: secure && { includeSubDomains: false },
  });
}

/** A web build that may sign in here may also call the API from its own origin. */
export const crossOrigin = (settings: Settings) =>
  cors({
    origin: allowedRedirects(settings)
      .filter((address) => address.startsWith('http'))
      .map((address) => new URL(address).origin),
    maxAge: secondsInDay,
  });

/** Counted for each address, in each process. */
export const perMinute = (limit: number) =>
  rateLimit({
    limit,
    windowMs: millisecondsInMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // Anyone can send these headers. TRUSTED_PROXIES decides whether they count.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_request, _response, next) =>
      next(new Failure('rateLimited', `An address may send ${limit} such requests a minute.`)),
  });
