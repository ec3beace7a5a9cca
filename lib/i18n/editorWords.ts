import type { Planning, PlayWindow, Unavailability } from '@/core/schemas/calendar';
import type { Criterion, RankingRule } from '@/core/schemas/rankingRule';
import type { Stage } from '@/core/schemas/stage';
import type { Division, Entrant, Tournament } from '@/core/schemas/tournament';
import { addDaysToDate, getDayInZone } from '@/core/tournament/clock';
import { getDateRange, type Hours } from '@/core/tournament/draft/calendar';
import { groupBy } from '@/core/tournament/lists';
import { listOpenCourts } from '@/core/tournament/record';
import { isBye } from '@/core/tournament/sources';
import { findRankingPreset } from '@/core/tournament/standings/presets';
import type { FormatCard } from '@/core/tournament/templates/card';
import { getFittedOptions } from '@/core/tournament/templates/options';
import type { TournamentResult } from '@/core/tournament/violation';
import { formatDay, formatTime } from './format';
import { dateFormat } from './intl';
import { dotted } from './text';
import {
  getCourtLabel,
  getFormatExplanation,
  getStageName,
  getTournamentViolationText,
} from './tournamentWords';
import type { Language, Translate } from './translate';

const A_SUNDAY = '2023-01-01';
const MAX_SUMMARIZED_DATES = 3;

/** From Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const getWeekdayName = (language: Language, weekday: number, length: 'short' | 'long') =>
  dateFormat(language, { weekday: length, timeZone: 'UTC' }).format(
    new Date(addDaysToDate(A_SUNDAY, weekday)),
  );

/** 14 Mar */
export const formatDayAndMonth = (language: Language, date: string) =>
  dateFormat(language, { day: 'numeric', month: 'short', timeZone: 'UTC' }).format(new Date(date));

export const getHoursText = ({ firstStart, lastStart }: Hours) => `${firstStart}–${lastStart}`;

/** One line for each of the first dates: Sat 5 Jun · 09:00–11:40, 13:30–20:00 */
export function getWindowsText(language: Language, windows: PlayWindow[]): string {
  const days = [...groupBy(windows, ({ date }) => date)];
  const lines = days
    .slice(0, MAX_SUMMARIZED_DATES)
    .map(([date, hours]) => dotted(formatDay(language, date), hours.map(getHoursText).join(', ')));
  return lines.join('\n') + (days.length > lines.length ? ' …' : '');
}

export function getCourtChoiceText(
  t: Translate,
  tournament: Tournament,
  courtIds: string[] | null,
) {
  if (!courtIds) return t('editor.court.all');
  const courts = listOpenCourts(tournament).filter(({ id }) => courtIds.includes(id));
  const labels = courts.map((court) => getCourtLabel(t, court));
  return labels.join(', ') || t('organizer.courtCount', { count: 0 });
}

export const getPlanningText = (t: Translate, planning: Planning) =>
  dotted(
    planning.hasDuty && t('editor.planning.hasDuty'),
    planning.groupsKeepCourts && t('editor.planning.groupsKeepCourts'),
    planning.restMinutes > 0 && t('editor.planning.rest', { minutes: planning.restMinutes }),
    !!planning.matchesPerDate &&
      t('editor.planning.dailyLimit', { count: planning.matchesPerDate }),
  );

/** Sat 5 Jun · Before 10:00 */
export function getPeriodText(t: Translate, language: Language, period: Unavailability): string {
  const { date, from, until } = period;
  const day = date && formatDay(language, date);
  if (from && until) return dotted(day, `${from}–${until}`);
  if (from) return dotted(day, t('entrant.unavailable.afterTime', { time: from }));
  if (until) return dotted(day, t('entrant.unavailable.beforeTime', { time: until }));
  return day ?? t('entrant.unavailable.kind.allDay');
}

export const getUnavailabilityText = (t: Translate, language: Language, { unavailable }: Entrant) =>
  unavailable.map((period) => getPeriodText(t, language, period)).join('; ');

/** North Hall · Tue 19:30 */
export function getHomeHallText(
  t: Translate,
  language: Language,
  { courts }: Tournament,
  { home }: Entrant,
) {
  const court = courts.find(({ id }) => id === home?.courtId);
  if (!home || !court) return t('entrant.home.none');
  return dotted(
    getCourtLabel(t, court),
    `${getWeekdayName(language, home.weekday, 'short')} ${home.time}`,
  );
}

/** The line under a team's name: its hall in a season with home halls, and when it cannot play. */
export const getEntrantNote = (
  t: Translate,
  language: Language,
  tournament: Tournament,
  team: Entrant,
) =>
  dotted(
    tournament.season?.usesHomeHalls && getHomeHallText(t, language, tournament, team),
    team.unavailable.length > 0 &&
      t('entrant.unavailable.note', { periods: getUnavailabilityText(t, language, team) }),
  );

/** The stage's name if it has one, and otherwise a description of it. */
export function getStageTitle(t: Translate, stage: Stage): string {
  const name = getStageName(t, stage);
  const { firstPlace } = stage.options;
  if (name || !firstPlace) return name || t(`editor.stage.kind.${stage.kind}`);
  const entryCount = stage.entries.flat().filter((entry) => !isBye(entry)).length;
  return t('tournament.stage.places', { from: firstPlace, to: firstPlace + entryCount - 1 });
}

/** The explanation of the division's format, as its options change it. */
export function getCardExplanation(t: Translate, division: Division): string {
  const { format } = division;
  const { legs, semiFinals, secondFinal, swissKnockout } = getFittedOptions(division);
  if (format === 'roundRobin' && legs > 1) return t('editor.explanation.legs', { legs });
  if (swissKnockout) return t('editor.explanation.swissKnockout');
  if (semiFinals) return t('editor.explanation.semiFinals');
  if (format === 'doubleElim' && !secondFinal) return t('editor.explanation.singleFinal');
  return getFormatExplanation(t, format);
}

/** 38 matches · until 18:20 */
export function getCardText(
  t: Translate,
  language: Language,
  draft: Tournament,
  card: TournamentResult<FormatCard>,
): string {
  if (!card.ok) return getTournamentViolationText(t, card.error);
  const { matches, endsAt, unplacedCount } = card.value;
  const matchCount = `${matches} ${t('editor.card.matches', { count: matches })}`;
  if (unplacedCount > 0 || !endsAt) {
    return dotted(
      matchCount,
      `${unplacedCount} ${t('editor.card.unplaced', { count: unplacedCount })}`,
    );
  }
  const finishDay = getDayInZone(endsAt, draft.timeZone);
  const parts = [
    (!!draft.season || finishDay !== getDateRange(draft).firstDate) &&
      formatDay(language, finishDay),
    !draft.season && formatTime(language, endsAt, draft.timeZone),
  ];
  return dotted(matchCount, t('editor.card.ends', { time: parts.filter(Boolean).join(', ') }));
}

export const getCriterionScopeText = (t: Translate, { isAmongTied, tieSize }: Criterion) =>
  dotted(
    tieSize !== 'any' && t(`editor.ranking.tieSize.${tieSize}`),
    isAmongTied && t('editor.ranking.amongTied'),
  );

export function getRankingRuleText(t: Translate, rule: RankingRule): string {
  const preset = findRankingPreset(rule);
  if (preset) return t(`tournament.ruleText.${preset}`);
  return dotted(...rule.criteria.map(({ measure }) => t(`editor.ranking.measure.${measure}`)));
}
