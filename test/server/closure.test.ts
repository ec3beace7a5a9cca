import { expect } from 'vitest';
import { RESET } from '@/core/log/applyAction';
import { summarize } from '@/core/log/summary';
import { accepted, apiAt } from '@/test/support/api';
import { closeMatch, reopenMatch } from '@/test/support/scoreSheets';
import { Table } from '@/test/support/table';
import { pushEvents, putRecord } from '@/test/support/uploads';
import { test } from './fixtures';

const DEFAULT_BY_A = { kind: 'default', loser: 'A' };
const CLOSED_WIN_BY_A = { isClosed: true, setsWon: [2, 0], inConflict: false };

const downloadMatch = ({ api, onCourt1 }) => accepted(api('GET', `/matches/${onCourt1.record.id}`));

/** Plays the match on court 1 to a win by A, closes it, and uploads it through `api`. */
async function uploadClosedMatch(club, api) {
  const finished = club.onCourt1.table.winSets('AA');
  const closed = closeMatch(finished);
  await accepted(pushEvents(api, closed.log));
  return { finished, closed };
}

test.for([
  ['an Undo', { type: 'undo' }],
  ['a default', { type: 'result', payload: DEFAULT_BY_A }],
  ['a reset', RESET],
])('%s from a pass is stored and does not change a closed result', async ([, action], { club }) => {
  const { finished } = await uploadClosedMatch(club, club.api);
  const event = new Table(finished.log).press(action).log.at(-1);
  await pushEvents(club.pass.api, [event]);
  const { summary, events } = await downloadMatch(club);
  expect(summary).toMatchObject(CLOSED_WIN_BY_A);
  expect(events).toContainEqual(event);
});

test('a second closing with an earlier time does not displace the stored one', async ({ club }) => {
  await uploadClosedMatch(club, club.api);
  const earlier = closeMatch(new Table(club.onCourt1.table.log).result(DEFAULT_BY_A));
  const { body } = await pushEvents(club.pass.api, earlier.log);
  expect((await downloadMatch(club)).summary).toMatchObject(CLOSED_WIN_BY_A);
  expect(summarize(body.merged)).toMatchObject(CLOSED_WIN_BY_A);
});

test('the owner reopens from any device what a pass closed', async ({ club }) => {
  const { closed } = await uploadClosedMatch(club, club.pass.api);
  await accepted(pushEvents(club.api, reopenMatch(new Table(closed.log)).log));
  expect((await downloadMatch(club)).summary.isClosed).toBeUndefined();
});

test('a pass reopens on the device that closed the match', async ({ club }) => {
  const { closed } = await uploadClosedMatch(club, club.pass.api);
  await accepted(pushEvents(club.pass.api, reopenMatch(closed).log));
  expect((await downloadMatch(club)).summary.isClosed).toBeUndefined();
});

test.for([
  ['the pass that replaced it', 200, 1],
  ['a desk pass', 403, 'desk'],
])(
  'reopening what a revoked court pass closed, %s gets %i',
  async ([, status, target], { server, club }) => {
    const { closed } = await uploadClosedMatch(club, club.pass.api);
    const passesPath = `/tournaments/${club.tournament.id}/passes`;
    await accepted(club.api('DELETE', `${passesPath}/1`));
    const { secret } = await accepted(club.api('PUT', `${passesPath}/${target}`));
    expect((await pushEvents(apiAt(server.url, secret), reopenMatch(closed).log)).status).toBe(
      status,
    );
  },
);

test('a pass cannot reopen on another device', async ({ club }) => {
  const { closed } = await uploadClosedMatch(club, club.pass.api);
  const { status } = await pushEvents(club.pass.api, reopenMatch(new Table(closed.log)).log);
  expect(status).toBe(403);
});

test('a pass cannot reopen by claiming the owner’s device id', async ({ club }) => {
  const { closed } = await uploadClosedMatch(club, club.api);
  expect((await pushEvents(club.pass.api, reopenMatch(closed).log)).status).toBe(403);
});

test('a reopening without a reason is refused', async ({ club }) => {
  const { closed } = await uploadClosedMatch(club, club.api);
  const event = reopenMatch(closed).log.at(-1);
  const { status } = await pushEvents(club.api, [
    { ...event, payload: { ...event.payload, reason: '' } },
  ]);
  expect(status).toBe(400);
});

test('a pass cannot close a match that is in play', async ({ club }) => {
  const closing = closeMatch(club.onCourt1.table.winSets('AA')).log.at(-1);
  expect((await pushEvents(club.pass.api, [closing])).status).toBe(400);
});

test('a pass receives the details of the matches that it covers, and of no other', async ({
  club,
}) => {
  const saveScorer = ({ record }, name) =>
    accepted(putRecord(club.api, 'matches', { ...record, details: { 'scorer.name': name } }, 1));
  await saveScorer(club.onCourt1, 'Covered Scorer');
  await saveScorer(club.onCourt2, 'Secret Scorer');
  const changes = JSON.stringify(await accepted(club.pass.api('GET', '/sync/changes?since=0')));
  expect(changes).toContain('Covered Scorer');
  expect(changes).not.toContain('Secret');
});
