import type { PublicTournament } from '@/core/public/types';
import { getDayInZone } from '@/core/tournament/clock';
import { getCourtStatus, isInPlay, isUnplayed } from '@/core/tournament/view/queries';
import { getDivisionName, getRoundPath } from '@/lib/i18n/divisionWords';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Time } from '../ui/Time';
import { FixtureCard } from './FixtureCard';

/** The open courts, and a closed one until its live match ends. */
export const listShownCourts = ({ courts, fixtures }: PublicTournament) =>
  courts.filter(({ isClosed, number }) => !isClosed || getCourtStatus(fixtures, number).live);

/** "Coming up" instead of "On court now" while nothing is live and the next match is on a later day. */
export function useCourtsTitle({ fixtures, timeZone }: PublicTournament) {
  const { t, now } = usePage();
  const nextTime = fixtures.find(isUnplayed)?.time;
  const today = getDayInZone(new Date(now).toISOString(), timeZone);
  const isOnLaterDay = nextTime && getDayInZone(nextTime, timeZone) > today;
  return t(isOnLaterDay && !fixtures.some(isInPlay) ? 'spectator.comingUp' : 'spectator.courtsNow');
}

/** For each court the match in play, or else its next, or else its last. */
export function CourtCards({ tournament }: { tournament: PublicTournament }) {
  const { t } = usePage();
  const { fixtures, divisions, timeZone } = tournament;
  return listShownCourts(tournament).map((court) => {
    const { live, next, last } = getCourtStatus(fixtures, court.number);
    const fixture = live ?? next ?? last;
    const name = <b className="court">{getCourtLabel(t, court)}</b>;
    const divisionName = fixture && getDivisionName(divisions, fixture.divisionId);
    return fixture ? (
      <FixtureCard key={court.number} fixture={fixture}>
        {name} ·{' '}
        {fixture === next ? (
          <>
            <Time time={next.time} timeZone={timeZone} />
            {divisionName && ` · ${divisionName}`}
          </>
        ) : (
          getRoundPath(t, divisions, fixture)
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
