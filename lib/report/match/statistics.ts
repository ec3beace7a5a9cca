import { leadChart } from '@/core/match/leadChart';
import type { SetRecord } from '@/core/match/setRecord';
import { SIDES } from '@/core/match/sides';
import type { MatchStatistics } from '@/core/match/statistics';
import type { Names } from '@/lib/i18n/matchWords';
import {
  EMPTY,
  playerFigures,
  rolesText,
  TEAM_FIGURES,
  teamFigures,
} from '@/lib/i18n/statisticsWords';
import type { Translate } from '@/lib/i18n/translate';
import { html } from '../html';
import { facts, figure, section, table, words, type Words } from '../parts';
import { lettered } from './letters';

export function rostersSection({ t, language }: Words, names: Names, { teams }: MatchStatistics) {
  const columns = [
    figure(t('report.number')),
    words(t('stats.player')),
    figure(t('stats.serves')),
    figure(t('stats.pointsOnServe')),
    words(t('stats.sanctions')),
  ];
  const rosters = SIDES.map((side) => {
    const totals = teamFigures(language, teams[side]);
    const rows = teams[side].players.map((player) => {
      const { serves, pointsOnServe, sanctions } = playerFigures(t, player);
      const name = html`${player.name || EMPTY} <small>${rolesText(t, player)}</small>`;
      return [html`<b>${player.number}</b>`, name, serves, pointsOnServe, sanctions];
    });
    return html`<div class="roster">
      <h3>${lettered(names, side)}</h3>
      ${rows.length > 0 && table(columns, rows)}${facts(TEAM_FIGURES.map((name) => [t(`stats.${name}`), totals[name]]))}
    </div>`;
  });
  return section(t('report.rosters'), [html`<div class="row">${rosters}</div>`]);
}

export function leadsSection(t: Translate, sets: SetRecord[]) {
  const charts = sets
    .filter(({ leads }) => leads.length > 0)
    .map(({ set, leads }) => {
      const { viewBox, axis, bars } = leadChart(leads);
      return html`<div>
        <small>${t('stats.set', { set })}</small>
        <svg class="chart" viewBox="${viewBox}" preserveAspectRatio="none">
          <path d="${bars.A}" />
          <path d="${bars.B}" fill="#888" />
          <path d="${axis}" stroke="#000" stroke-width=".5" vector-effect="non-scaling-stroke" />
        </svg>
      </div>`;
    });
  const block = html`<div class="row">${charts}</div>
    <small>${t('report.leadKey')}</small>`;
  return charts.length > 0 && section(t('stats.whoLed'), [block]);
}
