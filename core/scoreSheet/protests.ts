import type { Match } from '@/core/match/replay';
import type { Score, Side } from '@/core/match/sides';
import { listApprovals } from './approvals';

export interface Protest {
  id: string;
  team: Side;
  set: number;
  score: Score;
  /** Null until it is written. */
  text: string | null;
}

/** The protests that were reserved in `match`, each with its latest text. */
export function listProtests({ log, history }: Match): Protest[] {
  const texts = listApprovals(log).filter((approval) => approval.type === 'protestText');
  return history.flatMap(({ event: { id }, action, mark, set, score }) => {
    if (action.type !== 'note' || action.payload.kind !== 'protest' || mark === 'struck') return [];
    const text = texts.findLast(({ payload }) => payload.protestId === id)?.payload.text ?? null;
    return { id, team: action.payload.team, set, score, text };
  });
}
