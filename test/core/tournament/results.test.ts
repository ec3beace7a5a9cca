import { describe, expect, it } from 'vitest';
import { idSchema } from '@/core/schemas/common';
import { checkResultChange } from '@/core/tournament/view/guards';
import { findMatchFixture } from '@/core/tournament/record';
import {
  getCourtStatus,
  goesThrough,
  filterFixtures,
  findNextFixture,
} from '@/core/tournament/view/queries';
import {
  TournamentDriver,
  createDraft,
  createFinishedSummary,
  organize,
  parseSets,
} from '@/test/support/tournaments';

const NO_WINNER = { status: 'abandoned', ending: 'abandoned', ranking: null };
const VOID = { ...NO_WINNER, ending: 'void' };

const changing = (driver, number) =>
  checkResultChange(driver.tournament, driver.view, driver.match(number).id);

it('derives the status', () => {
  const driver = organize('singleElim', 2);
  expect(new TournamentDriver(createDraft('singleElim', 2)).view.status).toBe('draft');
  expect(organize('custom', 2).view.status).toBe('scheduled');
  expect(driver.view.status).toBe('scheduled');
  expect(driver.begin(1).view.status).toBe('running');
  expect(driver.record(1, '21-3 21-3').view.status).toBe('finished');
});

it('finds a fixture by its match’s id, but not in another schedule', () => {
  const driver = organize('singleElim', 4);
  const { id, matchId } = driver.match(2);
  expect(findMatchFixture(driver.tournament, idSchema.parse(matchId)).id).toBe(id);
  expect(findMatchFixture(organize('singleElim', 4).tournament, matchId)).toBeUndefined();
});

it('turns round a match that was scored with the teams the other way', () => {
  const driver = organize('singleElim', 2);
  driver.summaries.set(
    driver.match(1).matchId,
    createFinishedSummary([driver.team('T2'), driver.team('T1')], parseSets('21-3 21-4')),
  );
  expect(driver.match(1)).toMatchObject({
    winner: 1,
    score: { sets: parseSets('3-21 4-21'), setsWon: [0, 2] },
  });
});

describe('changing a result', () => {
  it('is refused once a match that depends on it has begun, naming that match', () => {
    const driver = organize('singleElim', 4).win('T1', 'T2');
    expect(changing(driver, 1)).toBeNull();
    expect(changing(driver.begin(3), 1)).toEqual({ code: 'dependentBegun', number: 3 });
    expect(changing(driver, 3)).toBeNull();
  });

  it('is refused for a whole group once its knockout has begun', () => {
    const driver = organize('playoffs', 3, { options: { advancePerGroup: 2 } }).win(
      'T1',
      'T1',
      'T2',
    );
    expect(changing(driver, 1)).toBeNull();
    expect(changing(driver.begin(4), 1)).toEqual({ code: 'dependentBegun', number: 4 });
  });
});

describe('a match that advances nobody', () => {
  it.each([
    ['conflict', { inConflict: true }],
    ['noWinner', NO_WINNER],
  ])('%s', (state, changes) => {
    const driver = organize('singleElim', 4).record(1, '21-3 21-3', changes);
    expect(driver.match(1).state).toBe(state);
    expect(driver.sides(3)).toBe('Winner of match 1 v Winner of match 2');
  });

  it('one between the wrong teams, until the organizer accepts it or mends its source', () => {
    const driver = organize('singleElim', 4).win('T1', 'T2', 'T1').record(1, '3-21 3-21');
    expect(driver.match(3).state).toBe('wrongTeams');
    expect(driver.view.divisions[0].ranking).toBeNull();
    expect(changing(driver, 1)).toBeNull();
    driver.edit({ type: 'acceptRecordedTeams', fixtureId: driver.match(3).id });
    expect(driver.ranking).toEqual(['1 T1', '2 T2', '3 T4', '4 T3']);
  });
});

describe('a void', () => {
  it('passes a bye on', () => {
    const driver = organize('singleElim', 4).record(1, '9-3', VOID).win('T3');
    expect(driver.match(3)).toMatchObject({ state: 'bye', court: null, time: null });
    expect(driver.ranking[0]).toBe('1 T3');
  });

  it('leaves a final with no champion', () => {
    expect(organize('singleElim', 2).record(1, '9-3', VOID).view.divisions[0].winners).toEqual([]);
    expect(organize('singleElim', 2).win('T2').view.divisions[0].winners[0].team.name).toBe('T2');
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
    const driver = organize('playoffs', 4, { options: { advancePerGroup: 2 } })
      .win('T1', 'T1')
      .withdraw('T1')
      .win('T2', 'T2', 'T3');
    const [table] = driver.view.tables;
    expect(table.lines.map((line) => `${line.team.name} ${goesThrough(table, line)}`)).toEqual([
      'T2 true',
      'T1 false',
      'T3 true',
      'T4 false',
    ]);
    expect(driver.win('T3').ranking).toEqual(['1 T3', '2 T2', '3 T1', '4 T4']);
  });

  it('after the group leaves the draw as it is, though the team won a match there by default', () => {
    const driver = organize('playoffs', 4, { options: { advancePerGroup: 2 } })
      .withdraw('T4')
      .win('T1', 'T1', 'T2')
      .withdraw('T1', '2027-06-05T12:00:00.000Z');
    expect(driver.ranking).toEqual(['1 T2', '2 T1', '3 T3', '4 T4']);
  });

  it('cannot be taken back once the pair’s heat has gone ahead without it', () => {
    const driver = organize('sideOutQualification', 4).withdraw('T1').record(1, '0-15-4');
    const { error } = driver.tryEdits({ type: 'reinstateTeam', teamId: driver.team('T1').id });
    expect(error).toEqual({ code: 'changesBegunMatch', number: 1 });
  });

  it('does not take back a default that the team had already won', () => {
    const driver = organize('singleElim', 4)
      .withdraw('T1')
      .withdraw('T4', '2027-06-05T12:00:00.000Z');
    expect(driver.win('T2').sides(3)).toBe('T4 v T2');
  });

  it('can be taken back until a match that depends on its defaults has begun', () => {
    const driver = organize('singleElim', 4).withdraw('T1').win('T2');
    const reinstate = () =>
      driver.tryEdits({ type: 'reinstateTeam', teamId: driver.team('T1').id });
    expect(new TournamentDriver(reinstate().value).match(1).state).toBe('ready');
    driver.begin(3);
    expect(reinstate().error).toEqual({ code: 'changesBegunMatch', number: 3 });
  });
});

it('tells what a court has on, and where a team plays next', () => {
  const driver = organize('roundRobin', 4).record(1, '21-3 21-3').begin(3);
  const { fixtures } = driver.view;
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
  expect(
    ['T1', 'T2'].map((name) => findNextFixture(fixtures, driver.team(name).id).number),
  ).toEqual([3, 2]);
});

describe('two teams that withdraw with only their match against each other left', () => {
  function withdrawFirstTeam() {
    const driver = organize('playoffs', 4, {
      options: { groupCount: 1, advancePerGroup: 2 },
    });
    for (const number of [1, 2, 3, 4, 5, 6]) {
      const [first, second] = driver.sides(number).split(' v ');
      const isBetweenTopSeeds = [first, second].sort().join() === 'T1,T2';
      if (!isBetweenTopSeeds) driver.record(number, first < second ? '21-9 21-9' : '9-21 9-21');
    }
    return driver.withdraw('T1', '2027-06-05T10:00:00.000Z');
  }

  it('both fail to qualify', () => {
    const driver = withdrawFirstTeam().withdraw('T2', '2027-06-05T11:00:00.000Z');
    expect(driver.sides(7)).toBe('T3 v T4');
  });

  it('do not change a knockout that began before the second withdrawal', () => {
    const driver = withdrawFirstTeam()
      .record(7, '21-9 21-9', { startedAt: '2027-06-05T10:30:00.000Z' })
      .withdraw('T2', '2027-06-05T11:00:00.000Z');
    expect(driver.sides(7)).toBe('T2 v T3');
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

  it('give a court the live match with the latest action', () => {
    const { view } = organize('roundRobin', 4)
      .record(3, '1-0', { ...LIVE, startedAt: EARLIER, lastEventAt: EARLIER })
      .record(1, '1-0', { ...LIVE, lastEventAt: LATER });
    expect(getCourtStatus(view.fixtures, 1).live.number).toBe(1);
  });
});
