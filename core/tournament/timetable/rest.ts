import { backToBack, book, neighboursIn, release, type Booking } from './bookings';

/** How many slots a fixture may move at a time, which keeps the rounds in order on the whole. */
const REACH = 3;

/** These bound the work. A large schedule has spent most of its time on packing already. */
const LARGE = 300;
const MAX_TRIES = 10_000;
const EXCHANGE_COST = 5;

const keepsOrder = ({ waitsAt, opens }: Booking, to: number) =>
  waitsAt.every(({ before }) => before.every(({ slot }) => slot < to)) &&
  opens.every(({ after }) => after.every(({ slot }) => slot > to));

/** The back-to-back matches spared by moving to `to`, where it takes the place of `other`. */
function gainOf({ diaries, slot }: Booking, to: number, other?: Booking): number {
  let gain = 0;
  for (const diary of diaries) {
    if (other?.diaries.includes(diary)) continue;
    if (diary.has(to)) return -Infinity;
    const itself = Number(Math.abs(to - slot) === 1);
    gain += neighboursIn(diary, slot) - (neighboursIn(diary, to) - itself);
  }
  return gain;
}

function exchange(slots: Booking[][], one: Booking, to: number, other?: Booking) {
  const from = one.slot;
  const [home = [], away = []] = [slots[from], slots[to]];
  const others = other ? [other] : [];
  home.splice(home.indexOf(one), 1, ...others);
  away[other ? away.indexOf(other) : away.length] = one;
  [one, ...others].forEach(release);
  book(one, to);
  if (other) book(other, from);
}

/** Exchanges fixtures between nearby slots for as long as that spares a team a back-to-back match. */
export function spreadRest(slots: Booking[][], courtCount: number) {
  const bookings = slots.flat();
  const maxTries = bookings.length > LARGE ? MAX_TRIES / 4 : MAX_TRIES;
  let tries = 0;

  /** With `detours` left, it also tries an exchange that gains nothing if the next one does. */
  function improve(booking: Booking | undefined, detours: number): boolean {
    if (!booking || tries > maxTries || backToBack(booking) === 0) return false;
    const from = booking.slot;
    for (let to = Math.max(0, from - REACH); to <= from + REACH; to++) {
      const away = slots[to];
      if (!away || to === from || !keepsOrder(booking, to)) continue;
      for (let court = 0; court < Math.min(away.length + 1, courtCount); court++, tries++) {
        const other = away[court];
        const gain = gainOf(booking, to, other) + (other ? gainOf(other, from, booking) : 0);
        if (gain < (detours > 0 ? 0 : 1)) continue;
        if (other && !keepsOrder(other, from)) continue;
        exchange(slots, booking, to, other);
        tries += EXCHANGE_COST;
        if (gain > 0 || improve(other, detours - 1) || improve(booking, detours - 1)) return true;
        exchange(slots, booking, from, other);
      }
    }
    return false;
  }

  for (let detours = 0; detours <= 1;) {
    const moved = bookings.filter((booking) => improve(booking, detours));
    if (moved.length === 0) detours++;
  }
}
