import type { Source } from '@/core/schemas/fixture';
import type { Stage } from '@/core/schemas/stage';
import type { Tournament } from '@/core/schemas/tournament';
import type { Slot, TournamentEdit } from '@/core/schemas/tournamentCommand';
import { getDayInZone, toInstant } from '@/core/tournament/clock';
import { applyEdits } from '@/core/tournament/commands/applyCommand';
import { findStage, listOpenCourts } from '@/core/tournament/record';
import { STAGE_MODULES } from '@/core/tournament/stages';
import type { PlanContext } from '@/core/tournament/timetable/plan';
import { formatTime } from '@/lib/i18n/format';

/** A fixture as its sheet edits it, by the venue's calendar and clock. */
export interface Plan {
  fixtureId: string;
  stageId: string;
  day: string;
  clock: string;
  courtId: string;
  sides: (Source | undefined)[];
  isFinal: boolean;
}

type Pairing = Pick<Plan, 'fixtureId' | 'stageId' | 'sides' | 'isFinal'>;

export const isCustomStage = ({ kind }: Stage) => STAGE_MODULES[kind].pairing === 'byHand';

/** Null until both sides are chosen. Without `slot`, the fixture keeps its own or is planned. */
export function createCustomEdit(
  { fixtureId, stageId, sides, isFinal }: Pairing,
  slot?: Slot,
): TournamentEdit | null {
  const [first, second] = sides;
  if (!first || !second) return null;
  return {
    type: 'saveCustomFixture',
    stageId,
    fixtureId,
    sides: [first, second],
    isFinal,
    ...(slot && { slot }),
  };
}

/** An unknown `fixtureId` yields a new custom fixture, in the next slot available to its sides. */
export function buildPlan(
  tournament: Tournament,
  context: PlanContext,
  changes: Partial<Plan> & Pick<Plan, 'fixtureId' | 'stageId'>,
): Plan {
  const findFixture = (record: Tournament) =>
    findStage(record, changes.stageId)?.fixtures.find(({ id }) => id === changes.fixtureId);
  const stored = findFixture(tournament);
  const pairing = {
    sides: stored?.sides ?? [undefined, undefined],
    isFinal: stored?.section === 'final',
    ...changes,
  };
  const addition = stored ? null : createCustomEdit(pairing);
  const planned = addition && applyEdits(tournament, [addition], context);
  const { time, court } = (planned?.ok ? findFixture(planned.value) : stored) ?? {};

  const { timeZone, windows } = tournament;
  const today = getDayInZone(context.at, timeZone);
  const nextWindow = windows.find(({ date }) => date >= today) ?? windows.at(-1);
  const courts = listOpenCourts(tournament);
  return {
    day: time ? getDayInZone(time, timeZone) : (nextWindow?.date ?? today),
    // Uses Intl, because date-fns-tz is off by one hour within the device's own DST gap.
    clock:
      time || !nextWindow ? formatTime('en', time ?? context.at, timeZone) : nextWindow.firstStart,
    courtId: (courts.find(({ number }) => number === court) ?? courts[0])?.id ?? '',
    ...pairing,
  };
}

export const toSlot = ({ day, clock, courtId }: Plan, timeZone: string): Slot => ({
  courtId,
  time: toInstant(day, clock, timeZone),
});
