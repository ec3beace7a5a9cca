/** Milliseconds since 1970. `end` is exclusive. */
export interface Period {
  start: number;
  end: number;
}

export const overlaps = (a: Period, b: Period) => a.start < b.end && b.start < a.end;

/** The index of the first element for which `isReached` holds. It must hold for all that follow. */
export function findFirstIndex<T>(items: readonly T[], isReached: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isReached(items[middle] as T)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The periods in which one court or one team is taken. */
export class OccupiedSlots {
  /** Sorted, and merged where they touch or overlap. */
  private readonly periods: Period[] = [];

  /** Does not use `findFirstIndex`, whose callback took a fifth of a large plan's time here. */
  private findIndexAfter(instant: number) {
    let low = 0;
    let high = this.periods.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.periods[middle] as Period).end > instant) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  add({ start, end }: Period) {
    const first = this.findIndexAfter(start - 1);
    const merged = { start, end };
    let count = 0;
    for (
      let next = this.periods[first];
      next && next.start <= end;
      next = this.periods[first + ++count]
    ) {
      merged.start = Math.min(merged.start, next.start);
      merged.end = Math.max(merged.end, next.end);
    }
    this.periods.splice(first, count, merged);
  }

  /** `period` must have been added, and must not overlap any other that was. */
  remove(period: Period) {
    const index = this.findIndexAfter(period.start);
    const { start, end } = this.periods[index] ?? period;
    const remainders: Period[] = [];
    if (start < period.start) remainders.push({ start, end: period.start });
    if (period.end < end) remainders.push({ start: period.end, end });
    this.periods.splice(index, 1, ...remainders);
  }

  /** The earliest start, not before `from`, of a free period of `duration`. */
  findFreeStart(from: number, duration: number): number {
    let start = from;
    for (let index = this.findIndexAfter(from); ; index++) {
      const next = this.periods[index];
      if (!next || next.start >= start + duration) return start;
      start = next.end;
    }
  }

  isFree({ start, end }: Period): boolean {
    return (this.periods[this.findIndexAfter(start)]?.start ?? end) >= end;
  }

  isTakenAt(instant: number): boolean {
    return (this.periods[this.findIndexAfter(instant)]?.start ?? Infinity) <= instant;
  }
}
