import { dequal } from 'dequal';
import { err, ok } from '@/core/result';
import type { Tournament } from '@/core/schemas/tournament';
import { getMatchDefaults } from '../defaults';
import { listOpenCourts, mapStages } from '../record';
import { sortWindows } from '../timetable/windows';
import { checkDivision, rebuildStages } from './draw';
import { storeDivision } from './redraw';
import { applyPlan, planInNewWindows, updateTimetable } from './replan';
import type { CommandContext, CommandHandler, CommandResult } from './types';

/** Draws every division again from the entries that it has. */
function drawDivisions(tournament: Tournament, context: CommandContext): CommandResult {
  let result: CommandResult = ok(tournament);
  for (const division of tournament.divisions) {
    if (!result.ok) break;
    const rebuilt = rebuildStages(tournament, division, { reseed: false });
    result = storeDivision(result.value, rebuilt, context, { isReseeded: true });
  }
  return result;
}

export const editDetails: CommandHandler<'editDetails'> = (tournament, { fields }, context) => {
  const edited = { ...tournament, ...fields };
  return edited.timeZone === tournament.timeZone
    ? ok(edited)
    : planInNewWindows(tournament, edited, context);
};

/** A different discipline also resets every stage's match formats and match length to its defaults. */
export const setDiscipline: CommandHandler<'setDiscipline'> = (
  tournament,
  { discipline },
  context,
) => {
  if (discipline === tournament.discipline) return ok(tournament);
  const edited = mapStages({ ...tournament, discipline }, (stage) => ({
    ...stage,
    ...getMatchDefaults(discipline),
  }));
  const [violation] = edited.isDrawn
    ? edited.divisions.flatMap((division) => checkDivision(edited, division) ?? [])
    : [];
  return violation ? err(violation) : updateTimetable(edited, context);
};

/** Changes nothing in a tournament that is already drawn, since every command keeps that up to date. */
export const generateSchedule: CommandHandler<'generateSchedule'> = (tournament, _, context) => {
  if (tournament.isDrawn) return ok(tournament);
  if (listOpenCourts(tournament).length === 0) return err({ code: 'noCourts' });
  const drawn = drawDivisions({ ...tournament, isDrawn: true }, context);
  return drawn.ok ? updateTimetable(drawn.value, context) : drawn;
};

export const lockSchedule: CommandHandler<'lockSchedule'> = (tournament, { formats }) => {
  const currentFormats = tournament.divisions.map(({ format }) => format);
  return tournament.isDrawn && dequal(formats, currentFormats)
    ? ok({ ...tournament, isLocked: true })
    : err({ code: 'drawChanged' });
};

export const unlockSchedule: CommandHandler<'unlockSchedule'> = (tournament) =>
  ok({ ...tournament, isLocked: false });

/** Ends a season, and with it the limit of matches a date. */
export const setWindows: CommandHandler<'setWindows'> = (tournament, { windows }, context) => {
  const planning = tournament.season
    ? { ...tournament.planning, matchesPerDate: null }
    : tournament.planning;
  return planInNewWindows(
    tournament,
    { ...tournament, windows: sortWindows(windows), season: null, planning },
    context,
  );
};

/** In a new season a team plays once a date, and home and away alternate. */
export const setSeason: CommandHandler<'setSeason'> = (tournament, { season }, context) => {
  if (tournament.season) return planInNewWindows(tournament, { ...tournament, season }, context);
  const edited = { ...tournament, season, planning: { ...tournament.planning, matchesPerDate: 1 } };
  const drawn = context.isSetup ? drawDivisions(edited, context) : ok(edited);
  return drawn.ok ? planInNewWindows(tournament, drawn.value, context) : drawn;
};

export const editPlanning: CommandHandler<'editPlanning'> = (tournament, { fields }, context) => {
  const edited = { ...tournament, planning: { ...tournament.planning, ...fields } };
  const onlyDutyChanges = Object.keys(fields).every((key) => key === 'hasDuty');
  return onlyDutyChanges
    ? applyPlan(edited, context, (drawn) => drawn)
    : updateTimetable(edited, context);
};
