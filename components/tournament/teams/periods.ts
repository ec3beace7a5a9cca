import type { Unavailability } from '@/core/schemas/calendar';
import type { Tournament } from '@/core/schemas/tournament';
import { getDateRange } from '@/core/tournament/draft/calendar';

export const PERIOD_KINDS = ['before', 'after', 'between', 'allDay'] as const;

type PeriodKind = (typeof PERIOD_KINDS)[number];

const DEFAULT_TIMES: Record<PeriodKind, Omit<Unavailability, 'date'>> = {
  before: { from: null, until: '10:00' },
  after: { from: '17:00', until: null },
  between: { from: '12:00', until: '14:00' },
  allDay: { from: null, until: null },
};

export function getPeriodKind({ from, until }: Unavailability): PeriodKind {
  if (from) return until ? 'between' : 'after';
  return until ? 'before' : 'allDay';
}

/** A whole day always gets a date, since the team could otherwise never play. */
export function createPeriod(
  tournament: Tournament,
  kind: PeriodKind,
  date: string | null,
): Unavailability {
  const firstDate = tournament.windows[0]?.date ?? getDateRange(tournament).firstDate;
  return { date: date ?? (kind === 'allDay' ? firstDate : null), ...DEFAULT_TIMES[kind] };
}

export const isEmptyPeriod = ({ from, until }: Unavailability) =>
  !!from && !!until && until <= from;
