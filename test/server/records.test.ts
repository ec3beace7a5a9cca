import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { TOURNAMENT_FORMATS } from '@/core/schemas/tournament';
import { range } from '@/core/tournament/lists';
import { accepted } from '@/test/support/api';
import { savedTeam } from '@/test/support/club';
import { startFixture } from '@/test/support/published';
import { start } from '@/test/support/table';
import { organize } from '@/test/support/tournaments';
import { putRecord, uploadMatch } from '@/test/support/uploads';
import { test } from './fixtures';

const changesOf = (api, since = 0) => accepted(api('GET', `/sync/changes?since=${since}`));

test.for([...TOURNAMENT_FORMATS.map((format) => [format, 16]), ['roundRobin', 100]])(
  'a %s of %i teams comes back as it was saved',
  async ([format, teams], { server }) => {
    const { api } = await server.signIn();
    const { tournament } = organize(format, teams);
    await accepted(putRecord(api, 'tournaments', tournament));
    expect((await changesOf(api)).tournaments[0].record).toEqual(tournament);
    expect((await accepted(putRecord(api, 'tournaments', tournament))).version).toBe(1);
  },
);

test('of two edits from one version, one is stored and the other is shown it', async ({
  club: { api, team },
}) => {
  const replies = await Promise.all(
    ['One', 'Two'].map((name) => putRecord(api, 'teams', { ...team, name }, 1)),
  );
  const [won, lost] = replies.sort((a, b) => a.status - b.status);
  expect(won.body).toMatchObject({ version: 2, record: { players: team.players } });
  expect(lost).toMatchObject({
    status: 409,
    body: { error: { code: 'staleVersion' }, current: { record: won.body.record, version: 2 } },
  });
});

test('a PUT sets neither owner, summary nor publication', async ({ server, club }) => {
  const { record } = club.friendly;
  const extra = {
    ownerId: (await server.signIn()).account.id,
    published: true,
    slug: 'mine',
    summary: null,
    version: 9,
  };
  expect(
    await accepted(putRecord(club.api, 'matches', { ...record, ...extra, court: '2' }, 1)),
  ).toEqual({
    record: { ...record, court: '2' },
    version: 2,
    change: expect.any(Number),
    summary: expect.objectContaining({ status: 'live' }),
    publication: { published: false, slug: null, showNames: false, version: 0 },
  });
});

test('a deleted record stays deleted, even if its PUT comes late', async ({ server }) => {
  const { api } = await server.signIn();
  const team = savedTeam();
  await accepted(api('DELETE', `/teams/${team.id}`));
  await accepted(api('DELETE', `/teams/${team.id}`));
  expect((await putRecord(api, 'teams', team)).status).toBe(410);
  expect(await changesOf(api)).toMatchObject({
    teams: [],
    deleted: [{ entity: 'team', id: team.id }],
  });
});

test("a fixture's match goes with its tournament and never alone; a discarded one stays", async ({
  club,
}) => {
  const { api, tournament, onCourt1, onCourt2, friendly } = club;
  const discarded = await uploadMatch(api, start().log, {
    tournamentId: tournament.id,
    fixtureId: randomUUID(),
  });
  expect((await api('DELETE', `/matches/${onCourt1.record.id}`)).status).toBe(403);

  await accepted(api('DELETE', `/tournaments/${tournament.id}`));
  const { matches, deleted } = await changesOf(api);
  expect(new Set(matches.map(({ record }) => record))).toEqual(
    new Set([friendly.record, discarded]),
  );
  expect(new Set(deleted.map(({ id }) => id))).toEqual(
    new Set([tournament.id, onCourt1.record.id, onCourt2.record.id]),
  );
});

test('changes come in pages, and a reader misses nothing that is written meanwhile', async ({
  server,
}) => {
  const { api } = await server.signIn();
  const tournaments = range(12).map(() => organize('roundRobin', 3).tournament);
  const teams = range(40).map(() => savedTeam());
  await Promise.all(tournaments.map((record) => accepted(putRecord(api, 'tournaments', record))));
  expect(await changesOf(api)).toMatchObject({ more: true, tournaments: { length: 5 } });

  const seen = [];
  let page = { cursor: 0 };
  async function catchUp() {
    do {
      page = await changesOf(api, page.cursor);
      seen.push(...[...page.teams, ...page.tournaments].map(({ record }) => record.id));
    } while (page.more);
  }
  await Promise.all([
    catchUp(),
    ...teams.map((record) => accepted(putRecord(api, 'teams', record))),
  ]);
  await catchUp();
  expect(seen.sort()).toEqual([...teams, ...tournaments].map(({ id }) => id).sort());
});

test('a cursor from before a restored backup starts again', async ({ club }) => {
  expect(await changesOf(club.api, 1_000_000)).toEqual(await changesOf(club.api));
});

test('a link survives unpublishing, and reaches other devices', async ({
  club: { api, friendly, tournament },
}) => {
  for (const [collection, { id }] of [
    ['matches', friendly.record],
    ['tournaments', tournament],
  ]) {
    const path = `/${collection}/${id}/publish`;
    const { slug, ...first } = await accepted(api('POST', path));
    expect([slug, first]).toEqual([
      expect.stringMatching(/^[a-z\d]{16}$/),
      { published: true, showNames: false, version: 1 },
    ]);
    expect(await accepted(api('DELETE', path))).toMatchObject({ published: false, slug });

    const { cursor } = await changesOf(api);
    await accepted(api('POST', path, { showNames: true }));
    expect((await changesOf(api, cursor))[collection]).toMatchObject([
      { version: 1, publication: { published: true, slug, showNames: true, version: 3 } },
    ]);
  }
});

test('a fixture can be played although its match was deleted before the schedule arrived', async ({
  club: { api },
}) => {
  const desk = organize('singleElim', 4);
  await accepted(api('DELETE', `/matches/${desk.match(1).matchId}`));
  await accepted(putRecord(api, 'tournaments', desk.tournament));
  const { path } = await startFixture(api, desk.tournament, desk.match(1));
  expect((await accepted(api('GET', path))).summary.status).toBe('live');
});
