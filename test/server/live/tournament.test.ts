import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { range } from '@/core/tournament/lists';
import { listFixtures, mapFixtures } from '@/core/tournament/record';
import { apiAt } from '@/test/support/api';
import { publishTournament, startFixture } from '@/test/support/published';
import { startTestServer } from '@/test/support/server';
import { organize } from '@/test/support/tournaments';
import { putRecord } from '@/test/support/uploads';
import { connectSpectator, soon } from './spectator';

let server, api, get;
beforeAll(async () => {
  server = await startTestServer();
  ({ api } = await server.signIn());
  get = (path) => apiAt(server.url)('GET', path);
});
afterAll(() => server.close());

test('a point sends that match’s update and nothing else', async () => {
  const desk = organize('roundRobin', 16, { courts: 4 });
  const slug = await publishTournament(api, desk.tournament);
  const scorer = await startFixture(api, desk.tournament, desk.view.fixtures[2]);
  const spectator = await connectSpectator(server.url, slug);

  await scorer.send((table) => table.play('A'));
  await soon(() => spectator.messages.slice(1)).toEqual([
    {
      type: 'state',
      state: null,
      patch: [
        { op: 'replace', path: '/fixtures/2/score/sets/0/0', value: 1 },
        { op: 'replace', path: '/fixtures/2/score/lastEventAt', value: expect.any(String) },
      ],
      version: expect.any(String),
    },
  ]);
});

test('a patch reproduces a schedule whose order of play is reversed', async () => {
  const { tournament } = organize('playoffs', 8);
  const slug = await publishTournament(api, tournament);
  const spectator = await connectSpectator(server.url, slug);

  const fixtures = listFixtures(tournament);
  const reversed = mapFixtures(tournament, (fixture) => {
    const { time, court } = fixtures.at(-1 - fixtures.indexOf(fixture));
    return { ...fixture, time, court };
  });
  await putRecord(api, 'tournaments', reversed, 1);

  await soon(() => spectator.messages.at(-1)).toHaveProperty('patch');
  expect(spectator.details).toEqual((await get(`/live/${slug}`)).body.details);
});

test('results flow on to the final ranking, on another server too', async () => {
  const other = await startTestServer({ database: server.database });
  onTestFinished(other.close);
  const { tournament } = organize('playoffs', 6);
  const slug = await publishTournament(api, tournament);
  const spectator = await connectSpectator(other.url, slug);
  const poll = async () => (await get(`/live/${slug}`)).body.details;

  let scorer;
  for (let details = await poll(); !details.divisions[0].ranking; details = await poll()) {
    scorer = await startFixture(
      api,
      tournament,
      details.fixtures.find(({ state }) => state === 'ready'),
    );
    await scorer.send((table) => table.winSets('BB'));
  }
  await soon(() => spectator.details).toEqual(await poll());
  expect(spectator.details.divisions[0].ranking).toHaveLength(6);

  await scorer.send((table) => table.undo());
  await soon(() => spectator.details.divisions[0].ranking).toBeNull();
});

test('a court’s feed goes on to its next match, and follows a late schedule', async () => {
  const desk = organize('roundRobin', 3, { courts: 1 });
  const slug = await publishTournament(api, desk.tournament);
  const court = await connectSpectator(server.url, `${slug}/court/1`);
  const shown = () => [
    court.details.fixture?.number,
    court.details.next?.number,
    court.state?.phase,
  ];
  expect(shown()).toEqual([undefined, 1, undefined]);

  const first = await startFixture(api, desk.tournament, desk.match(1));
  await first.send((table) => table.winSets('AA'));
  await soon(shown).toEqual([1, 2, 'over']);
  await startFixture(api, desk.tournament, desk.match(2));
  await soon(shown).toEqual([2, 3, 'playing']);

  await putRecord(api, 'tournaments', desk.win('T1').begin(2).runLate(15).tournament, 1);
  await soon(() => court.details.next.time).toBe(desk.toInstant('10:55'));
});

test('a crowd that opens, polls and connects together costs no more queries than one spectator', async () => {
  const query = vi.spyOn(server.context.db.$client, 'query');
  onTestFinished(() => query.mockRestore());
  async function queriesFor(crowd) {
    const slug = await publishTournament(api, organize('roundRobin', 4).tournament);
    query.mockClear();
    await Promise.all(
      range(crowd).flatMap(() => [
        get(`/t/${slug}`),
        get(`/live/${slug}`),
        connectSpectator(server.url, slug),
      ]),
    );
    return query.mock.calls.length;
  }
  const alone = await queriesFor(1);
  expect(alone).toBeGreaterThan(0);
  expect(await queriesFor(100)).toBe(alone);
});

test('a scorer’s rename does not change the names on a tournament’s board', async () => {
  const driver = organize('singleElim', 2);
  const slug = await publishTournament(api, driver.tournament);
  const scorer = await startFixture(api, driver.tournament, driver.match(1));
  const { A, B } = scorer.table.state.teams;
  const swapped = {
    A: { name: B.name, colour: A.colour, players: [] },
    B: { name: A.name, colour: B.colour, players: [] },
  };
  await scorer.send((table) => table.correct({ kind: 'names', teams: swapped }));

  const { state } = (await get(`/live/${slug}/court/1`)).body;
  expect(state.teams.map(({ name }) => name)).toEqual(['T1', 'T2']);
});
