import type { Court, Entrant, Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { fold } from '@/core/team/fold';
import { listOpenCourts, listTeams } from './record';

export type HomeHall = Pick<Court, 'name' | 'address'> &
  Omit<NonNullable<Entrant['home']>, 'courtId'>;

/**
 * The edits that make `hall` the home of `team`. Teams that give the same name share one court. A
 * new name goes to a court that no other team uses (the team's own, or one without a name), or else
 * to a new court with `newCourtId`.
 */
export function listHomeHallEdits(
  tournament: Tournament,
  team: Entrant,
  { name, address, weekday, time }: HomeHall,
  newCourtId: string,
): TournamentEdit[] {
  const otherTeams = listTeams(tournament).filter(({ id }) => id !== team.id);
  const courts = listOpenCourts(tournament);
  const freeCourts = courts.filter(
    ({ id }) => !otherTeams.some(({ home }) => home?.courtId === id),
  );
  const court =
    courts.find((each) => fold(each.name) === fold(name)) ??
    freeCourts.find(({ id }) => id === team.home?.courtId) ??
    freeCourts.find((each) => !each.name);
  const courtId = court?.id ?? newCourtId;
  const isShared = court && !freeCourts.includes(court);
  const fields = isShared && !address ? { name } : { name, address };
  return [
    court
      ? { type: 'editCourt', courtId, fields }
      : { type: 'addCourt', court: { id: courtId, name, address } },
    { type: 'editTeam', teamId: team.id, fields: { home: { courtId, weekday, time } } },
  ];
}
