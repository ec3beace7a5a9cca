import { formatInTimeZone } from 'date-fns-tz';
import type { Source, Tournament } from '@/core/schemas/tournament';
import { instantAt } from '@/core/tournament/clock';
import { blankFixture, saveCustomFixture } from '@/core/tournament/customFixtures';
import { fixturesOf } from '@/core/tournament/schedule';
import { placeFixture } from '@/core/tournament/scheduleEdits';
import type { TournamentView } from '@/core/tournament/types';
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

/** An unknown id gives a new custom fixture, in the next slot that suits its sides. */
export function planOf(tournament: Tournament, id: string, changes: Partial<Plan> = {}): Plan {
  const stored = fixturesOf(tournament).find((fixture) => fixture.id === id);
  const suggested = blankFixture(tournament, id, chosen(changes.sides));
  const time = stored?.time ?? suggested.time;
  return {
    id,
    day: formatInTimeZone(time, tournament.timeZone, 'yyyy-MM-dd'),
    // formatInTimeZone is an hour out in the hour that the device's own summer time skips.
    clock: formatTime('en', time, tournament.timeZone),
    court: (stored ?? suggested).court,
    sides: stored?.sides ?? [undefined, undefined],
    isFinal: stored?.stage === 'final',
    ...changes,
  };
}

export function applyPlan(tournament: Tournament, view: TournamentView, plan: Plan) {
  const { id, day, clock, court, sides, isFinal } = plan;
  const time = instantAt(day, clock, tournament.timeZone);
  return tournament.format === 'custom'
    ? saveCustomFixture(tournament, view, { id, sides: chosen(sides), court, time, isFinal })
    : placeFixture(tournament, id, { time, court: court ?? undefined });
}
