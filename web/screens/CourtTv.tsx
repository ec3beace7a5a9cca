import type { Board, PublicCourt } from '@/core/public/types';
import type { FixtureView } from '@/core/tournament/view/types';
import { getDutyText, getRoundPath } from '@/lib/i18n/divisionWords';
import { dotted, pairingText } from '@/lib/i18n/text';
import { getCourtLabel, getFixtureTitle, listShownTeams } from '@/lib/i18n/tournamentWords';
import { useCourtBoard } from '../hooks/useCourtBoard';
import { usePage } from '../pageContext';
import { Rankings } from '../tournament/Ranking';
import { EmptyNote } from '../ui/EmptyNote';
import { Time } from '../ui/Time';
import { scoreLine } from '../words';
import { Ticker } from './Ticker';
import { TvBoard } from './TvBoard';
import { UpcomingTeams } from './UpcomingTeams';

/** The width inside a TV's padding, in rem. */
const TV_WIDTH = 96;

export function CourtTv({ board, details }: { board: Board | null; details: PublicCourt }) {
  const { t } = usePage();
  const { tournament, court, next, divisions } = details;
  const showsRankings = !next && divisions.some(({ ranking }) => ranking);
  const shown = useCourtBoard(board, next !== null || showsRankings);
  const fixture = shown ? details.fixture : next;
  const fixtureText =
    fixture &&
    dotted(
      getFixtureTitle(t, fixture),
      getRoundPath(t, divisions, fixture),
      !shown && getDutyText(t, fixture),
    );
  const nextItem = next && {
    label: t('spectator.nextMatch'),
    text: pairingText(listShownTeams(t, next)),
  };
  const lastItem = board && { label: t('spectator.lastMatch'), text: scoreLine(board) };
  return (
    <>
      {shown && <TvBoard board={shown} />}
      {!shown && next && <NextMatch fixture={next} timeZone={tournament.timeZone} />}
      {!shown && showsRankings && <Rankings width={TV_WIDTH} divisions={divisions} />}
      {!shown && !next && !showsRankings && (
        <EmptyNote title={tournament.name} message={t('spectator.noNextMatch')} />
      )}
      <Ticker
        first={{ label: getCourtLabel(t, court), text: fixtureText ?? tournament.name }}
        second={shown ? nextItem : lastItem}
      />
    </>
  );
}

function NextMatch({ fixture, timeZone }: { fixture: FixtureView; timeZone: string }) {
  const { t } = usePage();
  return (
    <div className="upcoming display" role="group" aria-label={t('spectator.nextMatch')}>
      <h2>
        {t('spectator.nextMatch')} <Time time={fixture.time} timeZone={timeZone} />
      </h2>
      <UpcomingTeams teams={listShownTeams(t, fixture)} />
    </div>
  );
}
