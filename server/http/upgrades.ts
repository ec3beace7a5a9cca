import { ServerResponse, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import express, { type RequestHandler } from 'express';
import type { Context } from '../context';
import { Failure } from '../failure';
import type { Capacity } from './capacity';
import { perMinute } from './protection';
import { noSuchAddress, sendRefusals } from './refusals';

type UpgradeListener = (request: IncomingMessage, stream: Duplex, head: Buffer) => void;

const EMPTY_HEAD = Buffer.alloc(0);

function destroyStream(this: Duplex) {
  this.destroy();
}

/** The last handler of a route: passes the connection from Express to a WebSocket server. */
const completeUpgrade =
  (listener: UpgradeListener): RequestHandler =>
  (request, response) => {
    response.detachSocket(request.socket);
    listener(request, request.socket, EMPTY_HEAD);
  };

/**
 * Routes upgrade requests through Express, so that they get the same client address, rate limit
 * and error responses as other requests. Each route has its own counter, so that `/live/`
 * upgrades cannot exhaust the `/sync/socket` limit of the same address.
 */
export function createUpgradeListener(
  { settings, logger }: Context,
  capacity: Capacity,
  listeners: Record<'sync' | 'live', UpgradeListener>,
): UpgradeListener {
  const requireSpectatorCapacity: RequestHandler = (_request, _response, next) => {
    if (capacity.isUsingReserve()) {
      throw new Failure('unavailable', 'The limit of spectator sockets is reached. Poll with GET.');
    }
    next();
  };

  const app = express()
    .disable('x-powered-by')
    .set('trust proxy', settings.TRUSTED_PROXIES)
    .get('/sync/socket', perMinute(settings.REQUESTS_PER_MINUTE), completeUpgrade(listeners.sync))
    .get(
      /^\/live\//,
      perMinute(settings.REQUESTS_PER_MINUTE),
      requireSpectatorCapacity,
      completeUpgrade(listeners.live),
    )
    .use((_request, _response, next) => next(noSuchAddress()))
    .use(sendRefusals(logger));

  return (request, stream, head) => {
    stream.on('error', destroyStream);
    stream.unshift(head);
    const response = new ServerResponse(request).setHeader('Connection', 'close');
    response.on('finish', () => stream.destroy());
    try {
      response.assignSocket(request.socket);
    } catch {
      // The upgrade was pipelined behind a request whose response still holds the connection.
      stream.destroy();
      return;
    }
    app(request, response);
  };
}
