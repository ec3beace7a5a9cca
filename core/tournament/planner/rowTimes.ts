import type { Period } from '../timetable/occupiedSlots';
import { mergeStartRanges, type StartRange } from '../timetable/windows';

/** Milliseconds since 1970. `breakEnd` is set if no match can start from `start` until then. */
export interface RowTime {
  start: number;
  breakEnd?: number;
}

/**
 * The rows of the planner, sorted: the start of each of `matches`, the unused slots of `duration`
 * within `ranges`, and the breaks between the ranges of one date. Only one unused slot follows the
 * last match of a date. `matches` are sorted by start.
 */
export function listRowTimes(ranges: StartRange[], matches: Period[], duration: number): RowTime[] {
  const starts = new Set(matches.map(({ start }) => start));
  const breaks: RowTime[] = [];
  const sessions = mergeStartRanges(ranges);
  let matchIndex = 0;
  let cursor = 0;

  sessions.forEach(({ date, first, last }, sessionIndex) => {
    cursor = Math.max(cursor, first);
    for (
      let match = matches[matchIndex];
      match && match.start <= last;
      match = matches[++matchIndex]
    ) {
      for (; cursor + duration <= match.start; cursor += duration) starts.add(cursor);
      cursor = Math.max(cursor, match.end);
    }

    const nextSession = sessions[sessionIndex + 1];
    if (nextSession?.date !== date) {
      if (cursor <= last) starts.add(cursor);
      return;
    }
    const resumption = Math.min(nextSession.first, matches[matchIndex]?.start ?? Infinity);
    for (; cursor <= last && cursor + duration <= resumption; cursor += duration)
      starts.add(cursor);
    if (cursor < resumption) breaks.push({ start: cursor, breakEnd: resumption });
  });
  return [...[...starts].map((start) => ({ start })), ...breaks].sort((a, b) => a.start - b.start);
}
