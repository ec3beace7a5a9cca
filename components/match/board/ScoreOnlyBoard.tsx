import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ConflictBanner } from '@/components/account/ConflictBanner';
import { SPACE } from '@/constants/layout';
import type { Side } from '@/core/match/sides';
import type { Desk } from '../desk';
import { UndoButton } from '../UndoButton';
import { BoardScreen } from './BoardScreen';
import { SwapControl } from './CommonControls';
import { useFit } from './fit';
import { StartSetButton } from './IntervalControls';
import { MatchHeader } from './MatchHeader';
import { leftToRight } from './shown';
import { StatusRow } from './StatusRow';
import { TimeoutControl } from './TeamControls';
import { TeamHalf } from './TeamHalf';

/** Marks and the status row grow with the window's shorter side beyond this length. */
const BASE_WINDOW_SIZE = 430;
const MAX_SCALE = 1.8;
const MAX_STATUS_SCALE = 1.6;

type Props = Desk & {
  onPoint: (side: Side) => void;
  /** Lies over the controls. */
  shield: ReactNode;
  /** Sheets and announcements, which take no room. */
  children: ReactNode;
};

/** A scoreboard without players, whose two numbers fill the screen. */
export function ScoreOnlyBoard({ onPoint, shield, children, ...context }: Props) {
  const { id, match, press, open } = context;
  const { state, log } = match;
  const { width, height } = useWindowDimensions();
  const { sideways, gap, edge, control } = useFit();
  const scale = Math.min(MAX_SCALE, Math.max(1, Math.min(width, height) / BASE_WINDOW_SIZE));
  const statusScale = Math.min(MAX_STATUS_SCALE, scale);
  const [left, right] = leftToRight(state);
  const inInterval = state.phase === 'beforeSet';
  const hasTimeouts = !inInterval && state.format.timeoutsPerSet > 0;
  const row = [styles.row, { gap }];
  const controlRow = [row, { height: control }];

  const renderTimeout = (side: Side) => (
    <TimeoutControl state={state} side={side} press={press} scale={statusScale} />
  );
  return (
    <BoardScreen log={log}>
      <View style={sideways && [row, styles.centred]}>
        <View
          style={[
            sideways && styles.fill,
            { paddingHorizontal: Math.max(SPACE.xs, SPACE.md - edge) },
          ]}
        >
          <MatchHeader id={id} match={match} open={open} />
        </View>
        <View style={sideways && styles.wide}>
          <StatusRow match={match} press={press} open={open} scale={statusScale} />
        </View>
      </View>
      <ConflictBanner id={id} log={log} />
      <View style={[row, styles.fill]}>
        {[left, right].map((side) => (
          <TeamHalf key={side} state={state} side={side} onPoint={onPoint} scale={scale} />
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
            <UndoButton log={log} onPress={() => press({ type: 'undo' })} grow pressOnTouchEnd />
          </View>
          <View style={[styles.row, styles.fill]}>
            {inInterval ? (
              <StartSetButton {...context} />
            ) : (
              <SwapControl state={state} press={press} />
            )}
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
  wide: { flex: 1.4 },
  row: { flexDirection: 'row' },
  centred: { alignItems: 'center' },
});
