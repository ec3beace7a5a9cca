import { goesThrough } from '@/core/tournament/view/queries';
import { getLineFigures } from '@/core/tournament/standings/tableFigures';
import type { GroupTable, TableLine, TournamentView } from '@/core/tournament/view/types';
import { getQualifiedLineNote, getTablePath } from '@/lib/i18n/divisionWords';
import type { Translate } from '@/lib/i18n/translate';
import { html } from '../html';
import { boldIf, figure, section, table, words } from '../parts';

function groupTable(t: Translate, group: GroupTable, title: string | false) {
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
      html`${name} <small>${getQualifiedLineNote(t, group, line)}</small>`,
      ...figures.map((key) => values[key]),
    ];
  };
  return html`<div class="whole spaced">
    ${title && html`<h3>${title}</h3>`}${table(columns, group.lines.map(row))}
  </div>`;
}

export const standingsSection = (t: Translate, { tables, divisions }: TournamentView) =>
  section(
    t('tournament.standings'),
    tables.map((group) =>
      groupTable(
        t,
        group,
        (tables.length > 1 || divisions.length > 1) && getTablePath(t, divisions, group),
      ),
    ),
  );
