import { err, ok } from '@/core/result';
import { MAX_COURTS } from '@/core/schemas/calendar';
import type { Court, Tournament } from '@/core/schemas/tournament';
import { listFixtures, listOpenCourts, mapFixtures, omitUndefined } from '../record';
import { repairTimetable, updateTimetable } from './replan';
import type { CommandContext, CommandHandler, CommandResult } from './types';

function patchCourt(
  tournament: Tournament,
  courtId: string,
  fields: Partial<Court>,
): CommandResult {
  if (!tournament.courts.some(({ id }) => id === courtId)) return err({ code: 'courtClosed' });
  return ok({
    ...tournament,
    courts: tournament.courts.map((court) =>
      court.id === courtId ? { ...court, ...fields } : court,
    ),
  });
}

/** Removes `court` from the divisions' choices. A division that has no court left uses them all. */
function releaseCourt(
  tournament: Tournament,
  court: Court,
  { getSummary }: CommandContext,
): Tournament {
  const divisions = tournament.divisions.map((division) => {
    const courtIds = division.courtIds?.filter((id) => id !== court.id);
    return { ...division, courtIds: courtIds?.length ? courtIds : null };
  });
  return mapFixtures({ ...tournament, divisions }, (fixture) =>
    fixture.isPinned && fixture.court === court.number && !getSummary(fixture.matchId)
      ? omitUndefined({ ...fixture, isPinned: undefined })
      : fixture,
  );
}

const isLastOpenCourt = (tournament: Tournament, court: Court) =>
  listOpenCourts(tournament).every(({ id }) => id === court.id);

/** A court that is added during play takes only fixtures without a slot, until the gaps are closed. */
export const addCourt: CommandHandler<'addCourt'> = (tournament, { court }, context) => {
  const { courts, lastCourtNumber } = tournament;
  if (courts.some(({ id }) => id === court.id)) return ok(tournament);
  if (courts.length >= MAX_COURTS) return err({ code: 'tooManyCourts', count: MAX_COURTS });
  const { id, name, address } = court;
  const number = lastCourtNumber + 1;
  const added = { id, number, name, address, isClosed: false };
  return updateTimetable(
    { ...tournament, courts: [...courts, added], lastCourtNumber: number },
    context,
  );
};

export const editCourt: CommandHandler<'editCourt'> = (tournament, { courtId, fields }) =>
  patchCourt(tournament, courtId, fields);

/** Its unplayed matches move, those placed by hand too. Played ones keep it. */
export const closeCourt: CommandHandler<'closeCourt'> = (tournament, { courtId }, context) => {
  const court = listOpenCourts(tournament).find(({ id }) => id === courtId);
  if (!court) return ok(tournament);
  if (isLastOpenCourt(tournament, court)) return err({ code: 'noCourts' });
  const closed = patchCourt(releaseCourt(tournament, court, context), courtId, { isClosed: true });
  return closed.ok ? repairTimetable(closed.value, context) : closed;
};

export const reopenCourt: CommandHandler<'reopenCourt'> = (tournament, { courtId }, context) => {
  const reopened = patchCourt(tournament, courtId, { isClosed: false });
  return reopened.ok ? updateTimetable(reopened.value, context) : reopened;
};

export const removeCourt: CommandHandler<'removeCourt'> = (tournament, command, context) => {
  const court = tournament.courts.find(({ id }) => id === command.courtId);
  if (!court) return ok(tournament);
  const wasPlayedOn = listFixtures(tournament).some(
    (fixture) => fixture.court === court.number && context.getSummary(fixture.matchId),
  );
  if (wasPlayedOn) return closeCourt(tournament, { ...command, type: 'closeCourt' }, context);
  if (isLastOpenCourt(tournament, court)) return err({ code: 'noCourts' });

  const released = releaseCourt(tournament, court, context);
  const divisions = released.divisions.map((division) => ({
    ...division,
    teams: division.teams.map((team) =>
      team.home?.courtId === court.id ? { ...team, home: null } : team,
    ),
  }));
  return updateTimetable(
    { ...released, divisions, courts: released.courts.filter((other) => other !== court) },
    context,
  );
};
