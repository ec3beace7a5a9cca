import blossom from 'edmonds-blossom-fixed';
import { describe, expect, it } from 'vitest';
import { checkResultChange } from '@/core/tournament/view/guards';
import { sum } from '@/core/tournament/lists';
import { createSeededRandom } from '@/core/tournament/random';
import { getOptionChoices } from '@/core/tournament/templates/options';
import { getSwissStatus, proposePairing } from '@/core/tournament/stages/swissRounds';
import { createDraft, describeSides, organize, unwrap } from '@/test/support/tournaments';

const roundOf = (driver, number) =>
  driver.view.fixtures.filter(({ round }) => round === number).map(describeSides);

it.each([
  [5, 3],
  [6, 3],
  [8, 5],
  [10, 5],
  [11, 7],
  [12, 7],
])('offers %i teams at most %i rounds', (teams, rounds) => {
  expect(getOptionChoices(createDraft('swiss', teams).divisions[0]).swissRounds.max).toBe(rounds);
});

it('pairs one round at a time, and equal records together', () => {
  const driver = organize('swiss', 4).win('T1');
  expect(roundOf(driver, 1)).toEqual(['T1 v T3', 'T2 v T4']);
  expect(proposePairing(driver.division, driver.view, 2).error).toEqual({
    code: 'roundUnfinished',
  });
  expect(roundOf(driver.win('T4').pairNextRound(), 2)).toEqual(['T1 v T4', 'T2 v T3']);
});

it('counts a bye as a win, and gives it to the lowest team that has had none', () => {
  const driver = organize('swiss', 5).record(1, '21-0 21-0').win('T2').pairNextRound();
  expect(driver.view.tables[0].lines.find(({ team }) => team.name === 'T5')).toMatchObject({
    wins: 1,
    played: 0,
  });
  expect(roundOf(driver, 2).at(-1)).toBe('T3 v Bye');
});

it.each([6, 10, 16, 34, 100])(
  'pairs %i teams as closely as a matching over all pairs, with no repeat',
  (teams) => {
    const driver = organize('swiss', teams, { options: { swissRounds: teams > 50 ? 8 : 99 } });
    const random = createSeededRandom(teams);
    while (driver.playRound(random).view.status !== 'finished') {
      const { roundToPair } = getSwissStatus(driver.division, driver.view);
      const {
        tables: [{ lines }],
        fixtures,
      } = driver.view;
      const met = new Set(fixtures.map(describeSides));
      const names = lines.map(({ team }) => team.name);
      const cost = (a, b) => (lines[a].wins - lines[b].wins) ** 2;
      const edges = names.flatMap((one, a) =>
        names
          .slice(0, a)
          .flatMap((other, b) =>
            met.has(`${one} v ${other}`) || met.has(`${other} v ${one}`)
              ? []
              : [[a, b, 1000 - cost(a, b)]],
          ),
      );
      const least = sum(blossom(edges, true).map(cost)) / 2;

      const pairs = roundOf(driver.pairNextRound(), roundToPair).map((text) => text.split(' v '));
      expect(sum(pairs.map((pair) => cost(...pair.map((name) => names.indexOf(name)))))).toBe(
        least,
      );
      expect(pairs.filter(([a, b]) => met.has(`${a} v ${b}`) || met.has(`${b} v ${a}`))).toEqual(
        [],
      );
    }
  },
);

describe('a result that is reversed after the next round is paired', () => {
  const pairSecondRound = () => organize('swiss', 4).win('T1', 'T2').pairNextRound();
  const reverseResult = (driver) => driver.record(1, '0-21 0-21');
  const isStale = ({ division, view }) => getSwissStatus(division, view).isStale;
  const proposeSecondRound = ({ division, view }) => unwrap(proposePairing(division, view, 2));

  it('marks the pairing as stale', () => {
    expect([pairSecondRound(), reverseResult(pairSecondRound())].map(isStale)).toEqual([
      false,
      true,
    ]);
  });

  it('lets the round be paired again', () => {
    const driver = reverseResult(pairSecondRound());
    driver.edit(proposeSecondRound(driver));
    expect(roundOf(driver, 2)).toEqual(['T3 v T2', 'T4 v T1']);
    expect(isStale(driver)).toBe(false);
  });

  it('is still allowed once that round has begun', () => {
    const driver = pairSecondRound().begin(3);
    expect(checkResultChange(driver.tournament, driver.view, driver.match(1).id)).toBeNull();
  });

  it('leaves the pairings of a round that has begun', () => {
    const driver = reverseResult(pairSecondRound().begin(3));
    expect(isStale(driver)).toBe(false);
    expect(driver.tryEdits(proposeSecondRound(driver)).error).toEqual({ code: 'begun', number: 3 });
  });
});

it('takes back a pairing, and keeps the round’s numbers and slots', () => {
  const driver = organize('swiss', 5).win('T1', 'T2');
  const expected = driver.view.fixtures;
  driver
    .pairNextRound()
    .edit({ type: 'unpairRound', stageId: driver.division.stages[0].id, round: 2 });
  expect(driver.view.fixtures).toEqual(expected);
});

it('leaves the first round to the seeding', () => {
  const driver = organize('swiss', 4);
  const edit = { type: 'unpairRound', stageId: driver.division.stages[0].id, round: 1 };
  expect(driver.tryEdits(edit).error).toEqual({ code: 'firstRound' });
});

it('can end early when withdrawals leave only rematches', () => {
  const driver = organize('swiss', 4).win('T1', 'T2').withdraw('T2').withdraw('T4');
  expect(proposePairing(driver.division, driver.view, 2).error).toEqual({ code: 'noPairing' });
  expect(driver.setOptions({ swissRounds: 1 }).ranking).toEqual(['1 T1', '2 T2', '3 T3', '4 T4']);
});

it('gives later rounds their match back when a withdrawal is taken back', () => {
  const driver = organize('swiss', 6)
    .win('T1', 'T2', 'T3')
    .withdraw('T6')
    .edit({ type: 'closeGaps' });
  driver.reinstate('T6').pairNextRound();
  expect(driver.view.fixtures.filter(({ time, number }) => time && number)).toHaveLength(9);
  expect(driver.clashes).toEqual([]);
});

describe('a late team', () => {
  it('meets the team with the bye while the round is open', () => {
    expect(roundOf(organize('swiss', 5).win('T1').addTeam('Late'), 1)).toEqual([
      'T1 v T3',
      'T2 v T4',
      'T5 v Late',
    ]);
  });

  it('otherwise joins the next round', () => {
    const driver = organize('swiss', 4).win('T1').addTeam('Late').win('T2').pairNextRound();
    expect([1, 2].map((round) => roundOf(driver, round).join().includes('Late'))).toEqual([
      false,
      true,
    ]);
  });
});
