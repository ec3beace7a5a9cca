import { groupBy, range } from '../lists';
import { seededLots } from '../lots';
import type { Booking, Gate } from './bookings';

/** How many bookings may be packed in all to try other ways of breaking ties. */
const RETRY_BUDGET = 400;
const MAX_RETRIES = 10;

interface Urgency {
  booking: Booking;
  /** The longest chain of matches that must follow it. */
  chain: number;
  /** The same, counting the part of its round that follows it. */
  fineChain: number;
  /** Lets groups of different sizes take turns and finish together. */
  turn: number;
}

const isRoundRobin = ({ fixture }: Booking) =>
  fixture.stage === 'league' || fixture.stage === 'group';

/** Each measure is greater for a booking than for all that wait for it. */
function urgencies(bookings: Booking[]): Urgency[] {
  const groups = groupBy(bookings.filter(isRoundRobin), ({ fixture }) => fixture.group);
  const behind = new Map<Gate, number>();
  const following = new Map<number | undefined, number>();
  const fromLast = [...bookings].reverse().map((booking) => {
    const tail = Math.max(0, ...booking.opens.map((gate) => behind.get(gate) ?? 0));
    for (const gate of booking.waitsAt) behind.set(gate, Math.max(tail + 1, behind.get(gate) ?? 0));

    const { group, round } = booking.fixture;
    const peers = groups.get(group);
    if (!peers) return { booking, chain: tail, fineChain: tail, turn: tail };
    const rounds = peers.at(-1)?.fixture.round ?? round;
    const after = following.get(group) ?? 0;
    following.set(group, after + 1);
    return {
      booking,
      chain: tail + Math.max(0, rounds - round),
      fineChain: tail + ((after + 1) * rounds) / peers.length,
      turn: bookings.length - (round - 0.5) / rounds,
    };
  });
  // Where all else is equal, the match with the most at stake comes last.
  return fromLast.reverse().sort((a, b) => bestPlace(b.booking) - bestPlace(a.booking));
}

export const bestPlace = ({ fixture }: Booking) => fixture.places?.[0] ?? 0;

/** The orders worth packing, the plainest first. No one rule gives the fewest slots every time. */
export function candidateOrders(bookings: Booking[]): Booking[][] {
  // The circle method's own order fills every slot.
  if (bookings.every(({ fixture }) => fixture.stage === 'league')) return [bookings];

  const lot = seededLots(1);
  const retries = Math.min(MAX_RETRIES, Math.floor(RETRY_BUDGET / bookings.length));
  const measures = bookings.some(isRoundRobin)
    ? (['turn', 'chain', 'fineChain'] as const)
    : (['chain'] as const);
  const all = urgencies(bookings);
  const orderBy = (measure: (urgency: Urgency) => number) =>
    all
      .map((urgency) => ({ booking: urgency.booking, rank: measure(urgency) }))
      .sort((a, b) => b.rank - a.rank)
      .map(({ booking }) => booking);
  return [
    ...measures.map((name) => orderBy((urgency) => urgency[name])),
    ...range(retries).map(() => orderBy(({ chain }) => chain && chain + lot())),
  ];
}
