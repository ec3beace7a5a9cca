import type { Request, RequestHandler, Response } from 'express';
import * as z from 'zod';
import { idSchema } from '@/core/schemas/common';
import { prepareCallerLookup } from '../auth/callerLookup';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import { parseInput } from '../validation';

/** A whole number in a path or a query. */
export const numeral = (schema: z.ZodType<number, number>) =>
  z
    .string()
    .regex(/^\d{1,15}$/, 'Expected a whole number')
    .transform(Number)
    .pipe(schema);

const idParamsSchema = z.object({ id: idSchema });

export const idIn = (request: Request) => parseInput(idParamsSchema, request.params).id;

type Handler = (caller: Caller, request: Request, response: Response) => Promise<object | void>;

/** Makes handlers that need a bearer token. What one returns is the reply, and nothing is a 204. */
export function callerHandlers(context: Context) {
  const identify = prepareCallerLookup(context);
  return (handler: Handler): RequestHandler =>
    async (request, response) => {
      const caller = await identify(request.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1]);
      const reply = await handler(caller, request, response);
      if (reply) response.json(reply);
      else response.status(204).end();
    };
}
