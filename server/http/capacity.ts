import type { Server } from 'node:http';

/** The share of `maxConnections` that spectators' sockets and idle connections cannot hold. */
const RESERVED_SHARE = 0.2;

export type Capacity = ReturnType<typeof limitConnections>;

/** Caps the connections of `server` at `maxConnections`, and reserves a share for referees. */
export function limitConnections(server: Server, maxConnections: number) {
  const unreservedCount = maxConnections - Math.ceil(maxConnections * RESERVED_SHARE);
  let connectionCount = 0;
  const releaseConnection = () => connectionCount--;
  const isUsingReserve = () => connectionCount > unreservedCount;

  server.maxConnections = maxConnections;
  server.on('connection', (connection) => {
    connectionCount++;
    connection.on('close', releaseConnection);
  });
  // A spectator without a socket polls, and with keep-alive would hold a reserved connection.
  server.prependListener('request', (_request, response) => {
    if (isUsingReserve()) response.setHeader('Connection', 'close');
  });

  return { isUsingReserve };
}
