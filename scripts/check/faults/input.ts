import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import fc from 'fast-check';
import WebSocket from 'ws';
import {
  courtPath,
  fixturePath,
  matchPath,
  qrCodePath,
  tournamentPath,
  venuePath,
} from '@/core/public/addresses';
import { BAD_INPUT_CHECKS } from '@/test/support/badInput';
import { rowsOf } from '@/test/support/calls';
import { foundClub } from '@/test/support/club';
import { publish } from '@/test/support/published';
import { spoiledJson, spoiledPath } from '@/test/support/spoil';
import { feedPath } from '@/web/address';
import { PATIENCE_MS, type Checks, type Rig } from './rig';

const READER_HEAP_MB = 192;

const runsOf = ({ short }: Rig) => (short ? 5 : 200);

async function fuzzPublicPaths(rig: Rig) {
  const { api, tournament, onCourt1 } = await foundClub(rig.server);
  const slug = await publish(api, `/tournaments/${tournament.id}`);
  const matchId = onCourt1.record.id;
  // `spoiledPath` replaces only ids, numbers and query values, so a slug to be fuzzed is '0'.
  const paths = [
    ...[matchPath('0'), matchPath('0', 'overlay'), qrCodePath('0'), feedPath({ slug: '0' })],
    venuePath('0'),
    `${tournamentPath(slug)}?team=${tournament.divisions[0]?.teams[0]?.id}&tab=standings`,
    `${courtPath(slug, 1, 'tv')}?mirror=1`,
    `${courtPath(slug, 1, 'overlay')}?position=top`,
    ...[fixturePath(slug, matchId), feedPath({ slug, matchId }), feedPath({ slug, court: 1 })],
  ];
  for (const path of paths.flatMap((each) => fc.sample(spoiledPath(each), runsOf(rig)))) {
    const reply = await fetch(rig.server.url + path, { signal: AbortSignal.timeout(PATIENCE_MS) });
    assert.ok(reply.status < 500 && (await reply.text()), `${path} got ${reply.status}`);
  }
}

async function speakAsSpectator(rig: Rig) {
  const club = await foundClub(rig.server);
  const slug = await publish(club.api, `/matches/${club.friendly.record.id}`);
  const before = await rowsOf(rig.database, club);
  const message = { type: 'event', event: club.friendly.table.play('A').log.at(-1) };
  for (const text of [JSON.stringify(message), ...fc.sample(spoiledJson(message), runsOf(rig))]) {
    const socket = new WebSocket(rig.server.url + feedPath({ slug }));
    socket.on('open', () => socket.send(text));
    await once(socket, 'close', { signal: AbortSignal.timeout(PATIENCE_MS) });
  }
  assert.deepEqual(await rowsOf(rig.database, club), before);
}

/** In a process of its own, which can be held to a heap and stopped if it hangs. */
const feedReader = (reader: string) => (rig: Rig) =>
  promisify(execFile)(
    process.execPath,
    [
      `--max-old-space-size=${READER_HEAP_MB}`,
      '--import=tsx',
      `${__dirname}/readers.ts`,
      reader,
      String(runsOf(rig) * 20),
    ],
    { timeout: PATIENCE_MS },
  );

export const INPUT_CHECKS: Checks = {
  ...Object.fromEntries(
    BAD_INPUT_CHECKS.map(([name, check]) => [
      `bad input to ${name}`,
      (rig: Rig) => check({ ...rig, runs: runsOf(rig) }),
    ]),
  ),
  'bad input to the public pages and feeds': fuzzPublicPaths,
  "bad input to a spectator's socket": speakAsSpectator,
  'bad input to the roster and team list readers': feedReader('paste'),
  'bad input to the backup reader': feedReader('backup'),
};
