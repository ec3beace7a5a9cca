import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { listBuiltFiles } from '@/scripts/check/buildOutput';

async function compressFile(path: string) {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  // Browsers accept Brotli only over HTTPS and from localhost.
  await writeFile(
    `${path}.gz`,
    await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
  );
}

/** Writes a Brotli and a gzip copy of each bundle and whole font, which the server then sends. */
export const compressFiles = (exportDirectory: string) =>
  Promise.all(listBuiltFiles(exportDirectory, /[0-9a-f]{32}\.(js|ttf)$/).map(compressFile));
