import { once } from 'node:events';
import { Server } from 'node:http';
import type { Context, ServerParts } from './context';
import { openDatabase } from './db/database';
import { openFeed } from './db/feed';
import { createMatchLogs } from './db/matchLogs';
import { migrateDatabase } from './db/migrate';
import { createTournamentSnapshots } from './db/tournamentSnapshots';
import { limitConnections } from './http/capacity';
import { createApp } from './http/createApp';
import { createUpgradeListener } from './http/upgrades';
import { createLive } from './live/createLive';
import { createSyncSocket } from './sync/socket';

/** A hall's phones come back together after a restart. */
const BACKLOG = 4096;
/** Longer than a proxy keeps an idle connection, so that it never reuses one as we close it. */
const KEEP_ALIVE_MS = 125_000;
const TIME_TO_FINISH_MS = 5000;

/** Migrates the database, then listens. */
export async function createServer(parts: ServerParts) {
  const { settings, logger, folders } = parts;
  await migrateDatabase(settings.DATABASE_URL, folders.migrations);
  const feed = await openFeed(settings.DATABASE_URL, logger);
  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS);
  const context: Context = {
    ...parts,
    db,
    feed,
    matchLogs: createMatchLogs({ db, feed }),
    tournamentSnapshots: createTournamentSnapshots(db),
  };

  const live = createLive(context);
  const sync = createSyncSocket(context);
  const http = new Server({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(context, live.router));
  const capacity = limitConnections(http, settings.MAX_CONNECTIONS);
  http.on(
    'upgrade',
    createUpgradeListener(context, capacity, { sync: sync.upgrade, live: live.upgrade }),
  );

  /** Lets the requests in hand finish. Sockets are dropped, and reconnect by themselves. */
  async function close() {
    const closed = new Promise((resolve) => http.close(resolve));
    const sweep = setInterval(() => http.closeIdleConnections(), 50);
    const deadline = setTimeout(() => http.closeAllConnections(), TIME_TO_FINISH_MS);
    sync.close();
    live.close();
    await closed;
    clearInterval(sweep);
    clearTimeout(deadline);
    await Promise.all([feed.close(), db.$client.end()]);
  }

  try {
    await once(
      http.listen({ port: settings.PORT, host: settings.HOST, backlog: BACKLOG }),
      'listening',
    );
  } catch (error) {
    await close();
    throw error;
  }
  return { context, close };
}
