import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { range } from '@/core/tournament/lists';
import { isInPlay } from '@/core/tournament/view/queries';
import { formatDay } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { TILE_TEXT } from '../fixture/DutyLine';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { CELL_GAP, TIME_WIDTH, type PositionedRow } from './layout';

const STRIPE_SPACING = 22;

function Stripes({ width, height }: { width: number; height: number }) {
  const path = range(Math.ceil((width + height) / STRIPE_SPACING))
    .map((index) => `M${index * STRIPE_SPACING + height} ${-height}l${-3 * height} ${3 * height}`)
    .join('');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path d={path} stroke={usePalette().card} strokeWidth={8} />
      </Svg>
    </View>
  );
}

/** The part of a row that stays in view while the courts scroll: its time, heading or break. */
export function RowLabel({
  row,
  top,
  height,
  width,
}: Omit<PositionedRow, 'index'> & { width: number }) {
  const { t, language } = useWords();
  const { background } = usePalette();
  const { clock } = useFixtureWords();

  if (row.kind !== 'slots' && row.kind !== 'break') {
    const untimedKey = row.kind === 'unplaced' ? 'fixture.noTime' : 'tournament.state.byDefault';
    return (
      <Row style={[styles.row, { top, height, width }]}>
        <Text role="heading" aria-level={2} variant="section" {...TILE_TEXT}>
          {row.kind === 'date' ? formatDay(language, row.date) : t(untimedKey)}
        </Text>
      </Row>
    );
  }

  const isLive =
    row.kind === 'slots' &&
    row.cells.some((cell) => cell?.kind === 'fixture' && isInPlay(cell.fixture));
  return (
    <View style={[styles.row, { top, height, width }]}>
      <View style={[styles.time, { backgroundColor: background }]}>
        <Text variant="section" tone={isLive ? 'accent' : 'muted'} maxFontSizeMultiplier={1}>
          {clock(row)}
        </Text>
      </View>
      {row.kind === 'break' && (
        <View style={styles.break}>
          <Stripes width={width} height={height} />
          <Text variant="caption" tone="muted" {...TILE_TEXT}>
            {t('dashboard.planner.breakUntil', { time: clock({ time: row.until }) ?? '' })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row', pointerEvents: 'box-none' },
  time: { width: TIME_WIDTH, paddingTop: SPACE.sm },
  break: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginBottom: CELL_GAP,
    borderRadius: RADIUS.inner,
  },
});
