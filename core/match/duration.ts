export const MS_PER_MINUTE = 60_000;

const truncateToMinute = (instant: string) =>
  Math.floor(Date.parse(instant) / MS_PER_MINUTE) * MS_PER_MINUTE;

/** Milliseconds between the clock minutes of `from` and `to`, so that it agrees with both as printed. */
export const getClockDuration = (from: string, to: string) =>
  truncateToMinute(to) - truncateToMinute(from);
