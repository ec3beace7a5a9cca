import type { Page } from '@playwright/test';

/** Counts what `page` receives from now on: HTTP as transferred, with headers, and socket payloads. */
export async function recordTraffic(page: Page) {
  const traffic = { httpBytes: 0, socketBytes: 0 };
  const session = await page.context().newCDPSession(page);
  session.on('Network.loadingFinished', ({ encodedDataLength }) => {
    traffic.httpBytes += encodedDataLength;
  });
  session.on('Network.webSocketFrameReceived', ({ response }) => {
    traffic.socketBytes += Buffer.byteLength(response.payloadData);
  });
  await session.send('Network.enable');
  return traffic;
}
