import { isInPlay } from '@/core/tournament/view/queries';
import { getDisplayedScore } from '@/core/tournament/view/score';
import type { FixtureView } from '@/core/tournament/view/types';
import { listShownTeams } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { ServeMark } from '../ui/Ball';
import { TeamRow } from '../ui/TeamRow';

/** In ems. A live score also has the serve mark and the sets won. */
const SCORE_WIDTH = { final: 3, live: 5.7 };

/** One row per side of `fixture`, with its score. The rows of a heat are sorted by rank. */
export function FixtureTeams({ fixture }: { fixture: FixtureView }) {
  const { t } = usePage();
  const { score } = fixture;
  const [isHeat, live] = [fixture.kind === 'heat', isInPlay(fixture)];
  const displayedScore = getDisplayedScore(fixture);
  const rows = listShownTeams(t, fixture).map((team, index) => ({
    team,
    index,
    rank: score?.ranking?.indexOf(index) ?? 0,
    sets: score?.setsWon[index],
    total: displayedScore?.[index] ?? 0,
  }));
  if (isHeat) rows.sort((a, b) => a.rank - b.rank || b.total - a.total);

  return rows.map(({ team, index, rank, sets, total }) => (
    <TeamRow
      key={index}
      team={team}
      muted={rank > 0}
      trailingWidth={live ? SCORE_WIDTH.live : score ? SCORE_WIDTH.final : 0}
    >
      {score?.serving === index && <ServeMark />}
      {live && !isHeat && (
        <span
          className="caption"
          role="img"
          aria-label={t('spectator.setsWon', { sets: sets ?? 0 })}
        >
          {sets}
        </span>
      )}{' '}
      {score && <b className="display score">{total}</b>}
    </TeamRow>
  ));
}
