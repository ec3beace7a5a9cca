import type { Fixture, Tournament } from '@/core/schemas/tournament';
import { slotTimes } from '../clock';
import { isBye } from '../draw/sheet';
import { sum } from '../lists';
import { backToBack, toBookings, type Booking } from './bookings';
import { bestPlace, candidateOrders } from './orders';
import { pack } from './pack';
import { spreadRest } from './rest';

/** Of the packings with the fewest slots, the one with the fewest back-to-back matches. */
function bestSlots(bookings: Booking[], courtCount: number, mindRest: boolean): Booking[][] {
  let best: { slots: Booking[][]; strain: number } | undefined;
  for (const order of candidateOrders(bookings)) {
    const slots = pack(order, courtCount);
    if (best && slots.length > best.slots.length) continue;
    if (mindRest) spreadRest(slots, courtCount);
    const strain = sum(bookings.map(backToBack));
    if (!best || slots.length < best.slots.length || strain < best.strain) best = { slots, strain };
  }
  return best?.slots ?? [];
}

/**
 * Gives any format's pairings their courts and times, and returns them in order of play, followed
 * by the byes. Without `mindRest` it is quicker, and takes the same number of slots.
 * It uses only the slots later than `after`.
 */
export function timetable(
  tournament: Tournament,
  pairings: Fixture[],
  { mindRest = true, after = '' } = {},
): Fixture[] {
  const { courts, teams } = tournament;
  const courtCount = Math.max(1, Math.min(courts.length, Math.floor(teams.length / 2)));
  const times = slotTimes(tournament);
  const fixtures: Fixture[] = [];
  for (const slot of bestSlots(toBookings(pairings), courtCount, mindRest)) {
    let time = times.next().value;
    while (time <= after) time = times.next().value;
    // The match with the most at stake gets the first court.
    slot.sort((a, b) => bestPlace(a) - bestPlace(b));
    slot.forEach(({ fixture }, turn) => {
      fixtures.push({ ...fixture, time, court: courts[turn]?.id ?? null });
    });
  }
  const byes = pairings.filter(({ sides }) => sides.some(isBye));
  return [...fixtures, ...byes.map((bye) => ({ ...bye, time: null, court: null }))];
}
