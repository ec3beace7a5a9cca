import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Lists the paths under `directory` that match `pattern`. */
export function listBuiltFiles(directory: string, pattern: RegExp): string[] {
  if (!existsSync(directory))
    throw new Error(`${directory} is missing: npm run build && npm run build:native`);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => pattern.test(name))
    .map((name) => join(directory, name));
}

/** Relative to the project's root. Metro starts each path with `/`, and esbuild with `../`. */
export const listSourceFiles = (bundle: string) =>
  sourceMapSchema
    .parse(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')))
    .sources.map((source) => source.replace(/^(\/|(\.\.\/)+)/, ''));
