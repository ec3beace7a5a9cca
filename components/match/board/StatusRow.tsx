import { Column, Row } from '@/components/ui';
import { getClock } from '@/core/match/clock';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useMatchSelector, useScoreboard, useWholeMatch } from '../ScoreboardContext';
import { CLOCK_WIDTH, ClockButton } from './ClockButton';
import { useFit } from './fit';
import { StatusLine } from './StatusLine';

type Props = { scale?: number; isHistoryHeading?: boolean };

/** The status line and, in a timed match, the clock beside it. */
export function StatusRow({ scale = 1, isHistoryHeading }: Props) {
  const { gap } = useFit();
  const hasClock = useMatchSelector((match) => !!getClock(match));
  const lineWidth = useContentWidth() - (hasClock ? CLOCK_WIDTH * scale + gap : 0);
  return (
    <Row style={{ gap, alignItems: 'stretch' }}>
      <Column grow>
        <StatusLine
          width={lineWidth}
          scale={scale}
          isCompact={hasClock}
          isHistoryHeading={isHistoryHeading}
        />
      </Column>
      {hasClock && <MatchClock scale={scale} />}
    </Row>
  );
}

function MatchClock({ scale }: { scale: number }) {
  const { press, open } = useScoreboard();
  const match = useWholeMatch();
  const clock = getClock(match);
  return (
    clock && <ClockButton clock={clock} scale={scale} match={match} press={press} open={open} />
  );
}
