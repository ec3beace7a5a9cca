import type { Tournament } from '@/core/schemas/tournament';
import { listTeams } from '@/core/tournament/record';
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
  const { name, windows, divisions } = tournament;
  const { tables, fixtures } = view;
  const startDate = windows[0]?.date ?? tournament.updatedAt.slice(0, 10);
  const ranking = view.divisions[0]?.ranking;
  const follow = publicLink && [
    html`<p class="follow"><b>${t('report.follow')}</b><br /><small>${publicLink}</small></p>`,
    qrCode(publicLink),
  ];

  return report(wording, [name, startDate], TOURNAMENT_STYLES, [
    masthead(t, t('report.tournament'), name, follow),
    facts([
      [t('report.date'), formatDate(language, startDate)],
      [t('report.timeZone'), tournament.timeZone],
      [t('report.format'), divisions.map(({ format }) => getFormatName(t, format)).join(', ')],
      [t('tabs.teams'), listTeams(tournament).length],
      [
        t(`discipline.${tournament.discipline}`),
        divisions.map(({ stages }) => scoringText(t, stages[0].matchFormat)).join(', '),
      ],
      [t('report.status'), getStatusName(t, view.status)],
    ]),
    ranking &&
      section(t('tournament.finalRanking'), [
        html`<div class="ranking">${ranking.map(rankedLine)}</div>`,
      ]),
    standingsSection(t, tables),
    bracketSection(t, view),
    renderScheduleSection(wording, tournament, fixtures),
  ]);
}
