import { dequal } from 'dequal';
import { err, ok } from '@/core/result';
import { MAX_WINDOWS } from '@/core/schemas/calendar';
import type { Tournament } from '@/core/schemas/tournament';
import { listTeams, mapFixtures, omitUndefined } from '../record';
import { assignDuties } from '../timetable/duty';
import { numberFixtures } from '../timetable/numbering';
import { planAfresh, repairPlan } from '../timetable/plan';
import { listSeasonWindows } from '../timetable/season';
import { getPlayDate, listPlayDates } from '../timetable/windows';
import { isKnownTimeZone } from '../timeZone';
import type { CommandContext, CommandResult } from './types';

/** A season's play windows follow its dates and its teams' halls. */
function updateSeasonWindows(tournament: Tournament): Tournament {
  if (!tournament.season) return tournament;
  const windows = listSeasonWindows(tournament.season, listTeams(tournament));
  return dequal(windows, tournament.windows) ? tournament : { ...tournament, windows };
}

/** Runs `plan` on a drawn tournament, then numbers its matches and assigns their duties. */
export function applyPlan(
  edited: Tournament,
  { getSummary }: CommandContext,
  plan: (tournament: Tournament) => Tournament,
  { afresh = false } = {},
): CommandResult {
  const tournament = updateSeasonWindows(edited);
  if (tournament.windows.length > MAX_WINDOWS)
    return err({ code: 'tooManyWindows', count: MAX_WINDOWS });
  if (!tournament.isDrawn) return ok(tournament);
  if (!isKnownTimeZone(tournament.timeZone)) return err({ code: 'unknownTimeZone' });
  return ok(assignDuties(numberFixtures(plan(tournament), { afresh }), getSummary, { afresh }));
}

/** Places new fixtures and postpones those that cannot stay. Every other start and every number stays. */
export const repairTimetable = (tournament: Tournament, context: CommandContext) =>
  applyPlan(tournament, context, (drawn) => repairPlan(drawn, context));

/** Plans and numbers afresh during setup, and only repairs the timetable after it. */
export const updateTimetable = (tournament: Tournament, context: CommandContext) =>
  context.isSetup
    ? applyPlan(tournament, context, planAfresh, { afresh: true })
    : repairTimetable(tournament, context);

/** Plans after a change of the play windows. A fixture that was placed on a removed date moves too. */
export function planInNewWindows(
  stored: Tournament,
  edited: Tournament,
  context: CommandContext,
): CommandResult {
  const tournament = updateSeasonWindows(edited);
  const keptDates = new Set(listPlayDates(tournament));
  const removedDates = new Set(listPlayDates(stored).filter((date) => !keptDates.has(date)));
  const unpinned = mapFixtures(tournament, (fixture) =>
    fixture.isPinned && fixture.time && removedDates.has(getPlayDate(stored, fixture.time))
      ? omitUndefined({ ...fixture, isPinned: undefined })
      : fixture,
  );
  if (context.isSetup) return updateTimetable({ ...unpinned, delays: [] }, context);
  // The second pass finds earlier slots for the fixtures that no later one could take.
  return applyPlan(unpinned, context, (drawn) =>
    repairPlan(repairPlan(drawn, context, { enforcesWindows: true }), context),
  );
}
