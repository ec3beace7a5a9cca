import { setTimeout as sleep } from 'node:timers/promises';
import { Client, escapeIdentifier } from 'pg';
import type { Logger } from 'pino';
import { connectionTo } from './database';

const RETRY_MS = 500;
const PROBE_MS = 10_000;

interface Handlers {
  onPayload(payload: string): void;
  onReconnect(): void;
}

/** LISTENs on `channel` with a dedicated connection, and reconnects whenever that is lost. */
export async function startListener(
  url: string,
  channel: string,
  logger: Logger,
  handlers: Handlers,
) {
  async function connect() {
    const client = new Client(connectionTo(url));
    const lost = new AbortController();
    client.on('error', () => lost.abort());
    client.on('notification', ({ payload = '' }) => {
      try {
        handlers.onPayload(payload);
      } catch (err) {
        logger.warn({ err }, 'Ignored a notification');
      }
    });
    // Listening twice changes nothing, so it also finds a connection that died in silence.
    const probe = () => client.query(`listen ${escapeIdentifier(channel)}`);
    try {
      await client.connect();
      await probe();
    } catch (error) {
      void client.end();
      throw error;
    }
    return { client, lost, probe };
  }

  let connection = await connect();
  let stopped = false;
  let disconnectedAt: number | null = null;

  async function keepListening() {
    while (!stopped) {
      try {
        await sleep(PROBE_MS, null, { signal: connection.lost.signal });
        await connection.probe();
      } catch {
        if (!stopped) await reconnect();
      }
    }
    await connection.client.end();
  }

  async function reconnect() {
    logger.warn('Lost the listening connection to the database');
    disconnectedAt = performance.now();
    void connection.client.end();
    while (!stopped) {
      try {
        connection = await connect();
        disconnectedAt = null;
        return handlers.onReconnect();
      } catch {
        await sleep(RETRY_MS);
      }
    }
  }

  const running = keepListening();
  return {
    /** Milliseconds since the connection was lost, or 0 while it is connected. */
    getDowntimeMs: () => (disconnectedAt === null ? 0 : performance.now() - disconnectedAt),

    close() {
      stopped = true;
      connection.lost.abort();
      return running;
    },
  };
}
