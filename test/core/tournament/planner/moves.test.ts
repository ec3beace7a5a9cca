import { describe, expect, it } from 'vitest';
import { buildPlannerGrid } from '@/core/tournament/planner/grid';
import { createMove, findMoveClashes, toPlacements } from '@/core/tournament/planner/moves';
import { findClashes } from '@/core/tournament/timetable/clashes';
import type { FixtureView } from '@/core/tournament/view/types';
import { organize, TournamentDriver } from '@/test/support/tournaments';

const createSwap = (driver: TournamentDriver, number: number, otherNumber: number) =>
  createMove(driver.match(number), { kind: 'fixture', fixture: driver.match(otherNumber) });

const placeFixtures = (driver: TournamentDriver, fixtures: FixtureView[] = []) =>
  driver.edit({ type: 'placeFixtures', placements: toPlacements(driver.tournament, fixtures) });

describe('createMove', () => {
  it('swaps the slots of two matches', () => {
    const driver = organize('roundRobin', 4);
    placeFixtures(driver, createSwap(driver, 1, 4)?.after);
    expect([1, 4].map((number) => [driver.getStart(number), driver.match(number).court])).toEqual([
      ['09:50', 2],
      ['09:00', 1],
    ]);
  });

  it('restores the record when its earlier fixtures are placed again', () => {
    const driver = organize('roundRobin', 4);
    const expected = driver.tournament;
    const move = createSwap(driver, 1, 4);
    placeFixtures(placeFixtures(driver, move?.after), move?.before);
    expect(driver.tournament).toEqual(expected);
  });

  it.each([
    [1, 4],
    [4, 1],
  ])('refuses to swap %i with %i once match 1 has begun', (number, otherNumber) => {
    expect(createSwap(organize('roundRobin', 4).begin(1), number, otherNumber)).toBeNull();
  });
});

describe('findMoveClashes', () => {
  it('predicts the clashes of the applied move, for every match and cell', () => {
    const planning = { hasDuty: true, restMinutes: 10 };
    const { tournament, view } = organize('playoffs', 6, { dayCount: 1, planning });
    const cells = buildPlannerGrid(tournament, view).rows.flatMap((row) =>
      row.kind === 'slots' ? row.cells : [],
    );
    const moves = view.fixtures.flatMap((fixture) =>
      cells.flatMap((cell) => (cell && createMove(fixture, cell)) ?? []),
    );
    expect(moves.length).toBeGreaterThan(50);

    for (const move of moves) {
      const applied = placeFixtures(new TournamentDriver(tournament), move.after);
      const actual = findClashes(applied.tournament, applied.view);
      const predicted = findMoveClashes(tournament, view, move);
      expect(predicted.length > 0).toBe(actual.size > 0);
      for (const { fixture, clash } of predicted)
        expect(actual.get(fixture.id)).toContainEqual(clash);
    }
  });
});
