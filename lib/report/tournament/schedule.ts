import { setsText } from '@/core/match/sides';
import type { Tournament } from '@/core/schemas/tournament';
import { groupBy } from '@/core/tournament/lists';
import {
  filterFixtures,
  needsStateLabel,
  getPlayedWinnerIndex,
} from '@/core/tournament/view/queries';
import type { FixtureView, TournamentView } from '@/core/tournament/view/types';
import { getRoundPath } from '@/lib/i18n/divisionWords';
import { formatDay, formatTime } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import {
  getCourtName,
  getSideName,
  getStateName,
  listShownTeams,
} from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';
import { html } from '../html';
import { boldIf, figure, table, words, type Words } from '../parts';

/** Who plays or played, with the winner in bold. */
export const contestants = (t: Translate, fixture: FixtureView) =>
  listShownTeams(t, fixture).map(({ name }, index) =>
    boldIf(index === getPlayedWinnerIndex(fixture), name),
  );

function teamsCell(t: Translate, fixture: FixtureView) {
  const names = contestants(t, fixture);
  const { ranking, sets } = fixture.score ?? {};
  if (fixture.kind !== 'heat') return [names[0], ' – ', names[1]];
  if (!ranking) return names.map((name) => html`<p>${name}</p>`);
  return ranking.map(
    (pair, place) => html`<p>${place + 1}. ${names[pair]} (${sets?.[0]?.[pair]})</p>`,
  );
}

function renderResultCell(t: Translate, fixture: FixtureView) {
  const { score, kind } = fixture;
  const stateLabel = needsStateLabel(fixture) && getStateName(t, fixture);
  if (!score) return stateLabel;
  if (kind === 'heat') return getStateName(t, fixture);
  const detail = dotted(setsText(score.sets), stateLabel);
  return html`<b class="unbroken">${score.setsWon.join('–')}</b> <small>${detail}</small>`;
}

export function renderScheduleSection(
  { t, language }: Words,
  { courts, timeZone }: Tournament,
  { fixtures, divisions }: TournamentView,
) {
  const columns = [
    ...[t('report.number'), t('report.start')].map(figure),
    ...[t('setup.court'), t('report.round'), t('tabs.teams'), t('result.title')].map(words),
    ...(fixtures.some(({ duty }) => duty) ? [words(t('fixture.dutyTeam'))] : []),
  ];
  const row = (fixture: FixtureView) => [
    fixture.number,
    fixture.time && formatTime(language, fixture.time, timeZone),
    getCourtName(t, courts, fixture.court),
    getRoundPath(t, divisions, fixture),
    teamsCell(t, fixture),
    renderResultCell(t, fixture),
    fixture.duty && getSideName(t, fixture.duty),
  ];
  const days = groupBy(
    filterFixtures(fixtures),
    ({ time }) => time && formatDay(language, time, timeZone),
  );
  // Not a `section`: a day's table may run over several pages, and need not begin on a new one.
  return html`<section class="schedule">
    <h2>${t('tournament.schedule')}</h2>
    ${[...days].map(
      ([day, listed]) =>
        html`<h3>${day}</h3>
          ${table(columns, listed.map(row))}`,
    )}
  </section>`;
}
