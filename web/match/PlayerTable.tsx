import type { PublicPlayerStatistics } from '@/core/public/statistics';
import { namedPerson } from '@/lib/i18n/playerWords';
import { playerFigures, rolesText } from '@/lib/i18n/statisticsWords';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';

export function PlayerTable({
  team,
  players,
}: {
  team: string;
  players: PublicPlayerStatistics[];
}) {
  const { t } = usePage();
  if (players.length === 0) return null;
  return (
    <Section title={team}>
      <div className="card flush">
        <table className={players.some(({ name }) => name) ? 'players' : 'shirts'}>
          <thead>
            <tr>
              {(['player', 'serves', 'pointsOnServe', 'sanctions'] as const).map((column) => (
                <th key={column}>{t(`stats.${column}`)}</th>
              ))}
            </tr>
          </thead>
          <tbody>
            {players.map((player) => (
              <PlayerRow key={player.number} player={player} />
            ))}
          </tbody>
        </table>
      </div>
    </Section>
  );
}

function PlayerRow({ player }: { player: PublicPlayerStatistics }) {
  const { t } = usePage();
  return (
    <tr>
      <th scope="row">
        {namedPerson(t, { players: [player] }, player.number)}{' '}
        <span className="caption">{rolesText(t, player)}</span>
      </th>
      {Object.entries(playerFigures(t, player)).map(([column, figure]) => (
        <td key={column}>{figure}</td>
      ))}
    </tr>
  );
}
