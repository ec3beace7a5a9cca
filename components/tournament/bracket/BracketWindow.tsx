import { useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { getFixtureTitle } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { FixtureTile } from '../fixture/FixtureTile';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { TITLE_HEIGHT, type Canvas } from './canvas';

/** Scroll offsets are rounded to multiples of this, so that scrolling causes few renders. */
const SCROLL_STEP = 160;

/** Lower bounds for the distance from the edges of the screen to the canvas. */
const CANVAS_INSET = { left: SPACE.lg, top: 160 };

export const roundScrollOffset = (offset: number) => Math.round(offset / SCROLL_STEP) * SCROLL_STEP;

type OnPick = { onPick?: (fixtureId: string) => void };

type BoxProps = OnPick & Pick<Canvas, 'sizes'> & { box: Canvas['boxes'][number] };

function Box({ box: { fixture, x, y }, sizes, onPick }: BoxProps) {
  const { t } = useWords();
  return (
    <FixtureTile
      fixture={fixture}
      title={getFixtureTitle(t, fixture)}
      width={sizes.boxWidth}
      onPress={onPick && (() => onPick(fixture.id))}
      style={[styles.absolute, { left: x, top: y, width: sizes.boxWidth, height: sizes.boxHeight }]}
    />
  );
}

type Props = OnPick & { canvas: Canvas; left: number; top: number };

/** Renders the part of `canvas` around the scroll offsets `left` and `top`. */
export function BracketWindow({ canvas, left, top, onPick }: Props) {
  const { getRoundPath } = useFixtureWords();
  const palette = usePalette();
  const { boxWidth, boxHeight } = canvas.sizes;
  const viewport = useWindowDimensions();
  // The first render is limited to the viewport. A deferred render adds the overscan.
  const overscan = useDeferredValue(SCROLL_STEP, 0);
  const origin = { left: Math.max(0, left - overscan), top: Math.max(0, top - overscan) };
  const right = Math.min(canvas.width, left + viewport.width - CANVAS_INSET.left + overscan);
  const bottom = Math.min(canvas.height, top + viewport.height - CANVAS_INSET.top + overscan);
  const width = Math.max(0, right - origin.left);
  const height = Math.max(0, bottom - origin.top);
  const isInWindow = ({ x, y }: { x: number; y: number }) =>
    x + boxWidth > origin.left && x < right && y + boxHeight > origin.top && y < bottom;

  return (
    <View style={{ width: canvas.width, height: canvas.height }}>
      <View aria-hidden style={[styles.absolute, origin]}>
        <Svg
          width={width}
          height={height}
          viewBox={`${origin.left} ${origin.top} ${width} ${height}`}
        >
          {canvas.sections.map((section) => (
            <Path
              key={section.key}
              d={section.lines.map(({ path }) => path).join('')}
              transform={`translate(0 ${section.top})`}
              fill="none"
              stroke={palette.muted}
              strokeOpacity={0.6}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      {canvas.rounds.filter(isInWindow).map(({ key, x, y, ...round }) => (
        <Text
          key={key}
          variant="section"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={[styles.absolute, { left: x, top: y, width: boxWidth, lineHeight: TITLE_HEIGHT }]}
        >
          {getRoundPath(round)}
        </Text>
      ))}
      {canvas.boxes.filter(isInWindow).map((box) => (
        <Box key={box.fixture.id} box={box} sizes={canvas.sizes} onPick={onPick} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ absolute: { position: 'absolute' } });
