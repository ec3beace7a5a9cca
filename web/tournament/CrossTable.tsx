import { useState } from 'react';
import type { Standing } from '@/core/public/types';
import type { GroupTable } from '@/core/tournament/view/types';
import { usePage } from '../pageContext';

interface Props {
  table: GroupTable;
  crossTable: NonNullable<Standing['crossTable']>;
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
function CrossTable({ table, crossTable }: Props) {
  const { t } = usePage();
  return (
    <div className="cross" role="region" aria-label={t('dashboard.crossTable')} tabIndex={0}>
      <table>
        <thead>
          <tr>
            <th>{t('tournament.column.team')}</th>
            {table.lines.map(({ team }, index) => (
              <th key={team.id}>
                <abbr title={team.name}>{index + 1}</abbr>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {table.lines.map(({ team }, rowIndex) => (
            <tr key={team.id}>
              <th scope="row">
                <span className="muted">{rowIndex + 1}</span> {team.name}
              </th>
              {crossTable[rowIndex]?.map((entries, columnIndex) => (
                <td key={columnIndex} data-diagonal={columnIndex === rowIndex}>
                  {entries.map(({ score, verdict }, legIndex) => (
                    <p key={legIndex} data-verdict={verdict ?? 'draw'}>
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
