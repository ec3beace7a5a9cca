import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { freePort, LOOPBACK } from '@/dev/ports';

test('without PostgreSQL the development entry point explains how to set DATABASE_URL', async () => {
  const DATABASE_URL = `postgres://${LOOPBACK}:${await freePort()}/postgres`;
  const child = spawn(process.execPath, ['--import=tsx', 'dev/main.ts'], {
    env: { ...process.env, DATABASE_URL, PORT: '0', APP_PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    // In its own process group, so that one signal also stops Metro.
    detached: true,
  });
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    process.kill(-child.pid, 'SIGKILL');
    await exited;
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));

  await expect
    .poll(() => output, { timeout: 90_000 })
    .toMatch(/PostgreSQL cannot be reached.*DATABASE_URL=postgres:.*only guest refereeing works/s);
});
