import { goesThrough } from '@/core/tournament/view/queries';
import { getLineFigures } from '@/core/tournament/standings/tableFigures';
import type { GroupTable, TableLine } from '@/core/tournament/view/types';
import { getLineNote, getTableName } from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';
import { html } from '../html';
import { boldIf, figure, section, table, words } from '../parts';

function groupTable(t: Translate, group: GroupTable, named: boolean) {
  const figures = group.columns;
  const columns = [
    figure(t('tournament.column.place')),
    words(t('tournament.column.team')),
    ...figures.map((name) => figure(t(`tournament.column.${name}`))),
  ];
  const row = (line: TableLine) => {
    const values = getLineFigures(group, line);
    const name = boldIf(group.complete && goesThrough(group, line), line.team.name);
    return [
      line.place,
      html`${name} <small>${getLineNote(t, line)}</small>`,
      ...figures.map((key) => values[key]),
    ];
  };
  return html`<div class="whole spaced">
    ${named && html`<h3>${getTableName(t, group)}</h3>`}${table(columns, group.lines.map(row))}
  </div>`;
}

export const standingsSection = (t: Translate, tables: GroupTable[]) =>
  section(
    t('tournament.standings'),
    tables.map((group) => groupTable(t, group, tables.length > 1)),
  );
