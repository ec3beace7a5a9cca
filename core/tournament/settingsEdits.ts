import type { Discipline } from '@/core/schemas/format';
import type { Tournament } from '@/core/schemas/tournament';
import { getDisciplineDefaults } from './defaults';

/** A different `discipline` also resets the match formats and the match duration to its defaults. */
export const setDiscipline = (tournament: Tournament, discipline: Discipline): Tournament =>
  discipline === tournament.discipline
    ? tournament
    : { ...tournament, ...getDisciplineDefaults(discipline) };

export function addCourt(tournament: Tournament): Tournament {
  const id = Math.max(0, ...tournament.courts.map((court) => court.id)) + 1;
  return { ...tournament, courts: [...tournament.courts, { id, name: '' }] };
}
