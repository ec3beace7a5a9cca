import { goesThrough } from '@/core/tournament/view/queries';
import { getLineFigures } from '@/core/tournament/standings/tableFigures';
import { getRecentForm, hasCrossTable } from '@/core/tournament/view/tableResults';
import type { GroupTable, TournamentView } from '@/core/tournament/view/types';
import { getQualifiedLineNote, getTablePath } from '@/lib/i18n/divisionWords';
import { dotted } from '@/lib/i18n/text';
import { getStageName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { Swatch } from '../ui/TeamRow';
import { CrossTableToggle } from './CrossTable';
import { RecentForm } from './RecentForm';

export function Standings({ view }: { view: TournamentView }) {
  return view.tables.map((table) => (
    <Table key={`${table.stageId}/${table.group}`} table={table} view={view} />
  ));
}

function Table({ table, view }: { table: GroupTable; view: TournamentView }) {
  const { t, options } = usePage();
  const { columns } = table;
  const formByTeam = getRecentForm(table, view.fixtures);
  return (
    <Section title={getTablePath(t, view.divisions, table)}>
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
                      <RecentForm verdicts={formByTeam.get(line.team.id)} />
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
        {hasCrossTable(table) && <CrossTableToggle table={table} fixtures={view.fixtures} />}
      </div>
      {table.advancing > 0 && (
        <p className="caption legend">
          <i className="place" data-through />{' '}
          {dotted(t('spectator.goesThrough'), getStageName(t, table.destinations[0] ?? null))}
        </p>
      )}
    </Section>
  );
}
