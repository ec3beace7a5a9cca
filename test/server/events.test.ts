import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { mergeEvents } from '@/core/log/log';
import { summarize } from '@/core/log/summary';
import { range } from '@/core/tournament/lists';
import { accepted, apiAt } from '@/test/support/api';
import { fiveSetMatch, start, Table } from '@/test/support/table';
import { organize } from '@/test/support/tournaments';
import { pushEvents, putRecord, uploadMatch } from '@/test/support/uploads';
import { startServer, test } from './fixtures';

const download = ({ api }, id, since = 0) => accepted(api('GET', `/matches/${id}?since=${since}`));

test('a whole match goes up in one request, and a repeat adds nothing', async ({ club }) => {
  const { log, matchId } = fiveSetMatch();
  await uploadMatch(club.api, log);
  const again = await accepted(pushEvents(club.api, log));
  expect(again).toEqual({
    matchId,
    stored: log.map(({ id }) => id),
    change: expect.any(Number),
    merged: null,
  });
  expect(await download(club, matchId)).toMatchObject({ events: log, summary: summarize(log) });
});

test('a cursor brings only the events stored since', async ({ club }) => {
  const { table } = club.friendly;
  const { cursor } = await download(club, table.matchId);
  const added = table.play('AB').log.slice(-2);
  await accepted(pushEvents(club.api, [...added, ...added]));
  expect((await download(club, table.matchId, cursor)).events).toEqual(added);
});

test('two events with one seq are both stored, and answered with the merged log', async ({
  club,
}) => {
  const phone = club.friendly.table.play('A').log;
  const tablet = new Table(club.friendly.table.log).play('B').log;
  await accepted(pushEvents(club.api, phone.slice(-1)));
  expect(await pushEvents(club.api, tablet.slice(-1))).toMatchObject({
    status: 409,
    body: { stored: [tablet.at(-1).id], merged: mergeEvents(phone, tablet) },
  });
  expect((await download(club, club.friendly.record.id)).summary.inConflict).toBe(true);
});

test('events racing through two servers are each stored once, under a true summary', async ({
  server,
  club,
}) => {
  const { url } = await startServer({ database: server.database });
  const { log, matchId } = club.friendly.table.playTo(12, 10);
  const apis = [club.api, apiAt(url, club.token)];
  await Promise.all(log.flatMap((event) => apis.map((api) => accepted(pushEvents(api, [event])))));
  expect(await download(club, matchId)).toMatchObject({ events: log, summary: summarize(log) });
});

test('a log held in memory does not outlive its deletion on another server', async ({
  server,
  club,
}) => {
  const { url } = await startServer({ database: server.database });
  const { table } = club.friendly;
  await accepted(apiAt(url, club.token)('DELETE', `/matches/${table.matchId}`));
  expect((await pushEvents(club.api, table.log)).status).toBe(410);
});

test.for(['this', 'another'])(
  'a match that was deleted on %s server and created again stores its re-sent events',
  async (deletingServer, { server, club }) => {
    const { url } =
      deletingServer === 'this' ? server : await startServer({ database: server.database });
    const tournamentDriver = organize('roundRobin', 3);
    const { matchId } = tournamentDriver.match(1);
    const log = club.friendly.table.log.map((event) => ({ ...event, matchId }));
    await uploadMatch(club.api, log);
    await accepted(apiAt(url, club.token)('DELETE', `/matches/${matchId}`));
    // A schedule that names the match removes its tombstone.
    await accepted(putRecord(club.api, 'tournaments', tournamentDriver.tournament));

    await uploadMatch(club.api, log);
    expect(await download(club, matchId)).toMatchObject({ events: log, summary: summarize(log) });
  },
);

test('an illegal event, an unknown type and any text in a payload come back as sent', async ({
  club,
}) => {
  const { log, matchId } = club.friendly.table.play('AB');
  const events = [
    { ...log.at(-2), set: 4 },
    { ...log.at(-1), type: 'challenge', payload: { z: '\0 \ud800 \\ " {NULL} Зенит', a: [null] } },
  ];
  await accepted(pushEvents(club.api, events));
  const stored = await download(club, matchId);
  expect(stored.events.slice(-2)).toEqual(events);
  expect(stored.summary.sets).toEqual([[2, 1]]);
});

test('events need their match', async ({ club }) => {
  expect((await pushEvents(club.api, start().log)).status).toBe(404);
});

test.for([
  { limit: '10000 events', batches: 9, count: 1000, note: '' },
  { limit: '8 MB', batches: 4, count: 40, note: 'x'.repeat(47_000) },
])('a log stops at $limit', async ({ limit, batches, count, note }, { club }) => {
  const { log, matchId } = club.friendly.table;
  let seq = log.length;
  const push = () =>
    pushEvents(
      club.api,
      range(count).map(() => ({
        ...log[1],
        id: randomUUID(),
        seq: ++seq,
        type: 'note',
        payload: { note },
      })),
    );
  for (let batch = 0; batch < batches; batch++) await accepted(push());
  expect(await push()).toMatchObject({
    status: 413,
    body: { error: { message: expect.stringContaining(limit) } },
  });
  expect((await download(club, matchId)).events).toHaveLength(log.length + batches * count);
});
