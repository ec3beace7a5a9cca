import { dequal } from 'dequal';
import type { Tournament } from '@/core/schemas/tournament';
import { isOutdated } from './generate';
import { fittedOptions } from './options';
import { fixturesOf } from './schedule';

const drawnFrom = (tournament: Tournament) => [
  tournament.discipline,
  tournament.format,
  fittedOptions(tournament),
  tournament.teams.map(({ id }) => id),
];

const timedFrom = (tournament: Tournament) => [
  tournament.startDate,
  tournament.startTime,
  tournament.lastStart,
  tournament.timeZone,
  tournament.matchMinutes,
  tournament.courts.map(({ id }) => id),
];

/** What an edit of the settings calls for. Null: the schedule stands as it is. */
export function revisionFor(before: Tournament, after: Tournament): 'redraw' | 'retime' | null {
  if (!after.schedule) return 'redraw';
  if (!dequal(drawnFrom(before), drawnFrom(after)) && isOutdated(after)) return 'redraw';
  const hasTimes = fixturesOf(after).length > 0;
  return hasTimes && !dequal(timedFrom(before), timedFrom(after)) ? 'retime' : null;
}

/** No new draw would fill the gap that such a team leaves, so it cannot simply be removed. */
export const isInCustomFixture = (tournament: Tournament, teamId: string) =>
  tournament.format === 'custom' &&
  tournament.schedule?.format === 'custom' &&
  fixturesOf(tournament).some(({ sides }) =>
    sides.some((side) => side.kind === 'team' && side.teamId === teamId),
  );
