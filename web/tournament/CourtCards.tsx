import { memo, useContext } from 'react';
import type { CourtFixture, TournamentExcerpt } from '@/core/public/types';
import { getDayInZone } from '@/core/tournament/clock';
import { isUnplayed } from '@/core/tournament/view/queries';
import { getDivisionName, getRoundPath } from '@/lib/i18n/divisionWords';
import { getCourtName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Name, RowWidthContext } from '../ui/Name';
import { Time } from '../ui/Time';
import { FixtureCard } from './FixtureCard';
import { useToday } from './useSelection';

/** "Coming up" instead of "On court now" while nothing is live and the next match is on a later day. */
export function useCourtsTitle({ resumesAt, timeZone }: TournamentExcerpt) {
  const { t } = usePage();
  const today = useToday(timeZone);
  const isOnLaterDay = resumesAt && getDayInZone(resumesAt, timeZone) > today;
  return t(isOnLaterDay ? 'spectator.comingUp' : 'spectator.courtsNow');
}

export function CourtCards({ tournament }: { tournament: TournamentExcerpt }) {
  const { courtFixtures, courts, divisions, timeZone } = tournament;
  return courtFixtures.map(({ court, fixture }) => (
    <CourtCard
      key={court}
      court={court}
      fixture={fixture}
      courts={courts}
      divisions={divisions}
      timeZone={timeZone}
    />
  ));
}

/** On a TV, the rest of a card's first line is for the round and the live mark. */
const COURT_NAME_SHARE = 0.48;

type CourtCardProps = CourtFixture & Pick<TournamentExcerpt, 'courts' | 'divisions' | 'timeZone'>;

const CourtCard = memo(function CourtCard({
  court,
  fixture,
  courts,
  divisions,
  timeZone,
}: CourtCardProps) {
  const { t } = usePage();
  const nameWidth = useContext(RowWidthContext) * COURT_NAME_SHARE;
  const name = (
    <b className="court">
      <Name width={nameWidth}>{getCourtName(t, courts, court)}</Name>
    </b>
  );
  const divisionName = fixture && getDivisionName(divisions, fixture.divisionId);
  return fixture ? (
    <FixtureCard fixture={fixture}>
      {name} ·{' '}
      {isUnplayed(fixture) ? (
        <>
          <Time time={fixture.time} timeZone={timeZone} />
          {divisionName && ` · ${divisionName}`}
        </>
      ) : (
        getRoundPath(t, divisions, fixture)
      )}
    </FixtureCard>
  ) : (
    <div className="card fixture">
      <p className="caption">{name}</p>
      <p className="muted">{t('spectator.noMoreMatches')}</p>
    </div>
  );
});
