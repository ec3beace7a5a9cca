import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { FAILURE_STATUS, failureSchema } from '@/core/schemas/failure';
import { changesSchema, matchDownloadSchema } from '@/core/schemas/sync';
import { PROTOCOL_HEADERS } from './api';
import { CALLS, rowsOf, type Call } from './calls';
import { foundClub, type AnyServer, type Club } from './club';
import type { TestDatabase } from './database';
import './seed';
import { spoiledJson, spoiledPath } from './spoil';
import { greetedSocket } from './syncSocket';

const PATIENCE_MS = 20_000;
const EVENT_ID = randomUUID();
const SECRET = 'a'.repeat(43);

const OPEN_CALLS: Record<string, () => Call> = {
  'GET /auth/start': () => [
    'GET',
    `/auth/start?redirect=rallybook%3A%2F%2Fsign-in&challenge=${SECRET}&state=${SECRET}`,
  ],
  'GET /auth/callback': () => ['GET', `/auth/callback?code=${SECRET}&state=${SECRET}`],
  'POST /auth/session': () => ['POST', '/auth/session', { code: SECRET, verifier: SECRET }],
  'GET /auth/provider': () => ['GET', '/auth/provider'],
  'GET /health': () => ['GET', '/health'],
  'GET /app/:file': () => ['GET', '/app/assets/missing.png'],
};

interface Target {
  server: AnyServer;
  database: TestDatabase;
  runs: number;
}

type NamedCheck = [name: string, check: (target: Target) => Promise<void>];

async function checkRoute({ server, database, runs }: Target, callFor: (club: Club) => Call) {
  const club = await foundClub(server);
  const [method, path, body] = callFor(club);
  const inPath = fc.record({ path: spoiledPath(path), body: fc.constant(JSON.stringify(body)) });
  const inBody = body && fc.record({ path: fc.constant(path), body: spoiledJson(body) });
  let rows = await rowsOf(database, club);

  for (const request of fc.sample(
    inBody ? fc.oneof(inPath, inBody, inBody, inBody) : inPath,
    runs,
  )) {
    const response = await fetch(server.url + request.path, {
      method,
      body: request.body,
      headers: {
        ...PROTOCOL_HEADERS,
        authorization: `Bearer ${club.token}`,
        'content-type': 'application/json',
      },
      redirect: 'manual',
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    const reply = await response.text();
    const exchange = `${method} ${request.path} ${request.body?.slice(0, 4000)} got ${response.status} ${reply}`;
    const before = rows;
    rows = await rowsOf(database, club);
    // Some odd values are valid. After one is saved, the next PUT must start from the first version again.
    if (response.status < 400) {
      if (method === 'PUT' && body) {
        await database.query(`update ${path.split('/')[1]} set version = 1 where owner_id = $1`, [
          club.account.id,
        ]);
        rows = await rowsOf(database, club);
      }
      continue;
    }
    assert.ok(response.status < 500, exchange);
    assert.ok(failureSchema.parse(JSON.parse(reply)).error.message, exchange);
    assert.deepEqual(rows, before, exchange);
  }
  changesSchema.parse((await (await server.signIn(club.login)).api('GET', '/sync/changes')).body);
}

async function checkMessage(
  { server, database, runs }: Target,
  messageFor: (club: Club) => object,
) {
  const club = await foundClub(server);
  for (const message of fc.sample(spoiledJson(messageFor(club)), runs)) {
    const before = await rowsOf(database, club);
    const socket = await greetedSocket(server.url, club.token);
    const impatience = setTimeout(socket.close, PATIENCE_MS);
    // With an id of its own, a valid event is stored and not taken for a repeat.
    const answer = await socket.ask(message.replace(EVENT_ID, randomUUID()));
    clearTimeout(impatience);
    socket.close();
    if (answer.type !== 'refused') continue;
    assert.ok(FAILURE_STATUS[answer.error.code] < 500, `${message} got ${answer.error.code}`);
    assert.deepEqual(await rowsOf(database, club), before, message);
  }
  matchDownloadSchema.parse((await club.api('GET', `/matches/${club.friendly.record.id}`)).body);
}

/** By name. Each throws on a 500, a hang, an unexplained refusal, or a refusal that stored anything. */
export const BAD_INPUT_CHECKS: NamedCheck[] = [
  ...Object.entries({ ...CALLS, ...OPEN_CALLS }).map(([route, callFor]): NamedCheck => [
    route,
    (target) => checkRoute(target, callFor),
  ]),
  ['socket hello', (target) => checkMessage(target, ({ token }) => ({ type: 'hello', token }))],
  [
    'socket event',
    (target) =>
      checkMessage(target, ({ friendly }) => ({
        type: 'event',
        event: { ...friendly.table.sub('A', 7, 1).log.at(-1), id: EVENT_ID },
      })),
  ],
];
