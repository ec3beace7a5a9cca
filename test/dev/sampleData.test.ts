import { afterAll, beforeAll, expect, test } from 'vitest';
import { changesSchema } from '@/core/schemas/sync';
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

test('the sample records match the sync schema', async () => {
  expect(changesSchema.safeParse(await fetchChanges()).error).toBeUndefined();
});

test('the first test login owns the sample records', async () => {
  const { teams, tournaments } = await fetchChanges();
  expect(tournaments).toMatchObject([{ publication: { slug } }]);
  expect(teams).toHaveLength(tournaments[0].record.divisions[0].teams.length);
});

test('a second call returns the same slug', async () => {
  expect(await ensureSampleData(server.context)).toBe(slug);
});

test('a second call stores nothing', async () => {
  const { cursor } = await fetchChanges();
  await ensureSampleData(server.context);
  expect((await fetchChanges()).cursor).toBe(cursor);
});
