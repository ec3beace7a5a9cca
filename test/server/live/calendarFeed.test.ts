import ICAL from 'ical.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { getCalendarPath } from '@/core/public/addresses';
import { accepted } from '@/test/support/api';
import { publishTournament } from '@/test/support/published';
import { startTestServer } from '@/test/support/server';
import { createBadge, organize } from '@/test/support/tournaments';
import { putRecord } from '@/test/support/uploads';

let server, api;
beforeAll(async () => {
  server = await startTestServer();
  ({ api } = await server.signIn());
});
afterAll(() => server.close());

async function readEvents(path) {
  const text = await (await fetch(server.url + path)).text();
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  return components.map((component) => {
    const { uid, sequence, summary, description, location, startDate, endDate } = new ICAL.Event(
      component,
    );
    return {
      uid,
      sequence,
      summary,
      description,
      location,
      start: String(startDate),
      end: String(endDate),
    };
  });
}

async function publishFeed({ tournament }, teamId?) {
  return getCalendarPath(await publishTournament(api, tournament), teamId);
}

test('an event has the teams, UTC times and the court’s address', async () => {
  const driver = organize('singleElim', 2, { stage: { matchMinutes: 40 } });
  const fields = { name: 'North Hall', address: 'Quay 4, Kiel' };
  driver.edit({ type: 'editCourt', courtId: driver.court(1).id, fields });
  expect(await readEvents(await publishFeed(driver))).toMatchObject([
    {
      summary: 'T1 – T2',
      start: '2027-06-05T07:00:00Z',
      end: '2027-06-05T07:40:00Z',
      location: 'North Hall, Quay 4, Kiel',
    },
  ]);
});

test('a postponed match keeps its UID and has a higher SEQUENCE', async () => {
  const driver = organize('singleElim', 2);
  const path = await publishFeed(driver);
  const [before] = await readEvents(path);

  const slot = { courtId: driver.court(1).id, time: driver.toInstant('12:00', '2027-06-08') };
  driver.edit({ type: 'rescheduleFixture', fixtureId: driver.match(1).id, slot });
  await accepted(putRecord(api, 'tournaments', driver.tournament, 1));

  await expect
    .poll(() => readEvents(path))
    .toMatchObject([{ uid: before.uid, start: '2027-06-08T10:00:00Z' }]);
  expect((await readEvents(path))[0].sequence).toBeGreaterThan(before.sequence);
});

test('a match without a date has no event', async () => {
  const driver = organize('roundRobin', 3);
  driver.edit({ type: 'rescheduleFixture', fixtureId: driver.match(1).id, slot: null });
  expect(await readEvents(await publishFeed(driver))).toHaveLength(2);
});

test('the feed of 528 matches has the next 500', async () => {
  const driver = organize('roundRobin', 33, { courts: 16 });
  const events = await readEvents(await publishFeed(driver));
  expect(events.map(({ uid }) => uid)).toEqual(
    driver.view.fixtures.slice(0, 500).map(({ id }) => id),
  );
});

test('a team’s feed has only its matches', async () => {
  const driver = organize('roundRobin', 4);
  const events = await readEvents(await publishFeed(driver, driver.team('T2').id));
  expect(events.map(({ summary }) => summary)).toEqual(
    Array(3).fill(expect.stringContaining('T2')),
  );
});

test('a team’s feed has its duty', async () => {
  const driver = organize('roundRobin', 3, { courts: 1, planning: { hasDuty: true } });
  const events = await readEvents(await publishFeed(driver, driver.team('T2').id));
  expect(events.filter(({ summary }) => summary.startsWith('Referee: T2'))).toHaveLength(1);
});

test('a name with iCalendar delimiters stays text', async () => {
  const teams = [createBadge('Żółć; a, b\\n END:VEVENT'), createBadge('B')];
  const [event] = await readEvents(await publishFeed(organize('singleElim', 2, { teams })));
  expect(event.summary).toBe(`${teams[0].name} – B`);
});

test('the lang parameter selects the language', async () => {
  const [event] = await readEvents(`${await publishFeed(organize('singleElim', 2))}?lang=de`);
  expect(event.description).toBe('Harbour Open · Spiel 1 · Finale');
});

test('the feed of an unknown team is not found', async () => {
  const path = await publishFeed(organize('singleElim', 2), createBadge('Other').id);
  expect((await fetch(server.url + path)).status).toBe(404);
});

test('the feed closes with the page', async () => {
  const driver = organize('singleElim', 2);
  const path = await publishFeed(driver);
  expect(await readEvents(path)).toHaveLength(1);
  await accepted(api('DELETE', `/tournaments/${driver.tournament.id}/publish`));
  await expect.poll(async () => (await fetch(server.url + path)).status).toBe(404);
});
