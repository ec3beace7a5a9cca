import type { Match } from './replay';

export const MS_PER_MINUTE = 60_000;

const truncateToMinute = (instant: string) =>
  Math.floor(Date.parse(instant) / MS_PER_MINUTE) * MS_PER_MINUTE;

/** Milliseconds between the clock minutes of `from` and `to`, so that it agrees with both as printed. */
export const getClockDuration = (from: string, to: string) =>
  truncateToMinute(to) - truncateToMinute(from);

/** When play began: at the start of the match or, if the teams signed after that, at the first rally. */
export function getPlayStart({ log, history, startedAt }: Match): string {
  const firstRallyAt = history.find(({ action }) => action.type === 'point')?.event.createdAt;
  if (!firstRallyAt) return startedAt;
  const wasSignedFirst = log.some(
    ({ type, createdAt }) =>
      type === 'signature' && createdAt > startedAt && createdAt < firstRallyAt,
  );
  return wasSignedFirst ? firstRallyAt : startedAt;
}
