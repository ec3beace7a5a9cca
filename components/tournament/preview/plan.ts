import type { Source } from '@/core/schemas/fixture';
import type { Tournament } from '@/core/schemas/tournament';
import { getDayInZone, toInstant } from '@/core/tournament/clock';
import { blankFixture, saveCustomFixture } from '@/core/tournament/customFixtures';
import { fixturesOf } from '@/core/tournament/schedule';
import { placeFixture } from '@/core/tournament/scheduleEdits';
import type { TournamentView } from '@/core/tournament/view/types';
import { formatTime } from '@/lib/i18n/format';

/** A fixture as its sheet edits it, by the venue's calendar and clock. */
export interface Plan {
  id: string;
  day: string;
  clock: string;
  court: number | null;
  sides: (Source | undefined)[];
  isFinal: boolean;
}

const chosen = (sides: Plan['sides'] = []) => sides.flatMap((side) => side ?? []);

/** An unknown `id` yields a new custom fixture, in the next slot available to its sides. */
export function buildPlan(tournament: Tournament, id: string, changes: Partial<Plan> = {}): Plan {
  const stored = fixturesOf(tournament).find((fixture) => fixture.id === id);
  const suggested = blankFixture(tournament, id, chosen(changes.sides));
  const time = stored?.time ?? suggested.time;
  return {
    id,
    day: getDayInZone(time, tournament.timeZone),
    // Uses Intl, because date-fns-tz is off by one hour within the device's own DST gap.
    clock: formatTime('en', time, tournament.timeZone),
    court: (stored ?? suggested).court,
    sides: stored?.sides ?? [undefined, undefined],
    isFinal: stored?.stage === 'final',
    ...changes,
  };
}

export function applyPlan(tournament: Tournament, view: TournamentView, plan: Plan) {
  const { id, day, clock, court, sides, isFinal } = plan;
  const time = toInstant(day, clock, tournament.timeZone);
  return tournament.format === 'custom'
    ? saveCustomFixture(tournament, view, { id, sides: chosen(sides), court, time, isFinal })
    : placeFixture(tournament, id, { time, court: court ?? undefined });
}
