import type { Tournament } from '@/core/schemas/tournament';
import type { Remedy } from '@/core/tournament/commands/remedies';
import type { FixtureView } from '@/core/tournament/view/types';
import { formatDay, formatTime } from './format';
import { dotted, pairingText } from './text';
import { getCourtName, getFormatName, getSideName } from './tournamentWords';
import type { Language, Translate } from './translate';

type Calendar = Pick<Tournament, 'timeZone' | 'windows' | 'season'>;

export const getSidesText = (t: Translate, { sides }: Pick<FixtureView, 'sides'>) =>
  pairingText(sides.map((side) => ({ name: getSideName(t, side) })));

/** `time` at the venue. The day is left out on the first day of a tournament that is no season. */
export function formatStart(
  language: Language,
  { timeZone, windows, season }: Calendar,
  time: string,
) {
  const day = formatDay(language, time, timeZone);
  const isFirstDay = !season && windows[0] && day === formatDay(language, windows[0].date);
  return dotted(!isFirstDay && day, formatTime(language, time, timeZone));
}

/** 10:40 · Court 2 */
export const getSlotText = (
  t: Translate,
  language: Language,
  tournament: Tournament,
  { time, court }: Pick<FixtureView, 'time' | 'court'>,
) =>
  time
    ? dotted(formatStart(language, tournament, time), getCourtName(t, tournament.courts, court))
    : t('fixture.noTime');

export function getRemedyText(t: Translate, language: Language, remedy: Remedy): string {
  switch (remedy.kind) {
    case 'laterLastStart':
      return t('dashboard.remedy.laterLastStart', { time: remedy.lastStart });
    case 'moreDates':
      return t('dashboard.remedy.moreDates', { date: formatDay(language, remedy.lastDate) });
    case 'moreCourts':
      return t('dashboard.remedy.moreCourts', { count: remedy.count });
    case 'shorterMatches':
      return t('dashboard.remedy.shorterMatches', { minutes: remedy.savedMinutes });
  }
}

/** The name of each format that a division uses. */
export const getFormatsText = (t: Translate, { divisions }: Tournament) =>
  dotted(...new Set(divisions.map(({ format }) => getFormatName(t, format))));
