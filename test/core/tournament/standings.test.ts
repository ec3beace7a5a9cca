import { describe, expect, it } from 'vitest';
import { toEntrant } from '@/core/tournament/entrants';
import { RANKING_PRESETS } from '@/core/tournament/standings/presets';
import { rankTeams } from '@/core/tournament/standings/rankTeams';
import {
  createBadge,
  createFinishedSummary,
  organize,
  parseSets,
} from '@/test/support/tournaments';

/** Teams are letters, in seeding order, and `{ AB: '21-10' }` is a match. */
function tableOf(seeding, matches, rule = 'spec') {
  const teams = [...seeding].map((name) => toEntrant(createBadge(name)));
  const results = Object.entries(matches).map(([pair, score]) =>
    createFinishedSummary(
      [...pair].map((name) => teams[seeding.indexOf(name)]),
      parseSets(score),
    ),
  );
  return rankTeams(teams, results, {
    rankingRule: RANKING_PRESETS[rule],
    deductions: [],
    tieOrders: [],
  });
}

const orderOf = (...table) =>
  tableOf(...table).map(({ team, aheadBy }) => `${team.name} ${aheadBy ?? ''}`.trim());

it('ranks by wins, set ratio and point ratio, and says which told equal wins apart', () => {
  const matches = { AB: '21-5 19-21 15-5', CD: '21-19 21-19', EF: '21-10 21-10' };
  expect(orderOf('ABCDEF', matches)).toEqual([
    'E pointRatio',
    'C setRatio',
    'A',
    'B setRatio',
    'D pointRatio',
    'F',
  ]);
});

it('takes nothing lost as the best ratio, and nothing played as none', () => {
  expect(orderOf('EABCD', { AB: '21-1', CD: '21-0' })).toEqual([
    'C pointRatio',
    'A',
    'B pointRatio',
    'E seed',
    'D',
  ]);
});

it('settles two level teams by their own match', () => {
  const matches = { BA: '21-15', AC: '21-15', DB: '21-15', DC: '21-15' };
  expect(orderOf('ABCD', matches)).toEqual(['D', 'B headToHead', 'A', 'C']);
});

it('settles three level teams by a table of their matches against each other', () => {
  const among = { AB: '21-19', BC: '21-15', CA: '21-10' };
  const evenedOut = { AX: '30-1', BX: '21-5', CX: '25-10' };
  expect(orderOf('ABCX', { ...among, ...evenedOut })).toEqual([
    'C headToHead',
    'B headToHead',
    'A',
    'X',
  ]);
});

it('leaves the rest to the seeding', () => {
  expect(orderOf('BCA', { AB: '21-15', BC: '21-15', CA: '21-15' })).toEqual([
    'B seed',
    'C seed',
    'A',
  ]);
});

it('puts match points before set ratio under the FIVB rule', () => {
  const [won, lost] = ['25-20 ', '20-25 '];
  const sets = (ours, theirs) => (lost.repeat(theirs) + won.repeat(ours)).trim();
  const matches = {
    AX: sets(3, 0),
    AY: sets(3, 0),
    AZ: sets(3, 2),
    BX: sets(3, 1),
    BY: sets(3, 1),
    BZ: sets(3, 1),
  };
  expect(orderOf('ABXYZ', matches).slice(0, 2)).toEqual(['A setRatio', 'B']);
  expect(orderOf('ABXYZ', matches, 'fivb').slice(0, 2)).toEqual(['B matchPoints', 'A']);
  expect(tableOf('ABXYZ', matches, 'fivb').map(({ matchPoints }) => matchPoints)).toEqual([
    9, 8, 1, 0, 0,
  ]);
});

it('does not take a single set for a deciding one', () => {
  expect(tableOf('AB', { AB: '25-20' }, 'fivb').map(({ matchPoints }) => matchPoints)).toEqual([
    3, 0,
  ]);
});

describe('the beach rule', () => {
  it('separates two teams by point ratio before their own match', () => {
    const matches = { BA: '21-19', AC: '21-5', DB: '21-19', DC: '21-19' };
    expect(orderOf('ABCD', matches, 'fivbBeach')).toEqual(['D', 'A pointRatio', 'B', 'C']);
  });

  it('separates three teams by the point ratio among them', () => {
    const matches = { AB: '21-19', BC: '21-15', CA: '21-10', AX: '21-0', BX: '21-19', CX: '21-19' };
    const [first, second] = tableOf('ABCX', matches, 'fivbBeach');
    expect([first, second]).toMatchObject([
      { team: { name: 'C' }, aheadBy: 'pointRatio', isAmongTied: true, matchPoints: 5 },
      { team: { name: 'B' } },
    ]);
  });
});

describe('the USAV rule', () => {
  it('separates two teams by their own match before any ratio', () => {
    const matches = { BA: '21-19', AC: '21-5', DB: '21-19', DC: '21-19' };
    expect(orderOf('ABCD', matches, 'usav')).toEqual(['D', 'B headToHead', 'A', 'C']);
  });

  it('puts first a team that beat the other two, and last one that lost to both', () => {
    const among = { CA: '21-19', CB: '21-19', BA: '21-19' };
    const levelling = { AX: '21-0', AY: '21-0', BX: '21-19' };
    expect(orderOf('ABCXY', { ...among, ...levelling }, 'usav').slice(0, 3)).toEqual([
      'C sweep',
      'B sweep',
      'A',
    ]);
  });

  it('goes back to head-to-head when the share of sets leaves two', () => {
    const matches = {
      AB: '21-19',
      BC: '21-19',
      CA: '21-0',
      AX: '21-0',
      BX: '21-0 0-21 15-13',
      CX: '21-0 19-21 15-0',
    };
    expect(orderOf('ACBX', matches, 'usav')).toEqual(['A setRatio', 'B headToHead', 'C', 'X']);
  });
});

it('gives a point for each set under the sets-won rule', () => {
  const lines = tableOf('AB', { AB: '25-20 25-18 22-25' }, 'setsWon');
  expect(lines.map(({ matchPoints }) => matchPoints)).toEqual([2, 1]);
});

describe('under the league rule', () => {
  const createLeague = () =>
    organize('roundRobin', 2, { stage: { rankingRule: RANKING_PRESETS.league } });
  const listPoints = ({ view }) =>
    view.tables[0].lines.map(({ team, matchPoints }) => `${team.name} ${matchPoints}`);

  it('a draw gives each team a point, and adds a column', () => {
    const driver = createLeague().record(1, '25-20 20-25', {
      ending: 'draw',
      ranking: null,
      fixedSets: 2,
    });
    expect(listPoints(driver)).toEqual(['T1 1', 'T2 1']);
    expect(driver.view.tables[0]).toMatchObject({
      complete: true,
      columns: expect.arrayContaining(['draws']),
    });
  });

  it('the third of three fixed sets is no deciding set', () => {
    expect(listPoints(createLeague().record(1, '25-20 20-25 25-20', { fixedSets: 3 }))).toEqual([
      'T1 3',
      'T2 0',
    ]);
  });

  it('a default of both teams gives each the points for a default', () => {
    const driver = createLeague();
    const rankingRule = {
      ...RANKING_PRESETS.league,
      points: { ...RANKING_PRESETS.league.points, default: -1 },
    };
    driver.edit({
      type: 'editStage',
      stageId: driver.division.stages[0].id,
      fields: { rankingRule },
    });
    driver.record(1, '0-0', {
      ending: 'doubleDefault',
      status: 'abandoned',
      ranking: null,
      sets: [],
      setsWon: [0, 0],
    });
    expect(listPoints(driver)).toEqual(['T1 -1', 'T2 -1']);
  });

  it('a deduction can cost a team its place', () => {
    const driver = createLeague().win('T1');
    const deduction = {
      id: createBadge('').id,
      teamId: driver.team('T1').id,
      points: 4,
      reason: 'Unregistered player',
    };
    driver.edit({ type: 'deductPoints', stageId: driver.division.stages[0].id, deduction });
    expect(listPoints(driver)).toEqual(['T2 0', 'T1 -1']);
  });
});

describe('the organizer’s order of tied teams', () => {
  function orderTie(...names) {
    const driver = organize('roundRobin', 4).record(1, '21-1 21-1').record(2, '21-19 21-19');
    const teamIds = names.map((name) => driver.team(name).id);
    return driver.edit({ type: 'setTieOrder', stageId: driver.division.stages[0].id, teamIds });
  }
  const describeTop = ({ view }) =>
    view.tables[0].lines.slice(0, 2).map(({ team, aheadBy }) => `${team.name} ${aheadBy}`);
  const [first, second, third] = orderTie().view.tables[0].lines.map(({ team }) => team.name);

  it('overrides the ratios, and the table says so', () => {
    expect(describeTop(orderTie(second, first))).toEqual([`${second} organizer`, `${first} null`]);
  });

  it('has no effect on teams with different wins', () => {
    expect(describeTop(orderTie(third, first))).toEqual([`${first} pointRatio`, `${second} null`]);
  });
});
