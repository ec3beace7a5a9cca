import type { HistoryEntry } from './replay';
import { opponentOf, type Side } from './sides';
import type { MatchState } from './state';

type AvailableCorrection =
  { kind: 'opening'; set: number } | { kind: 'rally'; entry: HistoryEntry; winner: Side };

/** Returns the number of the last set that was started. During an interval, that is the finished set. */
export const getLastStartedSet = ({ openings }: MatchState) =>
  Math.max(1, ...Object.keys(openings).map(Number));

/** Returns the correction that applies to `entry`, or null if `entry` cannot be corrected. */
export function getAvailableCorrection(
  state: MatchState,
  entry: HistoryEntry,
): AvailableCorrection | null {
  const { action, set, mark } = entry;
  if (mark === 'struck' || !state.openings[set]) return null;
  if (action.type === 'matchStart' || action.type === 'setStart') return { kind: 'opening', set };
  if (action.type !== 'point' || set !== getLastStartedSet(state)) return null;
  return { kind: 'rally', entry, winner: opponentOf(action.team) };
}
