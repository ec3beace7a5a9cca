import { useState } from 'react';
import type { Match } from '@/core/match/replay';
import type { SheetRequest } from './desk';
import { MatchSheet } from './sheets/MatchSheet';
import { usePress } from './usePress';

type Props = { id: string; match: Match; onClose: () => void };

/** The history with its corrections, away from the scoreboard. It is open while mounted. */
export function MatchHistory({ id, match, onClose }: Props) {
  const press = usePress(id);
  const [request, open] = useState<SheetRequest>({ kind: 'history' });
  return <MatchSheet {...{ id, match, request, press, open }} close={onClose} />;
}
