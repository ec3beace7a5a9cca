import assert from 'node:assert/strict';
import { dequal } from 'dequal';
import { summarize } from '@/core/log/summary';
import type { MatchLog } from '@/core/schemas/event';
import { matchDownloadSchema } from '@/core/schemas/sync';
import { createJsonPatch } from '@/server/live/patch';
import { accepted, type Api } from '@/test/support/api';
import type { Device } from '@/test/support/device';

const asJson = (value: object): object => JSON.parse(JSON.stringify(value));

/** Names the first difference only, since a view runs to hundreds of events. */
export function assertSame(view: string, actual: object, expected: object) {
  const [first, ...more] = createJsonPatch(asJson(actual), asJson(expected));
  const mend = JSON.stringify(first)?.slice(0, 200);
  assert.ok(!first, `${view} differs: it needs ${mend} and ${more.length} more changes`);
}

function assertLog(view: string, actual: MatchLog, shown: MatchLog) {
  if (dequal(actual, shown)) return;
  assert.equal(
    actual.length,
    shown.length,
    `${view} has ${actual.length} of ${shown.length} events`,
  );
  assertSame(view, actual, shown);
}

export const matchIdIn = (log: MatchLog) => log[0]?.matchId ?? assert.fail('The log is empty');

/** The device holds exactly these events, lists the match accordingly, and has set nothing aside. */
export async function assertOnDevice(view: string, device: Device, shown: MatchLog) {
  const id = matchIdIn(shown);
  assert.ok(device.match(id), `${view} lacks a match`);
  assertLog(view, await device.log(id), shown);
  assertSame(`The list on ${view}`, [device.match(id)?.summary], [summarize(shown)]);
  assert.deepEqual(device.status()?.rejected ?? [], []);
}

export async function assertOnServer(api: Api, shown: MatchLog) {
  const reply = await accepted(api('GET', `/matches/${matchIdIn(shown)}`));
  const { events, summary } = matchDownloadSchema.parse(reply);
  assertLog('The server', events, shown);
  assertSame("The server's summary", [summary], [summarize(shown)]);
}
