import type { Action } from '@/core/schemas/action';
import type { MatchEvent } from '@/core/schemas/event';
import { bySide, type Score } from './sides';
import type { Effect } from './state';

// Nearly all of a history is rallies, whose parts repeat from match to match. Sharing them halves
// the memory of a server that holds a thousand matches.

const MOST_SHARED_POINTS = 50;

const rallies = bySide((team): Action => ({ type: 'point', team }));
const scores: Score[][] = [];
/** By winner, serving team and server's shirt number. */
const plainPoints = bySide(() => bySide((): (readonly Effect[])[] => []));

/** Null for any other event. A rally has no payload, so there is nothing to check. */
export const sharedRally = ({ type, team }: MatchEvent) =>
  type === 'point' && team ? rallies[team] : null;

export const sharedScore = (score: Score) =>
  score.A + score.B > MOST_SHARED_POINTS ? score : ((scores[score.A] ??= [])[score.B] ??= score);

export function sharedEffects(effects: readonly Effect[]) {
  const point = effects[0];
  if (effects.length > 1 || point?.kind !== 'point' || !point.serve) return effects;
  if (point.serve.player === null) return effects;
  return (plainPoints[point.team][point.serve.team][point.serve.player] ??= effects);
}
