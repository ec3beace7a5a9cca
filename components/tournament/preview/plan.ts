import type { Source } from '@/core/schemas/fixture';
import type { Stage } from '@/core/schemas/stage';
import type { Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { getDayInZone, toInstant } from '@/core/tournament/clock';
import { applyEdits } from '@/core/tournament/commands/applyCommand';
import { listFixtures, listOpenCourts } from '@/core/tournament/record';
import type { PlanContext } from '@/core/tournament/timetable/plan';
import { formatTime } from '@/lib/i18n/format';

/** A fixture as its sheet edits it, by the venue's calendar and clock. */
export interface Plan {
  id: string;
  day: string;
  clock: string;
  courtId: string;
  sides: (Source | undefined)[];
  isFinal: boolean;
}

interface Target {
  id: string;
  /** Set if the organizer names the fixture's sides. */
  customStage: Stage | undefined;
}

/** An unknown `id` yields a new custom fixture, in the next slot available to its sides. */
export function buildPlan(
  tournament: Tournament,
  { id, customStage }: Target,
  context: PlanContext,
  changes: Partial<Plan> = {},
): Plan {
  const findFixture = (record: Tournament) =>
    listFixtures(record).find((fixture) => fixture.id === id);
  const stored = findFixture(tournament);
  const [first, second] = changes.sides ?? [];
  const planned =
    !stored &&
    customStage &&
    first &&
    second &&
    applyEdits(
      tournament,
      [
        {
          type: 'saveCustomFixture',
          stageId: customStage.id,
          fixtureId: id,
          sides: [first, second],
          isFinal: false,
        },
      ],
      context,
    );
  const { time, court } = (planned && planned.ok ? findFixture(planned.value) : stored) ?? {};
  const courts = listOpenCourts(tournament);
  const { timeZone, windows } = tournament;
  return {
    id,
    day: time ? getDayInZone(time, timeZone) : (windows[0]?.date ?? ''),
    // Uses Intl, because date-fns-tz is off by one hour within the device's own DST gap.
    clock: time ? formatTime('en', time, timeZone) : (windows[0]?.firstStart ?? ''),
    courtId: (courts.find(({ number }) => number === court) ?? courts[0])?.id ?? '',
    sides: stored?.sides ?? [undefined, undefined],
    isFinal: stored?.section === 'final',
    ...changes,
  };
}

export function toPlanEdit(
  tournament: Tournament,
  { customStage }: Target,
  plan: Plan,
): TournamentEdit {
  const { id: fixtureId, day, clock, courtId, isFinal } = plan;
  const slot = { courtId, time: toInstant(day, clock, tournament.timeZone) };
  const [first, second] = plan.sides;
  return customStage && first && second
    ? {
        type: 'saveCustomFixture',
        stageId: customStage.id,
        fixtureId,
        sides: [first, second],
        isFinal,
        slot,
      }
    : { type: 'placeFixtures', placements: [{ fixtureId, slot, isPinned: true }] };
}
