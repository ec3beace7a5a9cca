import { memo } from 'react';
import type { Standing } from '@/core/public/types';
import { goesThrough } from '@/core/tournament/view/queries';
import { getLineFigures } from '@/core/tournament/standings/tableFigures';
import type { DivisionView } from '@/core/tournament/view/types';
import { getQualifiedLineNote, getTablePath } from '@/lib/i18n/divisionWords';
import { dotted } from '@/lib/i18n/text';
import { getStageName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { Swatch } from '../ui/TeamRow';
import { CrossTableToggle } from './CrossTable';
import { RecentForm } from './RecentForm';

interface Props {
  standing: Standing;
  divisions: DivisionView[];
}

export const StandingsTable = memo(function StandingsTable({ standing, divisions }: Props) {
  const { t, options } = usePage();
  const { table, formByTeamId, crossTable } = standing;
  const { columns } = table;
  return (
    <Section title={getTablePath(t, divisions, table)}>
      <div className="card flush">
        <table className={columns.length > 3 ? 'standings wide' : 'standings'}>
          <thead>
            <tr>
              {(['team', ...columns] as const).map((column) => (
                <th key={column}>
                  <abbr title={t(`tournament.column.${column}`)}>
                    {t(`tournament.columnShort.${column}`)}
                  </abbr>
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {table.lines.map((line) => (
              <tr key={line.team.id} data-followed={line.team.id === options.team}>
                <th scope="row">
                  <div className="team">
                    <span className="place" data-through={goesThrough(table, line)}>
                      {line.place}
                    </span>
                    <Swatch colour={line.team.colour} />
                    <div className="grow">
                      {line.team.name}
                      <RecentForm verdicts={formByTeamId[line.team.id]} />
                      <p className="caption">{getQualifiedLineNote(t, table, line)}</p>
                    </div>
                  </div>
                </th>
                {columns.map((column) => (
                  <td key={column}>{getLineFigures(table, line)[column]}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
        {crossTable && <CrossTableToggle table={table} crossTable={crossTable} />}
      </div>
      {table.advancing > 0 && (
        <p className="caption legend">
          <i className="place" data-through />{' '}
          {dotted(t('spectator.goesThrough'), getStageName(t, table.destinations[0] ?? null))}
        </p>
      )}
    </Section>
  );
});
