import type { PassTarget } from '@/core/schemas/pass';
import {
  findNextFixture,
  getCourtStatus,
  hasBegun,
  isInPlay,
  isSettled,
  listKnownTeams,
} from './queries';
import { findSideIndex } from './score';
import type { FixtureScore, FixtureView } from './types';

/** Whether a match is live with no point scored, so that its start can be cancelled. */
export const isBeforeFirstPoint = (score: Pick<FixtureScore, 'ending' | 'sets'> | null) =>
  score?.ending === null && score.sets.flat().every((points) => points === 0);

/** The matches to play, then the results, the latest first. A captain gets the last result on top, to check it. */
export function sortForPass(fixtures: FixtureView[], { kind }: PassTarget) {
  const toPlay = fixtures.filter((fixture) => !isSettled(fixture));
  const settled = fixtures.filter(isSettled).reverse();
  const onTop = kind === 'team' ? settled.filter(hasBegun).slice(0, 1) : [];
  return [...new Set([...onTop, ...toPlay, ...settled])];
}

/** The one of `fixtures` that the holder of a pass for `target` deals with next. */
export function findDueFixture(fixtures: FixtureView[], target: PassTarget) {
  if (target.kind === 'desk') return fixtures.find(({ state }) => state === 'ready') ?? null;
  if (target.kind === 'team') return findNextFixture(fixtures, target.teamId);
  const { live, next } = getCourtStatus(fixtures, target.court);
  return live ?? next;
}

const sharesCourtOrTeam = (a: FixtureView, b: FixtureView) =>
  (a.court !== null && a.court === b.court) ||
  listKnownTeams(a.sides).some(({ id }) => findSideIndex(b.sides, id) >= 0);

/**
 * The match that should be over before `fixture` starts, on its court or with one of its teams: one
 * in play, or else the first that is ready before it. `fixtures` are in order of play.
 */
export function findPrecedingFixture(fixtures: FixtureView[], fixture: FixtureView) {
  const related = fixtures.filter((other) => sharesCourtOrTeam(fixture, other));
  const first = related.find(isInPlay) ?? related.find(({ state }) => state === 'ready');
  return first?.id === fixture.id ? undefined : first;
}
