import type { ReactNode } from 'react';
import type { Board, MatchBoard, PublicCourt } from '@/core/public/types';
import { listShownTeams } from '@/lib/i18n/tournamentWords';
import { setTexts, teamsFrom } from '../board';
import { useCourtBoard } from '../hooks/useCourtBoard';
import type { LayoutProps } from '../hooks/useLive';
import { isMirrored, usePage } from '../pageContext';
import { ServeMark } from '../ui/Ball';
import { Countdown } from '../ui/Countdown';
import { MatchClock } from '../ui/MatchClock';
import { painted } from '../ui/TeamRow';
import { Time } from '../ui/Time';
import { pageTitle, getPhaseText } from '../words';
import { Name } from '../ui/Name';

/** The layout for streaming software. With nothing to show it is blank, and a stale score fades. */
export function Overlay({ view, stale }: LayoutProps) {
  const { t, options } = usePage();
  return (
    <main className="overlay display" data-stale={stale} data-position={options.position}>
      <h1 className="spoken">{pageTitle(t, view)}</h1>
      {view?.details.kind === 'court' ? (
        <CourtBar board={view.state} details={view.details} />
      ) : (
        view?.state && <Bar board={view.state} />
      )}
    </main>
  );
}

function CourtBar({ board, details }: { board: Board | null; details: PublicCourt }) {
  const { t } = usePage();
  const { next, tournament } = details;
  const shown = useCourtBoard(board, Boolean(next));
  if (shown) return <Bar board={shown} />;
  if (!next) return null;
  return (
    <div className="bar">
      <p className="phase">
        {t('spectator.nextMatch')} <Time time={next.time} timeZone={tournament.timeZone} />
      </p>
      {listShownTeams(t, next).map((team, index) => (
        <Team key={index} team={team} teamCount={next.sides.length} />
      ))}
    </div>
  );
}

function Bar({ board }: { board: Board }) {
  if (board.kind === 'match') return <MatchBar board={board} />;
  return (
    <div className="bar">
      {board.pairs.map((pair, index) => (
        <Team
          key={index}
          team={{ ...pair, serves: pair.role === 'challengers' }}
          teamCount={board.pairs.length}
        >
          <p className="figure">{pair.points}</p>
        </Team>
      ))}
    </div>
  );
}

/** The teams keep their ends of the bar, so that viewers can find theirs. */
function MatchBar({ board }: { board: MatchBoard }) {
  const { t, options } = usePage();
  const teams = teamsFrom(board, 'A', isMirrored(options));
  const atStake = board.atStake.find(Boolean);
  const [left, right] = teams.map((team) => (
    <Team key={team.side} team={team}>
      {!board.ending && <p className="tally">{team.setsWon}</p>}
      <p className="figure">{team.figure}</p>
    </Team>
  ));
  return (
    <>
      <div className="tab">
        <Countdown board={board} named />
        {atStake && <p>{t(`match.${atStake}`)}</p>}
        <MatchClock board={board} />
        {board.ending && board.finishedSets.length > 0 && <p>{setTexts(teams).join(', ')}</p>}
      </div>
      <div className="bar duel">
        {left}
        <p className="phase">{getPhaseText(t, board)}</p>
        {right}
      </div>
    </>
  );
}

/** In ems: the bar, the most that a name takes, and a team's padding, serve mark and points. */
const WIDTH = { bar: 49, name: 10, besideName: 5.2 };

const getNameWidth = (teamCount: number) =>
  Math.min(WIDTH.name, WIDTH.bar / teamCount - WIDTH.besideName);

interface TeamProps {
  team: { name: string; colour?: string; serves?: boolean };
  /** How many teams share the bar. */
  teamCount?: number;
  children?: ReactNode;
}

function Team({ team: { name, colour, serves }, teamCount = 2, children }: TeamProps) {
  return (
    <div className="side" role="group" aria-label={name}>
      <p className="label" style={painted(colour)}>
        {serves !== undefined && <span className="serve">{serves && <ServeMark />}</span>}
        <Name
          typeface="display"
          width={getNameWidth(teamCount)}
          lineCount={teamCount > 2 ? 2 : 1}
          minSize={0.7}
        >
          {name}
        </Name>
      </p>
      {children}
    </div>
  );
}
