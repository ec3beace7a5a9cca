import { useEffect } from 'react';
import type { Side } from '@/core/match/sides';
import type { OpenSheet } from '../desk';

/** Opens the substitution as soon as a player has to be replaced, also after a relaunch. */
export function ReplacementPrompt({ side, open }: { side: Side; open: OpenSheet }) {
  useEffect(() => open({ kind: 'substitution', side }), [open, side]);
  return null;
}
