import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { fixtureTitle, stageName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { FixtureTile } from '../fixture/FixtureTile';
import { TITLE_HEIGHT, type Canvas } from './canvas';

/** How far the window reaches past the screen, and the steps in which it follows a scroll. */
const MARGIN = 160;

export const snapped = (offset: number) => Math.round(offset / MARGIN) * MARGIN;

type OnPick = { onPick?: (fixtureId: string) => void };

type BoxProps = OnPick & Pick<Canvas, 'sizes'> & { box: Canvas['boxes'][number] };

function Box({ box: { fixture, x, y }, sizes, onPick }: BoxProps) {
  const { t } = useWords();
  return (
    <FixtureTile
      fixture={fixture}
      title={fixtureTitle(t, fixture)}
      onPress={onPick && (() => onPick(fixture.id))}
      style={[styles.placed, { left: x, top: y, width: sizes.boxWidth, height: sizes.boxHeight }]}
    />
  );
}

type Props = OnPick & { canvas: Canvas; left: number; top: number };

/** Draws only what is on or near the screen: a draw of 256 is too large for one picture. */
export function BracketWindow({ canvas, left, top, onPick }: Props) {
  const { t } = useWords();
  const palette = usePalette();
  const { boxWidth, boxHeight } = canvas.sizes;
  const screen = useWindowDimensions();
  const from = { left: Math.max(0, left - MARGIN), top: Math.max(0, top - MARGIN) };
  const right = Math.min(canvas.width, left + screen.width + MARGIN / 2);
  const bottom = Math.min(canvas.height, top + screen.height);
  const width = Math.max(0, right - from.left);
  const height = Math.max(0, bottom - from.top);
  const isNear = ({ x, y }: { x: number; y: number }) =>
    x + boxWidth > from.left && x < right && y + boxHeight > from.top && y < bottom;

  return (
    <View style={{ width: canvas.width, height: canvas.height }}>
      <View aria-hidden style={[styles.placed, from]}>
        <Svg width={width} height={height} viewBox={`${from.left} ${from.top} ${width} ${height}`}>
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
      {canvas.rounds.filter(isNear).map(({ key, name, x, y }) => (
        <Text
          key={key}
          variant="section"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={[styles.placed, { left: x, top: y, width: boxWidth, lineHeight: TITLE_HEIGHT }]}
        >
          {stageName(t, name)}
        </Text>
      ))}
      {canvas.boxes.filter(isNear).map((box) => (
        <Box key={box.fixture.id} box={box} sizes={canvas.sizes} onPick={onPick} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ placed: { position: 'absolute' } });
