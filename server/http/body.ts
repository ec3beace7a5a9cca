import type { Request } from 'express';
import readRawBody, { type RawBodyError } from 'raw-body';
import type * as z from 'zod';
import { Failure } from '../failure';
import { parseInput, parseJson } from '../validation';

const PLAIN_JSON = /^application\/json\s*(;\s*charset="?utf-8"?)?$/i;

const unreadable = ({ limit, message }: RawBodyError) =>
  limit
    ? new Failure('tooLarge', `The body is over the limit of ${limit} bytes.`)
    : new Failure('invalid', `The body cannot be read: ${message}`);

/** Not `express.json`, which waits for the end of an oversized body before it refuses it. */
async function readText(request: Request, limit: string) {
  const length = request.get('content-length');
  return readRawBody(request, { limit, length, encoding: 'utf-8' }).catch((error: RawBodyError) => {
    // The rest is thrown away, since a sender may not read the refusal until it has sent it all.
    request.resume();
    throw unreadable(error);
  });
}

/** Reads a JSON body when asked, which is after the caller is known: a stranger's is never parsed. */
export const bodyReader =
  <T>(schema: z.ZodType<T>, limit: string) =>
  async (request: Request) => {
    if ((request.get('content-encoding') ?? 'identity') !== 'identity') {
      throw new Failure('invalid', 'The body must not be compressed.');
    }
    const text = await readText(request, limit);
    if (text && !PLAIN_JSON.test(request.get('content-type') ?? '')) {
      throw new Failure(
        'invalid',
        'The body must be sent as application/json, with charset UTF-8.',
      );
    }
    return parseInput(schema, text ? parseJson(text) : {});
  };
