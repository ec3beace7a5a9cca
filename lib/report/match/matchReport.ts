import { getPlayStart } from '@/core/match/duration';
import type { Match } from '@/core/match/replay';
import type { SetRecord } from '@/core/match/setRecord';
import { scoreText, SIDES } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { statisticsOf } from '@/core/match/statistics';
import type { MatchRecord } from '@/core/schemas/match';
import { getDayInZone } from '@/core/tournament/clock';
import { formatDate, formatDuration, formatTime } from '@/lib/i18n/format';
import { scoringText } from '@/lib/i18n/formatWords';
import { namedPerson } from '@/lib/i18n/playerWords';
import { dotted, pairingText } from '@/lib/i18n/text';
import type { Translate } from '@/lib/i18n/translate';
import { html, type Content } from '../html';
import {
  boldIf,
  facts,
  figure,
  masthead,
  report,
  section,
  table,
  words,
  type Words,
} from '../parts';
import { renderFooterStyles } from './footer';
import { incidentsSection, sanctionsSection } from './incidents';
import { lettered } from './letters';
import { setsSection } from './sets';
import { leadsSection, rostersSection } from './statistics';
import { MATCH_STYLES } from './styles';

type Details = Pick<MatchRecord, 'court' | 'referee' | 'remarks'> & {
  /** The tournament and fixture, if it is one. */
  occasion?: string;
  /** The device's, unless given. */
  timeZone?: string;
};

const getVerdict = (t: Translate, { teams, setsWon, winner, ending }: MatchState) =>
  dotted(
    winner && t('report.winner', { team: teams[winner].name, score: scoreText(setsWon, winner) }),
    ending !== 'played' && t(ending ? `ending.${ending}` : 'scoreSheet.inProgress'),
  );

function result(t: Translate, state: MatchState, sets: SetRecord[]) {
  const { teams, setsWon, winner } = state;
  const columns = [
    words(t('tournament.column.team')),
    ...sets.map(({ set }) => figure(t('stats.set', { set }))),
    figure(t('tournament.column.sets')),
  ];
  const rows = SIDES.map((side) => [
    boldIf(side === winner, lettered(teams, side)),
    ...sets.map((set) => boldIf(side === set.winner, set.score[side])),
    boldIf(side === winner, setsWon[side]),
  ]);
  return html`<div class="result">
    ${table(columns, rows)}
    <p class="verdict">${getVerdict(t, state)}</p>
  </div>`;
}

function signatures(t: Translate, { teams }: MatchState, referee: string) {
  const line = (role: string, name: Content) =>
    html`<p class="signature"><small>${role}</small><br />${name}</p>`;
  const captains = SIDES.map((side) => teams[side]).map((team) =>
    line(
      t('report.captainOf', { team: team.name }),
      team.captain !== null && namedPerson(t, team, team.captain),
    ),
  );
  return html`<div class="row">${line(t('setup.referee'), referee)}${captains}</div>`;
}

/** Builds the report of `match`: its result, sets and statistics. */
export function buildMatchReport(wording: Words, match: Match, details: Details) {
  const { t, language } = wording;
  const { court, referee, remarks, occasion, timeZone } = details;
  const { state, endedAt } = match;
  const startedAt = getPlayStart(match);
  const { teams, format } = state;
  const statistics = statisticsOf(match);
  const { sets, durationMs } = statistics;
  const wasPlayed = sets.some(({ opening }) => opening);
  const time = (at: string | null) => wasPlayed && at && formatTime(language, at, timeZone);
  const day = getDayInZone(startedAt, timeZone);
  const pairing = pairingText([teams.A, teams.B]);
  const date = formatDate(language, startedAt, timeZone);
  const caption = dotted(pairing, date, getVerdict(t, state));
  const styles = html`${MATCH_STYLES}${renderFooterStyles(caption)}`;

  return report(wording, [teams.A.name, teams.B.name, day], styles, [
    masthead(t, dotted(t('report.match'), occasion), pairing),
    facts([
      [t('report.date'), date],
      [t('report.start'), time(startedAt)],
      [t('report.end'), time(endedAt)],
      [t('report.duration'), durationMs !== null && formatDuration(t, durationMs)],
      [t('setup.court'), court],
      [t('setup.referee'), referee],
      [t(`report.sport.${format.discipline}`), scoringText(t, format)],
    ]),
    result(t, state, sets),
    setsSection(wording, state, sets, timeZone),
    leadsSection(t, sets),
    sanctionsSection(t, state),
    rostersSection(wording, teams, statistics),
    incidentsSection(t, match),
    section(t('setup.remarks'), [remarks && html`<p class="remarks">${remarks}</p>`]),
    section(t('report.signatures'), [
      html`<p>${caption}</p>
        ${signatures(t, state, referee)}`,
    ]),
  ]);
}
