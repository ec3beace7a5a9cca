import type { Tournament } from '@/core/schemas/tournament';
import type { FinalPlace, TournamentView } from '@/core/tournament/view/types';
import { formatDate } from '@/lib/i18n/format';
import { scoringText } from '@/lib/i18n/formatWords';
import { getFormatName, getStatusName } from '@/lib/i18n/tournamentWords';
import { html } from '../html';
import { facts, masthead, report, section, type Words } from '../parts';
import { bracketSection } from './bracket';
import { qrCode } from './qrCode';
import { renderScheduleSection } from './schedule';
import { standingsSection } from './standings';
import { TOURNAMENT_STYLES } from './styles';

const rankedLine = ({ place, team }: FinalPlace) =>
  html`<p class="whole"><b>${place}</b> ${team.name}</p>`;

/** `publicLink` is null while the tournament is not published. */
export function tournamentReport(
  wording: Words,
  tournament: Tournament,
  view: TournamentView,
  publicLink: string | null,
) {
  const { t, language } = wording;
  const { name, startDate, schedule } = tournament;
  const { ranking, tables, fixtures } = view;
  const follow = publicLink && [
    html`<p class="follow"><b>${t('report.follow')}</b><br /><small>${publicLink}</small></p>`,
    qrCode(publicLink),
  ];

  return report(wording, [name, startDate], TOURNAMENT_STYLES, [
    masthead(t, t('report.tournament'), name, follow),
    facts([
      [t('report.date'), formatDate(language, startDate)],
      [t('report.timeZone'), tournament.timeZone],
      [t('report.format'), getFormatName(t, schedule?.format ?? tournament.format)],
      [t('tabs.teams'), tournament.teams.length],
      [t(`discipline.${tournament.discipline}`), scoringText(t, tournament.matchFormat)],
      [t('report.status'), getStatusName(t, view.status)],
    ]),
    ranking &&
      section(t('tournament.finalRanking'), [
        html`<div class="ranking">${ranking.map(rankedLine)}</div>`,
      ]),
    standingsSection(t, tables),
    bracketSection(t, fixtures),
    renderScheduleSection(wording, tournament, fixtures),
  ]);
}
