import { mostSets } from '@/core/match/setRules';
import type { Tournament } from '@/core/schemas/tournament';
import { range } from '@/core/tournament/lists';
import { getFixtureMatchFormat } from '@/core/tournament/matchSetup';
import { filterFixtures, isSettled, needsStateLabel } from '@/core/tournament/view/queries';
import type { FixtureView, TournamentView } from '@/core/tournament/view/types';
import { getRoundPath, getTablePath } from '@/lib/i18n/divisionWords';
import { formatDay, formatTime } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import { getCourtLabel, getCourtName, getSideName, getStateName } from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';
import { html } from '../html';
import { figure, masthead, report, table, words, type Words } from '../parts';
import { getSelectedDivisionName, renderPublicLink } from './heading';
import { contestants } from './schedule';
import { ORDER_OF_PLAY_STYLES, TOURNAMENT_STYLES } from './styles';

export type PageGrouping = 'groups' | 'courts';

type Page = { title: string; fixtures: FixtureView[] };

function listPages(
  t: Translate,
  tournament: Tournament,
  view: TournamentView,
  grouping: PageGrouping,
): Page[] {
  const contests = filterFixtures(view.fixtures);
  const pages =
    grouping === 'groups'
      ? view.tables.map((groupTable) => ({
          title: getTablePath(t, tournament.divisions, groupTable),
          fixtures: contests.filter(
            ({ stageId, group }) => stageId === groupTable.stageId && group === groupTable.group,
          ),
        }))
      : tournament.courts.map((court) => ({
          title: dotted(getSelectedDivisionName(tournament, view), getCourtLabel(t, court)),
          fixtures: filterFixtures(contests, { court: court.number }),
        }));
  return pages.filter(({ fixtures }) => fixtures.length > 0);
}

/** One line for each side, with a box for each set. The boxes are blank until the fixture is settled. */
function renderScoreLines(t: Translate, tournament: Tournament, fixture: FixtureView) {
  const sets = (isSettled(fixture) && fixture.score?.sets) || [];
  const setCount =
    fixture.kind === 'heat' ? 1 : mostSets(getFixtureMatchFormat(tournament, fixture));
  return contestants(t, fixture).map(
    (name, sideIndex) =>
      html`<p class="side">
        <span class="grow">${name}</span>
        ${range(Math.max(setCount, sets.length)).map(
          (setIndex) => html`<i>${sets[setIndex]?.[sideIndex]}</i>`,
        )}
      </p>`,
  );
}

/** One page for each group or court of `view`. A page with too many fixtures continues on the next. */
export function createOrderOfPlayReport(
  wording: Words,
  tournament: Tournament,
  view: TournamentView,
  publicLink: string | null,
  grouping: PageGrouping,
) {
  const { t, language } = wording;
  const { name, courts, divisions, timeZone } = tournament;
  const hasDuty = tournament.planning.hasDuty || view.fixtures.some(({ duty }) => duty);
  const columns = [
    figure(t('report.number')),
    figure(t('report.start')),
    words(t(grouping === 'groups' ? 'setup.court' : 'report.round')),
    words(t('result.title')),
    ...(hasDuty ? [words(t('fixture.dutyTeam'))] : []),
  ];
  const renderRow = (fixture: FixtureView) => [
    fixture.number,
    fixture.time &&
      html`<small>${formatDay(language, fixture.time, timeZone)}</small><br />
        <b>${formatTime(language, fixture.time, timeZone)}</b>`,
    dotted(
      grouping === 'groups'
        ? getCourtName(t, courts, fixture.court)
        : getRoundPath(t, divisions, fixture),
      needsStateLabel(fixture) && getStateName(t, fixture),
    ),
    renderScoreLines(t, tournament, fixture),
    fixture.duty && getSideName(t, fixture.duty),
  ];
  const link = renderPublicLink(t, publicLink);

  return report(
    wording,
    [name, getSelectedDivisionName(tournament, view), t(`report.kind.${grouping}`)],
    html`${TOURNAMENT_STYLES}${ORDER_OF_PLAY_STYLES}`,
    listPages(t, tournament, view, grouping).map(
      ({ title, fixtures }) =>
        html`<section class="order">
          ${masthead(t, dotted(t('report.orderOfPlay'), name), title, link)}
          ${table(columns, fixtures.map(renderRow))}
        </section>`,
    ),
  );
}
