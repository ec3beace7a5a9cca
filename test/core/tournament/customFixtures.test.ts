import { expect, it } from 'vitest';
import { toTeamSource } from '@/core/tournament/sources';
import { organize } from '@/test/support/tournaments';

/** The loser of each match meets the next team. */
function createLadder() {
  const driver = organize('custom', 4);
  const [a, b, c, d] = driver.division.teams.map(({ id }) => toTeamSource(id));
  const first = driver.addFixture([a, b]);
  const second = driver.addFixture([{ kind: 'loser', fixtureId: first }, c]);
  const final = driver.addFixture([{ kind: 'loser', fixtureId: second }, d], true);
  function changeFixture(number, changes) {
    const [stage] = driver.division.stages;
    const { id, sides } = stage.fixtures.find((fixture) => fixture.number === number);
    return driver.edit({
      type: 'saveCustomFixture',
      stageId: stage.id,
      fixtureId: id,
      sides,
      isFinal: false,
      ...changes,
    });
  }
  return { driver, changeFixture, a, c, first, final };
}

it('places each fixture after those that it needs', () => {
  const { driver } = createLadder();
  expect([1, 2, 3].map((number) => driver.getStart(number))).toEqual(['09:00', '09:50', '10:40']);
});

it('ranks by the table, under the two teams of the final', () => {
  expect(createLadder().driver.win('T1', 'T2', 'T4').ranking).toEqual([
    '1 T4',
    '2 T3',
    '3 T1',
    '4 T2',
  ]);
});

it('refuses a cycle', () => {
  const { changeFixture, a, first, final } = createLadder();
  expect(() => changeFixture(1, { sides: [a, { kind: 'winner', fixtureId: final }] })).toThrow(
    'circular',
  );
  expect(() => changeFixture(1, { sides: [a, { kind: 'winner', fixtureId: first }] })).toThrow(
    'circular',
  );
});

it('refuses a team that would meet itself', () => {
  const { changeFixture, a, first } = createLadder();
  expect(() => changeFixture(1, { sides: [a, a] })).toThrow('sameSides');
  expect(() => changeFixture(2, { sides: [a, { kind: 'winner', fixtureId: first }] })).toThrow(
    'mayMeetItself',
  );
});

it('keeps the sides of a begun match', () => {
  const { driver, changeFixture, a, c } = createLadder();
  driver.begin(1);
  expect(() => changeFixture(1, { sides: [a, c] })).toThrow('begun');
});

it('has one final at most', () => {
  const { fixtures } = createLadder().changeFixture(2, { isFinal: true }).view;
  expect(fixtures.map(({ name }) => name.kind)).toEqual(['round', 'final', 'round']);
});

it('removes a fixture unless another needs its result', () => {
  const { driver, first, final } = createLadder();
  expect(driver.tryEdits({ type: 'removeCustomFixture', fixtureId: first }).error).toEqual({
    code: 'feedsAnother',
    number: 2,
  });
  expect(driver.edit({ type: 'removeCustomFixture', fixtureId: final }).view.fixtures).toHaveLength(
    2,
  );
});

it('keeps its fixtures when a team joins or leaves', () => {
  const { driver } = createLadder();
  driver.addTeam('Late').edit({ type: 'removeTeam', teamId: driver.team('Late').id });
  expect(driver.view.fixtures).toHaveLength(3);
});

it('refuses to remove a team that is in a fixture', () => {
  const { driver } = createLadder();
  expect(driver.tryEdits({ type: 'removeTeam', teamId: driver.team('T1').id }).error).toEqual({
    code: 'teamInFixture',
    team: 'T1',
  });
});
