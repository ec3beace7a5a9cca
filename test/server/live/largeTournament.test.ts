import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { courtPath, tournamentPath, venuePath } from '@/core/public/addresses';
import { organizeLargeTournament, publishWithResults } from '@/test/support/largeTournament';
import { startFixture } from '@/test/support/published';
import { startTestServer } from '@/test/support/server';
import { addressOf, feedPath } from '@/web/address';
import { applyLiveMessage } from '@/web/applyLiveMessage';
import { connectSpectator, soon } from './spectator';

/** Of 300 KB, the script, the styles and the Latin and extended Latin fonts take 265. */
const MAX_HTML_BYTES = 35_000;
const RESULT_COUNTS = [0, 2475, 4950];

let server, organizer;
const publications = new Map();

beforeAll(async () => {
  server = await startTestServer();
  const unplayed = organizeLargeTournament();
  for (const resultCount of RESULT_COUNTS.toReversed()) {
    organizer = await server.signIn();
    publications.set(
      resultCount,
      await publishWithResults(organizer, server.database, unplayed, resultCount),
    );
  }
}, 120_000);
afterAll(() => server.close());

const fetchJson = async (path, { url } = server) => (await fetch(url + path)).json();

/** Returns the compressed size of a page, its view, and the feed that its script follows. */
async function fetchPage(path) {
  const response = await fetch(server.url + path);
  const [, json] = /<script id="data"[^>]*>(.*?)<\/script>/.exec(await response.text());
  const { view } = JSON.parse(json);
  const topic = { ...addressOf(path.split('?')[0]), selection: view.details.selection };
  const byteCount = Number(response.headers.get('Content-Length') ?? Infinity);
  return { byteCount, view, topic, feed: feedPath(topic, view.version) };
}

const connectPage = ({ feed, view }, { url } = server) =>
  connectSpectator(url, feed.replace('/live/', ''), view);

const PAGES = {
  schedule: ({ slug }) => tournamentPath(slug),
  standings: ({ slug }) => `${tournamentPath(slug)}?tab=standings`,
  team: ({ slug, driver }) => `${tournamentPath(slug)}?team=${driver.division.teams[0].id}`,
  venue: ({ slug }) => venuePath(slug),
  court: ({ slug }) => courtPath(slug, 1, 'tv'),
};
const CASES = Object.keys(PAGES).flatMap((name) => RESULT_COUNTS.map((count) => [name, count]));

test.each(CASES)('the %s page with %i results fits its byte budget', async (name, resultCount) => {
  const page = await fetchPage(PAGES[name](publications.get(resultCount)));
  expect(page.byteCount).toBeLessThan(MAX_HTML_BYTES);
});

test.each(Object.keys(PAGES))('the socket of the %s page repeats nothing', async (name) => {
  const page = await fetchPage(PAGES[name](publications.get(2475)));
  const { messages } = await connectPage(page);
  expect(messages).toEqual([{ type: 'state', state: null, patch: [], version: page.view.version }]);
});

test('a poll repeats nothing', async () => {
  const { feed, view } = await fetchPage(PAGES.schedule(publications.get(2475)));
  expect(await fetchJson(feed)).toEqual({
    type: 'state',
    state: null,
    patch: [],
    version: view.version,
  });
});

test('another server process recognizes the version of a page', async () => {
  const otherServer = await startTestServer({ database: server.database });
  onTestFinished(() => otherServer.close());
  const page = await fetchPage(PAGES.schedule(publications.get(2475)));
  expect((await connectPage(page, otherServer)).messages).toMatchObject([{ patch: [] }]);
});

test('points between the HTML and the socket arrive as one small patch', async () => {
  const { slug, driver } = publications.get(0);
  const page = await fetchPage(tournamentPath(slug));
  const scorer = await startFixture(organizer.api, driver.tournament, driver.match(1));
  await scorer.send((table) => table.play('A'));
  await scorer.send((table) => table.play('B'));

  const spectator = await connectPage(page);
  await soon(() => spectator.details.fixtures[0].score?.sets).toEqual([[1, 1]]);
  expect(spectator.details).toEqual((await fetchJson(feedPath(page.topic))).details);
  expect(JSON.stringify(spectator.messages).length).toBeLessThan(4000);
});

test('a point keeps the identity of the other fixtures, so their cards are not rendered', async () => {
  const { slug, driver } = publications.get(0);
  const scorer = await startFixture(organizer.api, driver.tournament, driver.match(2));
  const { view, feed } = await fetchPage(tournamentPath(slug));
  await scorer.send((table) => table.play('A'));

  const listChangedNumbers = async () =>
    applyLiveMessage(view, await fetchJson(feed))
      .details.fixtures.filter((fixture) => !view.details.fixtures.includes(fixture))
      .map(({ number }) => number);
  await soon(listChangedNumbers).toEqual([2]);
});

test.each([
  ['the next page', ({ selection }) => ({ ...selection, count: 144 })],
  ['the standings', () => ({ panel: 'standings' })],
  ['a team', ({ divisions }) => ({ panel: 'schedule', team: divisions[0].teams[0].id })],
])(
  'turning to %s patches the excerpt, and leaves its courts and teams',
  async (_, getSelection) => {
    const { topic, view } = await fetchPage(PAGES.schedule(publications.get(2475)));
    const nextTopic = { ...topic, selection: getSelection(view.details) };
    const { details } = applyLiveMessage(view, await fetchJson(feedPath(nextTopic, view.version)));
    expect(details).toEqual((await fetchJson(feedPath(nextTopic))).details);
    expect(details.courtFixtures).toBe(view.details.courtFixtures);
    expect(details.divisions).toBe(view.details.divisions);
  },
);

test('an unknown version gets the whole excerpt', async () => {
  const { topic, view } = await fetchPage(PAGES.schedule(publications.get(2475)));
  expect(await fetchJson(feedPath(topic, 'unknown'))).toEqual({ type: 'state', ...view });
});

test.each(['count=5000', 'count=-1', 'start=x', 'date=tomorrow'])(
  'the invalid parameter %s is ignored',
  async (parameter) => {
    const path = `/live/${publications.get(2475).slug}?panel=schedule`;
    expect(await fetchJson(`${path}&${parameter}`)).toEqual(await fetchJson(path));
  },
);

test('the feed without parameters has every fixture', async () => {
  const { details } = await fetchJson(`/live/${publications.get(4950).slug}`);
  expect(details.fixtures).toHaveLength(4950);
});
