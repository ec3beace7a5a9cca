import { describe, expect, it } from 'vitest';
import { summarize } from '@/core/log/summary';
import { tournamentSchema } from '@/core/schemas/tournament';
import { checkStart } from '@/core/tournament/view/guards';
import { createSeededRandom } from '@/core/tournament/random';
import { listKnownTeams, listTeamsToPlay } from '@/core/tournament/view/queries';
import { setupFor, Table } from '@/test/support/table';
import { TournamentDriver, organize, describeSides } from '@/test/support/tournaments';

const stored = (value) => JSON.parse(JSON.stringify(value));

function restarted(driver) {
  const again = new TournamentDriver(tournamentSchema.parse(stored(driver.tournament)));
  driver.summaries.forEach((summary, id) => again.summaries.set(id, stored(summary)));
  return again;
}

/** A real match log for the fixture. */
function tableFor(fixture, changes = {}) {
  const setup = setupFor('beach');
  const [A, B] = listTeamsToPlay(fixture).map(({ id, name }) => ({ ...setup.teams.A, id, name }));
  return new Table().press({
    type: 'matchStart',
    payload: { ...setup, teams: { A, B }, ...changes },
  });
}

const listSection = ({ view }, section) =>
  view.fixtures.filter((fixture) => fixture.section === section);

describe('acceptance', () => {
  it('7: six teams on two courts play 15 fixtures in 8 slots, none twice in a slot', () => {
    const { fixtures } = organize('roundRobin', 6).view;
    const turns = fixtures.flatMap((f) =>
      listTeamsToPlay(f).map(({ name }) => `${name} ${f.time}`),
    );
    expect(fixtures).toHaveLength(15);
    expect(new Set(turns).size).toBe(30);
    expect(new Set(fixtures.map(({ time }) => time)).size).toBe(8);
  });

  it('8: five teams make an 8-slot draw with 3 byes', () => {
    const opening = organize('singleElim', 5).view.fixtures.filter(({ round }) => round === 1);
    expect(opening.map(describeSides)).toEqual(['T4 v T5', 'T1 v Bye', 'T2 v Bye', 'T3 v Bye']);
    expect(opening.map(({ court }) => court)).toEqual([1, null, null, null]);
  });
});

describe('what other apps got wrong', () => {
  it('an undone match point leaves the standings and the bracket', () => {
    const driver = organize('playoffs', 4, { options: { groupCount: 2, advancePerGroup: 1 } });
    const { matchId } = driver.match(1);
    const table = tableFor(driver.match(1)).winSets('AA');
    driver.summaries.set(matchId, summarize(table.log));
    expect(driver.sides(3)).toBe('T1 v No. 1 in group B');
    expect(driver.view.tables[0].lines[0].wins).toBe(1);

    driver.summaries.set(matchId, summarize(table.undo().log));
    expect(driver.sides(3)).toBe('No. 1 in group A v No. 1 in group B');
    expect(driver.view.tables[0].lines[0]).toMatchObject({ wins: 0, setsWon: 0, pointsWon: 0 });
  });

  it('a default is still a default after a restart', () => {
    const driver = organize('roundRobin', 2);
    const { log } = tableFor(driver.match(1), { opening: null }).result({
      kind: 'default',
      loser: 'A',
    });
    driver.summaries.set(driver.match(1).matchId, summarize(stored(log)));
    const again = restarted(driver);
    expect(again.match(1).score.ending).toBe('default');
    expect(again.view.tables[0].lines[0]).toMatchObject({ team: { name: 'T2' }, pointsWon: 42 });
  });

  it('a confirmed 18–17 in a timed set counts as it was typed', () => {
    const driver = organize('roundRobin', 2);
    const { log } = tableFor(driver.match(1), { opening: null }).result({
      kind: 'typed',
      sets: [{ A: 17, B: 18 }],
    });
    driver.summaries.set(driver.match(1).matchId, summarize(log));
    expect(driver.ranking).toEqual(['1 T2', '2 T1']);
    expect(driver.view.tables[0].lines[0]).toMatchObject({ pointsWon: 18, pointsLost: 17 });
  });

  it('the final cannot be started after one semifinal', () => {
    const driver = organize('singleElim', 4).win('T1');
    expect(checkStart(driver.match(3))).toEqual({ code: 'awaitsMatch', number: 2 });
    expect(checkStart(driver.win('T2').match(3))).toBeNull();
  });

  it('the final gets the new winner of a reversed semifinal', () => {
    const driver = organize('singleElim', 4).win('T1', 'T2');
    expect(driver.record(1, '10-21 10-21').sides(3)).toBe('T4 v T2');
  });

  it('the first loser of a 3-team double elimination passes the bye by itself', () => {
    expect(organize('doubleElim', 3).win('T2').sides(3)).toBe('Loser of match 2 v T3');
  });

  it('a bye against an unknown team leaves the next side undecided', () => {
    const driver = organize('doubleElim', 3);
    expect(driver.sides(3)).toBe('Loser of match 2 v Loser of match 1');
    expect(driver.match(3).state).toBe('waiting');
  });

  it('the opponents of a withdrawn team advance on both sides of a double elimination', () => {
    const driver = organize('doubleElim', 4).withdraw('T4').win('T2');
    expect(listSection(driver, 'winners').map(describeSides)).toEqual([
      'T2 v T3',
      'T1 v T2',
      'T1 v T4',
    ]);
    expect(listSection(driver.win('T1'), 'losers').map(describeSides)).toEqual([
      'T2 v T3',
      'T4 v T3',
    ]);
    expect(driver.win('T3', 'T1').ranking).toEqual(['1 T1', '2 T3', '3 T2', '4 T4']);
  });

  it('a double elimination ranks the finalists, then the loser of the losers’ final', () => {
    const driver = organize('doubleElim', 4).win('T1', 'T2', 'T1', 'T4', 'T4', 'T4', 'T4');
    expect(driver.ranking).toEqual(['1 T4', '2 T1', '3 T2', '4 T3']);
  });

  it('seeds 1 and 2 of six have the byes', () => {
    const byes = organize('singleElim', 6).view.fixtures.filter(({ state }) => state === 'bye');
    expect(byes.map(describeSides)).toEqual(['T1 v Bye', 'T2 v Bye']);
  });

  it('a final comes after both semifinals, though a third court is free', () => {
    const [one, other, final] = organize('singleElim', 4, { courts: 3 }).view.fixtures;
    expect(one.time).toBe(other.time);
    expect(final.time > other.time).toBe(true);
  });

  it('a knockout waits for its groups, though a court is free', () => {
    const driver = organize('playoffs', 7, { courts: 5, options: { groupCount: 2 } });
    const { fixtures } = driver.view;
    const lastGroupMatch = fixtures.findLast(({ isInBracket }) => !isInBracket);
    expect(fixtures.find(({ isInBracket }) => isInBracket).time > lastGroupMatch.time).toBe(true);
  });

  it.each([1, 2, 3, 4, 5, 6])('five Swiss teams get no rematch and no second bye (%i)', (seed) => {
    const driver = organize('swiss', 5, { options: { swissRounds: 3 } }).playOut(
      createSeededRandom(seed),
    );
    const pairings = driver.view.fixtures.map((f) => describeSides(f).split(' v ').sort().join());
    expect(new Set(pairings).size).toBe(9);
  });

  it('Swiss pairs different, active teams after a withdrawal and a restart', () => {
    const driver = restarted(organize('swiss', 6).win('T1').withdraw('T5').win('T3'));
    const round = driver.pairNextRound().view.fixtures.filter((fixture) => fixture.round === 2);
    const names = round.flatMap(({ sides }) => listKnownTeams(sides)).map(({ name }) => name);
    expect(names.sort()).toEqual(['T1', 'T2', 'T3', 'T4', 'T6']);
    expect(round.map(({ state }) => state)).toEqual(['ready', 'ready', 'bye']);
  });
});
