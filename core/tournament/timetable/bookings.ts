import type { Fixture, Source } from '@/core/schemas/tournament';
import { awaitedBy, inDependencyOrder, milestonesOf, type Milestone } from '../dependencies';
import { isBye } from '../draw/sheet';

/** All of `before` must be over when any of `after` starts. */
export interface Gate {
  before: Booking[];
  after: Booking[];
}

/** The slots in which one team plays. A team not yet known has one from each match to its next. */
type Diary = Set<number>;

/** A fixture that needs a court. */
export interface Booking {
  fixture: Fixture;
  diaries: Diary[];
  waitsAt: Gate[];
  opens: Gate[];
  slot: number;
}

export const isFree = ({ diaries }: Booking, slot: number) =>
  !diaries.some((diary) => diary.has(slot));

export function book(booking: Booking, slot: number) {
  booking.slot = slot;
  for (const diary of booking.diaries) diary.add(slot);
}

export function release({ diaries, slot }: Booking) {
  for (const diary of diaries) diary.delete(slot);
}

export const neighboursIn = (diary: Diary, slot: number) =>
  Number(diary.has(slot - 1)) + Number(diary.has(slot + 1));

/** How often its teams also play directly before or after it. */
export const backToBack = ({ diaries, slot }: Booking) =>
  diaries.reduce((count, diary) => count + neighboursIn(diary, slot), 0);

function entry<K, V>(map: Map<K, V>, key: K, create: () => V): V {
  let value = map.get(key);
  if (!value) map.set(key, (value = create()));
  return value;
}

/** In dependency order. A bye needs no booking: what waits for it waits for the match before it. */
export function toBookings(fixtures: Fixture[]): Booking[] {
  const bookings: Booking[] = [];
  const diaries = new Map<string, Diary>();
  const gates = new Map<Milestone, Gate>();
  const passing = new Map<string, Source | undefined>();

  for (const fixture of inDependencyOrder(fixtures)) {
    const sides = fixture.sides.map(
      (side) => (side.kind === 'winner' && passing.get(side.fixtureId)) || side,
    );
    if (sides.some(isBye)) {
      const passer = sides.find((side) => !isBye(side));
      passing.set(fixture.id, passer);
      continue;
    }
    const booking: Booking = { fixture, diaries: [], waitsAt: [], opens: [], slot: -1 };
    for (const side of sides) {
      if (side.kind === 'team') booking.diaries.push(entry(diaries, side.teamId, () => new Set()));
    }
    for (const key of awaitedBy({ ...fixture, sides })) {
      const gate = entry(gates, key, (): Gate => ({ before: [], after: [] }));
      gate.after.push(booking);
      booking.waitsAt.push(gate);
    }
    bookings.push(booking);
  }

  for (const booking of gates.size > 0 ? bookings : []) {
    booking.opens = milestonesOf(booking.fixture).flatMap((key) => gates.get(key) ?? []);
    for (const gate of booking.opens) gate.before.push(booking);
  }
  for (const { before, after } of gates.values()) {
    const [source, ...others] = before;
    if (!source || others.length > 0) continue;
    for (const next of after) {
      const diary: Diary = new Set();
      source.diaries.push(diary);
      next.diaries.push(diary);
    }
  }
  return bookings;
}
