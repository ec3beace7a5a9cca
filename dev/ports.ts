import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** The preferred port if it is free, or else any. A server must know its address before it listens. */
export async function freePort(preferred = 0, host = LOOPBACK): Promise<number> {
  const probe = createServer();
  try {
    await once(probe.listen(preferred, host), 'listening');
  } catch (error) {
    if (preferred === 0) throw error;
    return freePort(0, host);
  }
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
