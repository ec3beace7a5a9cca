import type { SetOpening } from '@/core/schemas/setup';
import { getClockDuration, getPlayStart } from './duration';
import { listCountedPoints } from './corrections/countedPoints';
import type { HistoryEntry, Match } from './replay';
import { bySide, leaderOf, NIL_ALL, plusOne, type Score, type Side } from './sides';
import { setScores, type Effect, type Exchange } from './state';

type PointEffect = Extract<Effect, { kind: 'point' }>;

interface Moment {
  team: Side;
  score: Score;
}

export interface SetRecord {
  set: number;
  score: Score;
  /** The score before the first rally. */
  startingScore: Score;
  /** Null while it is in play, or if it was drawn or abandoned. */
  winner: Side | null;
  /** As handed in. Null, like the times, for a set that was not played. */
  opening: SetOpening | null;
  startedAt: string | null;
  durationMs: number | null;
  /** Every point that stands, with the score after it. */
  points: (Moment & Pick<PointEffect, 'serve'>)[];
  /** Team A's lead after each point. */
  leads: number[];
  timeouts: Moment[];
  substitutions: (Moment & Exchange & { exceptional?: boolean })[];
}

/** Derived from the set's start, since the format can change later. It excludes penalty points. */
function findStartingScore(entries: readonly HistoryEntry[]): Score {
  const start = entries.findLast(
    ({ action }) => action.type === 'matchStart' || action.type === 'setStart',
  );
  if (!start) return NIL_ALL;
  const awarded = start.effects.filter((effect) => effect.kind === 'point');
  return bySide((side) => start.score[side] - awarded.filter(({ team }) => team === side).length);
}

function standingPoints(entries: readonly HistoryEntry[]): SetRecord['points'] {
  const points = listCountedPoints(entries);
  let score = findStartingScore(entries);
  return points.map(({ team, serve }) => ({ team, serve, score: (score = plusOne(score, team)) }));
}

/** Each set as a score sheet records it. */
export function setRecords(match: Match): SetRecord[] {
  const { state, history, endedAt } = match;
  const played = history.filter(
    ({ event, mark }) => mark !== 'struck' && (!endedAt || event.createdAt <= endedAt),
  );
  return setScores(state).map((score, index) => {
    const set = index + 1;
    const opening = state.openings[set] ?? null;
    const entries = opening ? played.filter((entry) => entry.set === set) : [];
    const setStart = entries.find(({ event }) => event.type === 'setStart');
    const startedAt = setStart?.event.createdAt ?? (entries[0] && getPlayStart(match));
    const lastAt = entries.at(-1)?.event.createdAt;
    const points = standingPoints(entries);
    return {
      set,
      score,
      startingScore: findStartingScore(entries),
      winner: set <= state.finishedSets.length ? leaderOf(score) : null,
      opening,
      startedAt: startedAt ?? null,
      durationMs: startedAt && lastAt ? getClockDuration(startedAt, lastAt) : null,
      points,
      leads: points.map((point) => point.score.A - point.score.B),
      timeouts: entries.flatMap(({ action, score }) =>
        action.type === 'timeout' ? [{ team: action.team, score }] : [],
      ),
      substitutions: entries.flatMap(({ action, score }) =>
        action.type === 'substitution' ? [{ ...action.payload, team: action.team, score }] : [],
      ),
    };
  });
}
