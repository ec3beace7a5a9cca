import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Response } from 'express';
import { LRUCache } from 'lru-cache';

const CAPACITY_BYTES = 16_000_000;
const ENTRY_OVERHEAD_BYTES = 1000;
const KEPT_MS = 30_000;

const gzipAsync = promisify(gzip);

/** Sends the body that has this key, making and compressing it once for all who ask together. */
export function sharedReplies() {
  const bodies = new LRUCache<
    string,
    { plain: Buffer; gzipped: Promise<Buffer>; tag: string },
    () => Buffer
  >({
    maxSize: CAPACITY_BYTES,
    sizeCalculation: ({ plain }, key) => plain.length + key.length + ENTRY_OVERHEAD_BYTES,
    ttl: KEPT_MS,
    memoMethod(_key, _stale, { context: make }) {
      const plain = make();
      const tag = createHash('sha1').update(plain).digest('base64url');
      return { plain, gzipped: gzipAsync(plain), tag };
    },
  });

  return async (response: Response, key: string, make: () => Buffer) => {
    const body = bodies.memo(key, { context: make });
    const gzipped = await body.gzipped;
    response.vary('Accept-Encoding').set({ 'Cache-Control': 'no-cache', ETag: `W/"${body.tag}"` });
    if (response.req.acceptsEncodings('gzip'))
      response.set('Content-Encoding', 'gzip').send(gzipped);
    else response.send(body.plain);
  };
}
