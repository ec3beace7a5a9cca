import type { PassTarget } from '@/core/schemas/pass';
import type { Tournament } from '@/core/schemas/tournament';
import { findEntrant } from '@/core/tournament/record';
import { getCourtName } from './tournamentWords';
import type { Translate } from './translate';

/** The name of the court, team or desk. Empty for one that `tournament` no longer has. */
export function getTargetName(t: Translate, tournament: Tournament, target: PassTarget) {
  if (target.kind === 'desk') return t('pass.desk');
  if (target.kind === 'court') return getCourtName(t, tournament.courts, target.court);
  return findEntrant(tournament, target.teamId)?.team.name ?? '';
}

/** The division of a team pass, if `tournament` has several. Otherwise empty. */
export function getTargetDivisionName(tournament: Tournament, target: PassTarget) {
  if (target.kind !== 'team' || tournament.divisions.length < 2) return '';
  return findEntrant(tournament, target.teamId)?.division.name ?? '';
}
