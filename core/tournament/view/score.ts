import { getMainScore } from '@/core/log/mainScore';
import type { MatchSummary } from '@/core/schemas/match';
import { isInPlay } from './queries';
import type { FixtureScore, FixtureView, SideView } from './types';

function reorder<T>(values: T[], moves: number[]): T[] {
  const reordered = [...values];
  values.forEach((value, index) => (reordered[moves[index] ?? index] = value));
  return reordered;
}

/** Orders the per-team values of `summary` like `sides`, regardless of which team was scored as A. */
export function toFixtureScore(sides: SideView[], summary: MatchSummary): FixtureScore {
  const {
    teams,
    sets,
    setsWon,
    setsToWin,
    fixedSets,
    serving,
    ranking,
    ending,
    startedAt,
    endedAt,
  } = summary;
  const lastEventAt = ending ? null : summary.lastEventAt;
  const score = {
    teams,
    sets,
    setsWon,
    setsToWin,
    fixedSets,
    serving,
    ranking,
    ending,
    startedAt,
    endedAt,
    lastEventAt,
    ...(summary.isClosed && { isClosed: true }),
  };
  const sideIndexes = teams.map(({ id }) => findSideIndex(sides, id));
  const isOrdered = sideIndexes.every((sideIndex, index) => sideIndex === index);
  if (isOrdered || sideIndexes.includes(-1)) return score;

  // `sideIndexes` has gaps when a heat was played without a withdrawn pair.
  const targetIndexes = sideIndexes.map(
    (sideIndex) => sideIndexes.filter((other) => other < sideIndex).length,
  );
  return {
    ...score,
    teams: reorder(teams, targetIndexes),
    sets: sets.map((set) => reorder(set, targetIndexes)),
    setsWon: reorder(setsWon, targetIndexes),
    serving: serving === null ? null : (targetIndexes[serving] ?? null),
    ranking: ranking?.map((index) => targetIndexes[index] ?? index) ?? null,
  };
}

/** Returns `fixture.score` with the `kind` and `status` of a match summary, or null without a score. */
export function getScoreSummary(fixture: FixtureView) {
  if (!fixture.score) return null;
  const status = isInPlay(fixture) ? 'live' : 'finished';
  return { ...fixture.score, kind: fixture.kind, status } as const;
}

export function getDisplayedScore(fixture: FixtureView): number[] | null {
  const summary = getScoreSummary(fixture);
  return summary && getMainScore(summary);
}

/** -1 for a team that is not there. */
export const findSideIndex = (sides: SideView[], teamId: string | undefined) =>
  sides.findIndex((side) => side.kind === 'team' && side.team.id === teamId);
