import type { MatchBoard } from '@/core/public/types';
import { teamsFrom } from '../board';
import { usePage } from '../pageContext';
import { TeamRow } from '../ui/TeamRow';

export function SetScores({ board }: { board: MatchBoard }) {
  const { t } = usePage();
  const winningPoints = board.finishedSets.map((points) => Math.max(...points));
  return (
    <div className="card sets" role="group" aria-label={t('spectator.setScores')}>
      {teamsFrom(board, 'A').map((team) => (
        <TeamRow key={team.side} team={team} muted={!!board.winner && !team.won}>
          <span className="team">
            {team.finishedSets.map((points, set) => (
              <span key={set} className="set" data-won={points === winningPoints[set]}>
                {points}
              </span>
            ))}
            <b className="display score">{team.setsWon}</b>
          </span>
        </TeamRow>
      ))}
    </div>
  );
}
