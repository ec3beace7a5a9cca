import type { Match } from '@/core/match/replay';
import { useMatchSelector } from '../ScoreboardContext';

type Props = { select: (match: Match) => string | number | undefined };

/** The content of a `Text`. It subscribes to the match, so a new value renders none of its ancestors. */
export function MatchValue({ select }: Props) {
  return useMatchSelector(select);
}
