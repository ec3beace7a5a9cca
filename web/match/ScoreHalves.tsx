import { getMaxSetsWon } from '@/core/match/setRules';
import type { MatchBoard } from '@/core/public/types';
import { range } from '@/core/tournament/lists';
import { personText } from '@/lib/i18n/matchWords';
import { teamsFrom } from '../board';
import { usePage } from '../pageContext';
import { Ball } from '../ui/Ball';
import { Name } from '../ui/Name';
import { painted } from '../ui/TeamRow';

export function ScoreHalves({ board }: { board: MatchBoard }) {
  const { t } = usePage();
  const { servingPlayer } = board;
  const player = servingPlayer && (servingPlayer.name || personText(t, servingPlayer.number));
  return (
    <div className="halves">
      {teamsFrom(board, 'A').map(({ side, name, colour, figure, setsWon, ...team }) => (
        <div key={side} className="half" style={painted(colour)} role="group" aria-label={name}>
          <p className="display name">
            <Name typeface="display" width={6.8} lineCount={3} minSize={0.7}>
              {name}
            </Name>
          </p>
          <p className="dots" role="img" aria-label={t('spectator.setsWon', { sets: setsWon })}>
            {range(getMaxSetsWon(board)).map((set) => (
              <i key={set} data-won={set < setsWon} />
            ))}
          </p>
          <p className="display figure">{figure}</p>
          <p className="pills">
            {team.won && <span>{t('spectator.winner')}</span>}
            {team.atStake && <span className="stake">{t(`match.${team.atStake}`)}</span>}
            {team.serves && (
              <span>
                <Ball />
                <span className="name">
                  {player ? t('spectator.serves', { player }) : t('heat.serving')}
                </span>
              </span>
            )}
          </p>
        </div>
      ))}
    </div>
  );
}
