import { afterAll, beforeAll, expect, test } from 'vitest';
import { changesSchema } from '@/core/schemas/sync';
import { listTeams } from '@/core/tournament/record';
import { TEST_LOGINS } from '@/dev/loginPage';
import { ensureSampleData } from '@/dev/sample/ensureSampleData';
import { accepted, apiAt } from '@/test/support/api';
import { startTestServer } from '@/test/support/server';

let server, slug, fetchChanges;
beforeAll(async () => {
  server = await startTestServer();
  slug = await ensureSampleData(server.context);
  const { api } = await server.signIn(TEST_LOGINS[0]);
  fetchChanges = () => accepted(api('GET', '/sync/changes'));
});
afterAll(() => server.close());

test('the sample tournament is published with finished and live matches', async () => {
  const { details } = await accepted(apiAt(server.url)('GET', `/live/${slug}`));
  const states = details.fixtures.map(({ state }) => state);
  expect(states).toEqual(expect.arrayContaining(['finished', 'live']));
});

test('the sample tournament is a weekend of 16 and 12 pairs, about half played', async () => {
  const { details } = await accepted(apiAt(server.url)('GET', `/live/${slug}`));
  expect(details.divisions.map(({ teams }) => teams.length)).toEqual([16, 12]);
  expect(Math.abs(details.progress.played / details.progress.total - 0.5)).toBeLessThan(0.1);
});

test('the sample records match the sync schema', async () => {
  expect(changesSchema.safeParse(await fetchChanges()).error).toBeUndefined();
});

test('the first test login owns the sample records', async () => {
  const { teams, tournaments } = await fetchChanges();
  expect(tournaments).toMatchObject([{ publication: { slug } }]);
  expect(teams.map(({ record }) => record.id)).toEqual(
    expect.arrayContaining(listTeams(tournaments[0].record).map(({ id }) => id)),
  );
});

test('a second call returns the same slug', async () => {
  expect(await ensureSampleData(server.context)).toBe(slug);
});

test('a second call stores nothing', async () => {
  const { cursor } = await fetchChanges();
  await ensureSampleData(server.context);
  expect((await fetchChanges()).cursor).toBe(cursor);
});
