import { isInPlay } from '@/core/tournament/queries';
import type { FixtureView } from '@/core/tournament/types';
import { teamsOf } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { ServeMark } from '../ui/Ball';
import { TeamRow } from '../ui/TeamRow';

/** A line for each side, with its score. A heat's pairs are ranked. */
export function FixtureTeams({ fixture }: { fixture: FixtureView }) {
  const { t } = usePage();
  const { score } = fixture;
  const [isHeat, live] = [fixture.stage === 'heat', isInPlay(fixture)];
  const lines = teamsOf(t, fixture).map((team, index) => ({
    team,
    index,
    rank: score?.ranking?.indexOf(index) ?? 0,
    sets: score?.setsWon[index],
    points: score?.sets.at(-1)?.[index] ?? 0,
  }));
  if (isHeat) lines.sort((a, b) => a.rank - b.rank || b.points - a.points);

  return lines.map(({ team, index, rank, sets, points }) => (
    <TeamRow key={index} team={team} muted={rank > 0}>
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
      {score && <b className="display score">{live || isHeat ? points : sets}</b>}
    </TeamRow>
  ));
}
