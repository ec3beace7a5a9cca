import type { Tournament } from '@/core/schemas/tournament';
import type { Placement } from '@/core/schemas/tournamentCommand';
import { listFixtures } from '../record';
import { findClashes, type Clash } from '../timetable/clashes';
import { listAwaitedKeys, listOwnKeys } from '../timetable/dependencies';
import { compareByTimeAndCourt, isUnplayed, listKnownTeams } from '../view/queries';
import type { FixtureView, TournamentView } from '../view/types';
import type { PlannerCell } from './grid';

/** The fixtures that one move changes: one, or two for a swap. */
export interface Move {
  before: FixtureView[];
  after: FixtureView[];
}

type Position = Pick<FixtureView, 'court' | 'time'>;

const withPosition = (fixture: FixtureView, { court, time }: Position): FixtureView => ({
  ...fixture,
  court,
  time,
  isPinned: true,
});

/** Moves `fixture` to a free cell, or swaps it with the cell's fixture. Null if either has begun. */
export function createMove(fixture: FixtureView, target: PlannerCell): Move | null {
  if (!isUnplayed(fixture)) return null;
  if (target.kind === 'free') return { before: [fixture], after: [withPosition(fixture, target)] };
  const other = target.fixture;
  if (other.id === fixture.id || !isUnplayed(other) || !(fixture.time ?? other.time)) return null;
  return {
    before: [fixture, other],
    after: [withPosition(fixture, other), withPosition(other, fixture)],
  };
}

export const toPlacements = ({ courts }: Tournament, fixtures: FixtureView[]): Placement[] =>
  fixtures.map(({ id, court, time, isPinned }) => {
    const courtId = courts.find(({ number }) => number === court)?.id;
    return { fixtureId: id, slot: courtId && time ? { courtId, time } : null, isPinned };
  });

const listTeamIds = ({ sides, duty }: FixtureView) =>
  listKnownTeams(duty ? [...sides, duty] : sides).map(({ id }) => id);

/** The members of `fixtures` that share a court, a team or a dependency with one of `moved`. */
function listRelatedFixtures(fixtures: FixtureView[], moved: FixtureView[]) {
  const teamIds = new Set(moved.flatMap(listTeamIds));
  const awaitedKeys = new Set(moved.flatMap(listAwaitedKeys));
  const ownKeys = new Set(moved.flatMap(listOwnKeys));
  return fixtures.filter(
    (fixture) =>
      moved.some(({ court }) => court === fixture.court) ||
      listTeamIds(fixture).some((id) => teamIds.has(id)) ||
      listAwaitedKeys(fixture).some((key) => ownKeys.has(key)) ||
      (awaitedKeys.size > 0 && listOwnKeys(fixture).some((key) => awaitedKeys.has(key))),
  );
}

/**
 * The clashes that `move` would cause. It plans nothing, so it can run during a
 * drag. A duty that the organizer did not choose is ignored, because the move reassigns it.
 */
export function findMoveClashes(
  tournament: Tournament,
  view: TournamentView,
  { after }: Move,
): { fixture: FixtureView; clash: Clash }[] {
  const pinnedDutyIds = new Set(
    listFixtures(tournament).flatMap(({ id, isDutyPinned }) => (isDutyPinned ? id : [])),
  );
  const others = view.fixtures.filter((fixture) => !after.some(({ id }) => id === fixture.id));
  const fixtures = [...listRelatedFixtures(others, after), ...after]
    .map((fixture) => (pinnedDutyIds.has(fixture.id) ? fixture : { ...fixture, duty: null }))
    .sort(compareByTimeAndCourt);
  const clashes = findClashes(tournament, { ...view, fixtures });
  // A clash of order is recorded only on the fixture that waits, which need not be a moved one.
  const isCausedByMove = (fixture: FixtureView, clash: Clash) =>
    after.some(
      ({ id, number }) => id === fixture.id || (clash.kind === 'order' && clash.number === number),
    );
  return fixtures.flatMap((fixture) =>
    (clashes.get(fixture.id) ?? [])
      .filter((clash) => isCausedByMove(fixture, clash))
      .map((clash) => ({ fixture, clash })),
  );
}
