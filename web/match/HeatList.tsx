import type { HeatBoard } from '@/core/public/types';
import { usePage } from '../pageContext';
import { TeamRow } from '../ui/TeamRow';

/** On a TV, in ems. */
const POINTS_WIDTH = 2.6;
const BADGE_WIDTH = 5.5;

export function HeatList({ board }: { board: HeatBoard }) {
  const { t } = usePage();
  return (
    <ol className="card flush rows ranked">
      {board.pairs.map((pair, index) => (
        <li key={index}>
          <span className="display place">{index + 1}</span>
          <TeamRow team={pair} trailingWidth={POINTS_WIDTH + (pair.role ? BADGE_WIDTH : 0)}>
            {pair.role && <span className={`badge ${pair.role}`}>{t(`heat.${pair.role}`)}</span>}
            <b className="display score">{pair.points}</b>
          </TeamRow>
        </li>
      ))}
    </ol>
  );
}
