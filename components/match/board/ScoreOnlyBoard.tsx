import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { UploadBlockerBanner } from '@/components/account/UploadBlockerNotice';
import { useUploadBlocker } from '@/components/account/useUploadBlocker';
import { SPACE } from '@/constants/layout';
import type { Side } from '@/core/match/sides';
import { ContentWidthContext } from '@/lib/hooks/useContentWidth';
import { useMatchSelector, useScoreboard } from '../ScoreboardContext';
import { BoardConflictBanner } from './BoardConflictBanner';
import { useBoardLayout, type BoardLayoutProps } from './boardLayout';
import { BoardScreen } from './BoardScreen';
import { SwapControl, UndoControl } from './CommonControls';
import { useBoardWidth, useFit } from './fit';
import { StartSetButton } from './IntervalControls';
import { MatchHeader } from './MatchHeader';
import { StatusRow } from './StatusRow';
import { TimeoutControl } from './TeamControls';
import { TeamHalf } from './TeamHalf';

/** Marks and the status row grow with the window's shorter side beyond this length. */
const BASE_WINDOW_SIZE = 430;
const MAX_SCALE = 1.8;
const MAX_STATUS_SCALE = 1.6;
/** The flex factor of the status row and of Undo, beside parts that have a factor of 1. */
const WIDE_FLEX = 1.4;

/** A scoreboard without players, whose two numbers fill the screen. */
export function ScoreOnlyBoard({ onPoint, shield, children }: BoardLayoutProps) {
  const { id } = useScoreboard();
  const { width, height } = useWindowDimensions();
  const { sideways, gap, edge, control } = useFit();
  const blocker = useUploadBlocker(id);
  const scale = Math.min(MAX_SCALE, Math.max(1, Math.min(width, height) / BASE_WINDOW_SIZE));
  const statusScale = Math.min(MAX_STATUS_SCALE, scale);
  const { left, right, inInterval } = useBoardLayout();
  const hasTimeouts =
    useMatchSelector(({ state }) => state.format.timeoutsPerSet > 0) && !inInterval;
  const row = [styles.row, { gap }];
  const controlRow = [row, { height: control }];
  const boardWidth = useBoardWidth();
  const getWideWidth = (siblingCount: number) =>
    ((boardWidth - siblingCount * gap) * WIDE_FLEX) / (WIDE_FLEX + siblingCount);

  const renderTimeout = (side: Side) => <TimeoutControl side={side} scale={statusScale} />;
  return (
    <BoardScreen id={id}>
      <View style={sideways && [row, styles.centred]}>
        <View
          style={[
            sideways && styles.fill,
            { paddingHorizontal: Math.max(SPACE.xs, SPACE.md - edge) },
          ]}
        >
          <MatchHeader />
        </View>
        <View style={sideways && styles.wide}>
          <ContentWidthContext value={getWideWidth(sideways ? 1 : 0)}>
            <StatusRow scale={statusScale} />
          </ContentWidthContext>
        </View>
      </View>
      {blocker && <UploadBlockerBanner blocker={blocker} />}
      <BoardConflictBanner id={id} />
      <View style={[row, styles.fill]}>
        {[left, right].map((side) => (
          <TeamHalf key={side} side={side} onPoint={onPoint} scale={scale} />
        ))}
      </View>
      <View style={{ gap }}>
        {hasTimeouts && !sideways && (
          <View style={controlRow}>
            {renderTimeout(left)}
            {renderTimeout(right)}
          </View>
        )}
        <View style={controlRow}>
          {hasTimeouts && sideways && renderTimeout(left)}
          <View style={styles.wide}>
            <ContentWidthContext value={getWideWidth(hasTimeouts && sideways ? 3 : 1)}>
              <UndoControl />
            </ContentWidthContext>
          </View>
          <View style={[styles.row, styles.fill]}>
            {inInterval ? <StartSetButton /> : <SwapControl />}
          </View>
          {hasTimeouts && sideways && renderTimeout(right)}
        </View>
        {shield}
      </View>
      {children}
    </BoardScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { flex: WIDE_FLEX },
  row: { flexDirection: 'row' },
  centred: { alignItems: 'center' },
});
