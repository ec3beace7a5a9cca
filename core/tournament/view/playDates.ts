import { millisecondsInMinute } from 'date-fns/constants';
import { getOrCreate, groupBy } from '../lists';
import { isSettled } from './queries';
import type { FixtureView } from './types';

/** How long after a match was due to end its result is overdue. */
const OVERDUE_MINUTES = 120;

export interface DateGroup<F = FixtureView> {
  /** yyyy-MM-dd. Null for the fixtures without a time. */
  date: string | null;
  fixtures: F[];
}

/** Groups `fixtures` in their order. `getDate` converts an instant, and is called once for each. */
export function groupByDate<F extends FixtureView>(
  fixtures: F[],
  getDate: (time: string) => string,
): DateGroup<F>[] {
  const datesByTime = new Map<string, string>();
  const groups = groupBy(fixtures, ({ time }) =>
    time ? getOrCreate(datesByTime, time, () => getDate(time)) : null,
  );
  return [...groups].map(([date, members]) => ({ date, fixtures: members }));
}

/**
 * The date at which a schedule opens: `today` if it has matches, else the first later date with a
 * match to play, else the last date.
 */
export function findOpeningDate(groups: DateGroup[], today: string): string | null {
  const dated = groups.filter(({ date }) => date);
  const next = dated.find(
    ({ date, fixtures }) => date === today || (date && date > today && !fixtures.every(isSettled)),
  );
  return (next ?? dated[dated.length - 1])?.date ?? null;
}

/** The matches that still have no result `OVERDUE_MINUTES` after they were due to end. */
export const listOverdue = <F extends FixtureView>(fixtures: F[], now: string) =>
  fixtures.filter(({ state, time, minutes, score }) => {
    if (!time || time > now || (state !== 'ready' && state !== 'live')) return false;
    const dueAt = Date.parse(time) + minutes * millisecondsInMinute;
    // A match that is being scored is late, not overdue.
    const lastScoredAt = score?.lastEventAt ? Date.parse(score.lastEventAt) : 0;
    return Math.max(dueAt, lastScoredAt) + OVERDUE_MINUTES * millisecondsInMinute < Date.parse(now);
  });
