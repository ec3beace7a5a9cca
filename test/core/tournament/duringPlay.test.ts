import { describe, expect, it } from 'vitest';
import { PRESETS } from '@/core/match/presets';
import { checkTransition } from '@/core/tournament/commands/checkTransition';
import { hasChanges } from '@/core/tournament/commands/previewEdits';
import { RANKING_PRESETS } from '@/core/tournament/standings/presets';
import { filterFixtures, isWalkover } from '@/core/tournament/view/queries';
import { listUnattachedMatches } from '@/core/tournament/view/unattachedMatches';
import { createBadge, describeSides, organize, TournamentDriver } from '@/test/support/tournaments';

const listGroups = ({ view }) =>
  view.tables.map(({ lines }) =>
    lines
      .map(({ team }) => team.name)
      .sort()
      .join(' '),
  );
const setFormat = ({ division }, fields) => ({
  type: 'setFormat',
  divisionId: division.id,
  ...fields,
});
const addLateTeam = ({ division }, fields = {}) => ({
  type: 'addTeams',
  divisionId: division.id,
  teams: [createBadge('Late')],
  ...fields,
});

/** Applies `edit`, and returns the sides of the matches that it adds. It must remove and redraw none. */
function listAddedMatches(driver, edit) {
  const { added, removed, discarded } = driver.preview(edit).changes;
  const { played } = driver.view.progress;
  expect([...removed, ...discarded]).toEqual([]);
  expect(driver.edit(edit).view.progress.played).toBe(played);
  expect(driver.clashes).toEqual([]);
  return added.map(describeSides);
}

describe('during play, only fixtures are added', () => {
  it('for a match for third place', () => {
    const driver = organize('singleElim', 4).win('T1', 'T2');
    expect(listAddedMatches(driver, setFormat(driver, { options: { thirdPlace: true } }))).toEqual([
      'T4 v T3',
    ]);
  });

  it('for a second final', () => {
    const driver = organize('doubleElim', 3, { options: { secondFinal: false } }).win(
      'T2',
      'T1',
      'T2',
      'T2',
    );
    expect(listAddedMatches(driver, setFormat(driver, { options: { secondFinal: true } }))).toEqual(
      ['T2 v T1'],
    );
  });

  it('for a knockout after finished groups', () => {
    const driver = organize('groups', 4).win('T1', 'T2');
    const edit = setFormat(driver, {
      format: 'playoffs',
      options: { groupCount: 2, advancePerGroup: 1 },
    });
    expect(listAddedMatches(driver, edit)).toEqual(['T1 v T2']);
  });

  it('for a silver knockout', () => {
    const driver = organize('playoffs', 8).playOut();
    expect(
      listAddedMatches(driver, setFormat(driver, { options: { knockoutCount: 2 } })),
    ).toHaveLength(3);
  });

  it('for a second leg, with home and away reversed', () => {
    const driver = organize('roundRobin', 4).win('T1');
    const expected = driver.view.fixtures.map((fixture) =>
      describeSides(fixture).split(' v ').reverse().join(' v '),
    );
    expect(listAddedMatches(driver, setFormat(driver, { options: { legs: 2 } })).sort()).toEqual(
      expected.sort(),
    );
  });

  it('for a late team, in the smallest group', () => {
    const driver = organize('playoffs', 9).win('T1');
    expect(listAddedMatches(driver, addLateTeam(driver))).toHaveLength(4);
    expect(listGroups(driver)).toEqual(['T1 T4 T5 T8 T9', 'Late T2 T3 T6 T7']);
  });

  it('for a late team, in the group that the organizer chose', () => {
    const driver = organize('playoffs', 9).win('T1');
    expect(listAddedMatches(driver, addLateTeam(driver, { group: 0 }))).toHaveLength(5);
  });

  it('for a late team in a pool of three', () => {
    const driver = organize('modifiedPool', 7).win('T4');
    expect(listAddedMatches(driver, addLateTeam(driver))).toContain('T1 v Late');
  });
});

describe('a late team in a knockout', () => {
  it('takes the bye of the lowest seed that has one', () => {
    const driver = organize('singleElim', 6).win('T3');
    expect(listAddedMatches(driver, addLateTeam(driver))).toEqual(['T2 v Late']);
  });

  it('takes another bye once the next match there has begun', () => {
    const driver = organize('singleElim', 6).win('T3', 'T2');
    expect(listAddedMatches(driver, addLateTeam(driver))).toEqual(['T1 v Late']);
  });

  it('needs a new draw when no bye is left', () => {
    const driver = organize('singleElim', 4).win('T1');
    expect(driver.tryEdits(addLateTeam(driver)).error).toMatchObject({
      code: 'wouldDiscard',
      count: 1,
    });
  });
});

it('keeps the groups when a team is added after the first match is due, since results may be unsent', () => {
  const groupCounts = ['08:00', '09:10'].map(
    (time) => organize('groups', 9).setClock(time).addTeam('Late').view.tables.length,
  );
  expect(groupCounts).toEqual([3, 2]);
});

describe('a swap of two teams', () => {
  const swap = (driver, ...names) => ({
    type: 'swapTeams',
    teamId: driver.team(names[0]).id,
    otherTeamId: driver.team(names[1]).id,
  });
  const listSlots = (driver, name) =>
    filterFixtures(driver.view.fixtures, { teamId: driver.team(name).id }).map(
      ({ number, court, time }) => ({ number, court, time }),
    );

  it.each(['groups', 'singleElim', 'modifiedPool', 'swiss'])(
    'exchanges their fixtures in %s',
    (format) => {
      const driver = organize(format, 8).win('T1');
      const [first, second] = driver.view.divisions[0].teams
        .map(({ name }) => name)
        .filter(
          (name) =>
            ['T3', 'T4', 'T5'].includes(name) &&
            !filterFixtures(driver.view.fixtures, { teamId: driver.team(name).id }).some(
              ({ score }) => score,
            ),
        );
      const expected = [listSlots(driver, second), listSlots(driver, first)];
      driver.edit(swap(driver, first, second));
      expect([listSlots(driver, first), listSlots(driver, second)]).toEqual(expected);
    },
  );

  it('is refused for a team that has played', () => {
    const driver = organize('groups', 8).win('T1');
    expect(driver.tryEdits(swap(driver, 'T2', 'T1')).error).toEqual({
      code: 'hasPlayed',
      team: 'T1',
    });
  });
});

describe('a move to another group', () => {
  const move = (driver, name, group) => ({ type: 'moveTeam', teamId: driver.team(name).id, group });

  it('survives a later entry', () => {
    const driver = organize('groups', 6);
    expect(listGroups(driver.edit(move(driver, 'T5', 1)).addTeam('Late'))).toEqual([
      'Late T1 T4',
      'T2 T3 T5 T6',
    ]);
  });

  it('is refused if a single team would be left', () => {
    const driver = organize('groups', 4);
    expect(driver.tryEdits(move(driver, 'T1', 1)).error).toEqual({ code: 'groupTooSmall' });
  });
});

describe('a replacement', () => {
  const replace = (driver, name, replacement = createBadge('Reserves')) => ({
    type: 'replaceTeam',
    teamId: driver.team(name).id,
    replacement,
  });

  it('takes the fixtures of a team that has not played', () => {
    const driver = organize('singleElim', 4).begin(1);
    expect(driver.edit(replace(driver, 'T2')).sides(2)).toBe('Reserves v T3');
  });

  it('is refused for a team that has played', () => {
    const driver = organize('singleElim', 4).begin(1);
    expect(driver.tryEdits(replace(driver, 'T1')).error).toEqual({ code: 'hasPlayed', team: 'T1' });
  });

  it('cannot be a team that is entered', () => {
    const driver = organize('singleElim', 4);
    expect(driver.tryEdits(replace(driver, 'T3', driver.team('T4'))).error).toEqual({
      code: 'alreadyEntered',
      team: 'T4',
    });
  });

  it('is made once', () => {
    const driver = organize('roundRobin', 4);
    expect(driver.tryEdits(replace(driver, 'T2'), replace(driver, 'T2')).error).toEqual({
      code: 'teamGone',
    });
  });
});

it('renames a team in the matches that it has played', () => {
  const driver = organize('singleElim', 2).win('T1');
  driver.edit({ type: 'editTeam', teamId: driver.team('T1').id, fields: { name: 'Dunes' } });
  expect(driver.match(1).score.teams.map(({ name }) => name)).toEqual(['Dunes', 'T2']);
});

describe('a new ranking rule', () => {
  const reversedRule = {
    ...RANKING_PRESETS.league,
    points: { ...RANKING_PRESETS.league.points, loss: 9 },
  };
  const playGroup = () =>
    organize('playoffs', 3, { options: { advancePerGroup: 2 } }).win('T1', 'T1', 'T2');
  const setRule = ({ division }, rankingRule) => ({
    type: 'editStage',
    stageId: division.stages[0].id,
    fields: { rankingRule },
  });

  it('changes who qualifies while the knockout has not begun', () => {
    const driver = playGroup();
    expect(driver.edit(setRule(driver, reversedRule)).sides(4)).toBe('T3 v T2');
  });

  it('is refused if it would change who is in a begun match, also with a discard', () => {
    const driver = playGroup().win('T1');
    const edit = { ...setRule(driver, reversedRule), discards: [driver.match(4).matchId] };
    expect(driver.tryEdits(edit).error).toEqual({ code: 'changesBegunMatch', number: 4 });
  });

  it('is allowed after the knockout if the same teams qualify', () => {
    const driver = playGroup().win('T1');
    expect(driver.edit(setRule(driver, RANKING_PRESETS.fivb)).view.status).toBe('finished');
  });
});

it('keeps the score of walkovers when the match format is shortened', () => {
  const driver = organize('roundRobin', 3).withdraw('T3');
  const matchFormat = { ...PRESETS.beachSingleSet, pointsPerSet: 15 };
  driver
    .edit({ type: 'editStage', stageId: driver.division.stages[0].id, fields: { matchFormat } })
    .addTeam('Late');
  expect(driver.view.fixtures.filter(isWalkover)).toHaveLength(3);
  expect(driver.view.tables[0].lines.map(({ pointsWon }) => pointsWon)).toEqual([42, 42, 42, 0]);
});

it('ranks last a top seed that withdrew before play', () => {
  const { ranking } = organize('singleElim', 6).withdraw('T1').playOut().view.divisions[0];
  expect(ranking.map(({ place }) => place)).toEqual([1, 2, 3, 4, 4, 6]);
  expect(ranking.at(-1).team).toMatchObject({ name: 'T1', withdrawnAt: expect.any(String) });
});

it('ends the Groups format with a winner for each group, and nobody advancing', () => {
  const { divisions, tables } = organize('groups', 4).win('T1', 'T3').view;
  expect(divisions[0].winners.map(({ team, letter }) => `${letter} ${team.name}`)).toEqual([
    'A T1',
    'B T3',
  ]);
  expect(tables.map(({ advancing }) => advancing)).toEqual([0, 0]);
});

it('plays a second final in a double elimination by default', () => {
  expect(organize('doubleElim', 3).win('T2', 'T1', 'T2', 'T2').match(5).state).toBe('ready');
});

describe('a new draw during play', () => {
  const reverseSeeding = ({ division }) => ({
    type: 'setSeeding',
    divisionId: division.id,
    teamIds: [0, 3, 2, 1].map((seed) => division.teams[seed].id),
  });

  it('lists the matches that it would discard', () => {
    const driver = organize('singleElim', 4).win('T1');
    expect(driver.tryEdits(reverseSeeding(driver)).error).toEqual({
      code: 'wouldDiscard',
      count: 1,
      matchIds: [driver.match(1).matchId],
    });
  });

  it('lets their fixtures be played again once they are discarded', () => {
    const driver = organize('singleElim', 4).win('T1');
    driver.edit(...driver.preview(reverseSeeding(driver)).edits);
    expect(driver.match(1)).toMatchObject({ state: 'ready', score: null });
    expect(listUnattachedMatches(driver.tournament, driver.view, driver.summaries)).toEqual([]);
  });

  it('fails if a match has begun that the organizer did not confirm', () => {
    const driver = organize('singleElim', 4).win('T1');
    const { edits } = driver.preview(reverseSeeding(driver));
    expect(driver.begin(2).tryEdits(...edits).error).toMatchObject({
      matchIds: [driver.match(2).matchId],
    });
  });
});

describe('a match scored for a fixture that has since gone', () => {
  function scoreApart() {
    const scorer = organize('singleElim', 4).win('T1');
    const organizer = new TournamentDriver(scorer.tournament);
    organizer.edit(setFormat(organizer, { format: 'roundRobin' }));
    scorer.summaries.forEach((summary, matchId) => organizer.summaries.set(matchId, summary));
    const listMatches = () =>
      listUnattachedMatches(organizer.tournament, organizer.view, organizer.summaries);
    return { scorer, organizer, listMatches, matchId: scorer.match(1).matchId };
  }

  it('makes the server refuse the new draw, if it knows the match', () => {
    const { scorer, organizer, matchId } = scoreApart();
    expect(
      checkTransition(scorer.tournament, organizer.tournament, scorer.getSummary, []).matchIds,
    ).toEqual([matchId]);
  });

  it('is listed with the fixtures of the same teams', () => {
    expect(
      scoreApart()
        .listMatches()
        .map(({ fixtures }) => fixtures.map(describeSides)),
    ).toEqual([['T1 v T4']]);
  });

  it('counts once it is attached', () => {
    const { organizer, listMatches, matchId } = scoreApart();
    organizer.edit({ type: 'attachMatch', matchId, fixtureId: listMatches()[0].fixtures[0].id });
    expect(organizer.view.tables[0].lines[0]).toMatchObject({ team: { name: 'T1' }, wins: 1 });
    expect(listMatches()).toEqual([]);
  });

  it('cannot be attached to a fixture of other teams', () => {
    const { organizer, matchId } = scoreApart();
    const { id: fixtureId } = organizer.view.fixtures.find((fixture) =>
      describeSides(fixture).includes('T2'),
    );
    expect(organizer.tryEdits({ type: 'attachMatch', matchId, fixtureId }).error).toEqual({
      code: 'otherTeams',
    });
  });

  it('leaves the list once it is dismissed', () => {
    const { organizer, listMatches, matchId } = scoreApart();
    organizer.edit({ type: 'dismissMatch', matchId });
    expect(listMatches()).toEqual([]);
  });
});

describe('hasChanges', () => {
  const driver = organize('roundRobin', 4).win('T1');
  const teamId = driver.team('T1').id;

  it('is false for a renamed team', () => {
    const { changes } = driver.preview({ type: 'editTeam', teamId, fields: { name: 'Dunes' } });
    expect(hasChanges(changes)).toBe(false);
  });

  it('is true for a withdrawal', () => {
    expect(hasChanges(driver.preview({ type: 'withdrawTeam', teamId }).changes)).toBe(true);
  });
});
