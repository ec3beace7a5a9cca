import { goesThrough } from '@/core/tournament/view/queries';
import { getLineFigures } from '@/core/tournament/standings/tableFigures';
import type { GroupTable } from '@/core/tournament/view/types';
import { getLineNote, getTableName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { Swatch } from '../ui/TeamRow';

export function Standings({ tables }: { tables: GroupTable[] }) {
  return tables.map((table) => <Table key={table.group} table={table} />);
}

function Table({ table }: { table: GroupTable }) {
  const { t, options } = usePage();
  const columns = table.columns;
  return (
    <Section title={getTableName(t, table)}>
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
                      <p className="caption">{getLineNote(t, line)}</p>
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
      </div>
      {table.advancing > 0 && (
        <p className="caption legend">
          <i className="place" data-through /> {t('spectator.goesThrough')}
        </p>
      )}
    </Section>
  );
}
