import { goesThrough } from '@/core/tournament/queries';
import { lineFigures, tableColumns } from '@/core/tournament/tableFigures';
import type { GroupTable, TableLine } from '@/core/tournament/types';
import { lineNote, tableName } from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';
import { html } from '../html';
import { boldIf, figure, section, table, words } from '../parts';

function groupTable(t: Translate, group: GroupTable, named: boolean) {
  const figures = tableColumns(group);
  const columns = [
    figure(t('tournament.column.place')),
    words(t('tournament.column.team')),
    ...figures.map((name) => figure(t(`tournament.column.${name}`))),
  ];
  const row = (line: TableLine) => {
    const values = lineFigures(group, line);
    const name = boldIf(group.complete && goesThrough(group, line), line.team.name);
    return [
      line.place,
      html`${name} <small>${lineNote(t, line)}</small>`,
      ...figures.map((key) => values[key]),
    ];
  };
  return html`<div class="whole spaced">
    ${named && html`<h3>${tableName(t, group)}</h3>`}${table(columns, group.lines.map(row))}
  </div>`;
}

export const standingsSection = (t: Translate, tables: GroupTable[]) =>
  section(
    t('tournament.standings'),
    tables.map((group) => groupTable(t, group, tables.length > 1)),
  );
