import type { PublicTournament } from '@/core/public/types';
import { getCourtStatus } from '@/core/tournament/view/queries';
import { getCourtLabel, getRoundName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Time } from '../ui/Time';
import { FixtureCard } from './FixtureCard';

/** For each court the match in play, or else its next, or else its last. */
export function CourtCards({ tournament }: { tournament: PublicTournament }) {
  const { t } = usePage();
  return tournament.courts.map((court) => {
    const { live, next, last } = getCourtStatus(tournament.fixtures, court.number);
    const fixture = live ?? next ?? last;
    const name = <b className="court">{getCourtLabel(t, court)}</b>;
    return fixture ? (
      <FixtureCard key={court.number} fixture={fixture}>
        {name} ·{' '}
        {fixture === next ? (
          <Time time={next.time} timeZone={tournament.timeZone} />
        ) : (
          getRoundName(t, fixture.name)
        )}
      </FixtureCard>
    ) : (
      <div key={court.number} className="card fixture">
        <p className="caption">{name}</p>
        <p className="muted">{t('spectator.noMoreMatches')}</p>
      </div>
    );
  });
}
