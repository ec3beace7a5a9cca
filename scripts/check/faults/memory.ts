import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { MAX_EVENTS_PER_MATCH, type MatchEvent, type MatchLog } from '@/core/schemas/event';
import { MAX_EVENTS_PER_PUSH } from '@/core/schemas/sync';
import { accepted, type Api } from '@/test/support/api';
import { foundClub } from '@/test/support/club';
import { start } from '@/test/support/table';
import { pushEvents, uploadMatch } from '@/test/support/uploads';
import { feedPath } from '@/web/address';
import type { Checks, Rig } from './rig';

/** 45 KB of JSON, and about 1 MB of heap. */
const HEAVY_NOTE = { type: 'note', team: null, payload: { list: Array(15_000).fill({}) } };

type CreateContent = (index: number) => Partial<MatchEvent>;

/** `count` events that continue `log`. */
function createEvents(log: MatchLog, count: number, createContent: CreateContent): MatchEvent[] {
  const last = log.at(-1) ?? assert.fail('log is empty');
  return Array.from({ length: count }, (_, index) => ({
    ...last,
    id: randomUUID(),
    seq: last.seq + 1 + index,
    createdAt: new Date(Date.parse(last.createdAt) + 1 + index).toISOString(),
    ...createContent(index),
  }));
}

async function uploadLongMatch(api: Api, log: MatchLog, createContent: CreateContent) {
  const { id } = await uploadMatch(api, log);
  const events = createEvents(log, MAX_EVENTS_PER_MATCH - log.length, createContent);
  while (events.length > 0) await accepted(pushEvents(api, events.splice(0, MAX_EVENTS_PER_PUSH)));
  return id;
}

/** Publishes a match and opens a spectator's socket. Resolves once it has the match's state. */
async function watchMatch(rig: Rig, api: Api, matchId: string) {
  const { slug } = await accepted(api('POST', `/matches/${matchId}/publish`));
  const socket = new WebSocket(rig.server.url.replace('http', 'ws') + feedPath({ slug }));
  rig.afterwards(() => socket.terminate());
  const [first] = await Promise.race([once(socket, 'message'), once(socket, 'close')]);
  assert.match(String(first), /^\{"type":"state"/);
  return socket;
}

/** Copies a match in SQL, which is far quicker than uploading it. Returns the copy's id. */
async function copyMatch({ database }: Rig, matchId: string) {
  const copyId = randomUUID();
  for (const [table, column] of [
    ['matches', 'id'],
    ['events', 'match_id'],
  ]) {
    await database.query(
      `insert into ${table} select copy.* from ${table} as original,
         json_populate_record(original, json_build_object('${column}', $2::text)) as copy
       where original.${column} = $1`,
      [matchId, copyId],
    );
  }
  return copyId;
}

async function exceedPassQuota({ server }: Rig) {
  const { pass, onCourt1 } = await foundClub(server);
  const events = createEvents(onCourt1.table.log, 560, () => HEAVY_NOTE);
  const [first, ...others] = [1, ...Array<number>(14).fill(40)].map((size) =>
    events.splice(0, size),
  );
  await accepted(pushEvents(pass.api, first ?? []));
  const replies = await Promise.all(others.map((batch) => pushEvents(pass.api, batch)));
  assert.deepEqual(new Set(replies.map(({ body }) => body.error?.code)), new Set(['tooLarge']));
}

async function storeHeavyLogs({ server, short }: Rig) {
  const { api } = await server.signIn();
  for (let index = 0; index < (short ? 30 : 80); index++) {
    const { log } = start();
    await uploadMatch(api, [...log, ...createEvents(log, 7, () => HEAVY_NOTE)]);
  }
  await accepted(api('GET', '/health'));
}

async function watchLongMatches(rig: Rig) {
  const { api } = await rig.server.signIn();
  const ordinary = await uploadMatch(api, start().play('AB').log);
  const ordinarySocket = await watchMatch(rig, api, ordinary.id);
  const alternatePoints: CreateContent = (index) => ({ team: index % 2 ? 'B' : 'A' });
  const longId = await uploadLongMatch(api, start().play('AB').log, alternatePoints);

  const longSockets: WebSocket[] = [];
  while (longSockets.length < (rig.short ? 16 : 113)) {
    longSockets.push(await watchMatch(rig, api, await copyMatch(rig, longId)));
  }

  assert.ok(
    longSockets.some(({ readyState }) => readyState !== WebSocket.OPEN),
    'Every long log is still in memory',
  );
  await accepted(api('GET', '/health'));
  assert.equal(
    ordinarySocket.readyState,
    WebSocket.OPEN,
    "An ordinary match's spectator was dropped",
  );
}

async function storeManyCorrections({ server }: Rig) {
  const { api } = await server.signIn();
  const { log } = start().play('AB'.repeat(400));
  // Each gives a rally to the team that won it, so the score stays.
  const changeRally: CreateContent = (index) => {
    const { id, team } = log[1 + (index % (log.length - 1))] ?? assert.fail('No such rally');
    const payload = { kind: 'change', set: 1, targetId: id, action: { type: 'point', team } };
    return { type: 'correction', team: null, payload };
  };
  const id = await uploadLongMatch(api, log, changeRally);
  const { summary } = await accepted(api('GET', `/matches/${id}`));
  assert.deepEqual([summary.eventCount, summary.sets], [MAX_EVENTS_PER_MATCH, [[400, 400]]]);
}

export const MEMORY_CHECKS: Checks = {
  'memory: a pass sends 25 MB of empty objects': exceedPassQuota,
  'memory: an account stores many logs of empty objects': storeHeavyLogs,
  'memory: spectators watch many 10,000-event matches': watchLongMatches,
  'memory: a log of 10,000 events is mostly corrections': storeManyCorrections,
};
