import { useState } from 'react';
import { bySide, withSide, type Side } from '@/core/match/sides';
import { useScoreboard } from '../ScoreboardContext';
import { BenchCard } from '../table/BenchCard';
import { HistoryCard } from '../table/HistoryCard';
import { BoardFrame } from './BoardFrame';
import { useBoardLayout, type BoardLayoutProps } from './boardLayout';
import { CommonControls } from './CommonControls';
import { TABLE_SIZES, useFit } from './fit';
import { LineupButton, StartSetButton } from './IntervalControls';
import { MatchHeader } from './MatchHeader';
import { RotationGrid } from './RotationGrid';
import { SetSummary } from './SetSummary';
import { StatusRow } from './StatusRow';
import { TeamControls } from './TeamControls';
import { TeamHalf } from './TeamHalf';

/** The scoreboard with players. A tablet adds the benches and the history. */
export function PlayerBoard({ onPoint, shield, children }: BoardLayoutProps) {
  const { id } = useScoreboard();
  const { left, right, inInterval } = useBoardLayout();
  const { hasTable } = useFit();
  const halfScale = hasTable ? TABLE_SIZES.halfScale : 1;
  // Both benches take the height of the taller, so that both scores are level and equally large.
  const [benchHeights, setBenchHeights] = useState(bySide(() => 0));

  const renderBench = (side: Side) => (
    <BenchCard
      key={side}
      side={side}
      minHeight={Math.max(benchHeights.A, benchHeights.B)}
      onHeight={(height) => setBenchHeights((heights) => withSide(heights, side, height))}
    />
  );
  const table = { leftBench: renderBench(left), rightBench: renderBench(right) };

  return (
    <BoardFrame
      id={id}
      header={<MatchHeader />}
      status={hasTable ? <HistoryCard /> : <StatusRow />}
      court={inInterval ? <SetSummary /> : <RotationGrid />}
      left={<TeamHalf side={left} onPoint={onPoint} scale={halfScale} />}
      right={<TeamHalf side={right} onPoint={onPoint} scale={halfScale} />}
      table={hasTable ? table : undefined}
      leftControls={inInterval ? <LineupButton id={id} /> : <TeamControls side={left} />}
      rightControls={inInterval ? <StartSetButton /> : <TeamControls side={right} />}
      controls={<CommonControls />}
      shield={shield}
    >
      {children}
    </BoardFrame>
  );
}
