import { cpSync, rmSync } from 'node:fs';
import { buildSync } from 'esbuild';

rmSync('dist/server', { recursive: true, force: true });
buildSync({
  entryPoints: ['server/main.ts', 'server/restore.ts'],
  outdir: 'dist/server',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  sourcemap: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
});
cpSync('server/db/migrations', 'dist/server/migrations', { recursive: true });
