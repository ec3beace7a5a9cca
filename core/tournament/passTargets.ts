import type { PassTarget } from '@/core/schemas/pass';
import type { Tournament } from '@/core/schemas/tournament';
import { findEntrant, listTeams } from './record';

type Setup = Pick<Tournament, 'courts' | 'divisions'>;

/** Every target that a pass of `tournament` can have, closed courts and withdrawn teams included. */
export const listPassTargets = (tournament: Setup): PassTarget[] => [
  ...tournament.courts.map(({ number }) => ({ kind: 'court' as const, court: number })),
  { kind: 'desk' },
  ...listTeams(tournament).map(({ id }) => ({ kind: 'team' as const, teamId: id })),
];

/** A closed court or a withdrawn team. Its pass still covers its matches, but is not offered. */
export function isInactiveTarget(tournament: Setup, target: PassTarget) {
  if (target.kind === 'desk') return false;
  if (target.kind === 'team') return !!findEntrant(tournament, target.teamId)?.team.withdrawnAt;
  return tournament.courts.some(({ number, isClosed }) => number === target.court && isClosed);
}
