import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConflictBanner } from '@/components/account/ConflictBanner';
import { SPACE, TOUCH } from '@/constants/layout';
import { openConflict } from '@/core/log/conflict';
import type { MatchLog } from '@/core/schemas/event';
import { BoardScreen } from './BoardScreen';
import { useFit } from './fit';

type Part = 'header' | 'status' | 'court' | 'left' | 'right';
type ControlsPart = 'leftControls' | 'rightControls' | 'controls';

type Props = Record<Part | ControlsPart, ReactNode> & {
  id: string;
  log: MatchLog;
  /** Lies over all the controls. */
  shield?: ReactNode;
  /** What takes no room, and outlasts a turn of the phone: sheets and announcements. */
  children?: ReactNode;
};

/** Where the parts of a scoreboard stand, upright or sideways. */
export function BoardFrame({ id, log, ...parts }: Props) {
  const { sideways, gap, edge, control, hasSpareLine } = useFit();
  const row = [styles.row, { gap }];
  // The header's outer buttons reach past it, and must not lie over a half or off the screen.
  const headerInset = { paddingHorizontal: Math.max(0, SPACE.md - (sideways ? gap : edge)) };

  return (
    <BoardScreen log={log}>
      <View style={[sideways && styles.row, styles.fill, { gap }]}>
        {sideways && parts.left}
        {/* It keeps its place in the tree, so that a turn of the phone closes none of its sheets. */}
        <View style={sideways && [styles.middle, { gap }]}>
          <View style={[sideways && styles.lowHeader, headerInset]}>{parts.header}</View>
          <View style={[sideways && styles.fill, { gap }]}>
            <ConflictBanner id={id} log={log} />
            {parts.status}
            {(hasSpareLine || !openConflict(log)) && parts.court}
          </View>
        </View>
        {sideways ? (
          parts.right
        ) : (
          <View style={[row, styles.fill]}>
            {parts.left}
            {parts.right}
          </View>
        )}
      </View>
      <View style={{ gap }}>
        <View style={[row, { height: control }]}>
          <View style={[row, styles.fill]}>{parts.leftControls}</View>
          {sideways && <View style={[row, styles.middle]}>{parts.controls}</View>}
          <View style={[row, styles.fill]}>{parts.rightControls}</View>
        </View>
        {!sideways && <View style={[row, { height: control }]}>{parts.controls}</View>}
        {parts.shield}
      </View>
      {parts.children}
    </BoardScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  middle: { flex: 1.8 },
  lowHeader: { height: TOUCH, justifyContent: 'center' },
});
