import { book, isFree, release, type Booking, type Gate } from './bookings';

/** Gives each booking, in this order, the first slot that it can have. */
export function pack(order: Booking[], courtCount: number): Booking[][] {
  for (const booking of order) if (booking.slot >= 0) release(booking);
  const slots: Booking[][] = [];
  const opensAt = new Map<Gate, number>();
  let firstOpen = 0;
  for (const booking of order) {
    let slot = firstOpen;
    for (const gate of booking.waitsAt) slot = Math.max(slot, opensAt.get(gate) ?? 0);
    while (slots[slot]?.length === courtCount || !isFree(booking, slot)) slot++;
    book(booking, slot);
    (slots[slot] ??= []).push(booking);
    for (const gate of booking.opens) opensAt.set(gate, Math.max(slot + 1, opensAt.get(gate) ?? 0));
    while (slots[firstOpen]?.length === courtCount) firstOpen++;
  }
  return slots;
}
