import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UploadBlockerBanner } from '@/components/account/UploadBlockerNotice';
import { useUploadBlocker } from '@/components/account/useUploadBlocker';
import { SPACE, TOUCH } from '@/constants/layout';
import { ContentWidthContext } from '@/lib/hooks/useContentWidth';
import { BoardConflictBanner } from './BoardConflictBanner';
import { BoardScreen } from './BoardScreen';
import { TABLE_SIZES, useBoardWidth, useFit } from './fit';

type Part = 'header' | 'status' | 'court' | 'left' | 'right';
type ControlsPart = 'leftControls' | 'rightControls' | 'controls';

type Props = Record<Part | ControlsPart, ReactNode> & {
  id: string;
  /** Makes it the scorer's table: a bench under each half, and `status` in the space that is left. */
  table?: Record<'leftBench' | 'rightBench', ReactNode>;
  /** Lies over all the controls. */
  shield?: ReactNode;
  /** What takes no room, and outlasts a turn of the phone: sheets and announcements. */
  children?: ReactNode;
};

/** Flex factors, beside parts that have a factor of 1. */
const FLEX = { middle: 1.8, uprightCourt: 1.15 };

/** Where the parts of a scoreboard stand, upright or sideways. */
export function BoardFrame({ id, table, ...parts }: Props) {
  const { sideways, gap, edge, control, hasSpareLine } = useFit();
  const blocker = useUploadBlocker(id);
  const row = [styles.row, { gap }];
  const controlRow = [row, { height: table ? TABLE_SIZES.control : control }];
  const hasOneControlRow = sideways || !!table;
  // The header's outer buttons reach past it, and must not lie over a half or off the screen.
  const headerInset = { paddingHorizontal: Math.max(0, SPACE.md - (sideways ? gap : edge)) };
  const boardWidth = useBoardWidth();
  const middleWidth = ((boardWidth - 2 * gap) * FLEX.middle) / (FLEX.middle + 2);
  const uprightStatusWidth = table ? (boardWidth - gap) / (FLEX.uprightCourt + 1) : boardWidth;
  const controls = (
    <ContentWidthContext value={hasOneControlRow ? middleWidth : boardWidth}>
      {parts.controls}
    </ContentWidthContext>
  );

  const renderTeam = (half: ReactNode, bench: ReactNode) => (
    <View style={[styles.fill, { gap }]}>
      {half}
      {bench}
    </View>
  );
  const leftTeam = renderTeam(parts.left, table?.leftBench);
  const rightTeam = renderTeam(parts.right, table?.rightBench);

  return (
    <BoardScreen id={id}>
      <View style={[sideways && styles.row, styles.fill, { gap }]}>
        {sideways && leftTeam}
        {/* It keeps its place in the tree, so that a turn of the phone closes none of its sheets. */}
        <View style={sideways && [styles.middle, { gap }]}>
          <View style={[sideways && styles.lowHeader, headerInset]}>{parts.header}</View>
          <View style={[sideways && styles.fill, { gap }]}>
            {blocker && <UploadBlockerBanner blocker={blocker} />}
            <ContentWidthContext value={sideways ? middleWidth : uprightStatusWidth}>
              <BoardConflictBanner id={id} compactContent={hasSpareLine ? undefined : parts.status}>
                {table ? (
                  <View style={sideways ? [styles.fill, { gap }] : [row, styles.uprightTable]}>
                    <View style={!sideways && styles.uprightCourt}>{parts.court}</View>
                    <View style={styles.fill}>{parts.status}</View>
                  </View>
                ) : (
                  <>
                    {parts.status}
                    {(hasSpareLine || !blocker) && parts.court}
                  </>
                )}
              </BoardConflictBanner>
            </ContentWidthContext>
          </View>
        </View>
        {sideways ? (
          rightTeam
        ) : (
          <View style={[row, styles.fill]}>
            {leftTeam}
            {rightTeam}
          </View>
        )}
      </View>
      <View style={{ gap }}>
        <View style={controlRow}>
          <View style={[row, styles.fill]}>{parts.leftControls}</View>
          {hasOneControlRow && <View style={[row, styles.middle]}>{controls}</View>}
          <View style={[row, styles.fill]}>{parts.rightControls}</View>
        </View>
        {!hasOneControlRow && <View style={controlRow}>{controls}</View>}
        {parts.shield}
      </View>
      {parts.children}
    </BoardScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  middle: { flex: FLEX.middle },
  uprightTable: { minHeight: 252 },
  uprightCourt: { flex: FLEX.uprightCourt },
  lowHeader: { height: TOUCH, justifyContent: 'center' },
});
