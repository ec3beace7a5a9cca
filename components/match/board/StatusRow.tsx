import { Column, Row } from '@/components/ui';
import { getClock } from '@/core/match/clock';
import type { Desk } from '../desk';
import { ClockButton } from './ClockButton';
import { useFit } from './fit';
import { StatusLine } from './StatusLine';

type Props = Pick<Desk, 'match' | 'press' | 'open'> & { scale?: number };

/** The status line and, in a timed match, the clock beside it. */
export function StatusRow({ match, press, open, scale = 1 }: Props) {
  const { gap } = useFit();
  const clock = getClock(match);
  return (
    <Row style={{ gap, alignItems: 'stretch' }}>
      <Column grow>
        <StatusLine
          match={match}
          scale={scale}
          isCompact={!!clock}
          onHistory={() => open({ kind: 'history' })}
        />
      </Column>
      {clock && <ClockButton clock={clock} scale={scale} match={match} press={press} open={open} />}
    </Row>
  );
}
