import type { Board, PublicCourt } from '@/core/public/types';
import type { FixtureView } from '@/core/tournament/view/types';
import { getDutyText, getRoundPath } from '@/lib/i18n/divisionWords';
import { dotted, pairingText } from '@/lib/i18n/text';
import { getCourtLabel, getFixtureTitle, listShownTeams } from '@/lib/i18n/tournamentWords';
import { useCourtBoard } from '../hooks/useCourtBoard';
import { usePage } from '../pageContext';
import { Rankings } from '../tournament/Ranking';
import { EmptyNote } from '../ui/EmptyNote';
import { painted } from '../ui/TeamRow';
import { Time } from '../ui/Time';
import { scoreLine } from '../words';
import { fitted } from '../ui/fit';
import { TvBoard } from './TvBoard';

export function CourtTv({ board, details }: { board: Board | null; details: PublicCourt }) {
  const { t } = usePage();
  const { tournament, court, next, divisions } = details;
  const showsRankings = !next && divisions.some(({ ranking }) => ranking);
  const shown = useCourtBoard(board, next !== null || showsRankings);
  const fixture = shown ? details.fixture : next;
  return (
    <>
      {shown && <TvBoard board={shown} />}
      {!shown && next && <NextMatch fixture={next} timeZone={tournament.timeZone} />}
      {!shown && showsRankings && <Rankings divisions={divisions} />}
      {!shown && !next && !showsRankings && (
        <EmptyNote title={tournament.name} message={t('spectator.noNextMatch')} />
      )}
      <div className="ticker">
        <p className="name">
          <b className="display">{getCourtLabel(t, court)}</b>{' '}
          {fixture
            ? dotted(
                getFixtureTitle(t, fixture),
                getRoundPath(t, divisions, fixture),
                !shown && getDutyText(t, fixture),
              )
            : tournament.name}
        </p>
        {shown && next && (
          <p className="name">
            <b className="display">{t('spectator.nextMatch')}</b>{' '}
            {pairingText(listShownTeams(t, next))}
          </p>
        )}
        {!shown && board && (
          <p className="name">
            <b className="display">{t('spectator.lastMatch')}</b> {scoreLine(board)}
          </p>
        )}
      </div>
    </>
  );
}

function NextMatch({ fixture, timeZone }: { fixture: FixtureView; timeZone: string }) {
  const { t } = usePage();
  const teams = listShownTeams(t, fixture);
  return (
    <div className="upcoming display" role="group" aria-label={t('spectator.nextMatch')}>
      <h2>
        {t('spectator.nextMatch')} <Time time={fixture.time} timeZone={timeZone} />
      </h2>
      <ul data-heat={teams.length > 2}>
        {teams.map(({ name, colour }, index) => (
          <li key={index} className="panel" style={painted(colour)}>
            <span style={teams.length > 2 ? fitted(name, 24) : fitted(name, 10, 3)}>{name}</span>
          </li>
        ))}
      </ul>
    </div>
  );
}
