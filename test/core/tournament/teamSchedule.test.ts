import { expect, test } from 'vitest';
import {
  findNextDuty,
  getTeamOutlook,
  listTeamSchedule,
} from '@/core/tournament/view/teamSchedule';
import { organize } from '@/test/support/tournaments';

const getOutlook = (driver, name) => getTeamOutlook(driver.view, driver.team(name));

test('a team that lost in a knockout has finished', () => {
  expect(getOutlook(organize('singleElim', 8).win('T1'), 'T8')).toBe('finished');
});

test('a withdrawn team is reported as withdrawn', () => {
  expect(getOutlook(organize('roundRobin', 4).withdraw('T2'), 'T2')).toBe('withdrawn');
});

test('a team that sits out a Swiss round has a bye', () => {
  const driver = organize('swiss', 7);
  const [{ team }] = driver.view.fixtures.find(({ state }) => state === 'bye').sides;
  expect(getOutlook(driver, team.name)).toBe('bye');
});

test('a team that played its Swiss round awaits the other results', () => {
  expect(getOutlook(organize('swiss', 8).win('T1'), 'T1')).toBe('awaitingResults');
});

test('a team that played its group matches awaits the rest of the group', () => {
  expect(getOutlook(organize('playoffs', 8).win('T1', 'T1', 'T1'), 'T1')).toBe('awaitingResults');
});

test('a team that played its last league match has finished', () => {
  expect(getOutlook(organize('roundRobin', 4).win('T1', 'T1', 'T1'), 'T1')).toBe('finished');
});

const organizeWithDuty = () =>
  organize('roundRobin', 3, { courts: 1, planning: { hasDuty: true } });

test('a team’s schedule includes the match that it referees', () => {
  const driver = organizeWithDuty();
  expect(listTeamSchedule(driver.view.fixtures, driver.team('T1').id)).toHaveLength(3);
});

test('a finished match is no longer the next duty', () => {
  const driver = organizeWithDuty();
  const { team } = driver.match(1).duty;
  expect(findNextDuty(driver.view.fixtures, team.id).number).toBe(1);
  expect(findNextDuty(driver.record(1, '21-1 21-1').view.fixtures, team.id)).toBeUndefined();
});
