import { expect, it } from 'vitest';
import { toEntrant } from '@/core/tournament/entrants';
import { standings } from '@/core/tournament/standings';
import { createBadge, createFinishedSummary, parseSets } from '@/test/support/tournaments';

/** Teams are letters, in seeding order, and `{ AB: '21-10' }` is a match. */
function tableOf(seeding, matches, rule = 'spec') {
  const teams = [...seeding].map((name) => toEntrant(createBadge(name)));
  const results = Object.entries(matches).map(([pair, score]) =>
    createFinishedSummary(
      [...pair].map((name) => teams[seeding.indexOf(name)]),
      parseSets(score),
    ),
  );
  return standings(teams, results, rule);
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
