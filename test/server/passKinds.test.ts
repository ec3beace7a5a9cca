import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { RESET } from '@/core/log/applyAction';
import { openConflict, settleConflict } from '@/core/log/conflict';
import { accepted, apiAt } from '@/test/support/api';
import { CALLS, rowsOf } from '@/test/support/calls';
import { savedTeam } from '@/test/support/club';
import { startFixture } from '@/test/support/published';
import { greetedSocket } from '@/test/support/syncSocket';
import { Table } from '@/test/support/table';
import { describeSides, editDraft, organize } from '@/test/support/tournaments';
import { blankMatchRecord, pushEvents, putRecord } from '@/test/support/uploads';
import { test } from './fixtures';
import { ALLOWED, attemptMatchCalls, pullChanges, REFUSED } from './passAttempts';

// In the club's knockout, T1 plays T4 on court 1, and T2 plays T3 on court 2.

async function issuePass(server, club, target, { id } = club.tournament) {
  const pass = await accepted(club.api('PUT', `/tournaments/${id}/passes/${target}`));
  return { ...pass, api: apiAt(server.url, pass.secret) };
}

const issueTeamPass = (server, club, name) => issuePass(server, club, club.desk.team(name).id);

describe('a team pass', () => {
  test('covers its team’s matches and no other, over HTTP and on a socket', async ({
    server,
    club,
  }) => {
    const league = organize('roundRobin', 4, { startDate: '2099-06-06' });
    await accepted(putRecord(club.api, 'tournaments', league.tournament));
    const { secret } = await issuePass(server, club, league.team('T1').id, league.tournament);

    for (const fixture of league.view.fixtures) {
      const { table, path } = await startFixture(club.api, league.tournament, fixture);
      const { record } = await accepted(club.api('GET', path));
      const expected = describeSides(fixture).includes('T1') ? ALLOWED : REFUSED;
      expect(await attemptMatchCalls(server, secret, { record, table })).toEqual(expected);
    }
    for (const match of [club.friendly, club.onCourt1, club.onCourt2]) {
      expect(await attemptMatchCalls(server, secret, match)).toEqual(REFUSED);
    }
  });

  test('covers the final once its team has reached it', async ({ server, club }) => {
    const passes = [
      await issueTeamPass(server, club, 'T1'),
      await issueTeamPass(server, club, 'T4'),
    ];
    const { id: fixtureId, matchId: id } = club.desk.match(3);
    const record = blankMatchRecord({ id, fixtureId, tournamentId: club.tournament.id });
    const createFinal = () =>
      Promise.all(passes.map(async ({ api }) => (await putRecord(api, 'matches', record)).status));

    expect(await createFinal()).toEqual([403, 403]);
    await accepted(pushEvents(club.api, club.onCourt1.table.winSets('AA').log));
    expect(await createFinal()).toEqual([200, 403]);
  });

  test('loses a match on an open socket when its team leaves the fixture', async ({
    server,
    club,
  }) => {
    const socket = await greetedSocket(
      server.url,
      (await issueTeamPass(server, club, 'T1')).secret,
    );
    const [first, second] = club.onCourt1.table.play('AA').log.slice(-2);
    expect((await socket.sendEvent(first)).type).toBe('stored');

    const [teamId, otherTeamId] = [club.desk.team('T1').id, club.desk.team('T2').id];
    const swapped = editDraft(club.tournament, { type: 'swapTeams', teamId, otherTeamId });
    const discards = [club.onCourt1.record.id, club.onCourt2.record.id];
    await accepted(putRecord(club.api, 'tournaments', swapped, 1, discards));
    expect((await socket.sendEvent(second)).error.code).toBe('forbidden');
  });

  test('reads the licences of its own saved team, and not of its opponent', async ({
    server,
    club,
  }) => {
    const league = organize('roundRobin', 3, { startDate: '2099-06-06' });
    await accepted(putRecord(club.api, 'tournaments', league.tournament));
    for (const entrant of league.division.teams) {
      const team = savedTeam(entrant);
      const players = [{ ...team.players[0], licence: `${team.name} player licence` }];
      const staff = { 'coach.name': 'Ana Li', 'coach.licence': `${team.name} coach licence` };
      await accepted(putRecord(club.api, 'teams', { ...team, players, staff }));
    }
    const { teams } = await pullChanges(
      await issuePass(server, club, league.team('T1').id, league.tournament),
    );
    expect(teams.map(({ record }) => record.staff['coach.name'])).toEqual(Array(3).fill('Ana Li'));
    expect(
      JSON.stringify(teams)
        .match(/T\d \w+ licence/g)
        .sort(),
    ).toEqual(['T1 coach licence', 'T1 player licence']);
  });

  test('is not made for a team outside the tournament', async ({ club }) => {
    const path = `/tournaments/${club.tournament.id}/passes/${randomUUID()}`;
    expect((await club.api('PUT', path)).status).toBe(404);
  });
});

describe('a result that a captain reported', () => {
  const UNDO = { type: 'undo' };
  const DEFAULT_BY_A = { type: 'result', payload: { kind: 'default', loser: 'A' } };

  const getSummary = async (club) =>
    (await accepted(club.api('GET', `/matches/${club.onCourt1.record.id}`))).summary;

  /** T1's captain reports a win over T4. */
  async function reportResult(server, club) {
    const reporter = await issueTeamPass(server, club, 'T1');
    const finished = club.onCourt1.table.winSets('AA');
    await accepted(pushEvents(reporter.api, finished.log));
    return { reporter, finished, opponent: await issueTeamPass(server, club, 'T4') };
  }

  /** T4's captain uploads the opposite result, entered before the first one arrived. */
  async function raiseConflict(server, club) {
    const { finished, opponent } = await reportResult(server, club);
    const offline = new Table(club.onCourt1.table.log).press(DEFAULT_BY_A);
    const { body } = await pushEvents(opponent.api, offline.log);
    const merged = new Table(body.merged, offline.deviceId);
    const keepDevice = ({ deviceId }) =>
      pushEvents(
        opponent.api,
        merged.press(settleConflict(openConflict(merged.log), [deviceId])).log.slice(-1),
      );
    return { finished, offline, keepDevice };
  }

  test.for([
    ['an Undo', UNDO],
    ['another result', DEFAULT_BY_A],
    ['a reset', RESET],
  ])(
    'refuses %s from the opponent, even with the reporter’s device id',
    async ([, action], { server, club }) => {
      const { finished, opponent } = await reportResult(server, club);
      expect((await pushEvents(opponent.api, finished.press(action).log)).status).toBe(403);
      expect(await getSummary(club)).toMatchObject({ ending: 'played', setsWon: [2, 0] });
    },
  );

  test('can be changed by that captain', async ({ server, club }) => {
    const { finished, reporter } = await reportResult(server, club);
    await accepted(pushEvents(reporter.api, finished.press(UNDO).log));
    expect((await getSummary(club)).status).toBe('live');
  });

  test('is no longer that captain’s once the desk has changed it', async ({ server, club }) => {
    const { finished, reporter } = await reportResult(server, club);
    const changed = finished.press(DEFAULT_BY_A);
    await accepted(pushEvents((await issuePass(server, club, 'desk')).api, changed.log));
    expect((await pushEvents(reporter.api, changed.press(UNDO).log)).status).toBe(403);
  });

  test('is in conflict with one that the opponent entered offline', async ({ server, club }) => {
    await raiseConflict(server, club);
    expect((await getSummary(club)).inConflict).toBe(true);
  });

  test('cannot be dropped by the opponent in that conflict', async ({ server, club }) => {
    const { offline, keepDevice } = await raiseConflict(server, club);
    expect((await keepDevice(offline)).status).toBe(403);
  });

  test('can be accepted by the opponent in that conflict', async ({ server, club }) => {
    const { finished, keepDevice } = await raiseConflict(server, club);
    await accepted(keepDevice(finished));
    expect(await getSummary(club)).toMatchObject({ inConflict: false, setsWon: [2, 0] });
  });
});

test('a desk pass covers every court, and nothing outside the tournament', async ({
  server,
  club,
}) => {
  const { secret } = await issuePass(server, club, 'desk');
  expect(await attemptMatchCalls(server, secret, club.onCourt1)).toEqual(ALLOWED);
  expect(await attemptMatchCalls(server, secret, club.onCourt2)).toEqual(ALLOWED);
  expect(await attemptMatchCalls(server, secret, club.friendly)).toEqual(REFUSED);
});

test('desk and team passes are refused every call of the organizer', async ({ server, club }) => {
  const passes = [await issuePass(server, club, 'desk'), await issueTeamPass(server, club, 'T1')];
  const rowsBefore = await rowsOf(server.database, club);
  for (const [route, createCall] of Object.entries(CALLS)) {
    if (route === 'GET /pass' || route === 'GET /sync/changes') continue;
    for (const { api } of passes) expect((await api(...createCall(club))).status, route).toBe(403);
  }
  expect(await rowsOf(server.database, club)).toEqual(rowsBefore);
});

describe('a dispute', () => {
  /** Sends the match on court 1 with `disputes`, and returns those that are then stored. */
  async function putDisputes(club, { api }, disputes) {
    const path = `/matches/${club.onCourt1.record.id}`;
    const { record, version } = await accepted(club.api('GET', path));
    await accepted(putRecord(api, 'matches', { ...record, disputes }, version));
    return (await accepted(club.api('GET', path))).record.disputes;
  }

  async function raiseDispute(server, club) {
    const pass = await issueTeamPass(server, club, 'T4');
    return putDisputes(club, pass, { [pass.teamId]: 'We won set 2' });
  }

  test('is raised by its team’s pass', async ({ server, club }) => {
    expect(await raiseDispute(server, club)).toEqual({ [club.desk.team('T4').id]: 'We won set 2' });
  });

  test('is raised by no other pass', async ({ server, club }) => {
    const passes = [
      club.pass,
      await issueTeamPass(server, club, 'T1'),
      await issuePass(server, club, 'desk'),
    ];
    for (const pass of passes) {
      expect(await putDisputes(club, pass, { [club.desk.team('T4').id]: 'Wrong' })).toEqual({});
    }
  });

  test('cannot be removed by the opponent or the court', async ({ server, club }) => {
    const disputes = await raiseDispute(server, club);
    for (const pass of [club.pass, await issueTeamPass(server, club, 'T1')]) {
      expect(await putDisputes(club, pass, undefined)).toEqual(disputes);
    }
  });

  test('is settled by the desk', async ({ server, club }) => {
    await raiseDispute(server, club);
    expect(await putDisputes(club, await issuePass(server, club, 'desk'), {})).toEqual({});
  });

  test('reaches no other team', async ({ server, club }) => {
    await raiseDispute(server, club);
    const pullAsTeam = async (name) =>
      JSON.stringify(await pullChanges(await issueTeamPass(server, club, name)));
    expect(await pullAsTeam('T1')).toContain('We won set 2');
    expect(await pullAsTeam('T2')).not.toMatch(/We won set 2|dispute/);
  });
});
