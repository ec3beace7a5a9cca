import { bySide } from '@/core/match/sides';
import { tournamentPath } from '@/core/public/addresses';
import type { Board, MatchBoard, PublicMatch } from '@/core/public/types';
import { teamOn } from '../board';
import { getDutyText } from '@/lib/i18n/divisionWords';
import { formatQuery } from '../address';
import { usePage } from '../pageContext';
import { FixtureTeams } from '../tournament/FixtureTeams';
import { FixtureNote } from '../tournament/FixtureNote';
import { Countdown } from '../ui/Countdown';
import { EmptyNote } from '../ui/EmptyNote';
import { Header } from '../ui/Header';
import { LiveMark } from '../ui/LiveMark';
import { MatchClock } from '../ui/MatchClock';
import { Section } from '../ui/Section';
import { Time } from '../ui/Time';
import { getPhaseText, scoreLine } from '../words';
import { HeatList } from './HeatList';
import { History } from './History';
import { LeadChart } from './LeadChart';
import { PlannedMatchCard } from './PlannedMatch';
import { PlayerTable } from './PlayerTable';
import { ScoreHalves } from './ScoreHalves';
import { SetScores } from './SetScores';
import { TeamFigures } from './TeamFigures';

export function MatchPage({ state, details }: { state: Board | null; details: PublicMatch }) {
  const { t, slug, options } = usePage();
  return (
    <>
      {details.partOf && (
        <a className="back" href={tournamentPath(slug) + formatQuery(options)}>
          {details.partOf.tournament.name}
        </a>
      )}
      <Header
        view={{ state, details }}
        title={state?.kind === 'match' ? getPhaseText(t, state) : undefined}
      >
        {state && !state.endedAt && <LiveMark />}
      </Header>
      <p className="spoken" aria-live="polite" aria-atomic>
        {state && scoreLine(state)}
      </p>
      {!state && details.draft && <PlannedMatchCard draft={details.draft} />}
      {!state && <BeforePlay partOf={details.partOf} />}
      {state?.kind === 'match' && <InPlay board={state} details={details} />}
      {state?.kind === 'heat' && (
        <Section title={getPhaseText(t, state)}>
          <HeatList board={state} />
        </Section>
      )}
    </>
  );
}

function BeforePlay({ partOf }: Pick<PublicMatch, 'partOf'>) {
  const { t } = usePage();
  return (
    <>
      {partOf && (
        <div className="card fixture">
          <p className="caption">
            <Time time={partOf.fixture.time} timeZone={partOf.tournament.timeZone} withDay />
            <FixtureNote fixture={partOf.fixture} />
          </p>
          <FixtureTeams fixture={partOf.fixture} />
          {partOf.fixture.duty && <p className="caption duty">{getDutyText(t, partOf.fixture)}</p>}
        </div>
      )}
      {!partOf?.fixture.score && (
        <EmptyNote title={t('spectator.notStarted')} message={t('spectator.notStartedText')} />
      )}
    </>
  );
}

function InPlay({ board, details }: { board: MatchBoard; details: PublicMatch }) {
  const teams = bySide((side) => teamOn(board, side));
  const sets = details.statistics?.sets.filter(({ leads }) => leads.length > 0) ?? [];
  const statistics = sets.length > 0 && details.statistics;
  return (
    <div className="columns">
      <div className="stack">
        <div className="section">
          <ScoreHalves board={board} />
          <MatchClock board={board} />
          <Countdown board={board} named />
          {board.finishedSets.length > 0 && <SetScores board={board} />}
        </div>
        <LeadChart sets={sets} teams={teams} />
      </div>
      <div className="stack">
        <History history={details.history} teams={teams} />
        {statistics && <TeamFigures statistics={statistics} teams={teams} />}
      </div>
      {statistics &&
        Object.values(teams).map(({ side, name }) => (
          <PlayerTable key={side} team={name} players={statistics.teams[side].players} />
        ))}
    </div>
  );
}
