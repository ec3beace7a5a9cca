import { readFileSync, writeFileSync } from 'node:fs';
import { listBuiltFiles } from '@/scripts/check/buildOutput';

/** Anyone can fetch the web export, so its source maps keep the files' names and lose their text. */
export function stripSourceMaps(exportDirectory: string) {
  for (const path of listBuiltFiles(exportDirectory, /\.map$/)) {
    const map = JSON.parse(readFileSync(path, 'utf8'));
    writeFileSync(path, JSON.stringify({ ...map, sourcesContent: undefined }));
  }
}
