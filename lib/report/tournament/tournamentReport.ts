import type { Tournament } from '@/core/schemas/tournament';
import { listStages, listTeams } from '@/core/tournament/record';
import type { DivisionView, TournamentView } from '@/core/tournament/view/types';
import { getRankingNote, getRankingTitle } from '@/lib/i18n/divisionWords';
import { formatDate } from '@/lib/i18n/format';
import { scoringText } from '@/lib/i18n/formatWords';
import { dotted } from '@/lib/i18n/text';
import { getFormatName, getStatusName } from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';
import { html } from '../html';
import { facts, masthead, report, section, type Words } from '../parts';
import { bracketSection } from './bracket';
import { getSelectedDivisionName, renderPublicLink } from './heading';
import { renderScheduleSection } from './schedule';
import { standingsSection } from './standings';
import { TOURNAMENT_STYLES } from './styles';

function renderRankingSection(t: Translate, { divisions }: TournamentView, division: DivisionView) {
  const lines = division.ranking?.map(
    ({ place, team }) =>
      html`<p class="whole">
        <b>${place}</b>
        <span>${team.name} <small>${getRankingNote(t, division, team)}</small></span>
      </p>`,
  );
  return (
    lines &&
    section(getRankingTitle(t, divisions, division.id), [html`<div class="ranking">${lines}</div>`])
  );
}

/** `view` holds one division or all. `publicLink` is null while the tournament is not published. */
export function tournamentReport(
  wording: Words,
  tournament: Tournament,
  view: TournamentView,
  publicLink: string | null,
) {
  const { t, language } = wording;
  const { name, windows } = tournament;
  const divisions = tournament.divisions.filter(({ id }) =>
    view.divisions.some((shown) => shown.id === id),
  );
  const divisionName = getSelectedDivisionName(tournament, view);
  const status = (divisionName && view.divisions[0]?.status) || view.status;
  const joinDistinct = (texts: string[]) => [...new Set(texts)].join(', ');
  const startDate = windows[0]?.date ?? tournament.updatedAt.slice(0, 10);
  return report(wording, [name, divisionName, startDate], TOURNAMENT_STYLES, [
    masthead(
      t,
      t('report.tournament'),
      dotted(name, divisionName),
      renderPublicLink(t, publicLink),
    ),
    facts([
      [t('report.date'), formatDate(language, startDate)],
      [t('report.timeZone'), tournament.timeZone],
      [t('report.format'), joinDistinct(divisions.map(({ format }) => getFormatName(t, format)))],
      [t('tabs.teams'), listTeams({ divisions }).length],
      [
        t(`discipline.${tournament.discipline}`),
        joinDistinct(
          listStages({ divisions }).map(({ matchFormat }) => scoringText(t, matchFormat)),
        ),
      ],
      [t('report.status'), getStatusName(t, status)],
    ]),
    view.divisions.map((division) => renderRankingSection(t, view, division)),
    standingsSection(t, view),
    bracketSection(t, view),
    renderScheduleSection(wording, tournament, view),
  ]);
}
