import { useState } from 'react';
import { buildCrossTable } from '@/core/tournament/view/tableResults';
import type { FixtureView, GroupTable } from '@/core/tournament/view/types';
import { usePage } from '../pageContext';

interface Props {
  table: GroupTable;
  fixtures: FixtureView[];
}

export function CrossTableToggle(props: Props) {
  const { t } = usePage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button className="more toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        {t('dashboard.crossTable')}
      </button>
      {isOpen && <CrossTable {...props} />}
    </>
  );
}

/** Every result of `table`, from the side of the row's team. The columns are numbered like the rows. */
function CrossTable({ table, fixtures }: Props) {
  const { t } = usePage();
  const rows = buildCrossTable(table, fixtures);
  return (
    <div className="cross" role="region" aria-label={t('dashboard.crossTable')} tabIndex={0}>
      <table>
        <thead>
          <tr>
            <th>{t('tournament.column.team')}</th>
            {rows.map(({ team }, index) => (
              <th key={team.id}>
                <abbr title={team.name}>{index + 1}</abbr>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map(({ team, cells }, rowIndex) => (
            <tr key={team.id}>
              <th scope="row">
                <span className="muted">{rowIndex + 1}</span> {team.name}
              </th>
              {cells.map((entries, columnIndex) => (
                <td key={columnIndex} data-diagonal={columnIndex === rowIndex}>
                  {entries.map(({ fixture, score, verdict }) => (
                    <p key={fixture.id} data-verdict={verdict ?? 'draw'}>
                      {score?.join('–') ?? '·'}
                    </p>
                  ))}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
