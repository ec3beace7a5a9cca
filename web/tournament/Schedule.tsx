import { useState } from 'react';
import type { PublicTournament } from '@/core/public/types';
import { groupBy } from '@/core/tournament/lists';
import { isSettled, filterFixtures } from '@/core/tournament/view/queries';
import { formatDay } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import { getFixtureTitle, getCourtName, getRoundName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Time } from '../ui/Time';
import { FixtureCard } from './FixtureCard';
import { useFollowedTeam } from './FollowTeam';

const PAGE = 72;

/** A long schedule opens near the matches of the moment, and grows both ways. */
export function Schedule({ tournament }: { tournament: PublicTournament }) {
  const { t, language } = usePage();
  const { timeZone } = tournament;
  const teamId = useFollowedTeam(tournament)?.id;
  const fixtures = filterFixtures(tournament.fixtures, { teamId });
  const [{ from, to }, setShown] = useState(() => {
    const current = fixtures.findIndex((fixture) => !isSettled(fixture));
    const first = Math.max(0, Math.min(current, fixtures.length - PAGE));
    return { from: first, to: first + PAGE };
  });
  const slots = [...groupBy(fixtures.slice(from, to), ({ time }) => time)];
  const dayOf = (time?: string | null) => time && formatDay(language, time, timeZone);

  if (fixtures.length === 0) return <p className="card muted">{t('spectator.noNextMatch')}</p>;
  return (
    <>
      {from > 0 && (
        <button
          className="card more"
          onClick={() => setShown({ from: Math.max(0, from - PAGE), to })}
        >
          {t('spectator.showEarlier')}
        </button>
      )}
      {slots.map(([time, slot], index) => (
        <div key={time} className="section">
          {time && (
            <h2 className="display">
              <Time
                time={time}
                timeZone={timeZone}
                withDay={dayOf(time) !== dayOf(slots[index - 1]?.[0])}
              />
            </h2>
          )}
          <div className="cards">
            {slot.map((fixture) => (
              <FixtureCard key={fixture.id} fixture={fixture}>
                {dotted(
                  getFixtureTitle(t, fixture),
                  getRoundName(t, fixture.name),
                  getCourtName(t, tournament.courts, fixture.court),
                )}
              </FixtureCard>
            ))}
          </div>
        </div>
      ))}
      {to < fixtures.length && (
        <button className="card more" onClick={() => setShown({ from, to: to + PAGE })}>
          {t('spectator.showMore')}
        </button>
      )}
    </>
  );
}
