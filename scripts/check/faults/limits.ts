import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { MAX_NAME_LENGTH } from '@/core/schemas/common';
import { MAX_EVENTS_PER_MATCH, MAX_PAYLOAD_LENGTH } from '@/core/schemas/event';
import { FAILURE_STATUS, failureSchema } from '@/core/schemas/failure';
import { MAX_REMARKS_LENGTH } from '@/core/schemas/match';
import { MAX_EVENTS_PER_PUSH } from '@/core/schemas/sync';
import { MAX_ROSTER } from '@/core/schemas/team';
import { MAX_COURTS } from '@/core/schemas/calendar';
import { MAX_FIXTURES, MAX_TEAMS } from '@/core/schemas/stage';
import { range } from '@/core/tournament/lists';
import { residentMegabytes } from '@/scripts/bench/serverProcess';
import { SIGN_INS_PER_MINUTE } from '@/server/routes/accounts';
import { accepted, PROTOCOL_HEADERS } from '@/test/support/api';
import { CALLS, rowsOf, type Call } from '@/test/support/calls';
import { foundClub, type Club } from '@/test/support/club';
import { greetedSocket } from '@/test/support/syncSocket';
import { pushEvents, putRecord } from '@/test/support/uploads';
import type { Checks, Rig } from './rig';

/** Far more than a refusal takes on a busy machine. */
const AT_ONCE_MS = 10_000;
const SERVER_MEMORY_MB = 400;
const HUGE_BYTES = 500_000_000;
const MESSAGE_TOO_BIG = 1009;

/** Runs attempts that must all be refused, and leave the account and the server's memory as they were. */
const refusing =
  (attempts: (club: Club, rig: Rig) => Promise<void>, prepare?: (club: Club) => Promise<void>) =>
  async (rig: Rig) => {
    const club = await foundClub(rig.server);
    await prepare?.(club);
    const before = await rowsOf(rig.database, club);
    await attempts(club, rig);
    assert.deepEqual(await rowsOf(rig.database, club), before, 'A refusal stored something');
    const megabytes = await residentMegabytes(rig.server);
    assert.ok(megabytes < SERVER_MEMORY_MB, `The server holds ${megabytes} MB`);
  };

async function assertRefused(what: string, send: () => Promise<{ body: unknown }>, code: string) {
  const silence = sleep(AT_ONCE_MS, { body: 'no answer in time' });
  const { body } = await Promise.race([send(), silence]);
  const failure = failureSchema.safeParse(body).data?.error;
  assert.equal(failure?.code, code, `${what} got ${JSON.stringify(body).slice(0, 200)}`);
}

const morePoints = ({ friendly }: Club, count: number) =>
  friendly.table.log
    .slice(-1)
    .flatMap((last) => range(count).map(() => ({ ...last, id: randomUUID() })));

async function passFieldLimits(club: Club) {
  const { api, team, tournament, friendly } = club;
  // Sync leaves room above some limits for merging two devices' additions.
  const farPast = (limit: number) => Array(limit * 10).fill({});
  const justPast = (limit: number) => 'x'.repeat(limit + 1);
  const put =
    (collection: Parameters<typeof putRecord>[1], record: { id: string }, fields: object) => () =>
      putRecord(api, collection, { ...record, ...fields }, 1);
  const pushWith = (payload: Record<string, unknown>) => () =>
    pushEvents(
      api,
      morePoints(club, 1).map((event) => ({ ...event, payload })),
    );
  const [division] = tournament.divisions;
  const putDivision = (fields: object) =>
    put('tournaments', tournament, { divisions: [{ ...division, ...fields }] });

  for (const [what, send] of Object.entries({
    'A long name': put('teams', team, { name: justPast(MAX_NAME_LENGTH) }),
    'A long roster': put('teams', team, { players: farPast(MAX_ROSTER) }),
    'A long remark': put('matches', friendly.record, { remarks: justPast(MAX_REMARKS_LENGTH) }),
    'A long list of teams': putDivision({ teams: farPast(MAX_TEAMS) }),
    'A long list of courts': put('tournaments', tournament, { courts: farPast(MAX_COURTS) }),
    'A long schedule': putDivision({
      stages: [{ ...division?.stages[0], fixtures: farPast(MAX_FIXTURES) }],
    }),
    'A long batch': () => pushEvents(api, morePoints(club, MAX_EVENTS_PER_PUSH + 1)),
    'A long payload': pushWith({ text: justPast(MAX_PAYLOAD_LENGTH) }),
    'A deep payload': pushWith({ list: JSON.parse('['.repeat(1000) + ']'.repeat(1000)) }),
  })) {
    await assertRefused(what, send, 'invalid');
  }
}

async function fillMatch(club: Club) {
  const points = morePoints(club, MAX_EVENTS_PER_MATCH - club.friendly.table.log.length);
  const events = points.map((event, index) => ({ ...event, seq: event.seq + 1 + index }));
  while (events.length > 0)
    await accepted(pushEvents(club.api, events.splice(0, MAX_EVENTS_PER_PUSH)));
}

const passMatchLimit = (club: Club) =>
  assertRefused('One event more', () => pushEvents(club.api, morePoints(club, 1)), 'tooLarge');

/** No body is ever finished, so a server that waits for the end of one never answers. */
async function passBodyLimits(club: Club, { server }: Rig) {
  // JSON allows spaces, so only their number is wrong.
  const spaces = Buffer.alloc(5_000_000, ' ');
  const bomb = Buffer.concat(Array(HUGE_BYTES / spaces.length).fill(gzipSync(spaces)));
  const bodies = {
    announced: { header: { 'content-length': HUGE_BYTES }, start: ' ', code: 'tooLarge' },
    chunked: { header: {}, start: spaces, code: 'tooLarge' },
    compressed: { header: { 'content-encoding': 'gzip' }, start: bomb, code: 'invalid' },
  };
  const calls = Object.values(CALLS).map((callFor): Call => callFor(club));
  for (const [method, path] of [...calls.filter(([, , body]) => body), ['POST', '/auth/session']]) {
    for (const [kind, { header, start, code }] of Object.entries(bodies)) {
      const sending = request(server.url + path, {
        method,
        headers: {
          ...PROTOCOL_HEADERS,
          authorization: `Bearer ${club.token}`,
          'content-type': 'application/json',
          ...header,
        },
      });
      sending.on('error', () => {}).write(start);
      const reply = async () => ({ body: await json((await once(sending, 'response'))[0]) });
      await assertRefused(`${method} ${path} (${kind})`, reply, code).finally(() =>
        sending.destroy(),
      );
    }
  }
}

async function passSignInLimit({ api }: Club) {
  const start = () => api('GET', '/auth/start');
  // Twice the limit at most, since the server's minute may end on the way.
  let left = SIGN_INS_PER_MINUTE * 2;
  while (left > 0 && (await start()).status !== FAILURE_STATUS.rateLimited) left--;
  assert.ok(left > 0, 'Sign-ins are not limited');
}

async function passMessageLimit({ token }: Club, { server }: Rig) {
  const socket = await greetedSocket(server.url, token);
  const impatience = setTimeout(socket.close, AT_ONCE_MS);
  socket.send(' '.repeat(MAX_PAYLOAD_LENGTH * 10));
  assert.equal(await socket.closed, MESSAGE_TOO_BIG);
  clearTimeout(impatience);
}

export const LIMIT_CHECKS: Checks = {
  'past the limit of each field and list': refusing(passFieldLimits),
  "past the limit of a match's events": refusing(passMatchLimit, fillMatch),
  "past the limit of each route's body": refusing(passBodyLimits),
  'past the limit of a socket message': refusing(passMessageLimit),
  'past the limit of sign-ins a minute': refusing(passSignInLimit),
};
