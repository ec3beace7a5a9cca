import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import * as z from 'zod';
import { FAILURE_STATUS } from '@/core/schemas/failure';
import { asFailure, Failure } from '../failure';
import { getProtocol } from './protocol';

export const noSuchAddress = () => new Failure('notFound', 'There is nothing at this address.');

/** How Express reports a request that it cannot read. */
const unreadableSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
});

function asUnreadable(error: unknown) {
  const { data } = unreadableSchema.safeParse(error);
  if (!data) return undefined;
  if (data.status === FAILURE_STATUS.notFound) return noSuchAddress();
  return new Failure('invalid', `The request cannot be read: ${data.message}`);
}

export const sendRefusals =
  (logger: Logger): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const failure = asUnreadable(error) ?? asFailure(error, logger);
    if (response.headersSent) response.destroy();
    else
      response
        .status(FAILURE_STATUS[failure.code])
        .type('json')
        .set('Cache-Control', 'no-store')
        .json(failure.toBody(getProtocol(request)));
  };
