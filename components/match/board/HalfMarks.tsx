import { StyleSheet, View } from 'react-native';
import { Ball, Row, Text } from '@/components/ui';
import { inkOn } from '@/constants/colours';
import { RADIUS, SPACE } from '@/constants/layout';
import { scaleType } from '@/constants/type';
import { usePalette } from '@/lib/theme/usePalette';
import { ONE_LINE } from './fit';

type Scaled = { scale: number };

const getTagSize = (height: number, scale: number) => ({
  height: height * scale,
  paddingHorizontal: SPACE.sm * scale,
});

/** Who serves, on a half of this colour. */
export function ServeTag({ label, colour, scale }: Scaled & { label: string; colour: string }) {
  const backgroundColor = inkOn(colour);
  const ink = inkOn(backgroundColor);
  return (
    <View style={[styles.tag, getTagSize(26, scale), { backgroundColor }]}>
      <Ball size={16 * scale} colour={ink} />
      <Text
        variant="label"
        colour={ink}
        {...ONE_LINE}
        maxFontSizeMultiplier={1}
        style={scaleType('label', scale)}
      >
        {label}
      </Text>
    </View>
  );
}

/** What is at stake, or has been won. Its outline keeps it apart from a yellow team. */
export function StakeTag({ label, scale }: Scaled & { label: string }) {
  const { accentFill, onAccent } = usePalette();
  return (
    <View
      style={[
        styles.tag,
        styles.stake,
        getTagSize(22, scale),
        { backgroundColor: accentFill, borderColor: onAccent },
      ]}
    >
      <Text
        variant="section"
        colour={onAccent}
        {...ONE_LINE}
        style={[styles.slanted, scaleType('section', scale)]}
      >
        {label}
      </Text>
    </View>
  );
}

const DOT_SIZE = 11;
/** A dot and its gap, at a scale of 1. */
export const DOT_PITCH = DOT_SIZE + SPACE.xs;

export function SetDots({
  won,
  needed,
  colour,
  scale,
}: Scaled & { won: number; needed: number; colour: string }) {
  const ink = inkOn(colour);
  const size = { width: DOT_SIZE * scale, height: DOT_SIZE * scale, borderWidth: 1.5 * scale };
  return (
    <Row style={{ gap: SPACE.xs * scale }}>
      {Array.from({ length: needed }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, size, { borderColor: ink }, index < won && { backgroundColor: ink }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: RADIUS.pill },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
  },
  stake: { borderWidth: 1 },
  slanted: { paddingHorizontal: 2 },
});
