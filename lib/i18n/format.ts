import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { resolveTimeZone } from '@/core/tournament/timeZone';
import { dateFormat, numberFormat } from './intl';
import { capitals } from './text';
import type { Language, Translate } from './translate';

/** An instant, or a calendar day written `2027-03-14`. */
type When = string | number | Date;

const isCalendarDay = (when: When) => typeof when === 'string' && !when.includes('T');

/** An omitted or unknown `timeZone` selects the device's. For an unknown one, times name their zone. */
function addTimeZone(
  options: Intl.DateTimeFormatOptions,
  timeZone?: string,
): Intl.DateTimeFormatOptions {
  if (!timeZone) return options;
  const resolved = resolveTimeZone(timeZone);
  if (resolved) return { ...options, timeZone: resolved };
  return options.hour ? { ...options, timeZoneName: 'short' } : options;
}

/** The formatter ignores `timeZone` for a calendar day. */
const createDateFormatter =
  (options: Intl.DateTimeFormatOptions) => (language: Language, when: When, timeZone?: string) =>
    dateFormat(language, addTimeZone(options, isCalendarDay(when) ? 'UTC' : timeZone)).format(
      new Date(when),
    );

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit' } as const;

/** 14 Mar 2027 */
export const formatDate = createDateFormatter(DATE);
/** Sun 14 Mar */
export const formatDay = createDateFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
/** 13:05 */
export const formatTime = createDateFormatter(TIME);
/** 13:05 CET */
export const formatTimeWithZone = createDateFormatter({ ...TIME, timeZoneName: 'short' });
/** 14 Mar 2027, 13:05 */
export const formatDateTime = createDateFormatter({ ...DATE, ...TIME });

const formatWeekday = createDateFormatter({ weekday: 'long' });

/** Today, Yesterday, Sunday, and from a week back the date. */
export function formatRecentDay(t: Translate, language: Language, when: When, now = new Date()) {
  const daysAgo = differenceInCalendarDays(now, when);
  if (daysAgo === 0) return t('common.today');
  if (daysAgo === 1) return t('common.yesterday');
  if (daysAgo < 0 || daysAgo > 6) return formatDate(language, when);
  return formatWeekday(language, when).replace(/^./, (initial) => capitals(language, initial));
}

/** 1 h 48 min */
export function formatDuration(t: Translate, milliseconds: number) {
  const total = Math.max(0, Math.round(milliseconds / 60_000));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return t(hours ? 'common.hoursMinutes' : 'common.minutes', { hours, minutes });
}

export const formatNumber = (language: Language, value: number, decimals = 0) =>
  numberFormat(language, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(value);

/** 0.625 is 63%. */
export const formatPercent = (language: Language, share: number) =>
  numberFormat(language, { style: 'percent' }).format(share);
