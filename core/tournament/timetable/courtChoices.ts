import type { Tournament } from '@/core/schemas/tournament';
import { toInstant } from '../clock';
import { groupBy, sum } from '../lists';
import { listTeams } from '../record';
import { getTableKey } from '../sources';
import { listKnownTeams } from '../view/queries';
import { listWeekStarts } from './season';
import type { CourtTimeline, Task } from './types';
import { listPlayDates } from './windows';

/** Restricts each lettered group to one court: the one that it mostly has, or else the least used. */
export function keepGroupsOnCourts(tasks: Task[]) {
  const groupTasks = tasks.filter(({ fixture }) => 'letter' in fixture.name);
  const loads = new Map<CourtTimeline | undefined, number>();
  const getLoad = (court: CourtTimeline) => loads.get(court) ?? 0;

  const groups = [...groupBy(groupTasks, ({ fixture }) => getTableKey(fixture)).values()].map(
    (members) => {
      const movable = members.filter(({ isFixed }) => !isFixed);
      const courts = members[0]?.courts ?? [];
      const countOn = (court: CourtTimeline) =>
        members.filter((task) => task.storedPosition?.court === court).length;
      const [currentCourt] = courts.filter(countOn).sort((a, b) => countOn(b) - countOn(a));
      return { movable, courts, currentCourt, load: sum(movable.map(({ duration }) => duration)) };
    },
  );

  groups.sort((a, b) => Number(!a.currentCourt) - Number(!b.currentCourt) || b.load - a.load);
  for (const { movable, courts, currentCourt, load } of groups) {
    const chosen = currentCourt
      ? [currentCourt]
      : [...courts].sort((a, b) => getLoad(a) - getLoad(b)).slice(0, 1);
    for (const court of chosen) loads.set(court, getLoad(court) + load);
    for (const task of movable) task.courts = chosen;
  }
}

/** Puts each match in its home team's hall, and each round of a round-robin in a week of its own. */
export function assignHomeHalls(
  tournament: Tournament,
  tasks: Task[],
  courtsById: Map<string, CourtTimeline>,
) {
  const { season, timeZone } = tournament;
  if (!season?.usesHomeHalls) return;
  const halls = new Map(
    listTeams(tournament).map(({ id, home }) => [id, courtsById.get(home?.courtId ?? '')]),
  );
  const weekStarts = listWeekStarts(season, listPlayDates(tournament)).map((date) =>
    Date.parse(toInstant(date, '00:00', timeZone)),
  );
  for (const task of tasks) {
    const { sides, leg, round } = task.fixture;
    const [hall] = listKnownTeams(sides).flatMap(({ id }) => halls.get(id) ?? []);
    if (hall) task.courts = [hall];
    if (leg) task.notBefore = weekStarts[round - 1] ?? Infinity;
  }
}
