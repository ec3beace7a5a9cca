import { describe, expect, it } from 'vitest';
import { idSchema } from '@/core/schemas/common';
import { checkResultChange } from '@/core/tournament/view/guards';
import { findMatchFixture } from '@/core/tournament/record';
import { championOf } from '@/core/tournament/queries';
import {
  getCourtStatus,
  goesThrough,
  filterFixtures,
  findNextFixture,
} from '@/core/tournament/view/queries';
import { acceptRecordedTeams, reinstateTeam } from '@/core/tournament/teamEdits';
import {
  TournamentDriver,
  createDraft,
  createFinishedSummary,
  organize,
  parseSets,
} from '@/test/support/tournaments';

const NO_WINNER = { status: 'abandoned', ending: 'abandoned', ranking: null };
const VOID = { ...NO_WINNER, ending: 'void' };

const changing = (desk, number) =>
  checkResultChange(desk.tournament, desk.view, desk.match(number).id);

it('derives the status', () => {
  const desk = organize('singleElim', 2);
  expect(new TournamentDriver(createDraft('singleElim', 2)).view.status).toBe('draft');
  expect(organize('custom', 2).view.status).toBe('scheduled');
  expect(desk.view.status).toBe('scheduled');
  expect(desk.begin(1).view.status).toBe('running');
  expect(desk.record(1, '21-3 21-3').view.status).toBe('finished');
});

it('finds a fixture by its match’s id, but not in another schedule', () => {
  const desk = organize('singleElim', 4);
  const { id, matchId } = desk.match(2);
  expect(findMatchFixture(desk.tournament, idSchema.parse(matchId)).id).toBe(id);
  expect(findMatchFixture(organize('singleElim', 4).tournament, matchId)).toBeUndefined();
});

it('turns round a match that was scored with the teams the other way', () => {
  const desk = organize('singleElim', 2);
  desk.summaries.set(
    desk.match(1).matchId,
    createFinishedSummary([desk.team('T2'), desk.team('T1')], parseSets('21-3 21-4')),
  );
  expect(desk.match(1)).toMatchObject({
    winner: 1,
    score: { sets: parseSets('3-21 4-21'), setsWon: [0, 2] },
  });
});

describe('changing a result', () => {
  it('is refused once a match that depends on it has begun, naming that match', () => {
    const desk = organize('singleElim', 4).win('T1', 'T2');
    expect(changing(desk, 1)).toBeNull();
    expect(changing(desk.begin(3), 1)).toEqual({ code: 'dependentBegun', number: 3 });
    expect(changing(desk, 3)).toBeNull();
  });

  it('is refused for a whole group once its knockout has begun', () => {
    const desk = organize('playoffs', 3, { options: { advancePerGroup: 2 } }).win('T1', 'T1', 'T2');
    expect(changing(desk, 1)).toBeNull();
    expect(changing(desk.begin(4), 1)).toEqual({ code: 'dependentBegun', number: 4 });
  });
});

describe('a match that advances nobody', () => {
  it.each([
    ['conflict', { inConflict: true }],
    ['noWinner', NO_WINNER],
  ])('%s', (state, changes) => {
    const desk = organize('singleElim', 4).record(1, '21-3 21-3', changes);
    expect(desk.match(1).state).toBe(state);
    expect(desk.sides(3)).toBe('Winner of match 1 v Winner of match 2');
  });

  it('one between the wrong teams, until the organizer accepts it or mends its source', () => {
    const desk = organize('singleElim', 4).win('T1', 'T2', 'T1').record(1, '3-21 3-21');
    expect(desk.match(3).state).toBe('wrongTeams');
    expect(desk.view.ranking).toBeNull();
    expect(changing(desk, 1)).toBeNull();
    desk.edit((tournament, view) => acceptRecordedTeams(tournament, view, desk.match(3).id));
    expect(desk.ranking).toEqual(['1 T1', '2 T2', '3 T4', '4 T3']);
  });
});

describe('a void', () => {
  it('passes a bye on', () => {
    const desk = organize('singleElim', 4).record(1, '9-3', VOID).win('T3');
    expect(desk.match(3)).toMatchObject({ state: 'bye', court: null, time: null });
    expect(desk.ranking[0]).toBe('1 T3');
  });

  it('leaves a final with no champion', () => {
    expect(championOf(organize('singleElim', 2).record(1, '9-3', VOID).view)).toBeUndefined();
    expect(championOf(organize('singleElim', 2).win('T2').view).name).toBe('T2');
  });

  it('counts for neither team', () => {
    const [table] = organize('roundRobin', 2).record(1, '9-3', VOID).view.tables;
    expect(table).toMatchObject({
      complete: true,
      lines: [{ played: 0, pointsWon: 0 }, { played: 0 }],
    });
  });
});

describe('a withdrawal', () => {
  it('keeps the team’s results, and gives its other opponents the nominal score', () => {
    const { lines } = organize('roundRobin', 3).win('T1').withdraw('T1').view.tables[0];
    expect(
      lines.map(({ team, pointsWon, pointsLost }) => `${team.name} ${pointsWon}:${pointsLost}`),
    ).toEqual(['T2 42:0', 'T1 42:72', 'T3 30:42']);
  });

  it('with group matches to play passes the team’s place in the knockout to the next', () => {
    const desk = organize('playoffs', 4, { options: { advancePerGroup: 2 } })
      .win('T1', 'T1')
      .withdraw('T1')
      .win('T2', 'T2', 'T3');
    const [table] = desk.view.tables;
    expect(table.lines.map((line) => `${line.team.name} ${goesThrough(table, line)}`)).toEqual([
      'T2 true',
      'T1 false',
      'T3 true',
      'T4 false',
    ]);
    expect(desk.win('T3').ranking).toEqual(['1 T3', '2 T2', '3 T1', '4 T4']);
  });

  it('after the group leaves the draw as it is, though the team won a match there by default', () => {
    const desk = organize('playoffs', 4, { options: { advancePerGroup: 2 } })
      .withdraw('T4')
      .win('T1', 'T1', 'T2')
      .withdraw('T1', '2027-06-05T12:00:00.000Z');
    expect(desk.ranking).toEqual(['1 T2', '2 T1', '3 T3', '4 T4']);
  });

  it('cannot be taken back once the pair’s heat has gone ahead without it', () => {
    const desk = organize('sideOutQualification', 4).withdraw('T1').record(1, '0-15-4');
    const { error } = reinstateTeam(desk.tournament, desk.view, desk.team('T1').id);
    expect(error).toEqual({ code: 'begun', number: 1 });
  });

  it('does not take back a default that the team had already won', () => {
    const desk = organize('singleElim', 4)
      .withdraw('T1')
      .withdraw('T4', '2027-06-05T12:00:00.000Z');
    expect(desk.win('T2').ranking.slice(0, 2)).toEqual(['1 T2', '2 T4']);
  });

  it('can be taken back until a match that depends on its defaults has begun', () => {
    const desk = organize('singleElim', 4).withdraw('T1').win('T2');
    const reinstate = () => reinstateTeam(desk.tournament, desk.view, desk.team('T1').id);
    expect(new TournamentDriver(reinstate().value).match(1).state).toBe('ready');
    desk.begin(3);
    expect(reinstate().error).toEqual({ code: 'dependentBegun', number: 3 });
  });
});

it('tells what a court has on, and where a team plays next', () => {
  const desk = organize('roundRobin', 4).record(1, '21-3 21-3').begin(3);
  const { fixtures } = desk.view;
  expect(filterFixtures(fixtures, { court: 2 }).map(({ number }) => number)).toEqual([2, 4, 6]);
  expect(getCourtStatus(fixtures, 1)).toMatchObject({
    last: { number: 1 },
    live: { number: 3 },
    next: { number: 5 },
  });
  expect(getCourtStatus(fixtures, 2)).toMatchObject({
    last: null,
    live: null,
    next: { number: 2 },
  });
  expect(['T1', 'T2'].map((name) => findNextFixture(fixtures, desk.team(name).id).number)).toEqual([
    3, 2,
  ]);
});

describe('two teams that withdraw with only their match against each other left', () => {
  function withdrawFirstTeam() {
    const tournamentDriver = organize('playoffs', 4, {
      options: { groupCount: 1, advancePerGroup: 2 },
    });
    for (const number of [1, 2, 3, 4, 5, 6]) {
      const [first, second] = tournamentDriver.sides(number).split(' v ');
      const isBetweenTopSeeds = [first, second].sort().join() === 'T1,T2';
      if (!isBetweenTopSeeds)
        tournamentDriver.record(number, first < second ? '21-9 21-9' : '9-21 9-21');
    }
    return tournamentDriver.withdraw('T1', '2027-06-05T10:00:00.000Z');
  }

  it('both fail to qualify', () => {
    const tournamentDriver = withdrawFirstTeam().withdraw('T2', '2027-06-05T11:00:00.000Z');
    expect(tournamentDriver.sides(7)).toBe('T3 v T4');
  });

  it('do not change a knockout that began before the second withdrawal', () => {
    const tournamentDriver = withdrawFirstTeam()
      .record(7, '21-9 21-9', { startedAt: '2027-06-05T10:30:00.000Z' })
      .withdraw('T2', '2027-06-05T11:00:00.000Z');
    expect(tournamentDriver.sides(7)).toBe('T2 v T3');
  });
});

describe('matches played out of schedule order', () => {
  const EARLIER = '2027-06-05T08:00:00.000Z';
  const LATER = '2027-06-05T09:00:00.000Z';
  const LIVE = { status: 'live', ending: null, ranking: null, endedAt: null };

  it('give a court the last result by end time', () => {
    const { view } = organize('roundRobin', 4)
      .record(3, '21-9 21-9', { endedAt: EARLIER })
      .record(1, '21-9 21-9', { endedAt: LATER });
    expect(getCourtStatus(view.fixtures, 1).last.number).toBe(1);
  });

  it('give a court the live match by start time', () => {
    const { view } = organize('roundRobin', 4)
      .record(3, '1-0', { ...LIVE, startedAt: EARLIER })
      .record(1, '1-0', { ...LIVE, startedAt: LATER });
    expect(getCourtStatus(view.fixtures, 1).live.number).toBe(1);
  });
});
