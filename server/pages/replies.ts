import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Response } from 'express';
import { LRUCache } from 'lru-cache';

const CAPACITY_BYTES = 16_000_000;
const KEPT_MS = 30_000;

/** Sends the body that has this key, making and compressing it once for all who ask together. */
export function sharedReplies() {
  const bodies = new LRUCache<
    string,
    { plain: Buffer; gzipped: Buffer; tag: string },
    () => Buffer
  >({
    maxSize: CAPACITY_BYTES,
    sizeCalculation: ({ plain, gzipped }, key) => plain.length + gzipped.length + key.length + 1000,
    ttl: KEPT_MS,
    memoMethod(_key, _stale, { context: make }) {
      const plain = make();
      const gzipped = gzipSync(plain);
      return { plain, gzipped, tag: createHash('sha1').update(gzipped).digest('base64url') };
    },
  });

  return (response: Response, key: string, make: () => Buffer) => {
    const { plain, gzipped, tag } = bodies.memo(key, { context: make });
    response.vary('Accept-Encoding').set({ 'Cache-Control': 'no-cache', ETag: `W/"${tag}"` });
    if (response.req.acceptsEncodings('gzip'))
      response.set('Content-Encoding', 'gzip').send(gzipped);
    else response.send(plain);
  };
}
