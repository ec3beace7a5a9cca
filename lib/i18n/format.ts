import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { dateFormat, numberFormat } from './intl';
import { capitals } from './text';
import type { Language, Translate } from './translate';

/** An instant, or a calendar day written `2027-03-14`. */
type When = string | number | Date;

const isCalendarDay = (when: When) => typeof when === 'string' && !when.includes('T');

/** Without a time zone, an instant is shown in the device's. A calendar day is the same in all. */
const styled =
  (options: Intl.DateTimeFormatOptions) => (language: Language, when: When, timeZone?: string) =>
    dateFormat(language, { ...options, timeZone: isCalendarDay(when) ? 'UTC' : timeZone }).format(
      new Date(when),
    );

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit' } as const;

/** 14 Mar 2027 */
export const formatDate = styled(DATE);
/** Sun 14 Mar */
export const formatDay = styled({ weekday: 'short', day: 'numeric', month: 'short' });
/** 13:05 */
export const formatTime = styled(TIME);
/** 14 Mar 2027, 13:05 */
export const formatDateTime = styled({ ...DATE, ...TIME });

const formatWeekday = styled({ weekday: 'long' });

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
