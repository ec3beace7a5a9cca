import type { Board, MatchBoard } from '@/core/public/types';
import { setTexts, teamsFrom, type BoardTeam } from '../board';
import { HeatList } from '../match/HeatList';
import { isMirrored, usePage } from '../pageContext';
import { ServeMark } from '../ui/Ball';
import { Countdown } from '../ui/Countdown';
import { MatchClock } from '../ui/MatchClock';
import { Section } from '../ui/Section';
import { painted } from '../ui/TeamRow';
import { getPhaseText } from '../words';
import { Name, RowWidthContext } from '../ui/Name';

/** In ems, beside the place. */
const HEAT_ROW_WIDTH = 17.5;

export function TvBoard({ board }: { board: Board }) {
  const { t, options } = usePage();
  const phase = getPhaseText(t, board);
  if (board.kind === 'heat')
    return (
      <Section className="heat" title={phase}>
        <RowWidthContext value={HEAT_ROW_WIDTH}>
          <HeatList board={board} />
        </RowWidthContext>
      </Section>
    );

  const [left, right] = teamsFrom(board, board.left, isMirrored(options));
  return (
    <div className="board display">
      <Panel board={board} team={left} />
      <div className="middle">
        <p className="phase">
          <Name isSentence typeface="display" width={4.5} lineCount={3} minSize={0.45}>
            {phase}
          </Name>
        </p>
        {!board.ending && (
          <p className="tally">
            {left.setsWon}–{right.setsWon}
          </p>
        )}
        <ol aria-label={t('spectator.setScores')}>
          {setTexts([left, right]).map((text, set) => (
            <li key={set}>{text}</li>
          ))}
        </ol>
        <MatchClock board={board} />
        {!board.pause?.team && <Countdown board={board} />}
      </div>
      <Panel board={board} team={right} />
    </div>
  );
}

function Panel({ board, team }: { board: MatchBoard; team: BoardTeam }) {
  const { t } = usePage();
  const { name, atStake, won, timeoutsUsed: used } = team;
  const { timeoutsPerSet: limit, pause, ending } = board;
  const flag = won ? t('spectator.winner') : atStake && t(`match.${atStake}`);
  return (
    <div className="panel" style={painted(team.colour)} role="group" aria-label={name}>
      <h2>
        {team.serves && <ServeMark />}
        <Name typeface="display" width={7} lineCount={2} minSize={0.7}>
          {name}
        </Name>
      </h2>
      <p className="figure" data-long={team.figure > 99}>
        {team.figure}
      </p>
      <div className="foot">
        {pause?.team === team.side && <Countdown board={board} />}
        {flag && <p className="flag">{flag}</p>}
        {!ending && limit > 0 && <p>{t('spectator.timeouts', { used, limit })}</p>}
      </div>
    </div>
  );
}
