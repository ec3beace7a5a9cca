import type { Board } from '@/core/public/types';
import { useSecondsUntil } from './useSecondsUntil';

const RESULT_STAYS_MS = 15_000;

/** The board that a court's screens show, or null once they have gone on to what follows it. */
export function useCourtBoard(board: Board | null, hasSuccessor: boolean) {
  const stays = useSecondsUntil(board?.endedAt && board.endedAt + RESULT_STAYS_MS) > 0;
  return !board?.endedAt || stays || !hasSuccessor ? board : null;
}
