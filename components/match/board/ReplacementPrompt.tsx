import { useEffect } from 'react';
import type { Side } from '@/core/match/sides';
import { useMatchSelector, useScoreboard } from '../ScoreboardContext';

/** Opens the substitution while a player has to be replaced: after each event, and after a relaunch. */
export function ReplacementPrompt({ side }: { side: Side }) {
  const { open } = useScoreboard();
  const eventCount = useMatchSelector(({ log }) => log.length);
  useEffect(() => open({ kind: 'substitution', side }), [open, side, eventCount]);
  return null;
}
