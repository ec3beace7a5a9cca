import blossom from 'edmonds-blossom-fixed';
import { expect, it } from 'vitest';
import { checkResultChange } from '@/core/tournament/view/guards';
import { sum } from '@/core/tournament/lists';
import { createSeededRandom } from '@/core/tournament/random';
import { getOptionChoices } from '@/core/tournament/templates/options';
import { dropUnpairedRounds, pairNextRound, unpairLastRound } from '@/core/tournament/swissRounds';
import { createDraft, organize, describeSides } from '@/test/support/tournaments';

const roundOf = (desk, number) =>
  desk.view.fixtures.filter(({ round }) => round === number).map(describeSides);

it.each([
  [5, 3],
  [6, 3],
  [8, 5],
  [10, 5],
  [11, 7],
  [12, 7],
])('offers %i teams at most %i rounds', (teams, rounds) => {
  expect(getOptionChoices(createDraft('swiss', teams)).swissRounds.max).toBe(rounds);
});

it('pairs one round at a time, and equal records together', () => {
  const desk = organize('swiss', 4).win('T1');
  expect(roundOf(desk, 1)).toEqual(['T1 v T3', 'T2 v T4']);
  expect(pairNextRound(desk.tournament, desk.view).error).toEqual({ code: 'roundUnfinished' });
  expect(roundOf(desk.win('T4').edit(pairNextRound), 2)).toEqual(['T1 v T4', 'T2 v T3']);
});

it('counts a bye as a win, and gives it to the lowest team that has had none', () => {
  const desk = organize('swiss', 5).record(1, '21-0 21-0').win('T2').edit(pairNextRound);
  expect(desk.view.tables[0].lines.find(({ team }) => team.name === 'T5')).toMatchObject({
    wins: 1,
    played: 0,
  });
  expect(roundOf(desk, 2).at(-1)).toBe('T3 v Bye');
});

it.each([6, 10, 16, 34, 100])(
  'pairs %i teams as closely as a matching over all pairs, with no repeat',
  (teams) => {
    const desk = organize('swiss', teams, { options: { swissRounds: teams > 50 ? 8 : 99 } });
    const random = createSeededRandom(teams);
    while (desk.playRound(random).view.status !== 'finished') {
      const {
        roundToPair,
        tables: [{ lines }],
        fixtures,
      } = desk.view;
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

      const pairs = roundOf(desk.edit(pairNextRound), roundToPair).map((text) => text.split(' v '));
      expect(sum(pairs.map((pair) => cost(...pair.map((name) => names.indexOf(name)))))).toBe(
        least,
      );
      expect(pairs.filter(([a, b]) => met.has(`${a} v ${b}`) || met.has(`${b} v ${a}`))).toEqual(
        [],
      );
    }
  },
);

it('pairs a round again after a corrected result, until it has begun', () => {
  const desk = organize('swiss', 4).win('T1', 'T2').edit(pairNextRound).record(1, '0-21 0-21');
  expect(roundOf(desk.edit(unpairLastRound).edit(pairNextRound), 2)).toEqual([
    'T3 v T2',
    'T4 v T1',
  ]);

  const { tournament, view } = desk.begin(3);
  expect(unpairLastRound(tournament, view).error).toEqual({ code: 'begun', number: 3 });
  expect(checkResultChange(tournament, view, desk.match(1).id)).toEqual({
    code: 'dependentBegun',
    number: 3,
  });
});

it('leaves the first round to the seeding', () => {
  const { tournament, view } = organize('swiss', 4);
  expect(unpairLastRound(tournament, view).error).toEqual({ code: 'firstRound' });
});

it('can end early when withdrawals leave only rematches', () => {
  const desk = organize('swiss', 4).win('T1', 'T2').withdraw('T2').withdraw('T4');
  expect(pairNextRound(desk.tournament, desk.view).error).toEqual({ code: 'noPairing' });
  desk.tournament = dropUnpairedRounds(desk.tournament);
  expect(desk.ranking).toEqual(['1 T1', '2 T2', '3 T3', '4 T4']);
});
